import { useScan } from '../../hooks/useScan';

/** Scans go to whatever is in front, so a dialog has to listen from inside its card. */
const ScanListener = ({ onScan }) => {
  useScan(onScan);
  return null;
};

export default ScanListener;
