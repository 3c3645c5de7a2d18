import { openData } from '../app/app/data/index.js';
import { createTransport } from '../app/app/data/api/transport.js';
import { features } from '../app/app/features.js';
import { Refusal } from '../rules/index.js';
import { openSqliteDriver } from './sqliteDriver.js';

export const createVault = (entries) => {
  const values = new Map(entries);
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
};

/** Follows `source`. Time passes with `advance`; with `shift` and `set`, someone changes the device's clock. */
const createDeviceClock = (source) => {
  let passedMs = 0;
  let shiftMs = 0;
  let tick = 0;
  let last = source();
  const clock = {
    now: () => source() + passedMs + shiftMs,
    // A test may move the source backwards, which a monotonic clock never follows.
    monotonic: () => {
      const next = source() + passedMs;
      tick += Math.max(0, next - last);
      last = next;
      return tick;
    },
    advance: (ms) => (passedMs += ms),
    shift: (ms) => (shiftMs += ms),
    set: (instant) => clock.shift(new Date(instant).getTime() - clock.now()),
  };
  return clock;
};

/**
 * The app's real data layer under Node, signed in with its catalog read. It syncs when told to
 * (`data.sync.once()`), or by itself after `data.sync.start()`. Its clock follows the server's.
 *
 * - `network.offline` cuts the link, and `network.intercept = (request, send) => …` stands in it.
 * - `restart()` drops all memory and keeps the disk and the vault. Read `device.data` again afterwards.
 * - `username: null` stays signed out. `http: true` goes through axios and the server's socket.
 */
export const startDevice = async ({
  server,
  username = 'cashier',
  password = 'demo',
  storeId,
  http = !server.transport,
  timeoutMs,
  file,
  driver = openSqliteDriver(file),
  vault = createVault(),
  clock = createDeviceClock(() => server.clock?.now() ?? Date.now()),
  newId,
  random,
  onError,
}) => {
  const send = http ? createTransport({ getServerUrl: () => server.url, timeoutMs }) : server.transport;
  const network = { offline: false, intercept: null };
  const transport = async (request) => {
    if (network.offline) throw new Refusal('offline', 'The network is off');
    const answer = await (network.intercept ? network.intercept(request, send) : send(request));
    if (network.offline) throw new Refusal('offline', 'The network went off');
    return answer;
  };
  const open = () =>
    openData({
      features,
      driver,
      vault,
      transport,
      newId,
      random,
      onError,
      wallClock: clock.now,
      monotonicClock: clock.monotonic,
    });

  const device = {
    driver,
    vault,
    network,
    clock,
    data: await open(),

    async signIn(name, secret = password) {
      const { session, sync } = device.data;
      await session.signIn({ username: name, password: secret });
      const { store, stores } = session.state.getState();
      if (!store || (storeId && store.id !== storeId)) await session.chooseStore(storeId ?? stores[0].id);
      await sync.once();
    },

    async restart() {
      await device.data.sync.stop();
      device.data = await open();
      return device.data;
    },

    stop: () => device.data.close(),
  };
  if (username) await device.signIn(username);
  return device;
};
