export const migration = `
-- item_id: the outbox item that holds the only other copy of the address, until the server has it.
CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  sale_id TEXT NOT NULL,
  channel TEXT NOT NULL,
  email TEXT,
  item_id TEXT,
  created_at TEXT NOT NULL
);
CREATE INDEX receipts_with_email ON receipts (created_at) WHERE email IS NOT NULL;
`;
