import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { gzip } from './gzip.js';

const TEXT = 'Crème brûlée 🍮 '.repeat(5000);

test('compressing pauses on a slow device only, and loses no character between its pieces', async (t) => {
  let [now, msEachPiece] = [0, 0];
  t.mock.method(Date, 'now', () => (now += msEachPiece));
  const pauses = t.mock.method(globalThis, 'setTimeout');
  assert.equal(String(gunzipSync(await gzip(TEXT))), TEXT);
  assert.equal(pauses.mock.callCount(), 0);

  msEachPiece = 30;
  assert.equal(String(gunzipSync(await gzip(TEXT))), TEXT);
  assert.equal(pauses.mock.callCount(), 4);
});
