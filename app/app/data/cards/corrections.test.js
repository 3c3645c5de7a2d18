import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { settlementSubject } from '../../../../rules/index.js';
import { approveAsManager, FAST, openCardShop, sellByCard } from '../../../../testing/cardShop.js';
import { startDevice } from '../../../../testing/device.js';
import { exportCsv } from '../history/exportCsv.js';
import { mergeOtherTills } from '../history/merge.js';
import { readSaleDetail } from '../history/saleDetail.js';
import { summarize } from '../history/summary.js';
import { takingsOfStore } from '../history/todaysTakings.js';
import { cancelSale, quoteCancellation, quoteReturn, returnGoods } from '../refunds/cancelOrReturn.js';
import { listRefunds } from './refundList.js';
import { refundOnTerminal, settleRefund } from './refunds.js';

const cancel = async (data, saleId) => {
  const approval = await approveAsManager(data, (await quoteCancellation(data, { saleId })).subject);
  return cancelSale(data, { saleId, reason: 'Mistake', approval });
};

const returnPens = async (data, saleId, qty) => {
  const lines = [{ saleLine: 0, qty, restock: true }];
  const approval = await approveAsManager(data, (await quoteReturn(data, { saleId, lines })).subject);
  return returnGoods(data, { saleId, lines, reason: 'Unwanted', approval });
};

/** The timeline's word on money going back: `[type, given back, still due]`, or a correction. */
const story = async (data, saleId) => {
  const amounts = (list) => list.map(({ amount }) => amount).join();
  return (await readSaleDetail(data, saleId)).timeline
    .filter(({ givenBack, correction }) => givenBack || correction)
    .map(({ type, givenBack, stillDue, correction }) =>
      correction
        ? [type, correction.amount, correction.reason]
        : [type, amounts(givenBack), amounts(stillDue)],
    );
};

const takings = async (data, filter = {}) => {
  const { sold, refunded, corrected, takings: total, tenders } = await summarize(data, filter);
  return { sold, refunded, corrected, total, card: tenders.card };
};

const reported = async (server) => {
  const { totals } = (await (await server.signIn('manager')).get('/stores/store-1/totals')).data;
  return totals.map(({ card, cardCorrections }) => ({ card, cardCorrections }));
};

/** A card sale of 15 pens for 30.00 that two tills know of, both offline. */
const sellThenGoOffline = async (t) => {
  const { server, device } = await openCardShop(t);
  const { id: saleId } = await sellByCard(device.data);
  await device.data.sync.once();
  const other = await startDevice({ server });
  t.after(() => other.stop());
  await other.data.sync.once();
  await mergeOtherTills(other.data, {});
  const tills = [device, other];
  for (const { network } of tills) network.offline = true;
  const reconnect = async () => {
    for (const { network, data } of [...tills, ...tills]) {
      network.offline = false;
      await data.sync.once();
      await mergeOtherTills(data, {});
    }
  };
  return { server, saleId, here: device.data, there: other.data, reconnect };
};

test('a card refund is given back only once the terminal has made it', async (t) => {
  const { server, saleId, here, reconnect } = await sellThenGoOffline(t);
  await cancel(here, saleId);
  assert.deepEqual(await story(here, saleId), [['cancellation', '', '30.00']]);
  await reconnect();
  assert.deepEqual(await story(here, saleId), [['cancellation', '', '30.00']]);
  await refundOnTerminal(here, (await listRefunds(here))[0].id, FAST);
  assert.deepEqual(await story(here, saleId), [['cancellation', '30.00', '']]);
  assert.deepEqual(await reported(server), [{ card: '0.00', cardCorrections: '0.00' }]);
});

test('a refund that is settled as nothing due returns to the takings, on every till and in the report', async (t) => {
  const { server, saleId, here, there, reconnect } = await sellThenGoOffline(t);
  await returnPens(here, saleId, '5');
  await reconnect();
  const settlement = { requestId: (await listRefunds(here))[0].id, status: 'waived' };
  const approval = await approveAsManager(here, settlementSubject(settlement));
  await settleRefund(here, { ...settlement, note: 'Exchanged', approval });
  await reconnect();

  for (const data of [here, there]) {
    assert.deepEqual(await story(data, saleId), [
      ['return', '', ''],
      ['correction', '10.00', 'waived'],
    ]);
    assert.deepEqual(await takings(data), {
      sold: '30.00',
      refunded: '-10.00',
      corrected: '10.00',
      total: '30.00',
      card: '30.00',
    });
  }
  assert.equal((await takings(here, { search: 'surligneur' })).corrected, '10.00');
  for (const filter of [{ tender: 'cash' }, { to: '2020-01-01' }, { search: 'pain' }]) {
    assert.equal((await takings(here, filter)).corrected, '0.00');
  }
  assert.deepEqual(await reported(server), [{ card: '30.00', cardCorrections: '10.00' }]);
});

test('two tills that cancel one card sale leave card takings of nothing', async (t) => {
  const { server, saleId, here, there, reconnect } = await sellThenGoOffline(t);
  await cancel(here, saleId);
  server.clock.advance(60_000);
  await cancel(there, saleId);
  await reconnect();

  for (const data of [here, there]) {
    assert.deepEqual(await story(data, saleId), [
      ['cancellation', '', '30.00'],
      ['cancellation', '', ''],
      ['correction', '30.00', 'doubled'],
    ]);
    assert.deepEqual(await takings(data), {
      sold: '30.00',
      refunded: '-60.00',
      corrected: '30.00',
      total: '0.00',
      card: '0.00',
    });
  }
  assert.deepEqual(await reported(server), [{ card: '0.00', cardCorrections: '30.00' }]);
  const manager = await startDevice({ server, username: 'manager' });
  t.after(() => manager.stop());
  assert.equal((await takingsOfStore(manager.data)).takings, '0.00');
});

test('an export has a line for each correction', async (t) => {
  const { server, saleId, here, there, reconnect } = await sellThenGoOffline(t);
  await cancel(here, saleId);
  server.clock.advance(60_000);
  await cancel(there, saleId);
  await reconnect();
  const manager = await startDevice({ server, username: 'manager' });
  t.after(() => manager.stop());
  await manager.data.sync.once();

  let text = '';
  const write = (part) => (text += part);
  await exportCsv(manager.data, {}, { language: 'en', word: (key) => key, nameOf: (id) => id, write });
  assert.deepEqual(
    Papa.parse(text.trim(), { header: true }).data.map((row) => [row['csv.kind'], row['csv.card']]),
    [
      ['kinds.cancellation', '-30.00'],
      ['kinds.correction', '30.00'],
      ['kinds.cancellation', '-30.00'],
      ['kinds.sale', '30.00'],
    ],
  );
});

test('a return and a cancellation that overlap are corrected by the overlap, and listed apart', async (t) => {
  const { server, saleId, here, there, reconnect } = await sellThenGoOffline(t);
  await returnPens(here, saleId, '5');
  server.clock.advance(60_000);
  await cancel(there, saleId);
  await reconnect();

  assert.deepEqual(await story(here, saleId), [
    ['return', '', '10.00'],
    ['cancellation', '', '20.00'],
    ['correction', '10.00', 'doubled'],
  ]);
  assert.deepEqual(await reported(server), [{ card: '0.00', cardCorrections: '10.00' }]);
  assert.deepEqual(
    (await listRefunds(here)).map(({ amount, place, ofSale }) => [amount, place, ofSale]),
    [
      ['10.00', 1, 2],
      ['20.00', 2, 2],
    ],
  );
});
