import { isWeakPin, Refusal, sha256Hex } from '../../../../rules/index.js';

export const CODE_DIGITS = 4;
const CODE_TRIES = 5;

const vaultKey = (userId) => `code.${sha256Hex(userId)}`;

/**
 * The short codes that bring someone back into their own session on this device. No stretching could protect four
 * digits, so a code lies in secure storage beside the token that it opens, and what guards it is its few tries.
 */
export const createShortCodes = ({ vault, newId, digest }) => {
  const read = async (userId) => JSON.parse(await vault.get(vaultKey(userId)));
  const write = (userId, kept) => vault.set(vaultKey(userId), JSON.stringify(kept));
  const leaveTries = async (userId, triesLeft) => {
    const kept = await read(userId);
    if (kept) await write(userId, { ...kept, triesLeft });
  };

  return {
    works: async (userId) => (await read(userId))?.triesLeft > 0,
    /** After a sign-out, only the password brings the code back. */
    suspend: (userId) => leaveTries(userId, 0),
    revive: (userId) => leaveTries(userId, CODE_TRIES),
    forget: (userId) => vault.remove(vaultKey(userId)),

    set: async (userId, code) => {
      if (!new RegExp(`^\\d{${CODE_DIGITS}}$`).test(code)) throw new Refusal('code_format');
      if (isWeakPin(code)) throw new Refusal('code_weak');
      const salt = newId();
      await write(userId, { salt, verifier: await digest(salt + code), triesLeft: CODE_TRIES });
    },

    /** The try is counted before it is checked, so killing the app does not take it back. */
    check: async (userId, code) => {
      const kept = await read(userId);
      if (!(kept?.triesLeft > 0)) throw new Refusal('code_spent');
      const count = kept.triesLeft - 1;
      await leaveTries(userId, count);
      if ((await digest(kept.salt + code)) !== kept.verifier) {
        throw count > 0 ? new Refusal('code_wrong', undefined, { count }) : new Refusal('code_spent');
      }
      await leaveTries(userId, CODE_TRIES);
    },
  };
};
