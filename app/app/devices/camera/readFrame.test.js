import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { barcodePicture, blankPicture, FRAME } from '../../../../e2e/fakeCamera.js';
import { createDice } from '../../../../simulation/dice.js';
import { readFrame } from './readFrame.js';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

const SPREAD = '3017620422003';

/** The grey `picture` as a camera's frame, each pixel lit by `light(x)` and given a little noise. */
const frameOf = (picture, light = () => 1) => {
  const dice = createDice(1);
  const data = new Uint8ClampedArray(4 * picture.length);
  picture.forEach((grey, pixel) =>
    data.fill(grey * light(pixel % FRAME.width) + dice.between(-2, 2), 4 * pixel, 4 * pixel + 4),
  );
  return { data, ...FRAME };
};

test('a label half in deep shadow is read, where the decoder alone sees nothing', async () => {
  const shadow = (x) => 0.56 + 0.44 * Math.tanh((x - FRAME.width / 2) / 80);
  const frame = frameOf(await barcodePicture(SPREAD, 'EAN13'), shadow);
  assert.deepEqual(await readBarcodes(frame), []);
  assert.deepEqual(await readFrame(readBarcodes, frame), [{ format: 'ean_13', rawValue: SPREAD }]);
});

test('the formats whose fragments the viewfinder refuses keep the names that it knows', async () => {
  const formatOf = async (...symbol) =>
    (await readFrame(readBarcodes, frameOf(await barcodePicture(...symbol))))[0].format;
  assert.equal(await formatOf('13017620422000', 'ITF'), 'itf');
  assert.equal(await formatOf('070429', 'ITF'), 'itf');
  assert.equal(await formatOf('04965802', 'UPCE'), 'upc_e');
});

test('blank paper and random stripes read as nothing', async () => {
  const dice = createDice(2);
  assert.deepEqual(await readFrame(readBarcodes, frameOf(blankPicture())), []);
  for (let round = 0; round < 10; round += 1) {
    const stripes = Array.from({ length: FRAME.width / 2 }, () => dice.between(10, 100) / 100);
    const frame = frameOf(blankPicture(), (x) => stripes[Math.floor(x / 2)]);
    assert.deepEqual(await readFrame(readBarcodes, frame), []);
  }
});
