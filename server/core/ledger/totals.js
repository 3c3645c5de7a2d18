import { fromMinor, minorInStore, sum, TENDERS } from '../../../rules/index.js';
import { correctionsByDay } from '../../features/cards/corrections.js';
import { insertRows, selectByKeys } from '../db/bulk.js';

const COUNTS = { sale: 'sales', cancellation: 'cancellations', return: 'returns' };
const AMOUNTS = ['total_minor', 'cash_minor', 'card_minor', 'voucher_minor', 'rounding_minor'];
export const DAY_FIGURES = [...Object.values(COUNTS), ...AMOUNTS, 'tax_minor'];

const noFigures = () => Object.fromEntries(DAY_FIGURES.map((figure) => [figure, 0]));

/** Adds a ledger row and its complete record to `days`, a map of `ledger_days` rows by business day. */
export const countEntry = (days, store, row, record) => {
  const { business_day: key, seq } = row;
  if (!days.has(key))
    days.set(key, { store_id: store.id, business_day: key, first_seq: seq, ...noFigures() });
  const day = days.get(key);
  day.last_seq = seq;
  day[COUNTS[row.kind]] += 1;
  for (const amount of AMOUNTS) day[amount] += row[amount];
  day.tax_minor +=
    (row.kind === 'sale' ? 1 : -1) * minorInStore(store, record, sum(record.taxes.map(({ tax }) => tax)));
};

export const storedDays = (db, storeId) =>
  db.selectFrom('ledger_days').selectAll().where('store_id', '=', storeId);

/** Keeps the daily totals, in the transaction that stores `rows`. `records` are in the same order. */
export const addToTotals = async ({ trx, store }, rows, records) => {
  const kept = await selectByKeys(
    storedDays(trx, store.id),
    'business_day',
    rows.map((row) => row.business_day),
  );
  const days = new Map(kept.map((day) => [day.business_day, day]));
  rows.forEach((row, index) => countEntry(days, store, row, records[index]));
  await insertRows(trx, 'ledger_days', [...days.values()], { replaceOn: ['store_id', 'business_day'] });
};

/** How many characters of a day name each kind of period. */
export const SPANS = Object.freeze({ day: 10, month: 7, year: 4 });

/**
 * A store's totals by `day`, `month` or `year` over the days `from` to `to`, oldest first. `perpetualTotal` is all
 * that the store ever took up to the last of each period's days. `card` holds the `cardCorrections`: refunds
 * that the sealed `total` takes off, and that are never made.
 */
export const readTotals = async (db, store, { by = 'day', from = '0000', to = '9999' }) => {
  const days = await storedDays(db, store.id)
    .where('business_day', '<=', to)
    .orderBy('business_day')
    .execute();
  const corrections = await correctionsByDay(db, store);
  const periods = new Map();
  let perpetual = 0;
  for (const day of days) {
    perpetual += day.total_minor;
    if (day.business_day < from) continue;
    const period = day.business_day.slice(0, SPANS[by]);
    const figures = periods.get(period) ?? { ...noFigures(), corrected: 0 };
    for (const figure of DAY_FIGURES) figures[figure] += day[figure];
    const corrected = corrections.get(day.business_day) ?? 0;
    figures.corrected += corrected;
    figures.card_minor += corrected;
    periods.set(period, { ...figures, perpetual });
  }
  const amount = (minor) => fromMinor(minor, store.currency);
  return [...periods].map(([period, figures]) => ({
    period,
    sales: figures.sales,
    cancellations: figures.cancellations,
    returns: figures.returns,
    total: amount(figures.total_minor),
    tax: amount(figures.tax_minor),
    ...Object.fromEntries(TENDERS.map((method) => [method, amount(figures[`${method}_minor`])])),
    cashRounding: amount(figures.rounding_minor),
    perpetualTotal: amount(figures.perpetual),
    cardCorrections: amount(figures.corrected),
  }));
};
