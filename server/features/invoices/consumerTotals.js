import { setImmediate } from 'node:timers/promises';
import { DAY_MS, Decimal, fromMinor, Refusal } from '../../../rules/index.js';
import { storedDays } from '../../core/ledger/totals.js';

export const MAX_DAYS = 31;

const totalDay = async (db, store, date) => {
  const entries = db
    .selectFrom('ledger')
    .leftJoin('invoices', 'invoices.entry_id', 'ledger.sale_id')
    .where('ledger.store_id', '=', store.id)
    .where('ledger.business_day', '=', date);
  const kinds = await entries
    .select(({ fn }) => [
      'ledger.kind',
      fn.countAll().as('count'),
      fn.count('invoices.entry_id').as('invoiced'),
    ])
    .groupBy('ledger.kind')
    .execute();
  const rates = await db
    .selectFrom('ledger_lines')
    .select(({ fn, cast }) => [
      'rate',
      ...['net', 'tax'].map((name) => cast(fn.sum(`${name}_minor`), 'bigint').as(name)),
    ])
    .where('store_id', '=', store.id)
    .where('business_day', '=', date)
    .where('entry_id', 'not in', entries.select('ledger.id').where('invoices.entry_id', 'is not', null))
    .where('rate', 'is not', null)
    .groupBy('rate')
    .execute();
  const add = (rows, pick) => rows.reduce((total, row) => total + pick(row), 0);
  const amount = (minor) => fromMinor(minor, store.currency);
  const countOf = (...wanted) =>
    add(kinds, (row) => (wanted.includes(row.kind) ? row.count - row.invoiced : 0));
  return {
    date,
    sales: countOf('sale'),
    refunds: countOf('cancellation', 'return'),
    invoiced: add(kinds, ({ invoiced }) => invoiced),
    net: amount(add(rates, ({ net }) => net)),
    tax: amount(add(rates, ({ tax }) => tax)),
    taxes: rates
      .sort((a, b) => new Decimal(a.rate).cmp(b.rate))
      .map(({ rate, net, tax }) => ({ rate, net: amount(net), tax: amount(tax) })),
  };
};

/** Each business day's sales to consumers by tax rate, less its refunds. Invoiced sales and theirs are left out. */
export const readConsumerTotals = async (db, store, { from, to }) => {
  const span = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  if (!(span >= 1 && span <= MAX_DAYS)) {
    throw new Refusal('invalid', `from and to must span 1 to ${MAX_DAYS} days`, { field: 'to' });
  }
  const stored = await storedDays(db, store.id)
    .where('business_day', '>=', from)
    .where('business_day', '<=', to)
    .orderBy('business_day')
    .execute();
  const days = [];
  for (const day of stored) {
    days.push(await totalDay(db, store, day.business_day));
    // SQLite answers without yielding, and tills must not wait for a month of sales.
    await setImmediate();
  }
  return { currency: store.currency, days };
};
