import { canonical } from '../../../../rules/index.js';
import { nativeSha256 } from '../../../core/digest.js';
import { inChunks } from '../../../core/lists.js';
import { pullChanged, ROWS_PER_SAVE } from './changes.js';
import { distinct, idOf, toPrice } from './names.js';
import { PRICE_FIELDS, shelfListOf, withoutTax } from './products.js';
import { taxIn } from './taxes.js';

// Trade accounts only: a private person without credit stays anonymous.
const TRADE = [
  ['parent_id', '=', false],
  '|',
  ['credit_limit', '>', 0],
  '&',
  ['is_company', '=', true],
  ['customer_rank', '>', 0],
];
const FIELDS = [
  'name',
  'street',
  'zip',
  'city',
  'company_registry',
  'vat',
  'barcode',
  'credit_limit',
  'property_payment_term_id',
  'specific_property_product_pricelist',
];

const toCustomer = (row, terms) => ({
  id: idOf('customer', row.id),
  name: row.name,
  active: true,
  creditLimit: toPrice(row.credit_limit),
  // The last instalment's days. "End of month" is not counted.
  daysToPay: Math.max(
    0,
    ...terms.filter((term) => term.payment_id === row.property_payment_term_id).map((term) => term.nb_days),
  ),
  street: row.street || undefined,
  postcode: row.zip || undefined,
  city: row.city || undefined,
  // Odoo keeps the SIRET, which begins with the SIREN.
  siren: /^(\d{9})(\d{5})?$/.exec(String(row.company_registry).replaceAll(' ', ''))?.[1],
  vatNumber: row.vat || undefined,
  cardNumber: row.barcode || undefined,
  priceListId: row.specific_property_product_pricelist
    ? idOf('pricelist', row.specific_property_product_pricelist)
    : undefined,
});

export const pullCustomers = async ({ odoo }, { cursor, save }) => {
  const terms = await odoo.find('account.payment.term.line', [], ['payment_id', 'nb_days']);
  const source = {
    model: 'res.partner',
    domain: TRADE,
    fields: FIELDS,
    key: nativeSha256(canonical(terms)),
    cursor,
  };
  return pullChanged(odoo, source, async (rows) => {
    for (const chunk of inChunks(rows, ROWS_PER_SAVE)) await save(chunk.map((row) => toCustomer(row, terms)));
  });
};

const isPlainPercentage = (rule) =>
  rule.applied_on === '3_global' &&
  rule.compute_price === 'percentage' &&
  rule.base === 'list_price' &&
  rule.min_quantity === 0 &&
  rule.percent_price >= 0;

const toPriceList = (list, { warehouses, currencies }, pricing, products) => {
  const header = {
    id: idOf('pricelist', list.id),
    name: list.name,
    currency: currencies.get(list.currency_id)?.name,
  };
  const warehouse = warehouses.find(({ companyId }) => companyId === list.company_id) ?? warehouses[0];
  const own = pricing.rules.filter((rule) => rule.pricelist_id === list.id);
  // Odoo takes a percentage off the product's own price, which is the shelf's unless a till has a list of its own.
  const shelvesDiffer = pricing.rules.some((rule) =>
    warehouses.some((each) => shelfListOf(each) === rule.pricelist_id),
  );
  const everything = shelvesDiffer ? undefined : own.findLast(isPlainPercentage);

  const rows = [];
  for (const product of products) {
    const tax = taxIn(pricing.taxes, product, warehouse);
    if (tax.unsupported) continue;
    const rules = pricing.rulesFor(list.id, product);
    if (rules.every((rule) => rule === everything)) continue;
    const { prices, unsupported } = pricing.pricesOf(list.id, product, list.currency_id);
    if (unsupported) return { ...header, includesTax: false, prices: [], unsupported };
    rows.push(...prices.map((price) => ({ ...price, productId: idOf('product', product.id), tax })));
  }
  const includesTax = rows.every(({ tax }) => tax.includesTax || tax.taxRate === '0');
  return {
    ...header,
    includesTax,
    ...(everything && { percentOff: toPrice(everything.percent_price) }),
    prices: rows.map(({ tax, price, ...row }) => ({
      ...row,
      price: tax.includesTax && !includesTax ? withoutTax(price, tax.taxRate) : price,
    })),
  };
};

/** A function that answers with the price lists that customers have, and works them out again only after a change. */
export const createPriceListReader = () => {
  let copy;
  return async (company, pricing, productsVersion) => {
    const { odoo, warehouses } = company;
    const field = 'specific_property_product_pricelist';
    const inUse = await odoo.total('res.partner', [...TRADE, [field, '!=', false]], [field], []);
    const ids = distinct(inUse.map((group) => group[field]?.[0])).filter((id) => pricing.lists.has(id));
    if (ids.length === 0 || warehouses.length === 0) return [];
    const key = canonical([pricing.key, productsVersion, ids]);
    if (copy?.key !== key) {
      const products = await odoo.find('product.product', [['available_in_pos', '=', true]], PRICE_FIELDS);
      copy = { key, lists: ids.map((id) => toPriceList(pricing.lists.get(id), company, pricing, products)) };
    }
    return copy.lists;
  };
};
