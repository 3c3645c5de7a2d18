import { toMilli } from '../../rules/index.js';

const ROWS_PER_INSERT = 500;
// An ERP books a posting in one request, which a full count would make last for many minutes.
const MOVEMENTS_PER_COUNT = 300;

export const inChunks = (values, size) =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );

const inParts = (posting) =>
  posting.kind === 'count'
    ? inChunks(posting.document.movements, MOVEMENTS_PER_COUNT).map((movements, index) => ({
        ...posting,
        id: index === 0 ? posting.id : `${posting.id}/${index + 1}`,
        document: { ...posting.document, movements },
      }))
    : [posting];

const queueParts = async (write, parts) => {
  const rows = new Map();
  for (const { kind, id, document, replay } of parts) {
    rows.set(`${kind}:${id}`, {
      movements: document.movements,
      posting: {
        reference: `${kind}:${id}`,
        store_id: write.store.id,
        seq: await write.nextSeq(),
        kind,
        subject_id: document.record?.saleId ?? document.deliveryId ?? document.orderId ?? id,
        document: JSON.stringify(document),
        replay: Number(Boolean(replay)),
        state: 'pending',
        goods_posted: 0,
        queued_at: write.now,
      },
    });
  }
  const added = await write.trx
    .insertInto('erp_postings')
    .values([...rows.values()].map(({ posting }) => posting))
    .onConflict((conflict) => conflict.columns(['store_id', 'reference']).doNothing())
    .returning('reference')
    .execute();
  const movements = added.flatMap(({ reference }) =>
    rows.get(reference).movements.map(({ productId, locationId, qty }) => ({
      store_id: write.store.id,
      reference,
      product_id: productId,
      location_id: locationId,
      qty_milli: toMilli(qty),
      posted: 0,
    })),
  );
  for (const chunk of inChunks(movements, ROWS_PER_INSERT)) {
    await write.trx.insertInto('erp_movements').values(chunk).execute();
  }
};

/**
 * Queues what the ERP must hear of, in the transaction that stores it: one `{ kind, id, document, replay }` or an
 * array of them. Queuing one `kind` and `id` twice posts once.
 *
 * Every document has `at`, and the `movements` (`{ productId, locationId, qty }`, signed) that it really made:
 * a second cancellation or a damaged return has none. Beside those:
 *
 * - `sale`, `cancellation`, `return`: `record`, the ledger entry as it was stored
 * - `receipt`: `deliveryId`
 * - `pick`: `orderId`
 * - `count`: nothing. A later correction of a count is a `count` with an id of its own.
 */
export const queuePosting = async (write, postings) => {
  // The built-in ERP keeps its books in this database, so it has heard already.
  if (!write.services.erp.connector) return;
  for (const parts of inChunks([postings].flat().flatMap(inParts), ROWS_PER_INSERT)) {
    await queueParts(write, parts);
  }
};
