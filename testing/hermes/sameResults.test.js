import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnHermes, whyNoHermes } from './index.js';
import samples from './samples.js';

test('the rules give the same results on Hermes as on Node', { skip: whyNoHermes }, async () => {
  const onNode = JSON.parse(JSON.stringify(await samples()));
  assert.deepEqual(await runOnHermes(new URL('samples.js', import.meta.url)), onNode);
});
