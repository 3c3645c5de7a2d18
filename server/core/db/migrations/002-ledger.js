import { sql } from 'kysely';
import { inKeyOrder, makeAppendOnly } from '../dialect.js';

const statements = (db) => [
  // record is the payload as it was sent and sealed. completed is set where the server had to fill in fields.
  // Amounts are signed: a cancellation or a return is negative. A sale's sale_id is its own id.
  `create table ledger (
     id text primary key, kind text not null, store_id text not null, seq bigint not null, sale_id text not null,
     device_id text, till_session_id text, number text, cashier_id text not null, sender_id text not null,
     created_at text not null, business_day text not null, hour integer not null,
     total_minor bigint not null, cash_minor bigint not null, card_minor bigint not null,
     voucher_minor bigint not null, rounding_minor bigint not null, record text not null, completed text)`,
  `create index ledger_day on ledger (store_id, business_day, created_at)`,
  `create index ledger_feed on ledger (store_id, seq)`,
  `create index ledger_refunds on ledger (sale_id) where kind <> 'sale'`,

  // The hash is part of the key, so that both sides of a fork are kept.
  `create table seals (
     store_id text not null, device_id text not null, seq integer not null, hash text not null,
     previous text not null, entity_type text not null, entity_id text not null,
     primary key (store_id, device_id, seq, hash)) ${inKeyOrder(db)}`,
];

export const up = async (db) => {
  for (const statement of statements(db)) await sql.raw(statement).execute(db);
  await makeAppendOnly(db, 'ledger');
  await makeAppendOnly(db, 'seals');
};
