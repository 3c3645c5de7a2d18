import Database from 'better-sqlite3';

/** Runs in a worker thread. A passive checkpoint waits for nobody, and nobody waits for it. */
export default (file) => {
  const sqlite = new Database(file, { fileMustExist: true });
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('wal_checkpoint(passive)');
  } finally {
    sqlite.close();
  }
};
