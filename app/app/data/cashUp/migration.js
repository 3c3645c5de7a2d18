export const migration = `
CREATE TABLE till_sessions (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  number INTEGER NOT NULL,
  opened_at TEXT NOT NULL,
  closing TEXT,
  UNIQUE (store_id, number)
);
CREATE UNIQUE INDEX one_open_till ON till_sessions (store_id) WHERE closing IS NULL;
CREATE TRIGGER till_sessions_stay_closed BEFORE UPDATE ON till_sessions WHEN OLD.closing IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'A closed till session cannot change'); END;

CREATE TABLE cash_moves (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  till_session_id TEXT NOT NULL,
  record TEXT NOT NULL
);
CREATE INDEX cash_moves_by_session ON cash_moves (till_session_id);
`;
