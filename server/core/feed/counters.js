import { sql } from 'kysely';
import { Refusal } from '../../../rules/index.js';

/** A feed is named by its store's id. The company's has the one name that no store can have. */
export const COMPANY = '';

const COUNTERS = sql`(select id, epoch, seq from stores union all select id, epoch, seq from company)`;

/** Selects `{ id, epoch, seq }` for each feed. */
export const selectCounters = (db) => db.selectFrom(COUNTERS.as('counters')).select(['id', 'epoch', 'seq']);

export const counterOf = async (db, feedId) => {
  const counter = await selectCounters(db).where('id', '=', feedId).executeTakeFirst();
  if (!counter) throw new Refusal('store_not_found', `There is no store ${feedId}`);
  return counter;
};
