import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { adjustmentsOf, fitText, LIMITS, minorInStore, sum } from '../../../rules/index.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { listStores } from '../../core/db/stores.js';
import { recordOf, selectEntries } from '../../core/ledger/entries.js';
import { dayNumber, FIGURES, SPANS } from './sums.js';

// A till's request waits for one page at most.
const PAGE_ENTRIES = 250;
// Nobody waits for the job, so it leaves about half of the time to the tills.
const JOB_PAUSE_MS = 40;

// PostgreSQL bounds a key's size, and the first release set no limit to another system's `category`.
const categoryOf = ({ category }) => fitText(category ?? '', LIMITS.nameLength);

const KEY = ['store_id', 'topic', 'span', 'first_day', 'name', 'detail'];

const entriesAfter = (db, store, seq) =>
  selectInStore(db, 'ledger', store.id)
    .select(['id', 'seq', 'kind', 'business_day', 'hour', 'cashier_id'])
    .select(['total_minor', 'rounding_minor', 'refunded_twice_minor'])
    .where('seq', '>', seq)
    .orderBy('seq');

// A cross join makes SQLite start from the ledger's few new entries.
const partsOf = async (db, store, entries, table) =>
  (
    await sql`select part.* from ledger cross join ${sql.table(table)} as part
      where ledger.store_id = ${store.id} and ledger.seq between ${entries[0].seq} and ${entries.at(-1).seq}
        and part.store_id = ledger.store_id and part.business_day = ledger.business_day
        and part.entry_id = ledger.id`.execute(db)
  ).rows;

const manualParts = (line) => {
  try {
    return adjustmentsOf(line).filter(({ kind }) => kind === 'manual');
  } catch {
    // The first release stored another system's own `adjustments`, whatever they held.
    return [{ amount: line.lineDiscount }];
  }
};

/** What the cashier took off a sale. Promotions, markdown keys and customers' prices are the store's doing. */
const manualDiscount = (store, sale) => {
  const manual = sale.lines.flatMap(manualParts);
  return minorInStore(store, sale, sum(manual.map(({ amount }) => amount)).plus(sale.cartDiscount ?? 0));
};

/** All that ledger entries add to the sums, as `[business day, topic, name, detail, amount, tax?, quantity?]`. */
const sharesOf = async (db, store, entries) => {
  const shares = [];
  for (const { business_day: day, kind, hour, cashier_id: cashier, ...entry } of entries) {
    const { total_minor: booked, rounding_minor: rounding, refunded_twice_minor: twice } = entry;
    shares.push([day, 'hour', String(hour), kind, booked + twice], [day, 'cashier', cashier, kind, booked]);
    if (rounding) shares.push([day, 'gap', 'rounding', '', rounding]);
    if (twice) shares.push([day, 'gap', 'twice', '', twice]);
  }
  for (const tender of await partsOf(db, store, entries, 'ledger_tenders'))
    shares.push([tender.business_day, 'tender', tender.method, '', tender.amount_minor]);

  const discounted = [];
  for (const line of await partsOf(db, store, entries, 'ledger_lines')) {
    const { business_day: day, rate, net_minor: net, tax_minor: tax, quantity_milli: quantity } = line;
    if (line.discount_minor > 0) discounted.push(line.entry_id);
    if (rate === null) shares.push([day, 'apart', line.kind, '', net + tax]);
    else
      shares.push(
        [day, 'rate', rate, '', net, tax],
        [day, 'product', line.product_id ?? '', categoryOf(line), net, tax, quantity],
      );
  }
  for (const row of await selectByKeys(selectEntries(db).select('cashier_id'), 'id', discounted)) {
    const discount = row.kind === 'sale' ? manualDiscount(store, recordOf(row)) : 0;
    if (discount) shares.push([row.business_day, 'cashier', row.cashier_id, 'discount', discount]);
  }
  return shares;
};

const toRows = (store, shares) => {
  const rows = new Map();
  for (const [day, topic, name, detail, amount, tax = 0, quantity = 0] of shares) {
    const number = dayNumber(day);
    for (const span of SPANS) {
      const first = Math.floor(number / span) * span;
      const key = `${topic} ${span} ${first} ${name}\0${detail}`;
      let row = rows.get(key);
      if (!row) {
        row = {
          store_id: store.id,
          topic,
          span,
          first_day: first,
          name,
          detail,
          entries: 0,
          quantity_milli: 0,
          amount_minor: 0,
          tax_minor: 0,
        };
        rows.set(key, row);
      }
      row.entries += 1;
      row.quantity_milli += quantity;
      row.amount_minor += amount;
      row.tax_minor += tax;
    }
  }
  return [...rows.values()];
};

const addPage = async (trx, store) => {
  // Writing the mark locks it, so two processes never add the same entries.
  const { rows } = await sql`insert into report_marks (store_id, seq) values (${store.id}, 0)
    on conflict (store_id) do update set seq = report_marks.seq returning seq`.execute(trx);
  const entries = await entriesAfter(trx, store, rows[0].seq).limit(PAGE_ENTRIES).execute();
  if (entries.length === 0) return;
  const sums = toRows(store, await sharesOf(trx, store, entries));
  await insertRows(trx, 'report_sums', sums, { replaceOn: KEY, adding: FIGURES });
  await sql`update report_marks set seq = ${entries.at(-1).seq} where store_id = ${store.id}`.execute(trx);
};

const highestSeq = async (db, table, store) =>
  (await selectInStore(db, table, store.id).select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst())
    ?.seq ?? 0;

/**
 * Adds to a store's sums the ledger entries that they lack. Entries are never edited and commit in the order of
 * their `seq`, so one mark tells which those are. Storing a sale therefore does no work for the reports.
 */
export const catchUp = async ({ db, signal }, store, pauseMs = 0) => {
  const last = await highestSeq(db, 'ledger', store);
  while (!signal.aborted && (await highestSeq(db, 'report_marks', store)) < last) {
    await db.transaction().execute((trx) => addPage(trx, store));
    await sleep(pauseMs);
  }
};

export const catchUpAll = async (services) => {
  for (const store of await listStores(services.db)) await catchUp(services, store, JOB_PAUSE_MS);
};
