import { dropAcknowledgedMovements } from '../stock/movements.js';
import { acknowledgedHeader, COMPANY, readCursors, seqOf, skippedKeys, updateCursors } from './cursors.js';
import { recoverFromRestore } from './restore.js';

// A scan waits for the page that is being written, so pages are large only until the till can sell.
const ROWS_WHILE_SELLING = 300;

// A product is far the costliest row to write, and writing one twice does no harm. So a selling till writes them
// in small transactions ahead of the page's cursor.
const PRODUCTS_WHILE_SELLING = 50;

const entriesOf = (data, feedId) =>
  data.feeds.filter(([, { company = false }]) => company === (feedId === COMPANY));
const keysOf = (data, feedId) => entriesOf(data, feedId).map(([key]) => key);

const applyRows = async (data, tx, storeId, feedId, page) => {
  for (const [key, { apply }] of entriesOf(data, feedId)) {
    if (page[key]?.length > 0) await apply(tx, storeId, page[key]);
  }
};

const advance = async (data, tx, storeId, feedId, page) => {
  await applyRows(data, tx, storeId, feedId, page);
  const { sweeping } = await readCursors(tx, feedId);
  if (sweeping && !page.hasMore)
    for (const [, { sweep }] of entriesOf(data, feedId)) await sweep?.(tx, storeId);
  await updateCursors(tx, feedId, {
    since: page.cursor,
    keys: keysOf(data, feedId),
    sweeping: sweeping && page.hasMore,
  });
};

const readPlace = async (db, storeId) => ({
  since: (await readCursors(db, storeId)).since,
  companySince: (await readCursors(db, COMPANY)).since,
});

const isSamePlace = (a, b) => a.since === b.since && a.companySince === b.companySince;

const applyPage = async (data, storeId, { place, isSelling }, page) => {
  // Another pull, or a restore, may have moved a cursor while this page was on its way.
  const isNext = async (db) => isSamePlace(await readPlace(db, storeId), place);
  if (!(await isNext(data.db))) return false;
  for (const store of page.stores ?? []) await data.session.updateStore(store);

  const products = [...(page.products ?? [])];
  while (isSelling && products.length > PRODUCTS_WHILE_SELLING) {
    const ahead = { products: products.splice(0, PRODUCTS_WHILE_SELLING) };
    await data.db.transaction(
      async (tx) => (await isNext(tx)) && applyRows(data, tx, storeId, storeId, ahead),
    );
  }

  return data.db.transaction(async (tx) => {
    if (!(await isNext(tx))) return false;
    await advance(data, tx, storeId, storeId, { ...page, products });
    if (page.company) await advance(data, tx, storeId, COMPANY, page.company);
    if (page.hasMore) return true;
    await dropAcknowledgedMovements(tx, storeId, seqOf(page.cursor));
    const lastSyncAt = new Date(data.clock.now()).toISOString();
    await updateCursors(tx, storeId, { catalogReady: true, lastSyncAt });
    return true;
  });
};

/**
 * Reads a store's feed and the company's to their ends. A cursor commits with the last of its page, so a download resumes where it stopped.
 * With `waitSeconds`, the server holds the first answer until there is news.
 */
export const pullFeed = async (data, storeId, { waitSeconds, signal, onProgress }) => {
  const cursors = await readCursors(data.db, storeId);
  // Named in the first request only: the cursor that comes back remembers how far each of them has got.
  const newKeys =
    [
      ...skippedKeys(cursors, keysOf(data, storeId)),
      ...skippedKeys(await readCursors(data.db, COMPANY), keysOf(data, COMPANY)),
    ].join() || undefined;
  const ask = ({ since, companySince }, params) =>
    data
      .api({
        url: `/stores/${encodeURIComponent(storeId)}/catalog`,
        params: {
          since: since ?? undefined,
          company: keysOf(data, COMPANY).length > 0 || undefined,
          companySince: companySince ?? undefined,
          ...params,
          limit: cursors.catalogReady ? ROWS_WHILE_SELLING : undefined,
        },
        headers: acknowledgedHeader(cursors),
        signal,
      })
      .then(
        (page) => ({ page }),
        (error) => ({ error }),
      );

  let place = await readPlace(data.db, storeId);
  let answer = ask(place, { wait: waitSeconds, newKeys });
  for (;;) {
    const { page, error } = await answer;
    if (error?.code === 'server_restored') {
      await recoverFromRestore(data, storeId, { ...cursors, since: place.since });
      break;
    }
    if (error) throw error;
    const next = { since: page.cursor, companySince: page.company?.cursor ?? place.companySince };
    if (isSamePlace(next, place) && !newKeys) return;
    const hasMore = page.hasMore || page.company?.hasMore;
    if (hasMore) {
      // The next page travels while this one is written. The pause lets its request leave first.
      answer = ask(next);
      await new Promise((resolve) => setTimeout(resolve));
    }
    if (!(await applyPage(data, storeId, { place, isSelling: cursors.catalogReady }, page))) break;
    if (!hasMore) return;
    place = next;
    onProgress(seqOf(page.cursor) / (seqOf(page.cursor) + page.remaining), !page.hasMore);
    // The till can sell now, so the rest of the company's feed follows in small pages.
    if (!page.hasMore && !cursors.catalogReady) break;
  }
  await pullFeed(data, storeId, { signal, onProgress });
};
