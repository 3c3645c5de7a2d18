export const migration = `
CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE accounts (
  user_id TEXT PRIMARY KEY,
  username TEXT NOT NULL UNIQUE,
  user TEXT NOT NULL,
  expires_ms INTEGER NOT NULL
);

CREATE TABLE stores (id TEXT PRIMARY KEY, store TEXT NOT NULL, staff TEXT NOT NULL DEFAULT '[]');

CREATE TABLE audit_entries (
  id TEXT NOT NULL,
  store_id TEXT NOT NULL,
  user_id TEXT NOT NULL,
  device_id TEXT NOT NULL,
  action TEXT NOT NULL,
  entity_type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  at TEXT NOT NULL,
  details TEXT NOT NULL
);
CREATE INDEX audit_by_time ON audit_entries (store_id, at);
CREATE INDEX audit_by_user ON audit_entries (store_id, user_id, at);
CREATE INDEX audit_by_action ON audit_entries (store_id, action, at);
CREATE INDEX audit_by_entity ON audit_entries (entity_id);
CREATE TRIGGER audit_no_update BEFORE UPDATE ON audit_entries
  BEGIN SELECT RAISE(ABORT, 'audit entries are append-only'); END;
CREATE TRIGGER audit_no_delete BEFORE DELETE ON audit_entries
  BEGIN SELECT RAISE(ABORT, 'audit entries are append-only'); END;

-- state: queued (goes out by itself), refused (waits for Retry), acknowledged, or resolved by a manager.
-- counted: shows in the badge. keep: stays after its acknowledgement, for a replay.
CREATE TABLE outbox (
  position INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  store_id TEXT NOT NULL,
  entity_type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  author_id TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued',
  counted INTEGER NOT NULL,
  keep INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  last_error TEXT,
  replay INTEGER NOT NULL DEFAULT 0,
  made_ms INTEGER NOT NULL,
  clock_error_ms INTEGER NOT NULL DEFAULT 0,
  closed_ms INTEGER,
  acknowledged_seq INTEGER
);
CREATE INDEX outbox_unsent ON outbox (position, state, counted, attempts) WHERE state IN ('queued', 'refused');
CREATE INDEX outbox_by_entity ON outbox (entity_id);
CREATE TRIGGER outbox_keeps_unsent BEFORE DELETE ON outbox WHEN OLD.keep AND OLD.state IN ('queued', 'refused')
  BEGIN SELECT RAISE(ABORT, 'an unsent item cannot be deleted'); END;

-- Apart from the outbox, so that changing an item's state does not write its content again.
CREATE TABLE outbox_bodies (position INTEGER PRIMARY KEY, body TEXT NOT NULL);
CREATE TRIGGER outbox_takes_body AFTER DELETE ON outbox
  BEGIN DELETE FROM outbox_bodies WHERE position = OLD.position; END;

-- stale: not seen again since the server was restored; dropped when the feed has been read through.
CREATE TABLE products (
  key INTEGER PRIMARY KEY,
  store_id TEXT NOT NULL,
  id TEXT NOT NULL,
  sku TEXT NOT NULL COLLATE NOCASE,
  active INTEGER NOT NULL,
  quick_key INTEGER NOT NULL,
  stale INTEGER NOT NULL DEFAULT 0,
  words TEXT NOT NULL,
  product TEXT NOT NULL
);
CREATE UNIQUE INDEX products_by_id ON products (id, store_id);
CREATE INDEX products_by_sku ON products (sku);
CREATE INDEX products_quick_keys ON products (store_id) WHERE quick_key;
CREATE TABLE product_codes (
  code TEXT NOT NULL,
  product_key INTEGER NOT NULL,
  qty TEXT NOT NULL,
  PRIMARY KEY (code, product_key)
) WITHOUT ROWID;
-- Products that arrive together get the keys from first_key up, and share one row for each of their words.
CREATE TABLE product_words (
  word TEXT NOT NULL,
  first_key INTEGER NOT NULL,
  product_keys TEXT NOT NULL,
  PRIMARY KEY (word, first_key)
) WITHOUT ROWID;

CREATE TABLE locations (
  store_id TEXT NOT NULL,
  id TEXT NOT NULL,
  code TEXT NOT NULL,
  zone TEXT NOT NULL,
  barcode TEXT,
  stale INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (store_id, id)
) WITHOUT ROWID;

CREATE TABLE stock_levels (
  store_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  qty_milli INTEGER NOT NULL,
  updated_at TEXT,
  stale INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (store_id, product_id, location_id)
) WITHOUT ROWID;

-- This device's own movements, until the server's levels hold them.
CREATE TABLE movements (
  item_id TEXT NOT NULL,
  store_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  qty_milli INTEGER NOT NULL,
  at TEXT NOT NULL
);
CREATE INDEX movements_by_item ON movements (item_id);
CREATE INDEX movements_by_product ON movements (store_id, product_id);

CREATE VIEW stock_parts AS
  SELECT store_id, product_id, location_id, qty_milli, updated_at AS at FROM stock_levels
  UNION ALL
  SELECT store_id, product_id, location_id, qty_milli, at FROM movements;
`;
