import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatLineQty,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQty,
  formatTime,
} from '../../../rules/index.js';
import { useSession } from './useData';

const DAY = /^\d{4}-\d{2}-\d{2}$/;

// A receipt has plain spaces, for the printer. On a screen a figure must not wrap.
const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/** Figures and times as the receipt spells them, in the user's language and the store's zone and currency. */
export const useFormat = () => {
  const { language } = useTranslation().i18n;
  const store = useSession((session) => session.store);
  return useMemo(
    () => ({
      language,
      money: (amount, currency = store.currency) => unbroken(formatMoney(amount, currency, language)),
      price: (amount, currency = store.currency) => unbroken(formatPrice(amount, currency, language)),
      qty: (qty, unit) => unbroken(formatQty(qty, language, unit)),
      lineQty: (line) => unbroken(formatLineQty(line, language)),
      percent: (rate) => unbroken(formatPercent(rate, language)),
      typed: (text) => (language === 'fr' ? text.replace('.', ',') : text),
      date: (value) => (DAY.test(value) ? formatDay(value, language) : formatDate(store, value, language)),
      time: (instant) => formatTime(store, instant),
      dateTime: (instant) => formatDateTime(store, instant, language),
    }),
    [language, store],
  );
};
