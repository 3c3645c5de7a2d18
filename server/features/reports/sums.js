import { sql } from 'kysely';
import { DAY_MS } from '../../../rules/index.js';

/** The lengths, in days, over which each figure is kept. Any period is then a few of each. */
export const SPANS = [1, 5, 25, 125];

export const FIGURES = ['entries', 'quantity_milli', 'amount_minor', 'tax_minor'];

export const dayNumber = (day) => Date.parse(day) / DAY_MS;
export const dayOfNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

const stretch = (span, start, end) =>
  start <= end ? { span, start, end, sign: 1 } : { span, start: end, end: start, sign: -1 };

/**
 * The stretches that add up to the days from `start` to before `end`. Each end goes to the nearest multiple of the
 * next span, and the days that this takes in too many are subtracted.
 */
export const cover = (start, end, [span, ...longer] = SPANS) => {
  const [next] = longer;
  if (!next || end - start < next) return [stretch(span, start, end)];
  const [first, last] = [start, end].map((day) => Math.round(day / next) * next);
  return [stretch(span, start, first), stretch(span, last, end), ...cover(first, last, longer)];
};

const rowsOf = (storeIds, topic, { span, start, end }) =>
  sql`from report_sums where store_id in (${sql.join(storeIds)}) and topic = ${topic}
    and span = ${span} and first_day >= ${start} and first_day < ${end}`;

const figures = (spell) => sql.raw(FIGURES.map((figure) => `${spell(figure)} as ${figure}`).join(', '));

const ADDED = figures((figure) => `sum(${figure})`);

/** A topic's `FIGURES` over the business days `from` to `to`, as one row for each `name` and `detail`. */
export const readSums = async (db, storeIds, topic, { from, to }) => {
  const parts = cover(dayNumber(from), dayNumber(to) + 1).map(
    (part) =>
      sql`select name, detail, ${figures((figure) => `${part.sign} * ${figure}`)} ${rowsOf(storeIds, topic, part)}`,
  );
  const { rows } = await sql`select name, detail, ${ADDED} from (${sql.join(parts, sql` union all `)}) as part
    group by name, detail having sum(entries) > 0`.execute(db);
  return rows;
};

/** The same, as one row for each `day` and `detail`, oldest first. */
export const readSumsByDay = async (db, storeIds, topic, { from, to }) => {
  const days = rowsOf(storeIds, topic, stretch(1, dayNumber(from), dayNumber(to) + 1));
  const { rows } =
    await sql`select first_day, detail, ${ADDED} ${days} group by first_day, detail order by first_day`.execute(
      db,
    );
  return rows.map((row) => ({ ...row, day: dayOfNumber(row.first_day) }));
};

export const addUp = (rows, figure = 'amount_minor') => rows.reduce((total, row) => total + row[figure], 0);
