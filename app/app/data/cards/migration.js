export const migration = `
CREATE TABLE card_payments (
  id TEXT PRIMARY KEY,
  asked_at_cursor TEXT NOT NULL,
  terminal_id TEXT,
  state TEXT NOT NULL
);

-- seq: the server's version of the row; 0 until the server has it.
CREATE TABLE refund_requests (
  store_id TEXT NOT NULL,
  id TEXT NOT NULL,
  sale_id TEXT NOT NULL,
  status TEXT NOT NULL,
  seq INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  request TEXT NOT NULL,
  PRIMARY KEY (store_id, id)
);
CREATE INDEX refund_requests_by_sale ON refund_requests (sale_id);
CREATE INDEX refund_requests_by_status ON refund_requests (store_id, status);
`;
