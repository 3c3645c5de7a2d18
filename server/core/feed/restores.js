import { recordAudit } from '../audit/record.js';
import { getSetting, saveSetting } from '../db/settings.js';
import { listStores } from '../db/stores.js';
import { writeStore } from '../db/writeStore.js';
import { parseCursor, refuseLostCursor } from './epochs.js';
import { isSigned } from './proofs.js';

const keyOf = (storeId) => `restore.${storeId}`;

/** When the store was last found to be restored from a backup, or null. */
export const restoredAt = async (db, storeId) => (await getSetting(db, keyOf(storeId)))?.at ?? null;

/**
 * Tells each feature's `restored(write)` that what happened after the backup may be missing, until devices
 * have sent it again. Acts once in each epoch of a store.
 */
export const noteRestore = async (services) => {
  const { db, registry } = services;
  for (const { id } of await listStores(db)) {
    await writeStore(services, id, async (write) => {
      if ((await getSetting(write.trx, keyOf(id)))?.epoch === write.epoch) return;
      await saveSetting(write.trx, keyOf(id), { epoch: write.epoch, at: write.now });
      await recordAudit(write, { action: 'store.restored', entityType: 'store', entityId: id });
      for (const { restored } of registry.features) await restored?.(write);
    });
  }
};

const lostKeyOf = (epoch) => `lost-epoch.${epoch}`;

/** Whether a restore that is already noted has cut this epoch short, or wiped it out. */
export const isLostEpoch = async (db, epoch) => Boolean(await getSetting(db, lostKeyOf(epoch)));

export const noteLostEpoch = (db, epoch) => saveSetting(db, lostKeyOf(epoch), true);

/**
 * `refuseLostCursor` for a request. A lost cursor that the server itself signed is also how a restore made by hand
 * comes to light. It counts once, however often it is shown.
 */
export const checkCursor = (services, cursor, feedId) =>
  refuseLostCursor(services.db, cursor, feedId).catch(async (error) => {
    const { epoch } = parseCursor(cursor);
    if (
      error.code === 'server_restored' &&
      isSigned(services, cursor) &&
      !(await isLostEpoch(services.db, epoch))
    ) {
      await noteRestore(services);
      await noteLostEpoch(services.db, epoch);
    }
    throw error;
  });
