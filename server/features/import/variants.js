import { textOf } from './cells.js';

// Shopify's name for the one variant of a product that has none.
const NO_VARIANT = 'Default Title';
const SHARED = ['name', 'category', 'supplier'];
const OWN = ['sku', 'barcode', 'name', 'variant', 'price', 'inclusivePrice', 'exclusivePrice'];

/**
 * A web shop's export names a product on the first row of its handle, and lists its sizes and pictures below. This
 * makes each size a whole row, named with its size, and leaves the pictures out.
 */
export const spreadVariants = (table) => {
  if (!table.has('handle')) return;
  const firstRows = new Map();
  table.keepRows((row) => {
    const handle = table.peek(row, 'handle').toLowerCase();
    if (!handle) return true;
    if (firstRows.has(handle) && !OWN.some((field) => table.isFilled(row, field))) return false;
    if (!firstRows.has(handle)) firstRows.set(handle, { cells: [...row.cells] });
    for (const field of SHARED) {
      if (!table.isFilled(row, field)) table.fill(row, field, table.cellOf(firstRows.get(handle), field));
    }
    const variants = table.readAll(row, 'variant', textOf).filter((text) => text !== NO_VARIANT);
    if (variants.length > 0 && table.isFilled(row, 'name'))
      table.fill(row, 'name', `${table.peek(row, 'name')} - ${variants.join(' / ')}`);
    if (!table.isFilled(row, 'sku')) table.fill(row, 'sku', [handle, ...variants].join('-'));
    return true;
  });
};
