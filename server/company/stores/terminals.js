import { checkShape, Refusal } from '../../../rules/index.js';
import { insertNew, selectInStore } from '../../core/db/bulk.js';
import { Id } from '../../../rules/schemas/common.js';
import { beforeAndAfter, recordAudit } from '../../core/audit/record.js';
import { updateStore } from './settings.js';

const CAISSE_AP_PORT = 8888;
const ADDRESS = /^(?:\[([\da-f:]+)\]|([\w.-]+))(?::(\d{1,5}))?$/i;

/** The `{ host, port }` of a terminal's address as a person writes it. */
export const parseAddress = (text) => {
  const [, ipv6, name, port = CAISSE_AP_PORT] = ADDRESS.exec(text) ?? [];
  if (!(ipv6 ?? name) || Number(port) < 1 || Number(port) > 65535) {
    throw new Refusal('invalid', 'An address is HOST or HOST:PORT, such as 192.168.1.50:8888', {
      field: 'address',
    });
  }
  return { host: (ipv6 ?? name).toLowerCase(), port: Number(port) };
};

/** The other way round. The demo's terminal has no address. */
export const spellAddress = ({ host, port }) => host && `${host.includes(':') ? `[${host}]` : host}:${port}`;

export const listTerminals = (db, storeId) =>
  selectInStore(db, 'terminals', storeId).selectAll().orderBy('id').execute();

// Devices learn the terminals' ids, and never their addresses.
const announce = async (write, by, modeWithoutTerminals) => {
  const terminals = await listTerminals(write.trx, write.store.id);
  const changes = {
    cardMode: terminals.length > 0 ? 'linked' : modeWithoutTerminals,
    terminalIds: terminals.map(({ id }) => id),
    demoTerminal: terminals.some(({ protocol }) => protocol === 'demo'),
  };
  await updateStore(write, changes, by);
};

const ofStore = (write) => write.trx.deleteFrom('terminals').where('store_id', '=', write.store.id);

/** Adds a terminal or changes its address. A real one takes the place of the demo's. */
export const linkTerminal = async (write, { id, protocol = 'caisse-ap', host = null, port = null }, by) => {
  checkShape(Id, id, 'id');
  const old = (await listTerminals(write.trx, write.store.id)).find((terminal) => terminal.id === id);
  await ofStore(write)
    .where((where) => where('id', '=', id).or('protocol', '=', 'demo'))
    .execute();
  const added = await insertNew(write.trx, 'terminals', {
    store_id: write.store.id,
    id,
    protocol,
    host,
    port,
  });
  // Under two ids, one terminal could be sent two payments at once.
  if (!added)
    throw new Refusal('invalid', `Another terminal already has the address ${host}:${port}`, {
      field: 'address',
    });
  if (old) {
    const change = beforeAndAfter({ address: spellAddress(old) }, { address: spellAddress({ host, port }) });
    const entry = { action: 'store.terminal_moved', entityType: 'store', entityId: write.store.id };
    await recordAudit(write, { ...by, ...entry, details: { name: id, ...change } });
  }
  await announce(write, by);
};

export const unlinkTerminal = async (write, id, by) => {
  const removed = await ofStore(write).where('id', '=', id).returning('id').executeTakeFirst();
  if (!removed)
    throw new Refusal('not_found', `Store ${write.store.id} has no terminal ${id}`, { field: 'id' });
  await announce(write, by, 'none');
};

/** `standalone` or `none`. Either unlinks the store's terminals. */
export const setCardMode = async (write, cardMode, by) => {
  await ofStore(write).execute();
  await announce(write, by, cardMode);
};
