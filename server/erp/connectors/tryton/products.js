import { canonical, sha256Hex, sum, toPlain } from '../../../../rules/index.js';
import { inChunks } from '../../../core/lists.js';
import { openWindow, ROWS_PER_READ } from './changes.js';
import { idOf, WITH_INACTIVE } from './names.js';

const FIELDS = [
  'code',
  'active',
  'identifiers.code',
  'template.name',
  'template.type',
  'template.categories.name',
  'template.salable',
  'template.list_price',
  'template.account_category',
  'template.default_uom.symbol',
];

const UNITS = ['kg', 'l', 'm'];

const TAX_FIELDS = ['type', 'rate', 'childs', 'invoice_account', 'credit_note_account'];

/**
 * By id, each accounting category's `revenue` account, its customer `taxes` and their `rate`, which is null where
 * one of them is no plain percentage.
 */
export const readCategories = async (rpc) => {
  const rows = await rpc.find(
    'product.category',
    [['accounting', '=', true]],
    [
      'parent',
      'account_parent',
      'account_revenue',
      ...TAX_FIELDS.map((field) => `customer_taxes_used.${field}`),
    ],
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  const revenueOf = (row) =>
    row?.account_parent ? revenueOf(byId.get(row.parent)) : (row?.account_revenue ?? null);
  return new Map(
    rows.map(({ 'customer_taxes_used.': taxes, ...row }) => [
      row.id,
      {
        taxes,
        revenue: revenueOf(row),
        rate: taxes.every(({ type, childs }) => type === 'percentage' && childs.length === 0)
          ? toPlain(sum(taxes.map(({ rate }) => rate)).times(100))
          : null,
      },
    ]),
  );
};

const toProduct = (row, categories) => {
  const template = row['template.'];
  const rate = categories.get(template.account_category)?.rate ?? null;
  const { symbol } = template['default_uom.'];
  return {
    id: idOf('product', row.id),
    sku: row.code || idOf('product', row.id),
    barcodes: row['identifiers.'].map(({ code }) => code),
    name: template.name,
    netPrice: template.list_price ?? '0',
    taxRate: rate ?? '0',
    active: Boolean(row.active && template.salable) && template.list_price !== null,
    category: template['categories.'][0]?.name,
    ...(UNITS.includes(symbol) && { unit: symbol }),
    ...(template.type === 'service' && { kind: 'service' }),
    ...(rate === null && { unsupported: { code: 'odd_tax' } }),
  };
};

export const pullProducts = async (rpc, { cursor, save }) => {
  const categories = await readCategories(rpc);
  // A tax that changes touches no product's row, and changes many prices.
  const window = openWindow(rpc.now(), cursor, sha256Hex(canonical([FIELDS, ...categories])));
  const changed = window.full ? [] : window.changed('template.', 'template.list_prices.', 'identifiers.');
  for (const ids of inChunks(await rpc.search('product.product', changed, WITH_INACTIVE), ROWS_PER_READ)) {
    const rows = await rpc.find('product.product', [['id', 'in', ids]], FIELDS, WITH_INACTIVE);
    await save(rows.map((row) => toProduct(row, categories)));
  }
  return { cursor: window.next, complete: window.full };
};
