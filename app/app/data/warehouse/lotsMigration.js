export const migration = `
-- A JSON list of { lot, expiry, qty }.
ALTER TABLE delivery_lines ADD COLUMN lots TEXT NOT NULL DEFAULT '[]';
ALTER TABLE pick_lines ADD COLUMN lots TEXT NOT NULL DEFAULT '[]';

-- Every store of the company, which goods can be sent to.
CREATE TABLE store_names (id TEXT PRIMARY KEY, store TEXT NOT NULL);
`;
