import {
  businessDay,
  canonical,
  creditAmounts,
  creditsOf,
  Decimal,
  INVOICE_CURRENCY,
  invoiceAmounts,
  plainText,
  priceSale,
  Refusal,
  saleStanding,
  storeTime,
  sum,
  toAmount,
  toSeller,
  vatExemptionOf,
} from '../../../rules/index.js';
import { flag, recordAudit } from '../../core/audit/record.js';
import { queuePosting } from '../../core/postings/queue.js';
import { restoredAt } from '../../core/feed/restores.js';
import { entriesOfSale } from '../../core/ledger/entries.js';
import { amountDue, amountPaid, isSameTaxTable } from '../../core/ledger/saleFigures.js';
import { documentsOfSale } from './documents.js';
import { nextNumber } from './numbers.js';

const dateOf = (store, instant) => storeTime(store, instant).date;

const storeDocument = async (write, { kind, record }, content, author) => {
  const { trx, store } = write;
  const { number, series, place } = await nextNumber(write, content.kind);
  const document = {
    ...content,
    number,
    storeId: store.id,
    issueDate: dateOf(store, write.now),
    entryId: record.id,
    receiptNumber: plainText(record.number ?? record.id),
    receiptDate: dateOf(store, record.createdAt),
    businessDay: businessDay(store, record.createdAt),
    currency: INVOICE_CURRENCY,
    footer: plainText(store.receiptFooter) || null,
    demo: Boolean(store.demo),
  };
  await trx
    .insertInto('invoices')
    .values({
      number,
      store_id: store.id,
      epoch: write.epoch,
      seq: write.nextSeq(),
      series,
      place,
      sale_id: document.saleId,
      entry_id: record.id,
      document: JSON.stringify(document),
    })
    .execute();
  await recordAudit(write, {
    ...author,
    action: `${document.kind}.issued`,
    entityType: 'sale',
    entityId: document.saleId,
    details: { number, total: document.total },
  });
  const { saleId, issueDate, buyer } = document;
  await queuePosting(write, {
    kind: 'invoice',
    id: number,
    document: {
      at: write.now,
      movements: [],
      saleId,
      entryReference: `${kind}:${record.id}`,
      invoice: { kind: document.kind, number, issueDate, buyer },
    },
  });
  return document;
};

const cashRoundingOf = (record) => toAmount(record.cashRounding ?? 0, INVOICE_CURRENCY);

/** Issues the credit notes of `linked`, from its place `from` on. */
const issueCredits = async (write, invoice, { sale, linked }, from) => {
  const credits = creditsOf({ store: write.store, sale, linked });
  // A restore carries a credit note over before its entry is sent again.
  const credited = (await documentsOfSale(write.trx, write.store.id, sale.id)).map(({ entryId }) => entryId);
  for (let place = from; place < linked.length; place += 1) {
    const { kind, record } = linked[place];
    if (credited.includes(record.id)) continue;
    const credit = credits[place];
    const isWhatWasPaidOut = new Decimal(credit.total).eq(record.total);
    if (!isWhatWasPaidOut) {
      const details = { number: invoice.number, amount: record.total };
      await flag(write, { code: 'credit_note_differs', entityType: kind, entityId: record.id, details });
    }
    if (credit.lines.length === 0) continue;
    await storeDocument(write, linked[place], {
      kind: 'credit_note',
      saleId: sale.id,
      invoice: { number: invoice.number, issueDate: invoice.issueDate },
      // Copied, so that a store setting that was cleared since can't hold up a refund.
      seller: invoice.seller,
      buyer: invoice.buyer,
      vatExemption: invoice.vatExemption,
      deliveryDate: invoice.deliveryDate,
      cashRounding: cashRoundingOf(isWhatWasPaidOut ? record : {}),
      ...creditAmounts(credit),
    });
  }
};

/** Gives the cancellation or return that was just stored its credit note, if the sale has an invoice. */
export const creditLastEntry = async (write, { sale, linked }) => {
  const [invoice] = await documentsOfSale(write.trx, write.store.id, sale.id);
  if (invoice) await issueCredits(write, invoice, { sale, linked }, linked.length - 1);
};

export const paymentsOnAccount = ({ payments }) =>
  payments.filter(({ method, status }) => method === 'account' && status === 'approved');

/** What the till did not take, as `{ amount, dueDate }`. Undefined for a sale that was paid in full. */
const stillDue = (store, sale) => {
  const payments = paymentsOnAccount(sale);
  if (payments.length === 0) return undefined;
  return {
    amount: toAmount(sum(payments.map(({ amount }) => amount)), INVOICE_CURRENCY),
    dueDate: payments[0].dueDate ?? dateOf(store, sale.createdAt),
  };
};

const checkFigures = (sale) => {
  if (sale.currency !== INVOICE_CURRENCY) throw new Refusal('invoice_currency', 'Invoices are in euros only');
  const { total, taxes } = priceSale(sale);
  if (
    !new Decimal(total).eq(sale.total) ||
    !isSameTaxTable(taxes, sale.taxes) ||
    amountPaid(sale).lt(amountDue(sale))
  ) {
    throw new Refusal('invoice_figures_wrong', "The sale's lines, taxes and payments don't add up");
  }
};

const checkNotForgotten = async ({ trx, store }, sale) => {
  if (Date.parse(sale.createdAt) <= Date.parse(await restoredAt(trx, store.id))) {
    throw new Refusal(
      'invoice_maybe_lost',
      'The server was restored since this sale and may have lost its invoice. A manager can send neverInvoiced.',
    );
  }
};

/** Issues a sale's invoice, and the credit notes of what came back already. Asking again changes nothing. */
export const issueInvoice = async (write, { saleId, buyer, neverInvoiced, author }) => {
  const { trx, store } = write;
  const [issued] = await documentsOfSale(trx, store.id, saleId);
  if (issued) {
    if (canonical(issued.buyer) === canonical(buyer)) return;
    throw new Refusal('invoice_issued', 'This sale was invoiced to another buyer', { number: issued.number });
  }
  const [sold, ...linked] = await entriesOfSale(trx, store.id, saleId);
  if (!sold)
    throw new Refusal('sale_not_received', 'The sale has not reached the server yet', { retry: true });
  const sale = sold.record;
  if (saleStanding(sale, linked) === 'cancelled')
    throw new Refusal('invoice_sale_cancelled', 'A cancelled sale cannot be invoiced');
  checkFigures(sale);
  const seller = toSeller(store);
  if (!neverInvoiced) await checkNotForgotten(write, sale);

  const content = {
    kind: 'invoice',
    saleId,
    seller,
    buyer,
    vatExemption: vatExemptionOf(store),
    deliveryDate: dateOf(store, sale.createdAt),
    cashRounding: cashRoundingOf(sale),
    onAccount: stillDue(store, sale),
  };
  const invoice = await storeDocument(
    write,
    sold,
    { ...content, ...invoiceAmounts(sale, content.vatExemption) },
    author,
  );
  await issueCredits(write, invoice, { sale, linked }, 0);
};
