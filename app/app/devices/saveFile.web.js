// The browser reads the address some time after the click, and never says when.
const KEEP_MS = 60_000;

/** Downloads a file of `text` or `base64`. */
export const saveFile = async ({ name, text, base64, mimeType }) => {
  const blob = base64
    ? new Blob([Uint8Array.from(atob(base64), (char) => char.charCodeAt(0))], { type: mimeType })
    : new Blob([text], { type: `${mimeType};charset=utf-8` });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
