import { ACCESS, hasRole, Refusal } from '../../../../rules/index.js';
import { compareText } from '../catalog/words.js';
import { readMeta } from '../db/meta.js';
import { checkPassword } from './credentials.js';
import { readStores } from './stores.js';

const touch = (tx) => tx.touch('cashiers');

/** The session's actions for cashiers who take turns at one till, each inside a session that their password opened. */
export const cashierActions = (data, { accounts, state, record, takeOver, end }) => {
  const { codes } = accounts;
  const tillStoreId = () => readMeta(data.db, 'storeId');

  const openAccountOf = async (userId) => {
    const account = await accounts.byUserId(userId);
    const isOpen =
      account?.expiresMs > data.clock.now() &&
      hasRole(account.user, ACCESS.till) &&
      account.user.storeIds.includes(await tillStoreId()) &&
      (await codes.works(userId));
    return isOpen ? account : null;
  };

  return {
    /** The users whose code opens this till now, by name. */
    cashiers: async () => {
      const open = await Promise.all((await accounts.users()).map(({ id }) => openAccountOf(id)));
      return open
        .flatMap((account) => account?.user ?? [])
        .sort((a, b) => compareText(a.displayName, b.displayName));
    },

    /** It takes the password, or whoever found the till unattended could give themselves a way back in. */
    setCode: async ({ password, code }) => {
      const actor = state.getState();
      const account = actor.user && (await accounts.byUserId(actor.user.id));
      if (!account) throw new Refusal('signed_out');
      await checkPassword(data, accounts, account, password);
      await codes.set(actor.user.id, code);
      await record(actor, 'session.code_set', {}, touch);
    },

    changeCashier: async ({ userId, code }) => {
      const account = await openAccountOf(userId);
      const [store] = await readStores(data.db, [await tillStoreId()]);
      if (!account || !store) throw new Refusal('code_spent');
      await codes.check(userId, code).catch(async (error) => {
        await record({ user: account.user, store }, 'session.code_failed', {}, touch);
        throw error;
      });
      await takeOver(account, store);
    },

    /** Lets someone sign in with a password. Unlike a sign-out, it leaves the code of whoever steps aside working. */
    stepAside: async () => {
      const actor = state.getState();
      await end(null);
      if (actor.store) await record(actor, 'session.stepped_aside', {}, () => {});
    },
  };
};
