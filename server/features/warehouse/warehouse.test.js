import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagsOf } from '../../../testing/api.js';
import { bin, FLOOR, openWarehouse, STORE_ID as storeId } from '../../../testing/warehouse.js';
import { saveStore } from '../../company/stores/stores.js';
import { openDeliveryIds, saveDeliveries, savePickOrders } from './documents.js';

const at = '2026-07-14T08:00:00Z';
const A1 = bin('A-01');

const received = {
  productId: 'epi-101',
  orderedQty: 10,
  scannedQty: 10,
  acceptedQty: 6,
  rejectedQty: 4,
  reason: 'damaged',
};
const picked = { productId: 'epi-001', locationId: A1.id, pickedQty: 3 };
const counted = { productId: 'epi-002', locationId: A1.id, countedQty: 10, countedAt: at };

const PAYLOADS = {
  delivery: { deliveryId: 'bl-1001', validatedBy: 'manager', validatedAt: at, lines: [received] },
  pick: { orderId: 'cmd-1001', revision: 0, pickedBy: 'manager', confirmedAt: at, lines: [picked] },
  count: {
    kind: 'cycle',
    scanMode: false,
    scope: [A1.id],
    countedBy: 'manager',
    submittedAt: at,
    lines: [counted],
  },
};

const open = async (t) => {
  const shop = await openWarehouse(t);
  const manager = await shop.server.signIn('manager');
  let sent = 0;
  const send = async (entityType, changes) => {
    const payload = { id: entityType, storeId, ...PAYLOADS[entityType], ...changes };
    const [result] = await manager.send({
      id: `item-${(sent += 1)}`,
      entityType,
      entityId: entityType,
      payload,
    });
    return result.error?.code ?? result.status;
  };
  return { ...shop, manager, send };
};

test('the same record under a new outbox id moves stock once', async (t) => {
  const { send, stock } = await open(t);
  const before = await stock('epi-101', FLOOR);
  for (const type of ['delivery', 'pick', 'count'])
    assert.deepEqual([await send(type), await send(type)], ['ok', 'ok']);
  assert.deepEqual(
    [(await stock('epi-101', FLOOR)) - before, await stock('epi-001', A1), await stock('epi-002', A1)],
    [6, '9', '10'],
  );
});

test('the server holds each operation to its role and its rules', async (t) => {
  const { send } = await open(t);
  for (const [type, changes, code] of [
    ['delivery', { validatedBy: 'picker' }, 'forbidden'],
    ['delivery', { deliveryId: 'bl-2001' }, 'delivery_not_found'],
    ['delivery', { lines: [{ ...received, acceptedQty: 7 }] }, 'more_than_delivered'],
    ['delivery', { lines: [{ ...received, reason: null }] }, 'rejection_needs_reason'],
    ['delivery', { lines: [received, received] }, 'invalid'],
    ['pick', { pickedBy: 'counter' }, 'forbidden'],
    ['pick', { revision: 1 }, 'pick_out_of_turn'],
    ['pick', { lines: [{ ...picked, pickedQty: 6 }] }, 'more_than_requested'],
    ['pick', { lines: [{ ...picked, locationId: FLOOR.id }] }, 'pick_order_changed'],
    ['count', { countedBy: 'receiver' }, 'forbidden'],
    ['count', { lines: [{ ...counted, locationId: 'store-2-a-01' }] }, 'location_unknown'],
    ['count', { lines: [{ ...counted, countedQty: -1 }] }, 'invalid'],
  ]) {
    assert.equal(await send(type, changes), code, JSON.stringify(changes));
  }
});

test('a delivery lands in the receiving location when the store has one', async (t) => {
  const { send, stock, write } = await open(t);
  await write((w) => saveStore(w, { receivingLocationId: A1.id }));
  await send('delivery');
  assert.equal(await stock('epi-101', A1), '6');
});

test('the lists are filtered, paged, and kept to the roles and stores of the account', async (t) => {
  const { server, manager, send } = await open(t);
  await send('delivery');
  const { deliveries } = (await manager.get('/deliveries', { status: 'validated' })).data;
  assert.deepEqual(
    deliveries.map(({ noteRef, lines }) => [noteRef, lines[0].lineStatus]),
    [['BL-1001', 'partial']],
  );

  const first = (await manager.get('/pick-orders', { limit: 4 })).data;
  const rest = (await manager.get('/pick-orders', { cursor: first.cursor })).data;
  assert.equal(new Set([...first.pickOrders, ...rest.pickOrders].map(({ id }) => id)).size, 6);

  const picker = await server.signIn('picker');
  const { pickOrders } = (await picker.get('/pick-orders', { type: 'internal' })).data;
  assert.deepEqual(
    pickOrders.map(({ reference }) => reference),
    ['CMD-1003'],
  );
  assert.equal((await picker.get('/pick-orders', { storeId: 'store-2' })).status, 403);
  assert.equal((await picker.get('/deliveries')).status, 403);
});

test('announcements change nothing when repeated, and never reopen finished work', async (t) => {
  const { server, manager, send, write } = await open(t);
  const lines = [4, '1.5'].map((orderedQty) => ({ productId: 'epi-101', orderedQty }));
  const note = { id: 'new', supplierName: 'Supplier', noteRef: 'N-1', lines };
  const announce = (...rows) => write((w) => saveDeliveries(w, rows));
  assert.deepEqual([await announce(note), await announce(note)], [1, 0]);
  const [newest] = (await manager.get('/deliveries', { storeId })).data.deliveries;
  assert.deepEqual(newest.lines, [{ productId: 'epi-101', orderedQty: '5.5' }]);

  await send('delivery');
  assert.equal(
    await announce(
      { ...note, id: 'bl-1001' },
      { id: 'bl-1001', removed: true },
      { id: 'never', removed: true },
    ),
    0,
  );
  await announce({ id: 'new', removed: true });
  assert.deepEqual((await openDeliveryIds(server.db, storeId)).sort(), ['bl-1002', 'bl-1003']);
  await assert.rejects(announce({ ...note, sscc: ['12'] }), { code: 'invalid' });

  await send('pick');
  const order = { id: 'cmd-1001', type: 'customer', lines: [{ productId: 'epi-001', requestedQty: 2 }] };
  assert.equal(await write((w) => savePickOrders(w, [order])), 0);
});

for (const order of [
  ['count', 'delivery'],
  ['delivery', 'count'],
]) {
  for (const [surplus, rise, flags] of [
    [6, 12, ['maybe_counted_twice']],
    [0, 6, []],
    [4, 10, ['maybe_counted_twice']],
  ]) {
    test(`${surplus} too many counted before a delivery of 6, the ${order[0]} arriving first`, async (t) => {
      const { server, send, stock, later } = await open(t);
      const before = Number(await stock('epi-101', FLOOR));
      const line = {
        productId: 'epi-101',
        locationId: FLOOR.id,
        countedQty: before + surplus,
        countedAt: at,
      };
      later();
      const changes = { count: { lines: [line] }, delivery: { validatedAt: '2026-07-14T08:01:00Z' } };
      for (const type of [...order, ...order]) assert.equal(await send(type, changes[type]), 'ok');
      assert.equal((await stock('epi-101', FLOOR)) - before, rise);
      assert.deepEqual(await flagsOf(server, 'delivery'), flags);
    });
  }
}

test('18 counted against 12 in a bin, then a delivery of 6: both stand, and a recount is asked for', async (t) => {
  const { server, send, stock, later } = await open(t);
  const before = Number(await stock('epi-002', FLOOR));
  await send('count', { lines: [{ ...counted, countedQty: 18 }] });
  later();
  await send('delivery', {
    validatedAt: '2026-07-14T08:01:00Z',
    lines: [{ ...received, productId: 'epi-002' }],
  });
  assert.deepEqual([await stock('epi-002', A1), (await stock('epi-002', FLOOR)) - before], ['18', 6]);
  assert.deepEqual(await flagsOf(server, 'delivery'), ['maybe_counted_twice']);
});

test('a pick whose takes exceed its line is refused', async (t) => {
  const { send, stock } = await open(t);
  assert.equal(await send('pick', { earlierTakes: [{ line: 0, qty: 9, at }] }), 'invalid');
  assert.equal(await stock('epi-001', A1), '12');
});

test('goods of an internal order that are counted at its destination before Confirm ask for a recount', async (t) => {
  const { server, send, stock, later } = await open(t);
  const countedQty = Number(await stock('epi-005', FLOOR)) + 6;
  later();
  later();
  const countedAt = '2026-07-14T08:01:00Z';
  await send('count', { lines: [{ productId: 'epi-005', locationId: FLOOR.id, countedQty, countedAt }] });
  const lines = [{ productId: 'epi-005', locationId: bin('A-02').id, pickedQty: 6, pickedAt: at }];
  await send('pick', { orderId: 'cmd-1003', confirmedAt: '2026-07-14T08:02:00Z', lines });
  assert.equal(await stock('epi-005', FLOOR), String(countedQty + 6));
  assert.deepEqual(await flagsOf(server, 'pick'), ['maybe_counted_twice']);
});
