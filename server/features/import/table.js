import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { LIMITS, Refusal } from '../../../rules/index.js';
import { BadCell, quote, textOf } from './cells.js';
import { readCsv } from './csv.js';
import { COLUMNS, findDoubt, findHeadings, HEADING_ROWS, headingOf, isVagueHeading } from './headings.js';
import { refuseSize, tooManyRows } from './sizes.js';
import { readWorkbook } from './workbook.js';

const WORKBOOKS = ['.xlsx', '.xlsm', '.xls', '.ods'];
const OTHER_FORMATS = ['.xlsb', '.numbers', '.pdf'];
const SPREADSHEET_ERROR = /^#(N\/A|UNCALCULATED|[A-Z/0]+[!?]|#+)$/;
const TOTAL = /^((sous|sub|grand)[ -]?)?(total|totals|totaux|somme|sum)( (g[ée]n[ée]ral|ht|ttc))? ?:?$/i;
const WORDS_OF_A_ROW = ['sku', 'barcode', 'name', 'reference'];

const readBytes = async (path) => {
  const found = await stat(path).catch(() => null);
  if (!found || found.isDirectory()) throw new Refusal('invalid', `There is no file ${path}`);
  refuseSize('The file has', found.size, LIMITS.importBytes);
  return readFile(path);
};

const readRows = async (file, kind, options) => {
  const extension = extname(file).toLowerCase();
  if (OTHER_FORMATS.includes(extension)) {
    throw new Refusal('invalid', `${extension} files are not read. Save it as xlsx or CSV.`);
  }
  const bytes = options.bytes ?? (await readBytes(file));
  return (WORKBOOKS.includes(extension) ? readWorkbook : readCsv)(bytes, kind, options);
};

const filled = (cells) => cells.filter(Boolean).map(textOf);

const SAMPLE_ROWS = 3;

/** Each headed column as `{ number, heading, field, samples }`. `field` is null for one that is not read. */
const listColumns = (heading, places, body) =>
  heading.cells
    .map((cell, place) => ({
      number: place + 1,
      heading: textOf(cell),
      field: Object.keys(places).find((field) => places[field].includes(place)) ?? null,
      samples: body.slice(0, SAMPLE_ROWS).map(({ cells }) => textOf(cells[place])),
    }))
    .filter((column) => column.heading);

const noHeadings = (kind, [first, ...body]) => {
  if (!first) return new Refusal('invalid', 'The file is empty.', { unreadable: 'empty' });
  const known = Object.keys(COLUMNS[kind]).map((field) => headingOf(kind, field));
  return new Refusal(
    'invalid',
    `None of the first ${HEADING_ROWS} rows has two known headings. Row ${first.line} reads ` +
      `${quote(filled(first.cells).join(', '))}. Add a row of headings from these: ${known.join(', ')}. ` +
      'Or say what your own headings mean, with --column.',
    { ask: 'headings', columns: listColumns(first, {}, body) },
  );
};

/** Tells the rows that are no data: totals, the headings again on a new page, and remarks under the table. */
const asideTest = (heading, places, body) => {
  const wordPlaces = WORDS_OF_A_ROW.flatMap((field) => places[field] ?? []);
  const lastFull = body.findLast(({ cells }) => filled(cells).length > 1)?.line ?? Infinity;
  const firstPlace = heading.cells.findIndex(Boolean);
  const headingText = filled(heading.cells).join();
  return ({ line, cells }) => {
    const labelPlace = cells.findIndex(Boolean);
    const label = textOf(cells[labelPlace]);
    if (line > lastFull) return labelPlace <= firstPlace && (label.includes(' ') || TOTAL.test(label));
    if (TOTAL.test(label)) return wordPlaces.every((place) => place === labelPlace || !cells[place]);
    return label === textOf(heading.cells[firstPlace]) && filled(cells).join() === headingText;
  };
};

/**
 * The table in a CSV file or a workbook. Reading it gathers `problems`, which name rows and stop the import,
 * and `notes`, which say what was left out. A refusal that has `details.columns` is a question about them.
 * An uploaded file comes as `options.bytes`. Each problem and note has a `code` and values, for the app's own words.
 */
export const readTable = async (file, kind, options) => {
  const all = (await readRows(file, kind, options)).filter(({ cells }) => cells.some(Boolean));
  const { index, places } = findHeadings(kind, all, options.columns) ?? {};
  if (!places) throw noHeadings(kind, all);
  const heading = all[index];
  const body = all.slice(index + 1);
  if (body.length > LIMITS.importRows) throw tooManyRows();
  const columns = () => listColumns(heading, places, body);
  const question = (ask, field, text) => new Refusal('invalid', text, { ask, field, columns: columns() });
  const doubt = findDoubt(kind, heading, places, options.columns);
  if (doubt) throw question('rivals', doubt.field, doubt.text);

  const problems = [];
  const notes = [];
  const complain = ({ line }, text, code, values) => void problems.push({ line, text, code, ...values });
  const note = (text, code, values) => void notes.push({ text, code, ...values });
  const headingAt = (place) => textOf(heading.cells[place]);

  // An unquoted comma in 3,49 pushes every later value one column along.
  const width = heading.cells.findLastIndex(Boolean) + 1;
  const narrowest = body.reduce(
    (least, { cells }) => (cells.length < width ? least : Math.min(least, cells.length)),
    Infinity,
  );
  const isShifted = ({ cells, isText }) =>
    isText &&
    cells.length > heading.cells.length &&
    (cells.length > narrowest || cells.slice(width).some(Boolean));

  const isAside = asideTest(heading, places, body);
  const rows = body.filter((row) => {
    const shown = () => quote(filled(row.cells).join(', '));
    if (isAside(row))
      return note(`Row ${row.line} is not data, and was left out: ${shown()}.`, 'aside', {
        line: row.line,
        value: shown(),
      });
    if (!isShifted(row)) return true;
    const counts = `${row.cells.length} values under ${width} headings`;
    return complain(
      row,
      `${shown()} has ${counts}. Put quotation marks around a value that holds the separator.`,
      'shifted',
    );
  });
  if (rows.length + problems.length === 0)
    throw new Refusal('invalid', 'The file has headings and no rows.', { unreadable: 'empty' });

  const readAt = (row, place, reader) => {
    const cell = row.cells[place];
    if (!cell) return undefined;
    try {
      if (SPREADSHEET_ERROR.test(textOf(cell))) {
        throw new BadCell(
          'is a formula without a result. Mend it in the spreadsheet, and save again.',
          'formula',
        );
      }
      return reader(cell, headingAt(place));
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      const [heading, value] = [headingAt(place), quote(textOf(cell))];
      return complain(row, `${heading} ${value} ${error.message}`, error.code, { heading, value });
    }
  };

  return {
    heading,
    rows,
    problems,
    notes,
    complain,
    note,
    columns,
    question,
    keepRows(isKept) {
      this.rows = this.rows.filter(isKept);
    },
    /** Puts a cell in a row, where the file has the column. */
    fill(row, field, cell) {
      if (places[field]) row.cells[places[field][0]] = cell;
    },
    /** Stops reading a field's column, because another has the better claim. */
    leaveOut: (field) => delete places[field],
    /** Whether only a heading that often means something else stands for this field. */
    isVague: (field) =>
      places[field]?.some((place) => isVagueHeading(heading.cells[place], place, options.columns)),
    cellOf: (row, field) => row.cells[places[field]?.[0]],
    has: (field) => field in places,
    /** As the file spells it, where it has the column. */
    headingOf: (field) => (places[field] ? headingAt(places[field][0]) : headingOf(kind, field)),
    isFilled: (row, field) => places[field]?.some((place) => row.cells[place]) ?? false,
    /** A cell's text, unchecked. */
    peek: (row, field) => textOf(row.cells[places[field][0]]),
    cellsOf: (...fields) =>
      fields
        .flatMap((field) => (places[field] ? rows.map(({ cells }) => cells[places[field][0]]) : []))
        .filter(Boolean),
    /** Undefined for a cell that is empty or bad. */
    read: (row, field, reader) => places[field] && readAt(row, places[field][0], reader),
    /** The lists that `reader` gives for each of a field's columns, as one. */
    readAll: (row, field, reader) =>
      places[field]?.flatMap((place) => readAt(row, place, reader) ?? []) ?? [],
    /** Refuses the file unless it has one of these columns. */
    need(...fields) {
      if (fields.some((field) => field in places)) return;
      const wanted = fields.map((field) => quote(headingOf(kind, field))).join(' or ');
      const found = filled(heading.cells).map(quote).join(', ');
      throw question(
        'missing',
        fields[0],
        `Row ${heading.line}: a column ${wanted} is needed. The headings are ${found}. If it is one of them, say which with --column.`,
      );
    },
  };
};

/**
 * Sets a value on the record that several rows describe. Any of them may give it, and none may give another.
 * `record.givenOn` remembers which row gave each.
 */
export const agree = (table, row, record, field, value) => {
  if (value === undefined) return;
  if (record.values[field] === undefined) {
    record.values[field] = value;
    record.givenOn[field] = row.line;
  } else if (record.values[field] !== value) {
    const shown = table.has(field) ? table.peek(row, field) : String(value);
    const where = `row ${record.givenOn[field]}, which is also about ${quote(record.label)}`;
    table.complain(
      row,
      `${table.headingOf(field)} ${quote(shown)} differs from ${where}. Make them agree.`,
      'differs',
      { heading: table.headingOf(field), value: quote(shown), other: record.givenOn[field] },
    );
  }
};
