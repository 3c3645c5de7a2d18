import { canonical, Decimal, LIMITS, toPlain } from '../../../../rules/index.js';
import { nativeSha256 } from '../../../core/digest.js';
import { groupBy, inChunks } from '../../../core/lists.js';
import { pullChanged, ROWS_PER_SAVE } from './changes.js';
import { byId, distinct, idOf, toOdooTime, toPrice, toQuantity, WITH_ARCHIVED } from './names.js';
import { createPricer, inForce } from './priceRules.js';
import { readSaleTaxes, taxIn } from './taxes.js';

export const PRICE_FIELDS = ['product_tmpl_id', 'categ_id', 'lst_price', 'currency_id', 'taxes_id'];
const FOR_SALE = ['active', 'sale_ok', 'available_in_pos'];
const FIELDS = [
  ...PRICE_FIELDS,
  'display_name',
  'default_code',
  'barcode',
  ...FOR_SALE,
  'type',
  'is_storable',
  'tracking',
  'uom_id',
  'company_id',
  'standard_price',
];

const UNITS = { 'uom.product_uom_kgm': 'kg', 'uom.product_uom_litre': 'l', 'uom.product_uom_meter': 'm' };

/** All that prices depend on besides the product. A change to it touches no product's row, so `key` tells of one. */
export const readPricing = async ({ odoo, warehouses, pricePlaces }, readRules) => {
  const taxes = await readSaleTaxes(odoo.with(WITH_ARCHIVED));
  const lists = await odoo.find('product.pricelist', [], ['name', 'currency_id', 'company_id']);
  const categories = await odoo.find('product.category', [], ['name', 'parent_path']);
  const rules = inForce(await readRules(odoo), toOdooTime(odoo.now()));
  const tills = warehouses.map(({ id, till }) => [id, till]);
  const pricing = { taxes, rules, pricePlaces, lists: byId(lists), categories: byId(categories) };
  return {
    ...pricing,
    key: nativeSha256(JSON.stringify([taxes, lists, categories, rules, tills, pricePlaces])),
    ...createPricer(pricing),
  };
};

export const shelfListOf = ({ till }) => till?.pricelist_id;

export const withoutTax = (price, taxRate) =>
  toPlain(new Decimal(price).times(100).div(new Decimal(taxRate).plus(100)).round(LIMITS.decimalPlaces));

const termsIn = (pricing, row, warehouse) => {
  if (row.company_id && !warehouse.companyIds.includes(row.company_id))
    return { unsupported: { code: 'other_company' } };
  const tax = taxIn(pricing.taxes, row, warehouse);
  if (tax.unsupported) return tax;
  const listId = shelfListOf(warehouse);
  const { prices, unsupported } = pricing.pricesOf(listId, row, warehouse.currencyId);
  if (unsupported) return { unsupported };
  if (prices.length > 1)
    return { unsupported: { code: 'quantity_price', name: pricing.lists.get(listId).name } };
  return { ...tax, price: prices[0].price };
};

const priced = (pricing, row, warehouses) => {
  const terms = warehouses.map((warehouse) => ({
    storeId: warehouse.storeId,
    ...termsIn(pricing, row, warehouse),
  }));
  const usual = terms.find(({ unsupported }) => !unsupported);
  const unsupported = row.type === 'combo' ? { code: 'combo' } : usual ? undefined : terms[0]?.unsupported;
  if (unsupported || !usual) return { netPrice: '0', taxRate: '0', unsupported };
  const { price, taxRate, includesTax } = usual;
  return { netPrice: includesTax ? withoutTax(price, taxRate) : price, taxRate, storePrices: terms };
};

const toProduct = (row, { warehouses, pricing, units, factors, packs }) => {
  const isForSale = FOR_SALE.every((field) => row[field]);
  const { unsupported, ...prices } = priced(pricing, row, warehouses);
  return {
    id: idOf('product', row.id),
    sku: row.default_code || idOf('product', row.id),
    barcodes: row.barcode ? [row.barcode] : [],
    name: row.display_name,
    active: isForSale,
    ...prices,
    unsupported,
    unit: units.get(row.uom_id),
    category: pricing.categories.get(row.categ_id)?.name,
    ...(row.standard_price > 0 && { cost: toPrice(row.standard_price) }),
    ...(row.type === 'service' ? { kind: 'service' } : !row.is_storable && { keepsStock: false }),
    ...(row.tracking !== 'none' && { tracksLots: true }),
    packs: packs.get(row.id)?.map(({ barcode, uom_id: pack }) => ({
      barcode,
      qty: toQuantity(factors.get(pack) / factors.get(row.uom_id)),
    })),
  };
};

export const pullProducts = async ({ odoo: api, warehouses }, pricing, { cursor, save }) => {
  const odoo = api.with({ ...WITH_ARCHIVED, display_default_code: false });
  const units = new Map();
  for (const [name, unit] of Object.entries(UNITS)) units.set(await odoo.builtIn(name), unit);
  const factors = new Map((await odoo.find('uom.uom', [], ['factor'])).map(({ id, factor }) => [id, factor]));
  // A barcode that is taken off a packaging leaves no stamp behind.
  const [packCount] = await odoo.total('product.uom', [], [], ['id:sum']);
  const source = {
    model: 'product.product',
    domain: [
      ['id', 'not in', distinct(warehouses.map(({ till }) => till?.tip_product_id))],
      '|',
      ['type', '=', 'consu'],
      '&',
      '&',
      ...FOR_SALE.map((field) => [field, '=', true]),
    ],
    fields: FIELDS,
    paths: ['product_tmpl_id.', 'product_uom_ids.', 'product_template_attribute_value_ids.'],
    key: nativeSha256(canonical([pricing.key, [...factors], packCount['id:sum']])),
    cursor,
  };
  return pullChanged(odoo, source, async (rows) => {
    const packRows = await odoo.find(
      'product.uom',
      [['product_id', 'in', rows.map(({ id }) => id)]],
      ['product_id', 'uom_id', 'barcode'],
    );
    const facts = {
      warehouses,
      pricing,
      units,
      factors,
      packs: groupBy(packRows, (pack) => pack.product_id),
    };
    for (const chunk of inChunks(rows, ROWS_PER_SAVE)) await save(chunk.map((row) => toProduct(row, facts)));
  });
};
