import { sql } from 'kysely';

const STATEMENTS = [
  `create table terminals (
     store_id text not null, id text not null, protocol text not null, host text, port integer,
     primary key (store_id, id), unique (host, port))`,

  // status is what the terminal said: running, approved, declined or unknown. slip_status is a manager's reading.
  // claimed_by is the sale that holds a debit, or the refund request of a cart that gave it up.
  `create table card_transactions (
     id text primary key, store_id text not null, action text not null, sale_id text, request_id text,
     terminal_id text, amount_minor bigint not null, status text not null, reason text, terminal_ref text,
     slip_status text, claimed_by text, reviewed integer not null default 0,
     user_id text not null, device_id text, started_at text not null)`,
  `create index card_transactions_running on card_transactions (store_id) where status = 'running'`,
  `create index card_transactions_unreviewed on card_transactions (started_at) where reviewed = 0`,
  `create index card_transactions_reference on card_transactions (store_id, terminal_ref)`,

  `create table refund_requests (
     store_id text not null, id text not null, seq bigint not null, sale_id text not null, sale_number text,
     payment_id text not null, cause text not null, amount_minor bigint not null, currency text not null,
     status text not null, attempt_id text, reason text, terminal_ref text, settled_by text, note text,
     created_at text not null, primary key (store_id, id))`,
  `create index refund_requests_feed on refund_requests (store_id, seq)`,
  `create index refund_requests_sale on refund_requests (sale_id)`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
