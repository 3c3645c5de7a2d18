import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const OTHERS = 0o077;

/**
 * Makes a file that only its owner may read, or narrows the one that is there, whatever its folder allows. SQLite
 * gives its logs the database's mode. A file that exists is never opened: closing it would drop SQLite's locks.
 */
export const makePrivate = (file) => {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  for (const path of [file, `${file}-wal`, `${file}-shm`]) {
    if (statSync(path, { throwIfNoEntry: false })?.mode & OTHERS) chmodSync(path, 0o600);
  }
};
