import { Decimal, QUANTITY_PLACES, toPlain } from '../decimal.js';
import { sha256Hex } from '../digest.js';
import { Refusal } from '../Refusal.js';
import { lotOf } from './lots.js';
import { receivingLocationOf } from './receiving.js';

/** Whether each kind of stock operation `takes` goods from a location, and `puts` them in one. */
export const OPERATIONS = Object.freeze({
  receive: { takes: false, puts: true },
  move: { takes: true, puts: true },
  writeOff: { takes: true, puts: false },
  send: { takes: true, puts: false },
});
export const OPERATION_KINDS = Object.freeze(Object.keys(OPERATIONS));

/** The reasons that the app offers and translates. Any other text is a reason too. */
export const WRITE_OFF_REASONS = Object.freeze(['damaged', 'expired', 'stolen', 'own_use']);

export const usualLocations = (store, kind) => ({
  ...(OPERATIONS[kind].takes && { fromLocationId: store.salesLocationId }),
  ...(OPERATIONS[kind].puts && {
    toLocationId: kind === 'receive' ? receivingLocationOf(store) : store.salesLocationId,
  }),
});

const completeLine = (usual, line) => {
  const { productId } = line;
  const qty = new Decimal(toPlain(line.qty));
  if (qty.eq(0) || !qty.eq(qty.round(QUANTITY_PLACES))) {
    const message = `A quantity must be above zero, with ${QUANTITY_PLACES} decimals at most`;
    throw new Refusal('quantity_invalid', message, { field: 'payload.lines', productId });
  }
  const places = Object.fromEntries(Object.entries(usual).map(([end, id]) => [end, line[end] ?? id]));
  if (places.fromLocationId === places.toLocationId) {
    throw new Refusal('same_location', 'A move needs two different locations', {
      field: 'payload.lines',
      productId,
    });
  }
  return { productId, qty: toPlain(qty), ...places, ...lotOf(line) };
};

/** An operation with the usual locations filled in, and only the fields that its kind uses. Refuses a senseless one. */
export const completeOperation = (store, { id, storeId, kind, madeBy, madeAt, reason, toStoreId, lines }) => {
  if (kind === 'writeOff' && !reason) {
    throw new Refusal('write_off_needs_reason', 'A write-off needs a reason', { field: 'payload.reason' });
  }
  if (kind === 'send' && (!toStoreId || toStoreId === storeId)) {
    throw new Refusal('send_needs_store', 'Name another store to send to', { field: 'payload.toStoreId' });
  }
  const usual = usualLocations(store, kind);
  return {
    id,
    storeId,
    kind,
    madeBy,
    madeAt,
    ...(reason && { reason }),
    ...(kind === 'send' && { toStoreId }),
    lines: lines.map((line) => completeLine(usual, line)),
  };
};

/** The signed movements of a completed operation. */
export const operationMovements = ({ lines }) =>
  lines.flatMap(({ fromLocationId, toLocationId, ...goods }) => [
    ...(fromLocationId
      ? [{ ...goods, locationId: fromLocationId, qty: toPlain(new Decimal(goods.qty).neg()) }]
      : []),
    ...(toLocationId ? [{ ...goods, locationId: toLocationId }] : []),
  ]);

const digestOf = ({ storeId, id }) => sha256Hex(JSON.stringify([storeId, id]));

/** What people call an operation. A device works it out offline, to print it on the note that travels with the goods. */
export const operationReference = (operation) =>
  `${operation.kind === 'send' ? 'TR' : 'OP'}-${digestOf(operation).slice(0, 8).toUpperCase()}`;

/** The id of the delivery that a `send` becomes: the same after a restore, so that its validation finds it again. */
export const transferIdOf = (operation) => `transfer-${digestOf(operation).slice(0, 24)}`;
