import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../testing/server.js';

const settings = { erpUrl: 'http://127.0.0.1:1/erp', erpUser: 'pos', erpPassword: 'secret' };

for (const [name, options, message] of [
  ['the demo', { config: settings }, /--demo/],
  [
    'no database name',
    { demo: false, config: { ...settings, erpUrl: 'http://127.0.0.1:1' } },
    /database's name/,
  ],
  ['no password', { demo: false, config: { ...settings, erpPassword: undefined } }, /--erp-password/],
]) {
  test(`the server does not start on an ERP with ${name}`, () =>
    assert.rejects(startServer({ ...options, listen: false, jobs: false }), { code: 'invalid', message }));
}
