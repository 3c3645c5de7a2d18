import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera has no name for DataBar, which is on loose fruit and on coupons.
const EXTRA_FORMATS = ['databar', 'databar_expanded'];

const overrides = { locateFile: () => Asset.fromModule(wasm).uri };

/**
 * Left alone, expo-camera fetches its decoder from a CDN. It prefers a global BarcodeDetector, so it is given one
 * that runs our own copy, in every browser alike.
 */
export const loadDecoder = async () => {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would keep the failed download as its answer to every later try.
    purgeZXingModule();
    throw error;
  }
  globalThis.BarcodeDetector = class extends BarcodeDetector {
    constructor({ formats }) {
      super({ formats: [...formats, ...EXTRA_FORMATS] });
    }
  };
};
