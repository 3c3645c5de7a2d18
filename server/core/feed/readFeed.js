import { COMPANY, counterOf } from './counters.js';
import { toCursor } from './epochs.js';
import { signCursor } from './proofs.js';
import { PAGE_ROWS } from './tableSource.js';

/**
 * One page of a feed's changes after position `after`. It ends where the first source fills its share.
 * A `withheld` key stays `behind` in the cursor, and catches up from there once the device may read it.
 */
export const readFeed = async (services, trx, place, { deviceId, withheld, limit = PAGE_ROWS }) => {
  const { feedId, after, behind } = place;
  const { feed, companyFeed } = services.registry;
  const [sources, scope] = feedId === COMPANY ? [companyFeed, {}] : [feed, { storeId: feedId }];
  const { epoch, seq } = await counterOf(trx, feedId);
  let upTo = seq;
  const read = [];
  const stillBehind = [];
  for (const [key, source] of Object.entries(sources)) {
    const from = Math.min(behind.get(key) ?? after, after);
    if (withheld.includes(key)) {
      stillBehind.push([key, from]);
      continue;
    }
    const { entries, isFull } =
      upTo > from ? await source(trx, { ...scope, deviceId, after: from, upTo, limit }) : { entries: [] };
    if (isFull) {
      const last = entries.at(-1).seq;
      if (last < after) stillBehind.push([key, last]);
      upTo = Math.max(last, after);
    }
    read.push([key, entries]);
  }
  const inPage = (entries) => entries.filter((entry) => entry.seq <= upTo).map(({ row }) => row);
  return {
    ...Object.fromEntries(read.map(([key, entries]) => [key, inPage(entries)])),
    cursor: signCursor(services, toCursor(epoch, upTo, stillBehind)),
    hasMore: upTo < seq || stillBehind.some(([key]) => !withheld.includes(key)),
    remaining: seq - upTo,
  };
};
