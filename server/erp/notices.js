import { fitText, LIMITS } from '../../rules/index.js';
import { insertRows } from '../core/db/bulk.js';

const NOTICES_SHOWN = 50;

const noticesOf = (query, storeId) => query.where('store_id', '=', storeId);

/**
 * Keeps a notice for each of `rows` that is `unsupported`, and drops that of the others. With `complete`, `rows` are
 * all that there are of their kind.
 */
export const saveNotices = async ({ trx, store }, kind, rows, { complete = false } = {}) => {
  const ofKind = noticesOf(trx.deleteFrom('erp_notices'), store.id).where('kind', '=', kind);
  const ids = rows.map(({ id }) => id);
  if (complete) await ofKind.execute();
  else if (ids.length > 0) await ofKind.where('id', 'in', ids).execute();
  const notices = rows
    .filter(({ unsupported }) => unsupported)
    .map(({ id, name, unsupported }) => ({
      store_id: store.id,
      kind,
      id,
      name: fitText(name, LIMITS.nameLength),
      cause: JSON.stringify(unsupported),
    }));
  await insertRows(trx, 'erp_notices', notices);
};

/** What the ERP holds that a store's tills don't use: how many are `unsupported`, and the first `notices`. */
export const readNotices = async (db, storeId) => {
  const all = noticesOf(db.selectFrom('erp_notices'), storeId);
  const { count } = await all.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst();
  const rows = await all.selectAll().orderBy('kind').orderBy('name').limit(NOTICES_SHOWN).execute();
  return {
    unsupported: Number(count),
    notices: rows.map(({ kind, id, name, cause }) => ({ kind, id, name, cause: JSON.parse(cause) })),
  };
};
