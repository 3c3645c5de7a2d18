export const migration = `
CREATE TABLE carts (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  parked_at TEXT,
  label TEXT,
  cart TEXT NOT NULL
);
CREATE UNIQUE INDEX one_open_cart ON carts (store_id) WHERE parked_at IS NULL;
`;
