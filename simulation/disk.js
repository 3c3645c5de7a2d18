import { openSqliteDriver } from '../testing/sqliteDriver.js';

export class Killed extends Error {}

const NO_PAGE_LIMIT = 2 ** 30;

/** A device's SQLite, which can fill up, and whose app can be killed just before or just after any statement. */
export const createDisk = ({ hasTransactions = true } = {}) => {
  const real = openSqliteDriver();
  const { connection } = real;
  let momentsLeft = Infinity;

  const passMoment = () => {
    momentsLeft -= 1;
    if (momentsLeft <= 0) throw new Killed();
  };
  const mortal = (method) => async (sql, params) => {
    passMoment();
    const isSkipped = !hasTransactions && /^(BEGIN|COMMIT|ROLLBACK)/.test(sql);
    const result = isSkipped ? undefined : await real[method](sql, params);
    passMoment();
    return result;
  };

  return {
    driver: { exec: mortal('exec'), run: mortal('run'), all: mortal('all'), close: real.close },
    /** What the disk holds, whatever state the app is in. */
    read: (sql, ...params) => connection.prepare(sql).all(params),
    // A later kill must not revive an app that is dead already.
    killIn: (moments) => (momentsLeft = Math.min(momentsLeft, moments)),
    isKilled: () => momentsLeft <= 0,
    fill: () => connection.pragma('max_page_count = 1'),
    makeRoom: () => connection.pragma(`max_page_count = ${NO_PAGE_LIMIT}`),
    /** As after a restart: what was not committed is gone. */
    recover: () => {
      momentsLeft = Infinity;
      if (connection.inTransaction) connection.exec('ROLLBACK');
    },
  };
};
