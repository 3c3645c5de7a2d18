import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '../../../rules/index.js';

export const HOUR_MS = DAY_MS / 24;

// Counted rather than aged, so that neither a long stop nor a wrong clock can leave the folder empty.
const KEPT = [
  { everyMs: HOUR_MS, count: 12 },
  { everyMs: DAY_MS, count: 7 },
  { everyMs: 7 * DAY_MS, count: 5 },
  { everyMs: 30 * DAY_MS, count: 6 },
];

/** `kind-2026-07-14T215000.000Z.backup`, since some disks take no colon in a name. */
export const fileName = (kind, ms) => `${kind}-${new Date(ms).toISOString().replaceAll(':', '')}.backup`;

/** The `{ file, ms, isPartial }` of one kind in a folder, newest first. */
export const listFiles = (folder, kind) => {
  const pattern = new RegExp(`^${kind}-([\\d-]{10}T\\d\\d)(\\d\\d)([\\d.]+Z)\\.backup(\\.\\d+\\.partial)?$`);
  return (existsSync(folder) ? readdirSync(folder) : [])
    .map((name) => pattern.exec(name))
    .filter(Boolean)
    .map(([name, hour, minute, second, partial]) => ({
      file: join(folder, name),
      ms: Date.parse(`${hour}:${minute}:${second}`),
      isPartial: Boolean(partial),
    }))
    .sort((a, b) => b.ms - a.ms);
};

/** Of backups listed newest first, those that are not the last of a recent hour, day, week or month. */
export const surplusOf = (backups) => {
  const kept = KEPT.flatMap(({ everyMs, count }) => {
    const periods = backups.map(({ ms }) => Math.floor(ms / everyMs));
    return backups.filter((_, index) => periods[index] !== periods[index - 1]).slice(0, count);
  });
  return backups.filter((backup) => !kept.includes(backup));
};
