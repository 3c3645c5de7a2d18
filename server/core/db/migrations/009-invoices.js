import { sql } from 'kysely';
import { makeAppendOnly } from '../dialect.js';

const STATEMENTS = [
  // Invoices and credit notes. entry_id is the ledger entry that the document stands for.
  `create table invoices (
     number text primary key, store_id text not null, epoch text not null, seq bigint not null,
     series text not null, place bigint not null, sale_id text not null, entry_id text not null unique,
     document text not null, unique (series, place))`,
  `create index invoices_feed on invoices (store_id, seq)`,
  `create index invoices_sale on invoices (sale_id)`,

  // A file is kept from its first download on, so that no later release can change it.
  `create table invoice_files (
     number text not null, format text not null, base64 text not null, primary key (number, format))`,

  `create table partner_tokens (
     name text primary key, hash text not null unique, store_ids text not null, created_at text not null)`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await makeAppendOnly(db, 'invoices');
  await makeAppendOnly(db, 'invoice_files');
};
