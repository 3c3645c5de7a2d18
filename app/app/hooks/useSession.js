import { useStore } from 'zustand';
import { useData } from './useData';

export const useSession = (selector) => useStore(useData().session.state, selector);
