import { addDays, daysOf } from '../../data/history/periods.js';

const monthStart = (day) => `${day.slice(0, 7)}-01`;

const DAYS_OF = {
  today: (today) => daysOf('today', today),
  yesterday: (today) => daysOf('yesterday', today),
  month: (today) => ({ from: monthStart(today), to: today }),
  lastMonth: (today) => {
    const to = addDays(monthStart(today), -1);
    return { from: monthStart(to), to };
  },
  year: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
  range: (today, range) => daysOf('range', today, range),
};

export const PERIODS = Object.keys(DAYS_OF);

/** The `{ from, to }` of a chosen period. */
export const daysOfPeriod = ({ period, range }, today) => DAYS_OF[period](today, range);

/** What a manager can report on: each store, and all those of one currency where there are several. */
export const scopesOf = (stores) => [
  ...stores.map((store) => ({ id: `store ${store.id}`, store, params: { storeId: store.id } })),
  ...[...new Set(stores.map(({ currency }) => currency))]
    .filter((currency) => stores.filter((store) => store.currency === currency).length > 1)
    .map((currency) => ({ id: `all ${currency}`, params: { currency } })),
];
