import { LIMITS, priceSale, Refusal, settle, toAmount, toPlain, toPrice } from '../../../rules/index.js';

const isText = (value) => typeof value === 'string';
const isTextOrAbsent = (value) => value === undefined || isText(value);

const isCompleteLine = (line) =>
  [line.name, line.qty, line.unitPrice, line.lineDiscount, line.lineTotal, line.taxRate].every(isText) &&
  isTextOrAbsent(line.stockQty);

/** Whether a sale reads as a till writes it: every field there, and every figure a decimal string. */
const isComplete = (sale) =>
  [sale.currency, sale.taxMode, sale.total, sale.cartDiscount, sale.change].every(isText) &&
  isTextOrAbsent(sale.cashRounding) &&
  Boolean(sale.taxes) &&
  sale.lines.every(isCompleteLine) &&
  sale.payments.every(({ amount }) => isText(amount));

/** A sale from another system, with what it left out taken from the store and its catalog. */
const completeSale = (sale, store, products) => {
  const currency = sale.currency ?? store.currency;
  const taxMode = sale.taxMode ?? store.taxMode;
  const lines = sale.lines.map((line) => {
    const product = products.get(line.productId);
    return {
      ...line,
      name: line.name ?? product?.name ?? line.productId,
      sku: line.sku ?? product?.sku,
      unit: line.unit ?? product?.unit,
      kind: line.kind ?? product?.kind,
      keepsStock: line.keepsStock ?? product?.keepsStock,
      qty: toPlain(line.qty),
      stockQty: line.stockQty ? toPlain(line.stockQty) : undefined,
      unitPrice: toPrice(line.unitPrice, currency),
      lineDiscount: toPrice(line.lineDiscount ?? 0, currency),
      taxRate: toPlain(line.taxRate ?? product?.taxRate ?? 0),
      lineTotal: null,
    };
  });
  const cartDiscount = toPrice(sale.cartDiscount ?? 0, currency);
  const priced = priceSale({ taxMode, currency, lines, cartDiscount });
  if (priced.subtotal.split('.')[0].length > LIMITS.wholeDigits) {
    throw new Refusal('figure_too_large', `The lines may add up to ${LIMITS.wholeDigits} digits at most`, {
      field: 'payload.lines',
    });
  }
  lines.forEach((line, index) => (line.lineTotal = priced.lines[index].lineTotal));

  const total = toAmount(sale.total, currency);
  const payments = sale.payments.map((payment) => ({
    ...payment,
    amount: toAmount(payment.amount, currency),
  }));
  const settled = settle({ total, currency, payments, cashStep: store.cashRounding });
  const record = {
    ...sale,
    status: 'paid',
    currency,
    taxMode,
    lines,
    cartDiscount,
    total,
    taxes: sale.taxes ?? priced.taxes,
    payments,
    change: toAmount(sale.change ?? settled.change, currency),
    cashRounding: toAmount(sale.cashRounding ?? settled.cashRounding, currency),
  };
  return { record, priced };
};

/** The complete `record` of a sale, and how the rules would have `priced` it. */
export const completeAndPrice = (sale, store, products) =>
  isComplete(sale) ? { record: sale, priced: priceSale(sale) } : completeSale(sale, store, products);
