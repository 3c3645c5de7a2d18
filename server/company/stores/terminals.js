import { Refusal } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { saveStore } from './stores.js';

export const listTerminals = (db, storeId) =>
  db.selectFrom('terminals').selectAll().where('store_id', '=', storeId).orderBy('id').execute();

// Devices learn the terminals' ids, and never their addresses.
const announce = async (write, modeWithoutTerminals) => {
  const terminals = await listTerminals(write.trx, write.store.id);
  await saveStore(write, {
    cardMode: terminals.length > 0 ? 'linked' : modeWithoutTerminals,
    terminalIds: terminals.map(({ id }) => id),
    demoTerminal: terminals.some(({ protocol }) => protocol === 'demo'),
  });
  const { id, cardMode, terminalIds } = write.store;
  const details = { cardMode, terminalIds };
  await recordAudit(write, { action: 'store.updated', entityType: 'store', entityId: id, details });
};

const ofStore = (write) => write.trx.deleteFrom('terminals').where('store_id', '=', write.store.id);

/** Adds a terminal or changes its address. A real one takes the place of the demo's. */
export const linkTerminal = async (write, { id, protocol = 'caisse-ap', host = null, port = null }) => {
  await ofStore(write)
    .where((where) => where('id', '=', id).or('protocol', '=', 'demo'))
    .execute();
  const added = await write.trx
    .insertInto('terminals')
    .values({ store_id: write.store.id, id, protocol, host, port })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  // Under two ids, one terminal could be sent two payments at once.
  if (!added) throw new Refusal('invalid', `Another terminal already has the address ${host}:${port}`);
  await announce(write);
};

export const unlinkTerminal = async (write, id) => {
  const removed = await ofStore(write).where('id', '=', id).returning('id').executeTakeFirst();
  if (!removed) throw new Refusal('not_found', `Store ${write.store.id} has no terminal ${id}`);
  await announce(write, 'none');
};

/** `standalone` or `none`. Either unlinks the store's terminals. */
export const setCardMode = async (write, cardMode) => {
  await ofStore(write).execute();
  await announce(write, cardMode);
};
