import { fromMinor, minorInStore, sumByTender } from '../../../../rules/index.js';
import { IN_LIST, joinParts } from '../db/bulk.js';
import { readCorrections } from './corrections.js';
import { conditionsOf, matchingRows, rangeOf } from './filter.js';
import { planSearch, stopIfAborted } from './search.js';

// A search's totals are read in parts of this size, so that a key or a scan waits for one part at most.
const ENTRIES_AT_ONCE = 10_000;

// The months inside the range come whole, and the two at its ends by day.
const matchingTotals = (storeId, filter) => {
  const [from, to] = rangeOf(filter);
  const [firstMonth, lastMonth] = [from.slice(0, 7), to.slice(0, 7)];
  const days = (first, last) => ["span = 'day' AND period BETWEEN ? AND ?", first, last];
  const periods =
    firstMonth >= lastMonth
      ? [days(from, to)]
      : [
          days(from, `${firstMonth}-99`),
          ["span = 'month' AND period > ? AND period < ?", firstMonth, lastMonth],
          days(`${lastMonth}-00`, to),
        ];
  const selects = periods.map((period) => {
    const [sql, ...params] = joinParts([['store_id = ?', storeId], period, ...conditionsOf(filter)], ' AND ');
    return [`SELECT * FROM history_totals AS h WHERE ${sql}`, ...params];
  });
  const [sql, ...params] = joinParts(selects, ' UNION ALL ');
  return [`(${sql})`, ...params];
};

const sumByHour = (db, [source, ...params]) =>
  db.all(
    `SELECT hour, method, sum(entries) AS entry_count, sum(is_sale * entries) AS sale_count,
       sum((NOT is_sale AND status <> 'paid') * entries) AS refund_count,
       sum(total_minor) AS takings, sum(is_sale * total_minor) AS sold, sum(tender_minor) AS tendered
     FROM ${source} GROUP BY hour, method HAVING entry_count > 0 OR tendered <> 0`,
    params,
  );

/** The filter's days, as ranges that hold about `ENTRIES_AT_ONCE` entries each. */
const splitDays = (db, storeId, filter) =>
  db.all(
    `SELECT min(period) AS "from", max(period) AS "to" FROM (
       SELECT period, sum(sum(entries)) OVER (ORDER BY period) AS so_far FROM history_totals
       WHERE store_id = ? AND span = 'day' AND period BETWEEN ? AND ? GROUP BY period)
     GROUP BY so_far / ${ENTRIES_AT_ONCE}`,
    [storeId, ...rangeOf(filter)],
  );

const readSums = async (data, storeId, { filter, search }, signal) => {
  if (!search) return sumByHour(data.db, matchingTotals(storeId, filter));
  const sums = [];
  for (const days of search.candidates ? [{}] : await splitDays(data.db, storeId, filter)) {
    stopIfAborted(signal);
    const [rows, ...params] = matchingRows(storeId, { ...filter, ...days }, search);
    const shares = `history_shares WHERE position IN (SELECT position FROM ${rows})`;
    sums.push(...(await sumByHour(data.db, [shares, ...params])));
  }
  return sums;
};

/** A correction counts wherever the entry that it corrects does: one more sum for each that the filter keeps. */
const sumCorrections = async (data, store, { filter, search }) => {
  const corrections = await readCorrections(data, filter);
  if (corrections.length === 0) return [];
  const ids = JSON.stringify(corrections.map(({ record }) => record.id));
  const named = [`h.position IN (SELECT position FROM ledger WHERE id ${IN_LIST})`, ids];
  const candidates = joinParts([named, search?.candidates], ' AND ');
  const [source, ...params] = matchingRows(store.id, filter, { ...search, candidates });
  const kept = await data.db.all(
    `SELECT hour, (SELECT id FROM ledger WHERE ledger.position = h.position) AS id FROM ${source}`,
    params,
  );
  return corrections.flatMap(({ record, total, card }) => {
    const [takings, tendered] = [total, card].map((amount) => minorInStore(store, record, amount));
    const entry = kept.find(({ id }) => id === record.id);
    const sums = { takings, method: 'card', tendered, corrected: tendered, paid_twice: takings - tendered };
    return entry ? { hour: entry.hour, ...sums } : [];
  });
};

const addUp = (rows, column) => rows.reduce((sum, row) => sum + (row[column] ?? 0), 0);

/**
 * What the entries of a filter add up to. `sold`, `refunded`, what was booked on cards and never moved (`corrected`)
 * and what two tills both handed back (`paidTwice`) make up the `takings`. The `tenders` are what really moved:
 * `takings + cashRounding - paidTwice`.
 * `hours` has the takings of each hour of the store's clock in which something happened.
 * `signal` gives up a long search.
 */
export const summarize = async (data, filter, signal) => {
  const store = data.store();
  const { id, currency } = store;
  const wanted = { filter, search: await planSearch(data, filter.search) };
  const sums = [
    ...(await readSums(data, id, wanted, signal)),
    ...(await sumCorrections(data, store, wanted)),
  ];
  const hours = [...new Set(sums.map(({ hour }) => hour))].sort((a, b) => a - b);
  const sumsOf = (hour) => sums.filter((row) => row.hour === hour);
  const total = (column) => addUp(sums, column);
  const amount = (minor) => fromMinor(minor, currency);
  const tendered = sums.filter(({ method }) => method).map((row) => [row.method, row.tendered]);
  return {
    saleCount: total('sale_count'),
    refundCount: total('refund_count'),
    sold: amount(total('sold')),
    refunded: amount(total('takings') - total('sold') - total('corrected') - total('paid_twice')),
    corrected: amount(total('corrected')),
    paidTwice: amount(total('paid_twice')),
    takings: amount(total('takings')),
    tenders: sumByTender(tendered, amount),
    cashRounding: amount(total('tendered') - total('takings') + total('paid_twice')),
    hours: hours.map((hour) => ({ hour, takings: amount(addUp(sumsOf(hour), 'takings')) })),
  };
};
