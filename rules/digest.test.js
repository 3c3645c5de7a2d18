import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import stringify from 'safe-stable-stringify';
import { canonical } from './digest.js';

test('the canonical text is the same whether or not the keys arrive sorted', () => {
  const same = (value) => {
    assert.equal(canonical(value), stringify(value));
    assert.equal(canonical(JSON.parse(stringify(value))), stringify(value));
  };
  same({ 9: 1, 10: [{ b: undefined, a: '\ud800' }], '': null });
  fc.assert(fc.property(fc.jsonValue(), same), { seed: 1, numRuns: 1000 });
});
