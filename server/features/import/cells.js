import { LIMITS } from '../../../rules/index.js';

// A cell is its text, or `{ text, number, shownPlaces }` where a workbook holds a number, which no spelling blurs.

/** Why a cell can't be read, as the end of a sentence that starts with its heading and its value. The app translates `code`. */
export class BadCell extends Error {
  constructor(message, code = 'notUnderstood') {
    super(message);
    this.code = code;
  }
}

export const textOf = (cell = '') => cell.text ?? cell;

export const tidy = (text) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A word without its case, accents, spaces and punctuation. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const quote = (text) => `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;

export const withoutZeros = (code) => code.replace(/^0+(?=\d+$)/, '');

const limited = (text, maxLength) => {
  if (text.length > maxLength)
    throw new BadCell(`is longer than ${maxLength} characters. Shorten it.`, 'tooLong');
  return text;
};

// Exports keep text such as 0012 from Excel by writing ="0012".
const unwrapped = (text) => /^="(.+)"$/.exec(text)?.[1].replaceAll('""', '"') ?? text;

export const readName = (cell) => limited(unwrapped(textOf(cell)), LIMITS.nameLength);

const EXACT_DIGITS = 15;

/** A reference or a barcode: what a spreadsheet damages when it takes it for a number or a date. */
export const readCode = (cell, maxLength = LIMITS.idLength) => {
  const retype = 'Format the column as Text, then enter the codes again from their source.';
  if (/^\d([.,]\d+)?E\+\d+$/i.test(textOf(cell)) || cell.number?.length > EXACT_DIGITS) {
    throw new BadCell(
      `lost digits when a spreadsheet such as Excel took it for a number. ${retype}`,
      'lostDigits',
    );
  }
  if (cell.isDate) throw new BadCell(`was turned into a date by the spreadsheet. ${retype}`, 'becameDate');
  return limited(unwrapped(textOf(cell)).replace(/^'(?=\d+$)/, ''), maxLength);
};

/** A reader for a column of set words: `[[value, 'word, other word'], …]`. */
export const choice = (choices) => {
  const values = new Map(
    choices.flatMap(([value, words]) => words.split(', ').map((word) => [fold(word), value])),
  );
  const offered = choices.map(([, words]) => words.split(', ')[0]).join(' or ');
  return (cell) => {
    const value = values.get(fold(textOf(cell)));
    if (value === undefined) throw new BadCell(`is not understood. Write ${offered}.`);
    return value;
  };
};

export const readYesNo = choice([
  [true, 'yes, y, true, 1, x, active, oui, o, vrai, actif'],
  [false, 'no, n, false, 0, inactive, non, faux, inactif'],
]);
