import * as SecureStore from 'expo-secure-store';

// The last push may still need its token once the screen is locked. No secret follows a backup to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Android's keystore can lose the key to a value. The app would then never start again, where a sign-in mends it.
const absentIfUnreadable = (error) => {
  if (error.code === 'ERR_DECRYPT') return null;
  throw error;
};

export const vault = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(absentIfUnreadable),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
