import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULTS = {
  // Null until somebody picks one.
  language: null,
  serverUrl: '',
  // A paired device is `{ address, name }`. With no printer, printing goes through the system's dialog.
  printer: { device: null, paper: 58, drawer: false },
  reader: null,
};

/** What belongs to the device and not to a user. */
export const usePreferences = create(
  persist(() => DEFAULTS, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
