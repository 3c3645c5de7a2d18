import { createContext, useContext } from 'react';

export const DataContext = createContext(null);

/** The device's data layer, which every feature function takes as its first argument. */
export const useData = () => useContext(DataContext);
