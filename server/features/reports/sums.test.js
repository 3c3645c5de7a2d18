import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cover } from './sums.js';

test('the stretches of a period count each of its days once, and no other day', () => {
  const period = [fc.integer({ min: -400, max: 21_000 }), fc.integer({ min: 1, max: 800 })];
  const holds = fc.property(...period, (first, length) => {
    const counts = new Map();
    for (const { span, start, end, sign } of cover(first, first + length)) {
      assert.ok(start % span === 0 && end % span === 0);
      for (let day = start; day < end; day += 1) counts.set(day, (counts.get(day) ?? 0) + sign);
    }
    assert.deepEqual(
      [...counts].filter(([, count]) => count !== 0).sort(([a], [b]) => a - b),
      Array.from({ length }, (_, place) => [first + place, 1]),
    );
  });
  fc.assert(holds, { seed: 1, numRuns: 200 });
});
