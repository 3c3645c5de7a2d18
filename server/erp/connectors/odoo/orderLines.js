import { Decimal, isZero, toPlain } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { byId, distinct, findOdooId, toFloat, WITH_ARCHIVED } from './names.js';
import { isPlain, rateOf, readSaleTaxes, taxesOf } from './taxes.js';
import { ownProduct } from './tillSetUp.js';

const OWN_PRODUCT_OF_KIND = {
  deposit: 'deposit',
  taxedDeposit: 'deposit',
  giftCard: 'giftCard',
  rounding: 'rounding',
  refundedTwice: 'refundedTwice',
};

const untaxed = (kind, net) =>
  net.eq(0) ? [] : [{ kind, rate: null, qty: net.lt(0) ? '-1' : '1', net, tax: '0' }];

/** A document's lines, with those that make them add up to its tenders. */
export const linesOf = ({ lines, cashRounding, refundedTwice }) => [
  ...lines,
  ...untaxed('rounding', new Decimal(cashRounding)),
  ...untaxed('refundedTwice', new Decimal(refundedTwice).neg()),
];

/** The product's own tax if it still has the rate that was charged, or else another of the company's. */
const taxFor = (taxes, product, warehouse, rate) => {
  if (rate === null) return undefined;
  const fits = (tax) => isPlain(tax) && rateOf(tax) === toPlain(rate);
  const own = product && taxesOf(taxes, product, warehouse).find(fits);
  if (own || isZero(rate)) return own;
  const others = taxes.filter((tax) => fits(tax) && warehouse.companyIds.includes(tax.company_id));
  const tax = others.find((each) => each.tax_exigibility === 'on_invoice') ?? others[0];
  if (tax) return tax;
  throw refused(`Odoo has no sales tax of ${rate}%.`, { code: 'no_sales_tax', name: toPlain(rate) });
};

/**
 * Odoo works a session's taxes out again when it closes, and rounds otherwise than a till. It keeps the amounts that
 * a line gives in `extra_tax_data`, as it does for its own down payments, while the line's price and quantity agree.
 */
const fixedAmounts = ({ currencyId }, tax, { price, quantity, net, amount }) => ({
  currency_id: currencyId,
  price_unit: price,
  quantity,
  discount: 0,
  rate: 1,
  manual_total_excluded_currency: net,
  manual_tax_amounts: { [tax.id]: { base_amount_currency: net, tax_amount_currency: amount } },
});

/** Gives `(line, sign)`, which makes the values of an order line. `sign` is -1 in an order that pays money out. */
export const createLineMaker = async (warehouse, lines) => {
  const { odoo, quantityPlaces } = warehouse;
  const idOfLine = ({ productId }) => findOdooId('product', productId);
  const domain = [['id', 'in', distinct(lines.map(idOfLine))]];
  const products = byId(
    await odoo.with(WITH_ARCHIVED).find('product.product', domain, ['taxes_id', 'standard_price']),
  );
  const taxes = await readSaleTaxes(odoo);
  const standInOf = (line) =>
    OWN_PRODUCT_OF_KIND[line.kind] ?? (products.has(idOfLine(line)) ? null : 'other');
  const standIns = new Map();
  for (const key of distinct(lines.map(standInOf))) standIns.set(key, (await ownProduct(warehouse, key)).id);

  return (line, sign) => {
    const product = standInOf(line) ? undefined : products.get(idOfLine(line));
    const tax = taxFor(taxes, product, warehouse, line.rate);
    const [net, amount] = [line.net, line.tax].map((figure) => toFloat(new Decimal(figure).times(sign)));
    const paid = toFloat(new Decimal(line.net).plus(line.tax).times(sign));
    // The price follows from the quantity as Odoo will round it, so that the amount stays exact.
    const qty = toFloat(new Decimal(line.qty).round(quantityPlaces)) || (paid * sign < 0 ? -1 : 1);
    const quantity = qty * sign;
    const price = (tax?.price_include ? paid : net) / quantity;
    return {
      product_id: product?.id ?? standIns.get(standInOf(line)),
      full_product_name: line.name ?? false,
      qty,
      price_unit: price,
      price_type: 'manual',
      price_subtotal: net,
      price_subtotal_incl: paid,
      total_cost: qty * (product?.standard_price ?? 0),
      is_total_cost_computed: true,
      ...(tax && {
        tax_ids: [tax.id],
        extra_tax_data: fixedAmounts(warehouse, tax, { price, quantity, net, amount }),
      }),
    };
  };
};
