import { postPayments } from './postPayments.js';
import { findSales } from './postSale.js';
import { advance, readAll, writeUnchanged } from './records.js';
import { day } from './rpc.js';

const SALE = 'sale.sale';
const INVOICE = 'account.invoice';

const idsOf = (rows) => rows.map(({ id }) => id);

const newestInvoiceDate = async (rpc) => {
  const numbered = [
    ['type', '=', 'out'],
    ['number', '!=', null],
    ['invoice_date', '!=', null],
  ];
  const order = [['invoice_date', 'DESC']];
  const [newest] = await rpc.run(INVOICE, 'search_read', numbered, 0, 1, order, ['invoice_date']);
  return newest?.invoice_date ?? '';
};

const postInvoices = async (rpc, saleDates) => {
  const ids = [...saleDates.keys()];
  const drafts = (await readAll(rpc, INVOICE, ids, ['invoice_date'])).filter(
    ({ state }) => state === 'draft',
  );
  // Tryton numbers invoices in date order, so a sale that was made offline can't go before the newest one.
  const newest = drafts.length > 0 && (await newestInvoiceDate(rpc));
  const dated = drafts.flatMap((invoice) => {
    const date = [saleDates.get(invoice.id), newest].sort()[1];
    return invoice.invoice_date === date ? [] : [[invoice, { invoice_date: day(date) }]];
  });
  await writeUnchanged(rpc, INVOICE, ...dated);
  await advance(rpc, INVOICE, ids, { draft: 'post', validated: 'post' }, ['posted', 'paid']);
};

/** Posts each ledger entry's invoice, and pays it. */
export const postMoney = async (rpc, postings) => {
  const all = await readAll(rpc, SALE, await findSales(rpc, postings), ['invoices', 'sale_date']);
  // A refund of nothing, with no lines, has no invoice.
  const sales = all
    .map((sale, index) => ({ ...sale, posting: postings[index] }))
    .filter(({ invoices }) => invoices.length > 0);
  const saleDates = new Map(sales.map((sale) => [sale.invoices[0], sale.sale_date]));
  await postInvoices(rpc, saleDates);

  const ids = [...saleDates.keys()];
  const invoices = await readAll(rpc, INVOICE, ids, ['account', 'party', 'move', 'invoice_date']);
  await postPayments(
    rpc,
    invoices
      .map((invoice, index) => ({ invoice, posting: sales[index].posting }))
      .filter(({ invoice }) => invoice.state !== 'paid'),
  );

  // Tryton moves both on through queued tasks, which a crash loses. Posting again queues the invoice's anew.
  const waiting = await rpc.find(
    INVOICE,
    [
      ['id', 'in', ids],
      ['state', '=', 'posted'],
    ],
    ['reconciled'],
  );
  const settled = waiting.filter(({ reconciled }) => reconciled);
  if (settled.length > 0) await rpc.run(INVOICE, 'post', idsOf(settled));
  const open = await rpc.search(SALE, [
    ['id', 'in', idsOf(sales)],
    ['state', '!=', 'done'],
  ]);
  if (open.length > 0) await rpc.run(SALE, 'process', open);
};
