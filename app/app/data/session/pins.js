import { sha256Hex } from '../../../../rules/index.js';

const vaultKey = (storeId, userId) => `pin.${sha256Hex(`${storeId}/${userId}`)}`;

/** The `{ salt, rounds, verifier }` of a manager's PIN, or null on a device that the store doesn't trust. */
export const readPin = async (vault, storeId, userId) =>
  JSON.parse(await vault.get(vaultKey(storeId, userId)));

/** Keeps a verifier in secure storage, or with no `pin` removes it. */
export const keepPin = async (vault, storeId, userId, pin) => {
  const key = vaultKey(storeId, userId);
  const value = pin ? JSON.stringify({ salt: pin.salt, rounds: pin.rounds, verifier: pin.verifier }) : null;
  if (value === (await vault.get(key))) return;
  await (value ? vault.set(key, value) : vault.remove(key));
};

/** Makes `pins` (`[{ storeId, userId, ...pin }]`) the only verifiers held, in every store that this device has read. */
export const keepOnlyPins = async ({ db, vault }, pins) => {
  for (const store of await db.all('SELECT id, staff FROM stores')) {
    for (const { id } of JSON.parse(store.staff ?? '[]').filter(({ hasPin }) => hasPin)) {
      const pin = pins.find(({ storeId, userId }) => storeId === store.id && userId === id);
      await keepPin(vault, store.id, id, pin);
    }
  }
};
