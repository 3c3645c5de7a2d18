import QRCode from 'qrcode';
import { documentHtml, qrValuesOf, Refusal } from '../../../../rules/index.js';
import { bluetooth } from '../bluetooth/link';
import { encodeDocument, encodeDrawerKick } from './escPos';
import { loadEncoder } from './loadEncoder';
import { printPage } from './printPage';

const pageOf = async (document) => {
  const pictures = await Promise.all(
    qrValuesOf(document).map(async (value) => [value, await QRCode.toString(value, { type: 'svg' })]),
  );
  return documentHtml(document, new Map(pictures));
};

/** Resolves with false if the person backed out. Rejects with a Bluetooth refusal, or with `print_failed`. */
export const print = async ({ device, paper }, document) => {
  try {
    if (!device) return await printPage(await pageOf(document));
    await bluetooth.write(device.address, encodeDocument(loadEncoder(), document, paper));
    return true;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('print_failed', error.message);
  }
};

export const openDrawer = async ({ device, drawer }) => {
  if (device && drawer) await bluetooth.write(device.address, encodeDrawerKick(loadEncoder()));
};
