export const migration = `
CREATE TABLE ledger (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  store_id TEXT NOT NULL,
  sale_id TEXT NOT NULL,
  device_id TEXT,
  till_session_id TEXT,
  number TEXT,
  cashier_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  business_day TEXT NOT NULL,
  hour INTEGER NOT NULL,
  total_minor INTEGER NOT NULL,
  cash_minor INTEGER NOT NULL,
  card_minor INTEGER NOT NULL,
  voucher_minor INTEGER NOT NULL,
  rounding_minor INTEGER NOT NULL,
  record TEXT NOT NULL
);
CREATE INDEX ledger_by_sale ON ledger (sale_id);
CREATE INDEX ledger_by_till_session ON ledger (till_session_id);
CREATE TRIGGER ledger_no_update BEFORE UPDATE ON ledger
  BEGIN SELECT RAISE(ABORT, 'ledger entries are append-only'); END;
CREATE TRIGGER ledger_no_delete BEFORE DELETE ON ledger
  BEGIN SELECT RAISE(ABORT, 'ledger entries are append-only'); END;
`;
