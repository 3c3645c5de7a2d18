import { createContext } from 'react';
import { createScanStream, SCREENS } from '../data/scanning/scanStream.js';
import { scanFeedback } from './scanFeedback';

/** The one stream that the camera, both kinds of reader and the scan field feed. */
export const scanStream = createScanStream({
  onRefused: () => scanFeedback('refused'),
  onError: (error) => {
    scanFeedback('refused');
    console.error(error);
  },
});

export const ScanLayerContext = createContext(SCREENS);
