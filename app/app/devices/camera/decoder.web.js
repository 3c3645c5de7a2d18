import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera has no name for DataBar, which is on loose fruit and on coupons.
const EXTRA_FORMATS = ['databar', 'databar_expanded'];

// The decoder picks one threshold for each row of pixels, so a bright counter beside a dim label blinds it. Narrower
// strips leave the counter out. In less than a third of the picture, an EAN's bars would be too fine to read.
const STRIP_WIDTHS = [1 / 2, 1 / 3];
const EDGE_PX = 6;

const detectInStrip = async (detect, frame, share) => {
  const width = Math.round(frame.width * share);
  const strip = await createImageBitmap(frame, Math.round((frame.width - width) / 2), 0, width, frame.height);
  const found = await detect(strip).finally(() => strip.close());
  // A symbol that the strip cuts through can pass for a shorter one.
  return found.filter(({ boundingBox }) => boundingBox.left > EDGE_PX && boundingBox.right < width - EDGE_PX);
};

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

    async detect(frame) {
      const detect = (picture) => super.detect(picture);
      let found = await detect(frame);
      for (const share of STRIP_WIDTHS)
        if (found.length === 0) found = await detectInStrip(detect, frame, share);
      return found;
    }
  };
};
