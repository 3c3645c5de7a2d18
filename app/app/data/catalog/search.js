import { LIMITS } from '../../../../rules/index.js';
import { productOf } from './products.js';
import { SKUS_OF_PRODUCTS, WORDS_OF_PRODUCTS } from './wordIndex.js';
import { foldWords, prefixRange } from './words.js';

const RESULTS = 40;
const MOST_WORDS = 8;
// Counting further than this costs more than a poor choice of word does.
const COUNTED_MATCHES = 3000;

const WORD_SOURCES = [WORDS_OF_PRODUCTS, SKUS_OF_PRODUCTS];

const rarestOf = async (db, words) => {
  if (words.length === 1) return words[0];
  const count = WORD_SOURCES.map(
    (source) =>
      `(SELECT count(*) FROM (SELECT 1 FROM ${source} WHERE word BETWEEN ? AND ? LIMIT ${COUNTED_MATCHES}))`,
  ).join(' + ');
  const counts = await db.get(
    `SELECT ${words.map((_, index) => `${count} AS n${index}`).join(', ')}`,
    words.flatMap((word) => WORD_SOURCES.flatMap(() => prefixRange(word))),
  );
  const ranked = words.map((word, index) => ({ word, matches: counts[`n${index}`] }));
  return ranked.sort((a, b) => a.matches - b.matches || b.word.length - a.word.length)[0].word;
};

/** Products whose name or SKU has a word starting with each typed word, or whose barcode starts with the text. */
export const searchProducts = async ({ db, storeId }, text, { includeInactive = false } = {}) => {
  const typed = text.trim().slice(0, LIMITS.nameLength);
  const words = foldWords(typed).slice(0, MOST_WORDS);
  if (words.length === 0) return [];

  const matching = (source, key, column, more) =>
    `SELECT * FROM (SELECT DISTINCT products.key FROM ${source} CROSS JOIN products ON products.key = ${key}
     WHERE ${column} BETWEEN ? AND ? AND store_id = ? ${includeInactive ? '' : 'AND active'} ${more} LIMIT ${RESULTS})`;
  const hasWords = 'AND instr(words, ?) '.repeat(words.length);
  const wordParams = [
    ...prefixRange(await rarestOf(db, words)),
    storeId(),
    ...words.map((word) => ` ${word}`),
  ];
  const rows = await db.all(
    `SELECT words, product FROM products WHERE key IN (
       ${WORD_SOURCES.map((source) => matching(source, 'listed.value', 'word', hasWords)).join(' UNION ')}
       UNION ${matching('product_codes', 'product_key', 'code', '')})`,
    [...WORD_SOURCES.flatMap(() => wordParams), ...prefixRange(typed), storeId()],
  );

  // Names that begin with what was typed come first; folded words sort without the cost of a collator.
  const rank = (row) => `${row.words.startsWith(` ${words[0]}`) ? 0 : 1}${row.words}`;
  return rows
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))
    .slice(0, RESULTS)
    .map(productOf);
};
