import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { businessDay, DAY_MS } from '../../rules/index.js';
import { startWithTryton } from '../../testing/erp/tryton.js';
import { openShop } from '../../testing/erp/shop.js';
import { assertSettled } from '../../testing/tryton/assertions.js';
import { PASSWORD } from '../../testing/tryton/company.js';
import { saveStore } from '../company/stores/stores.js';
import { writeStore } from '../core/db/writeStore.js';
import { shipmentLocations } from './connectors/tryton/company.js';
import { day, decimal } from './connectors/tryton/rpc.js';

let erp;
let shop;
let admin;

const idOf = async (model, field, value) => (await admin.search(model, [[field, '=', value]]))[0];
const setSalable = (name, salable) => erp.edit('product.template', [['name', '=', name]], { salable });
const post = (client, action, body) => client.post(`/stores/${shop.store.id}/erp/${action}`, body);

before(async () => {
  erp = await startWithTryton();
  shop = await openShop(erp.server, 'manager', PASSWORD);
  admin = erp.tryton.admin;
});
after(() => erp.stop());

test('an account with no role is told so, and a group that is given or taken counts at once', async () => {
  const signIn = () => erp.server.signIn('accountant', { password: PASSWORD });
  const group = await admin.search('res.group', [['name', 'in', ['POS Counter', 'POS Store WH']]]);
  await assert.rejects(signIn(), { code: 'erp_no_access' });
  await erp.edit('res.user', [['login', '=', 'accountant']], { groups: [['add', group]] });
  const counter = await signIn();
  assert.deepEqual(counter.user.roles, ['counter']);
  await erp.edit('res.user', [['login', '=', 'accountant']], { groups: [['remove', group]] });
  await erp.exchange();
  assert.equal((await counter.get(`/stores/${shop.store.id}/erp`)).status, 401);
});

test('a refusal shows its reason, holds back only its own sale, and passes when retried', async () => {
  await shop.cancel(await shop.sell({ SOAP: '2' }, { number: 'T1-000001' }));
  await shop.count({ COFFEE: '11' });
  await setSalable('Soap', false);
  await erp.moveByHand('SOAP', 5, 'A-01', 'FLOOR');
  await erp.exchange();

  const { pending, failures } = await shop.erp();
  assert.equal(pending, 1);
  assert.deepEqual(
    failures.map(({ kind, number }) => [kind, number]),
    [['sale', 'T1-000001']],
  );
  assert.equal(failures[0].reason, '"[SOAP] Soap" is not salable in Tryton.');
  assert.deepEqual(failures[0].cause, { code: 'not_salable', name: '[SOAP] Soap' });
  assert.equal((await erp.books.stock())['COFFEE at FLOOR'], '11');
  assert.equal((await shop.stock())['SOAP at FLOOR'], '25');
  assert.equal((await shop.product('SOAP')).active, false);

  await setSalable('Soap', true);
  const cashier = await erp.server.signIn('cashier', { password: PASSWORD });
  assert.equal((await post(cashier, 'dismiss', { reference: failures[0].reference })).status, 403);
  assert.equal((await post(cashier, 'retry', {})).data.failed, 0);
  await assertSettled(erp, shop);
});

test('a sale whose payment is refused leaves stock once, and cash rounding is booked apart', async () => {
  const rename = (from, name) => erp.edit('account.invoice.payment.method', [['name', '=', from]], { name });
  await rename('POS Cash', 'Drawer');
  await shop.sell({ SOAP: '1' }, { paid: { cash: '2.50' }, cashRounding: '0.01' });
  await erp.exchange();
  const [{ reason, reference }] = (await shop.erp()).failures;
  assert.equal(reason, 'Tryton has no invoice payment method named "POS Cash".');
  assert.equal((await shop.stock())['SOAP at FLOOR'], '24');
  await rename('Drawer', 'POS Cash');
  await post(shop.client, 'retry', { reference });
  await assertSettled(erp, shop);
});

test('a sale that comes in days late keeps its date, and a gift is done with no tender', async () => {
  const createdAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
  await shop.sell({ APPLES: '1' }, { createdAt, number: 'late' });
  await shop.sell({ APPLES: '1' }, { cartDiscount: '2.99', paid: {} });
  await assertSettled(erp, shop);
  const [sale] = await admin.find('sale.sale', [['description', '=', 'late']], ['sale_date']);
  assert.equal(sale.sale_date, businessDay(shop.store, createdAt));
});

test("a closed period is named, and what Tryton's own rules refuse comes with Tryton's words", async () => {
  const retry = async () => {
    await post(shop.client, 'retry', {});
    await erp.exchange();
    return (await shop.erp()).failures[0];
  };
  const periods = await admin.search('account.period', []);
  const drawer = [['name', '=', 'POS Cash']];
  await erp.edit('account.period', [], { state: admin.series() === '6.0' ? 'close' : 'closed' });
  await shop.sell({ COFFEE: '1' });
  assert.equal((await retry()).cause.code, 'no_period');
  await admin.run('account.period', 'reopen', periods);

  await erp.edit('account.account', drawer, { party_required: true });
  const { reason, cause } = await retry();
  assert.match(reason, /party/i);
  assert.deepEqual(cause, { code: 'own_words' });
  await erp.edit('account.account', drawer, { party_required: false });
  await post(shop.client, 'retry', {});
  await assertSettled(erp, shop);
});

test('a sale that Tryton holds with an invoice, from before an upgrade, is not booked a second time', async () => {
  const [party] = await admin.find('party.party', [['code', '=', 'POS']], ['addresses']);
  const id = await admin.create('sale.sale', {
    reference: `POS:${shop.store.id}:sale:earlier`,
    party: party.id,
    invoice_address: party.addresses[0],
    shipment_address: party.addresses[0],
    invoice_method: 'order',
    lines: [['create', [{ description: 'Gift', quantity: 1, unit_price: decimal('0') }]]],
  });
  await admin.run('sale.sale', 'quote', [id]);
  const line = {
    productId: 'unknown:1',
    name: 'Gift',
    qty: '1',
    unitPrice: '0.01',
    lineDiscount: '0',
    taxRate: '0',
  };
  const before = await erp.books.balances();
  await shop.sell({}, { id: 'earlier', lines: [{ ...line, keepsStock: false }], paid: { cheque: '0.01' } });
  await erp.exchange();
  const [{ cause, reference }] = (await shop.erp()).failures;
  assert.deepEqual([cause.code, await erp.books.balances()], ['wrong_state', before]);
  await post(shop.client, 'dismiss', { reference });
});

test('a pick that Tryton no longer wants is refused, and once dismissed our stock follows its own', async () => {
  const order = (await shop.orders()).find(({ type }) => type === 'customer');
  await shop.pick(order, { SOAP: '2' });
  await admin.run('stock.shipment.out', 'cancel', await admin.search('stock.shipment.out', []));
  await erp.moveByHand('SOAP', 1, 'A-01', 'FLOOR');
  await erp.exchange();
  const [{ reason, reference }] = (await shop.erp()).failures;
  assert.match(reason, /no longer waiting to be picked/);
  assert.equal((await shop.stock())['SOAP at FLOOR'], '23');

  await post(shop.client, 'dismiss', { reference });
  await erp.exchange();
  assert.equal((await shop.stock())['SOAP at FLOOR'], '25');
  assert.deepEqual(
    (await shop.orders()).map(({ type }) => type),
    ['internal'],
  );
  assert.equal((await post(shop.client, 'dismiss', { reference })).status, 404);
});

test('what a delivery lacked is expected again, and a surplus closes the purchase', async () => {
  await shop.receive((await shop.deliveries())[0], { COFFEE: '0' });
  await erp.exchange();
  await shop.receive((await shop.deliveries())[0], { COFFEE: '6' });
  await erp.exchange();
  const [rest] = await shop.deliveries();
  assert.deepEqual([rest.noteRef, rest.lines[0].orderedQty], ['BL-1001', '4']);
  await shop.receive(rest, { COFFEE: '5' });
  await assertSettled(erp, shop);
  assert.deepEqual(await shop.deliveries(), []);
  assert.equal((await admin.find('purchase.purchase', [], ['shipment_state']))[0].shipment_state, 'received');
});

test("a supplier's shipment that is announced in cases is received in units", async () => {
  const [{ category }] = await admin.find('product.uom', [['name', '=', 'Unit']], ['category']);
  const uom = await admin.create('product.uom', {
    name: 'Case',
    symbol: 'cs',
    category,
    factor: 10,
    rate: 0.1,
    rounding: 1,
    digits: 0,
  });
  const priced = { unit_price: decimal('10'), currency: await idOf('currency.currency', 'code', 'EUR') };
  const moves = [
    { ...(await erp.move('SOAP', 2, 'SUP', 'IN')), ...priced, [admin.unitField()]: uom },
    { ...(await erp.move('COFFEE', 3, 'SUP', 'IN')), ...priced },
  ];
  const id = await admin.create('stock.shipment.in', {
    reference: 'BL-1002',
    supplier: await idOf('party.party', 'name', 'Test supplier'),
    warehouse: await erp.place('WH'),
    ...(await shipmentLocations(admin, await erp.place('WH'), 'input')),
    moves: [['create', moves]],
  });
  await erp.exchange();
  const [delivery] = await shop.deliveries();
  assert.deepEqual(
    delivery.lines.map(({ orderedQty }) => orderedQty),
    ['20', '3'],
  );
  await shop.receive(delivery, { SOAP: '15' });
  await assertSettled(erp, shop);
  const [shipment] = await admin.read('stock.shipment.in', [id], ['state', 'incoming_moves.unit_price']);
  assert.deepEqual(
    [shipment.state, shipment['incoming_moves.'].map((each) => Number(each.unit_price))],
    ['done', [1]],
  );
});

test('a label of an unknown weight is posted for its money, and moves no stock', async () => {
  const { id, name, taxRate } = await shop.product('COFFEE');
  const label = {
    productId: id,
    name,
    qty: '1',
    unitPrice: '5.98',
    lineDiscount: '0',
    taxRate,
    stockQty: '0',
  };
  await shop.sell({}, { lines: [label] });
  await assertSettled(erp, shop);
});

test('goods for another warehouse leave the store, and wait in transit', async () => {
  const line = await erp.move('SOAP', 8, 'STO', 'DEPOT');
  const today = await admin.run('ir.date', 'today');
  const id = await admin.create('stock.shipment.internal', {
    from_location: line.from_location,
    to_location: line.to_location,
    planned_start_date: day(today),
    planned_date: day(new Date(Date.parse(today) + 2 * DAY_MS).toISOString().slice(0, 10)),
    moves: [['create', [line]]],
  });
  await admin.run('stock.shipment.internal', 'wait', [id]);
  await erp.edit('stock.location', [['name', '=', 'Transit']], { code: 'TRANSIT' });
  await erp.exchange();
  const transfer = async () =>
    (await shop.orders()).find(({ customerName }) => customerName === 'Depot storage');
  await shop.pick(await transfer(), { SOAP: '3' });
  await shop.pick(await transfer(), { SOAP: '5' });
  const stock = await shop.stock();
  await erp.exchange();
  assert.deepEqual((await shop.erp()).failures, []);
  assert.deepEqual(await shop.stock(), stock);
  assert.deepEqual(await erp.books.stock(), { ...stock, 'SOAP at TRANSIT': '8' });
});

test('a new barcode, a new tax rate and a new tax mode each reach the catalog', async () => {
  const soap = await idOf('product.product', 'code', 'SOAP');
  await admin.create('product.identifier', { product: soap, code: 'SOAP-BAR' });
  await erp.exchange();
  assert.ok((await shop.product('SOAP')).barcodes.includes('SOAP-BAR'));

  await erp.edit('account.tax', [['name', '=', 'VAT 20%']], { rate: decimal('0.1') });
  await erp.exchange();
  const { price, taxRate } = await shop.product('SOAP');
  assert.deepEqual([price, taxRate], ['2.28', '10']);

  await writeStore(erp.server.services, shop.store.id, (write) => saveStore(write, { taxMode: 'exclusive' }));
  await erp.exchange();
  assert.equal((await shop.product('SOAP')).price, '2.075');
});

test('a product deleted in Tryton is retired by the next full read', async () => {
  const [template] = await admin.run(
    'product.template',
    'copy',
    [await idOf('product.template', 'name', 'Soap')],
    { name: 'Mistake', products: null, account_category: await idOf('product.category', 'name', 'VAT 20%') },
  );
  await admin.create('product.product', { template, suffix_code: 'MISTAKE' });
  await erp.exchange();
  assert.equal((await shop.product('MISTAKE')).active, true);
  await admin.run('product.template', 'delete', [template]);
  await erp.server.db.deleteFrom('settings').where('key', '=', 'erp.products').execute();
  await erp.exchange();
  assert.equal((await shop.product('MISTAKE')).active, false);
});
