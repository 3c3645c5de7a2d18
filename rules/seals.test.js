import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import stringify from 'safe-stable-stringify';
import { sha256Hex } from './digest.js';
import { CHAIN_START, sealHash, sealRecord } from './seals.js';

test('a seal is the documented hash, whatever else the record holds', () => {
  const keys = fc.oneof(fc.string(), fc.constantFrom('a', 'seal ', 'sea', 'z'));
  const values = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom({ id: 1, seal: { hash: 'x', previous: CHAIN_START.hash, seq: 1 } }, ',"seal":', "$& $'"),
  );
  const holds = (fields) => {
    const record = { ...fields, id: 'sale-1' };
    const sealed = sealRecord('sale', record, CHAIN_START);
    assert.equal(
      sealed.seal.hash,
      sha256Hex(stringify([CHAIN_START.hash, 1, 'sale', { ...record, sealVersion: 2 }])),
    );
    assert.equal(sealHash('sale', sealed), sealed.seal.hash);
  };
  fc.assert(fc.property(fc.dictionary(keys, values), holds), { seed: 1, numRuns: 300 });
});
