import { businessDay, storeTime, toUtc } from './businessDay.js';
import { Decimal, toAmount, toMinor } from './decimal.js';
import { sumByTender } from './tenders.js';

/**
 * The kinds of ledger entry. With `sign` 1 money comes in, through the record's `payments`; with -1 it goes out,
 * through its `refunds`. Only one that `holdsGoods` has lines and taxes: any other just moves money. One that is
 * `ofSale` takes back the goods of its `saleId`. Reports show a `standard` kind even where there was none.
 * One that `settlesAccount` is no takings: the sale counted already, and its money only changes tender.
 */
export const ENTRY_KINDS = Object.freeze({
  sale: { sign: 1, holdsGoods: true, standard: true },
  cancellation: { sign: -1, holdsGoods: true, ofSale: true, standard: true },
  return: { sign: -1, holdsGoods: true, ofSale: true, standard: true },
  payout: { sign: -1, holdsGoods: true },
  looseReturn: { sign: -1, holdsGoods: true },
  settlement: { sign: 1, settlesAccount: true },
});

export const LEDGER_KINDS = Object.freeze(Object.keys(ENTRY_KINDS));

export const takesGoodsBack = (kind) => Boolean(ENTRY_KINDS[kind].ofSale);

/** The sale whose goods a ledger entry takes back. Any other entry stands for itself. */
export const saleIdOf = (kind, record) => (takesGoodsBack(kind) ? record.saleId : record.id);

/**
 * What a ledger entry adds to the takings, signed: a cancellation or a return is negative.
 * Cash is net of change, so the tenders add up to `total + cashRounding`.
 */
export const ledgerFigures = (kind, record) => {
  const { sign, holdsGoods, settlesAccount } = ENTRY_KINDS[kind];
  const signed = (value) => toAmount(new Decimal(value).times(sign), record.currency);
  const moved = sign > 0 ? record.payments.filter(({ status }) => status === 'approved') : record.refunds;
  const change = ['cash', new Decimal(record.change ?? 0).neg()];
  const settled = settlesAccount ? [['account', new Decimal(record.total).neg()]] : [];
  return {
    total: signed(settlesAccount ? 0 : record.total),
    cashRounding: signed(record.cashRounding ?? 0),
    tenders: sumByTender(
      [...moved.map(({ method, amount }) => [method, amount]), change, ...settled],
      signed,
    ),
    taxes: holdsGoods
      ? record.taxes.map(({ rate, net, tax }) => ({ rate, net: signed(net), tax: signed(tax) }))
      : [],
  };
};

/** An amount in its store's minor units. One in another currency can't be added to the store's, and counts as zero. */
export const minorInStore = (store, record, amount) =>
  record.currency === store.currency ? toMinor(amount, store.currency) : 0;

/** What went through each tender of a ledger entry, as `{ method: minor units }`, without those at zero. */
export const ledgerTenders = (store, kind, record) =>
  Object.fromEntries(
    Object.entries(ledgerFigures(kind, record).tenders)
      .map(([method, amount]) => [method, minorInStore(store, record, amount)])
      .filter(([, minor]) => minor !== 0),
  );

/** The columns by which a device and the server both find a ledger entry and add it up. */
export const ledgerColumns = (store, kind, record) => {
  const { total, cashRounding } = ledgerFigures(kind, record);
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
    rounding_minor: minor(cashRounding),
  };
};
