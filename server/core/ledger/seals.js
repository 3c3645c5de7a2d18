import { canonical, CHAIN_START, sealHash } from '../../../rules/index.js';
import { flag } from '../audit/record.js';
import { insertRows, selectByKeys, selectInStore } from '../db/bulk.js';
import { nativeSha256 } from '../digest.js';
import { groupBy } from '../lists.js';
import { extendChain } from './chain.js';

const isSealed = ({ record }) => Boolean(record.seal && record.deviceId);

const storedNeighbours = async (write, deviceId, records) => {
  const rows = await selectByKeys(
    selectInStore(write.trx, 'seals', write.store.id)
      .select(['seq', 'hash', 'previous'])
      .where('device_id', '=', deviceId),
    'seq',
    records.flatMap(({ seal: { seq } }) => [seq - 1, seq, Math.min(seq + 1, 2 ** 31 - 1)]),
  );
  return groupBy([CHAIN_START, ...rows], ({ seq }) => seq);
};

// A neighbour that has not arrived yet is no fault: the link is checked when it does.
const faultOf = (entityType, { record }, chain) => {
  const { seq, previous, hash } = record.seal;
  if (sealHash(entityType, record, nativeSha256) !== hash) return 'seal_wrong';
  if (chain.get(seq)?.some((other) => other.hash !== hash)) return 'seal_forked';
  if (chain.get(seq - 1)?.every((before) => before.hash !== previous)) return 'seal_unlinked';
  if (chain.get(seq + 1)?.every((next) => next.previous !== hash)) return 'seal_unlinked';
  return null;
};

/** Stores the seals of `[{ id, record }]`, each as it was sent, and flags those that are missing or don't hold. */
export const storeSeals = async (write, entityType, entries) => {
  const flags = entries
    .filter((entry) => !isSealed(entry))
    .map(({ id }) => ({ code: 'seal_missing', entityType, entityId: id }));
  const byDevice = groupBy(entries.filter(isSealed), ({ record }) => record.deviceId);

  const rows = [];
  for (const [deviceId, sealed] of byDevice) {
    const chain = await storedNeighbours(
      write,
      deviceId,
      sealed.map(({ record }) => record),
    );
    for (const entry of sealed) {
      const { id, record } = entry;
      const { seq, previous, hash } = record.seal;
      const code = faultOf(entityType, entry, chain);
      if (code) flags.push({ code, entityType, entityId: id, details: { deviceId, seq } });
      chain.set(seq, [...(chain.get(seq) ?? []), record.seal]);
      rows.push({
        store_id: write.store.id,
        device_id: deviceId,
        seq,
        hash,
        previous,
        entity_type: entityType,
        entity_id: id,
      });
    }
  }
  await insertRows(write.trx, 'seals', rows, { skipDuplicates: true });
  await flag(write, flags);
};

/** Seals a record that is kept outside the ledger. Its feature's `sealed` hook gives it back to `verify`. */
export const storeSeal = async (write, entityType, record) => {
  await storeSeals(write, entityType, [{ id: record.id, record }]);
  await extendChain(write, entityType, [{ record, text: canonical(record) }]);
};
