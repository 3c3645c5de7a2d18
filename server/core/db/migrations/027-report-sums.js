import { sql } from 'kysely';
import { inKeyOrder } from '../dialect.js';

const statements = (db) => [
  // The ledger added up over `span` days from `first_day`, which counts from 1970. A job fills it: see features/reports.
  `create table report_sums (
     store_id text not null, topic text not null, span integer not null, first_day integer not null,
     name text not null, detail text not null, entries bigint not null, quantity_milli bigint not null,
     amount_minor bigint not null, tax_minor bigint not null,
     primary key (store_id, topic, span, first_day, name, detail)) ${inKeyOrder(db)}`,
  // The last ledger entry that a store's sums hold.
  `create table report_marks (store_id text primary key, seq bigint not null)`,
];

export const up = async (db) => {
  for (const statement of statements(db)) await sql.raw(statement).execute(db);
};
