// The server is upgraded first, so products may hold these fields already.
export const migration = `
ALTER TABLE products ADD COLUMN category TEXT;
ALTER TABLE products ADD COLUMN deposit TEXT;
UPDATE products SET category = product ->> 'category', deposit = product ->> 'deposit'
  WHERE instr(product, '"category"') OR instr(product, '"deposit"');
CREATE INDEX products_by_category ON products (store_id, category) WHERE category IS NOT NULL AND active;
CREATE INDEX products_by_deposit ON products (store_id, deposit) WHERE deposit IS NOT NULL;
`;
