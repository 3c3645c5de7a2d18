import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startServer } from '../../../testing/server.js';
import { POSTGRES_URL } from '../../../testing/storage.js';
import { sqliteFile } from './open.js';
import { saveSetting } from './settings.js';
import { emptySqliteLog } from './writeAheadLog.js';

const options = { skip: Boolean(POSTGRES_URL) && 'SQLite only' };

const startWithLongLog = async (t) => {
  const server = await startServer({ persistent: true, jobs: false, listen: false });
  t.after(() => server.stop());
  await saveSetting(server.services.db, 'filler', 'a long log '.repeat(2_200_000));
  return { ...server.services, file: sqliteFile(server.services.config.data) };
};

test('a long log is copied into the database without a commit doing it', options, async (t) => {
  const { jobs, file } = await startWithLongLog(t);
  assert.equal(readFileSync(file).includes('a long log'), false);
  await jobs.run('checkpoint');
  assert.equal(readFileSync(file).includes('a long log'), true);
});

test('the log can be emptied while it is being copied', options, async (t) => {
  const { db, jobs, file } = await startWithLongLog(t);
  const copying = jobs.run('checkpoint');
  await new Promise(setImmediate);
  await emptySqliteLog(db, 0);
  assert.equal(readFileSync(`${file}-wal`).length, 0);
  await copying;
});
