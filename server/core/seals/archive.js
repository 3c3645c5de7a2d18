import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import { businessDay } from '../../../rules/index.js';
import { recordAudit } from '../audit/record.js';
import { readSnapshot } from '../db/dialect.js';
import { writeStore } from '../db/writeStore.js';
import { readHead } from '../ledger/chain.js';
import { readTotals, SPANS } from '../ledger/totals.js';
import { verifyStore } from './verify.js';
import { walkChain } from './walk.js';

/** Writes the chunks to a new read-only file, and gives its line for SHA256SUMS. */
const writeSummed = async (folder, name, chunks) => {
  const digest = createHash('sha256');
  async function* summed() {
    for await (const chunk of chunks) {
      digest.update(chunk);
      yield chunk;
    }
  }
  await pipeline(summed, createWriteStream(join(folder, name), { flags: 'wx', mode: 0o444 }));
  return { name, sha256: digest.digest('hex') };
};

async function* recordLines(services, store, { from, to }, counts) {
  for await (const page of walkChain(services, store.id)) {
    for (const { link, sent, row } of page.filter((stored) => stored.sent)) {
      const day = row?.business_day ?? businessDay(store, sent.createdAt);
      if (day < from || day > to) continue;
      const type = link.entity_type;
      counts[type] = (counts[type] ?? 0) + 1;
      const completed = row?.completed ? JSON.parse(row.completed) : undefined;
      yield `${JSON.stringify({ place: link.place, type, businessDay: day, record: sent, completed })}\n`;
    }
  }
}

export const totalsCsv = (totals) => `${Papa.unparse(totals, { newline: '\n' })}\n`;

const writeFiles = async (services, store, { from, to, folder }) => {
  const { db, clock } = services;
  const counts = {};
  const totals = [];
  for (const by of Object.keys(SPANS)) totals.push(...(await readTotals(services, store, { by, from, to })));
  const { place, hash } = await readHead(db, store.id);
  const problems = await verifyStore(services, store);
  const files = [
    await writeSummed(folder, 'records.jsonl', recordLines(services, store, { from, to }, counts)),
    await writeSummed(folder, 'totals.csv', [totalsCsv(totals)]),
  ];
  const { id, name, address, siret, taxId, currency, timeZone, dayStart } = store;
  const manifest = {
    format: 'warehouse-pos-archive/1',
    store: { id, name, address, siret, taxId, currency, timeZone, dayStart },
    from,
    to,
    createdAt: new Date(clock.now()).toISOString(),
    counts,
    chainHead: { place, hash },
    problems,
  };
  files.push(await writeSummed(folder, 'manifest.json', [`${JSON.stringify(manifest, null, 2)}\n`]));
  const sums = await writeSummed(
    folder,
    'SHA256SUMS',
    files.map((file) => `${file.sha256}  ${file.name}\n`),
  );
  return { ...manifest, fingerprint: sums.sha256 };
};

/**
 * Writes a store's records of the business days `from` to `to` into a new folder, and gives its manifest. The
 * `fingerprint` covers every file, and goes into the activity log, so that a rewritten archive can be told.
 */
export const writeArchive = async (services, store, { from, to, folder }) => {
  await mkdir(dirname(folder), { recursive: true });
  await mkdir(folder);
  const archive = await readSnapshot(services.db, (db) =>
    writeFiles({ ...services, db }, store, { from, to, folder }),
  );
  await writeStore(services, store.id, (write) =>
    recordAudit(write, {
      action: 'archive.written',
      entityType: 'store',
      entityId: store.id,
      details: { from, to, fingerprint: archive.fingerprint },
    }),
  );
  return archive;
};
