import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// The very file that the web app's camera decodes with.
const DECODER = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

// About 200 dots an inch, which any office printer betters.
const PRINT_SCALE = 2;
const A4 = { width: 794, height: 1123 };

/** Runs `print`, and gives a page that shows what went to the print dialog. */
export const printed = async (page, print) => {
  await page.evaluate(() => document.querySelector('iframe')?.remove());
  await print();
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const paper = await page.context().browser().newPage({ viewport: A4, deviceScaleFactor: PRINT_SCALE });
  await paper.setContent(html);
  return paper;
};

/** The texts of the barcodes in a picture of `part`, a page or a locator. */
export const decode = async (part) => {
  await prepareZXingModule({ overrides: { wasmBinary: readFileSync(DECODER) }, fireImmediately: true });
  return (await readBarcodes(await part.screenshot())).map(({ text }) => text);
};
