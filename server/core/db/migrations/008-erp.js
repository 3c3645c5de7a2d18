const required = (column) => column.notNull();

export const up = async (db) => {
  await db.schema
    .createTable('erp_postings')
    .addColumn('store_id', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('subject_id', 'text', required)
    .addColumn('document', 'text', required)
    .addColumn('replay', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('goods_posted', 'integer', required)
    .addColumn('reason', 'text')
    .addColumn('cause', 'text')
    .addColumn('queued_at', 'text', required)
    .addPrimaryKeyConstraint('erp_postings_key', ['store_id', 'reference'])
    .execute();
  await db.schema
    .createIndex('erp_postings_by_state')
    .on('erp_postings')
    .columns(['state', 'queued_at', 'seq'])
    .execute();
  await db.schema
    .createIndex('erp_postings_by_subject')
    .on('erp_postings')
    .columns(['store_id', 'subject_id'])
    .execute();

  // Our movements, from when they are queued until the ERP's level has been read with them in it.
  await db.schema
    .createTable('erp_movements')
    .addColumn('store_id', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('product_id', 'text', required)
    .addColumn('location_id', 'text', required)
    .addColumn('qty_milli', 'bigint', required)
    .addColumn('posted', 'integer', required)
    .execute();
  await db.schema
    .createIndex('erp_movements_by_posting')
    .on('erp_movements')
    .columns(['store_id', 'reference'])
    .execute();
  await db.schema
    .createIndex('erp_movements_by_level')
    .on('erp_movements')
    .columns(['store_id', 'location_id', 'product_id'])
    .execute();

  // One row: which process talks to the ERP, and how that last went.
  await db.schema
    .createTable('erp_link')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('holder', 'text')
    .addColumn('held_until', 'bigint', required)
    .addColumn('synced_at', 'text')
    .addColumn('problem', 'text')
    .execute();
  await db.insertInto('erp_link').values({ id: 1, held_until: 0 }).execute();
};
