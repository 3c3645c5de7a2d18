import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { businessDay, DAY_MS, sum } from '../../rules/index.js';
import { getPriceList } from '../../server/company/customers/priceLists.js';
import { saveStore } from '../../server/company/stores/stores.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { checkErp } from '../../server/erp/check.js';
import { unavailable } from '../../server/erp/errors.js';
import { BUYER } from '../invoices.js';
import { BARCODES, PASSWORD } from './company.js';
import { startLinkedServer } from './linkedServer.js';
import { openShop } from './shop.js';

/**
 * One day in one shop, whose tests run in order. `start(serverOptions)` gives a server in front of the ERP under
 * test, as docs/erp-connectors.md describes. An ERP that is not external has no link that could fail.
 */
export const describeContract = (name, start, { isExternal = true } = {}) => {
  describe(`the ERP contract, with ${name}`, () => {
    let erp;
    let shop;
    const stock = {
      'COFFEE at FLOOR': '12',
      'SOAP at FLOOR': '20',
      'APPLES at FLOOR': '8.5',
      'SOAP at A-01': '40',
    };
    const takings = { cash: '0.00', card: '0.00', voucher: '0.00' };

    /** `levels` are those that changed, and `took` what each tender took since the last call. */
    const assertBothSides = async (levels, took = {}) => {
      Object.assign(stock, levels);
      for (const tender of Object.keys(took))
        takings[tender] = sum([takings[tender], took[tender]]).toFixed(2);
      assert.deepEqual(await shop.stock(), stock);
      await erp.exchange();
      const { pending, failures, problem } = await shop.erp();
      assert.deepEqual({ pending, failures, problem }, { pending: 0, failures: [], problem: null });
      for (const side of [shop, erp.books]) {
        assert.deepEqual(await side.stock(), stock);
        const { cash, card, voucher } = await side.takings();
        assert.deepEqual({ cash, card, voucher }, takings);
      }
    };
    const orderOf = async (type) => (await shop.orders()).find((order) => order.type === type);

    const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
    const booksOf = (instant) => erp.books.totals(businessDay(shop.store, instant));

    /** The ERP carries out the next call of each step, and its answer is lost. */
    const loseAnswers = (t) => {
      const { connector } = erp.server.services.erp;
      for (const step of ['postGoods', 'postMoney']) {
        const post = connector[step];
        const lose = (postings) => post(postings).then(() => Promise.reject(unavailable('no answer')));
        t.mock.method(connector, step, lose, { times: 1 });
      }
    };

    before(async () => {
      erp = await start({ persistent: true });
      shop = await openShop(erp.server, 'manager', PASSWORD);
    });
    after(() => erp.stop());

    test('an account signs in with its own roles and stores', async () => {
      const { user, stores } = await erp.server.signIn('cashier', { password: PASSWORD });
      assert.deepEqual(user.roles, ['cashier']);
      assert.deepEqual(
        stores.map((store) => store.name),
        ['Shop'],
      );
      assert.equal(shop.client.user.roles.length, 5);
      assert.deepEqual(shop.client.stores.map((store) => store.name).sort(), ['Depot', 'Shop']);
    });

    test('a wrong password or an unknown name is refused', async () => {
      await assert.rejects(erp.server.signIn('cashier', { password: 'wrong' }), {
        code: 'wrong_credentials',
      });
      await assert.rejects(erp.server.signIn('nobody', { password: PASSWORD }), {
        code: 'wrong_credentials',
      });
    });

    test('products come with their barcodes, shelf prices, taxes and stock', async () => {
      const { products } = await shop.feed();
      assert.deepEqual(
        products.map(({ name, barcodes, price, taxRate, unit, active }) => [
          name,
          barcodes,
          price,
          taxRate,
          unit,
          active,
        ]),
        [
          ['Coffee 250 g', [BARCODES.coffee], '4.20', '5.5', undefined, true],
          ['Soap', [BARCODES.soap], '2.49', '20', undefined, true],
          ['Apples', [BARCODES.apples], '2.99', '5.5', 'kg', true],
        ],
      );
      await assertBothSides({});
    });

    test('a discounted sale at two rates is booked to the cent, with each tender', async () => {
      const paid = { voucher: '5.00', card: '6.00', cash: '10.00' };
      const sale = await shop.sell(
        { COFFEE: '2', SOAP: '3', APPLES: '0.435' },
        { cartDiscount: '1.00', paid, change: '4.83' },
      );
      assert.equal(sale.total, '16.17');
      await assertBothSides(
        { 'COFFEE at FLOOR': '10', 'SOAP at FLOOR': '17', 'APPLES at FLOOR': '8.065' },
        { cash: '5.17', card: '6.00', voucher: '5.00' },
      );
    });

    test('a sale cancelled from two tills pays out twice and restocks once', async () => {
      const sale = await shop.sell({ COFFEE: '1' });
      await shop.cancel(sale);
      await shop.cancel(sale);
      await assertBothSides({}, { cash: '-4.20' });
    });

    test('a return restocks only what is not damaged', async () => {
      const sale = await shop.sell({ COFFEE: '2', SOAP: '1' });
      await shop.takeBack(sale, [
        { saleLine: 0, qty: '1', restock: true },
        { saleLine: 1, qty: '1', restock: false },
      ]);
      await assertBothSides({ 'COFFEE at FLOOR': '9', 'SOAP at FLOOR': '16' }, { cash: '4.20' });
    });

    test('a short delivery with an item that was not ordered adds what was accepted', async () => {
      const [delivery] = await shop.deliveries();
      assert.deepEqual(
        [delivery.noteRef, delivery.supplierName, delivery.lines[0].orderedQty],
        ['BL-1001', 'Test supplier', '10'],
      );
      await shop.receive(delivery, { COFFEE: '6', APPLES: '1.5' });
      await assertBothSides({ 'COFFEE at FLOOR': '15', 'APPLES at FLOOR': '9.565' });
    });

    test("a customer's order picked in two rounds leaves stock, and follows the ERP in between", async () => {
      await shop.pick(await orderOf('customer'), { SOAP: '3' });
      await assertBothSides({ 'SOAP at FLOOR': '13' });
      assert.equal((await orderOf('customer')).status, 'partial');
      if (isExternal) {
        for (const [added, requested] of [
          ['4', '9'],
          ['-4', '5'],
        ]) {
          await erp.addToCustomerOrder(added);
          await erp.exchange();
          const [{ requestedQty, pickedQty }] = (await orderOf('customer')).lines;
          assert.deepEqual([requestedQty, pickedQty], [requested, '3']);
        }
      }
      await shop.pick(await orderOf('customer'), { SOAP: '2' });
      await assertBothSides({ 'SOAP at FLOOR': '11' });
      assert.equal(await orderOf('customer'), undefined);
    });

    test('an internal order moves stock to its destination', async () => {
      await shop.pick(await orderOf('internal'), { SOAP: '6' });
      await assertBothSides({ 'SOAP at A-01': '34', 'SOAP at FLOOR': '17' });
      assert.deepEqual(await shop.orders(), []);
    });

    // These are dated on earlier days, and so come before the count.
    if (isExternal) {
      test("after a closing, the books of the till's day equal its Z report by rate and by tender", async () => {
        const till = { tillSessionId: 'closed-session', createdAt: daysAgo(3) };
        const paid = { voucher: '1.00', card: '2.00', cash: '3.36' };
        await shop.sell({ COFFEE: '1', SOAP: '1' }, { ...till, cartDiscount: '0.33', paid });
        await shop.cancel(await shop.sell({ SOAP: '1' }, till), till);
        const apples = await shop.sell({ APPLES: '0.333', SOAP: '2' }, till);
        await shop.takeBack(apples, [{ saleLine: 1, qty: '1', restock: true }], till);
        const { taxes, tenders } = await shop.close(till);
        await assertBothSides(
          { 'COFFEE at FLOOR': '14', 'SOAP at FLOOR': '15', 'APPLES at FLOOR': '9.232' },
          { cash: '6.85', card: '2.00', voucher: '1.00' },
        );
        assert.deepEqual(await booksOf(till.createdAt), { taxes, tenders });
      });

      test('a sale that is taken back twice has its takings and tax reversed once', async () => {
        const till = { tillSessionId: 'crossed-session', createdAt: daysAgo(2) };
        const sale = await shop.sell({ SOAP: '1' }, till);
        await shop.sell({ SOAP: '1' }, till);
        await shop.cancel(sale, till);
        await shop.cancel(sale, till);
        await shop.close(till);
        await assertBothSides({ 'SOAP at FLOOR': '14' });
        assert.deepEqual(await booksOf(till.createdAt), {
          taxes: sale.taxes,
          tenders: { cash: '0.00', card: '0.00', voucher: '0.00' },
        });
      });

      test('a backlog is booked once though its answers are lost and it grows meanwhile', async (t) => {
        const till = { tillSessionId: 'busy-session', createdAt: daysAgo(1) };
        const sellSeven = async () => {
          const sales = [];
          while (sales.length < 7) sales.push(await shop.sell({ SOAP: '1', APPLES: '0.111' }, till));
          return sales;
        };
        loseAnswers(t);
        const [, , merged] = await sellSeven();
        await erp.exchange();
        await sellSeven();
        await erp.exchange();
        await erp.server.restart();
        await shop.cancel(merged, till);
        const { taxes, tenders } = await shop.close(till);
        await assertBothSides({ 'SOAP at FLOOR': '1', 'APPLES at FLOOR': '7.789' }, { cash: '36.66' });
        assert.deepEqual(await booksOf(till.createdAt), { taxes, tenders });
      });
    }

    test('a count books its gains and losses, and a sale from before it is not taken off twice', async () => {
      const createdAt = new Date().toISOString();
      await shop.count({ COFFEE: '13', SOAP: '18' });
      await shop.sell({ COFFEE: '1' }, { createdAt });
      await assertBothSides({ 'COFFEE at FLOOR': '13', 'SOAP at FLOOR': '18' }, { cash: '4.20' });
    });

    test('everything sent a second time changes nothing', async () => {
      await shop.client.send(shop.sent.map((item) => ({ ...item, id: `again-${item.id}`, replay: true })));
      await assertBothSides({});
    });

    if (isExternal) {
      test('a posting is made once though the answer to each step is lost', async (t) => {
        loseAnswers(t);
        await shop.sell({ COFFEE: '1' });
        await erp.exchange();
        await erp.exchange();
        assert.equal((await shop.erp()).pending, 1);
        await assertBothSides({ 'COFFEE at FLOOR': '12' }, { cash: '4.20' });
      });

      test('with the ERP stopped, tills sell and sync, and it hears of it after a restart of both', async () => {
        await erp.stopErp();
        await shop.sell({ COFFEE: '1' });
        await erp.exchange();
        const { pending, failed, problem } = await shop.erp();
        assert.deepEqual([pending, failed], [1, 0]);
        assert.match(problem, /can't be reached/);
        await assert.rejects(erp.server.signIn('cashier', { password: PASSWORD }), {
          code: 'erp_unavailable',
        });

        await erp.server.restart();
        await erp.startErp();
        await assertBothSides({ 'COFFEE at FLOOR': '11' }, { cash: '4.20' });
      });

      test('a sale that is invoiced here gets no second invoice in the ERP', async () => {
        const seller = { address: '1 rue Neuve, 69001 Lyon', taxId: 'FR00000000000' };
        await writeStore(erp.server.services, shop.store.id, (write) => saveStore(write, seller));
        const sale = await shop.sell({ COFFEE: '1' });
        const url = `/stores/${shop.store.id}/sales/${sale.id}/invoice`;
        await shop.client.post(url, { buyer: BUYER });
        await assertBothSides({ 'COFFEE at FLOOR': '10' }, { cash: '4.20' });
        assert.equal((await shop.client.get(url)).data.documents.length, 1);
        assert.equal(await erp.books.invoiceCount(), 0);
      });

      test('a server that lost its data finds its replayed sales in the ERP', async (t) => {
        const { server, exchange } = await startLinkedServer(erp.config);
        t.after(() => server.stop());
        const again = await openShop(server, 'manager', PASSWORD);
        const sales = shop.sent.filter(({ entityType }) => entityType === 'sale');
        // They come back in other groups than those that the ERP holds.
        for (const half of [1, 0]) {
          const items = sales.filter((_, index) => index % 2 === half);
          const results = await again.client.send(items.map((item) => ({ ...item, replay: true })));
          assert.deepEqual(new Set(results.map(({ status }) => status)), new Set(['ok']));
          await exchange();
        }
        const { pending, failed } = await again.erp();
        assert.deepEqual([pending, failed], [0, 0]);
        assert.deepEqual(await again.stock(), stock);
        await assertBothSides({});
      });

      test('a customer arrives with their credit limit and price list', async () => {
        await erp.addCustomer();
        await erp.exchange();
        const { db } = erp.server;
        const rows = await db.selectFrom('customers').select('record').execute();
        const customer = rows
          .map(({ record }) => JSON.parse(record))
          .find(({ name }) => name === 'Trade customer');
        const { name, includesTax, prices } = await getPriceList(db, customer.priceListId);
        assert.deepEqual(
          [customer.creditLimit, name, includesTax, prices],
          [
            '500',
            'Trade',
            false,
            [{ productId: (await shop.product('SOAP')).id, price: '1.8', minQty: '0' }],
          ],
        );
      });

      test('a user whose password was changed loses the session, and signs in with the new one', async () => {
        const cashier = await erp.server.signIn('cashier', { password: PASSWORD });
        await erp.changePassword('cashier', `${PASSWORD}2`);
        await erp.exchange();
        assert.equal((await cashier.get(`/stores/${shop.store.id}/catalog`)).status, 401);
        const again = await erp.server.signIn('cashier', { password: `${PASSWORD}2` });
        await erp.exchange();
        assert.equal((await again.get(`/stores/${shop.store.id}/catalog`)).status, 200);
        await erp.changePassword('cashier', PASSWORD);
      });

      test('the check finds nothing to mend', async () => {
        assert.deepEqual((await checkErp(erp.config)).findings, []);
      });
    }

    test('a new price arrives as a change to that product alone', async () => {
      const { cursor } = await shop.feed();
      await erp.sellSoapAtThreeEuros();
      await erp.exchange();
      const { data } = await shop.client.get(`/stores/${shop.store.id}/catalog`, { since: cursor });
      assert.deepEqual(
        data.products.map(({ sku, price }) => [sku, price]),
        [['SOAP', '3.00']],
      );
    });

    test('a disabled user loses the session and cannot sign in again', async () => {
      const cashier = await erp.server.signIn('cashier', { password: PASSWORD });
      await erp.disableUser('cashier');
      await erp.exchange();
      assert.equal((await cashier.get(`/stores/${shop.store.id}/catalog`)).status, 401);
      await assert.rejects(erp.server.signIn('cashier', { password: PASSWORD }), {
        code: 'wrong_credentials',
      });
    });
  });
};
