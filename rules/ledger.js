import { businessDay, storeTime, toUtc } from './businessDay.js';
import { Decimal, sum, toAmount, toMinor } from './decimal.js';

export const TENDERS = Object.freeze(['cash', 'card', 'voucher']);

/** The records that move money for goods. Each is a ledger entry. */
export const LEDGER_KINDS = Object.freeze(['sale', 'cancellation', 'return']);

/** The sale that a ledger entry is, or takes back. */
export const saleIdOf = (kind, record) => (kind === 'sale' ? record.id : record.saleId);

/**
 * What a ledger entry adds to the takings, signed: a cancellation or a return is negative.
 * Cash is net of change, so the tenders add up to `total + cashRounding`.
 */
export const ledgerFigures = (kind, record) => {
  const signed = (value) => toAmount(kind === 'sale' ? value : new Decimal(value).neg(), record.currency);
  const moved =
    kind === 'sale' ? record.payments.filter(({ status }) => status === 'approved') : record.refunds;
  const through = (method) => {
    const amounts = moved.filter((payment) => payment.method === method).map(({ amount }) => amount);
    const change = method === 'cash' && record.change;
    if (change) return sum(amounts).minus(change);
    return amounts.length > 1 ? sum(amounts) : (amounts[0] ?? '0.00');
  };
  return {
    total: signed(record.total),
    cashRounding: signed(record.cashRounding ?? 0),
    tenders: {
      cash: signed(through('cash')),
      card: signed(through('card')),
      voucher: signed(through('voucher')),
    },
    taxes: record.taxes.map(({ rate, net, tax }) => ({ rate, net: signed(net), tax: signed(tax) })),
  };
};

/** An amount in its store's minor units. One in another currency can't be added to the store's, and counts as zero. */
export const minorInStore = (store, record, amount) =>
  record.currency === store.currency ? toMinor(amount, store.currency) : 0;

/** The columns by which a device and the server both find a ledger entry and add it up. */
export const ledgerColumns = (store, kind, record) => {
  const { total, tenders, cashRounding } = ledgerFigures(kind, record);
  const minor = (amount) => minorInStore(store, record, amount);
  return {
    id: record.id,
    kind,
    store_id: store.id,
    sale_id: saleIdOf(kind, record),
    device_id: record.deviceId,
    till_session_id: record.tillSessionId,
    number: record.number,
    cashier_id: record.cashierId,
    created_at: toUtc(record.createdAt),
    business_day: businessDay(store, record.createdAt),
    hour: storeTime(store, record.createdAt).hour,
    total_minor: minor(total),
    cash_minor: minor(tenders.cash),
    card_minor: minor(tenders.card),
    voucher_minor: minor(tenders.voucher),
    rounding_minor: minor(cashRounding),
  };
};
