import { recordAudit } from '../audit/record.js';
import { getSetting, saveSetting } from '../db/settings.js';
import { getStores, listStores } from '../stores/stores.js';
import { writeStore } from '../stores/writeStore.js';
import { refuseLostCursor } from './epochs.js';

const keyOf = (storeId) => `restore.${storeId}`;

/** When the store was last found to be restored from a backup, or null. */
export const restoredAt = async (db, storeId) => (await getSetting(db, keyOf(storeId)))?.at ?? null;

/**
 * Tells each feature's `restored(write)` that what happened after the backup may be missing, until devices
 * have sent it again. Acts once in each epoch of a store, and on all stores unless `storeIds` names some.
 */
export const noteRestore = async (services, storeIds) => {
  const { db, registry } = services;
  for (const { id } of await (storeIds ? getStores(db, storeIds) : listStores(db))) {
    await writeStore(services, id, async (write) => {
      if ((await getSetting(write.trx, keyOf(id)))?.epoch === write.epoch) return;
      await saveSetting(write.trx, keyOf(id), { epoch: write.epoch, at: write.now });
      await recordAudit(write, { action: 'store.restored', entityType: 'store', entityId: id });
      for (const { restored } of registry.features) await restored?.(write);
    });
  }
};

/** `refuseLostCursor` for a request. A lost cursor is also how a restore made by hand comes to light. */
export const checkCursor = (services, user, cursor, storeId) =>
  refuseLostCursor(services.db, cursor, storeId).catch(async (error) => {
    if (error.code === 'server_restored') await noteRestore(services, user.storeIds);
    throw error;
  });
