import {
  ACCESS,
  checkDeliveryLine,
  checkDistinctLines,
  checkLotCount,
  deliveryLineStatus,
  deliveryMovements,
  lotsReceived,
  Refusal,
  rejectionsOf,
  toPlain,
  transferLosses,
} from '../../../rules/index.js';
import { insertNew } from '../../core/db/bulk.js';
import { queuePosting } from '../../core/postings/queue.js';
import { flagProducts } from '../../core/stock/flagProducts.js';
import { recordLots } from '../../core/stock/lots.js';
import { correctedTime, moveStock } from '../../core/stock/moveStock.js';
import { findDocument, putDocument } from './documents.js';
import { flagOverlaps } from './overlaps.js';
import { progressHandler } from './progress.js';

const photoPath = (storeId, photoId) =>
  `/stores/${encodeURIComponent(storeId)}/photos/${encodeURIComponent(photoId)}`;

// The note is the authority on what was ordered: it may have changed since the device read it.
const receivedLines = (delivery, lines) => {
  const ordered = new Map(delivery.lines.map((line) => [line.productId, line]));
  const received = new Set(lines.map(({ productId }) => productId));
  const missing = delivery.lines.filter(({ productId }) => !received.has(productId));
  return [...lines, ...missing].map((line) => {
    const figures = {
      orderedQty: ordered.get(line.productId)?.orderedQty ?? '0',
      scannedQty: toPlain(line.scannedQty ?? 0),
      acceptedQty: toPlain(line.acceptedQty ?? 0),
      rejectedQty: toPlain(line.rejectedQty ?? 0),
    };
    return {
      ...ordered.get(line.productId),
      deliveryId: delivery.id,
      productId: line.productId,
      ...figures,
      reason: line.reason ?? null,
      photoId: line.photoId ?? null,
      photoUri: line.photoId ? photoPath(delivery.storeId, line.photoId) : null,
      lots: lotsReceived({ ...line, ...figures }, ordered.get(line.productId)),
      lineStatus: deliveryLineStatus(figures),
    };
  });
};

export const deliveryHandler = {
  roles: ACCESS.receiving,
  action: 'delivery.validated',
  authorOf: ({ payload }) => payload.validatedBy,
  async apply(write, item) {
    const { id, deliveryId, validatedBy, validatedAt, lines } = item.payload;
    const stored = await findDocument(write, 'deliveries', deliveryId);
    // A restored server may hear of the delivery from the ERP a little after the replay.
    if (!stored) throw new Refusal('delivery_not_found', 'No such delivery in this store', { retry: true });
    const delivery = stored.document;
    if (delivery.validationId === id) return;
    if (delivery.status === 'validated') {
      throw new Refusal('delivery_conflict', 'Another device validated this delivery first');
    }
    if (stored.removed) throw new Refusal('delivery_withdrawn', 'This delivery was withdrawn');
    checkDistinctLines(lines);
    checkLotCount(lines);
    lines.forEach(checkDeliveryLine);

    const at = correctedTime(write, item, validatedAt);
    const received = receivedLines(delivery, lines);
    const movements = deliveryMovements(write.store, received);
    await moveStock(
      write,
      movements.map((movement) => ({ ...movement, kind: 'delivery', sourceId: id, at })),
    );
    const { transfer, noteRef: reference, supplierName: party } = delivery;
    await recordLots(
      write,
      movements.map((movement) => ({ ...movement, kind: 'delivery', at, reference, party })),
    );
    // They left the sender's stock when they were sent, and never go back by themselves.
    const losses = transfer && transferLosses(received);
    await putDocument(write, 'deliveries', {
      ...delivery,
      status: 'validated',
      workers: undefined,
      validationId: id,
      validatedBy,
      validatedAt,
      lines: received,
      losses,
    });
    const document = { at, deliveryId, movements, rejections: rejectionsOf(lines), transfer, losses };
    // No ERP closes a transfer, so after a restore someone may validate it anew. Under its own id it is posted once.
    await queuePosting(write, {
      kind: 'delivery',
      id: transfer ? deliveryId : id,
      document,
      replay: item.replay,
    });
    await flagProducts(write, { code: 'transfer_short', entityType: 'delivery', entityId: id }, losses ?? []);
    await flagOverlaps(write, movements, { from: at, sourceId: id });
  },
};

export const deliveryProgressHandler = progressHandler({
  table: 'deliveries',
  roles: ACCESS.receiving,
  isOpenAt: (delivery) => delivery.status !== 'validated',
});

export const photoHandler = {
  roles: ACCESS.receiving,
  async apply(write, { payload: { id, deliveryId, productId, jpegBase64 } }) {
    await insertNew(write.trx, 'delivery_photos', {
      store_id: write.store.id,
      id,
      delivery_id: deliveryId,
      product_id: productId,
      jpeg_base64: jpegBase64,
    });
    const document = { at: write.now, movements: [], photo: { id, deliveryId, productId } };
    await queuePosting(write, { kind: 'photo', id, document });
  },
};
