import { canonical, checkShape, destinationOf, fromMilli, stockKey, toMilli } from '../../../rules/index.js';
import { ExpectedDelivery, PickOrder } from '../../../rules/schemas/warehouse.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';

/** A stored delivery or pick order as `{ document, removed }`, or undefined. */
export const findDocument = async (write, table, id) => {
  const row = await selectInStore(write.trx, table, write.store.id)
    .select(['document', 'removed'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { document: JSON.parse(row.document), removed: Boolean(row.removed) };
};

export const putDocument = async (write, table, document, { removed = false } = {}) => {
  const row = {
    store_id: write.store.id,
    id: document.id,
    seq: write.nextSeq(),
    // The lists' status. The document keeps the one that it goes back to if the work is abandoned.
    status: document.workers ? 'in_progress' : document.status,
    document: JSON.stringify(document),
    removed: Number(removed),
    ...(document.type && { type: document.type }),
    ...(document.transfer && { from_store_id: document.transfer.fromStoreId }),
  };
  await insertRows(write.trx, table, [row], { replaceOn: ['store_id', 'id'] });
};

// A scan finds its line by product and location, so each pair gets one line. Stock goes by thousandths.
const mergeLines = (lines, field) => {
  const merged = new Map();
  for (const line of lines) {
    const before = merged.get(stockKey(line))?.[field] ?? 0;
    merged.set(stockKey(line), { ...line, [field]: fromMilli(toMilli(before) + toMilli(line[field])) });
  }
  return [...merged.values()];
};

/** Gives a line that names no location the one that holds most. It keeps to that choice, as someone may be picking. */
const withLocations = async (write, order, stored) => {
  const levels = await selectByKeys(
    selectInStore(write.trx, 'stock_levels', write.store.id)
      .select(['product_id as productId', 'location_id as locationId'])
      .where('quantity_milli', '>', 0)
      .orderBy('quantity_milli')
      .orderBy('location_id', 'desc'),
    'product_id',
    order.lines.filter(({ locationId }) => !locationId).map(({ productId }) => productId),
  );
  const destination = destinationOf(write.store, order);
  const candidates = [
    ...levels.filter(({ locationId }) => locationId !== destination),
    ...(stored?.lines ?? []),
  ];
  const chosen = new Map(candidates.map(({ productId, locationId }) => [productId, locationId]));
  const locate = ({ productId, locationId }) =>
    locationId ?? chosen.get(productId) ?? write.store.salesLocationId;
  return { ...order, lines: order.lines.map((line) => ({ ...line, locationId: locate(line) })) };
};

const DELIVERIES = {
  table: 'deliveries',
  name: 'delivery',
  schema: ExpectedDelivery,
  untouched: 'expected',
  finished: 'validated',
  build: (store, { id, supplierName, noteRef, sscc, expectedOn, lines }) => ({
    id,
    storeId: store.id,
    supplierName,
    noteRef,
    sscc: sscc ?? [],
    expectedOn: expectedOn ?? null,
    status: 'expected',
    lines: mergeLines(
      lines.map(({ productId, orderedQty }) => ({ productId, orderedQty })),
      'orderedQty',
    ),
  }),
};

const PICK_ORDERS = {
  table: 'pick_orders',
  name: 'order',
  schema: PickOrder,
  untouched: 'open',
  finished: 'completed',
  complete: withLocations,
  build: (store, { id, type, reference, customerName, destinationLocationId, lines }) => ({
    id,
    storeId: store.id,
    type,
    reference: reference || id,
    customerName: customerName ?? null,
    destinationLocationId: destinationLocationId ?? null,
    status: 'open',
    revision: 0,
    lines: mergeLines(
      lines.map(({ productId, locationId, requestedQty }) => ({
        productId,
        locationId,
        requestedQty,
        pickedQty: '0',
      })),
      'requestedQty',
    ),
  }),
};

const saveAll = (kind) => async (write, rows) => {
  let changed = 0;
  for (const row of rows) {
    const removed = Boolean(row.removed);
    if (!removed) checkShape(kind.schema, row, kind.name);
    const stored = await findDocument(write, kind.table, row.id);
    if (stored ? stored.document.status === kind.finished : removed) continue;
    // Another store announced it, so no ERP and no file has a say.
    if (stored?.document.transfer) continue;
    const keepsLines = removed || (stored && stored.document.status !== kind.untouched);
    const document = keepsLines
      ? stored.document
      : {
          ...kind.build(write.store, (await kind.complete?.(write, row, stored?.document)) ?? row),
          workers: stored?.document.workers,
        };
    if (stored && canonical(stored) === canonical({ document, removed })) continue;
    await putDocument(write, kind.table, document, { removed });
    changed += 1;
  }
  return changed;
};

const openIds = (kind) => async (db, storeId) => {
  const rows = await selectInStore(db, kind.table, storeId)
    .select('id')
    .where('removed', '=', 0)
    .where('status', '!=', kind.finished)
    .$if(kind === DELIVERIES, (query) => query.where('from_store_id', 'is', null))
    .execute();
  return rows.map(({ id }) => id);
};

/**
 * Stores announced deliveries; `{ id, removed: true }` withdraws one. A validated delivery is never touched.
 * Returns how many changed.
 */
export const saveDeliveries = saveAll(DELIVERIES);

/** The same for orders. A completed order is never touched, and a partial one keeps its lines. */
export const savePickOrders = saveAll(PICK_ORDERS);

export const openDeliveryIds = openIds(DELIVERIES);
export const openPickOrderIds = openIds(PICK_ORDERS);
