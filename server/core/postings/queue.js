import { toMilli } from '../../../rules/index.js';
import { insertRows, selectByKeys } from '../db/bulk.js';
import { inChunks } from '../lists.js';

// An ERP books a posting in one request, which a full count would make last for many minutes.
const MOVEMENTS_PER_COUNT = 300;

const inParts = (posting) =>
  posting.kind === 'count'
    ? inChunks(posting.document.movements, MOVEMENTS_PER_COUNT).map((movements, index) => ({
        ...posting,
        id: index === 0 ? posting.id : `${posting.id}/${index + 1}`,
        document: { ...posting.document, movements },
      }))
    : [posting];

const queueParts = async (write, parts) => {
  const byReference = new Map(parts.map((part) => [`${part.kind}:${part.id}`, part]));
  const queued = write.trx
    .selectFrom('erp_postings')
    .select('reference')
    .where('store_id', '=', write.store.id);
  for (const { reference } of await selectByKeys(queued, 'reference', byReference.keys())) {
    byReference.delete(reference);
  }
  const postings = [...byReference].map(([reference, { kind, id, document, replay }]) => ({
    store_id: write.store.id,
    reference,
    seq: write.nextSeq(),
    kind,
    subject_id: document.record?.saleId ?? document.saleId ?? document.deliveryId ?? document.orderId ?? id,
    document: JSON.stringify(document),
    replay: Number(Boolean(replay)),
    state: 'pending',
    goods_posted: 0,
    queued_at: write.now,
  }));
  const movements = [...byReference].flatMap(([reference, { document }]) =>
    document.movements.map(({ productId, locationId, qty }) => ({
      store_id: write.store.id,
      reference,
      product_id: productId,
      location_id: locationId,
      qty_milli: toMilli(qty),
      posted: 0,
    })),
  );
  await insertRows(write.trx, 'erp_postings', postings);
  await insertRows(write.trx, 'erp_movements', movements);
};

/**
 * Queues what the ERP must hear of, in the transaction that stores it: one `{ kind, id, document, replay }` or an
 * array of them. Queuing one `kind` and `id` twice posts once.
 *
 * Every document has `at`, and the `movements` (`{ productId, locationId, qty }`, signed) that it really made:
 * a second cancellation or a damaged return has none. Beside those:
 *
 * - `sale`, `cancellation`, `return`: `record`, the ledger entry as it was stored
 * - `invoice`: `saleId`, `entryReference` (the posting that it is about) and `invoice`, also for a credit note
 * - `receipt`: `deliveryId`
 * - `pick`: `orderId`
 * - `count`: nothing. A later correction of a count is a `count` with an id of its own.
 */
export const queuePosting = async (write, postings) => {
  // The built-in ERP keeps its books in this database, so it has heard already.
  if (!write.services.erp.connector) return;
  await queueParts(write, [postings].flat().flatMap(inParts));
};
