const required = (column) => column.notNull();

// Ids come from an ERP or a file, so they are unique within a store only.
const createFeedTable = async (db, name, addColumns) => {
  const table = db.schema
    .createTable(name)
    .addColumn('store_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('document', 'text', required)
    .addPrimaryKeyConstraint(`${name}_key`, ['store_id', 'id']);
  await addColumns(table).execute();
  await db.schema.createIndex(`${name}_by_seq`).on(name).columns(['store_id', 'seq']).execute();
};

export const up = async (db) => {
  const removable = (table) => table.addColumn('removed', 'integer', required);
  await createFeedTable(db, 'deliveries', removable);
  await createFeedTable(db, 'pick_orders', (table) => removable(table).addColumn('type', 'text', required));
  await createFeedTable(db, 'counts', (table) => table.addColumn('record', 'text'));

  await db.schema
    .createTable('picks')
    .addColumn('store_id', 'text', required)
    .addColumn('order_id', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('picks_key', ['store_id', 'order_id', 'revision'])
    .execute();

  await db.schema
    .createTable('delivery_photos')
    .addColumn('store_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('delivery_id', 'text', required)
    .addColumn('product_id', 'text', required)
    .addColumn('jpeg_base64', 'text', required)
    .addPrimaryKeyConstraint('delivery_photos_key', ['store_id', 'id'])
    .execute();
};
