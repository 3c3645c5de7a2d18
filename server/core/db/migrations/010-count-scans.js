// The last scan of the level's latest count, whose first is `counted_at`. Null once a recount has been asked for.
export const up = (db) => db.schema.alterTable('stock_levels').addColumn('counted_until', 'text').execute();
