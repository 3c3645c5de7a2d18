import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countRows, levelOf, outcomes } from '../testing/api.js';
import { runCommand, spawnServer } from '../testing/cli.js';
import { bareSale, toItem } from '../testing/sales.js';
import { startServer } from '../testing/server.js';

const CLIENTS = 8;

/** A demo database, read by this process and written by the processes that `spawn` starts. */
const openShared = async (t) => {
  const observer = await startServer({ persistent: true, listen: false, jobs: false });
  const processes = [];
  t.after(async () => {
    await Promise.all(processes.map(({ kill }) => kill('SIGKILL')));
    await observer.stop();
  });
  const { token } = await observer.signIn('cashier');
  const spawn = async () => {
    const api = await spawnServer(['--demo', ...observer.storage.flags]);
    processes.push(api);
    return { ...api, send: async (body) => (await api.call('/sync/outbox', { body, token })).data };
  };
  return { observer, token, spawn, stockBefore: await levelOf(observer, 'mai-101') };
};

const sales = (length) => Array.from({ length }, () => toItem('sale', bareSale()));

test('kill -9 under load loses no acknowledged sale, and the retries double none', async (t) => {
  const { observer, spawn, stockBefore } = await openShared(t);
  const acknowledged = [];
  const unanswered = [];
  for (const salesBeforeKill of [150, 400]) {
    const api = await spawn();
    const client = async (_, index) => {
      for (;;) {
        const batch = sales(1 + index * 3);
        const results = await api.send(batch).catch(() => null);
        if (!results) return unanswered.push(batch);
        assert.deepEqual(new Set(outcomes(results)), new Set(['ok']));
        acknowledged.push(...batch);
        if (acknowledged.length >= salesBeforeKill) api.kill('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: CLIENTS }, client));
    const stored = new Set(
      (await observer.db.selectFrom('ledger').select('id').execute()).map(({ id }) => id),
    );
    assert.deepEqual(
      acknowledged.filter(({ entityId }) => !stored.has(entityId)),
      [],
    );
  }

  const api = await spawn();
  for (const batch of unanswered) assert.deepEqual(new Set(outcomes(await api.send(batch))), new Set(['ok']));
  const total = acknowledged.length + unanswered.flat().length;
  assert.equal(await countRows(observer, 'ledger'), total);
  assert.equal(await levelOf(observer, 'mai-101'), stockBefore - total);
  assert.equal((await runCommand(['verify', ...observer.storage.flags])).code, 0);
});

test('two processes given the same items at once store each once, and both stop with a long poll open', async (t) => {
  const { observer, token, spawn, stockBefore } = await openShared(t);
  const both = await Promise.all([spawn(), spawn()]);
  const items = sales(60);
  const answers = await Promise.all(items.flatMap((item) => both.map((api) => api.send([item]))));
  assert.deepEqual(new Set(outcomes(answers.flat())), new Set(['ok']));
  assert.equal(await countRows(observer, 'ledger'), items.length);
  assert.equal(await levelOf(observer, 'mai-101'), stockBefore - items.length);

  for (const api of both) {
    const { cursor } = (await api.call('/stores/store-1/catalog', { token })).data;
    const poll = api.call(`/stores/store-1/catalog?since=${cursor}&wait=12`, { token });
    await api.call('/stores/store-1/catalog', { token });
    const [code, { status }] = await Promise.all([api.kill('SIGTERM'), poll]);
    assert.deepEqual([code, status], [0, 200]);
  }
});
