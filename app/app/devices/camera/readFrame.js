import { barsOf } from './barsOf.js';

// The decoder's names for formats, and the BarcodeDetector API's. DataBar is on loose fruit and on coupons.
const LINEAR = {
  EAN13: 'ean_13',
  EAN8: 'ean_8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  ITF: 'itf',
  Code128: 'code_128',
  Code39: 'code_39',
  DataBar: 'databar',
  DataBarExp: 'databar_expanded',
};
const FORMATS = { ...LINEAR, DataMatrix: 'data_matrix', QRCode: 'qr_code' };

const AS_IT_IS = { formats: Object.keys(FORMATS), textMode: 'Plain', downscaleFactor: 2 };

const AS_BARS = {
  formats: Object.keys(LINEAR),
  textMode: 'Plain',
  binarizer: 'FixedThreshold',
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
  // A blurred row can read as another code whose check digit is right. So more rows must agree than were averaged.
  minLineCount: 6,
};

// For a label nearly in focus, then for one that is not.
const SHARPENINGS = [
  { radius: 1, gain: 2 },
  { radius: 2, gain: 3 },
];

/** The barcodes in the ImageData of a frame, as `{ format, rawValue }`. `readBarcodes` is zxing-wasm's. */
export const readFrame = async (readBarcodes, frame) => {
  let found = await readBarcodes(frame, AS_IT_IS);
  for (const sharpening of SHARPENINGS) {
    if (found.length === 0) found = await readBarcodes(barsOf(frame, sharpening), AS_BARS);
  }
  return found.map(({ format, symbology, text }) => ({
    format: FORMATS[format] ?? FORMATS[symbology],
    rawValue: text,
  }));
};
