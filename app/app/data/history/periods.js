import { businessDay, DAY_MS } from '../../../../rules/index.js';

export const today = (data) => businessDay(data.store(), data.clock.now());

/** Days are dates with no zone, so counting them in UTC can't meet a clock change. */
export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** The `{ from, to }` of `today`, `yesterday` or `all`, or of a `range` whose ends came in either order. */
export const daysOf = (period, day, range) => {
  if (period === 'today') return { from: day, to: day };
  if (period === 'yesterday') return { from: addDays(day, -1), to: addDays(day, -1) };
  if (period === 'all') return {};
  return range.from <= range.to ? range : { from: range.to, to: range.from };
};
