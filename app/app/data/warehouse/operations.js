// A device keeps one draft of each kind of stock operation:
// `{ fromLocationId?, toLocationId?, toStoreId?, reason?, lines: [{ productId, locationId?, qty, lots, since }] }`.
// A line keeps the `locationId` that it was taken from, and all lines go to the same place.
import {
  ACCESS,
  addLot,
  completeOperation,
  Decimal,
  fitLots,
  fromMilli,
  isZero,
  LIMITS,
  lotOf,
  openLots,
  operationMovements,
  operationReference,
  Refusal,
  splitByLot,
  stockKey,
  toPlain,
  usualLocations,
} from '../../../../rules/index.js';
import { readProducts } from '../catalog/index.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { stockOf } from '../stock/levels.js';
import { isRefused } from './documents.js';
import { reportInHand } from './goodsInHand.js';
import { withLocations, withProducts } from './names.js';
import { checkedMilli } from './quantities.js';

const OPERATION = 'stockOperation';
export const OPERATION_TOPICS = [OPERATION, 'catalog'];

const RECENT = 20;
const ACTIONS = {
  receive: 'stock.received',
  move: 'stock.moved',
  writeOff: 'stock.written_off',
  send: 'stock.sent',
};

const keyOf = (store, kind) => `operation.${store.id}.${kind}`;

const readDraft = async (db, store, kind) => ({
  ...usualLocations(store, kind),
  lines: [],
  ...(await readMeta(db, keyOf(store, kind))),
});

/** Replaces the draft with what `change(op, draft)` gives. */
const changeDraft = (data, kind, change) =>
  data.operateAs(ACCESS.moving, async (op) => {
    const changed = await change(op, await readDraft(op.db, op.store, kind));
    await writeMeta(op.db, keyOf(op.store, kind), changed);
    op.db.touch(OPERATION);
  });

const taken = (lines) => lines.filter(({ locationId }) => locationId);

/** Sets any of the draft's `fromLocationId`, `toLocationId`, `toStoreId` and `reason`. */
export const setOperationFields = (data, { kind, ...fields }) =>
  changeDraft(data, kind, (_op, draft) => ({ ...draft, ...fields }));

/** A move is scanned in the order that it is done: where the goods are, the goods, where they go. */
export const scanOperationLocation = (data, { kind, location }) =>
  changeDraft(data, kind, (_op, draft) => {
    const isDestination = kind === 'receive' || (kind === 'move' && draft.lines.length > 0);
    return { ...draft, [isDestination ? 'toLocationId' : 'fromLocationId']: location.id };
  });

/** Gives an item's line, new or not, the `{ qty, lots }` of `figuresOf(op, line)`, and brings it to the top. */
const changeLine = (data, { kind, productId, locationId }, figuresOf) =>
  changeDraft(data, kind, async (op, draft) => {
    const product = (await readProducts(op.db, op.store.id, [productId])).get(productId);
    if (product?.keepsStock === false || product?.kind === 'service') throw new Refusal('stock_not_kept');
    const place = { productId, locationId: locationId ?? draft.fromLocationId };
    const others = draft.lines.filter((line) => stockKey(line) !== stockKey(place));
    if (others.length >= LIMITS.linesPerDocument) throw new Refusal('too_large');
    const before = draft.lines.find((line) => !others.includes(line)) ?? {
      ...place,
      qty: '0',
      lots: [],
      since: op.now,
    };
    const line = { ...before, ...(await figuresOf(op, before)) };
    op.audit('stock.line_changed', 'product', productId, {
      kind,
      name: product?.name,
      ...place,
      qty: line.qty,
    });
    if (!isZero(line.qty)) return { ...draft, lines: [line, ...others] };
    await reportInHand(op, taken([before]));
    return { ...draft, lines: others };
  });

export const scanOperationItem = (data, { qty = '1', lot, expiry, ...item }) =>
  changeLine(data, item, async (op, line) => ({
    qty: toPlain(new Decimal(line.qty).plus(fromMilli(await checkedMilli(op, line, qty)))),
    lots: addLot(line.lots, { ...lotOf({ lot, expiry }), qty }),
  }));

/** Types a line's quantity, and its `lots` as a form has them. Zero removes the line. */
export const setOperationLine = (data, { qty, lots, ...item }) =>
  changeLine(data, item, async (op, line) => ({
    qty: fromMilli(await checkedMilli(op, line, qty)),
    lots: fitLots(lots ?? openLots(line.lots, line.qty), qty),
  }));

export const discardOperation = (data, { kind }) =>
  changeDraft(data, kind, async (op, { lines }) => {
    await reportInHand(op, taken(lines));
    if (lines.length > 0)
      op.audit('stock.discarded', OPERATION, op.newId(), { kind, lineCount: lines.length, lines });
    return null;
  });

const operationOf = (store, { lines, toLocationId, toStoreId, reason }, head) =>
  completeOperation(store, {
    ...head,
    storeId: store.id,
    reason: reason?.trim(),
    toStoreId,
    lines: lines.flatMap(({ productId, locationId: fromLocationId, qty, lots }) =>
      splitByLot({ productId, qty, fromLocationId, toLocationId }, lots),
    ),
  });

/** Moves the stock and queues the operation. Gives it, or nothing if the draft is empty, as it is at a second tap. */
export const saveOperation = async (data, { kind }) => {
  let payload;
  await changeDraft(data, kind, async (op, draft) => {
    const { lines, toStoreId } = draft;
    if (lines.length === 0) return draft;
    payload = operationOf(op.store, draft, { id: op.newId(), kind, madeBy: op.user.id, madeAt: op.now });
    await op.send({
      entityType: OPERATION,
      entityId: payload.id,
      payload,
      movements: operationMovements(payload),
    });
    await reportInHand(op, taken(lines));
    op.audit(ACTIONS[kind], OPERATION, payload.id, {
      reference: operationReference(payload),
      lineCount: lines.length,
      writeOffReason: payload.reason,
      toStoreId,
      lines: payload.lines,
    });
    return null;
  });
  return payload;
};

/** The draft, with the names of its products and locations. */
export const getOperationDraft = (data, kind) =>
  data.db.transaction(async (tx) => {
    const store = data.store();
    const draft = await readDraft(tx, store, kind);
    const located = await withLocations(tx, store.id, taken(draft.lines));
    const codes = new Map(located.map(({ locationId, locationCode }) => [locationId, locationCode]));
    const lines = draft.lines.map((line) => ({ ...line, locationCode: codes.get(line.locationId) }));
    return { ...draft, kind, lines: await withProducts(tx, store.id, lines) };
  });

/**
 * Refuses a draft that can't be saved. Gives its `lines`, and as `overdrawn` those that take more than their location
 * has on record, each with that `heldQty`.
 */
export const checkOperation = async (data, kind) => {
  const { lines, ...fields } = await getOperationDraft(data, kind);
  operationOf(data.store(), { ...fields, lines }, { kind });
  const overdrawn = [];
  for (const line of taken(lines)) {
    const levels = await stockOf(data.db, data.storeId(), line.productId);
    const heldQty = levels.find(({ locationId }) => locationId === line.locationId)?.quantity ?? '0';
    if (new Decimal(line.qty).gt(heldQty)) overdrawn.push({ ...line, heldQty });
  }
  return { lines, overdrawn };
};

/** This device's latest operations of a kind, for as long as its outbox keeps them. */
export const listOperations = async (data, kind) => {
  const rows = await data.db.all(
    `SELECT body -> '$.payload' AS payload, state, last_error FROM outbox JOIN outbox_bodies USING (position)
     WHERE entity_type = '${OPERATION}' AND store_id = ? AND state <> 'resolved' AND body ->> '$.payload.kind' = ?
     ORDER BY position DESC LIMIT ${RECENT}`,
    [data.storeId(), kind],
  );
  return rows.map(({ payload, state, last_error: error }) => {
    const operation = JSON.parse(payload);
    const unsentStatus = isRefused(error) ? 'error' : 'unsent';
    return {
      ...operation,
      reference: operationReference(operation),
      status: state === 'acknowledged' ? 'synced' : unsentStatus,
    };
  });
};

export const listOtherStores = async (data) =>
  (
    await data.db.all("SELECT store FROM store_names WHERE id <> ? ORDER BY store ->> 'name'", [
      data.storeId(),
    ])
  ).map(({ store }) => JSON.parse(store));
