// The browser reads the address some time after the click, and never says when.
const KEEP_MS = 60_000;

const download = (name, parts, type) => {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};

const asText = (mimeType) => `${mimeType};charset=utf-8`;

/** Downloads a file of `text` or `base64`. */
export const saveFile = async ({ name, text, base64, mimeType }) =>
  base64
    ? download(name, [Uint8Array.from(atob(base64), (char) => char.charCodeAt(0))], mimeType)
    : download(name, [text], asText(mimeType));

/** The same for a text too long to hold in the page's memory: `write` each part, then `save`. */
export const startTextFile = ({ name, mimeType }) => {
  const parts = [];
  return {
    write: (text) => parts.push(new Blob([text])),
    save: async () => download(name, parts, asText(mimeType)),
  };
};
