import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { Decimal } from './exactNumber.js';

const anyNumber = fc.oneof(
  fc.stringMatching(/^-?[0-9]{1,12}(\.[0-9]{0,7})?(e[+-]?[0-9])?$/),
  fc.stringMatching(/^-?[0-2]?\.[05]{1,3}$/),
  fc.double({ min: -1e25, max: 1e25, noNaN: true }),
);

test('every operation gives what big.js gives', () => {
  const property = fc.property(anyNumber, anyNumber, fc.nat(6), (a, b, places) => {
    const [ours, theirs] = [new Decimal(a), new Big(a)];
    const operations = ['plus', 'minus', 'times', 'neg', 'abs', ...(Number(b) === 0 ? [] : ['div', 'mod'])];
    for (const name of operations) assert.equal(ours[name](b).toFixed(), theirs[name](b).toFixed(), name);
    for (const name of ['cmp', 'eq', 'gt', 'gte', 'lt', 'lte']) {
      assert.deepEqual([ours[name](b), ours[name](a)], [theirs[name](b), theirs[name](a)], name);
    }
    for (const mode of ['roundHalfUp', 'roundDown', 'roundUp']) {
      assert.equal(
        ours.toFixed(places, Decimal[mode]),
        theirs.round(places, Big[mode]).toFixed(places),
        mode,
      );
    }
    assert.equal(ours.toNumber(), Number(a) + 0);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('what is no number is an error, and so is a division by zero', () => {
  for (const value of ['', '.', '-', ' 1', '1,5', '0x10', '1e', '1e1000', NaN, Infinity, null, undefined]) {
    assert.throws(() => new Decimal(value), /is not a decimal number/);
  }
  assert.throws(() => new Decimal(1).div(0), RangeError);
});
