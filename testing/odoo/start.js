import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createApi } from '../../server/erp/connectors/odoo/api.js';
import { createInstance } from './instance.js';
import { prepareOdoo } from './templates.js';

/**
 * A real Odoo on loopback, with a fresh copy of the test company. `stop` and `start` keep its data and address.
 * `admin` is for arranging and checking; the server gets `settings`, whose key is an ordinary account's.
 */
export const startOdoo = async () => {
  const template = await prepareOdoo();
  const keys = JSON.parse(await readFile(join(template, 'keys.json'), 'utf8'));
  const { url, log, start, stop, close } = await createInstance(template);
  await start();
  const settings = { erp: 'odoo', erpUrl: url, erpPassword: keys.pos };
  return { url, log, start, stop, close, settings, admin: createApi({ url, key: keys.admin }) };
};
