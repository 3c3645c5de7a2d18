// Files that read without an error, and could still put a wrong figure in the catalog.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { saveUser } from '../../company/staff/users.js';
import { runCommand } from '../../../testing/cli.js';
import { startImports } from '../../../testing/imports.js';

const { server, write, openShop, stop } = await startImports({ persistent: true });
after(stop);

const stockedShop = async () => {
  const shop = await openShop();
  await shop.load('catalog', 'sku,name,price,tax rate\nCAFE,Café,4.20,5.5\nTHE,Thé,2.50,5.5\nBOL,Bol,60,20');
  return shop;
};

test('a tax column that may hold amounts or codes is asked about', async () => {
  const shop = await openShop();
  for (const content of [
    'Réf;Nom;Prix HT;TVA;Prix TTC\nA;x;10,00;2,00;12,00',
    'Réf;Nom;Prix HT;TVA;Prix TTC\nA;x;50,00;10,00;60,00',
    'Réf;Nom;Prix;Taxe\nA;x;12;1\nB;y;12;2',
  ]) {
    assert.match(
      (await shop.refusal('catalog', content))[0],
      /^Row 2: .* may be a rate, an amount or a code/,
    );
  }
  assert.deepEqual(await shop.products(), {});
});

test('an unusual rate is taken where its sign, the two prices, the user or the store vouch for it', async () => {
  const rateOf = async (content, flags, shop) => {
    const into = shop ?? (await openShop());
    await into.load('catalog', content, flags);
    return (await into.products()).A.taxRate;
  };
  assert.equal(await rateOf('sku;nom;prix;tva\nA;x;12;21 %'), '21');
  assert.equal(await rateOf('sku;nom;prix;TVA (%)\nA;x;12;21'), '21');
  assert.equal(await rateOf('sku;nom;prix ht;tva;prix ttc\nA;x;10;21;12,10'), '21');
  assert.equal(await rateOf('sku;nom;prix;tva\nA;x;12;21', { columns: { TVA: 'taxRate' } }), '21');
  const shop = await openShop();
  await shop.load('catalog', 'sku;nom;prix;taux de tva\nB;y;1;21');
  assert.equal(await rateOf('sku;nom;prix;tva\nA;x;12;21', {}, shop), '21');
});

test('a description names a new product, and renames a stored one only when told to', async () => {
  const shop = await stockedShop();
  await shop.load('catalog', `sku,description,price\nCAFE,<p>${'Rond '.repeat(80)}</p>,4.50\nSEL,Sel fin,1`, {
    taxRate: '20',
  });
  const { CAFE, SEL } = await shop.products();
  assert.deepEqual([CAFE.name, CAFE.price, CAFE.taxRate], ['Café', '4.50', '5.5']);
  assert.deepEqual([SEL.name, SEL.taxRate], ['Sel fin', '20']);
  assert.match(
    (await shop.refusal('catalog', 'sku,description,price,vat\nX,<p>Rond</p>,1,20'))[0],
    /web page/,
  );
  await shop.load('catalog', 'sku,description\nCAFE,Café moulu', { columns: { description: 'name' } });
  assert.equal((await shop.products()).CAFE.name, 'Café moulu');
});

test("a promotion's price never replaces the price beside it", async () => {
  for (const content of [
    'sku,Price,Sale price\nBOL,65,55',
    'sku,Price,Sale price\nBOL,65,',
    'sku,Sale price,Regular price\nBOL,55,65',
    'sku,Sale price\nBOL,65',
    'sku,Prix TTC,Price\nBOL,,65',
  ]) {
    const shop = await stockedShop();
    await shop.load('catalog', content);
    assert.equal((await shop.products()).BOL.price, '65.00', content);
  }
});

test('prices before tax get their tax, whatever a unit price beside them says', async () => {
  for (const unitPrice of ['', '110']) {
    const shop = await stockedShop();
    const report = await shop.load('catalog', `sku;Price tax excluded;Unit price\nBOL;55;${unitPrice}`);
    assert.match(report, /the tax is added to "Price tax excluded"/);
    assert.equal((await shop.products()).BOL.price, '66.00');
  }
});

test('a barcode shown as a number is one barcode, and what may be a list is asked about', async () => {
  const shop = await stockedShop();
  const barcodesOf = async (cell) => {
    await shop.load('catalog', `sku,barcode\nTHE,"${cell}"`);
    return (await shop.products()).THE.barcodes;
  };
  for (const cell of [
    '3,017,620,422,003',
    '3.017.620.422.003',
    '3 017 620 422 003',
    '3,017,620,422,003.00',
  ]) {
    assert.deepEqual(await barcodesOf(cell), ['3017620422003'], cell);
  }
  assert.deepEqual(await barcodesOf('8,077,102,146|96385074,4664'), ['0008077102146', '96385074', '4664']);
  for (const cell of ['3,017,620,422,004', '101,102', '4,000']) {
    await assert.rejects(barcodesOf(cell), /is one code or several/, cell);
  }
});

const JUMPS = 'sku,price\nCAFE,420\nTHE,0\nBOL,65';

test('a wild price stops the import until it is accepted, and the log keeps every old price', async () => {
  const shop = await stockedShop();
  const before = await shop.version();
  assert.deepEqual((await shop.refusal('catalog', JUMPS)).slice(0, -1), [
    'Row 2: the price of "CAFE" (Café) goes from 4.20 to 420.00.',
    'Row 3: the price of "THE" (Thé) goes from 2.50 to 0.00.',
  ]);
  assert.equal(await shop.version(), before);

  await shop.load('catalog', JUMPS, { acceptPriceJumps: true });
  await shop.load('catalog', JUMPS);
  const account = { id: 'boss', displayName: 'Boss', password: 'a long password', storeIds: [shop.id] };
  await saveUser(server.services, { ...account, roles: ['manager'] });
  const manager = await server.signIn('boss', account);
  const { entries } = (await manager.get('/audit', { action: 'catalog.price_changed' })).data;
  assert.deepEqual(
    entries.map(({ entityId, details }) => [entityId, details.oldPrice, details.newPrice]).sort(),
    [
      ['BOL', '60.00', '65.00'],
      ['CAFE', '4.20', '420.00'],
      ['THE', '2.50', '0.00'],
    ],
  );
});

test('a preview gives the columns and each change as data, and saves nothing', async () => {
  const shop = await stockedShop();
  const before = await shop.version();
  const content = 'sku,nom,prix,colour,stock,unit\nCAFE,Café,420,1,3,\nTHE,Thé,2.50,1,,\nSEL,Sel,1,,,kg';
  const preview = await shop.preview('catalog', content, { taxRate: '5.5' });
  assert.deepEqual(preview.columns.slice(2, 4), [
    { number: 3, heading: 'prix', field: 'price', samples: ['420', '2.50', '1'] },
    { number: 4, heading: 'colour', field: null, samples: ['1', '1', ''] },
  ]);
  assert.deepEqual(preview.counts, { added: 1, changed: 1, unchanged: 1, 'with opening stock booked': 1 });
  assert.deepEqual(preview.records[0], {
    outcome: 'changed',
    key: 'CAFE',
    name: 'Café',
    changes: [{ field: 'price', from: '4.20', to: '420.00' }],
  });
  assert.deepEqual(preview.priceJumps, [{ line: 2, key: 'CAFE', name: 'Café', from: '4.20', to: '420.00' }]);

  const { records } = await shop.preview('deliveries', 'bl,sku,qty\nBL-1,THE,4');
  assert.deepEqual(records, [{ outcome: 'added', key: 'BL-1', changes: [] }]);
  assert.equal(await shop.version(), before);
});

test('a preview asks about columns, and takes the answer by heading or by number', async () => {
  const shop = await stockedShop();
  const priceWith = async (content, columns) =>
    (await shop.preview('catalog', content, { columns })).records[0].changes[0].to;
  const twins = 'sku,Price,Price\nBOL,61,62';
  assert.equal((await shop.preview('catalog', twins)).question.field, 'price');
  assert.equal(await priceWith(twins, { 3: 'price' }), '62.00');
  assert.equal(await priceWith(twins, { 3: null }), '61.00');

  const foreign = 'Artikelnummer;Preis\nBOL;63';
  assert.equal((await shop.preview('catalog', foreign)).columns[1].heading, 'Preis');
  assert.equal(await priceWith(foreign, { artikelnummer: 'sku', Preis: 'price' }), '63.00');
  await assert.rejects(shop.load('catalog', twins, { columns: { Prize: 'price' } }), /no column "Prize"/);
});

test('the command line answers a question, previews and accepts a jump', async () => {
  const shop = await stockedShop();
  const file = write('Réf;Nom;Prix HT;TVA;Prix TTC\nA;Lampe;10,00;2,00;12,00\nTHE;Thé;20;1,10;21,10');
  const run = (...flags) =>
    runCommand(['import', 'catalog', file, '--store', shop.id, ...server.storage.flags, ...flags]);
  const answer = ['--column', 'TVA=ignore', '--column', '5=price', '--tax-rate', '20'];
  const checked = await run(...answer, '--check');
  assert.equal(checked.code, 1);
  assert.match(
    checked.stderr,
    /not read: "Prix HT", "TVA"[^]*"THE" changed: price 2.50 → 21.10[^]*"A" added[^]*--accept-price-jumps/,
  );
  assert.match((await run(...answer, '--accept-price-jumps')).stdout, /Products: 1 added, 1 changed/);
  const { A, THE } = await shop.products();
  assert.deepEqual([A.price, A.taxRate, THE.taxRate], ['12.00', '20', '5.5']);
});
