import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STEPS } from './steps/index.js';
import { addDocuments, count, pick, receive } from './steps/warehouse.js';
import { simulate } from './world.js';

for (const seed of [1, 2, 3]) {
  test(`shop ${seed} loses and doubles nothing`, async () => {
    const { problems, tally } = await simulate({ seed, operations: 1000 });
    assert.deepEqual(problems, []);
    const lived = [
      'done.sale',
      'done.cancellation',
      'done.return',
      'done.labelReturn',
      'scan.pieceLabel',
      'done.containers',
      'done.promotions',
      'done.paper',
      'done.exchange',
      'done.looseReturn',
      'balance.giftCard',
      'balance.account',
      'done.count',
      ...['receive', 'move', 'writeOff', 'send'].map((kind) => `done.${kind}`),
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

// A later count wipes out a wrong stock figure, so each fault is looked for where its own step is frequent, and in
// one shop after another.
const STOCK_FAULTS = {
  surplus: receive,
  'count-moment': count,
  'unchanged-line': count,
  'pick-moment': pick,
};

for (const [sabotage, step] of Object.entries(STOCK_FAULTS)) {
  test(`it notices a mishandled ${sabotage}, in a shop that is sound without it`, async () => {
    const steps = [...STEPS, [2000, addDocuments], [4000, step]];
    for (let seed = 6; seed < 16; seed += 1) {
      const shop = { seed, operations: 200, steps };
      assert.deepEqual((await simulate(shop)).problems, []);
      const { problems } = await simulate({ ...shop, sabotage });
      if (problems.some((problem) => /^stock: .* on the server, not /.test(problem))) return;
    }
    assert.fail('No shop showed the fault');
  });
}
