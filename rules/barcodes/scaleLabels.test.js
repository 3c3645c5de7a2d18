import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkScaleRules, readScaleLabel, withCheckDigit } from './index.js';

const read = (ean, rule, currency = 'EUR') => readScaleLabel(`0${ean}`, { currency, scaleRules: [rule] });

test('a label holds grams, cents or franc centimes, as the store says', () => {
  const weighed = read('2100001027506', { prefix: '21', value: 'grams' });
  assert.deepEqual(weighed, { item: '2100001', gtin: '02100001000004', weight: '2.75' });
  assert.equal(read('0217637035880', { prefix: '02', value: 'cents' }).price, '35.88');
  assert.equal(read('0217637035880', { prefix: '02', value: 'francCentimes' }).price, '5.47');
  assert.equal(read('0217637035880', { prefix: '02', value: 'cents' }, 'XOF').price, '3588');
});

test('a check digit of the price is stepped over', () => {
  const label = read(withCheckDigit('021234571266'), {
    prefix: '02',
    value: 'cents',
    itemDigits: 5,
    valueDigits: 4,
  });
  assert.deepEqual(label, { item: '0212345', gtin: '00212345000007', price: '12.66' });
});

test('nothing is guessed without a rule for the prefix', () => {
  assert.equal(read('2100001027506', { prefix: '22', value: 'cents' }), undefined);
  assert.equal(readScaleLabel('02100001027506', { currency: 'EUR' }), undefined);
  assert.equal(
    readScaleLabel('12100001027503', { scaleRules: [{ prefix: '21', value: 'grams' }] }),
    undefined,
  );
});

test('rules that are ambiguous or do not fit are refused by field', () => {
  const grams = { prefix: '21', value: 'grams' };
  checkScaleRules([grams, { prefix: '02', value: 'cents', itemDigits: 5, valueDigits: 4 }]);
  const faults = {
    'scaleRules.0.prefix': [{ ...grams, prefix: '30' }],
    'scaleRules.0.value': [{ ...grams, value: 'euros' }],
    'scaleRules.0.itemDigits': [{ ...grams, itemDigits: 6 }],
    'scaleRules.1.prefix': [grams, { ...grams, prefix: '2' }],
  };
  for (const [field, rules] of Object.entries(faults)) {
    assert.throws(() => checkScaleRules(rules), { code: 'invalid', details: { field } });
  }
});
