// Items that a till sold under a barcode that the catalog lacks. Each waits until a product has its barcode.
import { gtinSpellings, readBarcode, toUtc } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { insertRows } from '../../core/db/bulk.js';

const MOST_LISTED = 500;

const waitingIn = (db, storeId) => db.selectFrom('unknown_items').where('store_id', '=', storeId);

const spellingsOf = (barcode) => {
  const { gtin } = readBarcode(barcode);
  return [barcode, ...(gtin ? gtinSpellings(gtin) : [])];
};

const codesOf = ({ sku, barcodes, packs = [] }) => [sku, ...barcodes, ...packs.map(({ barcode }) => barcode)];

// A till that was offline may sell an item as unknown after it became a product.
const isInCatalog = async ({ trx, store }, barcode) => {
  const spellings = spellingsOf(barcode);
  const rows = await trx
    .selectFrom('products')
    .select('record')
    .where('store_id', '=', store.id)
    // The shortest spelling is part of the longer ones, but for a UPC-E.
    .where((eb) => eb.or(spellings.slice(-2).map((code) => eb('record', 'like', `%${code}"%`))))
    .execute();
  return rows.some(({ record }) => codesOf(JSON.parse(record)).some((code) => spellings.includes(code)));
};

/** Adds the unknown items of new sales to the list, each with the price and rate of its latest sale. */
export const noteUnknownItems = async (write, sales) => {
  for (const { lines, createdAt } of sales) {
    const unknown = lines.filter(({ barcode, keepsStock }) => barcode && keepsStock === false);
    for (const [barcode, line] of new Map(unknown.map((each) => [each.barcode, each]))) {
      const listed = await waitingIn(write.trx, write.store.id)
        .selectAll()
        .where('barcode', '=', barcode)
        .executeTakeFirst();
      if (!listed && (await isInCatalog(write, barcode))) continue;
      const sold = {
        store_id: write.store.id,
        barcode,
        name: line.name,
        price: line.unitPrice,
        tax_rate: line.taxRate,
        last_sold_at: toUtc(createdAt),
      };
      const latest = listed?.last_sold_at > sold.last_sold_at ? listed : sold;
      await insertRows(write.trx, 'unknown_items', [{ ...latest, sales: (listed?.sales ?? 0) + 1 }], {
        replaceOn: ['store_id', 'barcode'],
      });
    }
  }
};

const remove = ({ trx, store }, barcode) =>
  trx
    .deleteFrom('unknown_items')
    .where('store_id', '=', store.id)
    .where('barcode', '=', barcode)
    .returning('name')
    .executeTakeFirst();

/** Takes off the list the items whose barcodes these products hold. */
export const clearUnknownItems = async (write, products) => {
  const waiting = await waitingIn(write.trx, write.store.id).select('barcode').execute();
  if (waiting.length === 0) return;
  const codes = new Set(products.flatMap(codesOf));
  for (const { barcode } of waiting) {
    if (spellingsOf(barcode).some((code) => codes.has(code))) await remove(write, barcode);
  }
};

/** For an item that will never be a product. It comes back if it is sold again. */
export const dismissUnknownItem = async (write, barcode, by) => {
  const removed = await remove(write, barcode);
  if (!removed) return;
  await recordAudit(write, {
    ...by,
    action: 'catalog.unknown_dismissed',
    entityType: 'store',
    entityId: write.store.id,
    details: { name: removed.name, reference: barcode },
  });
};

/** The latest sold first. */
export const listUnknownItems = (db, storeId) =>
  waitingIn(db, storeId)
    .select(['barcode', 'name', 'price', 'tax_rate as taxRate', 'sales', 'last_sold_at as lastSoldAt'])
    .orderBy('last_sold_at', 'desc')
    .orderBy('barcode')
    .limit(MOST_LISTED)
    .execute();
