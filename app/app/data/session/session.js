import { createStore } from 'zustand/vanilla';
import { DAY_MS, Refusal } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { runOperation } from '../outbox/operation.js';
import { createAccounts } from './accounts.js';
import { cashierActions } from './cashiers.js';
import { checkCredentials, forgetEveryone, renewAccount } from './credentials.js';
import { readStaff, readStores, saveStoreAndStaff } from './stores.js';

const SIGNED_OUT = { user: null, stores: [], store: null, staff: [], endedBy: null, endsAt: null };
const RENEW_EVERY_MS = 60_000;
const WARNING_MS = DAY_MS / 2;

/** Who is signed in, and at which store. Ending a session never touches the cart or the outbox. */
export const openSession = async (data) => {
  const { db, clock } = data;
  const accounts = createAccounts(data);
  const state = createStore(() => SIGNED_OUT);
  let account = null;
  let renewedMs = null;

  const viewOf = async (user) => {
    const stores = await readStores(db, user.storeIds);
    // Someone new to this device starts at the store where it was last used.
    const chosenId = (await readMeta(db, `storeId.${user.id}`)) ?? (await readMeta(db, 'storeId'));
    const store = stores.find(({ id }) => id === chosenId) ?? (stores.length === 1 ? stores[0] : null);
    return { user, stores, store, staff: store ? await readStaff(db, store.id) : [], endedBy: null };
  };

  // Set only through a session's last hours, when the screens warn of its end.
  const nearEnd = ({ expiresMs }) =>
    expiresMs - clock.now() <= WARNING_MS ? new Date(expiresMs).toISOString() : null;

  const show = async (opened, { byCode = false } = {}) => {
    const view = await viewOf(opened.user);
    account = opened;
    state.setState({ ...view, endsAt: nearEnd(opened), byCode });
  };

  const record = (actor, action, details, write) =>
    runOperation(data, actor, async (op) => {
      op.audit(action, 'user', op.user.id, details);
      await write(op.db);
    });

  const enter = (opened, store) =>
    record(
      { user: opened.user, store },
      'session.signed_in',
      { offline: Boolean(opened.offline) },
      async (tx) => {
        await writeMeta(tx, 'storeId', store.id);
        await writeMeta(tx, `storeId.${opened.user.id}`, store.id);
      },
    );

  const takeOver = async (opened, store) => {
    const { user } = opened;
    await record({ user, store }, 'session.took_over', {}, async (tx) => {
      await writeMeta(tx, `storeId.${user.id}`, store.id);
      await writeMeta(tx, 'userId', user.id);
    });
    renewedMs = null;
    await show(opened, { byCode: true });
  };

  const end = async (endedBy) => {
    account = null;
    renewedMs = null;
    state.setState({ ...SIGNED_OUT, endedBy });
    await writeMeta(db, 'userId', null);
  };

  const withdraw = async (userId, endedBy) => {
    await accounts.forget(userId);
    if (account?.user.id === userId) await end(endedBy);
  };

  const checkExpiry = async () => {
    if (account && account.expiresMs <= clock.now()) await end('expired');
    const endsAt = account && nearEnd(account);
    if (endsAt !== state.getState().endsAt) state.setState({ endsAt });
  };

  /** Shows what is now saved of whoever is signed in. Screens draw again only where something differs. */
  const showSaved = async () => {
    const opened = account;
    const saved = opened && (await accounts.byUserId(opened.user.id));
    const view = saved && (await viewOf(saved.user));
    if (!view || account !== opened) return;
    Object.assign(opened, { user: saved.user, expiresMs: saved.expiresMs });
    const changes = Object.entries({ ...view, endsAt: nearEnd(opened) }).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(state.getState()[key]),
    );
    if (changes.length > 0) state.setState(Object.fromEntries(changes));
  };

  const resumed = await accounts.byUserId(await readMeta(db, 'userId'));
  if (resumed) await show(resumed);
  await checkExpiry();

  return {
    state,
    checkExpiry,
    token: () => account?.token,
    ...cashierActions(data, { accounts, state, record, takeOver, end }),

    signIn: async (credentials) => {
      const opened = await checkCredentials(data, accounts, credentials);
      await accounts.codes.revive(opened.user.id);
      const { store } = await viewOf(opened.user);
      if (store) await enter(opened, store);
      await writeMeta(db, 'userId', opened.user.id);
      await show(opened);
    },

    chooseStore: async (storeId) => {
      const store = state.getState().stores.find(({ id }) => id === storeId);
      if (!store) throw new Refusal('forbidden');
      const opened = account;
      await enter(opened, store);
      if (account === opened) await show(opened);
    },

    signOut: async () => {
      const actor = state.getState();
      if (actor.user) await accounts.codes.suspend(actor.user.id);
      await end(null);
      if (actor.store) await record(actor, 'session.signed_out', {}, () => {});
    },

    /** The server no longer takes this token. An answer to an earlier session's request changes nothing. */
    rejectToken: async (token, refusal) => {
      if (account?.token !== token) return;
      const userId = account.user.id;
      if (refusal?.details.deviceRevoked) await forgetEveryone(data, accounts);
      await withdraw(userId, 'revoked');
    },

    /** Has the server vouch for this session again: once a minute, and after any news of a store or its staff. */
    renew: async () => {
      const opened = account;
      if (!opened || (renewedMs !== null && Math.abs(clock.now() - renewedMs) < RENEW_EVERY_MS)) return;
      await renewAccount(data, accounts, () => account === opened);
      renewedMs = clock.now();
      await showSaved();
    },

    /** Takes in a store from the feed, and forgets whoever no longer works there. */
    updateStore: async (store) => {
      renewedMs = null;
      await saveStoreAndStaff(data, store);
      for (const user of await accounts.users()) {
        const person = store.staff.find(({ id }) => id === user.id);
        if (person)
          await accounts.updateUser({ ...user, displayName: person.displayName, roles: person.roles });
        else if (user.storeIds.includes(store.id)) await withdraw(user.id, 'revoked');
      }
      await showSaved();
    },
  };
};
