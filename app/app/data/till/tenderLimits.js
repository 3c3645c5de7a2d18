import {
  atLeastZero,
  cashOverCeiling,
  Decimal,
  least,
  mealVoucherRoom,
  Refusal,
  toAmount,
} from '../../../../rules/index.js';

/** The most that a tender can pay of the cart now. */
export const roomFor = (method, store, { cart, priced, settlement }) => {
  if (method !== 'mealVoucher') return settlement.remaining;
  const room = atLeastZero(mealVoucherRoom(store, { lines: priced.lines, payments: cart.payments }));
  return toAmount(least(room, new Decimal(settlement.remaining)), store.currency);
};

/** Whether a change to the goods left meal vouchers paying for what they may not. */
export const outgrowsMealVouchers = (store, { payments }, { lines }) =>
  payments.some(({ method }) => method === 'mealVoucher') &&
  mealVoucherRoom(store, { lines, payments }).lt(0);

export const checkCashCeiling = (store, { payments }, { change }) => {
  if (cashOverCeiling(store, { payments, change }).eq(0)) return;
  throw new Refusal('cash_ceiling', 'That is more cash than one sale may take', {
    ceiling: store.cashCeiling,
    currency: store.currency,
  });
};
