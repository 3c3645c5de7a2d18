import { sql } from 'kysely';
import { ACCESS, fromMinor } from '../../../rules/index.js';
import { balanceSource } from './balances.js';
import { bookBalances } from './book.js';
import { expireHolds, release } from './holds.js';
import { routes } from './routes.js';
import { storeSettlement } from './settlements.js';

/** One sentence for each balance that is not the sum of its entries. */
const verify = async ({ db }) => {
  const { rows } = await sql`
    select id, currency, sum(held) as held, sum(booked) as booked from (
      select id, currency, amount_minor as held, 0 as booked from balances
      union all
      select balance_id, currency, 0, amount_minor from balance_entries
    ) as both_tables
    group by id, currency having sum(held) <> sum(booked)`.execute(db);
  return rows.map(
    ({ id, currency, held, booked }) =>
      `The balance of ${id} is ${fromMinor(held, currency)}, but its entries add up to ${fromMinor(booked, currency)}`,
  );
};

export default {
  routes,
  verify,
  booked: bookBalances,
  companyFeed: { balances: balanceSource },
  feedRoles: { balances: ACCESS.till },
  jobs: [{ name: 'hold-expiry', everyMs: 60 * 60_000, run: expireHolds }],
  outbox: {
    settlement: {
      roles: ACCESS.till,
      action: 'account.settled',
      authorOf: ({ payload }) => payload.cashierId,
      apply: storeSettlement,
    },
    hold_release: { roles: ACCESS.till, action: 'balance.released', apply: release },
  },
};
