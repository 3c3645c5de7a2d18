const GROUP = 'hour, cashier_id, status, tenders, is_sale';
const SUMS = ['entries', 'total_minor', 'tender_minor'];
const OLD_COLUMNS = ['cash_minor', 'card_minor', 'voucher_minor'];

const oldTenders = (part) => `(SELECT json_group_array(${part}) FROM json_each(
  json_object('cash', cash_minor, 'card', card_minor, 'voucher', voucher_minor)) WHERE value <> 0)`;

// Counts a row in (sign 1) or out (sign -1) of its day and of its month.
const addToTotals = (row, sign) =>
  ["'day', business_day", "'month', substr(business_day, 1, 7)"]
    .map(
      (period) => `
  INSERT INTO history_totals SELECT store_id, ${period}, ${GROUP}, method, ${SUMS.map((column) => `${sign} * ${column}`)}
  FROM history_shares WHERE position = ${row}.position
  ON CONFLICT DO UPDATE SET ${SUMS.map((column) => `${column} = ${column} + excluded.${column}`)};`,
    )
    .join('');

export const migration = `
${OLD_COLUMNS.map((column) => `ALTER TABLE ledger DROP COLUMN ${column};`).join('')}
DROP TRIGGER history_totals_follow_rows;
DROP TRIGGER history_totals_follow_status;
DROP TABLE history_totals;
ALTER TABLE history_rows RENAME TO old_rows;

-- As before, but for two JSON arrays: tenders names those that moved money, and amounts has the minor units of each.
CREATE TABLE history_rows (
  position INTEGER PRIMARY KEY, store_id TEXT NOT NULL, business_day TEXT NOT NULL, created_at TEXT NOT NULL,
  hour INTEGER NOT NULL, cashier_id TEXT NOT NULL, status TEXT NOT NULL, tenders TEXT NOT NULL,
  is_sale INTEGER NOT NULL, is_partial INTEGER NOT NULL DEFAULT 0, serial INTEGER, total_minor INTEGER NOT NULL,
  amounts TEXT NOT NULL, words TEXT NOT NULL
);

-- A row for each tender of an entry, or one with no method. Only the first counts the entry and its total.
CREATE VIEW history_shares AS
  SELECT position, store_id, business_day, ${GROUP}, ifnull(tenders ->> key, '') AS method,
    NOT ifnull(key, 0) AS entries, iif(key, 0, total_minor) AS total_minor, ifnull(value, 0) AS tender_minor
  FROM history_rows LEFT JOIN json_each(amounts);

-- The shares added up. span is day or month.
CREATE TABLE history_totals (
  store_id TEXT NOT NULL, span TEXT NOT NULL, period TEXT NOT NULL, hour INTEGER NOT NULL, cashier_id TEXT NOT NULL,
  status TEXT NOT NULL, tenders TEXT NOT NULL, is_sale INTEGER NOT NULL, method TEXT NOT NULL,
  ${SUMS.map((column) => `${column} INTEGER NOT NULL`)},
  PRIMARY KEY (store_id, span, period, ${GROUP}, method)
) WITHOUT ROWID;

CREATE TRIGGER history_counts_in AFTER INSERT ON history_rows BEGIN ${addToTotals('NEW', 1)} END;
CREATE TRIGGER history_counts_out BEFORE DELETE ON history_rows BEGIN ${addToTotals('OLD', -1)} END;
CREATE TRIGGER history_leaves_status BEFORE UPDATE OF status ON history_rows BEGIN ${addToTotals('OLD', -1)} END;
CREATE TRIGGER history_enters_status AFTER UPDATE OF status ON history_rows BEGIN ${addToTotals('NEW', 1)} END;

INSERT INTO history_rows SELECT position, store_id, business_day, created_at, hour, cashier_id, status,
  ${oldTenders('key')}, is_sale, is_partial, serial, total_minor, ${oldTenders('value')}, words FROM old_rows;
DROP TABLE old_rows;

CREATE INDEX history_by_time ON history_rows (store_id, business_day, created_at, position, status, tenders);
CREATE INDEX history_by_cashier ON history_rows (cashier_id, business_day, created_at, position, status, tenders);
CREATE INDEX history_taken_back ON history_rows (store_id, business_day, created_at, position) WHERE status <> 'paid';
CREATE INDEX history_by_serial ON history_rows (serial);
CREATE INDEX history_by_amount ON history_rows (abs(total_minor));
`;
