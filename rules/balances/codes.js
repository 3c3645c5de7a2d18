import { hasCheckDigit, withCheckDigit } from '../barcodes/gtin.js';
import { sha256Hex } from '../digest.js';

// Digits only, which no keyboard layout or caps lock changes. 99 is GS1's field for a company's own use, and no GS1
// key or meal voucher has 23 digits.
const PREFIXES = { giftCard: '991', storeCredit: '992' };
const RANDOM_DIGITS = 19;
const CODE = new RegExp(`^(${Object.values(PREFIXES).join('|')})\\d{${RANDOM_DIGITS + 1}}$`);

export const CARD_KINDS = Object.freeze(Object.keys(PREFIXES));

/** The product that a gift card's line names. No catalog holds it. */
export const GIFT_CARD_PRODUCT = 'gift-card';

/** The code of a new gift card or store credit. `secret` is random text that is kept nowhere. */
export const makeCardCode = (kind, secret) => {
  const digits = BigInt(`0x${sha256Hex(secret)}`).toString();
  return withCheckDigit(PREFIXES[kind] + digits.slice(-RANDOM_DIGITS));
};

/**
 * What records and devices keep of a scanned or typed code: its `kind`, its digest as `balanceId`, and its last digits
 * as `reference`. Null for any other text, or a wrong check digit.
 */
export const readCardCode = (text) => {
  const code = text.replace(/^\][A-Za-z]\d|[\s-]/g, '');
  if (!CODE.test(code) || !hasCheckDigit(code)) return null;
  const kind = CARD_KINDS.find((each) => code.startsWith(PREFIXES[each]));
  return { kind, balanceId: sha256Hex(code), reference: `*${code.slice(-4)}` };
};

export const spellCardCode = (code) => code.replace(/\d(?=(\d{4})+$)/g, '$& ');
