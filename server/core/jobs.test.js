import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createJobs } from './jobs.js';

test('runs of a job never overlap, wakes during one share the next, and a failure stops nothing', async () => {
  const running = [];
  const logged = [];
  const run = () => new Promise((resolve, reject) => running.push({ resolve, reject }));
  const jobs = createJobs({
    registry: { jobs: [{ name: 'job', everyMs: 3_600_000, run }] },
    signal: new AbortController().signal,
    log: { error: ({ job }) => logged.push(job) },
  });
  jobs.start();
  await nextTurn();
  jobs.wake('job');
  jobs.wake('job');
  await nextTurn();
  assert.equal(running.length, 1);

  running[0].reject(new Error('The first run fails'));
  await nextTurn();
  running[1].resolve();
  await jobs.stop();
  assert.deepEqual([running.length, logged], [2, ['job']]);
});
