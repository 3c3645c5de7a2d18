import { Decimal, toPlain } from '../decimal.js';
import { saleMovements, unitOf } from '../saleLine.js';
import { paidShares } from './shares.js';

// A loose return takes back goods that come without a receipt. It belongs to no sale, and only ever gives store credit.

/** The figures of a loose return: the goods of a `priced` cart, at what they would sell for now. */
export const priceLooseReturn = ({ id, priced, store: { currency, taxMode }, restock }) => {
  const shares = paidShares({ ...priced, currency, taxMode });
  return {
    id,
    lines: priced.lines.map((line, place) => ({
      productId: line.productId,
      kind: line.kind,
      category: line.category,
      keepsStock: line.keepsStock,
      name: line.name,
      sku: line.sku,
      unit: unitOf(line),
      qty: line.qty,
      stockQty: line.stockQty,
      unitPrice: line.unitPrice,
      taxRate: shares[place].rate,
      lineTotal: shares[place].paid,
      tax: shares[place].tax,
      restock,
    })),
    total: priced.total,
    taxes: priced.taxes,
    refunds: [{ paymentId: id, method: 'storeCredit', amount: priced.total }],
  };
};

/** What the manager's PIN signs. */
export const looseReturnSubject = ({ id, total }) => ({
  action: 'return.loose',
  entityId: id,
  amount: total,
});

export const looseReturnMovements = (store, { lines }) =>
  saleMovements(store, { lines: lines.filter(({ restock }) => restock) }).map((movement) => ({
    ...movement,
    qty: toPlain(new Decimal(movement.qty).neg()),
  }));
