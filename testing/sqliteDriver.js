import Database from 'better-sqlite3';

// better-sqlite3 binds every number as REAL, where expo-sqlite binds a whole one as INTEGER.
const bound = (params) => params.map((value) => (Number.isSafeInteger(value) ? BigInt(value) : value));

/** The app's SQLite driver under Node. */
export const openSqliteDriver = (file = ':memory:') => {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  const statements = new Map();
  const execute = (sql, params) => {
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    const statement = statements.get(sql);
    if (statement.reader) return statement.all(bound(params));
    statement.run(bound(params));
    return [];
  };
  return {
    connection,
    exec: async (sql) => void connection.exec(sql),
    run: async (sql, params) => void execute(sql, params),
    all: async (sql, params) => execute(sql, params),
    close: async () => void connection.close(),
  };
};
