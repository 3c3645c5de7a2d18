import assert from 'node:assert/strict';
import { test } from 'node:test';
import { businessDay, storeTime, toUtc } from './businessDay.js';

const paris = { timeZone: 'Europe/Paris' };
const bar = { ...paris, dayStart: '04:00' };

const CASES = [
  ['the last second before midnight', paris, '2026-07-14T21:59:59Z', '2026-07-14'],
  ['midnight in the store, while UTC is still on the 14th', paris, '2026-07-14T22:00:00Z', '2026-07-15'],
  ['the start of the 23-hour day', paris, '2026-03-28T23:00:00Z', '2026-03-29'],
  ['the end of the 23-hour day', paris, '2026-03-29T21:59:59Z', '2026-03-29'],
  ['just after the 23-hour day', paris, '2026-03-29T22:00:00Z', '2026-03-30'],
  ['the start of the 25-hour day', paris, '2026-10-24T22:00:00Z', '2026-10-25'],
  ['the end of the 25-hour day', paris, '2026-10-25T22:59:59Z', '2026-10-25'],
  ['just after the 25-hour day', paris, '2026-10-25T23:00:00Z', '2026-10-26'],
  ['03:59 where the day starts at 04:00', bar, '2026-07-15T01:59:00Z', '2026-07-14'],
  ['03:59 on the night that clocks go forward', bar, '2026-03-29T01:59:00Z', '2026-03-28'],
  ['04:00 on the night that clocks go forward', bar, '2026-03-29T02:00:00Z', '2026-03-29'],
  ['03:59 on the night that clocks go back', bar, '2026-10-25T02:59:00Z', '2026-10-24'],
  ['04:00 on the night that clocks go back', bar, '2026-10-25T03:00:00Z', '2026-10-25'],
  ['an evening west of Greenwich', { timeZone: 'America/Montreal' }, '2027-01-01T04:59:00Z', '2026-12-31'],
  ['a zone with a half hour', { timeZone: 'Asia/Kolkata' }, '2026-07-14T18:30:00Z', '2026-07-15'],
];

for (const [name, store, instant, day] of CASES) {
  test(`business day: ${name}`, () => assert.equal(businessDay(store, instant), day));
}

test('the hour that happens twice reads the same on the store clock', () => {
  const expected = { date: '2026-10-25', time: '02:30', hour: 2 };
  assert.deepEqual(storeTime(paris, '2026-10-25T00:30:00Z'), expected);
  assert.deepEqual(storeTime(paris, '2026-10-25T01:30:00Z'), expected);
});

test('every spelling of an instant becomes the one that sorts', () => {
  for (const instant of ['2026-07-14T21:50:00.000Z', '2026-07-14T21:50Z', '2026-07-14T23:50:00+02:00']) {
    assert.equal(toUtc(instant), '2026-07-14T21:50:00.000Z');
  }
});
