import { sql } from 'kysely';
import { writeStores } from '../db/writeStore.js';
import { COMPANY } from './counters.js';

const openByTransaction = new WeakMap();

/**
 * Changes rows that belong to the company, inside a store's `write`. `change` gets `{ services, trx, now, epoch,
 * nextSeq, afterCommit }`, and holds the company's lock from here until the transaction ends. A transaction takes all
 * its stores' locks first, so this one always comes last, and no two writers can wait for each other.
 */
export const inCompany = async ({ services, trx, now, afterCommit }, change) => {
  if (openByTransaction.has(trx)) return change(openByTransaction.get(trx));
  // Locked and read anew each time: a part of the transaction that failed has given up the lock and its positions.
  const { rows } = await sql`update company set seq = seq returning epoch, seq`.execute(trx);
  let [{ seq }] = rows;
  const write = { services, trx, now, afterCommit, epoch: rows[0].epoch, nextSeq: () => (seq += 1) };
  openByTransaction.set(trx, write);
  try {
    const value = await change(write);
    await sql`update company set seq = ${seq}`.execute(trx);
    afterCommit(() => services.feedWatch.announce(COMPANY, seq));
    return value;
  } finally {
    openByTransaction.delete(trx);
  }
};

/** `inCompany` in a transaction of its own, for a change that touches no store. */
export const writeCompany = async (services, change) => {
  const callbacks = [];
  const afterCommit = (callback) => callbacks.push(callback);
  const value = await writeStores(services, [], (_, trx) =>
    inCompany({ services, trx, now: new Date(services.clock.now()).toISOString(), afterCommit }, change),
  );
  for (const callback of callbacks) callback();
  return value;
};
