import { nativeSha256 } from '../../core/digest.js';
import { barcodeKey } from './barcodes.js';
import { withoutZeros } from './cells.js';

/** The same on every run, so that two imports at once make one record. */
export const stableId = (key) => nativeSha256(key).slice(0, 24);

export const codeKey = (code) => code.toLowerCase();

/** Gives the function that lists the items with a key. */
export const indexBy = (items, keysOf) => {
  const index = new Map();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(item);
    }
  }
  return (key) => index.get(key) ?? [];
};

export const caseBarcodesOf = ({ packs = [] }) => packs.map(({ barcode }) => barcode);

/** Finds a store's products by what a file calls them. */
export const indexProducts = (products) => {
  const bySku = indexBy(products, ({ sku }) => [codeKey(withoutZeros(sku))]);
  const byBarcode = indexBy(products, ({ barcodes }) => barcodes.map(barcodeKey));
  const byCase = indexBy(products, (product) => caseBarcodesOf(product).map(barcodeKey));
  const alike = (sku) => bySku(codeKey(withoutZeros(sku)));
  return {
    withSku: (sku) => alike(sku).find((product) => codeKey(product.sku) === codeKey(sku)),
    /** Those whose sku a spreadsheet would turn into this one by dropping zeros. */
    withLongerSku: (sku) => alike(sku).filter((product) => product.sku.length > sku.length),
    /** Retired products count only where no active one has the barcode. */
    withBarcode(code) {
      const found = byBarcode(barcodeKey(code));
      return found.some(({ active }) => active) ? found.filter(({ active }) => active) : found;
    },
    withCaseBarcode: (code) => byCase(barcodeKey(code)),
  };
};

export const indexLocations = (locations) => {
  const byCode = indexBy(locations, ({ code }) => [codeKey(code)]);
  const byLabel = indexBy(locations, ({ code, barcode }) => [withoutZeros(code), barcode]);
  return (code) => byCode(codeKey(code))[0] ?? byLabel(code)[0];
};
