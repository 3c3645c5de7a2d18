import { DAY_MS } from '../../../rules/index.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { selectCounters } from '../../core/feed/counters.js';
import { noteLostEpoch } from '../../core/feed/restores.js';
import { carryBalancesOver, readBalanceTables } from '../balances/carryOver.js';
import { eraseCovered } from '../receipts/erase.js';
import { announceStore } from '../../company/stores/stores.js';
import { listStores } from '../../core/db/stores.js';
import { writeStores } from '../../core/db/writeStore.js';

/** Accounts and access stay as they are today, so that a restore neither lets someone back in nor shuts them out. */
const ACCESS_TABLES = [
  'users',
  'grants',
  'pin_keys',
  'tokens',
  'devices',
  'known_devices',
  'device_secrets',
  'device_users',
  'pin_failures',
  'partner_tokens',
];

const readAll = (db, table) => db.selectFrom(table).selectAll().execute();

const readEpochs = async (db) => [
  ...(await selectCounters(db).select('seq as last_seq').execute()),
  ...(await readAll(db, 'closed_epochs')),
];

/** What no device can send again, read from the database that a backup of `madeAt` is about to replace. */
export const readCarried = async (db, madeAt) => {
  const access = {};
  for (const table of ACCESS_TABLES) access[table] = await readAll(db, table);
  const invoices = await db.selectFrom('invoices').selectAll().orderBy('seq').execute();
  // Files are large. An issue date is a store's own, and so within a day of UTC.
  const isRecent = ({ document }) =>
    Date.parse(JSON.parse(document).issueDate) > new Date(madeAt) - 2 * DAY_MS;
  const numbers = invoices.filter(isRecent).map(({ number }) => number);
  return {
    access,
    balances: await readBalanceTables(db),
    invoices,
    invoiceFiles: await selectByKeys(db.selectFrom('invoice_files').selectAll(), 'number', numbers),
    erasures: await readAll(db, 'erasures'),
    epochs: await readEpochs(db),
  };
};

/** Gives the store the rows that it lacks, at new places in its feed. */
const addMissing = async (write, table, key, rows, fields) => {
  const ofStore = selectInStore(write.trx, table, write.store.id).select(key);
  const known = new Set((await ofStore.execute()).map((row) => row[key]));
  const missing = rows.filter((row) => row.store_id === write.store.id && !known.has(row[key]));
  const placed = missing.map((row) => ({ ...row, ...fields, seq: write.nextSeq() }));
  await insertRows(write.trx, table, placed, { skipDuplicates: true });
  return missing.length;
};

/** Writes what `readCarried` gave into the restored database. Gives how many `{ invoices, erasures }` it lacked. */
export const carryOver = async (services, { access, balances, invoices, invoiceFiles, erasures, epochs }) => {
  const storeIds = (await listStores(services.db)).map(({ id }) => id);
  const kept = new Map((await readEpochs(services.db)).map((row) => [row.epoch, row.last_seq]));
  await carryBalancesOver(services, balances);
  return writeStores(services, storeIds, async (writes, trx) => {
    for (const [table, rows] of Object.entries(access)) {
      await trx.deleteFrom(table).execute();
      await insertRows(trx, table, rows);
    }
    const counts = { invoices: 0, erasures: 0 };
    for (const write of writes) {
      await announceStore(write);
      counts.invoices += await addMissing(write, 'invoices', 'number', invoices, { epoch: write.epoch });
      counts.erasures += await addMissing(write, 'erasures', 'salt', erasures);
    }
    await insertRows(trx, 'invoice_files', invoiceFiles, { skipDuplicates: true });
    await eraseCovered(trx, erasures);
    // Devices will show cursors from these, which must not pass for a second restore.
    for (const { epoch, last_seq: lastSeq } of epochs) {
      if (!(kept.get(epoch) >= lastSeq)) await noteLostEpoch(trx, epoch);
    }
    return counts;
  });
};
