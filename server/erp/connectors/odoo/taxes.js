import { toPrice } from './names.js';

const FIELDS = [
  'name',
  'amount',
  'amount_type',
  'price_include',
  'company_id',
  'fiscal_position_ids',
  'tax_exigibility',
];

export const readSaleTaxes = (odoo) => odoo.find('account.tax', [['type_tax_use', '=', 'sale']], FIELDS);

export const isPlain = (tax) => tax.amount_type === 'percent' && tax.amount >= 0;
export const rateOf = (tax) => toPrice(tax.amount);

/** A product's taxes in one company. A branch that has none of its own uses its parent's. */
export const taxesOf = (taxes, product, { companyIds }) => {
  const own = taxes.filter(({ id }) => product.taxes_id.includes(id));
  const nearest = companyIds.find((id) => own.some((tax) => tax.company_id === id));
  return own.filter((tax) => tax.company_id === nearest);
};

/** `{ taxRate, includesTax }` of a product in a store, or `{ unsupported }` where one percentage doesn't say it all. */
export const taxIn = (taxes, product, warehouse) => {
  const own = taxesOf(taxes, product, warehouse);
  if (own.length === 0) return { taxRate: '0', includesTax: false };
  const [tax] = own;
  const name = own.map((each) => each.name).join(' + ');
  if (own.length > 1 || !isPlain(tax)) return { unsupported: { code: 'odd_tax', name } };
  // A till's fiscal position replaces or drops the taxes that belong to other positions.
  const position = warehouse.till?.default_fiscal_position_id;
  if (position && tax.fiscal_position_ids.length > 0 && !tax.fiscal_position_ids.includes(position)) {
    return { unsupported: { code: 'replaced_tax', name } };
  }
  return { taxRate: rateOf(tax), includesTax: tax.price_include };
};
