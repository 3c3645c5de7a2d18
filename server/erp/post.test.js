import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeTill } from '../../app/app/data/cashUp/operations.js';
import { sum } from '../../rules/index.js';
import { openApi } from '../../testing/api.js';
import { bareSale, createTill, toItem } from '../../testing/sales.js';
import { startTill } from '../../testing/till.js';
import { refused, unavailable } from './errors.js';
import { mergeEntries } from './merge.js';

/** Links `server` to an ERP that notes each document. `before(postings)` may stall or throw. */
const link = (server, declared) => {
  const erp = { documents: [], closings: [], attempts: 0, before: () => {} };
  server.services.erp.connector = {
    name: 'Notebook',
    reads: [],
    posts: ['sale', 'cancellation', 'closing'],
    merges: 1000,
    postGoods: async (postings) => {
      erp.attempts += 1;
      await erp.before(postings);
      if (postings[0].kind === 'closing') erp.closings.push(postings[0].document);
      else erp.documents.push(...mergeEntries(postings));
    },
    postMoney: async () => {},
    ...declared,
  };
  return Object.assign(erp, { exchange: () => server.services.jobs.run('erp') });
};

const open = async (t, declared) => {
  const { server, manager } = await openApi(t, { config: { logLevel: 'silent' } });
  return {
    erp: link(server, declared),
    manager,
    send: (sales) => manager.send(sales.map((sale) => toItem('sale', sale, { storeId: sale.storeId }))),
    status: async (storeId = 'store-1') => (await manager.get(`/stores/${storeId}/erp`)).data,
  };
};

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const sizes = ({ documents }) => documents.map(({ postings }) => postings.length);
const inOtherStore = () => bareSale({ storeId: 'store-2', cashierId: 'manager' });

test('a few sales each get a document of their own', async (t) => {
  const { erp, send } = await open(t);
  const sell = createTill();
  await send(times(5, () => sell()));
  await erp.exchange();
  assert.deepEqual(sizes(erp), [1, 1, 1, 1, 1]);
});

test("a backlog is summed by product for each till's session, but for a named customer's sale", async (t) => {
  const { erp, send } = await open(t);
  const tills = [createTill(), createTill('second-till')];
  const lines = [
    { productId: 'mai-101', unitPrice: '1.99', qty: '3', taxRate: '20' },
    { productId: 'mai-102', unitPrice: '0.35', taxRate: '5.5' },
  ];
  const sales = times(60, (index) => tills[index % 2]({ lines, cartDiscount: '0.10' }));
  await send([...sales, tills[0]({ customerId: 'someone' })]);
  await erp.exchange();

  assert.deepEqual(sizes(erp), [30, 30, 1]);
  const [{ total, tenders, taxes, lines: merged, movements }] = erp.documents;
  assert.deepEqual([total, tenders], ['186.60', { cash: '186.60' }]);
  const thirtyTimes = (amount) => sum(times(30, () => amount)).toFixed(2);
  assert.deepEqual(
    taxes,
    sales[0].taxes.map(({ rate, net, tax }) => ({ rate, net: thirtyTimes(net), tax: thirtyTimes(tax) })),
  );
  assert.deepEqual(
    [merged.map(({ qty }) => qty), movements.map(({ qty }) => qty)],
    [
      ['90', '30'],
      ['-90', '-30'],
    ],
  );
});

test('one refused sale of a backlog is found by halves, and the others pass', async (t) => {
  const { erp, send, status } = await open(t);
  const sell = createTill();
  const sales = times(64, () => sell());
  erp.before = (postings) => {
    if (postings.some(({ document }) => document.record.id === sales[40].id)) throw refused('No');
  };
  await send(sales);
  await erp.exchange();
  const { pending, failures } = await status();
  assert.deepEqual([pending, failures.map(({ reference }) => reference)], [0, [`sale:${sales[40].id}`]]);
  assert.deepEqual([Number(sum(sizes(erp))), erp.attempts], [63, 13]);
});

test("a store that gets no answer holds up neither another store's sales nor its stock", async (t) => {
  const read = [];
  const { erp, send, status } = await open(t, {
    reads: ['stock'],
    pullStock: async ({ doubtful }) => read.push(...doubtful.map((row) => row.store_id)),
  });
  erp.before = ([{ store }]) => {
    if (store.id === 'store-1') throw unavailable('a lock');
  };
  await send([bareSale(), inOtherStore()]);
  await erp.exchange();
  assert.deepEqual([(await status()).pending, (await status('store-2')).pending, read], [1, 0, ['store-2']]);
});

test("while one store's request hangs, a sale that another makes is posted", async (t) => {
  const { erp, send } = await open(t, { storesAtOnce: 2 });
  let answer;
  erp.before = async ([{ store }]) => {
    if (store.id === 'store-2') return void setImmediate(answer);
    const answered = new Promise((resolve) => (answer = resolve));
    await send([inOtherStore()]);
    await answered;
  };
  await send([bareSale()]);
  await erp.exchange();
  assert.deepEqual(
    erp.documents.map(({ store }) => store.id),
    ['store-2', 'store-1'],
  );
});

test('a sale is posted in the middle of a long catalog', async (t) => {
  const { erp, send } = await open(t, {
    reads: ['products'],
    pullProducts: async ({ save }) => {
      await send([bareSale()]);
      await save([]);
      return { cursor: sizes(erp), complete: false };
    },
    pull: async () => erp.documents.push({ postings: [] }),
  });
  await erp.exchange();
  assert.deepEqual(sizes(erp), [1, 0]);
});

test('a sale that is cancelled twice is reversed once, and the second payout is named', async (t) => {
  const { erp, send, manager } = await open(t);
  const sale = createTill()({ lines: [{ productId: 'mai-101', unitPrice: '2.40', taxRate: '20' }] });
  await send([sale]);
  for (const id of ['first', 'second']) {
    const refunds = [{ paymentId: sale.payments[0].id, method: 'cash', amount: '2.40' }];
    const { createdAt, total, taxes } = sale;
    const why = { cancelReason: 'Mistake', cancelledBy: 'manager' };
    await manager.send(
      toItem('cancellation', { id, saleId: sale.id, createdAt, total, taxes, refunds, ...why }),
    );
  }
  await erp.exchange();
  assert.deepEqual(
    erp.documents.map(({ taxes, tenders, refundedTwice }) => [taxes, tenders.cash, refundedTwice]),
    [
      [[{ rate: '20', net: '2.00', tax: '0.40' }], '2.40', '0.00'],
      [[{ rate: '20', net: '-2.00', tax: '-0.40' }], '-2.40', '0.00'],
      [[], '-2.40', '2.40'],
    ],
  );
});

test("a closing waits for its session's refused sale, and then lists it", async (t) => {
  const till = await startTill(t);
  const erp = link(till.server);
  await till.add('mai-101');
  const { sale } = await till.cart.payCash('5');
  await closeTill(till.device.data, { tillSessionId: sale.tillSessionId, counted: sale.total });
  await till.device.data.sync.once();
  erp.before = ([{ kind }]) => {
    if (kind === 'sale') throw refused('No');
  };
  await erp.exchange();
  assert.deepEqual(erp.closings, []);

  erp.before = () => {};
  await (await till.server.signIn('manager')).post('/stores/store-1/erp/retry', {});
  await erp.exchange();
  assert.deepEqual(
    erp.closings.map(({ closing, entryReferences }) => [closing.total, entryReferences]),
    [[sale.total, [`sale:${sale.id}`]]],
  );
});

test('a closing that overtook its sale goes by itself once that arrives', async (t) => {
  const till = await startTill(t);
  const erp = link(till.server);
  await till.add('mai-101');
  const { sale } = await till.cart.payCash('5');
  const closing = await closeTill(till.device.data, { tillSessionId: sale.tillSessionId, counted: '0' });
  const manager = await till.server.signIn('manager');
  await manager.send(toItem('till_closing', closing));
  await erp.exchange();
  const { failures } = (await manager.get('/stores/store-1/erp')).data;
  assert.deepEqual(failures[0].cause, { code: 'sales_awaited' });
  await till.device.data.sync.once();
  await erp.exchange();
  assert.equal(erp.closings.length, 1);
});
