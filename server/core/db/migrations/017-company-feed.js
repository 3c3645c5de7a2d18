import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

export const up = async (db) => {
  // One row. seq is the company's feed counter, and the row is the company's lock.
  await sql`create table company (id text primary key, epoch text not null, seq bigint not null)`.execute(db);
  await sql`insert into company values ('', ${randomBytes(6).toString('hex')}, 0)`.execute(db);
};
