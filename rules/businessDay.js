import { tzOffset } from '@date-fns/tz/tzOffset';

const MINUTE_MS = 60_000;

// Asking Intl is slow, and a batch asks about the same time many times in a row. Clocks change on the quarter hour.
let lastAsked = {};

const offsetMinutes = (timeZone, date) => {
  const quarter = Math.floor(date.getTime() / (15 * MINUTE_MS));
  if (lastAsked.quarter !== quarter || lastAsked.timeZone !== timeZone) {
    lastAsked = { quarter, timeZone, offset: tzOffset(timeZone, date) };
  }
  return lastAsked.offset;
};

// The UTC fields of the returned date read as the store's wall clock.
const wallClock = (store, instant, shiftMinutes = 0) => {
  const date = new Date(instant);
  return new Date(date.getTime() + (offsetMinutes(store.timeZone, date) + shiftMinutes) * MINUTE_MS);
};

/** The store's wall clock at an instant, as `{ date: '2026-07-14', time: '23:50', hour: 23 }`. */
export const storeTime = (store, instant) => {
  const text = wallClock(store, instant).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16), hour: Number(text.slice(11, 13)) };
};

/** The business day (`YYYY-MM-DD`) of an instant, from the store's time zone and day start. */
export const businessDay = (store, instant) => {
  const [hours, minutes] = (store.dayStart ?? '00:00').split(':').map(Number);
  return wallClock(store, instant, -(hours * 60 + minutes))
    .toISOString()
    .slice(0, 10);
};
