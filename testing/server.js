import { Refusal } from '../rules/index.js';
import { DEMO_PASSWORD } from '../server/demo/index.js';
import { buildApp } from '../server/buildApp.js';
import { openServices } from '../server/services.js';
import { createFaults } from './faults.js';
import { createStorage, POSTGRES_URL } from './storage.js';

const CHEAP_PASSWORDS = { N: 16, r: 1, p: 1 };
const IN_MEMORY = { config: {}, remove: async () => {} };

/** Follows the real time until `set` stops it. */
export const createClock = (start) => {
  let stoppedAt = start && new Date(start).getTime();
  let aheadMs = 0;
  return {
    now: () => (stoppedAt ?? Date.now()) + aheadMs,
    advance: (ms) => (aheadMs += ms),
    set(instant) {
      stoppedAt = new Date(instant).getTime();
      aheadMs = 0;
    },
  };
};

const toAnswer = ({ statusCode: status, headers, body }) => ({
  status,
  headers,
  data: headers['content-type']?.startsWith('application/json') ? JSON.parse(body) : body,
});

/**
 * The real server with the demo data and a fault switch: in memory, or on PostgreSQL under `withPostgres.js`.
 *
 * - `persistent` keeps SQLite on disk, which `restart()` needs. `storage` shares another server's database.
 * - `listen: false` opens no socket; `request` and `transport` never use one.
 * - `jobs: false` leaves the timers off; `services.jobs.run(name)` then runs one.
 * - `config` holds what the flags of `serve` would.
 */
export const startServer = async ({
  demo = true,
  config,
  clock = createClock(),
  newId,
  log,
  listen = true,
  port = 0,
  jobs = true,
  persistent = false,
  storage: shared,
} = {}) => {
  const storage = shared ?? (persistent || POSTGRES_URL ? await createStorage() : IN_MEMORY);
  const settings = { demo, logLevel: 'error', passwordCost: CHEAP_PASSWORDS, ...storage.config, ...config };
  let isRunning = false;

  const server = {
    storage,
    clock,
    faults: createFaults(),
    routes: [],

    async start() {
      server.services = await openServices(settings, { clock, newId, log });
      server.db = server.services.db;
      server.routes = [];
      const extend = (app) =>
        server.faults.install(app).addHook('onRoute', (route) => server.routes.push(route));
      server.app = await buildApp(server.services, { extend });
      if (listen)
        server.url = await server.app.listen({
          host: '127.0.0.1',
          port: server.url ? Number(new URL(server.url).port) : port,
        });
      if (jobs) server.services.jobs.start();
      isRunning = true;
    },

    /** Stops and keeps the data, for a later `start()` at the same address. */
    async pause() {
      if (!isRunning) return;
      isRunning = false;
      server.services.abort();
      const closed = server.app.close();
      server.app.server.closeAllConnections();
      await closed;
      await server.services.close();
    },

    async restart() {
      if (storage === IN_MEMORY) throw new Error('Start the server with { persistent: true } to restart it');
      await server.pause();
      await server.start();
    },

    async stop() {
      await server.pause();
      if (!shared) await storage.remove();
    },

    /** `{ status, headers, data }` */
    async request({ method = 'GET', url, params = {}, body, token, headers, ...rest }) {
      const query = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
      const authorization = token && { authorization: `Bearer ${token}` };
      const answer = await server.app.inject({
        method,
        url,
        query: Object.fromEntries(query),
        payload: body,
        headers: { ...authorization, ...headers },
        ...rest,
      });
      return toAnswer(answer);
    },

    /** Stands in for the app's HTTP transport. */
    async transport({ method, url, params, body, headers }) {
      if (!isRunning) throw new Refusal('offline', 'The server is stopped');
      const given = Object.fromEntries(Object.entries(headers ?? {}).filter(([, value]) => value));
      return server.request({ method, url, params, body, headers: given }).catch((error) => {
        throw new Refusal('offline', error.message);
      });
    },

    /**
     * A signed-in client: the answer of `/auth/login`, with `get`, `post` and `send` (the outbox's results).
     * With `deviceSecret: null` it proves nothing, like another system.
     */
    async signIn(
      username,
      {
        password = DEMO_PASSWORD,
        deviceId = `${username}-device`,
        deviceSecret = `the secret of device ${deviceId}`,
      } = {},
    ) {
      const body = { username, password, deviceId, deviceSecret: deviceSecret ?? undefined };
      const { status, data: session } = await server.request({ method: 'POST', url: '/auth/login', body });
      if (status !== 200) throw new Refusal(session.code, session.message);
      const { token } = session;
      const post = (url, sent) => server.request({ method: 'POST', url, body: sent, token });
      return {
        ...session,
        deviceId,
        get: (url, params) => server.request({ url, params, token }),
        post,
        send: async (...items) => (await post('/sync/outbox', items.flat())).data,
      };
    },
  };
  await server.start();
  return server;
};
