export const up = async (db) => {
  await db.schema
    .createTable('erp_postings')
    .addColumn('reference', 'text', (column) => column.primaryKey())
    .addColumn('store_id', 'text', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('subject_id', 'text', (column) => column.notNull())
    .addColumn('document', 'text', (column) => column.notNull())
    .addColumn('replay', 'integer', (column) => column.notNull())
    .addColumn('state', 'text', (column) => column.notNull())
    .addColumn('reason', 'text')
    .addColumn('queued_at', 'text', (column) => column.notNull())
    .addColumn('tried_at', 'text')
    .execute();
  await db.schema
    .createIndex('erp_postings_by_state')
    .on('erp_postings')
    .columns(['state', 'store_id', 'seq'])
    .execute();
};
