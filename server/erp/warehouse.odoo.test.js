import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { nanoid } from 'nanoid';
import { PASSWORD } from '../../testing/erp/company.js';
import { startWithOdoo } from '../../testing/erp/odoo.js';
import { openShop } from '../../testing/erp/shop.js';
import { assertSettled } from '../../testing/odoo/assertions.js';

const JPEG = '/9j/4AAQSkZJRgABAQ==';

let erp;
let shop;
let admin;
let milk;

const now = () => new Date().toISOString();
const read = (model, domain, fields) => admin.call(model, 'search_read', { domain, fields, order: 'id' });

const send = async (entityType, entityId, fields, storeId = shop.store.id) => {
  const payload = { id: nanoid(), storeId, ...fields };
  const [result] = await shop.client.send({
    id: nanoid(),
    entityType,
    entityId: entityId ?? payload.id,
    storeId,
    payload,
  });
  assert.equal(result.error, undefined);
};
const validate = ({ id, storeId }, lines) =>
  send(
    'delivery',
    id,
    { deliveryId: id, validatedBy: shop.client.user.id, validatedAt: now(), lines },
    storeId,
  );
const operate = (kind, line, more) =>
  send('stockOperation', null, { kind, madeBy: shop.client.user.id, madeAt: now(), lines: [line], ...more });

const lotsOfMilk = async () =>
  (
    await read(
      'stock.quant',
      [
        ['product_id', '=', milk],
        ['location_id.name', '=', 'FLOOR'],
        ['quantity', '!=', 0],
      ],
      ['lot_id', 'quantity'],
    )
  )
    .map(({ lot_id: lot, quantity }) => [lot[1] ?? 'none', quantity])
    .sort();

before(async () => {
  erp = await startWithOdoo();
  admin = erp.odoo.admin;
  const tracked = { is_storable: true, tracking: 'lot', use_expiration_date: true, available_in_pos: true };
  const dozen = await admin.builtIn('uom.product_uom_dozen');
  milk = await erp.add('product.product', {
    name: 'Milk',
    default_code: 'MILK',
    list_price: 1,
    taxes_id: [],
    uom_ids: [dozen],
    ...tracked,
  });
  const purchase = await erp.add('purchase.order', {
    partner_id: await erp.one('res.partner', 'name', 'Test supplier'),
    partner_ref: 'BL-MILK',
    order_line: [[0, 0, { product_id: milk, product_qty: 2, product_uom_id: dozen, price_unit: 6 }]],
  });
  await admin.call('purchase.order', 'button_confirm', { ids: [purchase] });
  await erp.exchange();
  shop = await openShop(erp.server, 'manager', PASSWORD);
});
after(() => erp.stop());

const milkDelivery = async () => (await shop.deliveries()).find(({ noteRef }) => noteRef === 'BL-MILK');

test('a receipt keeps its lots, dates, rejections and a late photo, and its back order is expected in pieces', async () => {
  const delivery = await milkDelivery();
  const [{ productId, orderedQty }] = delivery.lines;
  assert.equal(orderedQty, '24');
  const lots = [
    { lot: 'OLD', expiry: '2020-03-01', qty: '2' },
    { lot: 'NEW', expiry: '2099-03-01', qty: '3' },
  ];
  const rejected = { rejectedQty: '4', reason: 'damaged', photoId: 'photo-1' };
  await validate(delivery, [{ productId, orderedQty, scannedQty: '9', acceptedQty: '5', lots, ...rejected }]);
  await assertSettled(erp, shop);
  await send('deliveryPhoto', null, { id: 'photo-1', deliveryId: delivery.id, productId, jpegBase64: JPEG });
  await assertSettled(erp, shop);

  assert.deepEqual(await lotsOfMilk(), [
    ['NEW', 3],
    ['OLD', 2],
  ]);
  const dates = await read('stock.lot', [], ['expiration_date']);
  assert.deepEqual(dates.map((lot) => lot.expiration_date.slice(0, 10)).sort(), ['2020-03-01', '2099-03-01']);
  const [receipt] = await admin.search('stock.picking', [['state', '=', 'done']]);
  const notes = await read(
    'mail.message',
    [
      ['model', '=', 'stock.picking'],
      ['body', 'like', 'Rejected 4 × [MILK] Milk: damaged'],
    ],
    ['res_id'],
  );
  const photos = await read('ir.attachment', [['res_model', '=', 'stock.picking']], ['res_id', 'datas']);
  assert.deepEqual(
    [notes.map((note) => note.res_id), photos.map((photo) => [photo.res_id, photo.datas])],
    [[receipt], [[receipt, JPEG]]],
  );
  assert.equal((await milkDelivery()).lines[0].orderedQty, '19');
});

test("tracked goods that come with no lot get the receipt's number, and a till sells them oldest first and beyond", async () => {
  await shop.receive(await milkDelivery(), { MILK: '19' });
  await shop.sell({ MILK: '6' });
  await assertSettled(erp, shop);
  assert.equal(await milkDelivery(), undefined);
  const [[lot, left], ...others] = await lotsOfMilk();
  assert.match(lot, /\/IN\//);
  assert.deepEqual([left, others], [18, []]);
  const [{ qty_received: dozens }] = await read(
    'purchase.order.line',
    [['product_id', '=', milk]],
    ['qty_received'],
  );
  assert.equal(dozens, 2);

  await shop.sell({ MILK: '20' });
  await assertSettled(erp, shop);
  assert.deepEqual(await lotsOfMilk(), [['none', -2]]);
});

test('goods are received without a note, moved and written off', async () => {
  const [soap, { locations }] = [(await shop.product('SOAP')).id, await shop.feed()];
  const [floor, rack] = ['FLOOR', 'A-01'].map((name) => locations.find(({ code }) => code === name).id);
  await operate('receive', { productId: `product-${milk}`, qty: '7', lot: 'LOOSE' });
  await operate('move', { productId: soap, qty: '4', fromLocationId: rack, toLocationId: floor });
  await operate('writeOff', { productId: soap, qty: '3' }, { reason: 'damaged' });
  await assertSettled(erp, shop);
  const stock = await erp.books.stock();
  assert.deepEqual(
    [stock['MILK at FLOOR'], stock['SOAP at FLOOR'], stock['SOAP at A-01']],
    ['5', '21', '36'],
  );
  const lost = await read(
    'stock.move',
    [['location_dest_id.usage', '=', 'inventory']],
    ['origin', 'quantity'],
  );
  assert.deepEqual(
    lost.map(({ origin, quantity }) => [origin, quantity]),
    [['Write-off: damaged', 3]],
  );
});

test('goods for another store wait in transit, and what does not arrive is a loss', async () => {
  const { id: productId } = await shop.product('COFFEE');
  const depot = shop.client.stores.find(({ name }) => name === 'Depot');
  const held = async (domain) =>
    (await read('stock.quant', [['product_id.default_code', '=', 'COFFEE'], ...domain], ['quantity'])).reduce(
      (all, { quantity }) => all + quantity,
      0,
    );
  const inTransit = () => held([['location_id.usage', '=', 'transit']]);
  await operate('send', { productId, qty: '5' }, { toStoreId: depot.id });
  await assertSettled(erp, shop);
  assert.equal(await inTransit(), 5);

  const [delivery] = (await shop.client.get(`/stores/${depot.id}/catalog`)).data.deliveries;
  await validate(delivery, [
    { productId, orderedQty: '5', scannedQty: '4', acceptedQty: '4', rejectedQty: '0' },
  ]);
  await erp.exchange();
  assert.deepEqual([await inTransit(), await held([['warehouse_id.code', '=', 'DEPOT']])], [0, 4]);
});

test('a pick of more than Odoo now asks for, and a delivery that was cancelled there, wait for a manager', async () => {
  const order = (await shop.orders()).find(({ type }) => type === 'customer');
  const [delivery] = await shop.deliveries();
  await shop.pick(order, { SOAP: '5' });
  await shop.receive(delivery, { COFFEE: '10' });
  await erp.addToCustomerOrder('-2');
  await admin.call('purchase.order', 'button_cancel', {
    ids: [await erp.one('purchase.order', 'partner_ref', 'BL-1001')],
  });
  const [ours, theirs] = [await shop.stock(), await erp.books.stock()];
  await erp.exchange();
  assert.deepEqual(
    (await shop.erp()).failures.map(({ cause }) => cause.code),
    ['order_reduced', 'closed'],
  );
  assert.deepEqual([await shop.stock(), await erp.books.stock()], [ours, theirs]);
});
