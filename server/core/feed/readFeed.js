import { Refusal } from '../../../rules/index.js';
import { readSnapshot } from '../db/dialect.js';
import { toCursor } from './epochs.js';
import { signCursor } from './proofs.js';
import { PAGE_ROWS } from './tableSource.js';

export const counterOf = async (db, storeId) => {
  const counter = await db
    .selectFrom('stores')
    .select(['epoch', 'seq'])
    .where('id', '=', storeId)
    .executeTakeFirst();
  if (!counter) throw new Refusal('store_not_found', `There is no store ${storeId}`);
  return counter;
};

/**
 * One page of a store's changes after position `after`, as JSON text. It ends where the first source fills its share.
 * A `withheld` key stays `behind` in the cursor, and catches up from there once the device may read it.
 */
export const readFeed = (services, { storeId, deviceId, after, behind, withheld, limit = PAGE_ROWS }) =>
  readSnapshot(services.db, async (trx) => {
    const { epoch, seq } = await counterOf(trx, storeId);
    let upTo = seq;
    const read = [];
    const stillBehind = [];
    for (const [key, source] of Object.entries(services.registry.feed)) {
      const from = Math.min(behind.get(key) ?? after, after);
      if (withheld.includes(key)) {
        stillBehind.push([key, from]);
        continue;
      }
      const { entries, isFull } =
        upTo > from ? await source(trx, { storeId, deviceId, after: from, upTo, limit }) : { entries: [] };
      if (isFull) {
        const last = entries.at(-1).seq;
        if (last < after) stillBehind.push([key, last]);
        upTo = Math.max(last, after);
      }
      read.push([key, entries]);
    }
    const lists = read.map(([key, entries]) => {
      const rows = entries.filter((entry) => entry.seq <= upTo).map(({ json }) => json);
      return `"${key}":[${rows.join()}]`;
    });
    const hasMore = upTo < seq || stillBehind.length > withheld.length;
    const cursor = signCursor(services, toCursor(epoch, upTo, stillBehind));
    return `{${lists.join()},"cursor":"${cursor}","hasMore":${hasMore},"remaining":${seq - upTo}}`;
  });
