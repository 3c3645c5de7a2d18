import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../../../rules/index.js';
import { countQueue, UNSENT } from '../outbox/queue.js';
import { readCursors } from './cursors.js';
import { startLoop } from './loop.js';
import { pullFeed } from './pull.js';
import { newLink, pushStore } from './push.js';

// Below the request time-out, so that a quiet store is never taken for a dead link.
const WAIT_SECONDS = 10;
const HEARTBEAT_MS = 30_000;

/** Keeps the device and the server in step: the outbox goes up and the feed comes down, each in its own loop. */
export const openSync = async (data, { random, onError }) => {
  const { db, session, clock } = data;
  const state = createStore(() => ({
    online: false,
    otherServerId: null,
    pending: 0,
    failed: 0,
    lastSyncAt: null,
    catalogReady: false,
    progress: 0,
    error: null,
  }));
  const pushing = new Mutex();
  const link = newLink();
  let loops = null;
  let poll = null;

  const currentStoreId = () => session.state.getState().store?.id;
  const showQueue = async () => state.setState(await countQueue(db));
  const showStore = async () => {
    const storeId = currentStoreId();
    const { catalogReady, lastSyncAt } = await readCursors(db, storeId);
    if (storeId === currentStoreId()) state.setState({ catalogReady, lastSyncAt });
  };
  // Whatever the server or the network refuses is on screen already; anything else is a fault.
  const report = (error) => error instanceof Refusal || onError(error);

  // A quick call before sending: it measures the clock's error, which items carry, and finds a dead link early.
  const greet = async () => {
    if (state.getState().online && clock.isFresh()) return;
    await data.api({ url: '/health', anonymous: true }).catch((error) => {
      if (error.code === 'offline') throw error;
    });
  };

  /** Tries everything unsent that this user may send. Resolves with whether it all passed. */
  const push = () =>
    pushing.runExclusive(async () => {
      const storeIds = session.state.getState().user?.storeIds ?? [];
      const waiting = await db.all(
        `SELECT DISTINCT store_id FROM outbox WHERE ${UNSENT} AND state = 'queued'`,
      );
      const sendable = waiting.map((row) => row.store_id).filter((storeId) => storeIds.includes(storeId));
      if (sendable.length === 0) return true;
      try {
        await greet();
        let anyFailed = false;
        for (const storeId of sendable) anyFailed = (await pushStore(data, storeId, link)) || anyFailed;
        return !anyFailed;
      } catch (error) {
        if (error instanceof Refusal) return false;
        throw error;
      } finally {
        await showQueue();
      }
    });

  /** Reads the current store's feed to its end. Resolves with whether it got there. */
  const pull = async (options) => {
    const storeId = currentStoreId();
    const token = session.token();
    if (!storeId) return false;
    const show = (changes) => storeId === currentStoreId() && state.setState(changes);
    try {
      const onProgress = (progress, canSell) => show({ progress, ...(canSell && { catalogReady: true }) });
      await pullFeed(data, storeId, { ...options, onProgress });
      await session.renew();
      show({ catalogReady: true, progress: 1, error: null, lastSyncAt: new Date(clock.now()).toISOString() });
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.details.status === 403) await session.rejectToken(token);
      if (!options?.signal.aborted) show({ error: error.code });
      return false;
    }
  };

  const pushStep = async () => ((await push()) ? 'rest' : 'failed');

  let caughtUp = false;
  const pullStep = async () => {
    if (!currentStoreId()) return 'rest';
    poll = new AbortController();
    const wasCaughtUp = caughtUp;
    caughtUp = await pull({ signal: poll.signal, waitSeconds: wasCaughtUp ? WAIT_SECONDS : undefined });
    if (caughtUp && !wasCaughtUp) loops?.push.wake();
    return caughtUp ? 'again' : 'failed';
  };

  const wake = () => {
    session.checkExpiry().catch(report);
    loops?.push.wake();
    loops?.pull.wake();
    // A held request may be waiting on a connection that died while the device slept or changed networks.
    if (state.getState().catalogReady) poll?.abort();
  };

  db.subscribe(['outbox'], () => showQueue().catch(report));
  db.subscribe(['queued'], () => loops?.push.wake());
  session.state.subscribe((next, previous) => {
    if (next.user?.id === previous.user?.id && next.store?.id === previous.store?.id) return;
    if (next.store?.id !== previous.store?.id) {
      state.setState({ catalogReady: false, progress: 0, lastSyncAt: null, error: null });
      showStore().catch(report);
    }
    poll?.abort();
    wake();
  });
  await Promise.all([showQueue(), showStore()]);

  return {
    state,
    push,
    pull,
    wake,

    showReach: (reach) => {
      const { online, otherServerId } = state.getState();
      if (online !== reach.online || otherServerId !== reach.otherServerId) state.setState(reach);
    },

    /** One round of both, for callers that drive the sync themselves. Resolves with whether all went through. */
    once: async () => {
      const pushed = await push();
      const pulled = await pull();
      // The pull may have learnt of a restore, and queued replays.
      return pushed && pulled && push();
    },

    /** The platform's flag only prompts a new try. The server's answer decides. */
    setPlatformOnline: (online) => {
      if (!online) state.setState({ online });
      wake();
    },

    start: () => {
      const options = { random, onError };
      loops ??= {
        push: startLoop(pushStep, options),
        pull: startLoop(pullStep, options),
        heartbeat: setInterval(
          () => Promise.all([session.checkExpiry(), clock.save()]).catch(report),
          HEARTBEAT_MS,
        ),
      };
    },

    stop: async () => {
      if (!loops) return;
      const stopped = [loops.push.stop(), loops.pull.stop()];
      clearInterval(loops.heartbeat);
      loops = null;
      poll?.abort();
      await Promise.all(stopped);
    },
  };
};
