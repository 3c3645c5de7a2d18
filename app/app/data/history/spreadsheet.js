import Papa from 'papaparse';

// Excel reads a file by its own regional settings, and takes it for UTF-8 only after a byte order mark.
export const DIALECTS = { en: { delimiter: ',', point: '.' }, fr: { delimiter: ';', point: ',' } };
export const BYTE_ORDER_MARK = '\ufeff';

// What Excel would turn into a number, a date, a truth value or a formula.
const CONVERTED = /^[^a-zà-ÿ]|^(true|false|vrai|faux)$|^[a-zà-ÿ]{3,9}\.?[-/ ]*\d[-/, \d]*$/i;

// Excel allows 255 characters in one string of a formula.
export const asText = (value) => {
  const text = (value ?? '').replace(/\s+/g, ' ').trim();
  if (!CONVERTED.test(text)) return text;
  return `=${text
    .match(/.{1,120}/gu)
    .map((part) => `"${part.replaceAll('"', '""')}"`)
    .join('&')}`;
};

export const toCsvLines = (rows, language) =>
  rows.length > 0 ? `${Papa.unparse(rows, { delimiter: DIALECTS[language].delimiter })}\r\n` : '';
