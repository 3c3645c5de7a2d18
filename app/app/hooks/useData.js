import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { ACCESS, hasRole } from '../../../rules/index.js';

export const DataContext = createContext(null);

/** The device's data layer, which every feature function takes as its first argument. */
export const useData = () => useContext(DataContext);

export const useSession = (selector) => useStore(useData().session.state, selector);

export const useSync = (selector) => useStore(useData().sync.state, selector);

export const useIsManager = () => useSession(({ user }) => Boolean(user) && hasRole(user, ACCESS.management));
