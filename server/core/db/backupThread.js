import Database from 'better-sqlite3';

const withDatabase = (file, options, work) => {
  let sqlite;
  try {
    sqlite = new Database(file, { fileMustExist: true, ...options });
    return work(sqlite);
  } catch (error) {
    // SQLite's own kind of error loses its message on the way out of a thread.
    throw new Error(error.message, { cause: error });
  } finally {
    sqlite?.close();
  }
};

// Copies live rows only, so nothing that was erased reaches the backup.
export const copy = ({ source, file, emptied, madeAt }) => {
  withDatabase(source, {}, (sqlite) => sqlite.prepare('vacuum into ?').run(file));
  withDatabase(file, {}, (sqlite) => {
    sqlite.pragma('secure_delete = ON');
    sqlite.pragma('journal_mode = MEMORY');
    const isThere = sqlite.prepare('select 1 from sqlite_schema where name = ?');
    for (const table of emptied) if (isThere.get(table)) sqlite.exec(`delete from ${table}`);
    sqlite
      .prepare("replace into settings (key, value) values ('backup.madeAt', ?)")
      .run(JSON.stringify(madeAt));
  });
};

// A backup from before they were dated is as old as the last thing that it knows of.
const MADE_AT = `select coalesce(
  (select value ->> '$' from settings where key = 'backup.madeAt'),
  (select max(at) from (select received_at as at from outbox_items
     union all select at from audit_entries where sender_id is null)))`;

export const inspect = (file) =>
  withDatabase(file, { readonly: true }, (sqlite) => {
    const verdict = sqlite.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    return {
      migrations: sqlite.prepare('select name from kysely_migration').pluck().all(),
      madeAt: sqlite.prepare(MADE_AT).pluck().get(),
    };
  });
