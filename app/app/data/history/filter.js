import { LIMITS, minorPlaces, parseTyped, toMinor } from '../../../../rules/index.js';
import { findByCodes, foldWords } from '../catalog/index.js';
import { IN_LIST } from '../db/bulk.js';

// A filter is `{ from, to, cashierId, status, tender, search }`, each optional. Days are business days.

export const TENDER_BITS = { cash: 1, card: 2, voucher: 4 };

const MOST_WORDS = 8;
const RECEIPT_NUMBER = /^(?:(\w+)-)?0*(\d{1,9})$/;

export const rangeOf = ({ from, to }) => [from ?? '0000-00-00', to ?? '9999-99-99'];

/** Conditions that suit the rows and their totals alike, as `[sql, ...params]`. Literals let a partial index serve. */
export const conditionsOf = ({ cashierId, status, tender }) =>
  [
    cashierId && ['h.cashier_id = ?', cashierId],
    status && ['h.status = ?', status],
    status && status !== 'paid' && ["h.status <> 'paid'"],
    tender && [`h.tenders & ${TENDER_BITS[tender]}`],
  ].filter(Boolean);

export const joinParts = (parts, glue) => ({
  sql: parts.map(([sql]) => sql).join(glue),
  params: parts.flatMap(([, ...params]) => params),
});

const withProducts = (ids) => [
  `SELECT position FROM history_lines WHERE product_id ${IN_LIST}`,
  JSON.stringify(ids),
];

const searchParts = async (data, store, text) => {
  const amount = parseTyped(text, minorPlaces(store.currency));
  const [, tillCode, serial] = RECEIPT_NUMBER.exec(text) ?? [];
  // One letter begins a word in nearly every sale, and an amount is no product's name.
  const words = text.length > 1 && !/^\d*[.,]\d*$/.test(text) ? foldWords(text).slice(0, MOST_WORDS) : [];
  const coded = await findByCodes(data, [text]);
  return [
    ['SELECT position FROM ledger WHERE number = ? COLLATE NOCASE', text],
    serial && [
      `SELECT position FROM history_rows JOIN ledger USING (position) WHERE serial = ? AND number LIKE ?`,
      Number(serial),
      tillCode ? `${tillCode}-%` : '%',
    ],
    amount && [
      'SELECT position FROM history_rows WHERE abs(total_minor) = ?',
      toMinor(amount, store.currency),
    ],
    coded.length > 0 && withProducts(coded.map(({ product }) => product.id)),
    words.length > 0 && [
      `SELECT position FROM history_lines WHERE product_id IN (SELECT product_id FROM history_names
         WHERE store_id = ? ${'AND instr(words, ?) '.repeat(words.length)})`,
      store.id,
      // A short number is a whole word, as in "Pastis 51": it must not find every SKU that begins with it.
      ...words.map((word) => (/^\d{1,3}$/.test(word) ? ` ${word} ` : ` ${word}`)),
    ],
  ].filter(Boolean);
};

const lastSearches = new WeakMap();

/** The ledger positions that a search finds, as JSON. The totals and every page of the list share one answer. */
const findPositions = async (data, store, text) => {
  const { sql, params } = joinParts(await searchParts(data, store, text), ' UNION ');
  // The ledger only grows, so an answer holds for as long as its end stays where it is.
  const { end } = await data.db.get('SELECT max(position) AS "end" FROM ledger');
  const key = JSON.stringify([end, sql, params]);
  if (lastSearches.get(data)?.key !== key) {
    const finding = data.db.get(`SELECT json_group_array(position) AS positions FROM (${sql})`, params);
    finding.catch(() => lastSearches.delete(data));
    lastSearches.set(data, { key, finding });
  }
  return (await lastSearches.get(data).finding).positions;
};

const indexFor = ({ cashierId, status, tender }) => {
  if (status && status !== 'paid') return 'history_taken_back';
  if (tender === 'voucher') return 'history_by_voucher';
  return cashierId ? 'history_by_cashier' : 'history_by_time';
};

export const isSearch = ({ search }) => Boolean(search?.trim());

/**
 * The `FROM … WHERE …` of the rows that a filter keeps, as `h`. The index is named, since a device has no
 * statistics by which SQLite could choose it.
 */
export const matchingRows = async (data, filter) => {
  const store = data.store();
  const conditions = [
    ['h.store_id = ?', store.id],
    ['h.business_day BETWEEN ? AND ?', ...rangeOf(filter)],
    ...conditionsOf(filter),
  ];
  if (!isSearch(filter)) {
    return joinParts(
      [[`history_rows AS h INDEXED BY ${indexFor(filter)} WHERE true`], ...conditions],
      ' AND ',
    );
  }
  const text = filter.search.trim().slice(0, LIMITS.nameLength);
  const source = [
    'json_each(?) AS found CROSS JOIN history_rows AS h NOT INDEXED WHERE h.position = found.value',
    await findPositions(data, store, text),
  ];
  return joinParts([source, ...conditions], ' AND ');
};
