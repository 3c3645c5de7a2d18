import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Ends a `create table` of small rows, so that SQLite keeps them in the primary key's own tree. */
export const inKeyOrder = (db) => (isPostgres(db) ? '' : 'without rowid');

/** Runs reads that all see the same moment. Unlike any other transaction on SQLite, it takes no write lock. */
export const readSnapshot = (db, read) =>
  db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(read);

/** Makes the database itself refuse to change or delete the rows of a table. */
export const makeAppendOnly = async (db, table) => {
  const statements = isPostgres(db)
    ? [
        `create or replace function refuse_change() returns trigger language plpgsql as
           $$ begin raise exception '% is append-only', tg_table_name; end $$`,
        `create trigger ${table}_append_only before update or delete or truncate on ${table}
           for each statement execute function refuse_change()`,
      ]
    : ['update', 'delete'].map(
        (verb) =>
          `create trigger ${table}_no_${verb} before ${verb} on ${table}
             begin select raise(abort, '${table} is append-only'); end`,
      );
  for (const statement of statements) await sql.raw(statement).execute(db);
};
