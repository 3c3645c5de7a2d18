import { insertRows } from '../db/bulk.js';
import { addWords, wordsToIndex } from './wordIndex.js';
import { foldWords } from './words.js';

const PAGE_ROWS = 5000;
const NOT_ASCII = "GLOB '*[^ -~]*'";

const forEachPage = async (tx, query, handle) => {
  const read = (after) => tx.all(`${query} AND rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`, [after]);
  for (let rows = await read(0); rows.length > 0; rows = await read(rows[rows.length - 1].key))
    await handle(rows);
};

const setWords = (tx, table, pairs) =>
  tx.run(
    `UPDATE ${table} SET words = pair.value ->> 1 FROM json_each(?) AS pair WHERE ${table}.rowid = pair.value ->> 0`,
    [JSON.stringify(pairs)],
  );

const refoldProducts = async (tx) => {
  await forEachPage(tx, `SELECT key, words FROM products WHERE words ${NOT_ASCII}`, (rows) =>
    setWords(
      tx,
      'products',
      rows.map(({ key, words }) => [key, ` ${[...new Set(foldWords(words))].join(' ')}`]),
    ),
  );
  await tx.run('DELETE FROM product_words');
  await forEachPage(tx, 'SELECT key, sku, words FROM products WHERE true', (rows) =>
    addWords(
      tx,
      rows.map(({ key, sku, words }) => [key, wordsToIndex(foldWords(words), sku)]),
    ),
  );
};

const refoldHistory = async (tx) => {
  const refoldLine = (line) => ` ${foldWords(line).join(' ')} `;
  await forEachPage(tx, `SELECT position AS key, words FROM history_rows WHERE words ${NOT_ASCII}`, (rows) =>
    setWords(
      tx,
      'history_rows',
      rows.map(({ key, words }) => [key, JSON.parse(words).map(refoldLine)]),
    ),
  );
  const gone = await tx.all(`DELETE FROM history_words WHERE word ${NOT_ASCII} RETURNING word, product_id`);
  const rows = gone.flatMap((row) => foldWords(row.word).map((word) => [word, row.product_id]));
  await insertRows(tx, 'history_words', ['word', 'product_id'], rows, { ignore: true });
};

/** Indexes the ends of barcodes, and folds stored words again now that letters such as ł and ı have a plain form. */
export const migration = async (tx) => {
  await tx.exec('CREATE INDEX product_codes_by_end ON product_codes (substr(code, -4))');
  await refoldProducts(tx);
  await refoldHistory(tx);
};
