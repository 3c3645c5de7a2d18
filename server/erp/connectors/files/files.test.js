import assert from 'node:assert/strict';
import { appendFile, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startLinkedServer } from '../../../../testing/erp/linkedServer.js';
import { openShop } from '../../../../testing/erp/shop.js';
import { findCustomer } from '../../../company/customers/customers.js';
import { addAccount } from '../../../company/staff/accounts.js';
import { addStore } from '../../../company/stores/settings.js';
import { openOutgoing } from './outgoing.js';

const PASSWORD = 'a long enough password';
const CATALOG = 'référence;désignation;prix TTC;TVA\nTHE;Thé vert;4,22;5,5\nSAV;=Savon;2,40;20\n';

const newFolder = async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'warehouse-pos-files-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

/** A shop whose ERP shares `folder`, and has put its catalog there. */
const openLinkedShop = async (t, folder) => {
  const { server, exchange } = await startLinkedServer({ erp: 'files', erpFolder: folder });
  t.after(() => server.stop());
  await addStore(server.services, { id: 'shop', name: 'Shop' });
  const roles = ['manager', 'cashier', 'receiver', 'picker', 'counter'];
  await addAccount(server.services, { username: 'boss', password: PASSWORD, roles, storeIds: ['shop'] });
  await exchange();
  const put = (kind, name, text) => writeFile(join(folder, 'in', 'shop', kind, name), text);
  const settle = async () => {
    await exchange();
    await exchange();
  };
  await put('catalog', 'articles.csv', CATALOG);
  await settle();
  const list = async (...path) => (await readdir(join(folder, ...path))).sort();
  const read = async (...path) => readFile(join(folder, ...path), 'utf8');
  return { server, exchange, settle, put, list, read, shop: await openShop(server, 'boss', PASSWORD) };
};

const rowsOf = (text) => text.trim().split('\r\n').slice(1);

test('a catalog, customers, a delivery and an order come in from the folder', async (t) => {
  const { server, shop, put, settle, list } = await openLinkedShop(t, await newFolder(t));
  await put('deliveries', 'bl.csv', 'n° BL;fournisseur;code article;quantité\nBL-1;Thés du Sud;CAFE;10\n');
  await put('catalog', 'more.csv', 'sku,name,price,tax rate\nCAFE,Café,3.10,5.5\n');
  await put('pick-orders', 'orders.csv', 'commande;code article;quantité\nC-7;THE;2\n');
  await put(
    'customers',
    'clients.csv',
    'Code client;Raison sociale;Encours autorisé\nC1;Bar du Port;1 500,50\n',
  );
  await settle();

  assert.equal((await shop.product('THE')).price, '4.22');
  assert.equal((await shop.deliveries())[0].noteRef, 'BL-1');
  assert.equal((await shop.orders())[0].reference, 'C-7');
  const { name, creditLimit } = await findCustomer(server.db, 'C1');
  assert.deepEqual([name, creditLimit], ['Bar du Port', '1500.5']);
  assert.deepEqual(await list('in', 'shop', 'deliveries'), []);
});

test('a file is left alone while it grows', async (t) => {
  const folder = await newFolder(t);
  const { shop, put, exchange } = await openLinkedShop(t, folder);
  await put('catalog', 'slow.csv', 'sku,name,tax rate,price\nVASE,Vase,20,1');
  await exchange();
  await appendFile(join(folder, 'in', 'shop', 'catalog', 'slow.csv'), '9.90\n');
  await exchange();
  assert.equal(await shop.product('VASE'), undefined);
  await exchange();
  assert.equal((await shop.product('VASE')).price, '19.90');
});

test('a bad file is set aside with its reasons, changes nothing, and is flagged', async (t) => {
  const { server, put, settle, list, read } = await openLinkedShop(t, await newFolder(t));
  await put('customers', 'bad.csv', 'code;nom;siren\nC1;Bon;\nC2;Faux;123456783\nC1;Double;\n');
  await settle();

  const [file, reasons] = await list('refused', 'shop', 'customers');
  assert.match(file, /-bad\.csv$/);
  assert.match(
    await read('refused', 'shop', 'customers', reasons),
    /^Row 3: siren.*\nRow 4: .*also on row 2/,
  );
  assert.equal(await findCustomer(server.db, 'C1'), undefined);
  assert.deepEqual(await server.db.selectFrom('flags').select('code').execute(), [{ code: 'file_refused' }]);
});

test('what happened goes out in numbered files, once, even where a restore brings the queue back', async (t) => {
  const folder = await newFolder(t);
  const { server, shop, put, settle, list, read } = await openLinkedShop(t, folder);
  await put('deliveries', 'bl.csv', 'n° BL;fournisseur;code article;quantité\nBL-1;Thés du Sud;SAV;10\n');
  await settle();
  await shop.receive(
    (await shop.deliveries())[0],
    { SAV: '6' },
    { scannedQty: '10', rejectedQty: '4', reason: 'damaged' },
  );
  const sale = await shop.sell({ THE: '1', SAV: '2' }, { tillSessionId: 'monday' });
  await shop.close(sale);
  await shop.count({ SAV: '3' });
  const queued = await server.db.selectFrom('erp_postings').selectAll().execute();
  await settle();

  const names = await list('out');
  assert.deepEqual(names, [
    '00000001-shop-delivery.csv',
    '00000002-shop-journal.txt',
    '00000003-shop-sales.csv',
    '00000004-shop-count.csv',
  ]);
  const [delivery, journal, sales, count] = await Promise.all(
    names.map(async (name) => rowsOf(await read('out', name))),
  );
  const from = (place, separator) => (row) => row.split(separator).slice(place).join(' ').trim();
  assert.deepEqual(delivery.map(from(3, ';')), [
    `BL-1 Thés du Sud SAV "'=Savon" MAGASIN 6`,
    `BL-1 Thés du Sud SAV "'=Savon"   4 damaged`,
  ]);
  assert.deepEqual(
    journal.map((row) => row.split('|').slice(10, 13).join(' ')),
    [
      'Caisse 9,02 0,00',
      'Ventes de marchandises 20 % 0,00 4,00',
      'Ventes de marchandises 5,5 % 0,00 4,00',
      'TVA collectée 20 % 0,00 0,80',
      'TVA collectée 5,5 % 0,00 0,22',
    ],
  );
  assert.deepEqual(sales.map(from(1, ';')).sort(), [
    `SAV "'=Savon" 2 20 4,00 0,80`,
    'THE Thé vert 1 5,5 4,00 0,22',
  ]);
  assert.deepEqual(count.map(from(7, ';')), ['MAGASIN -1']);

  await rm(join(folder, 'out'), { recursive: true });
  await server.db.deleteFrom('erp_postings').execute();
  await server.db.insertInto('erp_postings').values(queued).execute();
  await settle();
  assert.deepEqual(await list('out'), []);
  assert.equal((await shop.erp()).pending, 0);
});

test('a folder that is away is waited for, and is not made anew', async (t) => {
  const folder = await newFolder(t);
  const { shop, settle, list } = await openLinkedShop(t, folder);
  await shop.sell({ THE: '1' });
  await rename(folder, `${folder}-away`);
  await settle();
  await assert.rejects(list(), { code: 'ENOENT' });
  await rename(`${folder}-away`, folder);
  await settle();
  assert.deepEqual(await list('out'), ['00000001-shop-journal.txt', '00000002-shop-sales.csv']);
});

test('after a crash, a listed file is finished and an unlisted one is written again', async (t) => {
  const folder = await newFolder(t);
  await mkdir(join(folder, 'work'));
  const leave = (name, text) => writeFile(join(folder, 'work', name), text);
  await leave('sent.jsonl', '\n["shop/pick:a/pick.csv","00000001-shop-pick.csv"]\n["shop/pick:b/pi');
  await leave('00000001-shop-pick.csv', 'whole');
  await leave('00000002-shop-pick.csv', 'ha');
  const send = (id) =>
    openOutgoing(folder).sendOnce(
      { store: { id: 'shop' }, reference: `pick:${id}` },
      { name: 'pick.csv', content: id },
    );
  for (const id of ['a', 'b', 'b']) await send(id);

  const names = (await readdir(join(folder, 'out'))).sort();
  assert.deepEqual(await Promise.all(names.map((name) => readFile(join(folder, 'out', name), 'utf8'))), [
    'whole',
    'b',
  ]);
});
