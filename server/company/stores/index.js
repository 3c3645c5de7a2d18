import { storesTrusting } from '../devices/trust.js';
import { listStaff } from './staff.js';

const stores = async (db, { storeId, deviceId, after, upTo }) => {
  const { record, changed_seq: seq } = await db
    .selectFrom('stores')
    .select(['record', 'changed_seq'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  // A first page always carries the store, so that a device knows its rules and staff before its catalog.
  if (after > 0 && (seq <= after || seq > upTo)) return { entries: [] };
  const withPins = (await storesTrusting(db, deviceId)).includes(storeId);
  return {
    entries: [
      {
        seq: after > 0 ? seq : 1,
        json: JSON.stringify({ ...JSON.parse(record), staff: await listStaff(db, storeId, { withPins }) }),
      },
    ],
  };
};

export default { feed: { stores } };
