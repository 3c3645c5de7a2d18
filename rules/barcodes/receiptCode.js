import { hasCheckDigit, withCheckDigit } from './gtin.js';

// 99 is GS1's field for a company's own use. The whole code has an odd length of 15 or more, as no GS1 key has.
const PREFIX = '990000000001';
const FIRST_PRINTABLE = 32;
const PAIRS = new RegExp(`^${PREFIX}((?:\\d\\d)+)\\d$`);

/** The text of a receipt's QR code. A sale's id has both cases, so it travels as digits, which caps lock spares. */
export const receiptCode = (saleId) => {
  const pairs = [...encodeURIComponent(saleId)].map((character) =>
    String(character.charCodeAt(0) - FIRST_PRINTABLE).padStart(2, '0'),
  );
  return withCheckDigit(PREFIX + pairs.join(''));
};

/** `{saleId}`, `{misread}`, or undefined for a text that is no receipt code. */
export const readReceiptCode = (text) => {
  const [, pairs] = PAIRS.exec(text) ?? [];
  if (!pairs) return undefined;
  if (!hasCheckDigit(text)) return { misread: true };
  const escaped = pairs.replace(/\d\d/g, (pair) => String.fromCharCode(Number(pair) + FIRST_PRINTABLE));
  try {
    return { saleId: decodeURIComponent(escaped) };
  } catch {
    return { misread: true };
  }
};
