const layout = (typed, meant) => new Map([...typed].map((character, place) => [character, meant[place]]));

// What a device shows when a reader presses the keys of another layout, and what the reader meant.
const LAYOUTS = [
  // A QWERTY reader on the French layout of Windows, Linux and Android. Caps lock gives É, È, Ç and À.
  layout(`&é"'(-è_çàÉÈÇÀ)°qQaAzZwW,?mM;:!§$%`, `12345678902790-_aAqQwWzZmM;:,./?]"`),
  // The same on Apple's French layout.
  layout(`&é"'(§è!çàÉÈÇÀ)°qQaAzZwW,?mM;:=+$-`, `12345678902790-_aAqQwWzZmM;:,./?]=`),
  // An AZERTY reader on a QWERTY device.
  layout(`!@#$%^&*()6qQaAzZwW;:`, `1234567890-aAqQwWzZmM`),
];

const swapCase = (text) => text.replace(/[a-z]/gi, (c) => (c < 'a' ? c.toLowerCase() : c.toUpperCase()));

/** What a reader may have meant by `text` if its layout is not the device's. */
export const retypings = (text) => LAYOUTS.map((keys) => [...text].map((c) => keys.get(c) ?? c).join(''));

/** `text`, then what it may have been before caps lock or a wrong layout changed it. */
export const codeVariants = (text) => [
  ...new Set([text, ...retypings(text)].flatMap((each) => [each, swapCase(each), each.toUpperCase()])),
];
