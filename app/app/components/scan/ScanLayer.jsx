import { useLayoutEffect, useState } from 'react';
import { ScanLayerContext, scanStream } from '../../devices/scanStream';
import { useScan, useTypedKeys } from '../../hooks/useScan';

/** Listens from inside a dialog's layer, for the component that renders the dialog and so stands outside it. */
const LayerListeners = ({ onScan, onTypedKey }) => {
  useScan(onScan, { enabled: Boolean(onScan) });
  useTypedKeys(onTypedKey, { enabled: Boolean(onTypedKey) });
  return null;
};

/**
 * Puts a dialog in front of the scan stream for as long as it is mounted. Scans go to `onScan` or to a `useScan`
 * among the children, and are refused if there is neither. With `passScans` they go to whatever is behind.
 */
const ScanLayer = ({ order, onScan, onTypedKey, passScans = false, children }) => {
  const [layer] = useState({ order, passesScans: passScans });

  useLayoutEffect(() => scanStream.open(layer), [layer]);

  return (
    <ScanLayerContext.Provider value={layer}>
      <LayerListeners onScan={onScan} onTypedKey={onTypedKey} />
      {children}
    </ScanLayerContext.Provider>
  );
};

export default ScanLayer;
