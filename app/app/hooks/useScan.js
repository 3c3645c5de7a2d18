import { scanStream } from '../devices/scanStream';
import { useFrontListener } from './useFrontListener';

/**
 * Calls `handler(text, source)` for each scan made while the caller is in front. The source is 'keyboard', 'serial',
 * 'camera' or 'typed'. An async handler finishes before the next scan reaches it.
 */
export const useScan = (handler, { enabled = true } = {}) =>
  useFrontListener(scanStream.onScan, handler, enabled);
