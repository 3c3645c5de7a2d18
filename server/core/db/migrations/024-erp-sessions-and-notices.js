import { sql } from 'kysely';

const required = (column) => column.notNull();

export const up = async (db) => {
  // The till session of a ledger entry's posting, whose closing waits for it.
  await db.schema.alterTable('erp_postings').addColumn('session_id', 'text').execute();
  await sql`
    update erp_postings set session_id = (
      select till_session_id from ledger where ledger.id = substr(reference, length(erp_postings.kind) + 2))
    where kind in ('sale', 'cancellation', 'return')`.execute(db);
  await db.schema
    .createIndex('erp_postings_by_session')
    .on('erp_postings')
    .columns(['store_id', 'session_id', 'state'])
    .execute();
  await db.schema
    .createIndex('erp_postings_by_store')
    .on('erp_postings')
    .columns(['state', 'store_id', 'seq'])
    .execute();
  await db.schema.dropIndex('erp_postings_by_state').execute();

  // What the ERP holds and a till can't represent.
  await db.schema
    .createTable('erp_notices')
    .addColumn('store_id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('cause', 'text', required)
    .addPrimaryKeyConstraint('erp_notices_key', ['store_id', 'kind', 'id'])
    .execute();
};
