const GROUP = 'hour, cashier_id, status, tenders, is_sale';
const SUMS = ['total_minor', 'cash_minor', 'card_minor', 'voucher_minor'];

// Counts a row in (sign 1) or out (sign -1) of its day and of its month.
const addToTotals = (row, sign) =>
  [`'day', ${row}.business_day`, `'month', substr(${row}.business_day, 1, 7)`]
    .map(
      (period) => `
  INSERT INTO history_totals VALUES (${row}.store_id, ${period}, ${GROUP.replace(/\w+/g, `${row}.$&`)},
    ${sign}, ${SUMS.map((column) => `${sign} * ${row}.${column}`)})
  ON CONFLICT DO UPDATE SET ${['entries', ...SUMS].map((column) => `${column} = ${column} + excluded.${column}`)};`,
    )
    .join('');

export const migration = `
-- The ledger without its records, so that a filter reads few pages. tenders: 1 cash, 2 card, 4 voucher, added up.
-- status is what the filter goes by: paid, cancelled or returned. serial is the count in a receipt number.
-- words is a JSON array with the folded name and SKU of each line.
CREATE TABLE history_rows (
  position INTEGER PRIMARY KEY,
  store_id TEXT NOT NULL,
  business_day TEXT NOT NULL,
  created_at TEXT NOT NULL,
  hour INTEGER NOT NULL,
  cashier_id TEXT NOT NULL,
  status TEXT NOT NULL,
  tenders INTEGER NOT NULL,
  is_sale INTEGER NOT NULL,
  is_partial INTEGER NOT NULL DEFAULT 0,
  serial INTEGER,
  ${SUMS.map((column) => `${column} INTEGER NOT NULL`)},
  words TEXT NOT NULL
);
CREATE INDEX history_by_time ON history_rows (store_id, business_day, created_at, position, status, tenders);
CREATE INDEX history_by_cashier ON history_rows (cashier_id, business_day, created_at, position, status, tenders);
CREATE INDEX history_taken_back ON history_rows (store_id, business_day, created_at, position) WHERE status <> 'paid';
CREATE INDEX history_by_voucher ON history_rows (store_id, business_day, created_at, position) WHERE tenders & 4;
CREATE INDEX history_by_serial ON history_rows (serial);
CREATE INDEX history_by_amount ON history_rows (abs(total_minor));
CREATE INDEX ledger_by_number ON ledger (number COLLATE NOCASE);

CREATE TABLE history_lines (
  product_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (product_id, position)
) WITHOUT ROWID;

-- Every word that a product was sold under.
CREATE TABLE history_words (
  word TEXT NOT NULL,
  product_id TEXT NOT NULL,
  PRIMARY KEY (word, product_id)
) WITHOUT ROWID;

-- span is day or month. Whole months keep a summary over years as quick as one over weeks.
CREATE TABLE history_totals (
  store_id TEXT NOT NULL,
  span TEXT NOT NULL,
  period TEXT NOT NULL,
  hour INTEGER NOT NULL,
  cashier_id TEXT NOT NULL,
  status TEXT NOT NULL,
  tenders INTEGER NOT NULL,
  is_sale INTEGER NOT NULL,
  entries INTEGER NOT NULL,
  ${SUMS.map((column) => `${column} INTEGER NOT NULL`)},
  PRIMARY KEY (store_id, span, period, ${GROUP})
) WITHOUT ROWID;

-- How far each business day has been read from the server's ledger.
CREATE TABLE history_merged_days (
  store_id TEXT NOT NULL,
  day TEXT NOT NULL,
  seq INTEGER NOT NULL,
  PRIMARY KEY (store_id, day)
) WITHOUT ROWID;

CREATE TRIGGER history_lines_follow_ledger AFTER INSERT ON ledger BEGIN
  INSERT INTO history_lines SELECT DISTINCT value ->> 'productId', NEW.position FROM json_each(NEW.record, '$.lines');
END;
CREATE TRIGGER history_totals_follow_rows AFTER INSERT ON history_rows BEGIN ${addToTotals('NEW', 1)}
END;
CREATE TRIGGER history_totals_follow_status AFTER UPDATE OF status ON history_rows WHEN OLD.status <> NEW.status
BEGIN ${addToTotals('OLD', -1)} ${addToTotals('NEW', 1)}
END;
`;
