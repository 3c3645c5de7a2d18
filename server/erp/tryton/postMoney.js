import { Decimal, ledgerFigures, sum } from '../../../rules/index.js';
import { refused } from '../errors.js';
import { tagOf } from './names.js';
import { findSale } from './postSale.js';
import { advance, findOwn, readOne, writeUnchanged } from './records.js';
import { day, decimal } from './rpc.js';

const SALE = 'sale.sale';
const INVOICE = 'account.invoice';
const MOVE = 'account.move';
const METHODS = { cash: 'POS Cash', card: 'POS Card', voucher: 'POS Voucher' };

const entry = (account, amount, party = null) => ({
  account,
  party,
  debit: decimal(amount.gt(0) ? amount.toFixed() : 0),
  credit: decimal(amount.lt(0) ? amount.abs().toFixed() : 0),
});

const postInvoice = async (rpc, id, saleDate) => {
  const invoice = await readOne(rpc, INVOICE, id, ['invoice_date']);
  if (invoice.state === 'draft') {
    // Tryton numbers invoices in date order, so a sale that was made offline can't go before the newest one.
    const numbered = [
      ['type', '=', 'out'],
      ['number', '!=', null],
      ['invoice_date', '>', day(saleDate)],
    ];
    const [newest] = await rpc.run(
      INVOICE,
      'search_read',
      numbered,
      0,
      1,
      [['invoice_date', 'DESC']],
      ['invoice_date'],
    );
    const date = newest?.invoice_date ?? saleDate;
    if (invoice.invoice_date !== date)
      await writeUnchanged(rpc, INVOICE, [invoice, { invoice_date: day(date) }]);
  }
  await advance(rpc, INVOICE, id, { draft: 'post', validated: 'post' }, ['posted', 'paid']);
};

const roundingAccount = async (rpc) => {
  const [settings] = await rpc.read('account.configuration', [1], ['default_category_account_revenue']);
  if (!settings.default_category_account_revenue)
    throw refused('Tryton has no default revenue account.', { code: 'no_revenue_account' });
  return settings.default_category_account_revenue;
};

const postPayment = async (rpc, posting, invoice, { tender, amount, rounding, date }) => {
  const [method] = await rpc.find(
    'account.invoice.payment.method',
    [['name', '=', METHODS[tender]]],
    ['journal', 'debit_account', 'credit_account'],
  );
  if (!method)
    throw refused(`Tryton has no invoice payment method named "${METHODS[tender]}".`, {
      code: 'no_payment_method',
      name: METHODS[tender],
    });
  const header = { origin: `${INVOICE},${invoice.id}`, description: `${tagOf(posting)}:${tender}` };
  const own = Object.entries(header).map(([field, value]) => [field, '=', value]);
  let id = await findOwn(rpc, MOVE, own, 'lines');
  if (!id) {
    const [period] = await rpc.search('account.period', [
      ['start_date', '<=', day(date)],
      ['end_date', '>=', day(date)],
      ['type', '=', 'standard'],
      ['fiscalyear.company', '=', await rpc.companyId()],
    ]);
    id = await rpc.create(MOVE, { ...header, journal: method.journal, period, date: day(date) });
  }
  const move = await readOne(rpc, MOVE, id, ['lines']);
  if (move.lines.length === 0) {
    const lines = [
      entry(amount.gt(0) ? method.debit_account : method.credit_account, amount),
      entry(invoice.account, rounding.minus(amount), invoice.party),
      ...(rounding.eq(0) ? [] : [entry(await roundingAccount(rpc), rounding.times(-1))]),
    ];
    await writeUnchanged(rpc, MOVE, [move, { lines: [['create', lines]] }]);
  }
  await advance(rpc, MOVE, id, { draft: 'post' }, ['posted']);
  return id;
};

const pay = async (rpc, posting, invoice) => {
  const { tenders, cashRounding } = ledgerFigures(posting.kind, posting.document.record);
  const moves = [invoice.move];
  for (const [tender, paid] of Object.entries(tenders)) {
    const [amount, rounding] = [new Decimal(paid), new Decimal(tender === 'cash' ? cashRounding : 0)];
    if (amount.eq(0) && rounding.eq(0)) continue;
    moves.push(
      await postPayment(rpc, posting, invoice, { tender, amount, rounding, date: invoice.invoice_date }),
    );
  }

  const lines = await rpc.find(
    'account.move.line',
    [
      ['move', 'in', moves],
      ['account', '=', invoice.account],
      ['reconciliation', '=', null],
    ],
    ['debit', 'credit'],
  );
  // A sale that was stored with too little paid leaves its invoice open, for the accountant to see.
  const owed = sum(lines.map(({ debit, credit }) => new Decimal(debit).minus(credit)));
  if (lines.length === 0 || !owed.eq(0)) return;
  await rpc.create('account.move.reconciliation', {
    company: await rpc.companyId(),
    date: day(invoice.invoice_date),
    lines: [['add', lines.map(({ id }) => id)]],
  });
};

/** Posts a ledger entry's invoice, one accounting move for each tender, and the reconciliation that marks it paid. */
export const postMoney = async (rpc, posting) => {
  const sale = await readOne(rpc, SALE, await findSale(rpc, posting), ['invoices', 'sale_date']);
  const [id] = sale.invoices;
  // A refund of nothing, with no lines, has no invoice.
  if (!id) return;
  await postInvoice(rpc, id, sale.sale_date);
  const invoice = await readOne(rpc, INVOICE, id, ['account', 'party', 'move', 'invoice_date']);
  if (invoice.state !== 'paid') await pay(rpc, posting, invoice);

  // Tryton moves both on through queued tasks, which a crash loses. Posting again queues the invoice's anew.
  const { state, reconciled } = await readOne(rpc, INVOICE, id, ['reconciled']);
  if (state === 'posted' && reconciled) await rpc.run(INVOICE, 'post', [id]);
  if ((await readOne(rpc, SALE, sale.id, [])).state !== 'done') await rpc.run(SALE, 'process', [sale.id]);
};
