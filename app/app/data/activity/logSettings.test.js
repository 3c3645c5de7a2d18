import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openWarehouse } from '../../../../testing/warehouse.js';
import { i18n } from '../../locales/index.js';
import { logSettings } from './logSettings.js';

const PRINTER = { address: '00:11', name: 'TM-P20' };
const READER = { address: '00:22', name: 'S700' };
const NONE = { language: null, printer: { device: null, paper: 58, drawer: false }, reader: null };
const SET_UP = { language: 'fr', printer: { device: PRINTER, paper: 80, drawer: true }, reader: READER };

test('each change of a setting reaches the server’s log under a name, and none shows in the badge', async (t) => {
  const { server, device } = await openWarehouse(t);
  const { data } = await device('picker');
  await logSettings(data, NONE, SET_UP);
  await logSettings(data, SET_UP, { ...SET_UP, reader: { ...READER } });
  await logSettings(data, SET_UP, { ...NONE, language: 'fr' });
  assert.equal(data.sync.state.getState().pending, 0);
  await data.session.signOut();
  await logSettings(data, NONE, SET_UP);

  await data.session.signIn({ username: 'picker', password: 'demo' });
  assert.ok(await data.sync.once());
  const rows = await server.db
    .selectFrom('audit_entries')
    .selectAll()
    .where('entity_id', '=', data.deviceId)
    .where('entity_type', '=', 'device')
    .execute();
  assert.deepEqual(
    rows.map(({ action, details }) => [action, ...Object.values(JSON.parse(details))].join(' ')).sort(),
    [
      'language.chosen fr',
      'printer.drawer_added',
      'printer.drawer_removed',
      'printer.forgotten 00:11 TM-P20',
      'printer.paired 00:11 TM-P20',
      'printer.paper_chosen 58',
      'printer.paper_chosen 80',
      'reader.forgotten 00:22 S700',
      'reader.paired 00:22 S700',
    ],
  );
  assert.ok(rows.every(({ action }) => i18n.exists(`audit.${action.replace('.', '_')}`)));
});
