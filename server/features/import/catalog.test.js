import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { readBarcode } from '../../../rules/index.js';
import { flagsOf } from '../../../testing/api.js';
import { startImports } from '../../../testing/imports.js';
import { saveSetting } from '../../core/db/settings.js';
import { PRODUCTS_CURSOR } from '../../core/postings/ownership.js';
import { moveStock } from '../../core/stock/moveStock.js';
import { writeStore } from '../../core/db/writeStore.js';
import { importFile } from './importFile.js';

const REAL_NAMES = new URL('../../../../shared/data/catalog-off.csv', import.meta.url);

const { server, write: writeFile, openShop, stop } = await startImports();
after(stop);

const FULL = `sku,barcode,barcode 2,name,price,tax rate,unit,quick key,active,case barcode,case quantity,stock,location
0012,3017620422003 | 96385074,012345678905,Pâte,3.49,5.5,,,,13017620422000,12,20,
0012,,,,,,,,,,,36,a-01
TOM,4664,,Tomates,2.90,5.5,kg,oui,,,,12.5 kg,A-01
OLD,,,Calendrier,5,20,pièce,,non,,,0,
`;
const PRODUCTS = {
  '0012': {
    barcodes: ['3017620422003', '96385074', '012345678905'],
    name: 'Pâte',
    price: '3.49',
    taxRate: '5.5',
    active: true,
    packs: [{ barcode: '13017620422000', qty: '12' }],
  },
  TOM: {
    barcodes: ['4664'],
    name: 'Tomates',
    price: '2.90',
    taxRate: '5.5',
    active: true,
    unit: 'kg',
    quickKey: true,
  },
  OLD: { barcodes: [], name: 'Calendrier', price: '5.00', taxRate: '20', active: false },
};

const fullShop = async () => {
  const shop = await openShop();
  await shop.load('catalog', FULL);
  return shop;
};

test('a catalog brings barcodes, cases, weighed goods, locations and opening stock', async () => {
  const shop = await fullShop();
  assert.deepEqual(await shop.products(), PRODUCTS);
  assert.deepEqual(await shop.stock(), { '0012 MAGASIN': '20', '0012 a-01': '36', 'TOM a-01': '12.5' });
});

test('importing again changes nothing, also after a sale, and with zeros lost meanwhile', async () => {
  const shop = await fullShop();
  await writeStore(server.services, shop.id, (write) =>
    moveStock(write, [
      {
        productId: '0012',
        locationId: write.store.salesLocationId,
        qty: '-20',
        kind: 'sale',
        sourceId: 'sale',
      },
    ]),
  );
  const before = await shop.version();
  assert.match(await shop.load('catalog', FULL), /3 unchanged, 2 whose stock is already kept/);
  await shop.load('catalog', FULL.replaceAll('0012,', '12,').replace('012345678905', '12345678905'));
  assert.equal(await shop.version(), before);
});

test('two imports at once book the stock once', async () => {
  const shop = await openShop();
  await Promise.all([shop.load('catalog', FULL), shop.load('catalog', FULL)]);
  assert.deepEqual(await shop.stock(), await (await fullShop()).stock());
});

test('a column or a product that is left out keeps what is stored', async () => {
  const shop = await fullShop();
  assert.match(await shop.load('catalog', 'sku;prix\ntom;3,10'), /Products: 1 changed\./);
  await shop.load('catalog', 'ean,name\n96385074,Pâte fine');
  await shop.load('catalog', 'sku,active,stock\nOLD,yes,4');
  assert.deepEqual(await shop.products(), {
    '0012': { ...PRODUCTS['0012'], name: 'Pâte fine' },
    TOM: { ...PRODUCTS.TOM, price: '3.10' },
    OLD: { ...PRODUCTS.OLD, active: true },
  });
  assert.equal((await shop.stock())['OLD MAGASIN'], '4');
});

test('what could overwrite a product or double its stock is refused', async () => {
  const shop = await fullShop();
  const causeOf = async (content) => (await shop.refusal('catalog', content))[0];
  assert.match(
    await causeOf('sku,name,price,vat\n12,Savon,1,20'),
    /"12" is a new product, or "0012" without/,
  );
  assert.match(await causeOf('sku,stock\nOLD,1\nOLD,1'), /Row 3: the stock of "OLD" is also on row 2/);
  assert.match(await causeOf('sku,stock\nOLD,1 kg'), /not a number of pieces/);
  assert.match(await causeOf('sku,case barcode\nOLD,96385074'), /needs a "case quantity"/);
  assert.match(await causeOf('sku,barcode,case barcode,pcb\nOLD,96385074,96385074,6'), /two quantities/);
  assert.match(
    await causeOf('sku,unit\nOLD,gallon'),
    /"gallon" is not understood. Write kg or l or m or piece/,
  );
});

test("a shop's own numbers need --own-barcodes, and a shared barcode is pointed out", async () => {
  const shop = await fullShop();
  const own = 'sku,barcode\nOLD,100000001|100000009\nTOM,96385074';
  assert.match((await shop.refusal('catalog', own))[0], /100000001.*--own-barcodes/);
  assert.match(
    await shop.load('catalog', own, { ownBarcodes: true }),
    /Several products have the barcode 96385074/,
  );
  assert.deepEqual((await shop.products()).OLD.barcodes, ['100000001', '0000100000009', '100000009']);
});

test('an import that is cut short is flagged, and a rerun gives what one whole run does', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => `P${index},Item ${index},1,20,5,B-${index % 7}`);
  const content = ['sku,name,price,vat,stock,location', ...rows].join('\n');
  const [whole, cut] = [await openShop(), await openShop()];
  await whole.load('catalog', content);

  const file = writeFile(content);
  const run = (onProgress) => importFile(server.services, 'catalog', file, { store: cut.id }, onProgress);
  await assert.rejects(run((line) => assert.doesNotMatch(line, /^Saved/)));
  assert.equal(Object.keys(await cut.products()).length, 250);
  assert.deepEqual(await flagsOf(server, cut.id), ['import_unfinished']);
  await run();
  assert.deepEqual([await cut.products(), await cut.stock()], [await whole.products(), await whole.stock()]);
  assert.deepEqual(await flagsOf(server, cut.id), []);
});

test('with no sku, rows that share a barcode are one product, in the first run as in the next', async () => {
  const shop = await openShop();
  const content = 'barcode,name,price,vat\n96385074|042563008123,Tea,1,20\n0042563008123,Tea,1,20';
  assert.equal(await shop.load('catalog', content), 'Products: 1 added.');
  assert.equal(await shop.load('catalog', content), 'Products: 1 unchanged.');
});

test('an exclusive store takes the price before tax, in its own currency', async () => {
  const shop = await openShop({ taxMode: 'exclusive', currency: 'USD' });
  await shop.load('catalog', 'sku,name,price incl. tax,price excl. tax,tax\nA,x,$1.00,$0.8333,0.9%');
  const { price, taxRate } = (await shop.products()).A;
  assert.deepEqual([price, taxRate], ['0.8333', '0.9']);
});

test('a database that follows an ERP takes no import', async (t) => {
  const linked = await startImports();
  t.after(linked.stop);
  await saveSetting(linked.server.db, PRODUCTS_CURSOR, { cursor: null });
  assert.match((await (await linked.openShop()).refusal('catalog', FULL))[0], /follows an ERP/);
});

const skip = !existsSync(REAL_NAMES) && '../shared/data is absent';

test('real names and barcodes survive a spreadsheet that drops leading zeros', { skip }, async () => {
  const { data } = Papa.parse(readFileSync(REAL_NAMES, 'utf8'), { header: true, skipEmptyLines: true });
  const rows = data.map(({ barcode, name }, index) => [`P${index}`, Number(barcode), name, '1,50', '5,5']);
  const shop = await openShop();
  await shop.load(
    'catalog',
    Papa.unparse([['réf', 'ean', 'nom', 'prix', 'tva'], ...rows], { delimiter: ';' }),
  );
  const products = await shop.products();
  const letters = (name) => name.normalize('NFC').replace(/[^\p{L}\p{N}\p{P}\p{S}]/gu, '');
  data.forEach(({ barcode, name }, index) => {
    const stored = products[`P${index}`];
    assert.deepEqual(
      [readBarcode(stored.barcodes[0]).gtin, letters(stored.name)],
      [readBarcode(barcode).gtin, letters(name)],
    );
  });
});
