import { sql } from 'kysely';
import { selectByKeys } from '../../core/db/bulk.js';
import { rowsThatFit } from '../../core/http/paging.js';
import { storedDays } from '../../core/ledger/totals.js';
import { linkedRows, selectEntries, toEntry } from '../../core/ledger/entries.js';

const PAGE_ROWS = 200;

/** The business days that have entries, newest first, each with the `seq` of its latest. */
export const listDays = async (db, storeId, { from = '0000', to = '9999' }) => {
  const days = await storedDays(db, storeId)
    .where('business_day', '>=', from)
    .where('business_day', '<=', to)
    .orderBy('business_day', 'desc')
    .execute();
  return days.map((day) => ({ day: day.business_day, seq: day.last_seq }));
};

/** A day's entries after `after`, each with its sale and all that is linked to it, so that a status is never stale. */
export const readDay = async (db, storeId, day, after = 0) => {
  const bounds = await storedDays(db, storeId).where('business_day', '=', day).executeTakeFirst();
  if (!bounds) return { entries: [], seq: after, hasMore: false };
  const ofDay = selectEntries(db)
    .where('store_id', '=', storeId)
    .where('seq', '>', Math.max(after, bounds.first_seq - 1))
    .where('seq', '<=', bounds.last_seq)
    // An expression, so that the index by seq serves and not the one by day, which would need a sort.
    .where(sql`business_day || ''`, '=', day)
    .orderBy('seq');
  const rows = await ofDay.limit(await rowsThatFit(ofDay, 'record', PAGE_ROWS)).execute();
  const sales = rows.filter(({ kind }) => kind === 'sale');
  const saleIds = rows.map((row) => row.sale_id);
  const earlierSales = await selectByKeys(
    selectEntries(db),
    'id',
    saleIds.filter((id) => !sales.some((sale) => sale.id === id)),
  );
  const seq = rows.at(-1)?.seq ?? bounds.last_seq;
  const entries = [...earlierSales, ...sales, ...(await linkedRows(db, saleIds))].map(toEntry);
  return { entries, seq, hasMore: seq < bounds.last_seq };
};
