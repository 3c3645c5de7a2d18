import {
  acceptTender,
  checkNonePending,
  drawsOnBalance,
  EXCHANGE_REFUNDS,
  isZero,
  LIMITS,
  paysOnce,
  Refusal,
  tenderOf,
  tendersOf,
  toAmount,
} from '../../../../rules/index.js';
import { openSlips } from '../cards/payments.js';
import { requestCartRefund } from '../cards/refunds.js';
import { secureBalance } from './balanceTenders.js';
import { bookSale } from './bookSale.js';
import { cardFollowing } from './cardFollowing.js';
import { tenderFits } from './customerCart.js';
import { checkExchange } from './exchange.js';
import { checkApproved, checkFits, emptyCart } from './figures.js';
import { checkCashCeiling, roomFor } from './tenderLimits.js';
import { checkVoucherIsNew } from './vouchers.js';

/** Why a tender can't be taken now, as a refusal code; null when it can. */
export const tenderObstacle = (method, store, online) => {
  const { usesTerminal, needsNetwork } = tenderOf(method);
  if (!tendersOf(store).includes(method)) return 'tender_off';
  if (usesTerminal && !['standalone', 'linked'].includes(store.cardMode)) return 'card_not_set_up';
  return needsNetwork && !online ? `${method}_offline` : null;
};

const describePayment = ({ id, method, amount, terminalRef, reference, approval }) => ({
  paymentId: id,
  method,
  amount,
  reference: terminalRef ?? reference,
  approverId: approval?.approverId,
});

const checkPayable = async (data, now) => {
  if (now.cart.lines.length === 0) throw new Refusal('cart_empty', 'The cart is empty');
  checkApproved(now);
  await checkExchange(data, now);
};

/** The cart's actions on money. Each answers `{ payment?, sale? }`, with the sale once it is paid in full. */
export const tenderActions = (data, core) => {
  const { state, inTurn, commit, price, store, newId } = core;

  // A second tap was aimed at a cart or a balance that the first one has since changed, so it does nothing.
  const once = (action, seen = state.getState().cart) =>
    inTurn((now) => (now.cart.id === seen.id && now.cart.payments === seen.payments ? action(now) : {}));

  const putPayment = async (op, cart, payment) => {
    const figures = price(cart);
    if (payment && (tenderOf(payment.method).usesTerminal || !figures.settlement.isPaid)) {
      op.audit(`payment.${payment.status}`, 'sale', cart.id, describePayment(payment));
    }
    if (!figures.settlement.isPaid) return { cart, result: { payment } };
    const sale = await bookSale(op, cart, figures);
    return { cart: emptyCart(newId()), result: { payment, sale } };
  };

  const commitPayment = (cart, payment) => commit((op) => putPayment(op, cart, payment));

  const { followSlips, followCards } = cardFollowing(data, core, putPayment);

  const take = (tender, fields, seen) =>
    once(async (now) => {
      await checkPayable(data, now);
      const { cart, settlement } = now;
      if (!tenderFits(cart, tender.method)) throw new Refusal('tender_unfit');
      const remaining = roomFor(tender.method, store(), now);
      const { amount } = acceptTender({ ...settlement, remaining }, tender, store().currency);
      checkFits(amount);
      if (paysOnce(tender.method) && tender.reference) checkVoucherIsNew(cart, tender.reference);
      if (tender.method === 'mealVoucher' && isZero(amount)) throw new Refusal('mealVoucher_no_room');
      const payment = { id: newId(), saleId: cart.id, method: tender.method, amount, ...fields };
      if (drawsOnBalance(tender))
        Object.assign(payment, await secureBalance(data, cart, { ...tender, ...payment }));
      const next = { ...cart, payments: [...cart.payments, payment] };
      if (tender.method === 'cash') checkCashCeiling(store(), next, price(next).settlement);
      // The last place is kept for the tender that finishes the sale.
      const places =
        LIMITS.paymentsPerSale - (cart.exchange ? EXCHANGE_REFUNDS.length : 0) - (now.empties ? 1 : 0);
      if (next.payments.length >= places && !price(next).settlement.isPaid) {
        throw new Refusal('too_many_tenders', 'Pay all that remains with one tender');
      }
      return commitPayment(next, payment);
    }, seen);

  const checkAvailable = (method) => {
    const obstacle = tenderObstacle(method, store(), data.sync.state.getState().online);
    if (obstacle) throw new Refusal(obstacle);
  };

  /**
   * Saves a pending card payment. Only then may its id go to the terminal; `settleCard` takes the outcome.
   * The terminal must first have had its say on this cart's slips. If it overrules one, that is the answer instead.
   */
  const startOnTerminal = async (tender) => {
    const seen = state.getState().cart;
    const isOfCart = ({ saleId }) => saleId === seen.id;
    if (seen.payments.some(({ approval }) => approval)) {
      const followed = await followSlips(isOfCart);
      if (followed.late) return followed;
      if ((await openSlips(data.db, store().id)).some(isOfCart)) throw new Refusal('card_slip_open');
    }
    return take(tender, { status: 'pending', cardMode: store().cardMode }, seen);
  };

  /** `amount` is what the customer handed over. */
  const pay = async (method, amount, reference) => {
    checkAvailable(method);
    if (tenderOf(method).usesTerminal) return startOnTerminal({ method, amount });
    const noted = reference && { reference: reference.trim() };
    const paper = method === 'mealVoucher' && { faceValue: toAmount(amount, store().currency) };
    if (paper) checkFits(paper.faceValue);
    return take({ method, amount, reference }, { status: 'approved', ...noted, ...paper });
  };

  return {
    pay,
    payCash: (amount) => pay('cash', amount),
    startCard: (amount) => pay('card', amount),
    followCards,

    /** `tender` is `{ method, amount, approval? }`, and for a card also what `readCardCode` gives. */
    payFromBalance: async (tender) => {
      checkAvailable(tender.method);
      return take(tender, { status: 'approved' });
    },

    /** Takes a card's final state from the terminal, or from a slip. A state that is known already does nothing. */
    settleCard: ({ id, status, terminalRef, approval }) =>
      inTurn(({ cart }) => {
        const pending = cart.payments.find((payment) => payment.id === id && payment.status === 'pending');
        if (!pending || status === 'pending') return {};
        const payment = {
          ...pending,
          status,
          terminalRef: terminalRef || undefined,
          approval: approval ?? undefined,
        };
        const payments = cart.payments.map((each) => (each === pending ? payment : each));
        return commitPayment({ ...cart, payments }, payment);
      }),

    /** Finishes a sale that needs no tender, such as one given away. */
    complete: () =>
      once(async (now) => {
        await checkPayable(data, now);
        if (!now.settlement.isPaid) throw new Refusal('sale_unpaid', 'The sale is not paid in full');
        return commitPayment(now.cart);
      }),

    /** Hands a tender back. For a card, that is a refund request. */
    removePayment: (paymentId) =>
      inTurn(async ({ cart, settlement }) => {
        const payment = cart.payments.find(({ id, status }) => id === paymentId && status === 'approved');
        if (!payment) return;
        checkNonePending(settlement);
        await commit(async (op) => {
          op.audit('payment.removed', 'sale', cart.id, describePayment(payment));
          await requestCartRefund(op, { saleId: cart.id, payments: [payment] });
          return { cart: { ...cart, payments: cart.payments.filter((each) => each !== payment) } };
        });
      }),
  };
};
