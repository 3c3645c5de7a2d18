import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagsStarting } from '../../../testing/cardShop.js';
import { foreignSale } from '../../../testing/history.js';
import { approveAs, createTill, toItem } from '../../../testing/sales.js';
import { createClock, startServer } from '../../../testing/server.js';

const open = async (t, username = 'cashier') => {
  const server = await startServer({
    clock: createClock('2026-11-01T10:00:00Z'),
    listen: false,
    jobs: false,
  });
  t.after(() => server.stop());
  const client = await server.signIn(username);
  return {
    server,
    client,
    outcomes: async (...items) =>
      (await client.send(items.flat())).map(({ status, error }) => error?.code ?? status),
    restocked: async () => {
      const rows = await server.db
        .selectFrom('stock_movements')
        .selectAll()
        .where('kind', 'in', ['cancellation', 'return'])
        .execute();
      return rows.map((row) => `${row.store_id} ${row.qty_milli}`);
    },
  };
};

const cancellation = (id, saleId, fields) => ({
  id,
  entityType: 'cancellation',
  entityId: saleId,
  payload: {
    saleId,
    cancelReason: 'Mistake',
    cancelledBy: 'manager',
    createdAt: '2026-07-14T10:05:00Z',
    ...fields,
  },
});

const cashBack = (amount) => [{ paymentId: 'pay-s', method: 'cash', amount }];

test('the four fields of the contract cancel a sale; the rest is worked out and flagged', async (t) => {
  const { server, client, outcomes, restocked } = await open(t, 'manager');
  const sale = foreignSale('s', { storeId: 'store-2', cashierId: 'manager', total: '2.40' });
  assert.deepEqual(await outcomes(sale, cancellation('c1', 's'), cancellation('again', 's')), [
    'ok',
    'ok',
    'ok',
  ]);

  const [listed] = (await client.get('/sales')).data.sales;
  assert.deepEqual(
    [listed.status, listed.cancelReason, listed.cancelledBy],
    ['cancelled', 'Mistake', 'manager'],
  );
  assert.deepEqual(
    listed.cancellations.map(({ refunds }) => refunds[0].amount),
    ['2.40'],
  );
  assert.deepEqual(await restocked(), ['store-2 1000']);
  assert.deepEqual(await flagsStarting(server, 'approval', 'cancelled', 'refund'), ['approval_missing']);
});

test('a second cancellation that names no payout is kept, for nothing', async (t) => {
  const { server, client, outcomes, restocked } = await open(t);
  assert.deepEqual(
    await outcomes(
      foreignSale('s'),
      cancellation('c1', 's'),
      cancellation('c2', 's', { cancelReason: 'Other' }),
    ),
    ['ok', 'ok', 'ok'],
  );
  const [{ cancellations }] = (await client.get('/sales')).data.sales;
  assert.deepEqual(
    cancellations.map(({ total }) => total),
    ['2.00', '0.00'],
  );
  assert.deepEqual(await restocked(), ['store-1 1000']);
  assert.deepEqual(await flagsStarting(server, 'cancelled'), ['cancelled_twice']);
});

test('the refund of a card that was charged is held for a manager without a sound approval, or on a replay', async (t) => {
  const { server, client, outcomes } = await open(t);
  const sell = createTill();
  const statusAfter = async (saleId, { pin, replay }) => {
    const payment = { id: `card-${saleId}`, method: 'card', amount: '2.00', status: 'approved' };
    await client.post('/payments/card', { id: payment.id, amount: payment.amount });
    const sale = sell({ id: saleId, createdAt: '2026-07-14T10:00:00Z', payments: [payment] });
    const approval = await approveAs(
      client,
      { action: 'sale.cancel', entityId: saleId, amount: '2.00' },
      { pin },
    );
    await outcomes(toItem('sale', sale), {
      ...cancellation(`cancel-${saleId}`, saleId, { approval }),
      replay,
    });
    const requests = server.db.selectFrom('refund_requests').select('status').where('sale_id', '=', saleId);
    return (await requests.executeTakeFirst()).status;
  };
  assert.equal(await statusAfter('sound', {}), 'open');
  assert.equal(await statusAfter('wrong-pin', { pin: '000000' }), 'held');
  assert.equal(await statusAfter('replayed', { replay: true }), 'held');
});

test('a cancellation ahead of its sale may be retried, and passes once the sale is there', async (t) => {
  const { client, outcomes } = await open(t);
  const [{ error }] = await client.send(cancellation('c', 's'));
  assert.deepEqual([error.code, error.retry], ['sale_not_received', true]);
  assert.deepEqual(await outcomes(foreignSale('s'), cancellation('c', 's')), ['ok', 'ok']);
});

test('it goes by the business day of the store, across midnight and both clock changes', async (t) => {
  const { outcomes } = await open(t);
  const cases = [
    ['2026-07-14T21:50:00Z', '2026-07-14T21:59:59Z', 'ok'],
    ['2026-07-14T21:50:00Z', '2026-07-14T22:30:00Z', 'cancel_too_late'],
    ['2026-03-28T23:00:00Z', '2026-03-29T21:59:00Z', 'ok'],
    ['2026-03-28T23:00:00Z', '2026-03-29T22:00:00Z', 'cancel_too_late'],
    ['2026-10-24T22:00:00Z', '2026-10-25T22:59:00Z', 'ok'],
    ['2026-10-24T22:00:00Z', '2026-10-25T23:00:00Z', 'cancel_too_late'],
  ];
  for (const [n, [soldAt, createdAt, outcome]] of cases.entries()) {
    assert.deepEqual(
      await outcomes(
        foreignSale(`s${n}`, { createdAt: soldAt }),
        cancellation(`c${n}`, `s${n}`, { createdAt }),
      ),
      ['ok', outcome],
      createdAt,
    );
  }
});

test('a late cancellation that was paid out is stored and flagged', async (t) => {
  const { server, outcomes, restocked } = await open(t);
  const late = cancellation('c', 's', { createdAt: '2026-07-15T10:00:00Z', refunds: cashBack('2.00') });
  assert.deepEqual(await outcomes(foreignSale('s'), late), ['ok', 'ok']);
  assert.deepEqual(await flagsStarting(server, 'cancelled'), ['cancelled_late']);
  assert.deepEqual(await restocked(), ['store-1 1000']);
});

const line = { saleLine: 0, productId: 'mai-101', qty: '1', lineTotal: '2.00', restock: true };
const DOUBTFUL_RETURNS = [
  [
    'for too much money',
    { total: '9.00', refunds: cashBack('9.00') },
    'refund_amount_wrong',
    ['store-1 1000'],
  ],
  [
    'to a tender that never paid',
    { refunds: [{ paymentId: 'x', method: 'voucher', amount: '2.00' }] },
    'refund_exceeds_tender',
    ['store-1 1000'],
  ],
  ['of more than was sold', { lines: [{ ...line, qty: '3' }] }, 'over_return', ['store-1 1000']],
  ['of a line that the sale lacks', { lines: [{ ...line, saleLine: 4 }] }, 'over_return', []],
];
for (const [name, fields, code, stock] of DOUBTFUL_RETURNS) {
  test(`a return ${name} is stored and flagged`, async (t) => {
    const { server, outcomes, restocked } = await open(t);
    const { storeId, cashierId, createdAt } = foreignSale('s').payload;
    const payload = {
      id: 'r',
      saleId: 's',
      storeId,
      cashierId,
      createdAt,
      reason: 'x',
      total: '2.00',
      refunds: cashBack('2.00'),
      lines: [line],
      ...fields,
    };
    assert.deepEqual(
      await outcomes(foreignSale('s'), { id: 'r', entityType: 'return', entityId: 's', payload }),
      ['ok', 'ok'],
    );
    assert.deepEqual(await flagsStarting(server, 'refund', 'over'), [code]);
    assert.deepEqual(await restocked(), stock);
  });
}

test('only those who may use the history can cancel, and only in their own store', async (t) => {
  const { server, outcomes } = await open(t);
  await (
    await server.signIn('manager')
  ).send(foreignSale('far', { storeId: 'store-2', cashierId: 'manager' }));
  const items = [
    foreignSale('s'),
    cancellation('c1', 's', { cancelledBy: 'picker' }),
    cancellation('c2', 'far'),
  ];
  assert.deepEqual(await outcomes(items), ['ok', 'forbidden', 'forbidden']);
});
