import { createStore, del, get, set } from 'idb-keyval';

// A browser has no keychain. These values are as safe as its profile, and no other origin can read them.
// Not localStorage, which reaches the disk seconds later: a crash would keep the cursor and lose the PIN verifiers.
const store = createStore('vault', 'values');

export const vault = {
  get: async (key) => (await get(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
};
