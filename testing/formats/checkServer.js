import assert from 'node:assert/strict';
import { runCommand } from '../cli.js';
import { assertHolds, RELEASED } from './open.js';

const sorted = (rows, keyOf) => rows.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b)));
const byId = (rows) => sorted(rows, ({ id }) => id);

// The server gives its own entries new ids at each run, so only those that were recorded can be looked for.
const RECORDED_ENTRIES = new Set(
  [
    ...Object.entries(RELEASED.stored.answers).map(
      ([url, { entries }]) => url.startsWith('/audit') && entries,
    ),
    ...Object.values(RELEASED.devices).flatMap(({ outbox }) => outbox.map(({ audit }) => audit)),
  ].flatMap((entries) => (entries || []).map(({ id }) => id)),
);

/** An answer without its positions in the feed, which an upgrade is free to move. */
const recordsOf = (url, answer) => {
  if (url.startsWith('/audit')) return byId(answer.entries.filter(({ id }) => RECORDED_ENTRIES.has(id)));
  if (url.startsWith('/flags')) return answer.flags.map((flag) => ({ ...flag, id: null }));
  if (!url.endsWith('/catalog')) return { ...answer, cursor: null, seq: null };
  return {
    stores: answer.stores.map(({ staff, ...store }) => ({
      ...store,
      staff: byId(staff).map(({ id, displayName, roles }) => ({ id, displayName, roles })),
    })),
    products: byId(answer.products),
    locations: byId(answer.locations),
    stockLevels: sorted(answer.stockLevels, ({ productId, locationId }) => `${productId} ${locationId}`),
    refundRequests: byId(answer.refundRequests).map((request) => ({ ...request, seq: null })),
  };
};

/** Runs `verify`, which must pass, and gives what it printed. */
export const verify = async (server) => {
  const { code, stdout, stderr } = await runCommand(['verify', ...server.storage.flags]);
  assert.equal(code, 0, stdout + stderr);
  return stdout;
};

/** The server answers as the release did in the state `RELEASED.stored` or `RELEASED.synced`, and has its seals. */
export const checkServer = async (server, { answers, verify: printed }) => {
  const manager = await server.signIn('manager', { deviceId: 'office' });
  for (const [url, expected] of Object.entries(answers)) {
    const [path, query] = url.split('?');
    const { status, data } = await manager.get(path, Object.fromEntries(new URLSearchParams(query)));
    assert.equal(status, 200, url);
    assertHolds({ [url]: recordsOf(url, data) }, { [url]: recordsOf(url, expected) });
  }
  const headsOf = (text) => text.match(/\d+ records, chain head \w+/g);
  assert.deepEqual(headsOf(await verify(server)), headsOf(printed));
};
