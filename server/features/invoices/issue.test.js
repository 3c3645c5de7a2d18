import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagsOf, openApi, outcomes } from '../../../testing/api.js';
import {
  askInvoice,
  BUYER,
  cancellationOf,
  invoiceUrl,
  returnOf,
  sendSale,
} from '../../../testing/invoices.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { noteRestore } from '../../core/feed/restores.js';
import { saveStore } from '../../company/stores/stores.js';
import { writeStore } from '../../core/db/writeStore.js';

const THREE_PENS = { lines: [{ productId: 'mai-101', qty: '3' }] };

const documentsOf = async (client, sale) => (await client.get(invoiceUrl(sale))).data.documents;
const figuresOf = (documents) => documents.map(({ kind, total, tax }) => [kind, total, tax]);
const setStore = (server, changes) =>
  writeStore(server.services, 'store-1', (write) => saveStore(write, changes));

test('requests that race give each sale one invoice, and leave no gap', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const sales = [await sendSale(cashier), await sendSale(cashier), await sendSale(cashier)];
  const answers = await Promise.all(
    [...sales, ...sales, bareSale()].reverse().map((sale) => askInvoice(cashier, sale)),
  );
  assert.equal(answers.shift().code, 'sale_not_received');
  assert.deepEqual(answers.slice(0, 3), answers.slice(3));
  const numbers = answers
    .slice(3)
    .map(([{ number }]) => number)
    .sort();
  assert.deepEqual(
    numbers,
    ['1', '2', '3'].map((place) => numbers[0].slice(0, -1) + place),
  );

  const other = await askInvoice(manager, sales[0], { buyer: { ...BUYER, name: 'Another' } });
  assert.equal(other.code, 'invoice_issued');
  const { entries } = (await manager.get('/audit', { action: 'invoice.issued' })).data;
  assert.deepEqual(
    entries.map(({ userId }) => userId),
    ['cashier', 'cashier', 'cashier'],
  );
  await assert.rejects(server.db.deleteFrom('invoices').execute(), /append-only/);
});

test('a refusal says what to mend, and takes no number', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const sale = await sendSale(cashier);
  assert.equal(
    (await askInvoice(cashier, sale, { buyer: { ...BUYER, siren: '123456783' } })).field,
    'buyer.siren',
  );
  assert.equal((await askInvoice(manager, { ...sale, storeId: 'store-2' })).code, 'sale_not_received');
  assert.equal(
    (await askInvoice(cashier, await sendSale(cashier, { currency: 'CHF' }))).code,
    'invoice_currency',
  );
  const underpaid = { payments: [{ id: 'short', method: 'cash', amount: '1.00', status: 'approved' }] };
  for (const wrong of [{ total: '1.99' }, { taxes: [{ rate: '20', net: '2.00', tax: '0.00' }] }, underpaid]) {
    assert.equal((await askInvoice(cashier, await sendSale(cashier, wrong))).code, 'invoice_figures_wrong');
  }
  await setStore(server, { taxId: null });
  assert.match((await askInvoice(cashier, sale)).message, /store update store-1 --tax-id/);
  await setStore(server, { taxId: BUYER.vatNumber });
  const [{ number }] = await askInvoice(cashier, sale);
  assert.match(number, /^F-\w{5}-00001$/);

  assert.deepEqual(await documentsOf(manager, { ...sale, storeId: 'store-2' }), []);
  assert.equal((await manager.get(`/stores/store-2/invoices/${number}/ubl`)).status, 404);
});

test("another system's bare sale can be invoiced", async (t) => {
  const { cashier } = await openApi(t);
  const sale = bareSale();
  await cashier.send(toItem('sale', sale));
  assert.deepEqual(figuresOf(await askInvoice(cashier, sale)), [['invoice', '2.00', '0.33']]);
});

test('a return becomes a credit note, whether it comes before or after the invoice', async (t) => {
  const { server, cashier } = await openApi(t);
  const sale = await sendSale(cashier, THREE_PENS);
  const before = returnOf(sale, [{ saleLine: 0, qty: '1' }]);
  const after = returnOf(sale, [{ saleLine: 0, qty: '2' }], [{ kind: 'return', record: before }]);
  await cashier.send(toItem('return', before));
  assert.deepEqual(await documentsOf(cashier, sale), []);
  await askInvoice(cashier, sale);
  await setStore(server, { address: null });
  assert.deepEqual(outcomes(await cashier.send(toItem('return', after), toItem('return', after))), [
    'ok',
    'ok',
  ]);

  const documents = await documentsOf(cashier, sale);
  assert.deepEqual(figuresOf(documents), [
    ['invoice', '6.00', '1.00'],
    ['credit_note', '2.00', '0.33'],
    ['credit_note', '4.00', '0.67'],
  ]);
  assert.match(documents[2].number, /^A-\w{5}-00002$/);
  assert.equal(documents[2].invoice.number, documents[0].number);
  assert.ok(!(await flagsOf(server, after.id)).includes('credit_note_differs'));
});

test('goods that offline tills took back twice are credited once, and flagged', async (t) => {
  const { server, cashier } = await openApi(t);
  const sale = await sendSale(cashier, THREE_PENS);
  await askInvoice(cashier, sale);
  const twoBack = () => toItem('return', returnOf(sale, [{ saleLine: 0, qty: '2' }]));
  const items = [twoBack(), twoBack(), toItem('cancellation', cancellationOf(sale))];
  assert.deepEqual(outcomes(await cashier.send(items)), ['ok', 'ok', 'ok']);
  assert.deepEqual(
    (await documentsOf(cashier, sale)).map(({ total }) => total),
    ['6.00', '4.00', '2.00'],
  );
  for (const { payload } of items.slice(1))
    assert.ok((await flagsOf(server, payload.id)).includes('credit_note_differs'));
});

test('a restore opens a new series, and an earlier sale then needs a manager', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const [kept, doubtful] = [await sendSale(cashier), await sendSale(cashier)];
  const [first] = await askInvoice(cashier, kept);
  await noteRestore(server.services);
  assert.deepEqual(await flagsOf(server, 'store-1'), ['invoice_series_closed']);

  assert.deepEqual(await askInvoice(cashier, kept), [first]);
  assert.equal((await askInvoice(cashier, doubtful)).code, 'invoice_maybe_lost');
  assert.equal((await askInvoice(cashier, doubtful, { neverInvoiced: true })).code, 'forbidden');
  const [second] = await askInvoice(manager, doubtful, { neverInvoiced: true });
  assert.notEqual(second.number.split('-')[1], first.number.split('-')[1]);

  const later = await sendSale(cashier, { createdAt: new Date(Date.now() + 1000).toISOString() });
  assert.equal((await askInvoice(cashier, later))[0].number, second.number.replace(/1$/, '2'));
});

test("neither a cancelled sale nor a party with another company's VAT number gets an invoice", async (t) => {
  const { server, cashier } = await openApi(t);
  const [sale, cancelled] = [await sendSale(cashier), await sendSale(cashier)];
  await cashier.send(toItem('cancellation', cancellationOf(cancelled)));
  assert.equal((await askInvoice(cashier, cancelled)).code, 'invoice_sale_cancelled');

  const vatNumber = 'FR40303265045';
  assert.equal(
    (await askInvoice(cashier, sale, { buyer: { ...BUYER, vatNumber } })).field,
    'buyer.vatNumber',
  );
  await setStore(server, { siret: '12345678200010', taxId: vatNumber });
  assert.equal((await askInvoice(cashier, sale)).code, 'invoice_seller_mismatch');
  assert.deepEqual([await documentsOf(cashier, sale), await documentsOf(cashier, cancelled)], [[], []]);
});
