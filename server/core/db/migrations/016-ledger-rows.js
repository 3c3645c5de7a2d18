import { sql } from 'kysely';
import { ledgerRows } from '../../../../rules/index.js';
import { insertRows } from '../bulk.js';
import { inKeyOrder, isPostgres, makeAppendOnly } from '../dialect.js';

const PAGE_ROWS = 2000;
const TENDERS = ['card', 'cash', 'voucher'];
const OF_ENTRY = 'store_id text not null, business_day text not null, entry_id text not null';
const LINE_COLUMNS = 'place kind product_id category quantity_milli rate net_minor tax_minor discount_minor';

const before = (db) => [
  // Both are keyed by day, so that a report reads one stretch of each. Amounts are signed, as in the ledger.
  `create table ledger_lines (
     ${OF_ENTRY}, place integer not null, kind text not null, product_id text, category text,
     quantity_milli bigint not null, rate text, net_minor bigint not null, tax_minor bigint not null,
     discount_minor bigint not null, primary key (store_id, business_day, entry_id, place)) ${inKeyOrder(db)}`,
  `create table ledger_tenders (
     ${OF_ENTRY}, method text not null, amount_minor bigint not null,
     primary key (store_id, business_day, entry_id, method)) ${inKeyOrder(db)}`,
  `alter table ledger add column customer_id text`,
  `alter table ledger add column refunded_twice_minor bigint not null default 0`,
  `alter table ledger_days add column refunded_twice_minor bigint not null default 0`,
  // JSON: the day's minor units by tender.
  `alter table ledger_days add column tenders text not null default '{}'`,
  `alter table chain_links add column version integer not null default 1`,
  `update ledger_days set tenders = '{' || ${TENDERS.map((name) => `'"${name}":' || ${name}_minor`).join(" || ',' || ")} || '}'`,
  ...(isPostgres(db)
    ? ['drop trigger if exists ledger_append_only on ledger']
    : ['update', 'delete'].map((verb) => `drop trigger if exists ledger_no_${verb}`)),
];

const ofDay = (figure, table) => `(select coalesce(sum(${figure}), 0) from ${table} as part
  where part.store_id = ledger_days.store_id and part.business_day = ledger_days.business_day)`;

const AFTER = [
  ...['ledger', 'ledger_days'].flatMap((table) =>
    TENDERS.map((name) => `alter table ${table} drop column ${name}_minor`),
  ),
  `create index ledger_customer on ledger (customer_id, business_day, created_at) where customer_id is not null`,
  `update ledger_days set refunded_twice_minor = ${ofDay('refunded_twice_minor', 'ledger')},
     tax_minor = ${ofDay('tax_minor', 'ledger_lines')}`,
  `update ledger_days set total_minor = total_minor + refunded_twice_minor`,
];

const recordOf = (row) => JSON.parse(row.completed ?? row.record);

/** The sale of a refund, and then the refunds that came before it. */
const rowsBefore = async (db, row) => {
  const ledger = db.selectFrom('ledger').selectAll();
  const refunds = ledger.where('sale_id', '=', row.sale_id).where('kind', '<>', sql.lit('sale'));
  return [
    await ledger.where('id', '=', row.sale_id).executeTakeFirst(),
    ...(await refunds.where('seq', '<', row.seq).orderBy('seq').execute()),
  ];
};

const derive = (store, row, [sale, ...earlier]) => {
  try {
    return ledgerRows(store, row.kind, recordOf(row), {
      sale: sale && recordOf(sale),
      earlier: earlier.map((each) => ({ kind: each.kind, record: recordOf(each) })),
    });
  } catch {
    // A damaged record must not stop the upgrade. It gets no rows, and `verify` names it.
    return { columns: {}, lines: [], tenders: [] };
  }
};

const fillPage = async (db, store, rows) => {
  const [lineRows, tenderRows] = [[], []];
  for (const row of rows) {
    const { columns, lines, tenders } = derive(
      store,
      row,
      row.kind === 'sale' ? [] : await rowsBefore(db, row),
    );
    const key = { store_id: store.id, business_day: row.business_day, entry_id: row.id };
    for (const line of lines)
      lineRows.push({
        ...key,
        ...Object.fromEntries(LINE_COLUMNS.split(' ').map((name) => [name, line[name]])),
      });
    for (const { method, amount_minor: amount } of tenders)
      tenderRows.push({ ...key, method, amount_minor: amount });
    const { customer_id: customer, refunded_twice_minor: twice } = columns;
    if (customer || twice)
      await db
        .updateTable('ledger')
        .set({ customer_id: customer, refunded_twice_minor: twice })
        .where('id', '=', row.id)
        .execute();
  }
  await insertRows(db, 'ledger_lines', lineRows);
  await insertRows(db, 'ledger_tenders', tenderRows);
};

export const up = async (db) => {
  for (const statement of before(db)) await sql.raw(statement).execute(db);
  for (const { id, record } of await db.selectFrom('stores').select(['id', 'record']).execute()) {
    const page = db
      .selectFrom('ledger')
      .selectAll()
      .where('store_id', '=', id)
      .orderBy('seq')
      .limit(PAGE_ROWS);
    for (let rows = await page.execute(); rows.length > 0;) {
      await fillPage(db, JSON.parse(record), rows);
      rows = await page.where('seq', '>', rows.at(-1).seq).execute();
    }
  }
  for (const statement of AFTER) await sql.raw(statement).execute(db);
  for (const table of ['ledger', 'ledger_lines', 'ledger_tenders']) await makeAppendOnly(db, table);
};
