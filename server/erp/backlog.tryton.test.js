import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '../../rules/index.js';
import { startWithTryton } from '../../testing/erp/tryton.js';
import { openShop } from '../../testing/erp/shop.js';
import { BUYER } from '../../testing/invoices.js';
import { assertSettled } from '../../testing/tryton/assertions.js';
import { PASSWORD } from '../../testing/tryton/company.js';
import { createProxy, isWrite } from '../../testing/tryton/proxy.js';
import { saveStore } from '../company/stores/stores.js';
import { writeStore } from '../core/db/writeStore.js';

// Tryton's clock is known to the second only.
const APART_MS = 2_000;

const proxy = createProxy();
let erp;
let shop;

const callsOf = (method) => proxy.calls.filter((call) => call.method === method);

before(async () => {
  erp = await startWithTryton({ through: proxy.listen });
  shop = await openShop(erp.server, 'manager', PASSWORD);
});
after(async () => {
  await erp.stop();
  proxy.close();
});

test('waiting sales go in one run, each once though the answer to every write is lost', async () => {
  await shop.sell({ SOAP: '1' });
  await shop.sell({ COFFEE: '1' }, { createdAt: new Date(Date.now() - 2 * DAY_MS).toISOString() });
  await shop.sell({ SOAP: '3', COFFEE: '1' }, { cartDiscount: '0.02', paid: { card: '5.00', cash: '6.65' } });
  proxy.intercept = async (method, forward) => {
    const answer = await forward();
    return isWrite(method) && !('error' in JSON.parse(answer.body)) ? undefined : answer;
  };
  for (let round = 0; (await shop.erp()).pending > 0; round += 1) {
    assert.ok(round < 30, 'a step is being repeated');
    await erp.exchange();
  }
  proxy.intercept = null;
  await assertSettled(erp, shop);
  assert.deepEqual(
    callsOf('model.sale.sale.create').map(({ params: [drafts] }) => drafts.length),
    [3],
  );
});

test('a backlog is one sale and one accounting move, which both list its sales', async () => {
  const sales = [];
  while (sales.length < 25) sales.push(await shop.sell({ APPLES: '0.1', COFFEE: '1' }));
  await assertSettled(erp, shop);
  const { admin } = erp.tryton;
  const names = (field) => sales.map(({ id }) => [field, 'like', `%${id}%`]);
  const [sale, ...others] = await admin.find('sale.sale', names('comment'), [
    'total_amount',
    'lines.product',
    'lines.quantity',
  ]);
  const sold = sale['lines.'].filter(({ product }) => product).map(({ quantity }) => quantity);
  assert.deepEqual([sold, Number(sale.total_amount), others], [[2.5, 25], 112.5, []]);
  assert.equal(await admin.run('account.move', 'search_count', names('lines.description')), 1);
});

test('a refused sale leaves the rest of its run to pass', async () => {
  const setSalable = (salable) => erp.edit('product.template', [['name', '=', 'Apples']], { salable });
  await shop.sell({ APPLES: '1' }, { number: 'refused' });
  await shop.sell({ SOAP: '1' });
  await setSalable(false);
  await erp.exchange();
  const { pending, failures } = await shop.erp();
  assert.deepEqual([pending, failures.map(({ number }) => number)], [0, ['refused']]);
  await setSalable(true);
  await shop.client.post(`/stores/${shop.store.id}/erp/retry`, {});
  await assertSettled(erp, shop);
});

test('a move made in Tryton is booked once, before or after a count that the link had not carried', async () => {
  await erp.moveByHand('SOAP', 5, 'A-01', 'FLOOR');
  await sleep(APART_MS);
  await shop.count({ SOAP: '20' });
  await sleep(APART_MS);
  await erp.moveByHand('SOAP', 2, 'A-01', 'FLOOR');
  // The first exchange finds the move, and the second posts the correction.
  await erp.exchange();
  await assertSettled(erp, shop);
  const stock = await shop.stock();
  assert.deepEqual([stock['SOAP at FLOOR'], stock['SOAP at A-01']], ['22', '33']);
});

test('so it is when the count comes from a device that was offline too', async () => {
  await erp.moveByHand('SOAP', 3, 'A-01', 'FLOOR');
  await sleep(APART_MS);
  const countedAt = new Date().toISOString();
  await erp.exchange();
  await shop.count({ SOAP: '25' }, countedAt);
  await assertSettled(erp, shop);
  assert.equal((await shop.stock())['SOAP at FLOOR'], '25');
});

test("Tryton's sale and its refund each name the buyer and our document, once", async () => {
  const seller = { address: '1 rue Neuve, 69001 Lyon', taxId: 'FR00000000000' };
  await writeStore(erp.server.services, shop.store.id, (write) => saveStore(write, seller));
  const sale = await shop.sell({ SOAP: '1' }, { number: 'invoiced' });
  const url = `/stores/${shop.store.id}/sales/${sale.id}/invoice`;
  await shop.client.post(url, { buyer: BUYER });
  await shop.cancel(sale);
  proxy.intercept = (method, forward) =>
    forward().then((answer) => method !== 'model.ir.note.create' && answer);
  await erp.exchange();
  proxy.intercept = null;
  await assertSettled(erp, shop);

  const { documents } = (await shop.client.get(url)).data;
  const notes = await erp.tryton.admin.find('ir.note', [], ['message', 'resource.total_amount']);
  assert.deepEqual(
    notes.map((note) => note['resource.'].total_amount),
    ['2.49', '-2.49'],
  );
  documents.forEach(({ number, buyer }, index) => {
    for (const text of [number, buyer.name, buyer.siren])
      assert.ok(notes[index].message.includes(text), text);
  });
});
