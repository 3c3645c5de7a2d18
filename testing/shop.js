import { findByCodes } from '../app/app/data/catalog/index.js';
import { stockOf } from '../app/app/data/stock/levels.js';
import { openCart } from '../app/app/data/till/cart.js';
import { sum, toPlain } from '../rules/index.js';
import { startDevice } from './device.js';
import { startServer } from './server.js';

/** A demo product at 2.00. */
export const PEN = '4006381333931';

/** A demo server and a signed-in till, both stopped when test `t` ends. `addDevice` brings another. */
export const openShop = async (t, { device: deviceOptions, ...serverOptions } = {}) => {
  const server = await startServer({ jobs: false, ...serverOptions });
  const devices = [];
  t.after(async () => {
    for (const device of devices) await device.stop();
    await server.stop();
  });
  const addDevice = async (options) => {
    devices.push(await startDevice({ server, ...options }));
    return devices.at(-1);
  };
  return { server, addDevice, device: await addDevice(deviceOptions) };
};

export const productByCode = async (data, code) => (await findByCodes(data, [code]))[0].product;

/** Rings up one of each barcode and takes the exact cash. Gives the sale. */
export const sellForCash = async (data, codes = [PEN]) => {
  const cart = await openCart(data);
  for (const code of codes) await cart.add({ product: await productByCode(data, code) });
  return (await cart.payCash(cart.state.getState().settlement.cashDue)).sale;
};

/** What the device believes the whole store holds of a product. */
export const stockOnDevice = async (data, code = PEN) => {
  const levels = await stockOf(data.db, data.storeId(), (await productByCode(data, code)).id);
  return Number(toPlain(sum(levels.map(({ quantity }) => quantity))));
};

export const salesOnServer = async (server) => {
  const rows = await server.db.selectFrom('ledger').select('record').where('kind', '=', 'sale').execute();
  return rows.map(({ record }) => JSON.parse(record));
};

/** Resolves once a zustand store's state passes `check`. */
export const until = (store, check) =>
  new Promise((resolve) => {
    const look = () => check(store.getState()) && resolve(unsubscribe());
    const unsubscribe = store.subscribe(look);
    look();
  });
