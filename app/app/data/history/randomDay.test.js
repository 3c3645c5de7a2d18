import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { creditsOf, Decimal, Refusal, STANDARD_TENDERS, sum, toAmount } from '../../../../rules/index.js';
import { DEMO_PRODUCTS } from '../../../../server/demo/catalog.js';
import { saveStore } from '../../../../server/company/stores/stores.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { cancelWithPin, oneUnit, returnWithPin } from '../../../../testing/history.js';
import { createClock } from '../../../../testing/server.js';
import { openShop } from '../../../../testing/shop.js';
import { closeTill } from '../cashUp/operations.js';
import { listClosings, readOpenTill } from '../cashUp/reports.js';
import { openCart } from '../till/cart.js';
import { listEntries } from './list.js';
import { mergeOtherTills } from './merge.js';
import { summarize } from './summary.js';

const DAY = { from: '2026-07-14', to: '2026-07-14' };
const STEPS = 120;

/** `pick(list)` chooses from a stream that the seed replays. */
const createPicker = (seed) => {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
  return (list) => list[numbers.next().value % list.length];
};

const sell = async ({ data, network }, pick) => {
  const cart = await openCart(data);
  for (let lines = pick([1, 2, 3, 4]); lines > 0; lines -= 1) {
    const product = pick(DEMO_PRODUCTS.filter(({ active }) => active !== false));
    await cart.add({
      product,
      isAgeChecked: true,
      qty: pick(product.unit === 'kg' ? ['0.435', '1.27'] : ['1', '2', '3']),
    });
  }
  if (pick([true, false]))
    await cart.setDiscount({ discount: { kind: 'percent', value: pick(['5', '12.5']) } });
  const due = () => new Decimal(cart.state.getState().settlement.remaining);
  if (pick([true, false, false])) await cart.pay('voucher', due().div(3).toFixed(2), 'V-1');
  if (!network.offline && pick([true, false])) {
    const { payment } = await cart.startCard(
      due()
        .div(pick([1, 2]))
        .toFixed(2),
    );
    if ((await cart.settleCard({ id: payment.id, status: 'approved', terminalRef: 'slip' })).sale) return;
  }
  await cart.payCash(due().plus(10).toFixed(0));
};

const takeBack =
  (act) =>
  async ({ data }, pick) => {
    const { entries } = await listEntries(data, DAY);
    if (entries.length === 0) return;
    const { saleId } = pick(entries);
    // The rules turn some of these down, as they would a cashier.
    await act(data, saleId, pick).catch((error) => assert.ok(error instanceof Refusal, error));
  };
const cancel = takeBack((data, saleId) => cancelWithPin(data, saleId));
const giveBack = takeBack((data, saleId, pick) =>
  returnWithPin(data, saleId, oneUnit(pick([0, 0, 1]), pick([true, false]))),
);

const connect = async ({ data, network }) => {
  network.offline = false;
  await data.sync.once();
  await mergeOtherTills(data, DAY);
};
const disconnect = ({ network }) => (network.offline = true);

/** Neither till hears of the other before it takes the same sale back. */
const cross = async (_till, pick, tills) => {
  for (const till of [...tills, ...tills]) await connect(till);
  tills.forEach(disconnect);
  const { entries } = await listEntries(tills[0].data, DAY);
  const sameSale = (list) => (list[0]?.saleId ? entries[0] : pick(list));
  for (const till of tills) await pick([cancel, giveBack])(till, sameSale);
};

const close = async ({ data }) => {
  const open = await readOpenTill(data);
  if (open) await closeTill(data, { tillSessionId: open.id, counted: '0' });
};

/** The tax table of the day's sales, less what an invoice of each would be credited. */
const taxesStillOwed = async ({ db }, store) => {
  const rows = await db.selectFrom('ledger').select(['kind', 'record']).orderBy('seq').execute();
  const entries = rows.map(({ kind, record }) => ({ kind, record: JSON.parse(record) }));
  const sales = entries.filter(({ kind }) => kind === 'sale').map(({ record }) => record);
  const credits = sales.flatMap((sale) =>
    creditsOf({ store, sale, linked: entries.filter(({ record }) => record.saleId === sale.id) }),
  );
  const ofRate = (records, rate, figure) =>
    sum(records.map(({ taxes }) => taxes.find((row) => row.rate === rate)?.[figure] ?? 0));
  const left = (...which) => toAmount(ofRate(sales, ...which).minus(ofRate(credits, ...which)), 'EUR');
  const rates = [...new Set(sales.flatMap(({ taxes }) => taxes.map(({ rate }) => rate)))];
  return rates
    .sort((a, b) => a - b)
    .map((rate) => ({ rate, net: left(rate, 'net'), tax: left(rate, 'tax') }));
};

const ACTS = [
  sell,
  sell,
  sell,
  sell,
  sell,
  sell,
  cancel,
  giveBack,
  giveBack,
  connect,
  connect,
  disconnect,
  cross,
  close,
];

for (const [seed, storeId, cashRounding] of [
  [1, 'store-1', '0.05'],
  [2, 'store-2', null],
]) {
  test(`after a random day on two tills, history, Z reports and server agree to the cent (seed ${seed})`, async (t) => {
    const till = { username: 'manager', storeId };
    const { server, device, addDevice } = await openShop(t, {
      clock: createClock('2026-07-14T06:00:00Z'),
      listen: false,
      device: till,
    });
    await writeStore(server.services, storeId, (write) =>
      saveStore(write, { cashRounding, cardMode: 'standalone' }),
    );
    const tills = [device, await addDevice(till)];
    await connect(device);

    const pick = createPicker(seed);
    for (let step = 0; step < STEPS; step += 1) {
      server.clock.advance(5 * 60_000);
      await pick(ACTS)(pick(tills), pick, tills);
      if (step % 7 === 0) await server.services.jobs.run('report-sums');
    }
    for (const act of [close, connect, connect]) for (const each of tills) await act(each);

    const reports = (await Promise.all(tills.map(({ data }) => listClosings(data)))).flat();
    const added = (read) => toAmount(sum(reports.map(read)), 'EUR');
    const counted = (kind) => reports.reduce((count, { kinds }) => count + kinds[kind].count, 0);
    const tenders = Object.fromEntries(
      STANDARD_TENDERS.map((method) => [method, added((z) => z.tenders[method])]),
    );
    const [total, rounding] = [added((z) => z.total), added((z) => z.cashRounding)];
    assert.ok(counted('cancellation') > 2 && counted('return') > 2, 'the day takes sales back both ways');

    const manager = await server.signIn('manager');
    const report = (await manager.get('/reports/sales', DAY)).data;
    const plus = (...amounts) => toAmount(sum(amounts), 'EUR');
    // The Z reports hold all that each till booked. Elsewhere goods come back once, and a card is refunded once.
    const { refundedTwice, cardCorrections } = report;
    const takings = plus(total, refundedTwice);
    const moved = { ...tenders, card: plus(tenders.card, cardCorrections) };
    const taxes = await taxesStillOwed(server, device.data.store());
    assert.ok(Number(refundedTwice) > 0, 'two tills take the same goods back');

    const { totals } = (await manager.get(`/stores/${storeId}/totals`)).data;
    assert.deepEqual(totals, [
      {
        period: DAY.from,
        sales: counted('sale'),
        cancellations: counted('cancellation'),
        returns: counted('return'),
        total: takings,
        tax: plus(...taxes.map(({ tax }) => tax)),
        ...moved,
        cashRounding: rounding,
        perpetualTotal: takings,
        cardCorrections,
        refundedTwice,
      },
    ]);
    assert.deepEqual(
      [
        report.sales,
        report.total,
        report.correctedTotal,
        report.tillTotal,
        report.tenders,
        report.cashRounding,
        report.taxes,
      ],
      [counted('sale'), takings, takings, total, moved, rounding, taxes],
    );
    const { categories } = (await manager.get('/reports/products', DAY)).data;
    const { closings } = (await manager.get('/reports/closings', DAY)).data;
    assert.deepEqual(
      [report.hours, report.days, closings].map((rows) => plus(...rows.map((row) => row.total))),
      [takings, takings, total],
    );
    assert.equal(plus(...categories.map(({ net }) => net)), plus(...taxes.map(({ net }) => net)));
    for (const { data } of tills) {
      const summary = await summarize(data, DAY);
      assert.deepEqual(
        [summary.saleCount, summary.takings, summary.tenders, summary.cashRounding],
        [counted('sale'), takings, moved, rounding],
      );
      assert.equal(plus(summary.corrected, summary.paidTwice), refundedTwice);
    }
    for (const { verify } of server.services.registry.features)
      assert.deepEqual((await verify?.(server.services)) ?? [], []);
  });
}
