import { sql } from 'kysely';
import { makeAppendOnly } from '../dialect.js';

const STATEMENTS = [
  // A cash move or a closing, as it was sent and sealed.
  `create table till_records (
     store_id text not null, entity_type text not null, id text not null, till_session_id text not null,
     created_at text not null, business_day text not null, record text not null,
     primary key (store_id, entity_type, id))`,
  `create index till_records_session on till_records (store_id, till_session_id)`,
  `create index till_records_time on till_records (store_id, entity_type, created_at)`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await makeAppendOnly(db, 'till_records');
};
