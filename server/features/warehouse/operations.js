import {
  ACCESS,
  completeOperation,
  operationMovements,
  operationReference,
  Refusal,
} from '../../../rules/index.js';
import { getProducts } from '../../company/products/products.js';
import { queuePosting } from '../../core/postings/queue.js';
import { selectInStore } from '../../core/db/bulk.js';
import { flagProducts } from '../../core/stock/flagProducts.js';
import { recordLots } from '../../core/stock/lots.js';
import { correctedTime, moveStock } from '../../core/stock/moveStock.js';
import { checkLocations } from './checkLocations.js';
import { flagLargeLoss } from './losses.js';
import { flagOverlaps } from './overlaps.js';
import { announceTransfer } from './transfers.js';

/** Whether the operation came before, under another outbox id. */
const isStored = async (write, { payload, payloadText }) => {
  const row = await selectInStore(write.trx, 'stock_operations', write.store.id)
    .select('record')
    .where('id', '=', payload.id)
    .executeTakeFirst();
  if (row && row.record !== payloadText) {
    throw new Refusal('id_reused', 'Another record already has this id', { field: 'payload.id' });
  }
  return Boolean(row);
};

const knownProducts = async (write, lines) => {
  const products = await getProducts(
    write.trx,
    write.store.id,
    lines.map(({ productId }) => productId),
  );
  const stray = lines.find(({ productId }) => !products.has(productId));
  // A restored server may get the product back a little after the replay.
  if (stray) {
    throw new Refusal('not_in_catalog', `This store has no product ${stray.productId}`, {
      field: 'payload.lines',
      retry: Boolean(write.replay),
    });
  }
  return products;
};

export const operationHandler = {
  roles: ACCESS.moving,
  action: 'stock.operation_received',
  authorOf: ({ payload }) => payload.madeBy,
  otherStores: ({ payload }) => (payload.kind === 'send' && payload.toStoreId ? [payload.toStoreId] : []),
  async apply(write, item) {
    if (await isStored(write, item)) return;
    const operation = completeOperation(write.store, item.payload);
    const { id, kind, lines } = operation;
    const movements = operationMovements(operation);
    await checkLocations(write, movements);
    const products = await knownProducts(write, lines);
    const party = kind === 'send' ? await announceTransfer(write, operation, products) : undefined;

    const at = correctedTime(write, item, operation.madeAt);
    const { belowZero } = await moveStock(
      write,
      movements.map((movement) => ({ ...movement, kind, sourceId: id, at })),
    );
    await write.trx
      .insertInto('stock_operations')
      .values({ store_id: write.store.id, id, record: item.payloadText })
      .execute();
    const reference = operationReference(operation);
    await recordLots(
      write,
      lines.map((line) => ({ ...line, kind, at, reference, party })),
    );
    const document = { at, movements, operation };
    await queuePosting(write, { kind: 'stockOperation', id, document, replay: item.replay });

    const subject = { entityType: 'stockOperation', entityId: id };
    await flagProducts(write, { ...subject, code: 'stock_negative' }, belowZero);
    if (kind === 'writeOff') await flagLargeLoss(write, subject, lines);
    if (lines[0].toLocationId)
      await flagOverlaps(
        write,
        lines.map(({ productId, toLocationId }) => ({ productId, locationId: toLocationId })),
        { from: at, sourceId: id },
      );
  },
};
