/** Small named values that must commit with the rows that they describe: counters, cursors, the clock. */
export const readMeta = async (db, key, fallback = null) => {
  const row = await db.get('SELECT value FROM meta WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : fallback;
};

export const writeMeta = (db, key, value) =>
  db.run('INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
