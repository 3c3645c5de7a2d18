import { Refusal } from '../../../rules/index.js';

// Longer than a till's pause between two tries, so that `/health` keeps failing while tills are being refused.
const REMEMBERED_MS = 60_000;

// SQLite's codes, then PostgreSQL's: a lock or a statement timed out.
const BUSY = /^(SQLITE_BUSY|55P03|57014)/;
// The pool's own time-outs have no code.
const NO_CONNECTION =
  /^(timeout exceeded when trying to connect|Connection terminated due to connection timeout)/;
// SQLite's codes, then PostgreSQL's: the disk is full, failing or read-only.
const STORAGE = /^(SQLITE_(FULL|IOERR|READONLY)|53100|58030|25006)/;

const failedAt = new WeakMap();

const outage = (code, message) => new Refusal(code, message, { status: 503, retry: true });

export const databaseBusy = () => outage('database_busy', 'The database did not answer in time');

export const storageFailing = () =>
  outage('storage_failing', "The server can't save anything: its disk is full or failing");

export const isStorageFailure = (error) => STORAGE.test(error.code);

/** The 503 refusal for a fault of the database that no request caused, or undefined. */
export const outageOf = (error) => {
  if (isStorageFailure(error)) return storageFailing();
  return BUSY.test(error.code) || NO_CONNECTION.test(error.message) ? databaseBusy() : undefined;
};

/** Keeps a failed write in mind for `/health`, whose own read would still pass. */
export const noteFailure = ({ db, clock }, error) => {
  if (isStorageFailure(error)) failedAt.set(db, clock.now());
};

export const failedLately = ({ db, clock }) => clock.now() - failedAt.get(db) < REMEMBERED_MS;
