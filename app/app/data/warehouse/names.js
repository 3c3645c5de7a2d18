import { listLocations, readProducts } from '../catalog/index.js';

// Pads numbers so that A-2 comes before A-10. Hermes has no dependable numeric collation.
const walkingKey = (text) => (text ?? '').toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));

export const compareCodes = (a, b) => {
  const [first, second] = [walkingKey(a), walkingKey(b)];
  return Number(first > second) - Number(first < second);
};

/** A warehouse can have thousands of bins. A choice lists this many, and the rest are scanned or typed. */
export const SHOWN_LOCATIONS = 60;

const byPlace = (a, b) => compareCodes(a.zone, b.zone) || compareCodes(a.code, b.code);

/** The store's locations in the order that one walks past them: by zone, then by code. */
export const readLocations = async (db, storeId) =>
  (await listLocations({ db, storeId: () => storeId })).sort(byPlace);

export const listLocationsInOrder = (data) => readLocations(data.db, data.storeId());

/** Adds each line's product name, SKU, unit and packs, which are missing for a product that the catalog lacks. */
export const withProducts = async (db, storeId, lines) => {
  const products = await readProducts(
    db,
    storeId,
    lines.map(({ productId }) => productId),
  );
  return lines.map((line) => {
    const { name = line.sentName, sku, unit, packs } = products.get(line.productId) ?? {};
    return { ...line, name, sku, unit, packs };
  });
};

/** Adds each line's location code and zone, and puts the lines in walking order. */
export const withLocations = async (db, storeId, lines) => {
  const locations = await readLocations(db, storeId);
  const ranks = new Map(locations.map(({ id }, rank) => [id, rank]));
  const rankOf = ({ locationId }) => ranks.get(locationId) ?? locations.length;
  return lines
    .map((line) => {
      const { code = line.locationId, zone } = locations[rankOf(line)] ?? {};
      return { ...line, locationCode: code, zone };
    })
    .sort((a, b) => rankOf(a) - rankOf(b));
};
