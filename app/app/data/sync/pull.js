import { dropAcknowledgedMovements } from '../stock/movements.js';
import { acknowledgedHeader, readCursors, seqOf, skippedKeys, updateCursors } from './cursors.js';
import { recoverFromRestore } from './restore.js';

// A scan waits for the page that is being written, so pages are large only until the till can sell.
const ROWS_WHILE_SELLING = 300;

// A product is far the costliest row to write, and writing one twice does no harm. So a selling till writes them
// in small transactions ahead of the page's cursor.
const PRODUCTS_WHILE_SELLING = 50;

const feedKeys = ({ feeds }) => feeds.map(([key]) => key);

const applyRows = async (data, tx, storeId, page) => {
  for (const [key, { apply }] of data.feeds) {
    if (page[key]?.length > 0) await apply(tx, storeId, page[key]);
  }
};

const applyPage = async (data, storeId, { since, isSelling }, page) => {
  // Another pull, or a restore, may have moved the cursor while this page was on its way.
  const isNext = async (db) => (await readCursors(db, storeId)).since === since;
  if (!(await isNext(data.db))) return false;
  for (const store of page.stores ?? []) await data.session.updateStore(store);

  const products = [...(page.products ?? [])];
  while (isSelling && products.length > PRODUCTS_WHILE_SELLING) {
    const ahead = { products: products.splice(0, PRODUCTS_WHILE_SELLING) };
    await data.db.transaction(async (tx) => (await isNext(tx)) && applyRows(data, tx, storeId, ahead));
  }

  return data.db.transaction(async (tx) => {
    if (!(await isNext(tx))) return false;
    await applyRows(data, tx, storeId, { ...page, products });
    await updateCursors(tx, storeId, { since: page.cursor, keys: feedKeys(data) });
    if (page.hasMore) return true;
    if ((await readCursors(tx, storeId)).sweeping) {
      for (const [, { sweep }] of data.feeds) await sweep?.(tx, storeId);
    }
    await dropAcknowledgedMovements(tx, storeId, seqOf(page.cursor));
    const lastSyncAt = new Date(data.clock.now()).toISOString();
    await updateCursors(tx, storeId, { catalogReady: true, sweeping: false, lastSyncAt });
    return true;
  });
};

/**
 * Reads a store's feed to its end. A cursor commits with the last of its page, so a download resumes where it stopped.
 * With `waitSeconds`, the server holds the first answer until there is news.
 */
export const pullFeed = async (data, storeId, { waitSeconds, signal, onProgress }) => {
  const cursors = await readCursors(data.db, storeId);
  // Named in the first request only: the cursor that comes back remembers how far each of them has got.
  const newKeys = skippedKeys(cursors, feedKeys(data)).join() || undefined;
  const ask = (since, params) =>
    data
      .api({
        url: `/stores/${encodeURIComponent(storeId)}/catalog`,
        params: {
          since: since ?? undefined,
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

  let { since } = cursors;
  let answer = ask(since, { wait: waitSeconds, newKeys });
  for (;;) {
    const { page, error } = await answer;
    if (error?.code === 'server_restored') {
      await recoverFromRestore(data, storeId, { ...cursors, since });
      break;
    }
    if (error) throw error;
    if (page.cursor === since && !newKeys) return;
    if (page.hasMore) {
      // The next page travels while this one is written. The pause lets its request leave first.
      answer = ask(page.cursor);
      await new Promise((resolve) => setTimeout(resolve));
    }
    if (!(await applyPage(data, storeId, { since, isSelling: cursors.catalogReady }, page))) break;
    if (!page.hasMore) return;
    since = page.cursor;
    onProgress(seqOf(since) / (seqOf(since) + page.remaining));
  }
  await pullFeed(data, storeId, { signal, onProgress });
};
