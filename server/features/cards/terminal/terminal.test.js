import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startTerminal } from '../../../../testing/terminal.js';
import { caisseApTerminal } from './caisseAp.js';
import { outcomeOf, readFields, requestFields, writeFields } from './messages.js';

const DEBIT = { action: 'debit', amountMinor: 3000, currency: 'EUR' };
const REQUEST = 'CZ0040300CJ012012345678901CA00201CE003978CD0010CB0043000';
const ANSWER = `${REQUEST}AE00210CC003001CI0011AC006973580AA016617460######6892AB0042807`;
const APPROVED = { status: 'approved', terminalRef: '973580' };
const UNKNOWN = { status: 'unknown' };
const SEEDED = { seed: 3, numRuns: 2000 };

test('requests match the captured ones, and five cents take two digits', () => {
  const written = (changes) => writeFields(requestFields({ ...DEBIT, ...changes }));
  assert.equal(written(), REQUEST);
  assert.equal(
    written({ action: 'credit', amountMinor: 1250 }),
    'CZ0040300CJ012012345678901CA00201CE003978CD0011CB0041250',
  );
  assert.match(written({ amountMinor: 5 }), /CB00205$/);
});

for (const [behaviour, outcome] of Object.entries({
  approve: APPROVED,
  approveAndStayOpen: APPROVED,
  split: APPROVED,
  decline: { status: 'declined', reason: 'refused' },
  redKey: { status: 'declined', reason: 'abandoned' },
  approveOtherAmount: UNKNOWN,
  acknowledgeOnly: UNKNOWN,
  hangUp: UNKNOWN,
  babble: UNKNOWN,
  stall: UNKNOWN,
})) {
  test(`a terminal that does "${behaviour}" is asked once and gives ${outcome.status}`, async (t) => {
    const terminal = await startTerminal(behaviour);
    t.after(terminal.close);
    const timeoutMs = behaviour === 'stall' ? 300 : 30_000;
    assert.deepEqual(await caisseApTerminal(terminal).transact(DEBIT, { timeoutMs }), outcome);
    assert.deepEqual(terminal.requests, [REQUEST]);
  });
}

test('a terminal that is switched off declines, since nothing was sent', async () => {
  const terminal = await startTerminal();
  await terminal.close();
  assert.deepEqual(await caisseApTerminal(terminal).transact(DEBIT, { timeoutMs: 1000 }), {
    status: 'declined',
    reason: 'terminal_unreachable',
  });
});

test('an approval cut at any point is never read as a decline', () => {
  for (let length = 0; length <= ANSWER.length; length += 1) {
    const { fields, end } = readFields(ANSWER.slice(0, length));
    assert.notEqual(end, 'broken');
    const expected = length >= REQUEST.length + 'AE00210'.length ? 'approved' : 'unknown';
    assert.equal(outcomeOf(requestFields(DEBIT), fields).status, expected);
  }
});

test('any fields come back as they were written', () => {
  const fields = fc.dictionary(fc.stringMatching(/^[A-Z]{2}$/), fc.string({ minLength: 1, maxLength: 999 }), {
    noNullPrototype: true,
  });
  fc.assert(
    fc.property(fields, (given) =>
      assert.deepEqual(readFields(writeFields(given)), { fields: given, end: 'clean' }),
    ),
    SEEDED,
  );
});

test('a damaged answer never throws, and approves only the amount asked', () => {
  const edit = fc.tuple(fc.nat(ANSWER.length), fc.nat(6), fc.string({ unit: 'binary', maxLength: 6 }));
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
      const text = edits.reduce((so, [at, cut, add]) => so.slice(0, at) + add + so.slice(at + cut), ANSWER);
      const { status, terminalRef } = outcomeOf(requestFields(DEBIT), readFields(text).fields);
      if (status !== 'approved') return;
      assert.match(text, /CB\d{3}0*3000/);
      assert.match(text, /AE00210/);
      assert.match(terminalRef ?? '', /^[!-~]{0,10}$/);
    }),
    SEEDED,
  );
});
