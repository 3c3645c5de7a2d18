/**
 * Queues what the ERP must hear of, in the transaction that stores it. Queuing one `kind` and `id` twice posts once.
 *
 * Every document has `at`, and the `movements` (`{ productId, locationId, qty }`, signed) that it really made:
 * a second cancellation or a damaged return has none. Beside those:
 *
 * - `sale`, `cancellation`, `return`: `record`, the ledger entry as it was stored
 * - `receipt`: `deliveryId`
 * - `pick`: `orderId`
 * - `count`: nothing. A later correction of a count is a `count` with an id of its own.
 */
export const queuePosting = async (write, { kind, id, document, replay = false }) => {
  // The built-in ERP keeps its books in this database, so it has heard already.
  if (!write.erp.post) return;
  await write.trx
    .insertInto('erp_postings')
    .values({
      reference: `${kind}:${id}`,
      store_id: write.store.id,
      seq: await write.nextSeq(),
      kind,
      subject_id: document.record?.saleId ?? document.deliveryId ?? document.orderId ?? id,
      document: JSON.stringify(document),
      replay: Number(Boolean(replay)),
      state: 'pending',
      queued_at: new Date(write.now).toISOString(),
    })
    .onConflict((conflict) => conflict.column('reference').doNothing())
    .execute();
};
