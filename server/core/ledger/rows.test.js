import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foreignSale } from '../../../testing/history.js';
import { tendersOf } from '../../../testing/ledger.js';
import { createClock, startServer } from '../../../testing/server.js';
import { verifySeals } from '../seals/verify.js';

const DAY = '2026-07-14';
const COLUMNS = 'kind product_id category quantity_milli rate net_minor tax_minor discount_minor'.split(' ');

const open = async (t, ...items) => {
  const server = await startServer({ clock: createClock(`${DAY}T12:00:00Z`), listen: false, jobs: false });
  t.after(() => server.stop());
  const manager = await server.signIn('manager');
  assert.deepEqual(
    (await manager.send(items)).map(({ status, error }) => error ?? status),
    items.map(() => 'ok'),
  );
  assert.deepEqual(await verifySeals(server.services), []);
  const linesOf = async (id) => {
    const rows = server.db.selectFrom('ledger_lines').select(COLUMNS).where('entry_id', '=', id);
    return (await rows.orderBy('place').execute()).map(Object.values);
  };
  return { server, linesOf, get: async (url, query) => (await manager.get(url, query)).data };
};

const inCash = (amount) => ({ id: 'pay', method: 'cash', amount, status: 'approved' });

// 3 × 5.00 less 3.00, and 12.00 of another rate, then 2.40 off the cart: 10.80 each.
const MIXED = foreignSale('s', {
  customerId: 'customer-1',
  lines: [
    {
      productId: 'mai-101',
      category: 'Pens',
      qty: '3',
      unitPrice: '5.00',
      lineDiscount: '3.00',
      taxRate: '20',
    },
    { productId: 'repair', kind: 'service', qty: '1', unitPrice: '12.00', taxRate: '8' },
    { productId: 'crate', kind: 'deposit', qty: '1', unitPrice: '4.00', taxRate: '0' },
  ],
  cartDiscount: '2.40',
  total: '25.60',
  payments: [{ id: 'slip', method: 'card', amount: '20.00', status: 'approved' }, inCash('10.00')],
});

const takeBack = (entityType, id, total, fields) => ({
  id,
  entityType,
  entityId: id,
  payload: {
    id,
    saleId: 's',
    storeId: 'store-1',
    cashierId: 'manager',
    createdAt: `${DAY}T11:00:00Z`,
    total,
    refunds: [{ paymentId: 'pay', method: 'cash', amount: total }],
    ...fields,
  },
});

const pensBack = (id, qty, lineTotal, tax) =>
  takeBack('return', id, lineTotal, {
    reason: 'Faulty',
    lines: [{ saleLine: 0, productId: 'mai-101', qty, lineTotal, tax, taxRate: '20', restock: true }],
  });

test('a sale has a row for each line and tender, and is found by its customer', async (t) => {
  const { server, linesOf, get } = await open(t, MIXED, foreignSale('other'));
  assert.deepEqual(await linesOf('s'), [
    ['goods', 'mai-101', 'Pens', 3000, '20', 900, 180, 420],
    ['service', 'repair', null, 1000, '8', 1000, 80, 120],
    ['deposit', 'crate', null, 1000, null, 400, 0, 0],
  ]);
  assert.deepEqual(await tendersOf(server, 's'), { card: 2000, cash: 560 });
  assert.deepEqual(
    (await get('/sales', { customerId: 'customer-1' })).sales.map(({ id }) => id),
    ['s'],
  );
});

test('returns that overlap take goods, tax and discount back once, and both payouts show', async (t) => {
  const { server, linesOf, get } = await open(
    t,
    MIXED,
    pensBack('a', '2', '7.20', '1.20'),
    pensBack('b', '2', '7.20', '1.20'),
  );
  assert.deepEqual(await linesOf('a'), [['goods', 'mai-101', 'Pens', -2000, '20', -600, -120, -280]]);
  assert.deepEqual(await linesOf('b'), [['goods', 'mai-101', 'Pens', -1000, '20', -300, -60, -140]]);
  assert.deepEqual(await tendersOf(server, 'b'), { cash: -720 });

  const [{ total, tax, cash, card, refundedTwice }] = (await get('/stores/store-1/totals')).totals;
  assert.deepEqual([total, tax, cash, card, refundedTwice], ['14.80', '0.80', '-8.80', '20.00', '3.60']);
  assert.deepEqual((await get('/stores/store-1/consumer-totals', { from: DAY, to: DAY })).days[0].taxes, [
    { rate: '8', net: '10.00', tax: '0.80' },
    { rate: '20', net: '0.00', tax: '0.00' },
  ]);
});

test("the rows add up to another system's tax table, though its lines don't", async (t) => {
  const { linesOf } = await open(t, foreignSale('s', { taxes: [{ rate: '10', net: '1.82', tax: '0.18' }] }));
  assert.deepEqual(await linesOf('s'), [
    ['goods', 'mai-101', null, 1000, '0', 200, 0, 0],
    ['unallocated', null, null, 0, '10', 182, 18, 0],
    ['unallocated', null, null, 0, '0', -200, 0, 0],
  ]);
});
