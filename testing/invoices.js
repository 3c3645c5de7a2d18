import assert from 'node:assert/strict';
import fc from 'fast-check';
import { Decimal, priceCancellation, priceReturn, priceSale, settle } from '../rules/index.js';
import { createTill, nextId, toItem } from './sales.js';

export const BUYER = Object.freeze({
  name: 'Restaurant Exemple',
  street: '1 rue de l’Exemple',
  postcode: '75011',
  city: 'Paris',
  siren: '123456782',
  vatNumber: 'FR11123456782',
});

const STORE = { cashRounding: '0.05' };

const scaled = (places, range) =>
  fc.integer(range).map((units) => new Decimal(`${units}e-${places}`).toFixed(places));
const share = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 100 }));
const percentOf = (value, percent) =>
  new Decimal(value).times(percent).div(100).toFixed(2, Decimal.roundDown);

const anyLine = fc
  .record({
    weight: fc.option(scaled(3, { min: 1, max: 9999 }), { freq: 2 }),
    count: fc.integer({ min: 1, max: 300 }),
    unitPrice: fc.oneof(scaled(2, { min: 0, max: 20 }), scaled(2, { min: 1, max: 50000 })),
    taxRate: fc.constantFrom('0', '2.1', '5.5', '10', '20'),
    percent: share,
  })
  .map(({ weight, count, percent, ...line }) => {
    const qty = weight ?? String(count);
    const lineDiscount = percentOf(new Decimal(qty).times(line.unitPrice), percent);
    return { ...line, productId: 'mai-101', name: 'Article', unit: weight && 'kg', qty, lineDiscount };
  });

/** Sales of either tax mode, with several rates, weighed goods and both discounts, paid in rounded cash. */
export const anySale = fc
  .record({
    taxMode: fc.constantFrom('inclusive', 'exclusive'),
    lines: fc.array(anyLine, { minLength: 1, maxLength: 8 }),
    percent: share,
  })
  .map(({ percent, ...terms }) => {
    const currency = 'EUR';
    const cartDiscount = percentOf(priceSale({ ...terms, currency }).subtotal, percent);
    const { total, taxes } = priceSale({ ...terms, currency, cartDiscount });
    const payments = [{ id: 'payment', method: 'cash', amount: '9000000.00', status: 'approved' }];
    const { change, cashRounding } = settle({ total, currency, payments, cashStep: STORE.cashRounding });
    return { id: 'sale', ...terms, currency, cartDiscount, total, taxes, payments, change, cashRounding };
  });

const refundFields = (sale) => ({
  id: nextId('refund'),
  storeId: sale.storeId,
  cashierId: sale.cashierId,
  createdAt: sale.createdAt,
});

/** A return as a till that knows of the entries `linked` would make it. */
export const returnOf = (sale, lines, linked = []) => ({
  ...refundFields(sale),
  ...priceReturn({ store: STORE, sale, linked, lines: lines.map((line) => ({ restock: true, ...line })) }),
  reason: 'Faulty',
});

export const cancellationOf = (sale, linked = []) => ({
  ...refundFields(sale),
  ...priceCancellation({ store: STORE, sale, linked }),
  cancelledBy: sale.cashierId,
  cancelReason: 'A mistake',
});

export const invoiceUrl = ({ storeId, id }) => `/stores/${storeId}/sales/${id}/invoice`;

/** Asks for a sale's invoice. Resolves with its documents, or with the refusal. */
export const askInvoice = async (client, sale, body) => {
  const { data } = await client.post(invoiceUrl(sale), { buyer: BUYER, ...body });
  return data.documents ?? data;
};

/** Sends a new sale, and resolves with it. */
export const sendSale = async (client, changes) => {
  const sale = createTill()(changes);
  assert.equal((await client.send(toItem('sale', sale)))[0].status, 'ok');
  return sale;
};
