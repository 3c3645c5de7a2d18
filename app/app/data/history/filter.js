import { joinParts } from '../db/bulk.js';

// A filter is `{ from, to, cashierId, status, tender, search }`, each optional. Days are business days.

export const rangeOf = ({ from, to }) => [from ?? '0000-00-00', to ?? '9999-99-99'];

/** Conditions that suit the rows and their totals alike, as `[sql, ...params]`. Literals let a partial index serve. */
export const conditionsOf = ({ cashierId, status, tender }) =>
  [
    cashierId && ['h.cashier_id = ?', cashierId],
    status && ['h.status = ?', status],
    status && status !== 'paid' && ["h.status <> 'paid'"],
    tender && ['instr(h.tenders, json_quote(?))', tender],
  ].filter(Boolean);

const indexFor = ({ cashierId, status }) => {
  if (status && status !== 'paid') return 'history_taken_back';
  return cashierId ? 'history_by_cashier' : 'history_by_time';
};

/**
 * The `FROM … WHERE …` of the rows that a filter keeps, as `h`, given the plan of its search. The index is named,
 * since a device has no statistics by which SQLite could choose it: left to choose among 100,000 sales, it takes
 * 10 to 20 ms where these take 2 at most.
 */
export const matchingRows = (storeId, filter, search) => {
  const index = search?.candidates ? 'NOT INDEXED' : `INDEXED BY ${indexFor(filter)}`;
  return joinParts(
    [
      [`history_rows AS h ${index} WHERE h.store_id = ?`, storeId],
      ['h.business_day BETWEEN ? AND ?', ...rangeOf(filter)],
      ...conditionsOf(filter),
      search?.candidates,
      search?.test,
    ],
    ' AND ',
  );
};
