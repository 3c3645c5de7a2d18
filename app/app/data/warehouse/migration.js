export const migration = `
-- Deliveries and pick orders. source: 'server' (the feed's copy), 'draft' (what the work in hand started from) or
-- 'sent' (as this device's outbox item left it). The feed writes only its own copy.
CREATE TABLE documents (
  store_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  source TEXT NOT NULL,
  item_id TEXT,
  revision INTEGER NOT NULL,
  status TEXT NOT NULL,
  stale INTEGER NOT NULL DEFAULT 0,
  head TEXT NOT NULL,
  lines TEXT NOT NULL,
  PRIMARY KEY (store_id, kind, id, source)
);

CREATE TABLE delivery_lines (
  store_id TEXT NOT NULL,
  delivery_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  scanned_milli INTEGER NOT NULL,
  accepted_milli INTEGER NOT NULL,
  rejected_milli INTEGER NOT NULL DEFAULT 0,
  reason TEXT,
  photo_id TEXT,
  PRIMARY KEY (store_id, delivery_id, product_id)
);

CREATE TABLE pick_lines (
  store_id TEXT NOT NULL,
  order_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  picked_milli INTEGER NOT NULL,
  picked_at TEXT NOT NULL,
  PRIMARY KEY (store_id, order_id, product_id, location_id)
) WITHOUT ROWID;

-- Where a picker stands, and the line that they were last on. chosen: they tapped it, so it is next even if full.
CREATE TABLE pick_places (
  store_id TEXT NOT NULL,
  order_id TEXT NOT NULL,
  at_location_id TEXT,
  line_key TEXT NOT NULL,
  chosen INTEGER NOT NULL,
  PRIMARY KEY (store_id, order_id)
) WITHOUT ROWID;

-- status: draft, submitted or abandoned. product_ids is empty unless the count is by product.
CREATE TABLE counts (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  scan_mode INTEGER NOT NULL,
  location_ids TEXT NOT NULL,
  product_ids TEXT NOT NULL,
  at_location_id TEXT NOT NULL,
  status TEXT NOT NULL,
  started_at TEXT NOT NULL,
  submitted_at TEXT,
  item_id TEXT
);

-- The three figures are null until the line is counted.
CREATE TABLE count_lines (
  count_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  expected_milli INTEGER,
  counted_milli INTEGER,
  counted_at TEXT,
  PRIMARY KEY (count_id, location_id, product_id)
) WITHOUT ROWID;

-- The full counts that the server knows to be in progress, on any device.
CREATE TABLE full_counts (id TEXT PRIMARY KEY, store_id TEXT NOT NULL, started_at TEXT NOT NULL);
`;
