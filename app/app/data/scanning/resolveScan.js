import {
  codeVariants,
  dateWarning,
  gtinBeforeAddOn,
  gtinSpellings,
  readBarcode,
  readScaleLabel,
} from '../../../../rules/index.js';
import { findByCodes, findBySku, listLocations } from '../catalog/index.js';
import { measure } from './measure.js';

// Eight digits may be an EAN-8 as well as a UPC-E, and some readers give a UPC-A the prefix of an EAN-13.
const spellingsOf = ({ code, gtin }) =>
  [gtin ?? gtinBeforeAddOn(code), /^(\d{8}|\d{12})$/.test(code) && code.padStart(14, '0')]
    .filter(Boolean)
    .flatMap(gtinSpellings);

const holding = (matches, codes) => matches.filter(({ code }) => codes.includes(code));

const bySku = async (data, sku) =>
  (await findBySku(data, sku)).map((product) => ({ product, qty: '1', bySku: true }));

const firstFound = async (...searches) => {
  for (const search of searches) {
    const matches = await search();
    if (matches.length > 0) return matches;
  }
  return [];
};

const withLabel = (matches, label) => matches.map((match) => ({ ...match, label }));

/** Tries the readings from the surest to the least sure. A barcode that the catalog holds takes one query. */
const findProducts = async (data, store, reading, exact, variants) => {
  const spellings = spellingsOf(reading);
  const scale = reading.gtin && readScaleLabel(reading.gtin, store);
  const scaleCodes = scale ? [...gtinSpellings(scale.gtin), scale.item] : [];
  const known = await findByCodes(data, [...new Set([...exact, ...spellings, ...scaleCodes, ...variants])]);
  return firstFound(
    () => holding(known, exact),
    () => bySku(data, reading.code),
    () => withLabel(holding(known, spellings), reading),
    () => withLabel(holding(known, scaleCodes), { ...scale, ...reading }),
    () => holding(known, variants),
    ...variants.map((variant) => () => bySku(data, variant)),
  );
};

const describe = (data, store, { code, lot, expiry }, { product, qty, label = {} }) => ({
  kind: product.active ? 'product' : 'inactive',
  code,
  product,
  ...measure(product, qty ?? '1', label),
  ...(lot && { lot }),
  ...(expiry && { expiry }),
  expired: dateWarning(store, expiry, data.clock.now()) === 'expired',
});

const choose = (code, hits) => {
  const distinct = hits.filter(
    (hit, place) => hits.findIndex((h) => h.product.id === hit.product.id) === place,
  );
  const choices = distinct.filter(({ kind }) => kind === 'product');
  return choices.length > 1 ? { kind: 'several', code, choices } : (choices[0] ?? distinct[0]);
};

const findLocation = async (data, codes) => {
  const locations = await listLocations(data);
  const named = (code) =>
    locations.find(({ barcode }) => barcode === code) ??
    locations.find((location) => location.code.toUpperCase() === code.toUpperCase());
  return codes.map(named).find(Boolean);
};

/**
 * What a scan means in the current store. Every result has `kind` and `code`, the text without its prefix.
 *
 * - `product`: `{product, qty, measured, expired, price?, stockQty?, lot?, expiry?}`. `measured` says that the label
 *   gave the quantity. With `price`, it is one line at exactly that price, and `stockQty` leaves stock.
 * - `several`: `{choices}`, one `product` result for each active product that has the code.
 * - `inactive`: as `product`, for one that is no longer sold.
 * - `sscc`: `{sscc}`. `receipt`: `{saleId}`. `location`: `{location}`.
 * - `misread`: a wrong check digit. `notFound`: a sound code that nothing has.
 *
 * A text that a person typed (`typed`) is not searched for under other keyboard layouts. On a screen that
 * `takesLocations`, a location wins over a SKU: its label is the only way to name it there.
 */
export const resolveScan = async (data, text, { typed = false, takesLocations = false } = {}) => {
  const reading = readBarcode(text);
  const { code, gtin, sscc, saleId } = reading;
  if (!code) return { kind: reading.misread ? 'misread' : 'notFound', code };

  const store = data.store();
  const exact = [...new Set([code, text.trim()])];
  const variants = gtin || typed ? [] : codeVariants(code).slice(1);
  // A pallet's label names its contents too, but it is the pallet that was scanned.
  const matches = sscc && gtin ? [] : await findProducts(data, store, reading, exact, variants);
  const mayBeLocation = takesLocations ? matches.every((match) => match.bySku) : matches.length === 0;
  const location =
    mayBeLocation && (await findLocation(data, [...exact, ...spellingsOf(reading), ...variants]));
  if (location) return { kind: 'location', code, location };
  if (matches.length > 0) {
    const hits = matches.map((match) => describe(data, store, reading, match));
    return choose(code, hits);
  }
  if (sscc) return { kind: 'sscc', code, sscc };
  if (saleId) return { kind: 'receipt', code, saleId };
  return { kind: reading.misread ? 'misread' : 'notFound', code };
};
