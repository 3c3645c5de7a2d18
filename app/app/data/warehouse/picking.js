import {
  ACCESS,
  addLot,
  applyPick,
  checkPickedQty,
  Decimal,
  fitLots,
  lotOf,
  openLots,
  pickMovements,
  Refusal,
  retake,
  stockKey,
} from '../../../../rules/index.js';
import { stockOf } from '../stock/levels.js';
import { announceProgress, bareDocument, dropDraft, PICK, putDocuments, readDocument } from './documents.js';
import { reportInHand } from './goodsInHand.js';
import { isPickable, readRun } from './pickOrders.js';
import { checkedMilli } from './quantities.js';

const withOrder = (data, orderId, work) =>
  data.operateAs(ACCESS.picking, async (op) => {
    const order = await readDocument(op.db, op.store.id, PICK, orderId);
    if (!order) throw new Refusal('pick_order_not_found');
    return work(op, order, await readRun(op.db, op.store.id, order));
  });

// A refusal rolls the start back, so a wrong first scan leaves the order open.
const changeRun = (data, orderId, work) =>
  withOrder(data, orderId, async (op, order, run) => {
    if (!isPickable(order)) throw new Refusal('pick_order_closed');
    if (order.status !== 'in_progress') {
      await putDocuments(op.db, { storeId: op.store.id, kind: PICK, source: 'draft' }, [bareDocument(order)]);
      await announceProgress(op, PICK, order, 'started');
      op.audit('pick.started', PICK, orderId, { reference: order.reference, revision: order.revision });
    }
    op.db.touch(PICK);
    return work(op, order, run);
  });

const savePlace = (op, order, { atLocationId, line, chosen = false }) =>
  op.db.run('INSERT OR REPLACE INTO pick_places VALUES (?, ?, ?, ?, ?)', [
    op.store.id,
    order.id,
    atLocationId,
    stockKey(line),
    Number(chosen),
  ]);

const closeRun = async (op, orderId) => {
  for (const table of ['pick_lines', 'pick_places']) {
    await op.db.run(`DELETE FROM ${table} WHERE store_id = ? AND order_id = ?`, [op.store.id, orderId]);
  }
  await dropDraft(op, PICK, orderId);
};

const findLine = (lines, wanted) => lines.find((line) => stockKey(line) === stockKey(wanted));

// The books may be wrong, so a picker who `insists` is believed. They are asked once, as the line passes the stock.
const checkHeld = async (op, line, qty) => {
  const held = findLine(await stockOf(op.db, op.store.id, line.productId), line)?.quantity ?? '0';
  const passes = (picked) => new Decimal(picked).gt(0) && new Decimal(picked).gt(held);
  if (passes(qty) && !passes(line.roundQty)) {
    throw new Refusal('more_than_held', 'More than the location holds', {
      location: line.locationCode,
      held,
      qty,
    });
  }
};

/** Reports the goods that go back on the shelf when each of `lines` is lowered to `qty`. */
const reportPutBack = (op, lines, qty) =>
  reportInHand(
    op,
    lines.flatMap((line) => {
      const kept = retake(line.takes, qty, op.now);
      const firstUndone = line.takes.find((take, index) => !new Decimal(take.qty).eq(kept[index]?.qty ?? 0));
      return firstUndone ? { ...line, since: firstUndone.at } : [];
    }),
  );

const saveRoundQty = async (op, order, line, { qty, lots, insists }) => {
  await checkedMilli(op, { productId: line.productId, askedQty: line.requestedQty }, qty);
  checkPickedQty(findLine(order.lines, line), qty);
  if (!insists) await checkHeld(op, line, qty);
  await reportPutBack(op, [line], qty);
  await op.db.run('INSERT OR REPLACE INTO pick_lines VALUES (?, ?, ?, ?, ?, ?)', [
    op.store.id,
    order.id,
    line.productId,
    line.locationId,
    JSON.stringify(retake(line.takes, qty, op.now)),
    JSON.stringify(fitLots(lots, qty)),
  ]);
  await savePlace(op, order, { atLocationId: line.locationId, line });
};

const figuresOf = ({ lines }) =>
  lines.map(({ productId, locationId, roundQty, takes, roundLots }) => ({
    productId,
    locationId,
    pickedQty: roundQty,
    pickedAt: takes.at(-1)?.at,
    lots: roundLots,
  }));

const earlierTakesOf = ({ lines }) =>
  lines.flatMap(({ takes }, line) => takes.slice(0, -1).map((take) => ({ line, ...take })));

/** Opens a run. Any scan does so too, which leaves this for picking the rest of a partial order. */
export const startPick = (data, { orderId }) => changeRun(data, orderId, () => {});

/** Makes a line the next one, to skip ahead or to correct it. Its location must be scanned, unless the picker is there. */
export const chooseLine = (data, { orderId, ...line }) =>
  changeRun(data, orderId, (op, order, { atLocationId }) =>
    savePlace(op, order, {
      atLocationId: line.locationId === atLocationId ? atLocationId : null,
      line,
      chosen: true,
    }),
  );

const leavePlace = (data, orderId) =>
  withOrder(data, orderId, (op) => {
    op.db.touch(PICK);
    return op.db.run('UPDATE pick_places SET at_location_id = NULL WHERE store_id = ? AND order_id = ?', [
      op.store.id,
      orderId,
    ]);
  });

/** Accepts the current line's location and no other. Whoever scans another has left the last one all the same. */
export const scanPickLocation = async (data, { orderId, location }) => {
  await leavePlace(data, orderId);
  await changeRun(data, orderId, (op, order, { current }) => {
    if (!current) throw new Refusal('nothing_to_pick');
    if (location.id !== current.locationId) {
      throw new Refusal('wrong_location', 'Wrong location', {
        scanned: location.code,
        location: current.locationCode,
      });
    }
    return savePlace(op, order, { atLocationId: location.id, line: current, chosen: true });
  });
};

const whyNotPicked = (current, atLocationId) => {
  if (!current) return new Refusal('nothing_to_pick');
  const details = { location: current.locationCode };
  return current.locationId === atLocationId
    ? new Refusal('item_not_on_run', 'Not to be picked here', details)
    : new Refusal('location_first', 'Scan the location first', details);
};

/** Picks `qty` more of an item, at the location that was scanned last. */
export const scanPickItem = (data, { orderId, productId, qty = '1', insists, ...label }) =>
  changeRun(data, orderId, async (op, order, { lines, current, atLocationId }) => {
    const scanned = { productId, locationId: atLocationId };
    const line = findLine(lines, scanned);
    if (!line) throw whyNotPicked(current, atLocationId);
    const lots = addLot(line.roundLots, { ...lotOf(label), qty });
    await saveRoundQty(op, order, line, {
      qty: new Decimal(line.roundQty).plus(qty).toFixed(),
      lots,
      insists,
    });
    op.audit('pick.item_scanned', PICK, orderId, {
      reference: order.reference,
      ...scanned,
      qty,
      ...lotOf(label),
    });
  });

/** Replaces what this run picked of a line. `lots` are as a form has them. */
export const setPickedQty = (data, { orderId, qty, lots, insists, ...wanted }) =>
  changeRun(data, orderId, async (op, order, { lines, atLocationId }) => {
    const line = findLine(lines, wanted);
    if (!line) throw new Refusal('pick_order_changed');
    if (line.locationId !== atLocationId) {
      throw new Refusal('location_first', 'Scan the location first', { location: line.locationCode });
    }
    await saveRoundQty(op, order, line, {
      qty,
      lots: lots ?? openLots(line.roundLots, line.roundQty),
      insists,
    });
    op.audit('pick.line_changed', PICK, orderId, { reference: order.reference, ...wanted, qty });
  });

export const discardPick = (data, { orderId }) =>
  withOrder(data, orderId, async (op, order, run) => {
    if (order.status !== 'in_progress') return;
    await closeRun(op, orderId);
    await announceProgress(op, PICK, order, 'abandoned');
    await reportPutBack(op, run.lines, '0');
    op.audit('pick.discarded', PICK, orderId, { reference: order.reference, lines: figuresOf(run) });
  });

/** Closes the run as completed or partial, moves the stock and queues the result. A second call does nothing. */
export const confirmPick = (data, { orderId }) =>
  withOrder(data, orderId, async (op, order, run) => {
    if (!['open', 'in_progress'].includes(order.status)) return;
    const { reference, revision } = order;
    const lines = figuresOf(run);
    const after = { ...applyPick(bareDocument(order), lines), confirmedAt: op.now };

    const itemId = await op.send({
      entityType: PICK,
      entityId: orderId,
      payload: {
        id: op.newId(),
        orderId,
        storeId: op.store.id,
        reference,
        revision,
        pickedBy: op.user.id,
        confirmedAt: op.now,
        lines,
        earlierTakes: earlierTakesOf(run),
      },
      // If another device picked this order first, its movements are in the stock already and the server refuses ours.
      movements: order.overtaken ? [] : pickMovements(op.store, order, lines),
    });
    await closeRun(op, orderId);
    await putDocuments(op.db, { storeId: op.store.id, kind: PICK, source: 'sent', itemId }, [
      { ...after, overtaken: order.overtaken },
    ]);
    op.audit('pick.confirmed', PICK, orderId, { reference, status: after.status });
  });
