import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './world.js';

for (const seed of [1, 2, 3]) {
  test(`shop ${seed} loses and doubles nothing`, async () => {
    const { problems, tally } = await simulate({ seed, operations: 1000 });
    assert.deepEqual(problems, []);
    const lived = [
      'done.sale',
      'done.cancellation',
      'done.return',
      'done.count',
      'card.lateAnswer',
      'mishap.killed',
      'request.replyLost',
    ];
    assert.deepEqual(
      lived.filter((event) => !tally[event]),
      [],
    );
  });
}

test('a seed replays a run', async () => {
  const run = async () => {
    const steps = [];
    return { steps, ...(await simulate({ seed: 4, operations: 200, trace: (step) => steps.push(step) })) };
  };
  assert.deepEqual(await run(), await run());
});

const NOTICED_AS = {
  idempotency: /^doubled:/,
  transaction: /^(lost|verify|audit):/,
  cursor: /^stock: .* on the .* and /,
};

for (const [sabotage, noticedAs] of Object.entries(NOTICED_AS)) {
  test(`it notices a broken ${sabotage}`, async () => {
    const { problems } = await simulate({ seed: 5, operations: 500, sabotage });
    assert.ok(
      problems.some((problem) => noticedAs.test(problem)),
      problems.join('\n'),
    );
  });
}
