import { tzOffset } from '@date-fns/tz/tzOffset';

const MINUTE_MS = 60_000;

// Clocks change on the quarter hour.
const QUARTER_MS = 15 * MINUTE_MS;

// Asking Intl is slow, and a batch asks about the same time many times in a row.
let last = {};
const offsetIn = (quarter, timeZone) => {
  if (last.quarter !== quarter || last.timeZone !== timeZone) {
    last = { quarter, timeZone, offset: tzOffset(timeZone, new Date(quarter * QUARTER_MS)) };
  }
  return last.offset;
};

// Minutes since 1970 on the store's wall clock.
const wallMinute = ({ timeZone }, instant) => {
  const ms = new Date(instant).getTime();
  return Math.floor(ms / MINUTE_MS + offsetIn(Math.floor(ms / QUARTER_MS), timeZone));
};

const spellMinute = (minute) => new Date(minute * MINUTE_MS).toISOString();

/** The store's wall clock at an instant, as `{ date: '2026-07-14', time: '23:50', hour: 23 }`. */
export const storeTime = (store, instant) => {
  const text = spellMinute(wallMinute(store, instant));
  return { date: text.slice(0, 10), time: text.slice(11, 16), hour: Number(text.slice(11, 13)) };
};

/** The business day (`YYYY-MM-DD`) of an instant, from the store's time zone and day start. */
export const businessDay = (store, instant) => {
  const [hours, minutes] = (store.dayStart ?? '00:00').split(':').map(Number);
  return spellMinute(wallMinute(store, instant) - hours * 60 - minutes).slice(0, 10);
};

/** A valid `Instant` in the one spelling that sorts as text: UTC, with milliseconds. */
export const toUtc = (instant) => new Date(instant).toISOString();
