import { mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

const writeToDisk = async (path, content, flags) => {
  const file = await open(path, flags);
  try {
    await file.writeFile(content);
    await file.sync();
  } finally {
    await file.close();
  }
};

// A line that a crash cut short names no file, and the next line starts afresh.
const readIndex = (text) =>
  text.split('\n').flatMap((line) => (line.endsWith('"]') ? [JSON.parse(line)] : []));

/**
 * Puts numbered files in `out/`, each whole and once. A file is written in `work/`, listed in the index, and only then
 * renamed, so after a crash the index tells whether to finish it or drop it. The index is in the folder and not in the
 * database, since the ERP takes the files away and a restored database posts everything again.
 */
export const openOutgoing = (folder) => {
  const [out, work] = [join(folder, 'out'), join(folder, 'work')];
  const index = join(work, 'sent.jsonl');
  let known = { size: -1 };

  const readSent = async () => {
    // A folder that is missing may be a share that isn't mounted, and must not be made anew with an empty index.
    await stat(folder);
    for (const each of [out, work]) await mkdir(each, { recursive: true });
    await writeToDisk(index, '', 'a');
    const { size } = await stat(index);
    if (size !== known.size) known = { size, sent: new Map(readIndex(await readFile(index, 'utf8'))) };
    return known.sent;
  };

  const finishInterrupted = async (sent) => {
    for (const name of (await readdir(work)).filter((each) => /^\d/.test(each))) {
      if ([...sent.values()].includes(name)) await rename(join(work, name), join(out, name));
      else await rm(join(work, name));
    }
  };

  return {
    async sendOnce({ store, reference }, { name, content }) {
      const sent = await readSent();
      await finishInterrupted(sent);
      const key = `${store.id}/${reference}/${name}`;
      if (sent.has(key)) return;
      const numbered = `${String(sent.size + 1).padStart(8, '0')}-${store.id}-${name}`;
      const line = `\n${JSON.stringify([key, numbered])}`;
      await writeToDisk(join(work, numbered), content, 'w');
      await writeToDisk(index, line, 'a');
      known = { size: known.size + Buffer.byteLength(line), sent: sent.set(key, numbered) };
      await rename(join(work, numbered), join(out, numbered));
    },
  };
};
