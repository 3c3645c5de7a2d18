import { sql } from 'kysely';
import { selectByKeys } from '../../core/db/bulk.js';
import { recordOf } from '../../core/ledger/entries.js';

export const toEntry = (row) => ({ kind: row.kind, record: recordOf(row) });

export const ledgerRows = (db) =>
  db
    .selectFrom('ledger')
    .select(['id', 'kind', 'seq', 'sale_id', 'business_day', 'created_at', 'record', 'completed']);

/** The cancellations and returns of sales, in order of arrival within each sale. */
export const linkedRows = (db, saleIds) =>
  // A literal, so that the partial index on refunds serves the query.
  selectByKeys(ledgerRows(db).where('kind', '<>', sql.lit('sale')).orderBy('seq'), 'sale_id', saleIds);
