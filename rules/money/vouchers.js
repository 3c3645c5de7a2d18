import { sum } from '../decimal.js';
import { paysOnce } from '../tenders.js';

/** One spelling of a voucher's reference, scanned or typed. Only a to z are raised, as SQLite's `upper` does. */
export const voucherKey = (reference) => reference.trim().replace(/[a-z]/g, (letter) => letter.toUpperCase());

/** The vouchers with a reference that paid, each with its `key`. */
export const vouchersOf = (payments) =>
  payments
    .filter(({ method, status, reference }) => paysOnce(method) && status === 'approved' && reference?.trim())
    .map((payment) => ({ ...payment, key: voucherKey(payment.reference) }));

/**
 * Whether a sale still holds that voucher. One that a cancellation or returns handed back whole can pay again,
 * unless its worth went to an exchange or to store credit.
 */
export const holdsVoucher = ({ sale, linked }, key) => {
  const refunds = linked.flatMap(({ record }) => record.refunds).filter(({ insteadOf }) => !insteadOf);
  const givenBack = (id) =>
    sum(refunds.filter(({ paymentId }) => paymentId === id).map(({ amount }) => amount));
  return vouchersOf(sale.payments).some(
    (voucher) => voucher.key === key && givenBack(voucher.id).lt(voucher.amount),
  );
};
