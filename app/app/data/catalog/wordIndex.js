import { IN_LIST } from '../db/bulk.js';

/** Follows FROM in a query: one row for each `word` of each product, whose key is `listed.value`. */
export const WORDS_OF_PRODUCTS = 'product_words CROSS JOIN json_each(product_keys) AS listed';

/** The same for SKUs. One that is a single word is left out of the index of words, where it would be half of the rows. */
const SKUS_OF_PRODUCTS = '(SELECT sku AS word, key AS value FROM products) AS listed';

export const WORD_SOURCES = [WORDS_OF_PRODUCTS, SKUS_OF_PRODUCTS];

/** Which of a product's words the index of words must hold. */
export const wordsToIndex = (words, sku) => {
  // SQLite ignores the case of ASCII letters only.
  const skuWord = /^[a-z\d]+$/i.test(sku) && sku.toLowerCase();
  return words.filter((word) => word !== skuWord);
};

/** Indexes products, given as `[key, words]` in rising order of keys that are above all those indexed. */
export const addWords = async (tx, products) => {
  if (products.length === 0) return;
  const [[firstKey]] = products;
  const keysByWord = new Map();
  for (const [key, words] of products) {
    for (const word of words) {
      const keys = keysByWord.get(word);
      if (keys) keys.push(key);
      else keysByWord.set(word, [key]);
    }
  }
  // Written as text, since an object with this many keys is slow to build.
  const members = [...keysByWord].map(([word, keys]) => `${JSON.stringify(word)}:[${keys}]`);
  await tx.run('INSERT OR REPLACE INTO product_words SELECT key, ?, value FROM json_each(?)', [
    firstKey,
    `{${members}}`,
  ]);
};

const ROWS_OF_PAIRS = `(word, first_key) IN (
  SELECT pair.value ->> 0,
    (SELECT max(first_key) FROM product_words WHERE word = pair.value ->> 0 AND first_key <= pair.value ->> 1)
  FROM json_each(?) AS pair)`;

/** Takes products, as `[{ key, words }]` of their table, out of the index. */
export const removeWords = async (tx, products) => {
  const pairs = products.flatMap(({ key, words }) => words.split(' ').map((word) => [word, key]));
  const changed = await tx.all(
    `UPDATE product_words
     SET product_keys = (SELECT json_group_array(value) FROM json_each(product_keys) WHERE value NOT ${IN_LIST})
     WHERE ${ROWS_OF_PAIRS} RETURNING word, first_key, product_keys = '[]' AS is_empty`,
    [JSON.stringify(products.map(({ key }) => key)), JSON.stringify(pairs)],
  );
  const emptied = changed.filter((row) => row.is_empty).map((row) => [row.word, row.first_key]);
  await tx.run(`DELETE FROM product_words WHERE ${ROWS_OF_PAIRS}`, [JSON.stringify(emptied)]);
};
