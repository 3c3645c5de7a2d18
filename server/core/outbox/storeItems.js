import { Refusal } from '../../../rules/index.js';
import { flag, recordAudit } from '../audit/record.js';
import { insertRows, selectByKeys } from '../db/bulk.js';
import { isStorageFailure } from '../db/outages.js';
import { toCursor } from '../feed/epochs.js';
import { signCursor } from '../feed/proofs.js';
import { openAuthorCheck } from './authors.js';

// An item from another system brings no audit entry, and every change must leave one.
const auditOf = ({ item, handler }, entries) => {
  const { entityType, entityId, authorId: userId, deviceId, senderId } = item;
  if (entries.length > 0) return entries.map((entry) => ({ ...entry, senderId }));
  return [{ userId, deviceId, senderId, action: handler.action ?? 'item.received', entityType, entityId }];
};

/** Applies new items of one type, all or none, and gives each one's feed position. */
const applyRun = async (write, run, judge) => {
  const verdicts = run.map(judge);
  const [{ handler, item: first }] = run;
  const itemWrite = { ...write, replay: first.replay };
  await (run.length > 1
    ? handler.applyMany(
        itemWrite,
        run.map(({ item }) => item),
      )
    : handler.apply(itemWrite, first));
  await flag(
    write,
    verdicts.flatMap(({ flags }) => flags),
  );
  await recordAudit(
    write,
    run.flatMap((job, index) => auditOf(job, verdicts[index].entries)),
  );
  const rows = run.map(({ item, digest }) => ({
    id: item.id,
    store_id: write.store.id,
    seq: write.nextSeq(),
    entity_type: item.entityType,
    entity_id: item.entityId,
    digest,
    device_id: item.deviceId,
    sender_id: item.senderId,
    author_id: item.authorId,
    received_at: write.now,
  }));
  await insertRows(write.trx, 'outbox_items', rows);
  return rows;
};

/**
 * Stores admitted items of one store in order, and settles each through its batch. Neighbours whose handler has
 * `applyMany` go in together; if that fails, they go one by one, so that the bad one fails alone.
 */
export const storeItems = async (write, jobs) => {
  const { trx, store } = write;
  const stored = await selectByKeys(
    trx.selectFrom('outbox_items').select(['id', 'store_id', 'seq', 'digest']),
    'id',
    jobs.map(({ item }) => item.id),
  );
  const known = new Map(stored.map((row) => [row.id, row]));
  const judge = await openAuthorCheck(write, jobs);

  const settleKnown = (job) => {
    const { digest, store_id: storeId, seq } = known.get(job.item.id);
    if (digest === job.digest && storeId === store.id)
      job.batch.accept(job, signCursor(write.services, toCursor(write.epoch, seq)));
    else
      job.batch.fail(
        job,
        new Refusal('id_reused', 'This id was already used for other content', { field: 'id' }),
      );
  };

  const storeRun = async (run) => {
    try {
      for (const row of await write.attempt(() => applyRun(write, run, judge))) known.set(row.id, row);
      run.forEach(settleKnown);
    } catch (error) {
      // No item is at fault, and a line in the log for each would fill the disk further.
      if (isStorageFailure(error)) throw error;
      if (run.length === 1) run[0].batch.fail(run[0], error);
      else for (const job of run) await storeRun([job]);
    }
  };

  let run = [];
  const namesInRun = new Set();
  const endRun = async () => {
    if (run.length > 0) await storeRun(run);
    run = [];
    namesInRun.clear();
  };

  for (const job of jobs) {
    const { item, handler, batch } = job;
    const joinsRun =
      handler.applyMany &&
      handler === run[0]?.handler &&
      item.replay === run[0].item.replay &&
      !namesInRun.has(item.id) &&
      !namesInRun.has(item.entityId);
    if (!joinsRun) await endRun();
    if (known.has(item.id)) settleKnown(job);
    else if (!batch.holdsBack(job)) {
      run.push(job);
      namesInRun.add(item.id).add(item.entityId);
    }
  }
  await endRun();
};
