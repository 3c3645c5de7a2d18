import { compactId, gtinSpellings, readBarcode } from '../../../../rules/index.js';
import { foldWords } from '../catalog/words.js';
import { IN_LIST } from '../db/bulk.js';

// All of these follow the topic `customers`.

const MOST_FOUND = 30;
const MOST_WORDS = 8;

const parse = (row) => (row ? JSON.parse(row.record) : null);

export const findCustomer = async (db, id) =>
  parse(await db.get('SELECT record FROM customers WHERE id = ?', [id]));

export const hasCustomers = async ({ db }) =>
  Boolean(await db.get('SELECT 1 FROM customers WHERE active = 1'));

/** The active customer whose card was scanned or typed, or null. */
export const findByCard = async ({ db }, text) => {
  const { code, gtin } = readBarcode(text);
  const spellings = [text, code, ...(gtin ? gtinSpellings(gtin) : [])].map(compactId);
  const sql = `SELECT record FROM customers INDEXED BY customers_by_card
    WHERE card_number ${IN_LIST} AND card_number IS NOT NULL AND active = 1`;
  return parse(await db.get(sql, [JSON.stringify(spellings)]));
};

/** The holder of that card, or else the first customers by name in whom each typed word begins a word. */
export const searchCustomers = async (data, text, { withInactive = false } = {}) => {
  const holder = text.trim() && (await findByCard(data, text));
  if (holder) return [holder];
  const starts = foldWords(text)
    .slice(0, MOST_WORDS)
    .map((word) => ` ${word}`);
  const rows = await data.db.all(
    `SELECT record FROM customers INDEXED BY customers_by_words
     WHERE ${[withInactive ? 'active IN (0, 1)' : 'active = 1', ...starts.map(() => 'instr(words, ?)')].join(' AND ')}
     ORDER BY active, words LIMIT ${MOST_FOUND}`,
    starts,
  );
  return rows.map(parse);
};

/** A price list's terms, with its rows for those products as `prices`, by product. Null where there is no such list. */
export const readPriceList = async (db, id, productIds) => {
  const list = id && parse(await db.get('SELECT record FROM price_lists WHERE id = ?', [id]));
  if (!list || list.removed) return null;
  const rows = await db.all(
    `SELECT product_id, prices FROM list_prices WHERE list_id = ? AND product_id ${IN_LIST}`,
    [id, JSON.stringify(productIds)],
  );
  return { ...list, prices: Object.fromEntries(rows.map((row) => [row.product_id, JSON.parse(row.prices)])) };
};
