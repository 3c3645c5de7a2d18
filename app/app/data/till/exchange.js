// The return of an exchange waits in the cart, approved but not booked, until its sale is paid.
import {
  atLeastZero,
  canonical,
  checkNonePending,
  Decimal,
  exchangeCredit,
  planExchange,
  refundSubject,
  Refusal,
} from '../../../../rules/index.js';
import { bookRefund } from '../history/bookRefund.js';
import { refreshSale } from '../history/merge.js';
import { readSaleWithLinked } from '../ledger/readSaleWithLinked.js';

/** What goods that cost `total` leave to pay once the cart's exchange has paid its part. */
export const dueAfterExchange = ({ exchange }, total) =>
  exchange ? atLeastZero(new Decimal(total).minus(exchangeCredit(exchange.figures))) : total;

const checkUnchanged = async (db, storeId, { figures, linkedCount }) => {
  const found = await readSaleWithLinked(db, storeId, figures.saleId);
  if (found?.linked.length !== linkedCount) throw new Refusal('exchange_changed');
};

/** Asked before each tender, and never after one: by then money has moved, and both records must be booked. */
export const checkExchange = async (data, { cart, priced }) => {
  if (!cart.exchange) return;
  if (priced.lines.length === 0 || cart.lines.some(({ kind }) => kind === 'settlement')) {
    throw new Refusal('exchange_needs_goods');
  }
  // Another till may have refunded those goods while the cart waited.
  await refreshSale(data, { saleId: cart.exchange.figures.saleId });
  await checkUnchanged(data.db, data.storeId(), cart.exchange);
};

/** Books the return, and gives the sale's share in it: its first `payments`, and its `exchange`. */
export const bookExchange = async (op, cart, total) => {
  const { figures, reason, approval } = cart.exchange;
  const { payments, ...money } = planExchange(figures, total, op.store);
  const found = await readSaleWithLinked(op.db, op.store.id, figures.saleId);
  const fields = { ...figures, ...money, reason, approval, exchangeSaleId: cart.id };
  const record = await bookRefund(op, 'return', found, fields);
  return {
    payments: payments.map((payment) => ({
      ...payment,
      id: `${cart.id}-${payment.refundsAs}`,
      saleId: cart.id,
      status: 'approved',
      reference: record.number,
    })),
    exchange: {
      returnId: record.id,
      returnNumber: record.number,
      saleId: record.saleId,
      total: record.total,
      refunds: record.refunds.filter(({ method }) => method !== 'exchange'),
    },
  };
};

export const exchangeActions = ({ inTurn, commit }, forCustomer) => ({
  /** `quote` is the answer of `quoteReturn`, and `approval` is signed over its subject. The sale's customer follows. */
  startExchange: ({ quote: { sale, figures, linked }, reason, approval }) =>
    inTurn(async ({ cart }) => {
      if (!reason?.trim()) throw new Refusal('refund_reason_missing', undefined, { field: 'reason' });
      if (canonical(approval?.subject ?? null) !== canonical(refundSubject('return', figures))) {
        throw new Refusal('refund_approval_missing');
      }
      if (figures.lines.some(({ kind }) => kind === 'giftCard')) throw new Refusal('exchange_gift_card');
      if (cart.exchange || cart.payments.length > 0) throw new Refusal('exchange_till_busy');
      const exchange = { figures, linkedCount: linked.length, reason: reason.trim(), approval };
      const named = await forCustomer(cart, sale.customerId);
      await commit(async (op) => {
        await checkUnchanged(op.db, op.store.id, exchange);
        op.audit('exchange.started', 'sale', figures.saleId, {
          saleNumber: figures.saleNumber,
          total: figures.total,
          approverId: approval.approverId,
        });
        return { cart: { ...named, exchange } };
      });
    }),

  /** The customer keeps the goods that they brought back. */
  dropExchange: () =>
    inTurn(async ({ cart: { exchange, ...cart }, settlement }) => {
      if (!exchange) return;
      checkNonePending(settlement);
      await commit((op) => {
        const { saleId, saleNumber, total } = exchange.figures;
        op.audit('exchange.dropped', 'sale', saleId, { saleNumber, total });
        // The next customer must not inherit this one's prices.
        return {
          cart: cart.lines.length > 0 ? cart : { ...cart, customer: undefined, priceList: undefined },
        };
      });
    }),
});
