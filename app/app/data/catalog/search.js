import { LIMITS } from '../../../../rules/index.js';
import { joinParts } from '../db/bulk.js';
import { productOf } from './products.js';
import { asTyped, misspellings, respacings, singulars } from './readings.js';
import { WORD_SOURCES } from './wordIndex.js';
import { foldWords, prefixRange } from './words.js';

const RESULTS = 40;
const MOST_WORDS = 8;
// Counting further than this costs more than a poor choice of word does.
const COUNTED_MATCHES = 3000;
// The index of the ends of barcodes holds this many characters.
const END_DIGITS = 4;

const longest = (words) => words.reduce((best, word) => (word.length > best.length ? word : best));

/** For each place that indexes words, the `FROM … WHERE` of the products that may have this term. */
const sourcesOf = (term, join = '') => {
  const ranges = JSON.stringify(term.map((phrase) => prefixRange(longest(phrase.split(' ')))));
  return WORD_SOURCES.map((source) => [
    `json_each(?) AS bounds CROSS JOIN ${source} ${join} WHERE word BETWEEN bounds.value ->> 0 AND bounds.value ->> 1`,
    ranges,
  ]);
};

const rarestOf = async (db, terms) => {
  if (terms.length === 1) return terms[0];
  const counting = ([sql, ...params]) => [
    `(SELECT count(*) FROM (SELECT 1 FROM ${sql} LIMIT ${COUNTED_MATCHES}))`,
    ...params,
  ];
  const [sql, ...params] = joinParts(
    terms.map((term) => joinParts(sourcesOf(term).map(counting), ' + ')),
    ', ',
  );
  const counts = JSON.parse((await db.get(`SELECT json_array(${sql}) AS counts`, params)).counts);
  const ranked = terms.map((term, index) => ({ term, matches: counts[index] }));
  return ranked.sort((a, b) => a.matches - b.matches || b.term[0].length - a.term[0].length)[0].term;
};

const byReading = async (db, terms) => {
  const tests = terms.map((term) => [
    `(${term.map(() => 'instr(words, ?)').join(' OR ')})`,
    ...term.map((phrase) => ` ${phrase}`),
  ]);
  const sources = sourcesOf(await rarestOf(db, terms), 'CROSS JOIN products ON products.key = listed.value');
  return sources.map((source) => joinParts([source, ...tests], ' AND '));
};

const byBarcode = (typed) => {
  const codes = 'product_codes CROSS JOIN products ON products.key = product_key WHERE';
  const start = [`${codes} code BETWEEN ? AND ?`, ...prefixRange(typed)];
  if (typed.length < END_DIGITS || /\D/.test(typed)) return [start];
  return [
    start,
    [`${codes} substr(code, -${END_DIGITS}) = ? AND code GLOB ?`, typed.slice(-END_DIGITS), `*${typed}`],
  ];
};

/**
 * Products whose name or SKU has a word starting with each typed word, wherever the spaces fall, or whose barcode
 * starts or ends with the text. After them come those that take a guess, marked `isNear`.
 */
export const searchProducts = async ({ db, storeId }, text, { includeInactive = false } = {}) => {
  const typed = text.trim().slice(0, LIMITS.nameLength);
  const words = foldWords(typed).slice(0, MOST_WORDS);
  if (words.length === 0) return [];

  const found = new Map();
  // Names that begin with what was typed come first; folded words sort without the cost of a collator.
  const rank = (row) => `${row.words.startsWith(` ${words[0]}`) ? 0 : 1}${row.words}`;
  const add = async (sources, marks) => {
    const keysOf = ([from, ...params]) => [
      `SELECT * FROM (SELECT DISTINCT products.key FROM ${from} AND store_id = ? ${includeInactive ? '' : 'AND active'} LIMIT ${RESULTS})`,
      ...params,
      storeId(),
    ];
    const [keys, ...params] = joinParts(sources.map(keysOf), ' UNION ');
    const rows = await db.all(`SELECT key, words, product FROM products WHERE key IN (${keys})`, params);
    for (const row of rows.sort((a, b) => (rank(a) < rank(b) ? -1 : 1))) {
      if (found.size < RESULTS && !found.has(row.key)) found.set(row.key, { ...productOf(row), ...marks });
    }
  };
  const addReadings = async (readings, marks) => {
    for (const terms of readings) if (found.size < RESULTS) await add(await byReading(db, terms), marks);
  };

  await add([...(await byReading(db, asTyped(words))), ...byBarcode(typed)]);
  if (found.size < RESULTS) await addReadings(await respacings(db, words));
  await addReadings(singulars(words), { isNear: true });
  if (found.size === 0) await addReadings(await misspellings(db, words), { isNear: true });
  return [...found.values()];
};
