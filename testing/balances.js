import { approve } from '../app/app/data/approvals/index.js';
import { readBalance } from '../app/app/data/customers/balances.js';
import { cardsToHandOver, forgetCardCode } from '../app/app/data/ledger/balances.js';
import { quoteReturn, returnGoods } from '../app/app/data/refunds/cancelOrReturn.js';
import { openCart } from '../app/app/data/till/cart.js';
import { readCardCode } from '../rules/index.js';
import { DEMO_PIN } from '../server/demo/index.js';
import { openShop, PEN, productByCode } from './shop.js';

/** A cashier's moves at one device. Goods are the demo's pen at 2.00, which bears 20% of tax. */
export const tillOf = (device) => {
  const till = {
    device,
    cart: () => openCart(device.data),
    now: async () => (await till.cart()).state.getState(),
    sync: () => device.data.sync.once(),
    setOffline: (offline) => {
      device.network.offline = offline;
      return till.sync();
    },
    approve: (subject) => approve(device.data, { approverId: 'manager', pin: DEMO_PIN, subject }),
    balance: (kind, id) => readBalance(device.data, kind, id),
    addPens: async (qty) =>
      (await till.cart()).add({ product: await productByCode(device.data, PEN), qty: String(qty) }),
    payCash: async () => (await (await till.cart()).payCash((await till.now()).settlement.cashDue)).sale,
    payWith: async (card, amount, approval) =>
      (await till.cart()).payFromBalance({ ...card, method: card.kind, amount, approval }),

    /** Hands the newest card over, and gives what a scan of its code reads, with the `code`. */
    async handOver() {
      const card = (await cardsToHandOver(device.data)).at(-1);
      await forgetCardCode(device.data, card);
      return { ...readCardCode(card.code), code: card.code };
    },

    async sellCard(amount) {
      await (await till.cart()).addGiftCard(amount, 'Gift card');
      const sale = await till.payCash();
      return { ...(await till.handOver()), saleId: sale.id };
    },

    async takeBack(saleId, qty, { saleLine = 0, toStoreCredit } = {}) {
      const lines = [{ saleLine, qty: String(qty), restock: true }];
      const approval = await till.approve((await quoteReturn(device.data, { saleId, lines })).subject);
      return returnGoods(device.data, { saleId, lines, toStoreCredit, reason: 'Unwanted', approval });
    },
  };
  return till;
};

export const ACCOUNT = { kind: 'account' };

/** A shop with a manager's client, and the customer `firm`, who has a limit of 500.00 and no price list. */
export const openBalanceShop = async (t, options) => {
  const { server, device, addDevice } = await openShop(t, options);
  const manager = await server.signIn('manager');
  const put = (path, body) =>
    server.request({ method: 'PUT', url: `/stores/store-1/${path}`, body, token: manager.token });
  const firm = {
    name: 'Atelier Témoin',
    street: '1 rue du Test',
    postcode: '69001',
    city: 'Lyon',
    siren: '000000026',
    creditLimit: '500',
    daysToPay: 30,
    active: true,
  };
  await put('customers/firm', firm);
  await device.data.sync.once();
  return {
    server,
    manager,
    put,
    firm,
    till: tillOf(device),
    addTill: async (deviceOptions) => tillOf(await addDevice(deviceOptions)),
    balanceOf: async (id) => (await manager.get(`/stores/store-1/balances/${id}`)).data,
    flags: async () => {
      const rows = await server.db.selectFrom('flags').select('code').orderBy('seq').execute();
      return rows.map(({ code }) => code).filter((code) => code !== 'stock_negative');
    },
  };
};
