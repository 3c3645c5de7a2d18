import { LEDGER_KINDS, toMilli } from '../../../rules/index.js';
import { insertRows, selectByKeys, selectInStore } from '../db/bulk.js';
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

// ERPs hold earlier deliveries under `receipt:`. With another prefix, a replay would be booked there a second time.
const referenceOf = ({ kind, id }) => `${kind === 'delivery' ? 'receipt' : kind}:${id}`;

/** A closing that was refused before these entries of its session arrived is worth another try. */
const reopenClosings = async ({ trx, store }, postings) => {
  for (const sessionId of new Set(postings.flatMap((posting) => posting.session_id ?? []))) {
    await trx
      .updateTable('erp_postings')
      .set({ state: 'pending' })
      .where('store_id', '=', store.id)
      .where('reference', '=', referenceOf({ kind: 'closing', id: sessionId }))
      .where('state', '=', 'failed')
      .execute();
  }
};

const queueParts = async (write, parts, { reads }) => {
  const byReference = new Map(parts.map((part) => [referenceOf(part), part]));
  const queued = selectInStore(write.trx, 'erp_postings', write.store.id).select('reference');
  for (const { reference } of await selectByKeys(queued, 'reference', byReference.keys())) {
    byReference.delete(reference);
  }
  const postings = [...byReference].map(([reference, { kind, id, document, replay }]) => ({
    store_id: write.store.id,
    reference,
    seq: write.nextSeq(),
    kind,
    subject_id: document.record?.saleId ?? document.saleId ?? document.deliveryId ?? document.orderId ?? id,
    session_id: document.record?.tillSessionId ?? null,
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
  await reopenClosings(write, postings);
  if (reads.includes('stock')) await insertRows(write.trx, 'erp_movements', movements);
};

/**
 * Queues what the ERP must hear of, in the transaction that stores it: one `{ kind, id, document, replay }` or an
 * array of them. Queuing one `kind` and `id` twice posts once.
 *
 * Every document has `at`, and the `movements` (`{ productId, locationId, qty }`, signed) that it really made:
 * a second cancellation or a damaged return has none. docs/erp-connectors.md gives the rest of each kind.
 */
export const queuePosting = async (write, postings) => {
  const { connector } = write.services.erp;
  // The built-in ERP keeps its books in this database, so it has heard already.
  if (!connector) return;
  // Stock or money that moved is queued even if the connector can't post it, so that a manager sees the refusal.
  const isWanted = ({ kind, document }) =>
    connector.posts.includes(kind) || LEDGER_KINDS.includes(kind) || document.movements.length > 0;
  await queueParts(write, [postings].flat().filter(isWanted).flatMap(inParts), connector);
};
