import { storeTime } from '../businessDay.js';
import { Decimal, QUANTITY_PLACES, toAmount, toPlain } from '../decimal.js';
import { caseCountOf, unitOf } from '../saleLine.js';
import { isMeasured, UNITS } from '../units.js';

// Intl is no use here: it takes floats, differs between Hermes and browsers, and writes spaces that printers lack.

export const LANGUAGES = Object.freeze(['en', 'fr']);

const SYMBOLS = { EUR: '€', GBP: '£', USD: '$' };
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const spell = (fixed, language) => {
  const [whole, fraction] = fixed.split('.');
  const [group, point] = language === 'fr' ? [' ', ','] : [',', '.'];
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction ? `${grouped}${point}${fraction}` : grouped;
};

/** An amount with no currency sign, for tables: `1 234,50` or `1,234.50`. */
export const formatAmount = (amount, currency, language) => spell(toAmount(amount, currency), language);

const withCurrency = (figure, currency, language) => {
  const symbol = SYMBOLS[currency];
  if (language === 'fr') return `${figure} ${symbol ?? currency}`;
  return figure.replace(/^-?/, (sign) => `${sign}${symbol ?? `${currency} `}`);
};

/** `1 234,50 €` or `€1,234.50`. */
export const formatMoney = (amount, currency, language) =>
  withCurrency(formatAmount(amount, currency, language), currency, language);

/** As `formatMoney`, but a unit price keeps the decimals that it has beyond the minor unit. */
export const formatPrice = (price, currency, language) => {
  const rounded = toAmount(price, currency);
  const exact = new Decimal(price).eq(rounded) ? rounded : toPlain(price);
  return withCurrency(spell(exact, language), currency, language);
};

/** `2`, `0,5` or, for measured goods, `2,750 kg` and `1,50 m`. */
export const formatQty = (qty, language, unit) => {
  if (!isMeasured(unit)) return spell(toPlain(qty), language);
  const { symbol, places } = UNITS[unit];
  const isFiner = !new Decimal(qty).round(places).eq(qty);
  return `${spell(new Decimal(qty).toFixed(isFiner ? QUANTITY_PLACES : places), language)} ${symbol}`;
};

/** How much a line of a cart or a sale holds. Whole cases read `2 × 12`. */
export const formatLineQty = (line, language, times = '×') => {
  const cases = caseCountOf(line);
  const qty = formatQty(cases ? line.packQty : line.qty, language, unitOf(line));
  return cases ? `${formatQty(cases, language)} ${times} ${qty}` : qty;
};

/** `5,5 %` or `5.5%`. */
export const formatPercent = (rate, language) =>
  `${spell(toPlain(rate), language)}${language === 'fr' ? ' %' : '%'}`;

/** A `YYYY-MM-DD` day as `14/07/2026` or `14 Jul 2026`. */
export const formatDay = (day, language) => {
  const [year, month, date] = day.split('-');
  return language === 'fr' ? `${date}/${month}/${year}` : `${Number(date)} ${MONTHS[month - 1]} ${year}`;
};

export const formatDate = (store, instant, language) => formatDay(storeTime(store, instant).date, language);

export const formatTime = (store, instant) => storeTime(store, instant).time;

export const formatDateTime = (store, instant, language) =>
  `${formatDate(store, instant, language)} ${formatTime(store, instant)}`;
