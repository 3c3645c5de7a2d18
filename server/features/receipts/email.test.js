import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readSaleDetail } from '../../../app/app/data/history/saleDetail.js';
import { emailReceipt } from '../../../app/app/data/receipts/receipts.js';
import { countRows } from '../../../testing/api.js';
import { flagsStarting } from '../../../testing/cardShop.js';
import { startMailServer } from '../../../testing/mailServer.js';
import { startServer } from '../../../testing/server.js';
import { openShop, PEN, productByCode, sellForCash } from '../../../testing/shop.js';
import { POSTGRES_URL } from '../../../testing/storage.js';
import { saveProducts } from '../../company/products/products.js';
import { createLog } from '../../core/log.js';
import { createStore } from '../../company/stores/stores.js';
import { getStore } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { sendReceipts } from './send.js';

const EMAIL = 'client@example.com';

const openMailShop = async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const logged = [];
  const shop = await openShop(t, {
    config: mail.config,
    log: createLog('debug', { write: (line) => logged.push(line) }),
  });
  const { data } = shop.device;
  return {
    ...shop,
    mail,
    logged,
    send: () => shop.server.services.jobs.run('receipt-mail'),
    sellAndEmail: async () => {
      const record = await sellForCash(data);
      await emailReceipt(data, { kind: 'sale', record, email: EMAIL, language: 'fr' });
      await data.sync.once();
      return record;
    },
  };
};

test('a receipt asked for offline is sent once, in its language, with names kept as text', async (t) => {
  const { server, device, mail, send, sellAndEmail } = await openMailShop(t);
  const product = {
    ...(await productByCode(device.data, PEN)),
    name: '<b>Crème</b> "=1+1"\r\nBcc: x\u001b@',
  };
  await writeStore(server.services, 'store-1', (write) => saveProducts(write, [product]));
  await device.data.sync.once();

  device.network.offline = true;
  const sale = await sellAndEmail();
  await send();
  assert.equal(mail.messages.length, 0);
  device.network.offline = false;
  await device.data.sync.once();
  // As two API processes would, outside the job's own queue.
  await Promise.all([sendReceipts(server.services), sendReceipts(server.services)]);
  await send();

  const [message, ...others] = mail.messages;
  assert.deepEqual([message.recipients, others], [[EMAIL], []]);
  assert.equal(message.subject, `Épicerie du Marché - Ticket ${sale.number}`);
  assert.match(message.text, /^<b>Crème<\/b> "=1\+1" Bcc: x @ +2,00 €$/m);
  assert.match(message.html, /&lt;b&gt;Crème&lt;\/b&gt;/);
  assert.equal(message.attachments[0].contentType, 'image/png');
  assert.deepEqual(await device.data.db.all("SELECT id FROM outbox WHERE entity_type = 'receipt'"), []);
  assert.deepEqual(await device.data.db.all('SELECT sale_id, channel, email FROM receipts'), [
    { sale_id: sale.id, channel: 'email', email: EMAIL },
  ]);
  const { sent_at: sentAt } = await server.db.selectFrom('receipts').select('sent_at').executeTakeFirst();
  assert.ok(sentAt >= sale.createdAt);
});

test('a passing refusal is tried again later, a final one is flagged, and neither logs the address', async (t) => {
  const { server, mail, logged, send, sellAndEmail } = await openMailShop(t);
  mail.refuseWith = 451;
  await sellAndEmail();
  await send();
  mail.refuseWith = null;
  await send();
  assert.equal(mail.messages.length, 0);
  server.clock.advance(61_000);
  await send();
  assert.equal(mail.messages.length, 1);

  mail.refuseWith = 550;
  await sellAndEmail();
  await send();
  assert.deepEqual(await flagsStarting(server, 'email'), ['email_failed']);
  assert.match(logged.join(), /451.*550/s);
  assert.ok(!logged.join().includes(EMAIL));
});

test('the route queues one email for an id, and takes one plain address only', async (t) => {
  const { server, device, mail, send } = await openMailShop(t);
  const { id: saleId } = await sellForCash(device.data);
  await device.data.sync.once();
  const cashier = await server.signIn('cashier');
  const ask = (body) => cashier.post('/receipts/email', { saleId, email: EMAIL, ...body });

  for (const email of [
    'client',
    'a@b',
    'a..b@example.com',
    `${EMAIL},b@example.com`,
    `${EMAIL}\nBcc: b@example.com`,
  ]) {
    assert.equal((await ask({ email })).data.field, 'email', email);
  }
  assert.equal((await ask({ saleId: 'none' })).status, 404);
  await ask({ id: 'receipt-1', language: 'en', duplicate: true });
  await ask({ id: 'receipt-1', language: 'en', duplicate: true });
  await send();
  assert.equal(mail.messages.length, 1);
  assert.match(mail.messages[0].text, /DUPLICATE/);
});

test('a replay sends no email', async (t) => {
  const { server, device, mail, send } = await openMailShop(t);
  const { id: saleId, createdAt } = await sellForCash(device.data);
  await device.data.sync.once();
  const payload = { id: 'receipt-1', saleId, createdAt, email: EMAIL };
  const item = { id: 'item-1', entityType: 'receipt', entityId: saleId, payload, replay: true };
  const [{ status }] = await (await server.signIn('cashier')).send(item);
  await send();
  assert.deepEqual([status, mail.messages], ['ok', []]);
});

test('outside the demo, tills offer email only once there is a mail server', async (t) => {
  const server = await startServer({ demo: false, jobs: false, listen: false });
  t.after(() => server.stop());
  await createStore(server.services, { id: 'shop' });
  const offersMail = async () => {
    await server.services.jobs.run('receipt-mail');
    return (await getStore(server.db, 'shop')).mail;
  };
  assert.equal(await offersMail(), false);
  Object.assign(server.services.config, { smtpUrl: 'smtp://127.0.0.1', mailFrom: 'shop@example.com' });
  assert.equal(await offersMail(), true);
});

test('the log holds an emailed receipt once, and one that fails shows on its sale', async (t) => {
  const { server, device, mail, send, sellAndEmail } = await openMailShop(t);
  mail.refuseWith = 550;
  const sale = await sellAndEmail();
  const { entries } = (await (await server.signIn('manager')).get('/audit', { action: 'receipt.emailed' }))
    .data;
  assert.deepEqual(
    entries.map(({ entityId }) => entityId),
    [sale.id],
  );

  await send();
  await device.data.sync.once();
  const { timeline } = await readSaleDetail(device.data, sale.id);
  assert.deepEqual(
    timeline.map(({ type, action }) => action ?? type),
    ['sale', 'receipt.emailed', 'receipt.failed'],
  );
});

test(
  'an email that waited through a crash of PostgreSQL is sent, unless its address was erased meanwhile',
  { skip: !POSTGRES_URL && 'it needs PostgreSQL' },
  async (t) => {
    const { server, device, mail, send, sellAndEmail } = await openMailShop(t);
    const record = await sellAndEmail();
    await emailReceipt(device.data, { kind: 'sale', record, email: 'gone@example.com', language: 'fr' });
    await device.data.sync.once();
    // This is what recovery from a crash does to every unlogged table.
    const { rows } =
      await sql`select relname from pg_class where relpersistence = 'u' and relkind = 'r'`.execute(server.db);
    for (const { relname } of rows) await sql`truncate ${sql.table(relname)}`.execute(server.db);

    await (await server.signIn('manager')).post('/receipts/erase', { email: 'gone@example.com' });
    await send();
    assert.deepEqual(
      mail.messages.map(({ recipients }) => recipients),
      [[EMAIL]],
    );
    assert.equal(await countRows(server, 'unsent_addresses'), 0);
  },
);
