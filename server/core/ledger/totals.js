import { fromMinor, sumByTender } from '../../../rules/index.js';
import { insertRows, selectByKeys, selectInStore } from '../db/bulk.js';

const COUNTS = { sale: 'sales', cancellation: 'cancellations', return: 'returns' };
export const DAY_FIGURES = [
  ...Object.values(COUNTS),
  'total_minor',
  'tax_minor',
  'rounding_minor',
  'refunded_twice_minor',
];

const noFigures = () => ({ ...Object.fromEntries(DAY_FIGURES.map((figure) => [figure, 0])), tenders: {} });

const addTender = ({ tenders }, method, minor) => (tenders[method] = (tenders[method] ?? 0) + minor);

/** Adds a ledger row with its derived rows to `days`, a map of daily totals by business day. */
export const countEntry = (days, { row, lines, tenders }) => {
  const { store_id: storeId, business_day: key, seq } = row;
  if (!days.has(key)) days.set(key, { store_id: storeId, business_day: key, first_seq: seq, ...noFigures() });
  const day = days.get(key);
  day.last_seq = seq;
  if (COUNTS[row.kind]) day[COUNTS[row.kind]] += 1;
  day.total_minor += row.total_minor + row.refunded_twice_minor;
  day.refunded_twice_minor += row.refunded_twice_minor;
  day.rounding_minor += row.rounding_minor;
  for (const line of lines) day.tax_minor += line.tax_minor;
  for (const tender of tenders) addTender(day, tender.method, tender.amount_minor);
};

export const storedDays = (db, storeId) => selectInStore(db, 'ledger_days', storeId).selectAll();

/** Rows of `storedDays` as `countEntry` keeps them. */
export const byDay = (rows) =>
  new Map(rows.map((row) => [row.business_day, { ...row, tenders: JSON.parse(row.tenders) }]));

/** Keeps the daily totals, in the transaction that stores the `bookings`. */
export const addToTotals = async ({ trx, store }, bookings) => {
  const keys = bookings.map(({ row }) => row.business_day);
  const days = byDay(await selectByKeys(storedDays(trx, store.id), 'business_day', keys));
  for (const booking of bookings) countEntry(days, booking);
  const rows = [...days.values()].map((day) => ({ ...day, tenders: JSON.stringify(day.tenders) }));
  await insertRows(trx, 'ledger_days', rows, { replaceOn: ['store_id', 'business_day'] });
};

/** How many characters of a day name each kind of period. */
export const SPANS = Object.freeze({ day: 10, month: 7, year: 4 });

/**
 * A store's totals by `day`, `month` or `year` over the days `from` to `to`, oldest first. `perpetualTotal` is all
 * that the store ever took up to the last of each period's days. `card` holds the `cardCorrections`: what
 * was booked on cards and never moved. `refundedTwice` was booked as paid out for goods that had come back already.
 */
export const readTotals = async ({ db, registry }, store, { by = 'day', from = '0000', to = '9999' }) => {
  const days = await storedDays(db, store.id)
    .where('business_day', '<=', to)
    .orderBy('business_day')
    .execute();
  const corrections = await registry.features
    .find((feature) => feature.cardCorrections)
    .cardCorrections(db, store);
  const periods = new Map();
  let perpetual = 0;
  for (const day of byDay(days).values()) {
    perpetual += day.total_minor;
    if (day.business_day < from) continue;
    const period = day.business_day.slice(0, SPANS[by]);
    const figures = periods.get(period) ?? { ...noFigures(), corrected: 0 };
    for (const figure of DAY_FIGURES) figures[figure] += day[figure];
    const corrected = corrections.get(day.business_day) ?? 0;
    figures.corrected += corrected;
    for (const [method, minor] of [...Object.entries(day.tenders), ['card', corrected]])
      addTender(figures, method, minor);
    periods.set(period, { ...figures, perpetual });
  }
  const amount = (minor) => fromMinor(minor, store.currency);
  // Every period gets the same tenders, as the rows of one table need.
  const used = [...periods.values()].flatMap(({ tenders }) =>
    Object.keys(tenders).map((method) => [method, 0]),
  );
  return [...periods].map(([period, figures]) => ({
    period,
    sales: figures.sales,
    cancellations: figures.cancellations,
    returns: figures.returns,
    total: amount(figures.total_minor),
    tax: amount(figures.tax_minor),
    ...sumByTender([...used, ...Object.entries(figures.tenders)], amount),
    cashRounding: amount(figures.rounding_minor),
    perpetualTotal: amount(figures.perpetual),
    cardCorrections: amount(figures.corrected),
    refundedTwice: amount(figures.refunded_twice_minor),
  }));
};
