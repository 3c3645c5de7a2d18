import { CHAIN_START, sealHash } from '../../../rules/index.js';
import { selectInStore } from '../db/bulk.js';
import { readSnapshot } from '../db/dialect.js';
import { nativeSha256 } from '../digest.js';
import { PART_TABLES } from '../ledger/entries.js';
import { listStores } from '../db/stores.js';
import { linkHash, readHead } from '../ledger/chain.js';
import { agreesWithRecord, withParts } from './derived.js';
import { resolvedSeals } from './resolved.js';
import { byDay, countEntry, DAY_FIGURES, storedDays } from '../ledger/totals.js';
import { pagesOf, walkChain, withRecords } from './walk.js';

// The first says where to look. A long list would only bury it.
const MOST_PROBLEMS = 20;

const nameOf = ({ entity_type: type, entity_id: id }, sent) =>
  `${type} ${id}${sent?.number ? ` (number ${sent.number})` : ''}`;

const countOf = (count) => (count === 1 ? '1 record' : `${count} records`);

/** What the server received is still there, unchanged and in order. Adds up the `tally` on the way. */
async function* checkArrivals(services, store, tally) {
  let last = { place: 0, hash: CHAIN_START.hash };
  for await (const page of walkChain(services, store.id)) {
    for (const stored of await withParts(services.db, store.id, page)) {
      const { link, sent, text, row } = stored;
      const gap = link.place - last.place - 1;
      if (gap > 0) yield `${countOf(gap)} received just before ${nameOf(link, sent)}: removed`;
      if (!row && !text) yield `${nameOf(link)} was removed`;
      else if (gap === 0 && linkHash(last.hash, link, stored) !== link.hash) {
        yield `${nameOf(link, sent)} was altered`;
      } else if (row && !(await agreesWithRecord(services.db, store, stored))) {
        yield `${nameOf(link, sent)} was altered: its rows no longer agree with its record`;
      } else if (row) countEntry(tally.days, stored);
      if (row) tally.entries += 1;
      for (const part of Object.keys(PART_TABLES)) tally[part] += stored[part]?.length ?? 0;
      if (sent?.seal && sent.deviceId) tally.sealed += 1;
      last = link;
    }
  }
  const head = await readHead(services.db, store.id);
  if (head.place > last.place) {
    yield `the last ${countOf(head.place - last.place)} received, ending with ${nameOf(head)}: removed`;
  } else if (head.hash !== last.hash) yield 'the head of the chain was altered';
}

async function* checkIntruders({ db }, store, tally) {
  const ledger = selectInStore(db, 'ledger', store.id);
  const { count } = await ledger.select(db.fn.countAll().as('count')).executeTakeFirst();
  if (count <= tally.entries) return;
  const chained = selectInStore(db, 'chain_links', store.id).select('entity_id');
  const rows = await ledger
    .select(['kind', 'id'])
    .except(chained.clearSelect().select(['entity_type', 'entity_id']))
    .execute();
  for (const { kind, id } of rows) yield `${kind} ${id} is in the ledger but not in the chain`;
}

async function* checkStrayRows({ db }, store, tally) {
  for (const [part, table] of Object.entries(PART_TABLES)) {
    const rows = selectInStore(db, table, store.id);
    const { count } = await rows.select(db.fn.countAll().as('count')).executeTakeFirst();
    if (count > tally[part]) yield `${table} has rows that belong to no record: ${count - tally[part]}`;
  }
}

/** The last of the resolved records that lead on from `last` towards `seal`, or `last` itself. */
const skipResolved = (resolved, last, seal) => {
  const next =
    seal.seq > last.seq + 1 &&
    resolved.find(
      (each) => each.device_id === seal.device_id && each.seq === last.seq + 1 && each.previous === last.hash,
    );
  return next ? skipResolved(resolved, next, seal) : last;
};

/** Each device's records follow one another from its first, and are as it sealed them. */
async function* checkDevices(services, store, tally) {
  const seals = selectInStore(services.db, 'seals', store.id).selectAll();
  const resolved = await resolvedSeals(services.db, store.id);
  let last = null;
  let count = 0;
  for await (const page of pagesOf(seals, ['device_id', 'seq', 'hash'])) {
    for (const { link: seal, sent } of await withRecords(services, store.id, page)) {
      if (seal.device_id !== last?.device_id) last = CHAIN_START;
      last = skipResolved(resolved, last, seal);
      const name = `${nameOf(seal, sent)}, record ${seal.seq} of device ${seal.device_id}`;
      if (seal.seq > last.seq + 1)
        yield `record ${last.seq + 1} of device ${seal.device_id} is missing, before ${nameOf(seal, sent)}`;
      else if (seal.seq === last.seq) yield `${name}, has the same place as ${nameOf(last)}`;
      else if (seal.previous !== last.hash) yield `${name}, does not follow from the one before`;
      if (!sent) yield `${name}, is gone`;
      else if (!sent.seal || sealHash(seal.entity_type, sent, nativeSha256) !== seal.hash) {
        yield `${name}, is not as it was sealed`;
      }
      last = seal;
      count += 1;
    }
  }
  if (count < tally.sealed) yield `the seal of ${countOf(tally.sealed - count)} was removed`;
}

async function* checkTotals({ db }, store, tally) {
  const kept = byDay(await storedDays(db, store.id).execute());
  for (const day of [...new Set([...kept.keys(), ...tally.days.keys()])].sort()) {
    const both = [kept, tally.days].map((days) => ({ ...days.get(day), ...days.get(day)?.tenders }));
    const [stored, counted] = both.map((figures) => (figure) => figures[figure] ?? 0);
    const methods = both.flatMap(({ tenders }) => Object.keys(tenders ?? {}));
    const figure = [...DAY_FIGURES, ...methods].find((name) => stored(name) !== counted(name));
    if (figure)
      yield `the totals of ${day} hold ${figure} ${stored(figure)}, but its sound entries make ${counted(figure)}`;
  }
}

/** Sentences about what was altered, removed or is missing in a store, earliest first. It holds one page at a time. */
export const verifyStore = async (services, store) => {
  const tally = { days: new Map(), entries: 0, lines: 0, tenders: 0, sealed: 0 };
  const problems = [];
  for (const check of [checkArrivals, checkIntruders, checkDevices, checkStrayRows, checkTotals]) {
    for await (const problem of check(services, store, tally)) {
      if (problems.push(`Store ${store.id}: ${problem}`) === MOST_PROBLEMS) return problems;
    }
  }
  return problems;
};

/** Reads one moment of the database, so that it can run while tills are syncing. */
export const verifySeals = (services) =>
  readSnapshot(services.db, async (db) => {
    const problems = [];
    for (const store of await listStores(db))
      problems.push(...(await verifyStore({ ...services, db }, store)));
    return problems;
  });
