import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal } from '../../rules/index.js';
import { quote, tidy } from './cells.js';

const UNREADABLE = '\ufffd';
const EXCEL_ENCODING = 'windows-1252';

// Any bytes decode as Windows-1252, so what gives another encoding away is the text that they make.
const SIGNS_OF_ANOTHER_ENCODING = [
  // The French accents of a Mac or DOS file.
  /[\u0080-\u009f‚ƒ†‡ˆ‰Š‹Ž˜š›ž]/,
  // A file that is partly UTF-8, or says by its mark that it is.
  /[ÂÃ][\u00a0-\u00bf]|â€|ï¿½|\ufffd/,
  // Another alphabet, or UTF-16 without its mark.
  /[À-ÿ]{4}|\0/,
];

const unreadable = (text, encoding) => {
  const lines = text.slice(0, text.indexOf(UNREADABLE) + 1).split(/\r\n?|\n/);
  return new Refusal(
    'invalid',
    `Row ${lines.length}: ${quote(tidy(lines.at(-1).slice(-40)))} is not ${encoding} text. Name the file's ` +
      'encoding, such as --encoding macintosh or --encoding windows-1252. Or save it as "CSV UTF-8" or xlsx.',
  );
};

/** The text of a file: in `encoding` if one is named, else in UTF-8 or as Excel saves a plain "CSV" on Windows. */
export const decodeText = (bytes, encoding, note) => {
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  if (!text.includes(UNREADABLE)) return text;
  const asExcel = legacyHookDecode(bytes, EXCEL_ENCODING);
  if (encoding || SIGNS_OF_ANOTHER_ENCODING.some((sign) => sign.test(asExcel))) {
    throw unreadable(text, encoding ?? 'utf-8');
  }
  note(`The file was read as ${EXCEL_ENCODING}. If accents look wrong, import it again with --encoding.`);
  return asExcel;
};
