import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../../rules/index.js';
import { openWindow } from './changes.js';

const START = Date.parse('2026-07-14T10:00:00Z');
const since = (window) => {
  const { hour, minute, second } = window.changed()[1][2];
  return [hour, minute, second];
};

test('a look covers only what changed since the last, and one every few minutes goes back for late commits', () => {
  const first = openWindow(START, null);
  const second = openWindow(START + 100_000, first.next);
  const third = openWindow(START + 110_000, second.next);
  const fourth = openWindow(START + 130_000, third.next);
  const fifth = openWindow(START + 140_000, fourth.next);
  assert.deepEqual(
    [first, third, fourth].map(({ full }) => full),
    [true, false, false],
  );
  assert.deepEqual([third, fourth, fifth].map(since), [
    [10, 1, 38],
    [9, 55, 0],
    [10, 2, 8],
  ]);
});

test('everything is read again after a day, or under another key', () => {
  const { next } = openWindow(START, null, 'a');
  assert.equal(openWindow(START + 1, next, 'a').full, false);
  assert.equal(openWindow(START + 1, next, 'b').full, true);
  assert.equal(openWindow(START + DAY_MS + 1, next, 'a').full, true);
});
