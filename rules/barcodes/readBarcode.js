import { fromBrackets, fromDigitalLink, fromElementString, GS } from './gs1Elements.js';
import { readGs1Fields } from './gs1Fields.js';
import { hasCheckDigit, toGtin } from './gtin.js';
import { retypings } from './keyboardLayouts.js';
import { readReceiptCode } from './receiptCode.js';

// No label of a shop is longer, and the bound keeps the work small whatever a QR code holds.
const LONGEST_CODE = 512;

// ISO 15424 symbology identifiers, in either case because caps lock swaps it.
const SYMBOLOGY = /^\][a-z]\d/i;
const GS1_SYMBOLOGY = /^\](C1|d2|Q3|J1)$/i;
const RETAIL_SYMBOLOGY = /^\][EI]/i;
// A key, perhaps behind dates. Anything else without a marker is a plain code that starts with digits.
const UNMARKED_GS1 = /^(1[1357]\d{6})*(00\d{18}|0[12]\d{14})/;

// Under its bars, a label prints a key in groups, and that is how a person types it.
const PRINTED_KEY = /^(\(0[012]\)|\d)\d*( \d+)+$/;

// An EAN-13 or a UPC-A, then the add-on of a magazine or a book: 2 or 5 digits. The symbology ]E3 announces one.
const WITH_ADD_ON = /^(\d{13}|\d{12})[ -]?(?:\d{2}|\d{5})$/;
// ISSN, ISBN and ISMN, and the French press.
const PUBLICATION = /^(97[789]|37[89])\d{10}\D?\d{2}/;

const MISREAD = { misread: true };

const readKey = (code, symbology) => {
  if (code.length === 18) return hasCheckDigit(code) ? { sscc: code } : MISREAD;
  const gtin = toGtin(code, { isEan8: /E4/i.test(symbology) });
  return gtin ? { gtin } : MISREAD;
};

const readContent = (code, symbology) => {
  const [, beforeAddOn] = WITH_ADD_ON.exec(code) ?? [];
  if (beforeAddOn && /E3/i.test(symbology)) return readKey(beforeAddOn, symbology);
  if (beforeAddOn && PUBLICATION.test(code) && hasCheckDigit(beforeAddOn)) {
    // One in ten of those with 18 digits is a sound SSCC too, and then the catalog decides.
    if (code.length !== 18 || !hasCheckDigit(code)) return readKey(beforeAddOn, symbology);
  }
  if (symbology === ']E0' && !/^(\d{13}|0\d{7})$/.test(code)) return MISREAD;
  if (/^\(\d{2,4}\)/.test(code)) return readGs1Fields(fromBrackets(code));
  if (GS1_SYMBOLOGY.test(symbology)) return code ? readGs1Fields(fromElementString(code)) : MISREAD;
  if (/^(\d{8}|\d{12,14}|\d{18})$/.test(code)) {
    const reading = readKey(code, symbology);
    // Code 128 and Code 39 check themselves, so their digits owe no GS1 check digit.
    return reading.misread && symbology && !RETAIL_SYMBOLOGY.test(symbology) ? {} : reading;
  }
  if (symbology === ']e0' || code.includes(GS) || UNMARKED_GS1.test(code)) {
    return readGs1Fields(fromElementString(code));
  }
  return readReceiptCode(code) ?? readGs1Fields(fromDigitalLink(code) ?? []);
};

/** The GTIN that a code would be if its last digits were an add-on. Only a catalog that has it can confirm that. */
export const gtinBeforeAddOn = (code) => {
  const [, digits] = WITH_ADD_ON.exec(code) ?? [];
  return digits && toGtin(digits);
};

const readLiterally = (text) => {
  const [symbology = ''] = SYMBOLOGY.exec(text) ?? [];
  const code = text.slice(symbology.length);
  return { code, ...readContent(code, symbology) };
};

const hasKey = (reading) => Boolean(reading.gtin ?? reading.sscc ?? reading.saleId);

/**
 * What a scanned text means, with no catalog at hand. Never throws.
 *
 * Always gives `code`, the text without its symbology prefix. Only where the code holds them: `gtin` (14
 * digits), `sscc`, `saleId`, `lot`, `serial`, `orderRef`, `expiry` and `bestBefore` (2026-07-14), and the decimal
 * strings `count`, `weight` (kg) and `price`. A wrong check digit gives `misread: true` and no key.
 */
export const readBarcode = (text) => {
  const trimmed = String(text ?? '').trim();
  if (trimmed.length > LONGEST_CODE) return { code: trimmed.slice(0, LONGEST_CODE) };
  const literal = readLiterally(trimmed);
  if (PRINTED_KEY.test(trimmed)) {
    const { gtin, sscc } = readLiterally(trimmed.replace(/ /g, ''));
    if (gtin ?? sscc) return { code: trimmed, ...(gtin ? { gtin } : { sscc }) };
  }
  // A wrong layout leaves no digit standing, so a reference such as 2026-001 is never taken for one.
  if (/\d/.test(trimmed)) return literal;
  // Only a check digit can vouch for another keyboard layout, so words are left as they are.
  const retyped = retypings(trimmed).map(readLiterally);
  return (
    retyped.find(hasKey) ?? retyped.find(({ misread, code }) => misread && /^\d+$/.test(code)) ?? literal
  );
};
