import assert from 'node:assert/strict';
import { pbkdf2Sync } from 'node:crypto';
import { test } from 'node:test';
import { stretch, STRETCH_ROUNDS } from './approvals.js';

test('on a slow phone, stretching a PIN pauses for a few frames only, and gives the standard key', async (t) => {
  // The library reads the clock once a round, so the whole takes 0.8 s by this one.
  let now = 0;
  t.mock.method(Date, 'now', () => (now += 800 / STRETCH_ROUNDS));
  const pauses = t.mock.method(globalThis, 'setTimeout');
  const key = await stretch('246810', { salt: 'salt', rounds: STRETCH_ROUNDS });
  assert.equal(pauses.mock.callCount(), 3);
  assert.equal(key, pbkdf2Sync('246810', 'salt', STRETCH_ROUNDS, 32, 'sha256').toString('hex'));
});
