import { utf8ToBytes } from '@noble/hashes/utils.js';
import { canonical, checkNesting, checkShape, LIMITS, PAYLOADS, Refusal } from '../../../../rules/index.js';
import { OutboxItem } from '../../../../rules/schemas/common.js';
import { addMovements } from '../stock/movements.js';

// Room for the fields that are added to the envelope when it is sent.
const ENVELOPE_BYTES = 100;

/** Queues an item with its movements, after every check that the server will make on its shape and size. */
export const enqueue = async (tx, { keep, madeMs, movements = [], counted, ...item }) => {
  checkNesting(item);
  checkShape(OutboxItem, item);
  checkShape(PAYLOADS[item.entityType], item.payload, 'payload');
  // With sorted keys, which spares the server sorting them for the item's digest and its seal.
  const body = canonical(item);
  const bytes = utf8ToBytes(body).length + ENVELOPE_BYTES;
  if (bytes > LIMITS.itemBytes) throw new Refusal('too_large', `An item may hold ${LIMITS.itemBytes} bytes`);

  await tx.run(
    `INSERT INTO outbox (id, store_id, entity_type, entity_id, author_id, counted, keep, bytes, made_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.storeId,
      item.entityType,
      item.entityId,
      item.authorId,
      Number(counted ?? item.entityType !== 'audit'),
      Number(keep),
      bytes,
      madeMs,
    ],
  );
  await tx.run('INSERT INTO outbox_bodies (position, body) VALUES (last_insert_rowid(), ?)', [body]);
  await addMovements(tx, item, movements, new Date(madeMs).toISOString());
  tx.touch('outbox', 'queued');
};
