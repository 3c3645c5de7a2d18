/** Every size limit of the product. The app, its forms and the server all read them from here. */
export const LIMITS = Object.freeze({
  bodyBytes: 16 * 1024 * 1024,
  // Holds the largest sale, count or delivery that the other limits allow.
  itemBytes: 15 * 1024 * 1024,
  // Of fields that no schema names. Those that one does name have limits of their own.
  unknownFieldBytes: 512 * 1024,
  // A page of a list ends early at this size, though never before its first row.
  pageBytes: 4 * 1024 * 1024,
  batchItems: 500,
  nesting: 16,
  idLength: 64,
  codeLength: 128,
  nameLength: 250,
  // Printed on a receipt under each line that it touches.
  promotionNameLength: 60,
  productsPerPromotion: 1000,
  shortestPassword: 8,
  reasonLength: 500,
  emailLength: 254,
  linesPerSale: 2000,
  adjustmentsPerLine: 5,
  paymentsPerSale: 100,
  linesPerDocument: 20000,
  // Of a delivery or a pick, over all of its lines.
  lotsPerDocument: 5000,
  auditEntriesPerItem: 1000,
  photoBytes: 1024 * 1024,
  // Of a file that is imported on screen.
  uploadBytes: 8 * 1024 * 1024,
  importRows: 250_000,
  importBytes: 64 * 1024 * 1024,
  importUnpackedBytes: 96 * 1024 * 1024,
  wholeDigits: 10,
  decimalPlaces: 6,
});

/** Text from outside, cut to what a record may hold, and never in the middle of a character. */
export const fitText = (text, maxLength) =>
  text && text.length > maxLength ? text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '') : text;

export const DAY_MS = 24 * 60 * 60 * 1000;
export const REQUEST_TIMEOUT_MS = 15_000;
export const SESSION_MS = 3 * DAY_MS;
export const MAX_ATTEMPTS = 5;
export const KEEP_ACKNOWLEDGED_MS = 35 * DAY_MS;
// On a device: long enough to compare a month with the same month of last year.
export const KEEP_HISTORY_MS = 400 * DAY_MS;
export const KEEP_EMAIL_MS = 90 * DAY_MS;
