import { DAY_MS } from '../../../rules/index.js';
import { HOUR_MS } from './files.js';

// What `carryOver.js` keeps, and the restores themselves.
const NOT_LOST = /^(user|pin|token|device|partner|invoice|credit_note)\.|^receipt\.erased$|^store\.restored$/;

const UNITS = [
  ['day', DAY_MS],
  ['hour', HOUR_MS],
  ['minute', 60_000],
];

export const describeAge = (madeAt, nowMs) => {
  if (!madeAt) return 'The backup holds no date.';
  const ageMs = Math.max(0, nowMs - Date.parse(madeAt));
  const [unit, unitMs] = UNITS.find(([, ms]) => ageMs >= 2 * ms) ?? UNITS.at(-1);
  const age = new Intl.RelativeTimeFormat('en').format(-Math.floor(ageMs / unitMs), unit);
  return `The backup was made at ${madeAt}, ${age}.`;
};

const countBy = (query, column) =>
  query
    .select((eb) => [`${column} as name`, eb.fn.countAll().as('count')])
    .groupBy(column)
    .orderBy(column)
    .execute();

const listed = (rows) => rows.map(({ name, count }) => `${name} (${count})`).join(', ') || 'nothing';

/** What a database took in after `madeAt`, as lines for the operator. */
export const describeLosses = async (db, madeAt) => {
  const since = madeAt ?? '';
  const sent = await countBy(
    db.selectFrom('outbox_items').where('received_at', '>', since).where('entity_type', '<>', 'audit'),
    'entity_type',
  );
  const done = await countBy(
    db.selectFrom('audit_entries').where('sender_id', 'is', null).where('at', '>', since),
    'action',
  );
  return [
    `Lost until the devices that made them send them again: ${listed(sent)}.`,
    `Lost, since only the server held them: ${listed(done.filter(({ name }) => !NOT_LOST.test(name)))}.`,
  ];
};
