import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What belongs to the device and not to a user. `language` is null until somebody picks one. */
export const usePreferences = create(
  persist(() => ({ language: null, serverUrl: '' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
