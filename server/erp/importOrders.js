import { canonical, fitText, LIMITS, Refusal, stockKey, sum, toPlain } from '../../rules/index.js';
import { selectByKeys, selectInStore } from '../core/db/bulk.js';
import { groupBy, inChunks } from '../core/lists.js';
import {
  findDocument,
  openDeliveryIds,
  openPickOrderIds,
  putDocument,
  saveDeliveries,
  savePickOrders,
} from '../features/warehouse/documents.js';
import { auditImport } from './auditImport.js';
import { roundId, UNFINISHED } from './postings.js';

const DOCUMENTS_PER_WRITE = 25;

const postingsOf = (db, storeId, kind) =>
  selectInStore(db, 'erp_postings', storeId).select(['subject_id', 'state']).where('kind', '=', kind);

/** Each delivery under the id of its first round that has not reached the ERP. */
const inRounds = async (db, storeId, deliveries, round = 1) => {
  if (deliveries.length === 0) return [];
  const ids = deliveries.map(({ id }) => roundId(id, round));
  const finished = postingsOf(db, storeId, 'delivery').where('state', 'not in', UNFINISHED);
  const over = new Set((await selectByKeys(finished, 'subject_id', ids)).map((row) => row.subject_id));
  const isOver = ({ id }) => over.has(roundId(id, round));
  return [
    ...deliveries.filter((each) => !isOver(each)).map((each) => ({ ...each, id: roundId(each.id, round) })),
    ...(await inRounds(db, storeId, deliveries.filter(isOver), round + 1)),
  ];
};

/** Sends the picker to the fullest of each line's locations, and keeps to that choice while someone may be picking. */
const withLocations = async (write, order) => {
  const chosen = (await findDocument(write, 'pick_orders', order.id))?.document.lines ?? [];
  const levels = await selectByKeys(
    selectInStore(write.trx, 'stock_levels', write.store.id)
      .select(['product_id as productId', 'location_id as locationId'])
      .where('quantity_milli', '>', 0)
      .orderBy('quantity_milli', 'desc'),
    'product_id',
    order.lines.map(({ productId }) => productId),
  );
  const candidates = [...chosen, ...levels];
  const lines = order.lines.map(({ locationIds, ...line }) => ({
    ...line,
    locationId:
      candidates.find((each) => each.productId === line.productId && locationIds.includes(each.locationId))
        ?.locationId ??
      (locationIds.includes(write.store.salesLocationId) ? write.store.salesLocationId : locationIds[0]),
  }));
  return { ...order, lines };
};

/** The ERP says what remains of a partly picked order. Its lines here also keep what was picked. */
const reviseOrder = async (write, stored, order) => {
  const unheard = postingsOf(write.trx, write.store.id, 'pick').where('subject_id', '=', order.id);
  if (await unheard.where('state', 'in', UNFINISHED).executeTakeFirst()) return 0;
  const picked = stored.document.lines.map((line) => ({ ...line, requestedQty: line.pickedQty }));
  const remaining = order.lines.map((line) => ({ ...line, pickedQty: '0' }));
  const lines = [...groupBy([...picked, ...remaining], stockKey).values()]
    .map((same) => ({ ...same[0], requestedQty: toPlain(sum(same.map(({ requestedQty }) => requestedQty))) }))
    .filter(({ requestedQty }) => requestedQty !== '0');
  if (!stored.removed && canonical(lines) === canonical(stored.document.lines)) return 0;
  await putDocument(write, 'pick_orders', { ...stored.document, lines });
  return 1;
};

const saveOrder = async (write, row) => {
  if (row.removed) return savePickOrders(write, [row]);
  const [stored, order] = [await findDocument(write, 'pick_orders', row.id), await withLocations(write, row)];
  return stored?.document.status === 'partial'
    ? reviseOrder(write, stored, order)
    : savePickOrders(write, [order]);
};

const withFittingText = (document) => ({
  ...document,
  supplierName: fitText(document.supplierName, LIMITS.nameLength),
  customerName: fitText(document.customerName, LIMITS.nameLength),
  noteRef: fitText(document.noteRef, LIMITS.codeLength),
  reference: fitText(document.reference, LIMITS.codeLength),
});

const KINDS = {
  delivery: {
    action: 'deliveries.imported',
    openIds: openDeliveryIds,
    save: (write, row) => saveDeliveries(write, [row]),
  },
  pick: {
    action: 'pickOrders.imported',
    openIds: openPickOrderIds,
    save: saveOrder,
  },
};

const importKind = async ({ services, change, whenChanged }, store, kind, documents) => {
  const { action, openIds, save } = KINDS[kind];
  // What the ERP says of a document is out of date until it has heard what was done with it.
  const unfinished = await postingsOf(services.db, store.id, kind).where('state', 'in', UNFINISHED).execute();
  const inFlight = new Set(unfinished.map((row) => row.subject_id));
  const ids = new Set(documents.map(({ id }) => id));
  const closed = (await openIds(services.db, store.id)).filter((id) => !ids.has(id));
  const rows = [...documents.map(withFittingText), ...closed.map((id) => ({ id, removed: true }))].filter(
    ({ id }) => !inFlight.has(id),
  );

  await whenChanged(`${kind}.${store.id}`, rows, async () => {
    for (const chunk of inChunks(rows, DOCUMENTS_PER_WRITE)) {
      await change(store.id, async (write) => {
        let count = 0;
        for (const row of chunk) {
          count += await save(write, row).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
            services.log.warn({ id: row.id, reason: error.message }, 'A document of the ERP was left out');
            return 0;
          });
        }
        await auditImport(write, action, count);
      });
    }
  });
};

export const importOrders = async (link, stores) => {
  const { deliveries, orders } = await link.connector.readOrders();
  for (const store of stores) {
    const here = ({ storeId }) => storeId === store.id;
    await importKind(
      link,
      store,
      'delivery',
      await inRounds(link.services.db, store.id, deliveries.filter(here)),
    );
    await importKind(link, store, 'pick', orders.filter(here));
  }
};
