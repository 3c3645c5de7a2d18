import { fromMinor, sumByTender } from '../../../rules/index.js';
import { listUsers } from '../../company/staff/users.js';
import { groupBy } from '../../core/lists.js';
import { readCardCorrections } from '../cards/corrections.js';
import { addUp, readSums, readSumsByDay } from './sums.js';

const TAKEN_BACK = ['return', 'looseReturn'];

const having = (rows, ...details) => rows.filter(({ detail }) => details.includes(detail));

const readCorrections = async (db, stores, { from, to }) => {
  const corrections = [];
  for (const store of stores) corrections.push(...(await readCardCorrections(db, store)));
  return corrections.filter(({ day }) => day >= from && day <= to);
};

const byCashier = (rows, users, amount) => {
  const names = new Map(users.map(({ id, displayName }) => [id, displayName]));
  const tally = (some) => ({ count: addUp(some, 'entries'), total: amount(addUp(some)) });
  return [...groupBy(rows, ({ name }) => name)]
    .map(([cashierId, own]) => ({
      cashierId,
      name: names.get(cashierId) ?? cashierId,
      sales: tally(having(own, 'sale')),
      discounts: tally(having(own, 'discount')),
      cancellations: tally(having(own, 'cancellation')),
      returns: tally(having(own, ...TAKEN_BACK)),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
};

/** Takings, VAT, tenders and cashiers. docs/reports.md says how the figures add up. */
export const salesReport = async (db, { stores, currency, period }) => {
  const storeIds = stores.map(({ id }) => id);
  const read = (topic) => readSums(db, storeIds, topic, period);
  const amount = (minor) => fromMinor(minor, currency);
  const takings = (rows) => ({ sales: addUp(having(rows, 'sale'), 'entries'), total: amount(addUp(rows)) });

  const [hours, rates, gaps] = [await read('hour'), await read('rate'), await read('gap')];
  const days = await readSumsByDay(db, storeIds, 'hour', period);
  const corrections = await readCorrections(db, stores, period);
  const corrected = addUp(corrections, 'minor');
  // The total already counts a doubled refund once.
  const beyondTotal = corrections.filter(({ reason }) => reason !== 'doubled');
  const tenders = [...(await read('tender')), { name: 'card', amount_minor: corrected }];
  const gap = (wanted) => addUp(gaps.filter(({ name }) => name === wanted));

  return {
    ...takings(hours),
    net: amount(addUp(rates)),
    tax: amount(addUp(rates, 'tax_minor')),
    taxes: rates
      .sort((a, b) => a.name - b.name)
      .map((row) => ({ rate: row.name, net: amount(row.amount_minor), tax: amount(row.tax_minor) })),
    apart: (await read('apart')).map((row) => ({ kind: row.name, amount: amount(row.amount_minor) })),
    tenders: sumByTender(
      tenders.map((row) => [row.name, row.amount_minor]),
      amount,
    ),
    moved: amount(addUp(tenders)),
    cashRounding: amount(gap('rounding')),
    cardCorrections: amount(corrected),
    correctedTotal: amount(addUp(hours) + addUp(beyondTotal, 'minor')),
    refundedTwice: amount(gap('twice')),
    tillTotal: amount(addUp(hours) - gap('twice')),
    days: [...groupBy(days, ({ day }) => day)].map(([day, rows]) => ({ day, ...takings(rows) })),
    hours: [...groupBy(hours, ({ name }) => Number(name))]
      .sort(([a], [b]) => a - b)
      .map(([hour, rows]) => ({ hour, ...takings(rows) })),
    cashiers: byCashier(await read('cashier'), await listUsers(db), amount),
  };
};
