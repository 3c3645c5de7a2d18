import { fromMinor, isBlocked } from '../../../rules/index.js';
import { insertRows, selectByKeys } from '../../core/db/bulk.js';
import { tableSource } from '../../core/feed/tableSource.js';

export const sumOf = ({ fn, cast }, column) => cast(fn.sum(column), 'bigint');

const heldOn = async (db, { id, currency }) => {
  const { held } = await db
    .selectFrom('balance_holds')
    .select((eb) => sumOf(eb, 'amount_minor').as('held'))
    .where('balance_id', '=', id)
    .where('currency', '=', currency)
    .executeTakeFirst();
  return held ?? 0;
};

export const toBalance = (row) => ({
  id: row.id,
  currency: row.currency,
  kind: row.kind,
  reference: row.reference,
  minor: row.amount_minor,
  blocked: Boolean(row.blocked),
  openedAt: row.opened_at,
});

/** A balance with what is reserved of it as `heldMinor`, or undefined where nothing was ever booked or reserved. */
export const findBalance = async (db, id, currency) => {
  const ofId = db.selectFrom('balances').selectAll().where('id', '=', id);
  const row = await ofId.where('currency', '=', currency).executeTakeFirst();
  return row && { ...toBalance(row), heldMinor: await heldOn(db, row) };
};

export const newBalance = ({ id, currency, kind, reference = null }, openedAt) => ({
  id,
  currency,
  kind,
  reference,
  minor: 0,
  heldMinor: 0,
  blocked: false,
  openedAt,
});

/** Stores a balance at a new place in the company's feed. */
export const saveBalance = ({ trx, nextSeq }, { id, currency, kind, reference, minor, blocked, openedAt }) =>
  insertRows(
    trx,
    'balances',
    [
      {
        id,
        currency,
        kind,
        reference,
        seq: nextSeq(),
        amount_minor: minor,
        blocked: Number(blocked),
        opened_at: openedAt,
      },
    ],
    { replaceOn: ['id', 'currency'] },
  );

/** A card as a manager reads it. */
export const describeCard = (balance) => ({
  id: balance.id,
  kind: balance.kind,
  reference: balance.reference,
  currency: balance.currency,
  amount: fromMinor(balance.minor, balance.currency),
  blocked: isBlocked(balance),
  openedAt: balance.openedAt,
});

const sumsByBalance = async (select, ids) => {
  const sums = select
    .select((eb) => ['balance_id', 'currency', sumOf(eb, 'amount_minor').as('minor')])
    .groupBy(['balance_id', 'currency']);
  const rows = await selectByKeys(sums, 'balance_id', ids);
  const byKey = new Map(rows.map((row) => [`${row.currency} ${row.balance_id}`, row.minor]));
  return ({ id, currency }) => byKey.get(`${currency} ${id}`) ?? 0;
};

const changedBalances = tableSource('balances', toBalance);

/**
 * Each device hears what the others booked and reserved, and adds all that it did itself. So its figure is right
 * whichever of its own items have arrived, and whichever answers were lost.
 */
export const balanceSource = async (db, window) => {
  const { entries, isFull } = await changedBalances(db, window);
  const ids = entries.map(({ row }) => row.id);
  const deviceId = window.deviceId ?? '';
  const own = await sumsByBalance(db.selectFrom('balance_entries').where('device_id', '=', deviceId), ids);
  const held = await sumsByBalance(db.selectFrom('balance_holds').where('device_id', '<>', deviceId), ids);
  const toRow = ({ id, currency, kind, blocked, minor }) => ({
    id,
    currency,
    kind,
    blocked,
    bookedElsewhere: fromMinor(minor - own({ id, currency }), currency),
    heldElsewhere: fromMinor(held({ id, currency }), currency),
  });
  return { entries: entries.map(({ seq, row }) => ({ seq, row: toRow(row) })), isFull };
};
