import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '../../../../rules/index.js';
import { saveLocations } from '../../../../server/company/products/locations.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { openShop } from '../../../../testing/shop.js';

const addBins = (server, length) =>
  writeStore(server.services, 'store-1', (write) =>
    saveLocations(
      write,
      Array.from({ length }, (_, n) => ({ id: `bin-${n}`, storeId: 'store-1', code: `Z-${n}`, zone: 'Z' })),
    ),
  );

const countBins = async ({ data }) => (await data.db.all("SELECT 1 FROM locations WHERE zone = 'Z'")).length;

const openSkipped = async (t, binCount) => {
  const { server, device } = await openShop(t);
  await addBins(server, binCount);
  // As an older app would, which lacks the key. The restart brings it back.
  device.data.feeds = device.data.feeds.filter(([key]) => key !== 'locations');
  await device.data.sync.pull();
  assert.equal(await countBins(device), 0);
  await device.restart();
  return device;
};

test('an upgraded device gets the earlier rows of a key that it did not know, once, and of no other', async (t) => {
  const device = await openSkipped(t, 3);
  const pages = [];
  device.network.intercept = async (request, send) => {
    const answer = await send(request);
    if (request.url.endsWith('/catalog')) pages.push(answer.data);
    return answer;
  };
  await device.data.sync.pull();
  assert.equal(await countBins(device), 3);
  assert.deepEqual(pages[0].products, []);

  await device.data.sync.pull();
  assert.deepEqual(pages.at(-1).locations, []);
});

test('catching up on a key goes on after it was cut between two pages', async (t) => {
  const device = await openSkipped(t, 700);
  device.network.intercept = (request, send) =>
    request.params?.newKeys ? send(request) : Promise.reject(new Refusal('offline'));
  assert.equal(await device.data.sync.pull(), false);
  assert.ok((await countBins(device)) < 700);

  device.network.intercept = null;
  await (await device.restart()).sync.pull();
  assert.equal(await countBins(device), 700);
});
