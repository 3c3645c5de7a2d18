import { Decimal, sum, toAmount } from './decimal.js';

export const TENDERS = Object.freeze(['cash', 'card', 'voucher']);

/** The records that move money for goods. Each is a ledger entry. */
export const LEDGER_KINDS = Object.freeze(['sale', 'cancellation', 'return']);

/**
 * What a ledger entry adds to the takings, signed: a cancellation or a return is negative.
 * Cash is net of change, so the tenders add up to `total + cashRounding`.
 */
export const ledgerFigures = (kind, record) => {
  const signed = (value) => toAmount(new Decimal(value).times(kind === 'sale' ? 1 : -1), record.currency);
  const moved =
    kind === 'sale' ? record.payments.filter(({ status }) => status === 'approved') : record.refunds;
  const through = (method) =>
    sum(moved.filter((payment) => payment.method === method).map(({ amount }) => amount)).minus(
      method === 'cash' ? (record.change ?? 0) : 0,
    );
  return {
    total: signed(record.total),
    cashRounding: signed(record.cashRounding ?? 0),
    tenders: Object.fromEntries(TENDERS.map((method) => [method, signed(through(method))])),
    taxes: record.taxes.map(({ rate, net, tax }) => ({ rate, net: signed(net), tax: signed(tax) })),
  };
};
