// The process that `workbook.js` starts. It is sent a workbook's bytes, and answers with its sheets or a refusal.
import { read, SSF } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { Decimal, LIMITS, Refusal } from '../../../rules/index.js';
import { tidy } from './cells.js';
import { refuseSize } from './sizes.js';

const EXCEL_DIGITS = 15;
const XLS_SIGNATURE = 'd0cf11e0';
const PICTURE = /(^|\/)(media|Pictures)\//;

const fromNumber = (value, numberFormat = '') => {
  const [format] = numberFormat.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '').split(';');
  const isPercent = format.includes('%');
  // Beyond what Excel shows lies only the noise of binary fractions.
  const number = new Decimal(value.toPrecision(EXCEL_DIGITS)).times(isPercent ? 100 : 1).toFixed();
  const text = isPercent ? `${number}%` : number.padStart(/^0+$/.test(format) ? format.length : 0, '0');
  return { text, number, shownPlaces: /\.([0#]+)/.exec(format)?.[1].length };
};

const toCell = ({ t: type, v: value, z: format, f: formula, w: shown } = {}, date1904 = false) => {
  if (type === 'e') return shown ?? '#VALUE!';
  // A formula that was never worked out has no result, and neither has one that gave "".
  if (type === 'z' || value === undefined) return !formula || formula.includes('""') ? '' : '#UNCALCULATED';
  if (type !== 'n') return tidy(String(value));
  if (!Number.isFinite(value)) return '#NUM!';
  if (!SSF.is_date(format ?? '')) return fromNumber(value, format);
  return { text: SSF.format('yyyy-mm-dd', value, { date1904 }) || '#VALUE!', isDate: true };
};

const rowsOf = ({ '!data': grid = [], '!merges': merges = [] }, date1904) => {
  // A note that is merged across a row is one value. A delivery note merged down a column is each row's.
  for (const { s: start, e: end } of merges) {
    const master = grid[start.r]?.[start.c];
    for (let row = start.r + 1; row <= Math.min(end.r, grid.length - 1); row += 1) {
      if (grid[row]) grid[row][start.c] = master;
    }
  }
  return grid
    .flatMap((row, index) => ({
      line: index + 1,
      cells: Array.from(row ?? [], (cell) => toCell(cell, date1904)),
    }))
    .filter(({ cells }) => cells.some(Boolean));
};

/** The same archive without its pictures, once its size is known to be within the limit. */
const withoutPictures = (bytes) => {
  let unpacked = 0;
  const addUp = ({ name, originalSize }) => {
    unpacked += PICTURE.test(name) ? 0 : originalSize;
    return false;
  };
  unzipSync(bytes, { filter: addUp });
  refuseSize('The workbook unpacks to', unpacked, LIMITS.importUnpackedBytes);
  return zipSync(unzipSync(bytes, { filter: ({ name }) => !PICTURE.test(name) }), { level: 0 });
};

const readSheets = (bytes) => {
  // Given anything else, the library would take it for text and guess what its numbers mean.
  const content = bytes.toString('hex', 0, 4) === XLS_SIGNATURE ? bytes : withoutPictures(bytes);
  const { SheetNames, Sheets, Workbook } = read(content, {
    dense: true,
    cellNF: true,
    cellHTML: false,
    sheetStubs: true,
  });
  return SheetNames.map((name, index) => ({
    name,
    isHidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
    rows: rowsOf(Sheets[name] ?? {}, Workbook?.WBProps?.date1904),
  }));
};

process.once('message', (bytes) => {
  try {
    process.send({ sheets: readSheets(bytes) });
  } catch (error) {
    const unreadable = `The file can't be read as a workbook (${error.message}). Save it again as xlsx with no password, or as CSV.`;
    const { code, message } = error instanceof Refusal ? error : { code: 'invalid', message: unreadable };
    process.send({ code, message });
  }
});
