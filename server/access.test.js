import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { PAYLOADS, ROLES, SESSION_MS } from '../rules/index.js';
import { FLAGGED_UNDER_ANOTHER_NAME, OUTBOX_TYPES, ROUTES, STATIC_ROUTES } from '../testing/accessTable.js';
import { flagsOf } from '../testing/api.js';
import { bareSale, nextId, toItem } from '../testing/sales.js';
import { startServer } from '../testing/server.js';
import { saveUser } from './company/staff/users.js';

let server;
let outsider;
let elsewhere;
const staff = {};
const deadTokens = { missing: undefined, 'made-up': 'made-up' };

// The demo's manager holds every role, so each role gets an account that holds it alone.
const signInAs = async (id, roles, storeId, deviceId) => {
  await saveUser(server.services, { id, password: 'demo', roles, storeIds: [storeId] });
  return server.signIn(id, { deviceId });
};

before(async () => {
  server = await startServer({ listen: false, jobs: false });
  deadTokens.expired = (await server.signIn('manager', { deviceId: 'old' })).token;
  server.clock.advance(SESSION_MS);
  for (const role of ROLES) staff[role] = await signInAs(`only-${role}`, [role], 'store-1', 'shared');
  outsider = await signInAs('outsider', ROLES, 'store-2');
  elsewhere = await signInAs('elsewhere', ['picker'], 'store-1');

  deadTokens.revoked = (await server.signIn('manager', { deviceId: 'lost' })).token;
  await staff.manager.post('/devices/lost/revoke');
  deadTokens.disabled = (await signInAs('leaver', ROLES, 'store-1')).token;
  await saveUser(server.services, { id: 'leaver', active: false });

  await server.signIn('cashier', { deviceId: 'a-device' });
  await staff.cashier.send(toItem('sale', bareSale({ id: 'a-sale' })));
});

after(() => server.stop());

test('the table names every route and every outbox type', () => {
  const served = server.routes.flatMap(({ method, url }) =>
    [method]
      .flat()
      .filter((verb) => verb !== 'HEAD')
      .map((verb) => `${verb} ${url}`),
  );
  assert.deepEqual(served.sort(), [...Object.keys(ROUTES), ...STATIC_ROUTES].sort());
  assert.deepEqual(Object.keys(OUTBOX_TYPES).sort(), Object.keys(PAYLOADS).sort());
  assert.deepEqual(Object.keys(OUTBOX_TYPES).sort(), [...server.services.registry.outbox.keys()].sort());
});

describe('routes', () => {
  for (const [route, { roles, url, body, status = 200, outsider: outsiderStatus = 403 }] of Object.entries(
    ROUTES,
  )) {
    const [method, pattern] = route.split(' ');
    const call = (token) =>
      server.request({ method, url: url ?? pattern.replace('/stores/:id', '/stores/store-1'), body, token });

    test(route, async () => {
      if (roles === 'public') return assert.equal((await call()).status, status);
      for (const [kind, token] of Object.entries(deadTokens))
        assert.equal((await call(token)).status, 401, `${kind} token`);
      if (roles === 'partner') return assert.equal((await call(staff.manager.token)).status, 401);

      for (const role of ROLES) {
        const { status, data } = await call(staff[role].token);
        if (roles.includes(role))
          assert.ok([200, 404, 409].includes(status), `${role}: ${status} ${data.message}`);
        else assert.deepEqual([role, status, data.code], [role, 403, 'forbidden']);
      }
      return assert.equal((await call(outsider.token)).status, outsiderStatus, 'another store');
    });
  }
});

describe('outbox types', () => {
  for (const [entityType, { roles, payload }] of Object.entries(OUTBOX_TYPES)) {
    const send = async (sender, { user: { id: authorId } }) => {
      const [result] = await sender.send(
        toItem(entityType, payload(authorId), { storeId: 'store-1', authorId }),
      );
      return result.error ?? { code: 'ok' };
    };

    test(entityType, async () => {
      for (const role of ROLES) {
        // The author's role decides, whoever on their device sends it.
        for (const sender of [staff[role], staff.manager]) {
          const { code, message } = await send(sender, staff[role]);
          if (!roles.includes(role)) assert.equal(code, 'forbidden', role);
          else assert.ok(!['forbidden', 'invalid', 'server_error'].includes(code), `${role}: ${message}`);
        }
      }
      assert.equal((await send(outsider, staff.manager)).code, 'forbidden', 'a sender from another store');
      assert.equal((await send(staff.manager, outsider)).code, 'forbidden', 'an author from another store');
    });

    test(`${entityType}, under another author or device`, async () => {
      const manager = staff.manager.user.id;
      const entry = { userId: manager, action: 'cart.parked', entityType, at: new Date().toISOString() };
      const audit = [{ ...entry, id: nextId('entry'), entityId: 'a-cart', deviceId: elsewhere.deviceId }];
      const tries = [
        [elsewhere, {}, 'author_unproven'],
        [staff.manager, { audit }, 'audit_unproven'],
      ];
      for (const [sender, envelope, code] of tries) {
        const item = toItem(entityType, payload(manager), {
          storeId: 'store-1',
          authorId: manager,
          ...envelope,
        });
        const [{ error }] = await sender.send(item);
        if (!FLAGGED_UNDER_ANOTHER_NAME.includes(entityType)) assert.equal(error?.code, code);
        // The table's records are well formed, but not all of them can be booked.
        else if (error) assert.match(error.code, /_not_found$|^cancel_too_late$/);
        else assert.ok((await flagsOf(server, item.entityId)).includes(code));
      }
    });
  }
});

test("with no store named, a list holds only the user's own", async () => {
  assert.ok((await staff.manager.get('/sales')).data.sales.length > 0);
  for (const url of ['/sales', '/audit', '/flags', '/devices', '/deliveries', '/pick-orders']) {
    const { status, data } = await outsider.get(url);
    assert.equal(status, 200);
    assert.doesNotMatch(JSON.stringify(data), /store-1/, url);
  }
});
