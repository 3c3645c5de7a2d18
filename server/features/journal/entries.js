import { businessDay, DAY_MS, Decimal, toMinor } from '../../../rules/index.js';
import { getCustomers } from '../../company/customers/customers.js';
import { selectInStore } from '../../core/db/bulk.js';
import { groupBy } from '../../core/lists.js';

const INCOME_ACCOUNTS = { taxedDeposit: 'goods', unallocated: 'goods' };

const total = (rows, field) => rows.reduce((all, row) => all + Number(row[field]), 0);

/** Sums the `figures` of the lines or tenders of the ledger entries in `scope`, by day and by `keys`. */
export const sumParts = (scope, table, keys, figures) => {
  const groups = ['ledger.business_day', ...keys];
  return scope
    .innerJoin(`${table} as part`, (join) =>
      join
        .onRef('part.store_id', '=', 'ledger.store_id')
        .onRef('part.business_day', '=', 'ledger.business_day')
        .onRef('part.entry_id', '=', 'ledger.id'),
    )
    .select(({ fn }) => [...groups, ...figures.map((name) => fn.sum(`part.${name}`).as(name))])
    .groupBy(groups)
    .execute();
};

const ledgerOf = (db, store) => db.selectFrom('ledger').where('ledger.store_id', '=', store.id);

const between = (scope, from, to) =>
  scope.where('ledger.business_day', '>=', from).where('ledger.business_day', '<=', to);

/** A query for the ledger entries of a closing's till session. */
export const sessionScope = async (db, store, closing) => {
  const all = ledgerOf(db, store).where('till_session_id', '=', closing.id);
  const dayOf = (instant, shiftMs) => businessDay(store, new Date(instant).getTime() + shiftMs);
  // The days lead through the ledger's index. Only an entry made under a wrong clock lies outside them.
  const near = between(all, dayOf(closing.openedAt, -DAY_MS), dayOf(closing.createdAt, DAY_MS));
  const { count } = await near.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst();
  return Number(count) < total(Object.values(closing.kinds), 'count') ? all : near;
};

/** A loss is a debit and a gain a credit, each in its own account. */
const difference = (day, debit, text) => ({ day, account: debit > 0 ? 'short' : 'over', text, debit });

/** The journal's lines for the ledger entries in `scope`, as `{ day, account, rate?, customer?, text?, debit }`. A credit is negative. */
const tradeLines = async (db, scope) => {
  const sold = await sumParts(scope, 'ledger_lines', ['part.kind', 'rate'], ['net_minor', 'tax_minor']);
  const taken = await sumParts(scope, 'ledger_tenders', ['method', 'customer_id'], ['amount_minor']);
  const customers = await getCustomers(
    db,
    taken.flatMap((row) => row.customer_id ?? []),
  );
  const rounded = await scope
    .select(({ fn }) => ['business_day', fn.sum('rounding_minor').as('rounding_minor')])
    .groupBy('business_day')
    .execute();
  return [
    ...taken.map(({ business_day: day, method, customer_id: id, amount_minor: amount }) => ({
      day,
      account: method,
      customer: method === 'account' && id ? { id, name: customers.get(id)?.name ?? id } : undefined,
      debit: Number(amount),
    })),
    ...sold.flatMap(({ business_day: day, kind, rate, net_minor: net, tax_minor: tax }) => [
      { day, account: INCOME_ACCOUNTS[kind] ?? kind, rate, debit: -net },
      { day, account: 'vat', rate, debit: -tax },
    ]),
    ...rounded.map((row) => difference(row.business_day, -row.rounding_minor, 'Arrondi des espèces')),
  ];
};

const drawerLines = (store, closing) => {
  const day = businessDay(store, closing.createdAt);
  const minor = (amount) => toMinor(amount, store.currency);
  const paidIn = minor(closing.cashIn) - minor(closing.cashOut);
  const surplus = minor(new Decimal(closing.countedCash).minus(closing.expectedCash));
  return [
    { day, account: 'cash', debit: paidIn + surplus },
    { day, account: 'cashMoves', debit: -paidIn },
    difference(day, -surplus, 'Écart de caisse'),
  ];
};

const merged = (lines) => {
  const keyOf = ({ account, rate, customer, text }) => JSON.stringify([account, rate, customer?.id, text]);
  return [...groupBy(lines, keyOf)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, same]) => ({ ...same[0], debit: total(same, 'debit') }))
    .filter(({ debit }) => debit !== 0);
};

/**
 * One balanced entry for each business day of `lines`. What the goods don't explain, such as a sale paid back twice
 * or another system's underpaid one, goes to the suspense account for the accountant to settle.
 */
const toEntries = (reference, lines) =>
  [...groupBy(lines, ({ day }) => day)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([day, ofDay]) => ({
      reference,
      day,
      lines: merged([...ofDay, { day, account: 'suspense', debit: -total(ofDay, 'debit') }]),
    }))
    .filter((entry) => entry.lines.length > 0);

/** The journal's entries for a closing, as `[{ reference, day, lines }]`. */
export const closingEntries = async (db, store, closing) =>
  toEntries(`${store.id}-${closing.tillCode}-Z${closing.number}`, [
    ...(await tradeLines(db, await sessionScope(db, store, closing))),
    ...drawerLines(store, closing),
  ]);

/** The same for one ledger entry that no closing will hold, since another system sent it with no till session. */
export const looseEntries = async (db, store, id) =>
  toEntries(`${store.id}-${id}`, await tradeLines(db, ledgerOf(db, store).where('ledger.id', '=', id)));

/** The entries of the closings made from one business day to another, and of what came without a till session then. */
export const periodEntries = async (db, store, { from, to }) => {
  const closings = await selectInStore(db, 'till_records', store.id)
    .select('record')
    .where('entity_type', '=', 'till_closing')
    .where('business_day', '>=', from)
    .where('business_day', '<=', to)
    .orderBy('created_at')
    .execute();
  const loose = between(ledgerOf(db, store), from, to).where('till_session_id', 'is', null);
  const entries = toEntries(store.id, await tradeLines(db, loose));
  for (const { record } of closings) entries.push(...(await closingEntries(db, store, JSON.parse(record))));
  return entries.sort((a, b) => a.day.localeCompare(b.day));
};
