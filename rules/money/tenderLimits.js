import { atLeastZero, Decimal, fromMinor, least, sum, toAmount } from '../decimal.js';
import { isTurnover } from '../saleLine.js';

// What French law caps: meal vouchers, by the goods and by the sale, and cash.

/** A day's cap in France. A till can only hold each sale to it. */
export const DEFAULT_MEAL_VOUCHER_CAP = '25.00';

/** By the store's `mealVoucherGoods`, the products' `mealVoucher` classes that a meal voucher may pay. */
export const MEAL_VOUCHER_GOODS = Object.freeze({ ready: ['ready'], food: ['ready', 'food'] });

// The cash of empties never left the drawer.
const amountBy = (payments, wanted) =>
  sum(
    payments
      .filter(({ method, status, payoutId }) => method === wanted && status === 'approved' && !payoutId)
      .map(({ amount }) => amount),
  );

/** A paper meal voucher's barcode has 24 digits, of which the 12th to the 16th are its value in euro cents. */
export const readMealVoucher = (text) => {
  const [reference, cents] = text.trim().match(/^\d{11}(\d{5})\d{8}$/) ?? [];
  return Number(cents) > 0 ? { reference, amount: fromMinor(Number(cents), 'EUR') } : null;
};

export const suitsMealVouchers = (store, line) =>
  isTurnover(line) && MEAL_VOUCHER_GOODS[store.mealVoucherGoods ?? 'ready'].includes(line.mealVoucher);

/** What meal vouchers may still pay of `lines`, each with what is `paid` for it. Below zero, they paid too much. */
export const mealVoucherRoom = (store, { lines, payments }) => {
  const eligible = sum(lines.filter((line) => suitsMealVouchers(store, line)).map(({ paid }) => paid));
  const cap = new Decimal(store.mealVoucherCap ?? DEFAULT_MEAL_VOUCHER_CAP);
  return least(eligible, cap).minus(amountBy(payments, 'mealVoucher'));
};

/**
 * The paper meal vouchers that ledger entries leave in the drawer, as `{ count, faceValue }`, or null where none
 * changed hands. Their issuer pays the face value, also of one that paid less.
 */
export const mealVouchersHeld = (entries, currency) => {
  const valuesOf = (field) =>
    entries.flatMap(({ record }) => record[field] ?? []).flatMap(({ faceValue }) => faceValue ?? []);
  const [taken, handedBack] = [valuesOf('payments'), valuesOf('refunds')];
  if (taken.length + handedBack.length === 0) return null;
  return {
    count: taken.length - handedBack.length,
    faceValue: toAmount(sum(taken).minus(sum(handedBack)), currency),
  };
};

/** By how much the cash that a sale keeps, once its change is given, passes the store's ceiling. */
export const cashOverCeiling = ({ cashCeiling }, { payments, change }) =>
  cashCeiling
    ? atLeastZero(
        amountBy(payments, 'cash')
          .minus(change ?? 0)
          .minus(cashCeiling),
      )
    : new Decimal(0);
