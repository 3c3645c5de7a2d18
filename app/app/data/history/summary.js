import { fromMinor, TENDERS } from '../../../../rules/index.js';
import { conditionsOf, isSearch, joinParts, matchingRows, rangeOf } from './filter.js';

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
    const { sql, params } = joinParts([['store_id = ?', storeId], period, ...conditionsOf(filter)], ' AND ');
    return [`SELECT * FROM history_totals AS h WHERE ${sql}`, ...params];
  });
  const { sql, params } = joinParts(selects, ' UNION ALL ');
  return { sql: `(${sql})`, params };
};

/**
 * What the entries of a filter add up to. `sold` and `refunded` make up the `takings`; cash rounding is in the
 * `tenders` only. `hours` has the takings of each hour of the store's clock in which something happened.
 */
export const summarize = async (data, filter) => {
  const { id, currency } = data.store();
  const { sql, params } = isSearch(filter) ? await matchingRows(data, filter) : matchingTotals(id, filter);
  const entries = isSearch(filter) ? '1' : 'entries';
  const hours = await data.db.all(
    `SELECT hour, sum(${entries}) AS entry_count, sum(is_sale * ${entries}) AS sale_count,
       sum(total_minor) AS takings, sum(is_sale * total_minor) AS sold,
       ${TENDERS.map((method) => `sum(${method}_minor) AS ${method}`)}
     FROM ${sql} GROUP BY hour HAVING entry_count > 0 ORDER BY hour`,
    params,
  );
  const total = (column) => hours.reduce((sum, row) => sum + row[column], 0);
  const amount = (minor) => fromMinor(minor, currency);
  return {
    saleCount: total('sale_count'),
    refundCount: total('entry_count') - total('sale_count'),
    sold: amount(total('sold')),
    refunded: amount(total('takings') - total('sold')),
    takings: amount(total('takings')),
    tenders: Object.fromEntries(TENDERS.map((method) => [method, amount(total(method))])),
    cashRounding: amount(TENDERS.reduce((sum, method) => sum + total(method), 0) - total('takings')),
    hours: hours.map(({ hour, takings }) => ({ hour, takings: amount(takings) })),
  };
};
