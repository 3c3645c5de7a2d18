import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { LIMITS } from '../../../rules/index.js';
import { outcomes } from '../../../testing/api.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { startServer } from '../../../testing/server.js';
import { openShop, salesOnServer, sellForCash } from '../../../testing/shop.js';

const openOutbox = async (t) => {
  const server = await startServer({ listen: false });
  t.after(server.stop);
  const { token } = await server.signIn('cashier');
  const post = (body, encoding) => {
    const headers = { 'content-type': 'application/json', ...(encoding && { 'content-encoding': encoding }) };
    return server.request({ method: 'POST', url: '/sync/outbox', body, token, headers });
  };
  return { server, post, batch: JSON.stringify([toItem('sale', bareSale())]) };
};

test('a batch sent gzipped and then plain is stored once', async (t) => {
  const { server, post, batch } = await openOutbox(t);
  assert.deepEqual(outcomes((await post(gzipSync(batch), 'gzip')).data), ['ok']);
  assert.deepEqual(outcomes((await post(batch)).data), ['ok']);
  assert.equal((await salesOnServer(server)).length, 1);
});

test('a body that inflates past the limit, is cut short or is in another encoding is refused whole', async (t) => {
  const { server, post, batch } = await openOutbox(t);
  const refusalOf = async (...sent) => post(...sent).then(({ status, data }) => [status, data.code]);
  assert.deepEqual(await refusalOf(gzipSync(batch.padEnd(LIMITS.bodyBytes + 1)), 'gzip'), [413, 'too_large']);
  assert.deepEqual(await refusalOf(gzipSync(batch).subarray(0, -4), 'gzip'), [400, 'invalid']);
  assert.deepEqual(await refusalOf(brotliCompressSync(batch), 'br'), [415, 'invalid']);
  assert.deepEqual(await salesOnServer(server), []);
});

test('a device sends one sale plain, and a backlog in under a third of its size', async (t) => {
  const { server, device } = await openShop(t, { device: { http: true } });
  const sizes = [];
  device.network.intercept = async (request, send) => {
    const answer = await send(request);
    if (request.body) sizes.push({ text: request.body.length, sent: answer.config.data.byteLength });
    return answer;
  };
  await device.data.sync.push();
  for (const count of [1, 60]) {
    device.network.offline = true;
    for (let sold = 0; sold < count; sold += 1) await sellForCash(device.data);
    device.network.offline = false;
    await device.data.sync.push();
  }
  const [single, backlog] = sizes.slice(-2);
  assert.equal(single.sent, undefined);
  assert.ok(backlog.sent < backlog.text / 3);
  assert.equal((await salesOnServer(server)).length, 61);
});
