import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { readFrame } from './readFrame';

const overrides = { locateFile: () => Asset.fromModule(wasm).uri };

// expo-camera needs a box, but scales it wrongly, so the viewfinder never looks at it in a browser.
const boundingBox = { x: 0, y: 0, width: 0, height: 0 };

const pixelsOf = (bitmap) => {
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(bitmap, 0, 0);
  return context.getImageData(0, 0, width, height);
};

/**
 * Left alone, expo-camera fetches its decoder from a CDN. It prefers a global BarcodeDetector, so it is given one
 * that runs our own copy, in every browser alike.
 */
export const loadDecoder = async () => {
  const { prepareZXingModule, purgeZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would keep the failed download as its answer to every later try.
    purgeZXingModule();
    throw error;
  }
  globalThis.BarcodeDetector = class {
    async detect(bitmap) {
      const found = await readFrame(readBarcodes, pixelsOf(bitmap));
      return found.map((barcode) => ({ ...barcode, boundingBox }));
    }
  };
};
