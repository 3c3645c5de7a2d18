import { storeTime } from './businessDay.js';

/** The latest date of birth of someone who is `years` old at the instant `at`, by the store's calendar. */
export const latestBirthDate = (store, at, years) => {
  const [year, month, day] = storeTime(store, at).date.split('-').map(Number);
  const daysInMonth = new Date(Date.UTC(year - years, month, 0)).getUTCDate();
  return new Date(Date.UTC(year - years, month - 1, Math.min(day, daysInMonth))).toISOString().slice(0, 10);
};
