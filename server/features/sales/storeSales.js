import { hasLot, canonical, Refusal, saleMovements, toPlain } from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { claimCardPayments } from '../cards/claims.js';
import { invoiceSalesOnAccount } from '../invoices/onAccount.js';
import { getProducts } from '../../company/products/products.js';
import { noteUnknownItems } from '../../company/products/unknownItems.js';
import { selectByKeys } from '../../core/db/bulk.js';
import { queuePosting } from '../../core/postings/queue.js';
import { storeEntries } from '../../core/ledger/entries.js';
import { amountDue, amountPaid } from '../../core/ledger/saleFigures.js';
import { recordLots } from '../../core/stock/lots.js';
import { correctedTime, moveStock } from '../../core/stock/moveStock.js';
import { completeAndPrice } from './complete.js';
import { reviewSale } from './review.js';
import { spendVouchers } from './vouchers.js';

const figure = (value) => toPlain(value ?? 0);

const substanceOf = ({ storeId, cashierId, createdAt, lines, cartDiscount, total, payments }) =>
  canonical([
    [storeId, cashierId, Date.parse(createdAt), figure(cartDiscount), figure(total)],
    lines.map((line) => [line.productId, ...[line.qty, line.unitPrice, line.lineDiscount].map(figure)]),
    payments.map(({ id, method, status, amount }) => [id, method, status, figure(amount)]),
  ]);

/** Whether two payloads sell the same goods for the same money, however each spells its figures and its time. */
const isSameSale = (a, b) => substanceOf(a) === substanceOf(b);

/** Leaves out the sales that came before under another outbox id. */
const withoutStored = async (write, items) => {
  const ids = items.map(({ payload }) => payload.id);
  const rows = await selectByKeys(write.trx.selectFrom('ledger').select(['id', 'kind', 'record']), 'id', ids);
  const stored = new Map(rows.map(({ id, kind, record }) => [id, { kind, payload: JSON.parse(record) }]));
  return items.filter(({ payload }) => {
    const earlier = stored.get(payload.id);
    if (earlier && (earlier.kind !== 'sale' || !isSameSale(earlier.payload, payload))) {
      throw new Refusal('id_reused', 'Another record already has this id', { field: 'payload.id' });
    }
    stored.set(payload.id, { kind: 'sale', payload });
    return !earlier;
  });
};

const refuseUnpaid = (sale, { status }) => {
  const tookNothing = !sale.payments.some((payment) => payment.status === 'approved');
  if ((tookNothing || status === 'open') && amountPaid(sale).lt(amountDue(sale))) {
    throw new Refusal('sale_not_paid', 'Only a paid sale can be stored', { field: 'payload.payments' });
  }
};

const bookingOf = (write, item, record) => {
  const at = correctedTime(write, item, record.createdAt);
  const movements = saleMovements(write.store, record).map((movement) => ({
    ...movement,
    kind: 'sale',
    sourceId: record.id,
    at,
  }));
  return { at, record, movements };
};

// One flag for the sale that takes the store's stock below zero, and none for those that follow it.
const negativeStockFlags = (belowZero, products) =>
  belowZero.map(({ productId, sourceId }) => ({
    code: 'stock_negative',
    entityType: 'sale',
    entityId: sourceId,
    details: { products: products.get(productId)?.name ?? productId },
  }));

export const storeSales = async (write, sent) => {
  const items = await withoutStored(write, sent);
  const productIds = items.flatMap(({ payload }) => payload.lines.map(({ productId }) => productId));
  const products = await getProducts(write.trx, write.store.id, productIds);
  const entries = items.map((item) => {
    const { record, priced } = completeAndPrice(item.payload, write.store, products);
    refuseUnpaid(record, item.payload);
    return { item, record, priced };
  });
  await storeEntries(write, 'sale', entries);

  const documents = entries.map(({ item, record }) => bookingOf(write, item, record));
  const { belowZero } = await moveStock(
    write,
    documents.flatMap(({ movements }) => movements),
  );
  await recordLots(
    write,
    documents.flatMap(({ record, movements }) =>
      movements.filter(hasLot).map((movement) => ({ ...movement, reference: record.number })),
    ),
  );
  const flags = negativeStockFlags(belowZero, products);
  for (const entry of entries) flags.push(...(await reviewSale(write, entry, products)));
  await flag(write, flags);
  const sales = entries.map(({ record }) => record);
  await claimCardPayments(write, sales);
  await spendVouchers(write, sales);
  await noteUnknownItems(write, sales);
  await queuePosting(
    write,
    documents.map((document) => ({ kind: 'sale', id: document.record.id, document, replay: write.replay })),
  );
  await invoiceSalesOnAccount(write, sales);
};
