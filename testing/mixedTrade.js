// A cashier's steps that mix all of the till's features in one cart, with books of their own in whole cents.
import assert from 'node:assert/strict';
import { getProducts } from '../app/app/data/catalog/index.js';
import { cardsToHandOver } from '../app/app/data/ledger/balances.js';
import { readSaleWithLinked } from '../app/app/data/ledger/readSaleWithLinked.js';
import { quoteReturn, returnGoods } from '../app/app/data/refunds/cancelOrReturn.js';
import { emptiesItem } from '../app/app/data/till/empties.js';
import { Refusal } from '../rules/index.js';
import { ACCOUNT } from './balances.js';
import { cancelWithPin } from './history.js';

export const CUSTOMER = 'bistrot';

const DEPOSITS = { 'con-001': 20, 'con-002': 50, 'con-003': 150 };
const MEASURED = ['vra-001', 'vra-002'];
const PROMOTED = ['off-001', 'off-002', 'off-003', 'off-004', 'off-006', 'off-007'];
const GOODS = [...Object.keys(DEPOSITS), 'con-002', ...MEASURED, ...PROMOTED, 'mai-101', 'com-001'];
const TENDERS = ['mealVoucher', 'mealVoucher', 'voucher', 'cheque', 'card', 'account', 'balance', 'balance'];

// What the rules turn down, as they would for a cashier. Any other refusal is a fault.
const EXPECTED =
  /^(mealVoucher_no_room|card_offline|balance_exceeded|gift_card_\w+|sale_(cancelled|returned|has_return)|return_exceeds_sale)$/;

export const cents = (amount) => Math.round(Number(amount ?? 0) * 100);
export const addUp = (list, pick) => list.reduce((total, each) => total + cents(pick(each)), 0);
const spell = (minor) => (minor / 100).toFixed(2);

const unlessRefused = (action) =>
  action().catch((error) => {
    if (!(error instanceof Refusal && EXPECTED.test(error.code))) throw error;
  });

export const openBooks = () => ({
  tenders: new Map(),
  balances: new Map(),
  cards: [],
  sales: [],
  deposits: 0,
});

const add = (map, key, minor) => map.set(key, (map.get(key) ?? 0) + minor);

export const mixedTrade = (dice, books) => {
  const took = (method, minor, balanceId = method === 'account' && CUSTOMER) => {
    add(books.tenders, method, minor);
    if (balanceId) add(books.balances, balanceId, -minor);
  };
  const gaveBack = (refunds) =>
    refunds.forEach((each) => took(each.method, -cents(each.amount), each.balanceId));
  const handOver = async (till) => {
    while ((await cardsToHandOver(till.device.data)).length > 0) books.cards.push(await till.handOver());
  };

  const addGoods = async (till) => {
    const cart = await till.cart();
    let deposits = 0;
    for (let count = dice.between(1, 4); count > 0; count -= 1) {
      const id = dice.pick(GOODS);
      const qty = MEASURED.includes(id) ? dice.between(200, 2500) / 1000 : dice.between(1, 4);
      const product = (await getProducts(till.device.data, [id])).get(id);
      await cart.add({ product, qty: String(qty), isAgeChecked: true });
      deposits += (DEPOSITS[id] ?? 0) * qty;
    }
    return deposits;
  };

  const addEmpties = async (till) => {
    const [deposit, qty] = [dice.pick([20, 50, 33]), dice.between(1, 25)];
    await (
      await till.cart()
    ).add(emptiesItem({ name: 'Empties', deposit: spell(deposit), qty: String(qty) }));
    books.deposits -= deposit * qty;
  };

  const payPart = async (till, method) => {
    const cart = await till.cart();
    const { settlement, cart: contents } = await till.now();
    const amount = spell(dice.between(1, cents(settlement.remaining)));
    if (method === 'card') {
      const { payment } = await cart.startCard(amount);
      return cart.settleCard({ id: payment.id, status: 'approved', terminalRef: 'slip' });
    }
    if (!['account', 'balance'].includes(method)) return cart.pay(method, amount, dice.newId());
    const source = method === 'account' ? contents.customer && ACCOUNT : dice.pick(books.cards.slice(-4));
    if (!source) return undefined;
    return till.payWith(source, amount).catch(async (error) => {
      if (error.code !== 'balance_needs_pin') throw error;
      return till.payWith(source, amount, await till.approve(error.details.subject));
    });
  };

  const interrupt = async (till) => {
    await (await till.cart()).saved();
    await till.device.restart();
    await till.sync();
  };

  /** Gives the record that the cart became. */
  const pay = async (till, methods = TENDERS) => {
    let record = (await till.now()).settlement.isPaid && (await (await till.cart()).complete()).sale;
    for (let tries = dice.between(0, 3); !record && tries > 0; tries -= 1) {
      const { payment, sale } = (await unlessRefused(() => payPart(till, dice.pick(methods)))) ?? {};
      if (payment) took(payment.method, cents(payment.amount), payment.balanceId);
      if (!sale && dice.oneIn(12)) await interrupt(till);
      record = sale;
    }
    if (!record) {
      const handed = cents((await till.now()).settlement.cashDue) + dice.pick([0, 0, 500]);
      record = (await (await till.cart()).payCash(spell(handed))).sale;
      took('cash', handed);
    }
    took('cash', -cents(record.change));
    return record;
  };

  const sell = async (till) => {
    const cart = await till.cart();
    if (dice.oneIn(2)) await cart.setCustomer(CUSTOMER);
    const deposits = await addGoods(till);
    books.deposits += deposits;
    const gift = dice.oneIn(4) ? dice.between(500, 4000) : 0;
    if (gift) await cart.addGiftCard(spell(gift), 'Gift card');
    if (dice.oneIn(3)) await addEmpties(till);
    if (dice.oneIn(3)) await cart.setDiscount({ discount: { kind: 'percent', value: '12.5' } });
    if (dice.oneIn(5)) {
      const { id } = (await till.now()).cart;
      await cart.park();
      await cart.resume(id);
    }
    const sale = await pay(till);
    if (gift) add(books.balances, sale.lines.find(({ kind }) => kind === 'giftCard').balanceId, gift);
    await handOver(till);
    books.sales.push({ till, record: sale, back: [] });
    return sale;
  };

  const noteGoodsBack = (sold, record) => {
    sold.back.push(record);
    gaveBack(record.refunds.filter(({ method }) => method !== 'exchange'));
    for (const { saleLine, qty } of record.lines) {
      const { productId, kind, balanceId, unitPrice } = sold.record.lines[saleLine];
      books.deposits -= (DEPOSITS[productId] ?? 0) * qty;
      if (kind === 'giftCard') add(books.balances, balanceId, -cents(unitPrice));
    }
  };

  /** The goods that the customer of a sale still holds. Their deposits follow by themselves. */
  const heldLines = ({ record, back }) =>
    record.lines.flatMap(({ kind, qty }, saleLine) => {
      const returned = back.flatMap(({ lines }) => lines).filter((line) => line.saleLine === saleLine);
      const held =
        Math.round((qty - returned.reduce((all, line) => all + Number(line.qty), 0)) * 1000) / 1000;
      return held > 0 && (!kind || kind === 'service') ? { saleLine, qty: String(held), restock: true } : [];
    });

  const quote = async (sold, lines) => {
    const quoted = await quoteReturn(sold.till.device.data, { saleId: sold.record.id, lines });
    return { quote: quoted, reason: 'Unwanted', approval: await sold.till.approve(quoted.subject) };
  };

  const giveBack = async (sold, lines, toStoreCredit) => {
    const { reason, approval } = await quote(sold, lines);
    const request = { saleId: sold.record.id, lines, toStoreCredit, reason, approval };
    noteGoodsBack(sold, await returnGoods(sold.till.device.data, request));
    await handOver(sold.till);
  };

  const withOnePiece = (act) => async () => {
    const sold = dice.pick(books.sales.filter((each) => heldLines(each).length > 0));
    const line = sold && dice.pick(heldLines(sold));
    if (line) await act(sold, [{ ...line, qty: String(Math.min(1, line.qty)) }]);
  };

  const exchange = withOnePiece(async (sold, lines) => {
    const { till } = sold;
    await (await till.cart()).startExchange(await quote(sold, lines));
    const { exchange: link } = await sell(till);
    const { data } = till.device;
    const { linked } = await readSaleWithLinked(data.db, data.storeId(), sold.record.id);
    const { record } = linked.find((entry) => entry.record.id === link.returnId);
    assert.deepEqual(
      link.refunds,
      record.refunds.filter(({ method }) => method !== 'exchange'),
    );
    noteGoodsBack(sold, record);
  });

  const cancel = async () => {
    const sold = dice.pick(books.sales.slice(-3));
    const record = sold && (await unlessRefused(() => cancelWithPin(sold.till.device.data, sold.record.id)));
    if (record) noteGoodsBack(sold, record);
  };

  const returnLoose = async (till) => {
    const deposits = await addGoods(till);
    const cart = await till.cart();
    const approval = await till.approve(cart.quoteLooseReturn().subject);
    gaveBack((await cart.returnLoose({ reason: 'No receipt', approval, restock: true })).refunds);
    books.deposits -= deposits;
    await handOver(till);
  };

  const payEmpties = async (till) => {
    await addEmpties(till);
    gaveBack((await (await till.cart()).complete()).sale.refunds);
  };

  const settle = async (till) => {
    const [cart, minor] = [await till.cart(), dice.between(100, 3000)];
    await cart.setCustomer(CUSTOMER);
    await cart.addSettlement(spell(minor), 'Account payment');
    await pay(till, ['cheque', 'card']);
    took('account', -minor);
  };

  const steps = [
    [8, sell],
    [3, withOnePiece((sold, lines) => giveBack(sold, lines, dice.oneIn(3)))],
    [4, exchange],
    [2, cancel],
    [1, returnLoose],
    [1, payEmpties],
    [1, settle],
    [3, (till) => till.setOffline(dice.oneIn(3))],
  ];

  return {
    step: (tills) => dice.weighted(steps)(dice.pick(tills)),

    /** Every customer brings back all the goods that they still hold, a line at a time. */
    async returnEverything() {
      for (const sold of books.sales) for (const line of heldLines(sold)) await giveBack(sold, [line]);
    },
  };
};
