import { useScan } from '../../hooks/useScan';
import { useTypedKeys } from '../../hooks/useTypedKeys';

/** Listens from inside a dialog's layer, for the component that renders the dialog and so stands outside it. */
const LayerListeners = ({ onScan, onTypedKey }) => {
  useScan(onScan, { enabled: Boolean(onScan) });
  useTypedKeys(onTypedKey, { enabled: Boolean(onTypedKey) });
  return null;
};

export default LayerListeners;
