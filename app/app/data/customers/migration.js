export const migration = `
-- words is the folded name. A search walks its index, which also gives the order.
CREATE TABLE customers (
  id TEXT PRIMARY KEY, active INTEGER NOT NULL, card_number TEXT, words TEXT NOT NULL, record TEXT NOT NULL,
  stale INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX customers_by_words ON customers (active, words);
CREATE INDEX customers_by_card ON customers (card_number) WHERE card_number IS NOT NULL;

CREATE TABLE price_lists (id TEXT PRIMARY KEY, record TEXT NOT NULL, stale INTEGER NOT NULL DEFAULT 0);
CREATE TABLE list_prices (
  list_id TEXT NOT NULL, product_id TEXT NOT NULL, prices TEXT NOT NULL, stale INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (list_id, product_id)
) WITHOUT ROWID;

-- What the other devices booked and reserved. A balance is that, and all of this device's own entries.
CREATE TABLE balances (
  id TEXT NOT NULL, currency TEXT NOT NULL, kind TEXT NOT NULL, blocked INTEGER NOT NULL,
  booked_minor INTEGER NOT NULL, held_minor INTEGER NOT NULL, stale INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (id, currency)
) WITHOUT ROWID;
CREATE TABLE balance_entries (
  id TEXT PRIMARY KEY, balance_id TEXT NOT NULL, currency TEXT NOT NULL, amount_minor INTEGER NOT NULL,
  item_id TEXT NOT NULL, reserved INTEGER NOT NULL
);
CREATE INDEX balance_entries_of ON balance_entries (balance_id);

-- The payments of carts that are not paid yet. asked: the server may hold the amount. reserved: it said so.
CREATE TABLE balance_holds (
  id TEXT PRIMARY KEY, store_id TEXT NOT NULL, balance_id TEXT NOT NULL, amount_minor INTEGER NOT NULL,
  asked INTEGER NOT NULL, reserved INTEGER NOT NULL DEFAULT 0
);

-- A new card's code, until it is in its holder's hands.
CREATE TABLE card_codes (balance_id TEXT PRIMARY KEY, code TEXT NOT NULL);
`;
