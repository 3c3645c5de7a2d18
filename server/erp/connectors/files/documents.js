import Papa from 'papaparse';
import { businessDay, fromMilli, fromMinor, LEDGER_KINDS } from '../../../../rules/index.js';
import { listLocations } from '../../../company/products/locations.js';
import { getProducts } from '../../../company/products/products.js';
import { selectInStore } from '../../../core/db/bulk.js';
import { closingEntries, looseEntries, sessionScope, sumParts } from '../../../features/journal/entries.js';
import { toFec } from '../../../features/journal/fec.js';

const figure = (value) => value?.replace('.', ',');

// Text that starts like a formula gets an apostrophe. A negative figure is left alone.
const FORMULA = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/;

const toCsv = (fields, data) =>
  `\ufeff${Papa.unparse({ fields: fields.split(' '), data }, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`;

const productsOf = async (db, store, ids) => {
  const products = await getProducts(db, store.id, ids.filter(Boolean));
  return (id) => ({ sku: products.get(id)?.sku ?? id, name: products.get(id)?.name });
};

/** The number by which the ERP announced a delivery or an order. */
const announcedAs = async (db, store, { deliveryId, orderId }) => {
  if (!deliveryId && !orderId) return {};
  const row = await selectInStore(db, deliveryId ? 'deliveries' : 'pick_orders', store.id)
    .select('document')
    .where('id', '=', deliveryId ?? orderId)
    .executeTakeFirstOrThrow();
  const { noteRef, reference, supplierName, customerName } = JSON.parse(row.document);
  return { document: noteRef ?? reference, party: supplierName ?? customerName };
};

const stockFile = async (db, { kind, reference, store, document }) => {
  const { at, movements, operation, rejections = [], losses } = document;
  const notTaken = losses ?? rejections;
  const productOf = await productsOf(
    db,
    store,
    [...movements, ...notTaken].map(({ productId }) => productId),
  );
  const codes = new Map((await listLocations(db, store.id)).map(({ id, code }) => [id, code]));
  const heading = {
    reference,
    kind: operation?.kind ?? kind,
    day: businessDay(store, at),
    party: operation?.toStoreId,
    reason: operation?.reason,
    ...(await announcedAs(db, store, document)),
  };
  const rows = [
    ...movements.map(({ productId, locationId, qty, lot, expiry }) => ({
      ...heading,
      ...productOf(productId),
      location: codes.get(locationId) ?? locationId,
      quantity: figure(qty),
      lot,
      expiry,
    })),
    ...notTaken.map(({ productId, qty, reason }) => ({
      ...heading,
      ...productOf(productId),
      rejected: figure(qty),
      reason,
    })),
  ];
  const fields = 'reference kind day document party sku name location quantity rejected reason lot expiry';
  return { name: `${heading.kind}.csv`, content: toCsv(fields, rows) };
};

const salesFile = async (db, store, scope) => {
  const rows = await sumParts(
    scope.where('rate', 'is not', null),
    'ledger_lines',
    ['product_id', 'rate'],
    ['quantity_milli', 'net_minor', 'tax_minor'],
  );
  const productOf = await productsOf(
    db,
    store,
    rows.map((row) => row.product_id),
  );
  const amount = (minor) => figure(fromMinor(minor, store.currency));
  const data = rows.map((row) => ({
    day: row.business_day,
    ...productOf(row.product_id),
    quantity: figure(fromMilli(row.quantity_milli)),
    rate: figure(row.rate),
    net: amount(row.net_minor),
    tax: amount(row.tax_minor),
  }));
  return { name: 'sales.csv', content: toCsv('day sku name quantity rate net tax', data) };
};

const photoFile = async (db, store, { photo }) => {
  const row = await selectInStore(db, 'delivery_photos', store.id)
    .select('jpeg_base64')
    .where('id', '=', photo.id)
    .executeTakeFirstOrThrow();
  const { document } = await announcedAs(db, store, photo);
  const { sku } = (await productsOf(db, store, [photo.productId]))(photo.productId);
  const name = `photo-${`${document}-${sku}`.replace(/[^\w-]/g, '_')}.jpg`;
  return { name, content: Buffer.from(row.jpeg_base64, 'base64') };
};

/** The files that tell of a posting, as `[{ name, content }]`. A till's sales wait for their closing. */
export const filesOf = async (db, posting, accountOf) => {
  const { kind, store, document } = posting;
  const books = async (entries, scope) => [
    { name: 'journal.txt', content: toFec(entries, store, accountOf) },
    await salesFile(db, store, scope),
  ];
  if (kind === 'photo') return [await photoFile(db, store, document)];
  if (kind === 'closing') {
    const { closing } = document;
    return books(await closingEntries(db, store, closing), await sessionScope(db, store, closing));
  }
  if (!LEDGER_KINDS.includes(kind)) return [await stockFile(db, posting)];
  const { id, tillSessionId } = document.record;
  if (tillSessionId) return [];
  return books(await looseEntries(db, store, id), db.selectFrom('ledger').where('ledger.id', '=', id));
};
