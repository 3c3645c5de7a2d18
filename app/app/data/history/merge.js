import { Refusal } from '../../../../rules/index.js';
import { saveUnpaidCards } from '../cards/corrections.js';
import { storeEntries } from '../ledger/storeEntry.js';
import { addDays, today } from './periods.js';

/** With no dates chosen, other tills are fetched this far back. A year of a large store would fill a phone. */
export const MERGED_DAYS = 35;

const ledgerUrl = (store) => `/stores/${encodeURIComponent(store.id)}/ledger`;

const mergeDay = async (data, store, { day, after, signal }) => {
  const page = await data.api({ url: `${ledgerUrl(store)}/days/${day}`, params: { after }, signal });
  await data.db.transaction(async (tx) => {
    await storeEntries(tx, store, page.entries);
    await tx.run('INSERT OR REPLACE INTO history_merged_days VALUES (?, ?, ?)', [store.id, day, page.seq]);
  });
  if (page.hasMore) await mergeDay(data, store, { day, after: page.seq, signal });
};

/**
 * Brings in what the store's other tills did on those days, newest day first. It only ever adds entries, and asks
 * only for days that changed. Throws a Refusal when the server can't be reached.
 */
export const mergeOtherTills = async (data, { from, to }, signal) => {
  const store = data.store();
  const params = { from: from ?? addDays(today(data), -MERGED_DAYS), to };
  const { days, unpaidCards } = await data.api({ url: `${ledgerUrl(store)}/days`, params, signal });
  await data.db.transaction((tx) => saveUnpaidCards(tx, store.id, unpaidCards));
  const marks = await data.db.all(
    'SELECT day, seq FROM history_merged_days WHERE store_id = ? AND day >= ?',
    [store.id, params.from],
  );
  const merged = new Map(marks.map(({ day, seq }) => [day, seq]));
  for (const { day, seq } of days) {
    const after = merged.get(day) ?? 0;
    if (seq > after) await mergeDay(data, store, { day, after, signal });
  }
};

// A customer is waiting: past this, the till goes by what it knows, as it does offline.
const PATIENCE_MS = 3000;

/** Brings in one sale, by `saleId`, receipt `number` or `voucher`, with all that any till did to it. False if the server is out of reach. */
export const refreshSale = async (data, params) => {
  if (!data.sync.state.getState().online) return false;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  try {
    const store = data.store();
    const { entries } = await data.api({ url: `${ledgerUrl(store)}/sale`, params, signal: patience.signal });
    await data.db.transaction((tx) => storeEntries(tx, store, entries));
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  } finally {
    clearTimeout(timer);
  }
};
