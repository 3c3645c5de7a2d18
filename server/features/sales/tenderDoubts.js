import { cashOverCeiling, mealVoucherRoom, paidShares, toAmount } from '../../../rules/index.js';

const mealVouchersOver = (sale, store) => {
  if (!sale.payments.some(({ method }) => method === 'mealVoucher')) return null;
  const lines = paidShares(sale).map(({ paid }, place) => ({ ...sale.lines[place], paid }));
  return mealVoucherRoom(store, { lines, payments: sale.payments }).neg();
};

/** Flags a sale that took more meal vouchers, or more cash, than its store may. */
export const tenderDoubts = (sale, store) =>
  Object.entries({
    meal_vouchers_over: mealVouchersOver(sale, store),
    cash_over_ceiling: cashOverCeiling(store, sale),
  })
    .filter(([, over]) => over?.gt(0))
    .map(([code, over]) => ({ code, details: { amount: toAmount(over, sale.currency) } }));
