import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { ScanLayerContext, scanStream } from '../devices/scanStream';
import { useOpenLayers } from './useIsFront';

/**
 * Makes a press wait for the scans that came before it, so that Pay or Confirm leaves none out. If one of them
 * opens a dialog, the press is dropped: it was meant for a screen with nothing left to ask.
 */
export const useAfterScans = (handler) => {
  const layer = useContext(ScanLayerContext);
  const [press, setPress] = useState(null);
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = handler;
  });

  // An effect runs once the screen shows what the scans did.
  useEffect(() => {
    if (press && press.dialogs === useOpenLayers.getState().layers) latest.current();
  }, [press]);

  return () => {
    const backlog = scanStream.backlog(layer);
    if (!backlog) return handler();
    const dialogs = useOpenLayers.getState().layers;
    return backlog.then(() => setPress({ dialogs }));
  };
};
