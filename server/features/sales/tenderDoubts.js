import { cashOverCeiling, mealVoucherRoom, paidShares, sum, toAmount } from '../../../rules/index.js';
import { findEntry } from '../../core/ledger/entries.js';

const mealVouchersOver = (sale, store) => {
  if (!sale.payments.some(({ method }) => method === 'mealVoucher')) return null;
  const lines = paidShares(sale).map(({ paid }, place) => ({ ...sale.lines[place], paid }));
  return mealVoucherRoom(store, { lines, payments: sale.payments }).neg();
};

const byExchange = (tenders) =>
  sum(
    tenders
      .filter(({ method, status = 'approved' }) => method === 'exchange' && status === 'approved')
      .map(({ amount }) => amount),
  );

// A till sends the return first, and that return names the one sale that it pays.
const exchangeOver = async (db, sale) => {
  const paid = byExchange(sale.payments);
  const entry = paid.gt(0) && sale.exchange && (await findEntry(db, sale.exchange.returnId));
  const isItsReturn = entry?.kind === 'return' && entry.record.exchangeSaleId === sale.id;
  return paid.minus(isItsReturn ? byExchange(entry.record.refunds) : 0);
};

/** Flags a sale that took more meal vouchers or cash than its store may, or more by exchange than its return gave. */
export const tenderDoubts = async ({ trx, store }, sale) =>
  Object.entries({
    meal_vouchers_over: mealVouchersOver(sale, store),
    cash_over_ceiling: cashOverCeiling(store, sale),
    exchange_without_return: await exchangeOver(trx, sale),
  })
    .filter(([, over]) => over?.gt(0))
    .map(([code, over]) => ({ code, details: { amount: toAmount(over, sale.currency) } }));
