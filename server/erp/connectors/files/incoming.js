import { mkdir, readdir, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '../../../../rules/index.js';
import { flag } from '../../../core/audit/record.js';
import { importFile } from '../../../features/import/importFile.js';

// In this order, since a delivery may name a product that came with it.
const KINDS = ['catalog', 'customers', 'deliveries', 'pick-orders'];

// What programs call a file that they are still writing, or their lock on it.
const UNFINISHED = /^[.~]|\.(tmp|part|filepart|crdownload)$/i;

const filesIn = async (folder) => {
  await mkdir(folder, { recursive: true });
  const names = (await readdir(folder)).filter((name) => !UNFINISHED.test(name));
  const found = await Promise.all(
    names.map(async (name) => ({ name, stats: await stat(join(folder, name)) })),
  );
  return found.filter(({ stats }) => stats.isFile()).sort((a, b) => a.stats.mtimeMs - b.stats.mtimeMs);
};

/** Gives the connector's `pull`, which imports what is in `in/STORE/KIND/` and moves it to `done/` or `refused/`. */
export const watchIncoming = (folder, options) => {
  let lastSeen = new Set();

  const setAside = async ({ services }, outcome, { store, kind, name, path }, report) => {
    const place = join(folder, outcome, store.id, kind);
    const target = join(place, `${new Date(services.clock.now()).toISOString().replaceAll(':', '')}-${name}`);
    await mkdir(place, { recursive: true });
    await writeFile(`${target}.txt`, `${report}\n`);
    await rename(path, target);
  };

  const take = async (link, file) => {
    const { store, kind, name, path } = file;
    try {
      const report = await importFile(link.services, kind, path, { ...options, store: store.id });
      await setAside(link, 'done', file, report.join('\n'));
    } catch (error) {
      // A busy or failing database is no fault of the file, which is then tried again.
      if (!(error instanceof Refusal) || error.details.status >= 500) throw error;
      await link.change(store.id, (write) =>
        flag(write, { code: 'file_refused', entityType: 'store', entityId: store.id, details: { name } }),
      );
      await setAside(link, 'refused', file, error.message);
    }
  };

  return async (link, stores) => {
    await stat(folder);
    const before = lastSeen;
    const settled = [];
    lastSeen = new Set();
    for (const store of stores) {
      const files = [];
      for (const kind of KINDS) {
        const place = join(folder, 'in', store.id, kind);
        for (const { name, stats } of await filesIn(place)) {
          const path = join(place, name);
          files.push({ store, kind, name, path, look: `${path} ${stats.size} ${stats.mtimeMs}` });
        }
      }
      for (const { look } of files) lastSeen.add(look);
      // A file that changed since the last look may be half copied, and those behind it may need it.
      const changing = files.findIndex(({ look }) => !before.has(look));
      settled.push(...(changing < 0 ? files : files.slice(0, changing)));
    }
    for (const file of settled) {
      await link.assertHeld();
      await take(link, file);
    }
  };
};
