import { sealHash } from '../../../rules/index.js';
import { selectInStore } from '../db/bulk.js';
import { nativeSha256 } from '../digest.js';

/**
 * The seals of the records that a manager resolved in a Sync center, shaped as rows of `seals`. Such a record is
 * in no total, but the activity log holds it whole, so its place in its device's chain can still be checked.
 */
export const resolvedSeals = async (db, storeId) => {
  const entries = await selectInStore(db, 'audit_entries', storeId)
    .select(['entity_type', 'details'])
    .where('action', '=', 'outbox.resolved')
    .execute();
  return entries.flatMap(({ entity_type: entityType, details }) => {
    const { payload: record } = JSON.parse(details);
    if (!record?.seal || sealHash(entityType, record, nativeSha256) !== record.seal.hash) return [];
    return { ...record.seal, device_id: record.deviceId, entity_type: entityType, entity_id: record.id };
  });
};
