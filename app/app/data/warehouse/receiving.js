import {
  ACCESS,
  addLot,
  checkDeliveryLine,
  checkLotCount,
  deliveryMovements,
  fitLots,
  lotOf,
  openLots,
  Refusal,
} from '../../../../rules/index.js';
import { readDeliveryLines } from './deliveries.js';
import {
  announceProgress,
  bareDocument,
  DELIVERY,
  dropDraft,
  putDocuments,
  readDocument,
} from './documents.js';
import { sendPhoto } from './photos.js';
import { checkedMilli } from './quantities.js';

const withDelivery = (data, deliveryId, work) =>
  data.operateAs(ACCESS.receiving, async (op) => {
    const delivery = await readDocument(op.db, op.store.id, DELIVERY, deliveryId);
    if (!delivery) throw new Refusal('delivery_not_found');
    return work(op, delivery);
  });

const changeDraft = (data, deliveryId, work) =>
  withDelivery(data, deliveryId, async (op, delivery) => {
    if (delivery.status === 'validated') throw new Refusal('delivery_locked');
    if (delivery.status === 'expected') {
      const place = { storeId: op.store.id, kind: DELIVERY, source: 'draft' };
      await putDocuments(op.db, place, [bareDocument(delivery)]);
      await announceProgress(op, DELIVERY, delivery, 'started');
      op.audit('delivery.started', DELIVERY, deliveryId, { noteRef: delivery.noteRef });
    }
    op.db.touch(DELIVERY);
    return work(op, delivery);
  });

const closeDraft = async (op, deliveryId) => {
  await op.db.run('DELETE FROM delivery_lines WHERE store_id = ? AND delivery_id = ?', [
    op.store.id,
    deliveryId,
  ]);
  await dropDraft(op, DELIVERY, deliveryId);
};

const goodsOf = ({ lines }, productId) => ({
  productId,
  askedQty: lines.find((line) => line.productId === productId)?.orderedQty,
});

/**
 * Counts a scanned item as delivered and accepted, with the `lot` and `expiry` of its label. An item that is not on the
 * note gets a line of its own.
 */
export const scanDeliveryItem = (data, { deliveryId, productId, qty = '1', ...label }) =>
  changeDraft(data, deliveryId, async (op, delivery) => {
    const { noteRef } = delivery;
    const milli = await checkedMilli(op, goodsOf(delivery, productId), qty);
    const key = [op.store.id, deliveryId, productId];
    const before = await op.db.get(
      'SELECT lots FROM delivery_lines WHERE store_id = ? AND delivery_id = ? AND product_id = ?',
      key,
    );
    const lots = addLot(JSON.parse(before?.lots ?? '[]'), { ...lotOf(label), qty });
    await op.db.run(
      `INSERT INTO delivery_lines (store_id, delivery_id, product_id, scanned_milli, accepted_milli, lots)
       VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET scanned_milli = scanned_milli + excluded.scanned_milli,
         accepted_milli = accepted_milli + excluded.accepted_milli, lots = excluded.lots`,
      [...key, milli, milli, JSON.stringify(lots)],
    );
    op.audit('delivery.item_scanned', DELIVERY, deliveryId, { noteRef, productId, qty, ...lotOf(label) });
  });

/**
 * Saves typed figures. Without `scannedQty` the line keeps its scanned total, which starts as the note's quantity.
 * `photo` is `{ jpegBase64 }` for a new one, `{ id }` for the one that the line has, or null. `lots` are as a form has them.
 */
export const saveDeliveryLine = (data, { deliveryId, productId, photo, ...typed }) =>
  changeDraft(data, deliveryId, async (op, delivery) => {
    const lines = await readDeliveryLines(op.db, op.store.id, delivery);
    const before = lines.find((line) => line.productId === productId);
    const { scannedQty = before?.scannedQty ?? '0', acceptedQty, rejectedQty = '0' } = typed;
    const millis = [];
    for (const qty of [scannedQty, acceptedQty, rejectedQty]) {
      millis.push(await checkedMilli(op, goodsOf(delivery, productId), qty));
    }
    const reason = typed.reason || null;
    if (reason && millis[2] === 0) throw new Refusal('reason_needs_rejection');
    const lots = fitLots(
      typed.lots ?? (before ? openLots(before.lots, before.acceptedQty) : []),
      acceptedQty,
    );
    const figures = { productId, scannedQty, acceptedQty, rejectedQty, reason, lots };
    checkDeliveryLine(figures);

    const photoId = photo?.jpegBase64 ? await sendPhoto(op, { deliveryId, productId, ...photo }) : photo?.id;
    await op.db.run(
      `INSERT INTO delivery_lines VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET scanned_milli = excluded.scanned_milli, accepted_milli = excluded.accepted_milli,
         rejected_milli = excluded.rejected_milli, reason = excluded.reason, photo_id = excluded.photo_id,
         lots = excluded.lots`,
      [op.store.id, deliveryId, productId, ...millis, reason, photoId ?? null, JSON.stringify(lots)],
    );
    op.audit('delivery.line_changed', DELIVERY, deliveryId, { noteRef: delivery.noteRef, ...figures });
  });

/** Takes back a line that was scanned by mistake. A line of the note becomes unchecked again. */
export const removeDeliveryLine = (data, { deliveryId, productId }) =>
  changeDraft(data, deliveryId, async (op, { noteRef }) => {
    await op.db.run('DELETE FROM delivery_lines WHERE store_id = ? AND delivery_id = ? AND product_id = ?', [
      op.store.id,
      deliveryId,
      productId,
    ]);
    op.audit('delivery.line_removed', DELIVERY, deliveryId, { noteRef, productId });
  });

export const discardDelivery = (data, { deliveryId }) =>
  withDelivery(data, deliveryId, async (op, delivery) => {
    if (delivery.status !== 'in_progress') return;
    const lines = (await readDeliveryLines(op.db, op.store.id, delivery)).filter(({ checked }) => checked);
    await closeDraft(op, deliveryId);
    await announceProgress(op, DELIVERY, delivery, 'abandoned');
    op.audit('delivery.discarded', DELIVERY, deliveryId, { noteRef: delivery.noteRef, lines });
  });

const settleLine = ({ checked, ...line }, unchecked) => {
  if (checked) return line;
  if (!['accept', 'missing'].includes(unchecked)) throw new Refusal('lines_unchecked');
  const qty = unchecked === 'accept' ? line.orderedQty : '0';
  return { ...line, scannedQty: qty, acceptedQty: qty };
};

/**
 * Locks the lines, adds what was accepted to stock and queues the result. A second call does nothing.
 * Lines that nobody checked need a decision: `unchecked` is 'accept' (as on the note) or 'missing'.
 */
export const validateDelivery = (data, { deliveryId, unchecked }) =>
  withDelivery(data, deliveryId, async (op, delivery) => {
    if (delivery.status === 'validated') return;
    const { noteRef } = delivery;
    const drafted = await readDeliveryLines(op.db, op.store.id, delivery);
    const lines = drafted.map((line) => settleLine(line, unchecked));
    checkLotCount(lines);
    const validation = { validatedBy: op.user.id, validatedAt: op.now, lines };

    const itemId = await op.send({
      entityType: DELIVERY,
      entityId: deliveryId,
      payload: { id: op.newId(), deliveryId, storeId: op.store.id, noteRef, ...validation },
      // It will come back as a conflict, and this device's stock holds the other validation already.
      movements: delivery.overtaken ? [] : deliveryMovements(op.store, lines),
    });
    await closeDraft(op, deliveryId);
    await putDocuments(op.db, { storeId: op.store.id, kind: DELIVERY, source: 'sent', itemId }, [
      { ...bareDocument(delivery), ...validation, status: 'validated', overtaken: delivery.overtaken },
    ]);
    op.audit('delivery.validated', DELIVERY, deliveryId, { noteRef, lineCount: lines.length });
  });
