import { askStore } from './lookup.js';

/** Queues a photo as an item of its own, and returns its id. The outbox is also where this device keeps it. */
export const sendPhoto = async (op, { deliveryId, productId, jpegBase64 }) => {
  const id = op.newId();
  const payload = { id, deliveryId, productId, storeId: op.store.id, jpegBase64 };
  await op.send({ entityType: 'deliveryPhoto', entityId: id, payload });
  return id;
};

/** A photo in base64: from this device if it took it, else from the server. */
export const readPhoto = async (data, id) => {
  const own = await data.db.get(
    `SELECT body ->> '$.payload.jpegBase64' AS jpegBase64 FROM outbox JOIN outbox_bodies USING (position)
     WHERE entity_id = ? AND entity_type = 'deliveryPhoto'`,
    [id],
  );
  return (own ?? (await askStore(data, `photos/${encodeURIComponent(id)}`, { encoding: 'base64' })))
    .jpegBase64;
};
