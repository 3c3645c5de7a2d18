import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../../rules/index.js';
import { insertRows } from '../db/bulk.js';
import { getSetting } from '../db/settings.js';
import { newEpoch } from './epochs.js';
import { isLostEpoch } from './restores.js';

const HEADER = 'x-server-id';
const MARKS_IN_ID = 8;
const MARKS_IN_CLAIM = 32;

const EPOCHS = sql`(select id as store_id, epoch, seq from stores
  union all select store_id, epoch, last_seq from closed_epochs)`;

// The oldest store is the one with the most epochs. Every backup since it was made holds the first of them.
const firstEpochs = async (db) => {
  const { rows } = await sql`
    select epoch from ${EPOCHS} as epochs where store_id = (
      select store_id from ${EPOCHS} as counted group by store_id order by count(*) desc, store_id limit 1)
    order by seq, epoch limit ${MARKS_IN_ID}`.execute(db);
  return rows.map(({ epoch }) => epoch);
};

/**
 * `{ id, key }`, kept in the database and so in its backups. The id is a list of marks. A database from before
 * identities takes its first epochs as marks, so that its earlier backups recognise them. The key signs cursors.
 */
export const openIdentity = async (db) => {
  const known = await getSetting(db, 'identity');
  if (known) return known;
  const identity = { id: (await firstEpochs(db)).join() || newEpoch(), key: randomBytes(32).toString('hex') };
  const row = { key: 'identity', value: JSON.stringify(identity) };
  await insertRows(db, 'settings', [row], { skipDuplicates: true });
  // Another process may have been first.
  return getSetting(db, 'identity');
};

/** The marks by which a database is known. Only reads, so it also serves one that is not upgraded. */
export const marksOf = async (db) => (await getSetting(db, 'identity'))?.id.split(',') ?? firstEpochs(db);

/** Whether any mark is this server's. A device from before identities names its epochs and itself instead. */
export const recognises = async ({ db, identity }, marks) => {
  if (identity.id.split(',').some((mark) => marks.includes(mark))) return true;
  if (marks.length === 0) return false;
  const { rows } = await sql`
    select epoch from ${EPOCHS} as epochs where epoch in (${sql.join(marks)})
    union all select id from devices where id in (${sql.join(marks)}) limit 1`.execute(db);
  return rows.length > 0 || (await Promise.all(marks.map((mark) => isLostEpoch(db, mark)))).includes(true);
};

/** Names the server in each answer, and turns away a request that was meant for another before reading it. */
export const guardIdentity = (api, services) =>
  api.addHook('onRequest', async ({ headers }, reply) => {
    reply.header(HEADER, services.identity.id);
    if (headers[HEADER] && !(await recognises(services, headers[HEADER].split(',', MARKS_IN_CLAIM)))) {
      throw new Refusal('other_server', 'This is not the server that the request was meant for', {
        status: 421,
      });
    }
  });
