export const migration = `
CREATE TABLE card_payments (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  sale_id TEXT NOT NULL,
  amount TEXT NOT NULL,
  asked_at_cursor TEXT NOT NULL,
  status TEXT NOT NULL,
  outcome TEXT NOT NULL
);

CREATE TABLE refund_requests (
  store_id TEXT NOT NULL,
  id TEXT NOT NULL,
  sale_id TEXT NOT NULL,
  status TEXT NOT NULL,
  created_at TEXT NOT NULL,
  request TEXT NOT NULL,
  PRIMARY KEY (store_id, id)
);
CREATE INDEX refund_requests_by_sale ON refund_requests (sale_id);

CREATE TABLE terminal_choices (store_id TEXT PRIMARY KEY, terminal_id TEXT NOT NULL);
`;
