// What a phone's Hermes has, and npm's older build lacks.
const lend = (owner, name, value) =>
  name in owner || Object.defineProperty(owner, name, { value, writable: true, configurable: true });

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
lend(Array.prototype, 'at', at);
lend(String.prototype, 'at', at);
lend(Object, 'hasOwn', (object, key) => Object.prototype.hasOwnProperty.call(object, key));

class TextEncoder {
  encode(text) {
    const spelled = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(spelled.length);
    for (let place = 0; place < bytes.length; place += 1) bytes[place] = spelled.charCodeAt(place);
    return bytes;
  }
}
lend(globalThis, 'TextEncoder', TextEncoder);
