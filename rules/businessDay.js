import { tzOffset } from '@date-fns/tz/tzOffset';

const MINUTE_MS = 60_000;

// Asking Intl and spelling a date are both slow, and a batch asks about the same time many times in a row.
const rememberingLast = (compute) => {
  let last = {};
  return (step, scope) => {
    if (last.step !== step || last.scope !== scope) last = { step, scope, answer: compute(step, scope) };
    return last.answer;
  };
};

// Clocks change on the quarter hour.
const QUARTER_MS = 15 * MINUTE_MS;
const offsetIn = rememberingLast((quarter, timeZone) => tzOffset(timeZone, new Date(quarter * QUARTER_MS)));

// Minutes since 1970 on the store's wall clock.
const wallMinute = ({ timeZone }, instant) => {
  const ms = new Date(instant).getTime();
  return Math.floor(ms / MINUTE_MS + offsetIn(Math.floor(ms / QUARTER_MS), timeZone));
};

const spellMinute = (minute) => new Date(minute * MINUTE_MS).toISOString();

const clockText = rememberingLast(spellMinute);

const dayOf = rememberingLast((minute, dayStart) => {
  const [hours, minutes] = dayStart.split(':').map(Number);
  return spellMinute(minute - hours * 60 - minutes).slice(0, 10);
});

/** The store's wall clock at an instant, as `{ date: '2026-07-14', time: '23:50', hour: 23 }`. */
export const storeTime = (store, instant) => {
  const text = clockText(wallMinute(store, instant));
  return { date: text.slice(0, 10), time: text.slice(11, 16), hour: Number(text.slice(11, 13)) };
};

/** The business day (`YYYY-MM-DD`) of an instant, from the store's time zone and day start. */
export const businessDay = (store, instant) => dayOf(wallMinute(store, instant), store.dayStart ?? '00:00');

/** A valid `Instant` in the one spelling that sorts as text: UTC, with milliseconds. */
export const toUtc = (instant) =>
  instant.length === 24 && instant.endsWith('Z') ? instant : new Date(instant).toISOString();
