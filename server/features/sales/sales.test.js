import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canonical, discountToApprove, sum } from '../../../rules/index.js';
import { flagsOf, levelOf, openApi, outcomes } from '../../../testing/api.js';
import { approveAs, bareSale, createTill, toItem } from '../../../testing/sales.js';
import { getProducts, saveProducts } from '../../company/products/products.js';
import { tendersOf } from '../../../testing/ledger.js';
import { findEntry } from '../../core/ledger/entries.js';
import { writeStore } from '../../core/db/writeStore.js';

const openSales = async (t) => {
  const api = await openApi(t);
  /** Sends a sale, which must be stored, and gives its flags. */
  const flagsAfter = async (sale) => {
    assert.deepEqual(outcomes(await api.cashier.send(toItem('sale', sale))), ['ok']);
    return flagsOf(api.server, sale.id);
  };
  return { ...api, sell: createTill(), flagsAfter };
};

test("a till's sale is stored with no flag, in the store's business day, and takes its stock", async (t) => {
  const { server, sell, flagsAfter } = await openSales(t);
  const [pens, cheese] = [await levelOf(server, 'mai-101'), await levelOf(server, 'fra-101')];
  const sale = sell({
    createdAt: new Date().toISOString(),
    lines: [
      { productId: 'mai-101', qty: '2' },
      { productId: 'fra-101', unitPrice: '12.66', stockQty: '0.423' },
      { productId: 'fra-101', unitPrice: '27.50', stockQty: '1' },
    ],
  });
  assert.deepEqual(await flagsAfter(sale), []);
  assert.deepEqual((await findEntry(server.db, sale.id)).record, sale);
  assert.equal(await levelOf(server, 'mai-101'), pens - 2);
  assert.equal(await levelOf(server, 'fra-101'), (cheese * 1000 - 1423) / 1000);

  const late = sell({ createdAt: '2026-07-14T22:30:00Z' });
  await flagsAfter(late);
  const row = await server.db.selectFrom('ledger').selectAll().where('id', '=', late.id).executeTakeFirst();
  assert.deepEqual(
    [row.business_day, row.hour, row.total_minor, (await tendersOf(server, late.id)).cash],
    ['2026-07-15', 0, 200, 200],
  );
});

test("another system's sale is kept as it came, completed for reading, and flagged for what it lacks", async (t) => {
  const { server, flagsAfter } = await openSales(t);
  const sale = bareSale({
    lines: [{ productId: 'mai-101', qty: 3, unitPrice: 2, shelf: 'kept' }],
    total: 6,
    payments: [{ id: 'p', method: 'cash', amount: 10, status: 'approved' }],
    syncState: 'pending',
  });
  assert.deepEqual(await flagsAfter(sale), ['seal_missing', 'till_session_missing']);

  const { record } = await findEntry(server.db, sale.id);
  const [{ name, lineTotal, taxRate, shelf }] = record.lines;
  assert.deepEqual([name, lineTotal, taxRate, shelf], ['Surligneur jaune', '6.00', '20', 'kept']);
  assert.deepEqual([record.total, record.change, record.currency], ['6.00', '4.00', 'EUR']);
  assert.deepEqual(record.taxes, [{ rate: '20', net: '5.00', tax: '1.00' }]);
  const row = await server.db.selectFrom('ledger').selectAll().executeTakeFirst();
  assert.deepEqual([row.record, (await tendersOf(server, sale.id)).cash], [canonical(sale), 600]);
});

test('a sale that took money is flagged and never refused', async (t) => {
  const { server, sell, flagsAfter } = await openSales(t);
  await writeStore(server.services, 'store-1', async (write) => {
    const product = (await getProducts(write.trx, 'store-1', ['epi-101'])).get('epi-101');
    await saveProducts(write, [{ ...product, active: false }]);
  });
  const cash = (amount) => [{ id: 'p', method: 'cash', amount, status: 'approved' }];
  const cases = {
    price_differs: { lines: [{ productId: 'mai-101', unitPrice: '1.90' }] },
    tax_rate_differs: { lines: [{ productId: 'mai-101', taxRate: '5.5' }] },
    product_retired: { lines: [{ productId: 'epi-101' }] },
    'product_unknown stock_negative': { lines: [{ productId: 'never-heard-of' }] },
    stock_negative: { lines: [{ productId: 'epi-102', qty: '500' }] },
    total_differs: { total: '1.00', payments: cash('1.00') },
    taxes_differ: { taxes: [{ rate: '20', net: '2.00', tax: '0.00' }] },
    payments_differ: { payments: cash('1.50') },
    settings_differ: { currency: 'CHF' },
    dated_ahead: { createdAt: '2998-01-01T12:00:00Z' },
  };
  for (const [codes, changes] of Object.entries(cases))
    assert.deepEqual(await flagsAfter(sell(changes)), codes.split(' '));
  assert.deepEqual(await flagsAfter(sell({ payments: cash('1.00'), cashRounding: '-1.00' })), [
    'payments_differ',
  ]);
});

test("a sale in another currency is kept, and neither it nor its cancellation counts in the store's totals", async (t) => {
  const { server, cashier, manager } = await openSales(t);
  const takings = async () => {
    const { totals } = (await manager.get('/stores/store-1/totals?by=year')).data;
    return ['total', 'tax', 'cash'].map((figure) => sum(totals.map((period) => period[figure])).toFixed(2));
  };
  const before = await takings();
  const sale = bareSale({ currency: 'CHF' });
  assert.deepEqual(outcomes(await cashier.send(toItem('sale', sale))), ['ok']);
  assert.equal((await findEntry(server.db, sale.id)).record.currency, 'CHF');
  assert.deepEqual(await takings(), before);

  const { id: saleId, createdAt } = sale;
  const cancellation = { id: 'undo-1', saleId, createdAt, cancelReason: 'Francs', cancelledBy: 'manager' };
  assert.deepEqual(outcomes(await manager.send(toItem('cancellation', cancellation))), ['ok']);
  assert.deepEqual(await takings(), before);

  const sameId = toItem('sale', bareSale({ id: cancellation.id }));
  assert.deepEqual(outcomes(await cashier.send(sameId)), ['id_reused']);
});

test('a sale that took no money is refused, unless there was nothing to pay', async (t) => {
  const { cashier } = await openSales(t);
  const declined = [{ id: 'p', method: 'card', amount: 2, status: 'declined' }];
  const free = { lines: [{ productId: 'mai-101', qty: 1, unitPrice: 0 }], total: 0, payments: [] };
  const sales = [
    bareSale({ payments: declined }),
    bareSale({ status: 'open', payments: [] }),
    bareSale(free),
  ];
  assert.deepEqual(outcomes(await cashier.send(sales.map((sale) => toItem('sale', sale)))), [
    'sale_not_paid',
    'sale_not_paid',
    'ok',
  ]);
});

test("a discount above the limit needs the manager's signature over that discount", async (t) => {
  const { cashier, sell, flagsAfter } = await openSales(t);
  const lines = [{ productId: 'cav-010', qty: '1', unitPrice: '100.00' }];
  const discounted = async (id, cartDiscount, shown, pin) => {
    const subject = discountToApprove({ id, currency: 'EUR', lines, cartDiscount: shown }, '20');
    return sell({ id, lines, cartDiscount, approval: await approveAs(cashier, subject, { pin }) });
  };
  assert.deepEqual(await flagsAfter(sell({ lines, cartDiscount: '20.00' })), []);
  assert.deepEqual(await flagsAfter(sell({ lines, cartDiscount: '25.00' })), ['discount_unapproved']);
  assert.deepEqual(await flagsAfter(await discounted('signed', '25.00', '25.00')), []);
  assert.deepEqual(await flagsAfter(await discounted('grown', '50.00', '25.00')), ['discount_unapproved']);
  assert.deepEqual(await flagsAfter(await discounted('forged', '25.00', '25.00', '000000')), [
    'approval_invalid',
  ]);
});

test('seals may arrive in any order; a changed record, a fork and a broken link are flagged', async (t) => {
  const { sell, flagsAfter } = await openSales(t);
  const [first, second, third] = [sell(), sell(), sell()];
  for (const sale of [third, first, second]) assert.deepEqual(await flagsAfter(sale), []);
  assert.deepEqual(await flagsAfter({ ...sell(), number: 'changed afterwards' }), ['seal_wrong']);
  assert.deepEqual(await flagsAfter(createTill(first.deviceId)()), ['seal_forked']);

  const twins = await openSales(t);
  const [one, other] = [createTill(), createTill()];
  const [ones, others] = [
    [one(), one(), one()],
    [other(), other(), other()],
  ];
  assert.deepEqual(await twins.flagsAfter(ones[1]), []);
  assert.deepEqual(await twins.flagsAfter(others[0]), ['seal_unlinked']);
  assert.deepEqual(await twins.flagsAfter(others[2]), ['seal_unlinked']);
});

test('a sale in the name of another till is stored and flagged', async (t) => {
  const { flagsAfter } = await openSales(t);
  assert.deepEqual(await flagsAfter(createTill('another-till')()), ['device_differs']);
});

test('a label does not hide a price far under the catalog’s', async (t) => {
  const { sell, flagsAfter } = await openSales(t);
  const flagsFor = (productId, unitPrice, stockQty) =>
    flagsAfter(sell({ lines: [{ productId, unitPrice, stockQty }] }));
  assert.deepEqual(await flagsFor('cav-010', '0.01', '1'), ['price_differs']);
  assert.deepEqual(await flagsFor('cav-010', '0.10', '0.001'), ['price_differs']);
  assert.deepEqual(await flagsFor('fra-101', '0.01', '1'), ['price_differs']);
  assert.deepEqual(await flagsFor('cav-010', '100.00', '1'), []);
  assert.deepEqual(await flagsFor('fra-101', '0.02', '0.001'), []);
});

test("another system's unit price keeps the places that are finer than a cent", async (t) => {
  const { server, flagsAfter } = await openSales(t);
  const lines = ['9.999', '99.996', 2.5].map((unitPrice) => ({ productId: 'mai-101', qty: 1, unitPrice }));
  const sale = { ...bareSale(), lines };
  await flagsAfter(sale);
  const { record } = await findEntry(server.db, sale.id);
  assert.deepEqual(
    record.lines.map(({ unitPrice }) => unitPrice),
    ['9.999', '99.996', '2.50'],
  );
});
