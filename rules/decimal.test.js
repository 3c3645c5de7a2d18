import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fromMilli, fromMinor, parseTyped, toAmount, toMilli, toMinor } from './decimal.js';

test('rounds half away from zero, to the minor unit of the currency', () => {
  assert.deepEqual(
    ['0.115', '-0.115', '1.005', '-0.001'].map((value) => toAmount(value, 'EUR')),
    ['0.12', '-0.12', '1.01', '0.00'],
  );
  assert.equal(toAmount('1250.5', 'XOF'), '1251');
  assert.equal(toAmount('1.2345', 'TND'), '1.235');
});

test('a typed number takes a comma or a point, and nothing else', () => {
  assert.deepEqual(
    ['12,50', '12.50', ' 12 ', ',5', '3.'].map((text) => parseTyped(text)),
    ['12.50', '12.50', '12', '0.5', '3'],
  );
  for (const text of ['1,2,3', '', ',', '-1', '1e3', '1 000', '0.0001', '4006381333931']) {
    assert.equal(parseTyped(text), null, text);
  }
});

test('minor units and thousandths come back as they went', () => {
  const property = fc.property(fc.integer({ min: -1e12, max: 1e12 }), (integer) => {
    for (const currency of ['EUR', 'XOF', 'TND'])
      assert.equal(toMinor(fromMinor(integer, currency), currency), integer);
    assert.equal(toMilli(fromMilli(integer)), integer);
  });
  fc.assert(property, { seed: 1 });
});

test('no typed text makes the parser throw, and what it accepts is the number that was typed', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[-+0-9.,e ]{0,16}$/),
    fc.stringMatching(/^\d{0,12}[.,]?\d{0,4}$/),
  );
  const property = fc.property(typed, (text) => {
    const parsed = parseTyped(text);
    if (parsed === null) return;
    assert.match(parsed, /^\d{1,10}(\.\d{1,3})?$/);
    assert.equal(Number(parsed), Number(text.replace(',', '.')));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
