import { Refusal } from '../../../../rules/index.js';
import { readMeta, writeMeta } from './meta.js';

// The first release counted its migrations in `user_version`, and refuses a number above its own. This one says that
// the database lists them by name instead.
const LISTED_BY_NAME = 100;

/** Runs the features' migrations that the database has not had, in the order of their names, all or none. */
export const migrate = async (db, features) => {
  const migrations = Object.assign({}, ...features.map((feature) => feature.migrations));
  const names = Object.keys(migrations).sort();
  const { user_version: version } = await db.get('PRAGMA user_version');
  const done = version < LISTED_BY_NAME ? names.slice(0, version) : await readMeta(db, 'migrations');
  if (version > LISTED_BY_NAME || done.some((name) => !names.includes(name))) {
    throw new Refusal('database_newer', 'The database was written by a newer version of the app');
  }
  const due = names.filter((name) => !done.includes(name));
  if (due.length === 0) return;
  await db.transaction(async (tx) => {
    for (const migration of due.map((name) => migrations[name])) {
      await (typeof migration === 'function' ? migration(tx) : tx.exec(migration));
    }
    await writeMeta(tx, 'migrations', names);
    await tx.exec(`PRAGMA user_version = ${LISTED_BY_NAME}`);
  });
};
