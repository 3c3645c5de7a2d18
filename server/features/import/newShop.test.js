// Follows the manual as a newcomer would: its files and its commands are taken from the pages themselves.
import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { findByCodes } from '../../../app/app/data/catalog/index.js';
import { withCheckDigit } from '../../../rules/index.js';
import { outcomes } from '../../../testing/api.js';
import { runCommand, spawnServer } from '../../../testing/cli.js';
import { startDevice } from '../../../testing/device.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { createStorage, POSTGRES_URL } from '../../../testing/storage.js';

const MAIN = fileURLToPath(new URL('../../cli/main.js', import.meta.url));
const LARGE_CATALOG = 5000;

const blocksOf = (page) =>
  [
    ...readFileSync(new URL(`../../../docs/${page}`, import.meta.url), 'utf8').matchAll(
      /^```(.*)\n([^]*?)^```/gm,
    ),
  ].map(([, label, text]) => ({ label, text }));

const isCommands = ({ text }) => /^warehouse-pos /m.test(text);

test('the manual leads from an empty folder to a sale, and on through imports while the till sells', async (t) => {
  const home = mkdtempSync(join(tmpdir(), 'new-shop-'));
  const postgres = POSTGRES_URL && (await createStorage());
  const stops = [() => rmSync(home, { recursive: true }), () => postgres?.remove()];
  t.after(async () => {
    for (const stop of stops.toReversed()) await stop();
  });
  const env = {
    HOME: home,
    WAREHOUSE_POS_DATA: join(home, 'warehouse-pos'),
    ...(postgres && { WAREHOUSE_POS_DATABASE_URL: postgres.config.databaseUrl }),
  };
  const type = async (lines) => {
    const script = lines.replace(/(?<=^|' )warehouse-pos /gm, `"${process.execPath}" "${MAIN}" `);
    return (await promisify(exec)(`set -e\n${script}`, { cwd: home, env: { ...process.env, ...env } }))
      .stdout;
  };

  // The page starts with the set-up on screen, which a browser test follows.
  const [, firstSteps, catalog, ...laterSteps] = blocksOf('store-setup.md');
  writeFileSync(join(home, 'catalog.csv'), catalog.text);
  const printed = await type(firstSteps.text.replace(/^warehouse-pos serve$/m, ''));
  const [, password] = /\btill\b.* (\S+)$/m.exec(printed);
  const server = await spawnServer([], { env });
  stops.push(server.kill);

  const { token, user } = (
    await server.call('/auth/login', { body: { username: 'till', password, deviceId: 'pc' } })
  ).data;
  const read = async (path) => (await server.call(path, { token })).data;
  const [coffee] = (await read('/stores/corner/catalog')).products;
  const sell = async () => {
    const { id: productId, price } = coffee;
    const sale = bareSale({
      storeId: 'corner',
      cashierId: user.id,
      lines: [{ productId, qty: 1, unitPrice: price, lineDiscount: 0, lineTotal: price }],
      total: price,
    });
    sale.payments[0].amount = price;
    assert.deepEqual(
      outcomes((await server.call('/sync/outbox', { token, body: [toItem('sale', sale)] })).data),
      ['ok'],
    );
  };
  await sell();
  assert.deepEqual(
    (await read('/sales?storeId=corner')).sales.map(({ total }) => total),
    ['4.20'],
  );

  const device = await startDevice({ server, username: 'till', password });
  stops.push(device.stop);
  await type(
    laterSteps
      .filter(isCommands)
      .map(({ text }) => text)
      .join(''),
  );
  const examples = blocksOf('import.md');
  for (const { label, text } of examples.filter(({ label }) => label.startsWith('csv '))) {
    writeFileSync(join(home, label.split(' ')[1]), text);
  }
  assert.match(
    await type(examples.find(isCommands).text),
    /1 added, 1 changed[^]*Deliveries: 1 added[^]*Pick orders: 2 added/,
  );
  const { stockLevels } = await read('/stores/corner/catalog');
  assert.deepEqual(
    stockLevels.filter(({ productId }) => productId === coffee.id).map(({ quantity }) => quantity),
    ['23'],
  );

  const barcodeOf = (index) => withCheckDigit(String(952100000000 + index));
  const rows = Array.from(
    { length: LARGE_CATALOG },
    (_, index) => `P${index},${barcodeOf(index)},Produit ${index},1.50,20,3`,
  );
  writeFileSync(join(home, 'large.csv'), ['sku,barcode,name,price,tax rate,stock', ...rows].join('\n'));
  let isImporting = true;
  const imported = runCommand(
    ['import', 'catalog', join(home, 'large.csv'), '--store', 'corner'],
    env,
  ).finally(() => (isImporting = false));
  while (isImporting) await Promise.all([sell(), device.data.sync.once()]);
  const { code, stdout, stderr } = await imported;
  assert.equal(code, 0, stderr);
  assert.match(stderr, /Saved 50%[^]*Saved 100%/);
  assert.match(stdout, /Products: 5000 added, 5000 with opening stock booked/);
  await device.data.sync.once();
  const found = await findByCodes(device.data, [barcodeOf(0), barcodeOf(LARGE_CATALOG - 1)]);
  assert.deepEqual(found.map(({ product }) => product.name).sort(), ['Produit 0', 'Produit 4999']);
  await type('warehouse-pos verify');
});
