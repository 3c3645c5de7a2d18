// A browser has no keychain. These values are as safe as its profile, and no other origin can read them.
export const vault = {
  get: async (key) => localStorage.getItem(`vault.${key}`),
  set: async (key, value) => localStorage.setItem(`vault.${key}`, value),
  remove: async (key) => localStorage.removeItem(`vault.${key}`),
};
