import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { runOperation } from '../operation.js';
import { createAccounts } from './accounts.js';
import { checkCredentials } from './credentials.js';
import { readStaff, readStores, saveStoreAndStaff } from './stores.js';

const SIGNED_OUT = { user: null, stores: [], store: null, staff: [], endedBy: null };

/** Who is signed in, and at which store. Ending a session never touches the cart or the outbox. */
export const openSession = async (data) => {
  const { db, clock } = data;
  const accounts = createAccounts(data);
  const state = createStore(() => SIGNED_OUT);
  let account = null;

  const viewOf = async (user) => {
    const stores = await readStores(db, user.storeIds);
    const chosenId = await readMeta(db, 'storeId');
    const store = stores.find(({ id }) => id === chosenId) ?? (stores.length === 1 ? stores[0] : null);
    return { user, stores, store, staff: store ? await readStaff(db, store.id) : [], endedBy: null };
  };

  const show = async (opened) => {
    const view = await viewOf(opened.user);
    account = opened;
    state.setState(view);
  };

  const record = (actor, action, details, write) =>
    runOperation(data, actor, async (op) => {
      op.audit(action, 'user', op.user.id, details);
      await write(op.db);
    });

  const enter = (opened, store) =>
    record({ user: opened.user, store }, 'session.signed_in', { offline: Boolean(opened.offline) }, (tx) =>
      writeMeta(tx, 'storeId', store.id),
    );

  const end = async (endedBy) => {
    account = null;
    state.setState({ ...SIGNED_OUT, endedBy });
    await writeMeta(db, 'userId', null);
  };

  const withdraw = async (userId, endedBy) => {
    await accounts.forget(userId);
    if (account?.user.id === userId) await end(endedBy);
  };

  const checkExpiry = async () => {
    if (account && account.expiresMs <= clock.now()) await end('expired');
  };

  const resumed = await accounts.byUserId(await readMeta(db, 'userId'));
  if (resumed) await show(resumed);
  await checkExpiry();

  return {
    state,
    checkExpiry,
    token: () => account?.token,

    signIn: async (credentials) => {
      const opened = await checkCredentials(data, accounts, credentials);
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
      await end(null);
      if (actor.store) await record(actor, 'session.signed_out', {}, () => {});
    },

    /** The server no longer takes this token. An answer to an earlier session's request changes nothing. */
    rejectToken: async (token) => {
      if (account?.token === token) await withdraw(account.user.id, 'revoked');
    },

    /** Takes in a store from the feed, and forgets whoever no longer works there. */
    updateStore: async (store) => {
      await saveStoreAndStaff(data, store);
      for (const user of await accounts.users()) {
        const person = store.staff.find(({ id }) => id === user.id);
        if (person)
          await accounts.updateUser({ ...user, displayName: person.displayName, roles: person.roles });
        else if (user.storeIds.includes(store.id)) await withdraw(user.id, 'revoked');
      }
      const opened = account;
      const user = (await accounts.users()).find(({ id }) => id === opened?.user.id);
      const view = user && (await viewOf(user));
      if (!view || account !== opened) return;
      opened.user = user;
      state.setState(view);
    },
  };
};
