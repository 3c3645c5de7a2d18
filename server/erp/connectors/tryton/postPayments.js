import { Decimal, ledgerFigures, sum } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { tagOf } from './names.js';
import { advance, findEachOwn, readAll, writeUnchanged } from './records.js';
import { day, decimal } from './rpc.js';

const MOVE = 'account.move';
const METHODS = { cash: 'POS Cash', card: 'POS Card', voucher: 'POS Voucher' };

const entry = (account, amount, party = null) => ({
  account,
  party,
  debit: decimal(amount.gt(0) ? amount.toFixed() : 0),
  credit: decimal(amount.lt(0) ? amount.abs().toFixed() : 0),
});

const readRoundingAccount = async (rpc) => {
  const [settings] = await rpc.read('account.configuration', [1], ['default_category_account_revenue']);
  if (!settings.default_category_account_revenue)
    throw refused('Tryton has no default revenue account.', { code: 'no_revenue_account' });
  return settings.default_category_account_revenue;
};

const paymentsOf = ({ invoice, posting }, methods) => {
  const { tenders, cashRounding } = ledgerFigures(posting.kind, posting.document.record);
  return Object.entries(tenders).flatMap(([tender, paid]) => {
    const [amount, rounding] = [new Decimal(paid), new Decimal(tender === 'cash' ? cashRounding : 0)];
    if (amount.eq(0) && rounding.eq(0)) return [];
    const name = METHODS[tender];
    const method = methods.find((each) => each.name === name);
    if (!method)
      throw refused(`Tryton has no invoice payment method named "${name}".`, {
        code: 'no_payment_method',
        name,
      });
    return { invoice, method, amount, rounding, description: `${tagOf(posting)}:${tender}` };
  });
};

const originOf = ({ invoice }) => `account.invoice,${invoice.id}`;

const createDrafts = async (rpc, payments) => {
  if (payments.length === 0) return [];
  const periods = new Map();
  for (const date of new Set(payments.map(({ invoice }) => invoice.invoice_date))) {
    const [period] = await rpc.search('account.period', [
      ['start_date', '<=', day(date)],
      ['end_date', '>=', day(date)],
      ['type', '=', 'standard'],
      ['fiscalyear.company', '=', await rpc.companyId()],
    ]);
    periods.set(date, period);
  }
  const drafts = payments.map((payment) => ({
    origin: originOf(payment),
    description: payment.description,
    journal: payment.method.journal,
    period: periods.get(payment.invoice.invoice_date),
    date: day(payment.invoice.invoice_date),
  }));
  return rpc.run(MOVE, 'create', drafts);
};

const linesOf = ({ invoice, method, amount, rounding }, roundingAccount) => [
  entry(amount.gt(0) ? method.debit_account : method.credit_account, amount),
  entry(invoice.account, rounding.minus(amount), invoice.party),
  ...(rounding.eq(0) ? [] : [entry(roundingAccount, rounding.times(-1))]),
];

/** Gives the id of each payment's accounting move. */
const postMoves = async (rpc, payments) => {
  const found = await findEachOwn(rpc, MOVE, {
    field: 'description',
    values: payments.map(({ description }) => description),
    content: 'lines',
    domain: [['origin', 'in', payments.map(originOf)]],
  });
  const created = await createDrafts(
    rpc,
    payments.filter((_, index) => !found[index]),
  );
  const ids = found.map((id) => id ?? created.shift());
  const roundingAccount =
    payments.some(({ rounding }) => !rounding.eq(0)) && (await readRoundingAccount(rpc));
  const filled = (await readAll(rpc, MOVE, ids, ['lines'])).flatMap((move, index) =>
    move.lines.length > 0 ? [] : [[move, { lines: [['create', linesOf(payments[index], roundingAccount)]] }]],
  );
  await writeUnchanged(rpc, MOVE, ...filled);
  await advance(rpc, MOVE, ids, { draft: 'post' }, ['posted']);
  return ids;
};

/** For each `{ invoice, posting }`: one accounting move for each tender, and the reconciliation that marks it paid. */
export const postPayments = async (rpc, unpaid) => {
  if (unpaid.length === 0) return;
  const methods = await rpc.find(
    'account.invoice.payment.method',
    [['name', 'in', Object.values(METHODS)]],
    ['name', 'journal', 'debit_account', 'credit_account'],
  );
  const payments = unpaid.flatMap((each) => paymentsOf(each, methods));
  const moveIds = await postMoves(rpc, payments);
  const open = await rpc.find(
    'account.move.line',
    [
      ['move', 'in', [...moveIds, ...unpaid.map(({ invoice }) => invoice.move)]],
      ['reconciliation', '=', null],
    ],
    ['move', 'account', 'debit', 'credit'],
  );
  const company = await rpc.companyId();
  const reconciliations = unpaid.flatMap(({ invoice }) => {
    const moves = [invoice.move, ...moveIds.filter((_, index) => payments[index].invoice === invoice)];
    const lines = open.filter(({ move, account }) => account === invoice.account && moves.includes(move));
    // A sale that was stored with too little paid leaves its invoice open, for the accountant to see.
    const owed = sum(lines.map(({ debit, credit }) => new Decimal(debit).minus(credit)));
    if (lines.length === 0 || !owed.eq(0)) return [];
    return { company, date: day(invoice.invoice_date), lines: [['add', lines.map(({ id }) => id)]] };
  });
  if (reconciliations.length > 0) await rpc.run('account.move.reconciliation', 'create', reconciliations);
};
