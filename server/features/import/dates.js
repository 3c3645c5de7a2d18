import { isExists } from 'date-fns/isExists';
import { storeTime } from '../../../rules/index.js';
import { BadCell, fold, textOf } from './cells.js';

export const DATE_ORDERS = ['day-first', 'month-first'];

const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const DAY_AND_NAME = /^(?:\p{L}+\.?,? )?(\d\d?)(?:er|st|nd|rd|th)?[ /-](\p{L}+)[.,]*[ /-](\d{4}|\d\d)$/iu;
const NAME_AND_DAY = /^(?:\p{L}+,? )?(\p{L}+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/iu;
const TIME = /[ T]\d\d?[:h]\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/i;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

const MONTHS = ['en', 'fr'].flatMap((locale) =>
  Array.from({ length: 12 }, (_, index) => ({
    month: index + 1,
    name: fold(new Date(2000, index).toLocaleString(locale, { month: 'long' })),
  })),
);

const monthNamed = (word) => {
  const months = new Set(MONTHS.filter(({ name }) => name.startsWith(fold(word))).map(({ month }) => month));
  return months.size === 1 ? [...months][0] : NaN;
};

const toDay = (...parts) => {
  const [written, month, day] = parts.map(Number);
  const year = written < 100 ? 2000 + written : written;
  if (year < 2000 || year > 2099 || !isExists(year, month - 1, day)) return undefined;
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
};

const readPlainly = (text, store) => {
  if (INSTANT.test(text)) return Date.parse(text) ? storeTime(store, text).date : undefined;
  // A spreadsheet counts days from 30 December 1899.
  if (/^[45]\d{4}$/.test(text))
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10);
  let match = YEAR_FIRST.exec(text);
  if (match) return toDay(...match.slice(1).filter(Boolean));
  match = DAY_AND_NAME.exec(text);
  if (match) return toDay(match[3], monthNamed(match[2]), match[1]);
  match = NAME_AND_DAY.exec(text);
  return match ? toDay(match[3], monthNamed(match[1]), match[2]) : undefined;
};

const withoutTime = (cell) => textOf(cell).replace(TIME, '');

const readings = (text) => {
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return year && { 'day-first': toDay(year, second, first), 'month-first': toDay(year, first, second) };
};

/** The reader for the dates of one file, whose `cells` settle what 01/02/2027 means unless `givenOrder` does. */
export const dateReader = (cells, store, givenOrder) => {
  const written = [...new Set(cells.map(withoutTime))].map(readings).filter(Boolean);
  const shown = DATE_ORDERS.filter((order, index) =>
    written.some((days) => days[order] && !days[DATE_ORDERS[1 - index]]),
  );
  const order = givenOrder ?? (shown.length === 1 ? shown[0] : undefined);

  const pick = (days) => {
    if (order) return days[order];
    const [dayFirst, monthFirst] = Object.values(days);
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
    throw new BadCell(
      `is ambiguous: ${dayFirst} with --dates day-first, ${monthFirst} with --dates month-first.`,
    );
  };

  return (cell) => {
    const text = withoutTime(cell);
    const days = readings(text);
    const day = days ? pick(days) : readPlainly(text, store);
    if (!day) throw new BadCell(`is not a ${days && order ? `${order} ` : ''}date. Write it as 2027-01-31.`);
    return day;
  };
};
