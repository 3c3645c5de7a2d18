import { LIMITS, minorPlaces, parseTyped, toMinor } from '../../../../rules/index.js';
import { findByCodes, foldWords, prefixRange } from '../catalog/index.js';
import { IN_LIST, joinParts } from '../db/bulk.js';

const MOST_WORDS = 8;
// Up to this many entries, reading and sorting them all is quicker than going back in time until a page is full.
const FEW_ENTRIES = 2000;
const RECEIPT_NUMBER = /^(?:n[°ºo]\.? ?|# ?)?(?:(\w+)[- ])?0*(\d{1,9})$/i;

// A till's code has no I, L or O, so those were meant as digits.
const asTillCode = (typed) => typed.replace(/o/gi, '0').replace(/[il]/gi, '1');

const byNumber = (text) => {
  const [, tillCode, serial] = RECEIPT_NUMBER.exec(text) ?? [];
  const patterns = tillCode ? [`${tillCode}-%`, `${asTillCode(tillCode)}-%`] : ['%', '%'];
  return (
    serial && [
      `SELECT position FROM history_rows JOIN ledger USING (position)
       WHERE serial = ? AND (number LIKE ? OR number LIKE ?)`,
      Number(serial),
      ...patterns,
    ]
  );
};

// An amount as the list shows it: perhaps a sign, the currency on either side, and groups of thousands.
const AROUND_AMOUNT = /[-−+\s€$£¥]/g;
const THOUSANDS = /[,.](?=\d{3}(?:[,.]|$))/g;

const amountOf = (text, currency) => {
  // A hyphen between digits belongs to a receipt number or a date.
  if (/\d-\d/.test(text)) return null;
  const figure = text.toUpperCase().replace(currency, '').replace(AROUND_AMOUNT, '');
  const places = minorPlaces(currency);
  return parseTyped(figure, places) ?? parseTyped(figure.replace(THOUSANDS, ''), places);
};

/** The positions of the entries that the text names outright: by their number, their total or a barcode. */
const namedEntries = async (data, text) => {
  const { currency } = data.store();
  const amount = amountOf(text, currency);
  const productIds = (await findByCodes(data, [text])).map(({ product }) => product.id);
  return joinParts(
    [
      ['SELECT position FROM ledger WHERE number = ? COLLATE NOCASE', text],
      byNumber(text),
      amount && ['SELECT position FROM history_rows WHERE abs(total_minor) = ?', toMinor(amount, currency)],
      productIds.length > 0 && [
        `SELECT position FROM history_lines WHERE product_id ${IN_LIST}`,
        JSON.stringify(productIds),
      ],
    ],
    ' UNION ALL ',
  );
};

// A short number on its own is a whole word, as in "Pastis 51": it must not find every SKU that begins with it.
const typedWords = (text) =>
  text
    .split(/\s+/)
    .flatMap((part) => foldWords(part).map((word) => ({ word, isWhole: /^\d{1,3}$/.test(part) })))
    .slice(0, MOST_WORDS);

const entriesWith = ({ word, isWhole }) => [
  'SELECT position FROM history_words CROSS JOIN history_lines USING (product_id) WHERE word BETWEEN ? AND ?',
  ...(isWhole ? [word, word] : prefixRange(word)),
];

const wrap = (before, [sql, ...params], after) => [`${before}${sql}${after}`, ...params];

const hasWords = (words) => {
  const holdsAll = (column) =>
    joinParts(
      words.map(({ word, isWhole }) => [`instr(${column}, ?)`, isWhole ? ` ${word} ` : ` ${word}`]),
      ' AND ',
    );
  const inOneLine = wrap('EXISTS (SELECT 1 FROM json_each(h.words) WHERE ', holdsAll('value'), ')');
  return joinParts([holdsAll('h.words'), words.length > 1 && inOneLine], ' AND ');
};

const smallestOf = async (db, sources) => {
  const counting = sources.map((source, index) =>
    wrap('(SELECT count(*) FROM (', source, ` LIMIT ${FEW_ENTRIES})) AS n${index}`),
  );
  const [sql, ...params] = joinParts(counting, ', ');
  const counts = Object.values(await db.get(`SELECT ${sql}`, params));
  const least = Math.min(...counts);
  return least < FEW_ENTRIES ? sources[counts.indexOf(least)] : null;
};

/**
 * Conditions on `history_rows AS h` for what was typed, or null for no text. `test` alone decides what is found.
 * `candidates` narrows the rows to test where an index knows of few. Otherwise they are common, and the newest are
 * soon met by going back in time. So a first page costs about the same however long the history is: among
 * 100,000 sales, a SKU or a receipt number takes 2 ms, against 80 to 130 without `candidates` and `history_words`.
 */
export const planSearch = async (data, typed = '') => {
  const text = typed.trim().slice(0, LIMITS.nameLength);
  if (!text) return null;
  // An amount or a single digit is no product's name.
  const isFigure = /^(\d|[-−+\s€$£¥\d]*[.,][\d.,\s€$£¥]*)$/.test(text);
  const words = isFigure ? [] : typedWords(text);
  const named = await namedEntries(data, text);
  const sources = words.map((word) => joinParts([named, entriesWith(word)], ' UNION ALL '));
  const few = await smallestOf(data.db, words.length > 0 ? sources : [named]);
  // The plus sign keeps SQLite from taking this for a way into the table.
  const tests = [words.length > 0 && hasWords(words), wrap('+h.position IN (', named, ')')];
  return {
    test: wrap('(', joinParts(tests, ' OR '), ')'),
    candidates: few && wrap('h.position IN (', few, ')'),
  };
};

/** A statement can't be interrupted, so a search that the next key has replaced stops between two. */
export const stopIfAborted = (signal) => {
  if (signal?.aborted) throw new Error('The search is no longer wanted');
};
