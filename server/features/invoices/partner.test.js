import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';
import { runCommand } from '../../../testing/cli.js';
import { askInvoice, cancellationOf, returnOf, sendSale } from '../../../testing/invoices.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { createPartner } from './partners.js';

const asPartner =
  (server, token) =>
  (path, params, storeId = 'store-1') =>
    server.request({ url: `/partner/stores/${storeId}/${path}`, params, token });

test('a token from the command line reads its own stores, nothing else, and only until it is revoked', async (t) => {
  const { server } = await openApi(t, { persistent: true });
  const partner = (...args) => runCommand(['partner', ...args, ...server.storage.flags]);
  const token = (await partner('create', 'books', '--store', 'store-1')).stdout.trim();
  const read = asPartner(server, token);

  assert.deepEqual((await read('documents')).data, { documents: [], cursor: null, hasMore: false });
  assert.equal((await read('documents', {}, 'store-2')).status, 403);
  assert.equal((await server.request({ url: '/sales', token })).status, 401);
  assert.ok(
    !JSON.stringify(await server.db.selectFrom('partner_tokens').selectAll().execute()).includes(token),
  );
  await assert.rejects(createPartner(server.services, 'books', ['store-2']), { code: 'partner_exists' });

  assert.equal((await partner('revoke', 'books')).code, 0);
  assert.equal((await read('documents')).status, 401);
});

test('the feed gives each document once, across pages and a restart', async (t) => {
  const { server, cashier } = await openApi(t, { persistent: true });
  const read = asPartner(server, await createPartner(server.services, 'books', ['store-1']));
  const sales = [await sendSale(cashier), await sendSale(cashier)];
  for (const sale of sales) await askInvoice(cashier, sale);

  const first = (await read('documents', { limit: 1 })).data;
  assert.deepEqual([first.documents.map(({ saleId }) => saleId), first.hasMore], [[sales[0].id], true]);
  await server.restart();
  await cashier.send(toItem('cancellation', cancellationOf(sales[0])));
  const { documents, cursor } = (await read('documents', { cursor: first.cursor })).data;
  assert.deepEqual(
    documents.map(({ kind, saleId }) => [kind, saleId]),
    [
      ['invoice', sales[1].id],
      ['credit_note', sales[0].id],
    ],
  );
  assert.deepEqual((await read('documents', { cursor })).data, { documents: [], cursor, hasMore: false });
  assert.equal((await read('documents', { cursor: `${cursor}000` })).data.code, 'server_restored');

  const file = await read(`documents/${documents[1].number}/ubl`);
  assert.equal(file.headers['content-type'], 'application/xml');
  assert.match(file.data, /<cbc:CreditNoteTypeCode>381</);
});

test('daily totals hold consumer sales less their refunds, and nothing of an invoiced sale', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const lines = [
    { productId: 'mai-101', qty: '3' },
    { productId: 'bread', unitPrice: '10.55', taxRate: '5.5' },
  ];
  // Half past midnight on the 15th in Paris.
  const createdAt = '2026-07-14T22:30:00Z';
  const [consumer, business] = [
    await sendSale(cashier, { lines, createdAt }),
    await sendSale(cashier, { lines, createdAt }),
  ];
  await askInvoice(cashier, business);
  const nextDay = { createdAt: '2026-07-16T10:00:00Z' };
  for (const sale of [consumer, business]) {
    await cashier.send(toItem('return', { ...returnOf(sale, [{ saleLine: 0, qty: '1' }]), ...nextDay }));
  }
  // More than one page of the ledger, and late.
  await cashier.send(Array.from({ length: 500 }, () => toItem('sale', bareSale({ createdAt }))));

  const period = { from: '2026-07-14', to: '2026-07-16' };
  const read = asPartner(server, await createPartner(server.services, 'books', ['store-1']));
  const { data } = await read('consumer-totals', period);
  assert.deepEqual(data.days, [
    {
      date: '2026-07-15',
      sales: 501,
      refunds: 0,
      invoiced: 1,
      net: '850.00',
      tax: '166.55',
      taxes: [
        { rate: '5.5', net: '10.00', tax: '0.55' },
        { rate: '20', net: '840.00', tax: '166.00' },
      ],
    },
    {
      date: '2026-07-16',
      sales: 0,
      refunds: 1,
      invoiced: 1,
      net: '-1.67',
      tax: '-0.33',
      taxes: [{ rate: '20', net: '-1.67', tax: '-0.33' }],
    },
  ]);
  assert.deepEqual((await manager.get('/stores/store-1/consumer-totals', period)).data, data);
  assert.equal((await read('consumer-totals', { from: '2026-07-01', to: '2026-08-01' })).status, 400);
});
