import JsBarcode from 'jsbarcode';
import QRCode from 'qrcode';
import { hasCheckDigit } from '../../../../../rules/index.js';
import { drawn, markup } from './page.js';

// Code 128 has no accents, and on a label a longer text would have bars too fine for a camera.
const FITS_BARS = /^[ -~]{1,16}$/;
const QUIET_MODULES = 11;
const MODULE_MM = 0.33;

/** A picture of `text` that fills the height of its box: bars, which every reader takes, or else a QR code. */
export const barcode = async (text) => {
  if (!FITS_BARS.test(text)) {
    const svg = await QRCode.toString(text, { type: 'svg', margin: 2 });
    return drawn(svg.replace('<svg ', '<svg height="100%" '));
  }
  const symbol = {};
  const isEan = text.length === 13 && hasCheckDigit(text);
  JsBarcode(symbol, text, { format: isEan ? 'EAN13' : 'CODE128', flat: true });
  const modules = symbol.encodings.map(({ data }) => data).join('');
  const width = modules.length + 2 * QUIET_MODULES;
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ 0: { length }, index }) => `M${index + QUIET_MODULES} 0h${length}v1h-${length}z`,
  );
  return markup`<svg viewBox="0 0 ${width} 1" preserveAspectRatio="none" height="100%"
    style="width:${(width * MODULE_MM).toFixed(2)}mm;max-width:100%"><path d="${bars.join('')}"/></svg>`;
};
