import { cpSync, rmSync } from 'node:fs';
import { approve } from '../app/app/data/approvals/index.js';
import { chargeCard } from '../app/app/data/cards/payments.js';
import { openCart } from '../app/app/data/till/cart.js';
import { linkTerminal } from '../server/company/stores/terminals.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { openShop, productByCode } from './shop.js';
import { POSTGRES_URL } from './storage.js';
import { startTerminal } from './terminal.js';

export const FAST = { pauseMs: 1 };

/** Options of a test that handles SQLite's files. */
export const SQLITE_ONLY = { skip: POSTGRES_URL && 'it handles the files of SQLite' };

export const linkTestTerminal = async (t, server, id = 'T1') => {
  const terminal = await startTerminal();
  t.after(terminal.close);
  await writeStore(server.services, 'store-1', (write) => linkTerminal(write, { ...terminal, id }));
  return terminal;
};

/** `openShop` with a TCP terminal in place of the demo's, and a server that answers `pending` quickly. */
export const openCardShop = async (t, options) => {
  const shop = await openShop(t, { config: { cardWaitMs: 50 }, ...options });
  const terminal = await linkTestTerminal(t, shop.server);
  await shop.device.data.sync.once();
  return { ...shop, terminal };
};

/** Rings up `qty` pens at 2.00 and saves a pending card payment of `amount`. */
export const startCardPayment = async (data, { qty = '15', amount = '30.00' } = {}) => {
  const cart = await openCart(data);
  await cart.add({ product: await productByCode(data, '4006381333931'), qty });
  return { cart, ...(await cart.startCard(amount)) };
};

export const sellByCard = async (data, options) => {
  const { cart, payment } = await startCardPayment(data, options);
  return (await cart.settleCard(await chargeCard(data, payment, FAST))).sale;
};

export const approveAsManager = (data, subject) =>
  approve(data, { approverId: 'manager', pin: '246810', subject });

export const flagsStarting = async (server, ...prefixes) => {
  const flags = await server.db.selectFrom('flags').select('code').orderBy('seq').execute();
  return flags.map(({ code }) => code).filter((code) => prefixes.some((prefix) => code.startsWith(prefix)));
};

/** Copies a persistent server's files, and gives the function that puts them back. */
export const takeBackup = async (t, server) => {
  const folder = server.storage.config.data;
  const whileStopped = async (work) => {
    await server.pause();
    work();
    await server.start();
  };
  await whileStopped(() => cpSync(folder, `${folder}.backup`, { recursive: true }));
  t.after(() => rmSync(`${folder}.backup`, { recursive: true }));
  return () =>
    whileStopped(() => {
      rmSync(folder, { recursive: true });
      cpSync(`${folder}.backup`, folder, { recursive: true });
    });
};
