import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { create } from 'zustand';

/** A screen is layer 0. Each dialog takes a higher number than any opened before it. */
export const LayerContext = createContext(0);
export const useOpenLayers = create(() => ({ layers: [] }));

/** Whether the caller sits in the screen or the dialog that the user is facing. */
export const useIsFront = () => {
  const focused = useIsFocused();
  const layer = useContext(LayerContext);
  const onTop = useOpenLayers(({ layers }) => layers.every((other) => other <= layer));
  return focused && onTop;
};
