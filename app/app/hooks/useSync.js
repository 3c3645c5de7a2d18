import { useStore } from 'zustand';
import { useData } from './useData';

export const useSync = (selector) => useStore(useData().sync.state, selector);
