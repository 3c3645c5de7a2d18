import { toGtin } from '../../../rules/barcodes/gtin.js';
import { LIMITS, readBarcode } from '../../../rules/index.js';
import { BadCell, readCode, textOf } from './cells.js';

const GTIN = /^(\d{8}|\d{12,14})$/;
// Shorter numbers are a shop's own, such as the codes of fruit and vegetables.
const SHORT_OF_ZEROS = /^(\d{7}|\d{9,11})$/;
// As a label prints it: 3 017620 422003.
const PRINTED = /^\d{1,7}([ -]\d{1,7}){1,4}$/;
// As a spreadsheet shows a number: 3,017,620,422,003.
const GROUPED = /^(\d{1,3}([,.'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;

const withZeros = (code) => code.padStart({ 7: 8, 11: 12 }[code.length] ?? 13, '0');

/** The same for every spelling of one barcode, also one that lost its leading zeros. */
export const barcodeKey = (code) => {
  if (/^\d{9,14}$/.test(code)) return code.padStart(14, '0');
  return (/^\d{7,8}$/.test(code) && toGtin(code.padStart(8, '0'))) || code;
};

const withoutGrouping = (text) => {
  const [, grouped, mark] = GROUPED.exec(text) ?? [];
  if (!grouped) return text;
  const digits = grouped.replaceAll(mark, '');
  const isBarcode = digits.length >= 7 && toGtin(GTIN.test(digits) ? digits : withZeros(digits));
  const mayBeList = /^\d{3},/.test(grouped);
  if (isBarcode && !mayBeList) return digits;
  if (mark !== ',') return text;
  throw new BadCell(
    'is one code or several. Write one without its commas, or part several with |.',
    'severalCodes',
  );
};

const splitCodes = (part) => {
  const joined = part.replace(/[ -]/g, '');
  if (PRINTED.test(part) && GTIN.test(joined) && toGtin(joined)) return [joined];
  return /^\d{7,}( \d{7,})+$/.test(part) ? part.split(' ') : [part];
};

/** The codes of a cell, which may hold several. */
export const readCodes = (cell) =>
  readCode(cell, Infinity)
    .split(/[|;]| \/ |(?<=\d{7})\/(?=\d{7})/)
    // A data tool that took the column for numbers adds a decimal zero.
    .flatMap((part) =>
      withoutGrouping(part.trim())
        .replace(/^(\d+)[.,]0+$/, '$1')
        .split(','),
    )
    .flatMap((part) => splitCodes(part.trim()))
    .filter((code) => !/^(0*|-|n\/a)$/i.test(code))
    .map((code) => readCode(code, LIMITS.codeLength));

/**
 * The barcodes to store for a cell. A number whose check digit holds gets back the zeros that a spreadsheet
 * dropped. One in ten of a shop's own numbers passes that check by chance, so with `ownBarcodes` both are kept.
 * A code that the store has already is taken as it is.
 */
export const readBarcodes = (cell, { ownBarcodes, storedCodes }) =>
  readCodes(cell).flatMap((code) => {
    if (storedCodes?.has(code)) return [code];
    const isShort = SHORT_OF_ZEROS.test(code);
    if (!isShort && !GTIN.test(code)) return [code];
    if (toGtin(isShort ? withZeros(code) : code))
      return isShort ? [withZeros(code), ...(ownBarcodes ? [code] : [])] : [code];
    if (ownBarcodes) return [code];
    throw new BadCell(
      `has a wrong check digit${isShort ? ' or a missing digit' : ''}${code === textOf(cell) ? '' : ` in ${code}`}. ` +
        'Compare it with the label, or add --own-barcodes if the shop numbers its own labels.',
      'checkDigit',
    );
  });

export const readSsccs = (cell) =>
  readCodes(typeof cell === 'string' ? cell.replace(/\(00\) ?/g, '') : cell).map((code) => {
    const sscc = code.replace(/^00(?=\d{18}$)/, '').padStart(18, '0');
    if (code.length < 16 || !readBarcode(sscc).sscc) {
      throw new BadCell('is not 18 digits that end in their check digit. Compare it with the pallet label.');
    }
    return sscc;
  });
