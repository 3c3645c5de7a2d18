// The browser reads the address some time after the click, and never says when.
const KEEP_MS = 60_000;

/** Downloads a text file. */
export const saveFile = async ({ name, text, mimeType }) => {
  const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
