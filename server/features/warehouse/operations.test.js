import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagsOf, levelOf, openApi, outcomes } from '../../../testing/api.js';
import { createTill, nextId } from '../../../testing/sales.js';
import { createClock } from '../../../testing/server.js';
import { bin, FLOOR, STORE_ID as storeId } from '../../../testing/warehouse.js';
import { getProducts, saveProducts } from '../../company/products/products.js';
import { writeStore } from '../../core/db/writeStore.js';
import { openDeliveryIds, saveDeliveries, savePickOrders } from './documents.js';

const at = '2026-07-14T08:00:00.000Z';
const A1 = bin('A-01').id;
const FLOUR = 'epi-001';

const open = async (t) => {
  const { server, manager } = await openApi(t, { clock: createClock(at) });
  const item = (entityType, payload) => ({ id: nextId('item'), entityType, entityId: payload.id, payload });
  const operation = (kind, lines, fields) =>
    item('stockOperation', {
      id: nextId('op'),
      storeId,
      kind,
      madeBy: 'manager',
      madeAt: at,
      lines,
      ...fields,
    });
  return {
    server,
    manager,
    item,
    operation,
    send: async (...items) => outcomes(await manager.send(items)),
    write: (work, id = storeId) => writeStore(server.services, id, work),
    transfersTo: async (id) =>
      (await manager.get('/deliveries', { storeId: id })).data.deliveries.filter(({ transfer }) => transfer),
    /** Stands in for a linked ERP, and gives a reader of what is queued for it. */
    linkErp: () => {
      server.services.erp.connector = { posts: ['stockOperation', 'delivery', 'pick'], reads: ['stock'] };
      return async () =>
        (
          await server.db.selectFrom('erp_postings').selectAll().orderBy('store_id').orderBy('seq').execute()
        ).map(({ reference, document }) => ({ reference, ...JSON.parse(document) }));
    },
  };
};

test('the contract’s fields alone receive, move and write off, once each, with an audit entry and a posting', async (t) => {
  const { server, operation, send, linkErp } = await open(t);
  const postings = linkErp();
  const items = [
    operation('receive', [{ productId: FLOUR, qty: 10 }]),
    operation('move', [{ productId: FLOUR, qty: '4', toLocationId: A1 }]),
    operation('writeOff', [{ productId: FLOUR, qty: '1' }], { reason: 'Dropped' }),
  ];
  const again = items.map((item) => ({ ...item, id: nextId('item') }));
  assert.deepEqual(await send(...items, ...items, ...again), Array(9).fill('ok'));
  assert.deepEqual([await levelOf(server, FLOUR), await levelOf(server, FLOUR, A1)], [45, 16]);

  const queued = await postings();
  assert.deepEqual(
    queued.map(({ reference }) => reference),
    items.map(({ payload }) => `stockOperation:${payload.id}`),
  );
  assert.deepEqual(queued[1].operation.lines, [
    { productId: FLOUR, qty: '4', fromLocationId: FLOOR.id, toLocationId: A1 },
  ]);
  assert.deepEqual(queued[2].movements, [{ productId: FLOUR, qty: '-1', locationId: FLOOR.id }]);
  const audited = await server.db
    .selectFrom('audit_entries')
    .select('user_id')
    .where('entity_id', '=', items[2].entityId)
    .execute();
  assert.equal(audited[0].user_id, 'manager');
});

test('a senseless operation is refused by its cause, and moves nothing', async (t) => {
  const { server, operation, send, transfersTo } = await open(t);
  const one = [{ productId: FLOUR, qty: 1 }];
  const first = operation('receive', one);
  assert.deepEqual(
    await send(
      first,
      operation('receive', [{ productId: FLOUR, qty: 2 }], { id: first.payload.id }),
      operation('writeOff', one),
      operation('move', one),
      operation('send', one),
      operation('send', one, { toStoreId: storeId }),
      operation('send', one, { toStoreId: 'nowhere' }),
      operation('send', [...one, { productId: 'nothing', qty: 1 }], { toStoreId: 'store-2' }),
      operation('receive', [{ productId: FLOUR, qty: 0 }]),
      operation('receive', [{ productId: FLOUR, qty: '0.0004' }]),
      operation('receive', [{ productId: FLOUR, qty: 1, toLocationId: 'store-2-a-01' }]),
    ),
    'ok id_reused write_off_needs_reason same_location send_needs_store send_needs_store store_not_found not_in_catalog quantity_invalid quantity_invalid location_unknown'.split(
      ' ',
    ),
  );
  assert.equal(await levelOf(server, FLOUR), 41);
  assert.deepEqual(await transfersTo('store-2'), []);
});

test('two stores that send to each other at once each get one delivery for each send', async (t) => {
  const { operation, send, transfersTo } = await open(t);
  const one = [{ productId: FLOUR, qty: 1 }];
  const items = Array.from({ length: 10 }, (_, n) =>
    operation('send', one, n % 2 ? { toStoreId: 'store-2' } : { storeId: 'store-2', toStoreId: storeId }),
  );
  const results = await Promise.all([...items, ...items].map((item) => send(item)));
  assert.deepEqual(results.flat(), Array(20).fill('ok'));
  assert.deepEqual([(await transfersTo(storeId)).length, (await transfersTo('store-2')).length], [5, 5]);
});

test('an ERP or a file can neither withdraw a transfer nor change it, and its arrival is posted under its own id', async (t) => {
  const { server, item, operation, send, write, transfersTo, linkErp } = await open(t);
  const postings = linkErp();
  const sent = operation('send', [{ productId: FLOUR, qty: 6, lot: 'L1' }], { toStoreId: 'store-2' });
  await send(sent);
  const [transfer] = await transfersTo('store-2');
  assert.ok(!(await openDeliveryIds(server.db, 'store-2')).includes(transfer.id));
  const changes = [
    { id: transfer.id, removed: true },
    { ...transfer, lines: [{ productId: FLOUR, orderedQty: 1 }] },
  ];
  assert.equal(await write((there) => saveDeliveries(there, changes), 'store-2'), 0);

  const lines = [{ productId: FLOUR, orderedQty: 6, scannedQty: 5, acceptedQty: 5, rejectedQty: 0 }];
  await send(
    item('delivery', {
      id: 'v1',
      storeId: 'store-2',
      deliveryId: transfer.id,
      validatedBy: 'manager',
      validatedAt: at,
      lines,
    }),
  );
  const { reference, movements, losses, transfer: origin } = (await postings())[1];
  assert.equal(reference, `receipt:${transfer.id}`);
  assert.deepEqual(origin, { fromStoreId: storeId, operationId: sent.payload.id });
  assert.deepEqual(movements, [{ productId: FLOUR, locationId: 'store-2-magasin', qty: '5', lot: 'L1' }]);
  assert.deepEqual(losses, [{ productId: FLOUR, qty: '1', reason: 'missing' }]);
});

test('a transfer finds the other store’s product by its SKU, and names and flags one that it lacks', async (t) => {
  const { server, operation, send, write, transfersTo } = await open(t);
  const product = (id, sku) => ({ id, sku, name: `Name of ${sku}`, price: '1', taxRate: '20' });
  await write((here) => saveProducts(here, [product('here', 'SAME'), product('only-here', 'OWN')]));
  await write((there) => saveProducts(there, [product('there', 'SAME')]), 'store-2');
  await send(
    operation(
      'send',
      ['here', 'only-here'].map((productId) => ({ productId, qty: 1 })),
      { toStoreId: 'store-2' },
    ),
  );
  const [{ id, lines }] = await transfersTo('store-2');
  assert.deepEqual(
    lines.map(({ productId, sentName }) => [productId, sentName]),
    [
      ['there', 'Name of SAME'],
      ['only-here', 'Name of OWN'],
    ],
  );
  assert.deepEqual(await flagsOf(server, id), ['product_unknown']);
});

test('a manager sees each count with the value of its variances, and a large loss is flagged', async (t) => {
  const { server, manager, item, operation, send, write } = await open(t);
  const flour = (await getProducts(server.db, storeId, [FLOUR])).get(FLOUR);
  await write((here) => saveProducts(here, [{ ...flour, price: '2.00' }]));
  await send(operation('receive', [{ productId: FLOUR, qty: 1400 }]));
  const count = (id, countedQty) => {
    server.clock.advance(1000);
    const now = new Date(server.clock.now()).toISOString();
    const lines = [{ productId: FLOUR, locationId: FLOOR.id, countedQty, countedAt: now }];
    return send(
      item('count', {
        id,
        storeId,
        kind: 'cycle',
        scanMode: false,
        scope: [],
        countedBy: 'manager',
        submittedAt: now,
        lines,
      }),
    );
  };
  await count('small', 1439);
  await count('large', 0);
  assert.deepEqual([await flagsOf(server, 'small'), await flagsOf(server, 'large')], [[], ['large_loss']]);

  // As the first release stored it.
  await server.db.updateTable('counts').set({ summary: null }).where('id', '=', 'small').execute();
  const { counts } = (await manager.get('/counts', { storeId })).data;
  assert.deepEqual(
    counts.map(({ id, value, discrepancyCount }) => [id, value, discrepancyCount]),
    [
      ['large', '-2878.00', 1],
      ['small', '-2.00', 1],
    ],
  );
  const [line] = (await manager.get(`/stores/${storeId}/counts/large`)).data.lines;
  assert.deepEqual([line.expectedQty, line.variance, line.value], ['1439', '-1439', '-2878.00']);

  const writeOff = operation('writeOff', [{ productId: 'epi-101', qty: 500 }], { reason: 'stolen' });
  await send(writeOff);
  assert.deepEqual(await flagsOf(server, writeOff.entityId), ['large_loss', 'stock_negative']);
});

test('a sale from the racks is flagged only once the whole store is out', async (t) => {
  const { server, item, send } = await open(t);
  const sell = async (qty) => {
    const sale = item('sale', createTill()({ lines: [{ productId: FLOUR, qty }] }));
    assert.deepEqual(await send(sale), ['ok']);
    return (await flagsOf(server, sale.entityId)).includes('stock_negative');
  };
  assert.deepEqual(
    [await sell('45'), await sell('7'), await sell('1'), await sell('1')],
    [false, false, true, false],
  );
});

test('an order with no location is picked where the stock is, and never from its own destination', async (t) => {
  const { manager, operation, send, write } = await open(t);
  const order = (id, type) => ({ id, type, lines: [{ productId: FLOUR, requestedQty: 5 }] });
  const save = (...orders) => write((here) => savePickOrders(here, orders));
  await save(order('before', 'customer'), order('refill', 'internal'));
  await send(operation('move', [{ productId: FLOUR, qty: 40, toLocationId: bin('C-02').id }]));
  await save(order('before', 'customer'), order('after', 'customer'));
  const { pickOrders } = (await manager.get('/pick-orders', { storeId })).data;
  const placeOf = (id) => pickOrders.find((each) => each.id === id).lines[0].locationId;
  assert.deepEqual(['before', 'refill', 'after'].map(placeOf), [FLOOR.id, A1, bin('C-02').id]);
});

test('a lookup gives the latest movements, and only the other stores where the user works', async (t) => {
  const { server, manager, operation, send } = await open(t);
  await send(operation('writeOff', [{ productId: FLOUR, qty: 2 }], { reason: 'damaged' }));
  const lookUp = async (client) => (await client.get(`/stores/${storeId}/stock`, { productId: FLOUR })).data;
  const { movements, otherStores } = await lookUp(manager);
  assert.deepEqual(movements[0], { locationId: FLOOR.id, qty: '-2', kind: 'writeOff', at });
  assert.deepEqual(otherStores, [{ storeId: 'store-2', name: 'Halle des Pros', quantity: '52' }]);
  assert.deepEqual((await lookUp(await server.signIn('cashier'))).otherStores, []);
});

test('a lot is traced through a transfer to its sale, in the stores where the user works', async (t) => {
  const { server, manager, item, operation, send } = await open(t);
  const lines = [{ productId: FLOUR, qty: '2', lot: 'L9' }];
  await send(
    operation('receive', lines, { storeId: 'store-2' }),
    operation('send', lines, { storeId: 'store-2', toStoreId: storeId }),
    item('sale', createTill()({ lines })),
  );
  const trace = async (client) =>
    (await client.get(`/stores/${storeId}/lots`, { lot: 'L9' })).data.lots.map(({ kind }) => kind).sort();
  assert.deepEqual(await trace(manager), ['receive', 'sale', 'send']);
  assert.deepEqual(await trace(await server.signIn('picker')), ['sale']);
});
