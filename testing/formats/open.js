import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { createVault, startDevice } from '../device.js';
import { createClock, startServer } from '../server.js';
import { createStorage, POSTGRES_URL } from '../storage.js';

const read = (name) =>
  gunzipSync(readFileSync(new URL(`1/${POSTGRES_URL ? 'postgres' : 'sqlite'}/${name}.gz`, import.meta.url)));

/** What the release itself answered and showed. `README.md` describes it. */
export const RELEASED = JSON.parse(read('expected.json'));

const fillStorage = async ({ data, databaseUrl }) => {
  if (!databaseUrl) return writeFileSync(join(data, 'warehouse-pos.sqlite'), read('server.sqlite'));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(String(read('server.sql'))).finally(() => client.end());
};

/**
 * The current server on the release's database, with its clock stopped where the recording ended.
 * `openDevice('till' | 'handheld')` starts the current app on that device's database and vault.
 */
export const openReleasedShop = async (t) => {
  const storage = await createStorage();
  await fillStorage(storage.config);
  const server = await startServer({ storage, clock: createClock(RELEASED.now), listen: false, jobs: false });
  const folder = mkdtempSync(join(tmpdir(), 'released-devices-'));
  const devices = [];
  t.after(async () => {
    for (const device of devices) await device.stop();
    await server.stop();
    await storage.remove();
    rmSync(folder, { recursive: true });
  });

  const openDevice = async (name) => {
    const file = join(folder, name);
    writeFileSync(file, read(`${name}.sqlite`));
    const vault = createVault(Object.entries(RELEASED.devices[name].vault));
    devices.push(await startDevice({ server, username: null, file, vault }));
    return devices.at(-1);
  };
  return { server, openDevice };
};

const shapedLike = (actual, expected) => {
  if (!actual || !expected || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((each, index) => shapedLike(each, expected[index]));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, shapedLike(actual[key], expected[key])]),
  );
};

/** Deep equality, except that an object may have gained fields since the release. A list may not gain rows. */
export const assertHolds = (actual, expected) => assert.deepEqual(shapedLike(actual, expected), expected);
