import { Decimal, isZero, sum, toAmount, toPlain } from '../decimal.js';
import { lineName } from '../receipt/index.js';
import { amountsApart, isDeposit, isTurnover, unitOf } from '../saleLine.js';
import { isMeasured } from '../units.js';
import { plainText } from './parties.js';

/** The French rules want VAT in euros, and no exchange rate is known here. */
export const INVOICE_CURRENCY = 'EUR';

const DERIVED_PRICE_PLACES = 4;

const amount = (value) => toAmount(value, INVOICE_CURRENCY);

const toLine = ({ name, sku, productId, qty, taxRate, ...line }, price, discount = 0) => ({
  name:
    plainText(isDeposit(line) ? lineName({ ...line, name }, 'fr') : name) ||
    plainText(sku) ||
    plainText(productId) ||
    '-',
  sku: plainText(sku) || null,
  unit: isMeasured(unitOf(line)) ? line.unit : null,
  qty: toPlain(qty),
  rate: isTurnover(line) ? toPlain(taxRate) : '0',
  price: toPlain(price),
  discount: amount(discount),
  net: amount(new Decimal(amount(new Decimal(qty).times(price))).minus(amount(discount))),
});

const NO_TURNOVER = 'sommes hors du champ de la TVA (consignes, cartes cadeaux)';

// EN 16931 wants every line in the tax table, so what is no turnover joins the row at 0%.
// That row has one reason, which must then name the goods' own as well.
const withApartAtZero = ({ lines, taxes, total }, reasonWithGoods) => {
  const apart = amountsApart({ lines, currency: INVOICE_CURRENCY });
  if (apart.length === 0) return { taxes, total };
  const atZero = taxes.find(({ rate }) => isZero(rate));
  const net = sum([atZero?.net ?? 0, ...apart.map((each) => each.amount)]);
  return {
    taxes: [{ rate: '0', net, tax: '0' }, ...taxes.filter((row) => row !== atZero)],
    total,
    vatExemption: atZero ? reasonWithGoods : NO_TURNOVER,
  };
};

// A receipt rounds once per rate, and EN 16931 once per line. What lies between them is stated for each rate.
const withTotals = (lines, { taxes, total, vatExemption }, reason) => ({
  ...(vatExemption && { vatExemption }),
  lines,
  adjustments: taxes
    .map(({ rate, net }) => {
      const ofLines = sum(lines.filter((line) => line.rate === toPlain(rate)).map((line) => line.net));
      const gap = new Decimal(net).minus(ofLines);
      return { rate: toPlain(rate), amount: amount(gap), reason: gap.lt(0) ? reason : 'rounding' };
    })
    .filter((adjustment) => Number(adjustment.amount) !== 0),
  taxes: taxes.map(({ rate, net, tax }) => ({ rate: toPlain(rate), net: amount(net), tax: amount(tax) })),
  net: amount(sum(taxes.map(({ net }) => net))),
  tax: amount(sum(taxes.map(({ tax }) => tax))),
  total: amount(total),
});

/**
 * A sale's figures before tax: `{ lines, adjustments, taxes, net, tax, total }`. For each rate, the lines and the
 * signed adjustment add up to the receipt's net. `exemption` is why the store's goods at 0% bear no VAT.
 */
export const invoiceAmounts = (sale, exemption) => {
  const lines = sale.lines.map((line) => {
    const discount = line.lineDiscount ?? 0;
    if (sale.taxMode === 'exclusive' || !isTurnover(line)) return toLine(line, line.unitPrice, discount);
    const beforeTax = (value) => new Decimal(value).times(100).div(sum([100, line.taxRate]));
    return toLine(line, beforeTax(line.unitPrice).round(DERIVED_PRICE_PLACES), beforeTax(discount));
  });
  return withTotals(
    lines,
    withApartAtZero(sale, `${exemption ?? 'taux zéro'} ; ${NO_TURNOVER}`),
    new Decimal(sale.cartDiscount ?? 0).gt(0) ? 'discount' : 'rounding',
  );
};

/** The same for what `priceReturn` gives. Its prices are what was really paid, so they hold the discounts. */
export const creditAmounts = (refund) => {
  const lines = refund.lines.map((line) => {
    const price = new Decimal(line.lineTotal).minus(line.tax).div(line.qty).round(DERIVED_PRICE_PLACES);
    return toLine(line, price.gt(0) ? price : 0);
  });
  return withTotals(lines, withApartAtZero(refund), 'rounding');
};
