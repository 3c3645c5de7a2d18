import { Decimal } from '../../../../rules/index.js';
import { askAboutSlip, askCard, cardState, closeSlip, openSlips } from '../cards/payments.js';
import { requestCartRefund } from '../cards/refunds.js';

export const pendingCard = (cart) => cart.payments.find(({ status }) => status === 'pending');

const parkedPayments = async (db, storeId) => {
  const rows = await db.all(
    `SELECT payment.value FROM carts, json_each(cart, '$.payments') AS payment
     WHERE store_id = ? AND parked_at IS NOT NULL ORDER BY parked_at`,
    [storeId],
  );
  return rows.map(({ value }) => JSON.parse(value));
};

/** The card payments that carts were set aside with, each as the till last heard of it. Topics: `parked`, `cards`. */
export const setAsideCards = async (data, storeId = data.storeId()) => {
  const pending = (await parkedPayments(data.db, storeId)).filter(({ status }) => status === 'pending');
  return Promise.all(pending.map(async (card) => ({ ...card, ...(await cardState(data, card.id)) })));
};

const isRunning = ({ cardMode, status, unknown }) =>
  cardMode === 'linked' && status === 'pending' && !unknown;

/** Whether the terminal may still have news of a slip, or of a cart that is set aside. Topics: `parked`, `cards`. */
export const awaitsTerminal = async (data) =>
  (await openSlips(data.db, data.storeId())).length > 0 || (await setAsideCards(data)).some(isRunning);

const canTake = ({ settlement, toApprove }, amount) =>
  !settlement.isPending && !toApprove && new Decimal(amount).lte(settlement.remaining);

/** How a cart hears what the terminal said while nobody was watching. `putPayment` comes from the tender actions. */
export const cardFollowing = (data, { inTurn, commit, store }, putPayment) => {
  const overrule = async (op, now, slip, answer) => {
    const { cart } = now;
    const { id, saleId, amount } = slip;
    const { status, terminalRef } = answer;
    await closeSlip(op.db, op.store.id, slip, answer);
    op.audit('card.slip_overruled', 'sale', saleId, { paymentId: id, amount, status });

    const taken = cart.payments.find((payment) => payment.id === id);
    if (taken && (status === 'declined' || canTake(now, amount))) {
      const payment = { ...taken, status, terminalRef: terminalRef ?? undefined, approval: undefined };
      // It goes last, so that cash which was taken since stays a part payment and is not rounded.
      const payments = [...cart.payments.filter((each) => each !== taken), payment];
      const put = await putPayment(op, { ...cart, payments }, payment);
      return { ...put, result: { ...put.result, late: { amount, outcome: status } } };
    }
    await requestCartRefund(op, { saleId, payments: [{ id, method: 'card', amount, status }] });
    return { cart, result: { late: { amount, outcome: status === 'approved' ? 'refund' : 'unpaid' } } };
  };

  const takeAnswer = (slip, answer) =>
    inTurn(async (now) => {
      const storeId = store().id;
      const isSlip = ({ id }) => id === slip.id;
      if (data.storeId() !== storeId || !(await openSlips(data.db, storeId)).some(isSlip)) return {};
      if (answer.unknown || answer.status === slip.status) {
        await data.db.transaction((tx) => closeSlip(tx, storeId, slip));
        return {};
      }
      // A cart must first have taken the slip's word, and be open if it is to lose a payment.
      const parked = (await parkedPayments(data.db, storeId)).find(isSlip);
      if (pendingCard(now.cart)?.id === slip.id || (parked && parked.status !== 'declined')) return {};
      return commit((op) => overrule(op, now, slip, answer));
    });

  /**
   * Asks once about each open slip that `isWanted`, up to the first that the terminal overrules. That answers
   * `{ late: { amount, outcome }, sale? }`: `approved` or `declined` in the open cart, else `refund` or `unpaid`.
   */
  const followSlips = async (isWanted = () => true) => {
    for (const slip of (await openSlips(data.db, store().id)).filter(isWanted)) {
      const answer = await askAboutSlip(data, store().id, slip);
      const result = answer && (await takeAnswer(slip, answer));
      if (result?.late) return result;
    }
    return {};
  };

  /** The same for every slip, after asking about the carts that are set aside. It wakes no terminal. */
  const followCards = async () => {
    for (const card of (await setAsideCards(data, store().id)).filter(isRunning)) {
      await askCard(data, card, { askOnly: true });
    }
    return followSlips();
  };

  return { followSlips, followCards };
};
