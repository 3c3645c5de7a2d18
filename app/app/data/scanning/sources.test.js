import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { createKeyBursts } from './keyBursts.js';
import { createRepeatFilter } from './repeatFilter.js';
import { createSerialFrames } from './serialFrames.js';

const PEN = '4006381333931';
const SPREAD = '3017620422003';

const fakeTime = (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval', 'Date'] });
  return (ms) => Array.from({ length: ms }, () => t.mock.timers.tick(1));
};

describe('a keyboard', () => {
  const plugIn = (t) => {
    const pass = fakeTime(t);
    const heard = { scans: [], typed: '' };
    const bursts = createKeyBursts({
      now: () => Date.now(),
      onScan: (text) => heard.scans.push(text),
      onTyped: (keys) => (heard.typed += keys.map((key) => key.text).join('')),
    });
    const press = (text, gapMs) =>
      [...text].forEach((character) => {
        bursts.add({ text: character, at: Date.now() });
        pass(gapMs);
      });
    return { heard, press, pass, enter: () => bursts.suffix(Date.now()) };
  };

  test('fifty scans 20 ms apart arrive in order, each at its Enter', (t) => {
    const { heard, press, pass, enter } = plugIn(t);
    const codes = Array.from({ length: 50 }, (_, place) => (place % 2 ? SPREAD : PEN));
    codes.forEach((code, place) => {
      press(code, 1);
      assert.equal(enter(), true);
      assert.equal(heard.scans.length, place + 1);
      pass(20);
    });
    assert.deepEqual(heard, { scans: codes, typed: '' });
  });

  test('a slow reader that stalls and sends no suffix is still a reader', (t) => {
    const { heard, press, pass } = plugIn(t);
    press(PEN.slice(0, 6), 40);
    pass(90);
    press(PEN.slice(6), 40);
    pass(200);
    assert.deepEqual(heard, { scans: [PEN], typed: '' });
  });

  test('both halves of CR LF are the reader’s, and a later Enter is a person’s', (t) => {
    const { press, pass, enter } = plugIn(t);
    press(PEN, 2);
    assert.deepEqual([enter(), enter()], [true, true]);
    pass(200);
    assert.equal(enter(), false);
  });

  test('a fast typist who rolls keys keeps them all, and their Enter', (t) => {
    const { heard, press, enter } = plugIn(t);
    for (const [first, second] of ['24', '68', '10', '99']) {
      press(first, 25);
      press(second, 110);
    }
    assert.equal(enter(), false);
    assert.deepEqual(heard, { scans: [], typed: '24681099' });
  });

  test('a frozen app does not cut a scan in two', (t) => {
    const { heard, press, enter } = plugIn(t);
    press(PEN[0], 0);
    t.mock.timers.setTime(Date.now() + 200);
    t.mock.timers.tick(1);
    press(PEN.slice(1), 1);
    enter();
    assert.deepEqual(heard, { scans: [PEN], typed: '' });
  });
});

describe('a serial line', () => {
  test('gives the same codes however the packets are cut, and whatever ends them', (t) => {
    fakeTime(t);
    const sent = fc.array(
      fc.tuple(fc.constantFrom(PEN, SPREAD, '10A\u001d17'), fc.constantFrom('\r', '\n', '\r\n')),
    );
    const property = fc.property(
      sent,
      fc.infiniteStream(fc.integer({ min: 1, max: 40 })),
      (frames, sizes) => {
        const codes = [];
        const line = createSerialFrames((code) => codes.push(code));
        const bytes = [...frames.flat().join('')];
        while (bytes.length > 0) line.add(bytes.splice(0, sizes.next().value).join(''));
        assert.deepEqual(
          codes,
          frames.map(([code]) => code),
        );
      },
    );
    fc.assert(property, { seed: 29 });
  });

  test('ends a code at ETX or at silence, and drops one cut by a lost link', (t) => {
    const pass = fakeTime(t);
    const codes = [];
    const line = createSerialFrames((code) => codes.push(code));
    line.add(`\u0002${PEN}\u0003${SPREAD}`);
    pass(400);
    line.add('40063');
    line.drop();
    pass(400);
    assert.deepEqual(codes, [PEN, SPREAD]);
  });
});

describe('a camera', () => {
  const open = (t, options) => {
    const pass = fakeTime(t);
    const filter = createRepeatFilter(options);
    const hold = (texts, frames) =>
      Array.from({ length: frames }, () => pass(33) && texts.filter(filter.isNew)).flat();
    return { hold, pass };
  };

  test('counts a label once while in view, again after 2 s away, and another at once', (t) => {
    const { hold, pass } = open(t);
    assert.deepEqual(hold([PEN], 91), [PEN]);
    pass(2000);
    assert.deepEqual(hold([PEN], 1), [PEN]);
    assert.deepEqual(hold([PEN, SPREAD], 91), [SPREAD]);
    pass(1000);
    assert.deepEqual(hold([PEN], 1), []);
  });

  test('that reports one symbol of each picture counts two labels once each, however they take turns', (t) => {
    const { hold, pass } = open(t, { onePerPicture: true });
    assert.deepEqual(
      [PEN, SPREAD, PEN, SPREAD].flatMap((text) => hold([text], 120)),
      [PEN, SPREAD],
    );
    // Held quite still, a label is reported twice a second.
    for (let report = 0; report < 20; report += 1) assert.deepEqual(pass(500) && hold([SPREAD], 1), []);
    assert.deepEqual(hold([PEN], 1), []);
    pass(2500);
    assert.deepEqual(hold([SPREAD, PEN], 1), [SPREAD, PEN]);
  });

  test('counts a pack with two symbols once, and two serial numbers twice', (t) => {
    const { hold, pass } = open(t);
    const [first, second] = ['A', 'B'].map((serial) => `010${PEN}21${serial}`);
    assert.deepEqual(hold([first, PEN, `0${PEN}`], 60), [first]);
    pass(2000);
    assert.deepEqual(hold([first, second], 10), [first, second]);
  });
});
