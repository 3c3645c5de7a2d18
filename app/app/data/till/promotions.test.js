import assert from 'node:assert/strict';
import { test } from 'node:test';
import { businessDay, DAY_MS, receiptDocument } from '../../../../rules/index.js';
import { startTill } from '../../../../testing/till.js';

const [NOUGAT, PEN] = ['off-004', 'mai-101'];
const PENS = { name: 'Pens', kind: 'percent', percent: '20', productIds: [PEN] };

const openTill = async (t) => {
  const till = await startTill(t);
  const manager = await till.server.signIn('manager');
  const versions = new Map();
  const sync = async () => {
    await till.device.data.sync.once();
    // The cart hears of it, reads, and is priced again in a turn of its own.
    await till.cart.resume(till.now().cart.id).then(() => new Promise((resolve) => setTimeout(resolve)));
  };
  return Object.assign(till, {
    total: () => till.now().priced.total,
    save: async (path, body) => {
      const [url, version] = [`/stores/store-1/${path}`, versions.get(path)];
      const saved = await till.server.request({
        method: 'PUT',
        url,
        token: manager.token,
        body: { ...body, version },
      });
      assert.equal(saved.status, 200);
      versions.set(path, saved.data.version);
      await sync();
    },
    remove: async (path) => {
      const { status } = await manager.post(`/stores/store-1/${path}/remove`, {
        version: versions.get(path),
      });
      assert.equal(status, 200);
      await sync();
    },
    park: async () => {
      const { id } = till.now().cart;
      await till.cart.park();
      return id;
    },
  });
};

test('each kind of promotion and a markdown key sell with no PIN and no flag, and the receipt names them', async (t) => {
  const till = await startTill(t);
  for (const id of ['off-003', 'off-001', 'off-002', NOUGAT, 'off-007']) await till.add(id);
  await till.add('off-005', { qty: '12' });
  await till.add('off-006', { qty: '2' });
  await till.add(PEN);
  await till.cart.markDown(till.now().markedId, 'short-date');
  assert.equal(till.now().toApprove, null);

  const { sale } = await till.cart.payCash('50');
  assert.equal(sale.total, '41.00');
  const { blocks } = receiptDocument({
    kind: 'sale',
    record: sale,
    store: till.device.data.store(),
    language: 'fr',
  });
  const valuesOf = (label) => blocks.filter((block) => block.label === label).map(({ value }) => value);
  assert.deepEqual(valuesOf('Tisanes : 3 pour 2'), ['-0,33 €', '-1,00 €', '-0,67 €']);
  assert.deepEqual(valuesOf('Date courte'), ['-0,60 €']);
  assert.deepEqual(valuesOf('Total des économies'), ['7,20 €']);
  assert.deepEqual(await till.synced('flags'), []);
  assert.ok((await till.audited()).includes('cart.marked_down'));
});

test('a promotion that begins reaches the open cart, and one that ends leaves it only after the sale', async (t) => {
  const till = await openTill(t);
  await till.add(PEN);
  await till.save('promotions/pens', PENS);
  assert.equal(till.total(), '1.60');
  await till.save('promotions/pens', { ...PENS, percent: '10' });
  await till.remove('promotions/pens');
  await till.restart();
  await till.add(PEN);
  assert.equal((await till.cart.payCash('5')).sale.total, '3.20');
  assert.deepEqual(await till.synced('flags'), []);

  await till.add(PEN);
  assert.equal(till.total(), '2.00');
});

test('no promotion moves a total once the customer has begun to pay', async (t) => {
  const till = await openTill(t);
  await till.add(PEN);
  await till.cart.payCash('1.90');
  await till.save('promotions/pens', PENS);
  assert.equal((await till.cart.payCash('0.10')).sale.total, '2.00');
});

test('a cart resumed on a later day has that day’s promotions and keys, and says what it came to', async (t) => {
  const till = await openTill(t);
  const { clock, store } = till.device.data;
  await till.save('promotions/pens', { ...PENS, until: businessDay(store(), clock.now()) });
  await till.save('markdown-keys/dented', { name: 'Dented', percent: '50' });
  await till.add(NOUGAT);
  await till.cart.markDown(till.now().markedId, 'dented');
  await till.add(PEN);
  await till.cart.resume(await till.park());
  assert.deepEqual([till.total(), till.now().cart.formerTotal], ['3.10', undefined]);

  const parked = await till.park();
  await till.remove('markdown-keys/dented');
  const tomorrow = clock.now() + DAY_MS;
  t.mock.method(clock, 'now', () => tomorrow);
  await till.cart.resume(parked);
  assert.deepEqual([till.total(), till.now().cart.formerTotal], ['5.00', '3.10']);
  await assert.rejects(till.cart.markDown(till.now().markedId, 'dented'), { code: 'markdown_gone' });
});
