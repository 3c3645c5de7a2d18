import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { businessDay, DAY_MS, ledgerFigures, sum, toAmount } from '../../../../rules/index.js';
import { cancelWithPin, foreignSale, returnWithPin } from '../../../../testing/history.js';
import { createClock } from '../../../../testing/server.js';
import { openShop, PEN, sellForCash } from '../../../../testing/shop.js';
import { storeEntries } from '../ledger/storeEntry.js';
import { exportCsv } from './exportCsv.js';
import { listEntries } from './list.js';
import { mergeOtherTills } from './merge.js';
import { addDays } from './periods.js';
import { findSale } from './saleDetail.js';
import { summarize } from './summary.js';

const SPREAD = '3017620422003';
const DAY = { from: '2026-07-14', to: '2026-07-14' };

const open = (t, username) =>
  openShop(t, { clock: createClock('2026-07-14T10:00:00Z'), listen: false, device: { username } });

const listAll = async (data, filter, after) => {
  const { entries, next } = await listEntries(data, filter, after);
  return next ? [...entries, ...(await listAll(data, filter, next))] : entries;
};
const idsOf = async (data, filter) => (await listAll(data, filter)).map(({ id }) => id);

const storeSales = (data, sales) => {
  const entries = sales.map((sale) => ({ kind: 'sale', record: { taxes: [], currency: 'EUR', ...sale } }));
  return data.db.transaction((tx) => storeEntries(tx, data.store(), entries));
};

test('a sale is found by its number, its amount, a word of an item or a barcode', async (t) => {
  const { data } = (await open(t)).device;
  const [pen, both] = [await sellForCash(data), await sellForCash(data, [PEN, SPREAD])];
  const found = (search) => idsOf(data, { search });
  assert.deepEqual(await found(both.number.toLowerCase()), [both.id]);
  assert.deepEqual(await found(`${data.tillCode}-1`), [pen.id]);
  assert.deepEqual(await found('5,50'), [both.id]);
  assert.deepEqual(await found('2'), [both.id, pen.id], 'receipt 2, and a total of 2.00');
  assert.deepEqual(await found('PATE tart'), [both.id]);
  assert.deepEqual(await found(PEN), [both.id, pen.id]);
  for (const nothing of ['%', "'", 'caviar', '9.99', 'pate surligneur'])
    assert.deepEqual(await found(nothing), []);
  assert.equal((await summarize(data, { search: 'surligneur' })).takings, '7.50');
});

test('an amount is found as either language shows it, and a SKU by its start', async (t) => {
  const { data } = (await open(t)).device;
  const sale = (id, total, sku) =>
    foreignSale(id, { total, lines: [{ productId: sku, name: 'Biała', sku, qty: '1', unitPrice: total }] })
      .payload;
  await storeSales(data, [
    sale('a', '65.00', 'MAI-013'),
    sale('b', '16.25', 'MAI-101'),
    sale('c', '1234.50', 'X'),
  ]);
  const expected = {
    a: ['€65.00', '65,00 €', '65,00\u00a0€', '65 eur', 'mai-01', 'MAI-013'],
    b: ['-16.25', '−16,25 €', '-€16.25', 'mai-1', 'biala mai-10'],
    c: ['€1,234.50', '1\u202f234,50 €'],
  };
  for (const [id, texts] of Object.entries(expected)) {
    for (const search of texts) assert.deepEqual(await idsOf(data, { search }), [id], search);
  }
  for (const search of ['€65.01', '6-5', 'mai-02'])
    assert.deepEqual(await idsOf(data, { search }), [], search);
});

test('a receipt number is found as it is spoken', async (t) => {
  const { data } = (await open(t)).device;
  await storeSales(
    data,
    ['09K1R-000042', 'ABCDE-000042'].map((number) => foreignSale(number, { number }).payload),
  );
  for (const search of ['42', 'n° 42', 'No 42', 'no. 42', '#42']) {
    assert.equal((await idsOf(data, { search })).length, 2, search);
  }
  for (const search of ['09k1r 42', 'O9KIR-42', 'n° o9klr 0042']) {
    assert.deepEqual(await idsOf(data, { search }), ['09K1R-000042'], search);
  }
});

test('a search finds and adds up the same sales whether its words are common or rare', async (t) => {
  const { data } = (await open(t)).device;
  const NAMES = ['Pain complet', 'Lait entier', 'Pain au lait'];
  const [line] = foreignSale('model').payload.lines;
  const sales = Array.from({ length: 12_000 }, (_, n) => {
    const names = n % 1000 === 7 ? ['Pain azyme'] : [NAMES[n % 3], NAMES[n % 2]];
    return foreignSale(`s${n}`, {
      createdAt: new Date(Date.parse('2026-06-01T08:00:00Z') + n * 60_000).toISOString(),
      lines: names.map((name) => ({ ...line, productId: name, name })),
    }).payload;
  });
  await storeSales(data, sales);

  for (const [search, name] of [
    ['pai', /Pain/],
    ['lait pain', /Pain au lait/],
    ['pain azy', /azyme/],
    ['complet entier', /^$/],
  ]) {
    const kept = sales.filter(({ lines }) => lines.some((each) => name.test(each.name))).reverse();
    const first = await listEntries(data, { search });
    const second = first.next ? (await listEntries(data, { search }, first.next)).entries : [];
    assert.deepEqual(
      [...first.entries, ...second].map(({ id }) => id),
      kept.slice(0, 80).map(({ id }) => id),
    );
    const { saleCount, takings, hours } = await summarize(data, { search });
    const expected = toAmount(sum(kept.map(({ total }) => total)), 'EUR');
    assert.deepEqual([saleCount, takings], [kept.length, expected]);
    assert.equal(toAmount(sum(hours.map((hour) => hour.takings)), 'EUR'), expected);
  }
  await assert.rejects(summarize(data, { search: 'pain' }, AbortSignal.abort()), /no longer wanted/);
});

test('a status keeps a sale together with what took it back', async (t) => {
  const { data } = (await open(t)).device;
  const [kept, cancelled, returned] = [
    await sellForCash(data),
    await sellForCash(data),
    await sellForCash(data, [PEN, SPREAD]),
  ];
  await cancelWithPin(data, cancelled.id);
  await returnWithPin(data, returned.id);
  const rows = async (status) =>
    (await listAll(data, { status })).map(({ kind, standing, total }) => `${kind} ${standing} ${total}`);
  assert.deepEqual(await idsOf(data, { status: 'paid' }), [kept.id]);
  assert.deepEqual(await rows('cancelled'), ['cancellation cancelled -2.00', 'sale cancelled 2.00']);
  assert.deepEqual(await rows('returned'), ['return returned -2.00', 'sale partly_returned 5.50']);
  const { saleCount, refundCount, sold, refunded, takings, hours } = await summarize(data, DAY);
  assert.deepEqual([saleCount, refundCount, sold, refunded, takings], [3, 2, '9.50', '-4.00', '5.50']);
  assert.deepEqual(hours, [{ hour: 12, takings: '5.50' }]);
  assert.equal((await summarize(data, { status: 'paid' })).takings, '2.00');
});

test('pages and totals agree with a plain reading of the records, for any filter', async (t) => {
  const { data } = (await open(t)).device;
  const store = data.store();
  const sales = Array.from({ length: 400 }, (_, n) => {
    const total = toAmount((n * 37) % 5000 || 1, 'EUR');
    // Pairs share an instant, so that a page can end inside a tie.
    const createdAt = new Date(
      Date.parse('2026-01-20T22:30:00Z') + Math.floor(n / 2) * 0.55 * DAY_MS,
    ).toISOString();
    const payments = [
      {
        id: `p${n}`,
        method: ['cash', 'card', 'cash', 'voucher', 'card'][n % 5],
        amount: total,
        status: 'approved',
      },
    ];
    return foreignSale(`s${n}`, {
      cashierId: `c${n % 3}`,
      createdAt,
      total,
      payments,
      taxes: [],
      currency: 'EUR',
    }).payload;
  });
  await storeSales(data, sales);

  const day = fc.integer({ min: 0, max: 130 }).map((count) => addDays('2026-01-10', count));
  const filters = fc.record(
    {
      from: day,
      to: day,
      cashierId: fc.constantFrom('c0', 'c2'),
      tender: fc.constantFrom('cash', 'card', 'voucher'),
    },
    { requiredKeys: [] },
  );
  const agrees = async (filter) => {
    const { from = '0', to = '9', cashierId, tender } = filter;
    const kept = sales.filter((sale) => {
      const on = businessDay(store, sale.createdAt);
      return (
        on >= from &&
        on <= to &&
        [undefined, sale.cashierId].includes(cashierId) &&
        [undefined, sale.payments[0].method].includes(tender)
      );
    });
    assert.deepEqual(await idsOf(data, filter), kept.map(({ id }) => id).reverse());
    const { saleCount, takings, tenders } = await summarize(data, filter);
    const added = (pick) => toAmount(sum(kept.map((sale) => pick(ledgerFigures('sale', sale)))), 'EUR');
    assert.deepEqual(
      [saleCount, takings, tenders.card],
      [kept.length, added(({ total }) => total), added((figures) => figures.tenders.card)],
    );
  };
  await fc.assert(fc.asyncProperty(filters, agrees), { seed: 5, numRuns: 80 });
});

test('other tills merge in, an unsent sale stays paid and queued, and an unchanged day is not fetched again', async (t) => {
  const { server, device, addDevice } = await open(t);
  await (await server.signIn('cashier')).send(Array.from({ length: 230 }, (_, n) => foreignSale(`s${n}`)));
  const unsent = await sellForCash(device.data);
  await mergeOtherTills(device.data, DAY);
  const entries = await listAll(device.data, DAY);
  assert.equal(entries.length, 231);
  const { standing, syncState } = entries.find(({ id }) => id === unsent.id);
  assert.deepEqual([standing, syncState], ['paid', 'pending']);

  const urls = [];
  device.network.intercept = (request, send) => urls.push(request.url) && send(request);
  await mergeOtherTills(device.data, DAY);
  assert.deepEqual(urls, ['/stores/store-1/ledger/days']);

  const other = await addDevice();
  await cancelWithPin(other.data, 's7');
  await other.data.sync.once();
  await mergeOtherTills(device.data, DAY);
  assert.ok((await idsOf(device.data, { status: 'cancelled' })).includes('s7'));
});

test('a receipt older than what is merged unasked is fetched by its number', async (t) => {
  const { server, device } = await open(t);
  await (
    await server.signIn('cashier')
  ).send(foreignSale('old', { number: 'ABCDE-000009', createdAt: '2025-12-24T10:00:00Z' }));
  await mergeOtherTills(device.data, {});
  assert.deepEqual(await idsOf(device.data, {}), []);
  assert.equal(await findSale(device.data, { number: 'ABCDE-000009' }), 'old');
  assert.equal(await findSale(device.data, { saleId: 'unknown' }), null);
});

const WORDS = { word: (key) => key, nameOf: (id) => id };

test('CSV has the separators of its language, and text that Excel would convert stays text', async (t) => {
  const { data } = (await open(t, 'manager')).device;
  const reasons = ['=1+1', '0042', 'mars 12', 'Cassé; "abîmé", rendu'];
  for (const reason of reasons) await cancelWithPin(data, (await sellForCash(data, [SPREAD])).id, reason);

  for (const [language, delimiter, total] of [
    ['fr', ';', '-3,50'],
    ['en', ',', '-3.50'],
  ]) {
    let text = '';
    const { count } = await exportCsv(data, DAY, { language, ...WORDS, write: (part) => (text += part) });
    assert.deepEqual([text[0], count], ['\ufeff', 8]);
    const rows = Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data.filter(
      (row) => row['csv.reason'],
    );
    assert.deepEqual(rows.map((row) => row['csv.reason']).reverse(), [
      '="=1+1"',
      '="0042"',
      '="mars 12"',
      reasons[3],
    ]);
    assert.deepEqual(
      [rows[0]['csv.total'], rows[0]['csv.time'], rows[0]['csv.approver']],
      [total, '12:00', 'manager'],
    );
  }
});

test('an export of all dates holds the old sales of other tills', async (t) => {
  const { server, device } = await open(t, 'manager');
  const aged = (days) => foreignSale(`aged-${days}`, { createdAt: `${addDays(DAY.from, -days)}T10:00:00Z` });
  await (await server.signIn('cashier')).send([0, 40, 60].map(aged));
  assert.deepEqual(await exportCsv(device.data, {}, { language: 'en', ...WORDS, write: () => {} }), {
    count: 3,
  });
});

test('only a manager exports, and offline only knowingly', async (t) => {
  const { device, addDevice } = await open(t, 'manager');
  const options = { language: 'en', ...WORDS, write: () => {} };
  await assert.rejects(exportCsv((await addDevice()).data, DAY, options), { code: 'forbidden' });
  device.network.offline = true;
  assert.equal(await exportCsv(device.data, DAY, options), null);
  assert.equal((await exportCsv(device.data, DAY, { ...options, allowPartial: true })).count, 0);
});
