import { Decimal, spreadAmount, sum } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { findOpenPeriod, methodAccount, readAccounts, revenueAccount } from './accounts.js';
import { BILLING_FIELD, isBilledAtTill } from './billing.js';
import { holdAll, listOf, MOVES, SALES } from './holders.js';
import { tagOf } from './names.js';
import { advance } from './records.js';
import { day, decimal } from './rpc.js';
import { readSaleFacts, taxesFor } from './saleFacts.js';

// The money is one accounting move and no invoice. An invoice would have Tryton work out the tax again, would be
// dated no earlier than the last one, and would be a second legal document for the sale.

const debit = (account, amount, values) => ({ account, amount: new Decimal(amount), ...values });
const credit = (account, amount, values) => debit(account, new Decimal(amount).neg(), values);

// Tryton's tax codes, and so the VAT return, add up these.
const taxLines = (type, taxes, amount) => ({
  tax_lines: [['create', taxes.map(({ id }) => ({ type, tax: id, amount: decimal(amount.toFixed()) }))]],
});

const takingsOf = (facts, accounts, { lines, currency }) => {
  const rows = lines
    .filter(({ rate }) => rate !== null)
    .map((line) => ({
      ...line,
      taxes: taxesFor(facts, line),
      account:
        facts.categories.get(facts.products.get(line.productId)?.account_category)?.revenue ??
        revenueAccount(accounts),
    }));
  const alike = groupBy(rows, ({ account, taxes }) => String([account, ...taxes.map(({ id }) => id)]));
  return [...alike.values()].flatMap((same) => {
    const [{ account, taxes }] = same;
    const [net, tax] = ['net', 'tax'].map((field) => sum(same.map((row) => row[field])));
    const shares = spreadAmount(
      tax.abs(),
      taxes.map(({ rate }) => rate),
      currency,
    );
    return [
      credit(account, net, taxLines('base', taxes, net)),
      ...taxes.map((each, index) => {
        const share = new Decimal(shares[index]).times(tax.lt(0) ? -1 : 1);
        return credit(
          tax.lt(0) ? each.credit_note_account : each.invoice_account,
          share,
          taxLines('tax', [each], share),
        );
      }),
    ];
  });
};

/** Deposits and gift cards are debts, each in the account of the payment method that is named after it. */
const debtsOf = (accounts, { lines }) =>
  lines
    .filter(({ rate }) => rate === null)
    .map(({ kind, net }) => credit(methodAccount(accounts, kind, new Decimal(net).lt(0)), net));

const owedBy = (accounts, party, amount, values) =>
  debit(party.account_receivable ?? accounts.receivable, amount, { party: party.id, ...values });

const tendersOf = (facts, accounts, { tenders, customerId, postings }) =>
  Object.entries(tenders).map(([method, amount]) => {
    if (method !== 'account')
      return debit(methodAccount(accounts, method, new Decimal(amount).gt(0)), amount);
    const customer = facts.customers.get(customerId);
    if (!customer)
      throw refused(`Tryton has no party "${customerId}".`, { code: 'missing', name: String(customerId) });
    const dueDate = postings[0].document.record.payments?.find((payment) => payment.dueDate)?.dueDate;
    return owedBy(accounts, customer, amount, dueDate && { maturity_date: day(dueDate) });
  });

const linesOf = (facts, accounts, group) => {
  const unlessZero = (amount, toLine) => (new Decimal(amount).eq(0) ? [] : [toLine(amount)]);
  const known = [
    ...tendersOf(facts, accounts, group),
    ...takingsOf(facts, accounts, group),
    ...debtsOf(accounts, group),
    ...unlessZero(group.cashRounding, (amount) =>
      credit(revenueAccount(accounts), amount, { description: 'Cash rounding' }),
    ),
    ...unlessZero(group.refundedTwice, (amount) =>
      debit(accounts.expense ?? revenueAccount(accounts), amount, { description: 'Refunded twice' }),
    ),
  ];
  // A sale that was stored with too little paid leaves the rest owed, for the accountant to see.
  const unpaid = sum(known.map(({ amount }) => amount)).neg();
  const lines = [...known, owedBy(accounts, facts.tillParty, unpaid)].filter(({ amount }) => !amount.eq(0));
  const list = listOf(group);
  if (list && lines.length > 0) lines.push(debit(revenueAccount(accounts), 0, { description: list }));
  return lines.map(({ amount, ...values }) => ({
    ...values,
    debit: decimal(amount.gt(0) ? amount.toFixed() : 0),
    credit: decimal(amount.lt(0) ? amount.abs().toFixed() : 0),
  }));
};

const drawMoves = async (rpc, groups) => {
  const [facts, accounts] = [await readSaleFacts(rpc, groups), await readAccounts(rpc)];
  const periods = new Map();
  for (const date of new Set(groups.map(facts.dateOf))) {
    periods.set(date, await findOpenPeriod(rpc, date));
    if (!periods.get(date))
      throw refused(`Tryton has no open period for ${date}.`, { code: 'no_period', name: date });
  }
  return groups.map((group) => {
    const [date, lines] = [facts.dateOf(group), linesOf(facts, accounts, group)];
    return lines.length > 0
      ? { head: { journal: accounts.journal, period: periods.get(date), date: day(date) }, lines }
      : null;
  });
};

/** Leaves out the entries whose money Tryton has through an invoice, as version 0.1.0 posted it. */
const withoutInvoiced = async (rpc, postings) => {
  const domain = [
    ['reference', 'in', postings.map(tagOf)],
    ['invoice_method', '=', 'order'],
    ['state', '!=', 'draft'],
  ];
  const found = await rpc.find(SALES.model, domain, ['reference', 'rec_name', 'state', BILLING_FIELD]);
  const sales = found.filter((sale) => !isBilledAtTill(sale));
  const open = sales.find(({ state }) => state !== 'done');
  if (open) {
    throw refused(`"${open.rec_name}" has an invoice in Tryton, which must be posted and paid there.`, {
      code: 'wrong_state',
      name: open.rec_name,
    });
  }
  const invoiced = new Set(sales.map(({ reference }) => reference));
  return postings.filter((posting) => !invoiced.has(tagOf(posting)));
};

/** Writes the takings, taxes and tenders of ledger entries as the tills counted them, on their business day. */
export const postMoney = async (rpc, postings) => {
  const held = await holdAll(rpc, MOVES, await withoutInvoiced(rpc, postings), (groups) =>
    drawMoves(rpc, groups),
  );
  await advance(rpc, MOVES.model, [...held.keys()], { draft: 'post' }, ['posted']);
};
