/** Loaded at the first print, so that start-up doesn't pay for its code pages. */
export const loadEncoder = () => {
  // The library reads this browser global as it loads, and Hermes has none. Receipts hold no image.
  globalThis.ImageData ??= class ImageData {};
  return require('@point-of-sale/receipt-printer-encoder');
};
