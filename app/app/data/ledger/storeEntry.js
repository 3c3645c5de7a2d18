import { ledgerColumns } from '../../../../rules/index.js';
import { IN_LIST, insertRows } from '../db/bulk.js';
import { indexEntries } from './indexEntries.js';

const toRow = (store, { kind, record }) => ({
  ...ledgerColumns(store, kind, record),
  record: JSON.stringify(record),
});

/** Stores ledger entries (`{ kind, record }`), this till's or another's. One that is here already is left as it is. */
export const storeEntries = async (tx, store, entries) => {
  const byId = new Map(entries.map((entry) => [entry.record.id, entry]));
  const known = await tx.all(`SELECT id FROM ledger WHERE id ${IN_LIST}`, [JSON.stringify([...byId.keys()])]);
  for (const { id } of known) byId.delete(id);
  if (byId.size === 0) return;
  const fresh = [...byId.values()];
  const rows = fresh.map((entry) => toRow(store, entry));
  await insertRows(tx, 'ledger', Object.keys(rows[0]), rows.map(Object.values));
  await indexEntries(tx, store, fresh);
  tx.touch('ledger');
};

export const storeEntry = (tx, store, kind, record) => storeEntries(tx, store, [{ kind, record }]);
