import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GS, receiptCode, withCheckDigit } from '../../../../rules/index.js';
import { openScanCatalog } from '../../../../testing/scanCatalog.js';
import { resolveScan } from './resolveScan.js';

const products = [
  { id: 'pen', barcodes: ['4006381333931'], packs: [{ barcode: '14006381333938', qty: '10' }] },
  { id: 'tea', barcodes: ['3700000000372', '96385074'], sku: 'Qm-7' },
  { id: 'apples', barcodes: ['2100001000004'], unit: 'kg' },
  { id: 'cheese', barcodes: ['0212345000007'], unit: 'kg', price: '29.90' },
  { id: 'chicken', barcodes: ['2217637'], unit: 'kg', price: '10.00' },
  { id: 'vaccine', barcodes: ['5000456112253'] },
  { id: 'ham', barcodes: ['9520123456788'], unit: 'kg' },
  { id: 'own label', barcodes: ['2100001099992', '1234567890123'] },
  { id: 'twin 1', barcodes: ['3017620422003'] },
  { id: 'twin 2', barcodes: ['3017620422003'] },
  { id: 'old twin', barcodes: ['3017620422003', '3700000000372'], active: false },
  { id: 'retired', barcodes: ['3046920029759'], active: false },
];
const scaleRules = [
  { prefix: '21', value: 'grams' },
  { prefix: '02', value: 'cents' },
  { prefix: '22', value: 'francCentimes' },
];
const locations = [{ id: 'bin', code: 'A-01', zone: 'A', barcode: 'LOC-A-01' }];
const data = await openScanCatalog({ products, scaleRules, locations });

const gives = async (text, expected, device = data) => {
  const result = await resolveScan(device, text);
  const seen = { ...result, product: result.product?.id, location: result.location?.id };
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, seen[key]])), expected, text);
};

test('one product, whichever spelling the catalog holds and the reader sends', async () => {
  const families = [
    ['042563008123', '0042563008123', '00042563008123'],
    ['04963406', '049000006346', '0049000006346'],
  ];
  for (const forms of families) {
    for (const held of forms) {
      const device = await openScanCatalog({ products: [{ id: 'it', barcodes: [held] }] });
      for (const form of forms) await gives(form, { kind: 'product', product: 'it', qty: '1' }, device);
      await gives(`]E0${forms.find((form) => form.length === 12)}`, { product: 'it' }, device);
    }
  }
});

test('a barcode that the catalog holds takes one query', async (t) => {
  const all = t.mock.method(data.db, 'all');
  await gives('4006381333931', { product: 'pen', measured: false });
  assert.equal(all.mock.callCount(), 1);
});

test('an exact barcode or SKU wins over any reading of it', async () => {
  await gives('2100001099992', { product: 'own label', qty: '1' });
  await gives('1234567890123', { product: 'own label' });
  await gives('qm-7', { product: 'tea' });
  await gives('3700000000372', { kind: 'product', product: 'tea', qty: '1' });
});

test('a lost digit is a misread, and nothing matches loosely', async () => {
  await gives('400638133931', { kind: 'misread' });
  for (const text of ['0000', '400638', '', withCheckDigit('400638133394')])
    await gives(text, { kind: 'notFound' });
});

test('a wrong layout or caps lock is repaired for a reader, never for a person', async () => {
  await gives(`'àà-"_&"""ç"&`, { product: 'pen' });
  await gives('A,)è', { product: 'tea' });
  await gives('LOC)Q)à&', { kind: 'location', location: 'bin' });
  await gives('loc-a-01', { kind: 'location', location: 'bin' });
  assert.equal((await resolveScan(data, 'A,)è', { typed: true })).kind, 'notFound');
  assert.deepEqual(await resolveScan(data, 'café', { typed: true }), { kind: 'notFound', code: 'café' });
});

test('a weight label sets the quantity', async () => {
  await gives('2100001027506', { product: 'apples', qty: '2.75', price: undefined, measured: true });
  await gives('2100001000004', { product: 'apples', qty: '1', measured: false });
  await gives('01095201234567883103000195', { product: 'ham', qty: '0.195' });
});

test('a count of pieces on weighed goods is no weight', async () => {
  await gives('02095201234567883712', { product: 'ham', qty: '1', measured: false });
  await gives('020952012345678831030041503712', { product: 'ham', qty: '4.15', measured: true });
});

test('where locations are scanned, one wins over a SKU but not over a barcode', async () => {
  const device = await openScanCatalog({
    products: [{ id: 'it', sku: '101', barcodes: ['102'] }],
    locations: ['101', '102'].map((code) => ({ id: code, code })),
  });
  const kindOf = async (text, options) => (await resolveScan(device, text, options)).kind;
  assert.equal(await kindOf('101'), 'product');
  assert.equal(await kindOf('101', { takesLocations: true }), 'location');
  assert.equal(await kindOf('102', { takesLocations: true }), 'product');
});

test('a price label is one line at that price, with its weight for stock', async () => {
  const cheese = { product: 'cheese', qty: '1', price: '12.66', stockQty: '0.423' };
  await gives(withCheckDigit('021234501266'), cheese);
  await gives(withCheckDigit('21234501266'), cheese);
  await gives(withCheckDigit('221763703588'), { product: 'chicken', price: '5.47', stockQty: '0.547' });
  await gives('0109520123456788310300019539220299', { qty: '1', price: '2.99', stockQty: '0.195' });
  await gives('01040063813339313922150', { product: 'pen', price: '1.5', stockQty: '1' });
});

test('a store with no rule never guesses a price', async () => {
  await gives('2100001027506', { kind: 'notFound' }, await openScanCatalog({ products }));
});

test('a case stands for its units, times any count on the label', async () => {
  await gives('14006381333938', { product: 'pen', qty: '10' });
  await gives('02140063813339383703', { product: 'pen', qty: '30' });
  await gives('01140063813339383102001250', { product: 'pen', qty: '10' });
});

test('an item has expired from the day after its date, in the store’s time zone', async () => {
  const label = (date) => `010500045611225310COV0109${GS}17${date}`;
  await gives(label('260714'), { product: 'vaccine', lot: 'COV0109', expiry: '2026-07-14', expired: true });
  await gives(label('260715'), { expired: false });
});

test('a shared barcode offers its active products, and a retired one is named', async () => {
  const { kind, choices } = await resolveScan(data, '3017620422003');
  assert.deepEqual([kind, ...choices.map(({ product }) => product.id)], ['several', 'twin 1', 'twin 2']);
  await gives('3046920029759', { kind: 'inactive', product: 'retired' });
});

test('pallets, receipts and locations are told from products', async () => {
  await gives('(00)123456789012345675(02)04006381333931(37)24', { kind: 'sscc', sscc: '123456789012345675' });
  await gives(receiptCode('V1StGXR8_Z5jdHi6B-myT'), { kind: 'receipt', saleId: 'V1StGXR8_Z5jdHi6B-myT' });
  await gives('a-01', { kind: 'location', location: 'bin' });
});

test('a weight never sets the quantity of goods that are sold by the piece', async () => {
  const chicken = {
    id: 'chicken',
    barcodes: ['3017620422003', '2100001000004', '0212345000007'],
    price: '9.90',
  };
  const device = await openScanCatalog({ products: [chicken], scaleRules });
  await gives('01030176204220033103001350', { qty: '1', price: undefined, measured: false }, device);
  await gives('2100001027506', { qty: '1', price: undefined }, device);
  await gives('010301762042200331030013503922890', { qty: '1', price: '8.9', stockQty: '1' }, device);
  await gives(withCheckDigit('021234501337'), { price: '13.37', stockQty: '1' }, device);
  await gives(withCheckDigit('021234501980'), { qty: '1', stockQty: '2' }, device);
});

test('a price label invents no weight for a product that has no price', async () => {
  const cheese = { id: 'cheese', barcodes: ['0212345000007'], unit: 'kg', price: '0' };
  const device = await openScanCatalog({ products: [cheese], scaleRules });
  await gives('0212345005989', { qty: '1', price: '5.98', stockQty: '0', measured: false }, device);
});

test('a product is found whatever add-on follows its barcode, even one that makes a sound SSCC', async () => {
  const barcodes = ['9780201379624', '4006381333931', '042563008123'];
  const shop = await openScanCatalog({ products: barcodes.map((id) => ({ id, barcodes: [id] })) });
  for (const barcode of barcodes) {
    for (const addOn of ['03', ...[...'0123456789'].map((digit) => `5129${digit}`)]) {
      assert.equal((await resolveScan(shop, barcode + addOn)).product?.id, barcode, barcode + addOn);
    }
  }
  assert.equal((await resolveScan(shop, withCheckDigit('30176204220031234'))).kind, 'sscc');
  assert.equal((await resolveScan(shop, '978207036822851299')).kind, 'notFound');
});
