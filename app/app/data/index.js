import { hasRole, Refusal, sha256Hex } from '../../../rules/index.js';
import { openClock } from './clock.js';
import { createDatabase } from './db/database.js';
import { readMeta, writeMeta } from './db/meta.js';
import { migrate } from './db/migrate.js';
import { tillCodeOf, timeOrderedId } from './ids.js';
import { runOperation } from './outbox/operation.js';
import { openSession } from './session/session.js';
import { createApi } from './api/api.js';
import { openOwnServer } from './sync/ownServer.js';
import { openSync } from './sync/sync.js';

const identify = (db, newId) =>
  db.transaction(async (tx) => {
    const known = await readMeta(tx, 'deviceId');
    const deviceId = known ?? newId();
    if (!known) await writeMeta(tx, 'deviceId', deviceId);
    return deviceId;
  });

/**
 * @typedef {object} Data All that a device knows. Functions of the data layer take it as their first argument.
 * @property db `get`, `all`, `run`, `transaction(work)`, and `subscribe(topics, listener)` for commits that touch a topic
 * @property operate `(work)` runs `work(op)` as one operation of whoever is signed in. See `Op` in outbox/operation.js.
 * @property operateAs `(roles, work)` does the same, and refuses a user who has none of the roles
 * @property api `({ method, url, params, data, signal })` resolves with the server's answer, or throws a Refusal
 * @property store `()` gives the store, or throws once signed out. A session can end during any `await`, so ask anew.
 * @property storeId `()` gives its id, or null
 * @property session Sign-in. Its `state` holds `user`, `store`, `stores` and `staff`.
 * @property sync Sends the outbox and reads `feeds`, the features' `[key, handlers]`. Its `state` holds `online`.
 * @property clock `now()` in milliseconds, kept to the server's time
 */

/**
 * Opens the {@link Data}. The features and the platform are passed in, so that a test can drive it: `driver` is one
 * SQLite connection, `vault` is secure storage, `transport` reaches the server, and `digest` is SHA-256.
 */
export const openData = async ({
  features,
  driver,
  vault,
  transport,
  digest = sha256Hex,
  newId = timeOrderedId,
  wallClock = Date.now,
  monotonicClock = () => performance.now(),
  random = Math.random,
  onError = console.error,
}) => {
  // A sale is on disk before it shows as paid, which on iOS takes `fullfsync`. An erased email leaves no bytes behind.
  await driver.exec('PRAGMA synchronous = FULL; PRAGMA fullfsync = ON; PRAGMA secure_delete = ON');
  const db = createDatabase(driver);
  await migrate(db, features);
  const deviceId = await identify(db, newId);
  const ownServer = await openOwnServer(db, deviceId);
  const clock = await openClock(db, { wallClock, monotonicClock });

  const data = {
    db,
    vault,
    digest,
    clock,
    newId,
    deviceId,
    ownServer,
    feeds: features.flatMap(({ feed = {} }) => Object.entries(feed)),
    tillCode: tillCodeOf(deviceId),
    storeId: () => data.session.state.getState().store?.id ?? null,
    store: () => {
      const { store } = data.session.state.getState();
      if (!store) throw new Refusal('signed_out');
      return store;
    },
    operate: async (work) => {
      await data.session.checkExpiry();
      return runOperation(data, data.session.state.getState(), work);
    },
    operateAs: (roles, work) =>
      data.operate((op) => {
        if (!hasRole(op.user, roles)) throw new Refusal('forbidden');
        return work(op);
      }),
    api: createApi({
      transport,
      clock,
      ownServer,
      getToken: () => data.session.token(),
      onReach: (reach) => data.sync.showReach(reach),
      onRejectedToken: (token, refusal) => data.session.rejectToken(token, refusal),
    }),
    close: async () => {
      await data.sync.stop();
      await db.close();
    },
  };
  data.session = await openSession(data);
  data.sync = await openSync(data, { random, onError });
  for (const { upkeep } of features) await upkeep?.(data, onError);
  return data;
};
