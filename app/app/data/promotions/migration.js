export const migration = `
CREATE TABLE promotions (
  store_id TEXT NOT NULL,
  id TEXT NOT NULL,
  stale INTEGER NOT NULL DEFAULT 0,
  record TEXT NOT NULL,
  PRIMARY KEY (store_id, id)
);
`;
