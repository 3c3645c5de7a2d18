import { setImmediate } from 'node:timers/promises';
import { DAY_MS, Decimal, ledgerFigures, Refusal, sum, toAmount, toPlain } from '../../../rules/index.js';
import { selectByKeys } from '../../core/db/bulk.js';
import { recordOf } from '../../core/ledger/entries.js';
import { storedDays } from '../../core/ledger/totals.js';
import { pagesOf } from '../../core/seals/walk.js';

export const MAX_DAYS = 31;

const totalDay = async (db, store, day) => {
  const entries = db
    .selectFrom('ledger')
    .select(['seq', 'kind', 'sale_id', 'record', 'completed'])
    .where('store_id', '=', store.id)
    .where('seq', '<=', day.last_seq)
    .where('business_day', '=', day.business_day);
  const counts = { sales: 0, refunds: 0, invoiced: 0 };
  const rates = new Map();
  for await (const rows of pagesOf(entries.where('seq', '>=', day.first_seq), ['seq'])) {
    const saleIds = rows.map((row) => row.sale_id);
    const invoices = await selectByKeys(db.selectFrom('invoices').select('entry_id'), 'entry_id', saleIds);
    const invoiced = new Set(invoices.map((row) => row.entry_id));
    for (const row of rows) {
      if (invoiced.has(row.sale_id)) {
        counts.invoiced += 1;
        continue;
      }
      counts[row.kind === 'sale' ? 'sales' : 'refunds'] += 1;
      const record = recordOf(row);
      if (record.currency !== store.currency) continue;
      for (const { rate, net, tax } of ledgerFigures(row.kind, record).taxes) {
        const before = rates.get(toPlain(rate)) ?? { net: 0, tax: 0 };
        rates.set(toPlain(rate), { net: sum([before.net, net]), tax: sum([before.tax, tax]) });
      }
    }
    // SQLite answers without yielding, and tills must not wait for a month of sales.
    await setImmediate();
  }
  const amount = (value) => toAmount(value, store.currency);
  const taxes = [...rates]
    .sort(([a], [b]) => new Decimal(a).cmp(b))
    .map(([rate, { net, tax }]) => ({ rate, net: amount(net), tax: amount(tax) }));
  return {
    date: day.business_day,
    ...counts,
    net: amount(sum(taxes.map(({ net }) => net))),
    tax: amount(sum(taxes.map(({ tax }) => tax))),
    taxes,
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
  for (const day of stored) days.push(await totalDay(db, store, day));
  return { currency: store.currency, days };
};
