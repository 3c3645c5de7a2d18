import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { Refusal } from '../../../rules/index.js';
import { quote, tidy } from './cells.js';
import { findHeadings, HEADING_ROWS } from './headings.js';
import { tooManyRows } from './sizes.js';

const DELIMITERS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 100_000;
// All that a spreadsheet can write, empty rows included.
const MOST_LINES = 2 ** 20;

const parse = (text, delimiter, preview) => {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n', preview });
  const rows = data.map((cells, index) => ({ line: index + 1, cells }));
  return { rows, errors };
};

const refuseUnreadable = (text, encoding) => {
  const at = text.indexOf('\ufffd');
  if (at < 0) return;
  const lines = text.slice(0, at + 1).split('\n');
  throw new Refusal(
    'invalid',
    `Row ${lines.length}: ${quote(tidy(lines.at(-1).slice(-40)))} is not ${encoding} text. For Excel's plain "CSV", ` +
      'add --encoding windows-1252 (macintosh on a Mac). Or save the file as "CSV UTF-8" or xlsx.',
    { ask: 'encoding', sample: tidy(lines.at(-1).slice(-40)) },
  );
};

/** The rows of a text file, parted by whichever separator gives it the most known headings, or else the most columns. */
export const readCsv = (bytes, kind, { encoding, columns }) => {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  refuseUnreadable(text, encoding);
  const top = text.slice(0, TOP_CHARACTERS);
  const tries = DELIMITERS.map((delimiter) => {
    const { rows } = parse(top, delimiter, HEADING_ROWS);
    const fieldCount = findHeadings(kind, rows, columns)?.fieldCount ?? 0;
    return { delimiter, fieldCount, width: rows[0]?.cells.length ?? 0 };
  });
  const [{ delimiter }] = tries.toSorted((a, b) => b.fieldCount - a.fieldCount || b.width - a.width);
  // The parser sees a quoted value only right behind its separator.
  const closedUp = text.replace(new RegExp(`([${delimiter}]) +(?="[^"])`, 'g'), '$1');
  const { rows, errors } = parse(closedUp, delimiter, MOST_LINES + 2);
  if (rows.length > MOST_LINES + 1) throw tooManyRows();
  if (errors.length > 0) {
    const lines = [...new Set(errors.map(({ row }) => row + 1))];
    const problem =
      'a quotation mark opens a value and does not close it. Remove it, or save from a spreadsheet.';
    throw new Refusal('invalid', lines.map((line) => `Row ${line}: ${problem}`).join('\n'), {
      unreadable: 'quote',
      line: lines[0],
    });
  }
  return rows.map(({ line, cells }) => ({ line, cells: cells.map(tidy), isText: true }));
};
