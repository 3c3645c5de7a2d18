import ExcelJS from 'exceljs';
import { unzipSync } from 'fflate';
import { Decimal, LIMITS, Refusal } from '../../rules/index.js';
import { fold, quote, tidy } from './cells.js';
import { findHeadings } from './headings.js';
import { refuseSize } from './sizes.js';

// A drop-down list over a whole column would otherwise be spelled out for a million cells.
const UNUSED_PARTS = [
  'dataValidations',
  'conditionalFormatting',
  'hyperlinks',
  'drawing',
  'picture',
  'tableParts',
  'extLst',
];
const EXCEL_DIGITS = 15;

const fromNumber = (value, numFmt = '') => {
  const [format] = numFmt.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '').split(';');
  const isPercent = format.includes('%');
  // Beyond what Excel shows lies only the noise of binary fractions.
  const number = new Decimal(value)
    .prec(EXCEL_DIGITS)
    .times(isPercent ? 100 : 1)
    .toFixed();
  const text = isPercent ? `${number}%` : number.padStart(/^0+$/.test(format) ? format.length : 0, '0');
  return { text, number, shownPlaces: /\.(0+)/.exec(format)?.[1].length };
};

const toCell = (cell) => {
  // A note that is merged across a row is one value. A delivery note merged down a column is each row's.
  if (cell.master.col !== cell.col) return '';
  const { master } = cell;
  const value = master.formula ? master.result : master.value;
  // The library gives no result for a formula that was never worked out, and none for one that gave "".
  if (value === undefined) return master.formula?.includes('""') ? '' : '#UNCALCULATED';
  if (Number.isFinite(value)) return fromNumber(value, master.numFmt);
  if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? '#VALUE!', isDate: true };
  return tidy(value?.error ?? (master.formula ? String(value) : master.text));
};

const rowsOf = (sheet) => {
  const rows = [];
  sheet.eachRow((row, line) => {
    const cells = [];
    row.eachCell((cell, column) => (cells[column - 1] = toCell(cell)));
    rows.push({ line, cells: Array.from(cells, (cell = '') => cell) });
  });
  return rows;
};

const openWorkbook = async (bytes) => {
  let unpacked = 0;
  const addUp = ({ name, originalSize }) => {
    unpacked += name.includes('/media/') ? 0 : originalSize;
    return false;
  };
  try {
    unzipSync(bytes, { filter: addUp });
    refuseSize('The workbook unpacks to', unpacked, LIMITS.importUnpackedBytes);
    return await new ExcelJS.Workbook().xlsx.load(bytes, { ignoreNodes: UNUSED_PARTS });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'invalid',
      `The file can't be read as an xlsx workbook (${error.message}). Save it again as xlsx with no password, or as CSV.`,
    );
  }
};

/** The rows of the sheet that `sheet` names, or else of the one visible sheet that has the headings. */
export const readXlsx = async (bytes, kind, { sheet: wanted }) => {
  const { worksheets } = await openWorkbook(bytes);
  const namesOf = (sheets) => sheets.map(({ name }) => quote(name)).join(', ');
  const sheets = worksheets
    .filter(({ name, state }) => (wanted ? fold(name) === fold(wanted) : !/hidden/i.test(state)))
    .map((sheet) => ({ name: sheet.name, rows: rowsOf(sheet) }));
  if (wanted && sheets.length === 0) {
    throw new Refusal('invalid', `There is no sheet ${quote(wanted)}, only ${namesOf(worksheets)}.`);
  }
  const tables = sheets.filter(({ rows }) => findHeadings(kind, rows));
  if (tables.length > 1) {
    throw new Refusal(
      'invalid',
      `The sheets ${namesOf(tables)} each have headings. Choose one with --sheet.`,
    );
  }
  return (tables[0] ?? sheets[0])?.rows ?? [];
};
