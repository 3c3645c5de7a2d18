import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bareSale, toItem } from '../../testing/sales.js';
import { startServer } from '../../testing/server.js';
import { up as renameDeliveries } from '../core/db/migrations/017-delivery-postings.js';
import { writeStore } from '../core/db/writeStore.js';
import { queuePosting } from '../core/postings/queue.js';
import { setting } from '../core/setting.js';
import { connectErp } from './connect.js';
import { CONNECTORS } from './connectors/index.js';

const settings = { erpUrl: 'http://127.0.0.1:1/erp', erpUser: 'pos', erpPassword: 'secret' };

for (const [name, options, message] of [
  ['the demo', { config: settings }, /--demo/],
  [
    'no database name',
    { demo: false, config: { ...settings, erpUrl: 'http://127.0.0.1:1' } },
    /database's name/,
  ],
  ['an unknown name', { demo: false, config: { erp: 'abacus' } }, /--erp is one of: .*tryton/],
  ['no address', { demo: false, config: { erp: 'tryton' } }, /--erp tryton needs --erp-url/],
  ['no password', { demo: false, config: { ...settings, erpPassword: undefined } }, /--erp-password/],
]) {
  test(`the server does not start on an ERP with ${name}`, () =>
    assert.rejects(startServer({ ...options, listen: false, jobs: false }), { code: 'invalid', message }));
}

/** The demo's server, linked to a connector that reads nothing and posts `posts`. */
const openNotebook = async (t, posts) => {
  const heard = [];
  CONNECTORS.notebook = {
    name: 'Notebook',
    options: [setting('--erp-page <name>', 'where to write').default('first')],
    signsIn: false,
    reads: [],
    posts,
    connect: ({ erpPage }) => ({
      pull: async (link, stores) => heard.push(`${erpPage} page, ${stores.length} stores`),
      postGoods: async (postings) => heard.push(...postings.map(({ kind, reference }) => [kind, reference])),
      postMoney: async () => {},
    }),
  };
  const server = await startServer({ listen: false, jobs: false });
  t.after(() => server.stop());
  await connectErp({ ...server.services, config: { erp: 'notebook' } });
  delete CONNECTORS.notebook;
  const manager = await server.signIn('manager');
  const exchange = async (...postings) => {
    await writeStore(server.services, 'store-1', (write) => queuePosting(write, postings));
    await server.services.jobs.run('erp');
    return (await manager.get('/stores/store-1/erp')).data;
  };
  return { server, manager, heard, exchange };
};

const postingOf = (kind, movements) => ({
  kind,
  id: 'one',
  document: { at: '2026-03-02T10:00:00.000Z', movements },
});

test('a connector chosen by name gets its options and postings, and leaves here what it does not declare', async (t) => {
  const { manager, heard, exchange } = await openNotebook(t, ['sale']);
  const sale = bareSale();
  await manager.send(toItem('sale', sale));
  const { name, pending, problem } = await exchange();
  assert.deepEqual([name, pending, problem], ['Notebook', 0, null]);
  assert.deepEqual(heard, ['first page, 2 stores', ['sale', `sale:${sale.id}`]]);
});

test('a kind that the connector does not post is refused if it moved stock, and otherwise left out', async (t) => {
  const { exchange } = await openNotebook(t, []);
  const moved = [{ productId: 'pen', locationId: 'floor', qty: '-1' }];
  const { pending, failures } = await exchange(postingOf('barter', moved), postingOf('closing', []));
  assert.deepEqual(
    [pending, failures.map(({ cause }) => cause)],
    [0, [{ code: 'unknown_kind', name: 'barter' }]],
  );
});

test('a waiting posting that the release called a receipt is posted as a delivery, once', async (t) => {
  const { server, heard, exchange } = await openNotebook(t, ['receipt', 'delivery']);
  await writeStore(server.services, 'store-1', (write) => queuePosting(write, postingOf('receipt', [])));
  await renameDeliveries(server.db);
  await exchange(postingOf('delivery', []));
  assert.deepEqual(heard.slice(1), [['delivery', 'receipt:one']]);
});
