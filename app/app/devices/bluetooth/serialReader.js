import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * The remembered serial reader, `{address, name}` or null, and the state of its link: 'connecting', 'connected',
 * or the code of the refusal that keeps it away.
 */
export const useSerialReader = create(
  persist(() => ({ device: null, status: 'connecting' }), {
    name: 'serial-reader',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ device }) => ({ device }),
  }),
);

export const rememberReader = (device) => useSerialReader.setState({ device });
