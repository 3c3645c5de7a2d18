import { Refusal } from '../../rules/index.js';
import { readSnapshot } from '../db/dialect.js';
import { toCursor } from './epochs.js';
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

/** One page of a store's changes after position `after`, as JSON text. It ends where the first source fills its share. */
export const readFeed = ({ db, registry }, { storeId, deviceId, after, limit = PAGE_ROWS }) =>
  readSnapshot(db, async (trx) => {
    const { epoch, seq } = await counterOf(trx, storeId);
    let upTo = seq;
    const read = [];
    for (const [key, source] of Object.entries(registry.feed)) {
      const { entries, isFull } =
        upTo > after ? await source(trx, { storeId, deviceId, after, upTo, limit }) : { entries: [] };
      if (isFull) upTo = entries.at(-1).seq;
      read.push([key, entries]);
    }
    const lists = read.map(([key, entries]) => {
      const rows = entries.filter((entry) => entry.seq <= upTo).map(({ json }) => json);
      return `"${key}":[${rows.join()}]`;
    });
    return `{${lists.join()},"cursor":"${toCursor(epoch, upTo)}","hasMore":${upTo < seq},"remaining":${seq - upTo}}`;
  });
