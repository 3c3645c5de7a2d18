import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { PAYLOADS } from '../../../rules/index.js';
import { openApi } from '../../../testing/api.js';
import { createLog } from '../log.js';

test('every answer tells the time, and every error has a code', async (t) => {
  const { server } = await openApi(t);
  server.clock.set('2026-07-14T10:00:00Z');
  const expected = {
    '/health': undefined,
    '/sales': 'unauthorized',
    '/nowhere': 'not_found',
    '/stores/%zz/catalog': 'invalid',
  };
  for (const [url, code] of Object.entries(expected)) {
    const { headers, data } = await server.request({ url });
    assert.equal(data.code, code);
    assert.equal(Number(headers['x-server-time']), server.clock.now());
  }
});

test('the web app is served precompressed, under a policy that allows no other host and no inline script', async (t) => {
  const webRoot = mkdtempSync(join(tmpdir(), 'web-'));
  t.after(() => rmSync(webRoot, { recursive: true }));
  const bundle = `index-${'a'.repeat(32)}.js`;
  writeFileSync(join(webRoot, 'index.html'), '<title>Till</title>');
  writeFileSync(join(webRoot, bundle), 'start()');
  writeFileSync(join(webRoot, `${bundle}.br`), brotliCompressSync('start()'));
  const { server } = await openApi(t, { config: { webRoot } });

  const { data, headers } = await server.request({ url: '/' });
  assert.deepEqual([data, headers['cache-control']], ['<title>Till</title>', 'no-cache']);
  assert.match(
    headers['content-security-policy'],
    /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
  );
  assert.doesNotMatch(headers['content-security-policy'], /https?:|\*/);
  assert.equal(headers['x-content-type-options'], 'nosniff');

  const script = await server.request({ url: `/${bundle}`, headers: { 'accept-encoding': 'br' } });
  assert.equal(script.headers['content-encoding'], 'br');
  assert.match(script.headers['cache-control'], /immutable/);
});

test('the feed is compressed and never cached', async (t) => {
  const { server, cashier } = await openApi(t);
  const headers = { authorization: `Bearer ${cashier.token}`, 'accept-encoding': 'gzip' };
  const answer = await server.app.inject({ url: '/stores/store-1/catalog', headers });
  assert.ok(JSON.parse(gunzipSync(answer.rawPayload)).products.length > 100);
  assert.equal(answer.headers['cache-control'], 'no-store');
});

test('the OpenAPI description has every route and every outbox payload', async (t) => {
  const { server } = await openApi(t);
  const { paths } = (await server.request({ url: '/docs/json' })).data;
  for (const { method, url } of server.routes.filter(
    (route) => route.config?.access && route.method !== 'HEAD',
  )) {
    assert.ok(
      paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary,
      `${method} ${url} has a summary`,
    );
  }
  const { anyOf } = paths['/sync/outbox'].post.requestBody.content['application/json'].schema.items;
  assert.deepEqual(
    anyOf.map(({ title }) => title),
    Object.keys(PAYLOADS),
  );
  assert.ok(anyOf.find(({ title }) => title === 'sale').properties.payload.required.includes('payments'));
  assert.match((await server.request({ url: '/docs' })).data, /swagger-ui/);
});

test('the log is JSON, and holds no name, password, token, query or address', async (t) => {
  const lines = [];
  const { server, manager } = await openApi(t, {
    log: createLog('debug', { write: (line) => lines.push(line) }),
  });
  await server.signIn('j.doe@example.test', { password: 'hunter2hunter2' }).catch(() => {});
  await manager.get('/sales', { cashier: 'j.doe' });
  await manager.get('/j.doe');
  await manager.post('/receipts/email', { saleId: 'none', email: 'j.doe@example.test' });

  assert.ok(
    lines
      .map((line) => JSON.parse(line))
      .some(({ route, status }) => route === '/auth/login' && status === 401),
  );
  for (const secret of ['j.doe', 'hunter2', manager.token, '127.0.0.1'])
    assert.ok(!lines.join().includes(secret), secret);
});
