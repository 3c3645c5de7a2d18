import { canonical, sha256Hex, sum, toPlain } from '../../../../rules/index.js';
import { inChunks } from '../../../core/lists.js';
import { openWindow, ROWS_PER_READ } from './changes.js';
import { idOf, WITH_INACTIVE } from './names.js';

const FIELDS = [
  'code',
  'active',
  'identifiers.code',
  'template.name',
  'template.salable',
  'template.list_price',
  'template.account_category',
  'template.default_uom.symbol',
];

/** Each accounting category's customer taxes and their rate: null where one of them is no plain percentage. */
export const readTaxes = async (rpc) => {
  const categories = await rpc.find(
    'product.category',
    [['accounting', '=', true]],
    ['type', 'rate', 'childs'].map((field) => `customer_taxes_used.${field}`),
  );
  return new Map(
    categories.map(({ id, 'customer_taxes_used.': taxes }) => [
      id,
      {
        ids: taxes.map((tax) => tax.id),
        rate: taxes.every(({ type, childs }) => type === 'percentage' && childs.length === 0)
          ? toPlain(sum(taxes.map(({ rate }) => rate)).times(100))
          : null,
      },
    ]),
  );
};

const toProduct = (row, taxes) => {
  const template = row['template.'];
  const rate = taxes.get(template.account_category)?.rate ?? null;
  return {
    id: idOf('product', row.id),
    sku: row.code || idOf('product', row.id),
    barcodes: row['identifiers.'].map(({ code }) => code),
    name: template.name,
    netPrice: template.list_price ?? '0',
    taxRate: rate ?? '0',
    active: Boolean(row.active && template.salable) && template.list_price !== null && rate !== null,
    ...(template['default_uom.'].symbol === 'kg' && { unit: 'kg' }),
  };
};

export const pullProducts = async (rpc, { cursor, save }) => {
  const taxes = await readTaxes(rpc);
  // A tax that changes touches no product's row, and changes many prices.
  const window = openWindow(rpc.now(), cursor, sha256Hex(canonical([...taxes])));
  const changed = window.full ? [] : window.changed('template.', 'template.list_prices.', 'identifiers.');
  for (const ids of inChunks(await rpc.search('product.product', changed, WITH_INACTIVE), ROWS_PER_READ)) {
    const rows = await rpc.find('product.product', [['id', 'in', ids]], FIELDS, WITH_INACTIVE);
    await save(rows.map((row) => toProduct(row, taxes)));
  }
  return { cursor: window.next, complete: window.full };
};
