import {
  ACCESS,
  canonical,
  priceCancellation,
  priceReturn,
  priceReturnToCredit,
  refundSubject,
  Refusal,
  whyNotCancel,
  whyNotReturn,
  withDeposits,
} from '../../../../rules/index.js';
import { reserveCardsForRefund } from '../customers/balances.js';
import { readSaleWithLinked } from '../ledger/readSaleWithLinked.js';
import { bookRefund } from '../history/bookRefund.js';
import { refreshSale } from '../history/merge.js';

const quote = async (db, store, { kind, id, saleId, lines, toStoreCredit, at }) => {
  const found = await readSaleWithLinked(db, store.id, saleId);
  if (!found) throw new Refusal('sale_not_found');
  const facts = { store, ...found, lines: lines && withDeposits({ ...found, lines }), at };
  const why = kind === 'return' ? whyNotReturn(facts) : whyNotCancel(facts);
  if (why) throw new Refusal(why);
  const price = kind === 'return' ? (toStoreCredit && priceReturnToCredit) || priceReturn : priceCancellation;
  const figures = { id, ...price(facts) };
  const asCredit = kind === 'return' && priceReturnToCredit(facts).refunds;
  return { ...found, figures, asCredit, subject: refundSubject(kind, figures) };
};

const quoteNow = async (data, request) => {
  await refreshSale(data, { saleId: request.saleId });
  const store = data.store();
  return quote(data.db, store, { ...request, id: data.newId(), at: data.clock.now() });
};

/** What cancelling would hand back (`figures`) and what the manager must approve (`subject`). Throws a Refusal. */
export const quoteCancellation = (data, { saleId }) => quoteNow(data, { kind: 'cancellation', saleId });

/** The same for a return of `lines`: `[{ saleLine, qty, restock }]`. */
export const quoteReturn = (data, { saleId, lines }) => quoteNow(data, { kind: 'return', saleId, lines });

const takeBack = async (data, { kind, id, saleId, lines, toStoreCredit, reason, approval }, describe) => {
  if (!reason?.trim()) throw new Refusal('refund_reason_missing', 'A reason is needed', { field: 'reason' });
  if (!approval) throw new Refusal('refund_approval_missing');
  // Another till may have taken the sale back while the manager was being fetched.
  await refreshSale(data, { saleId });
  if (!(await data.db.get('SELECT 1 FROM ledger WHERE id = ?', [id]))) {
    const { figures } = await quote(data.db, data.store(), { kind, id, saleId, lines, at: data.clock.now() });
    await reserveCardsForRefund(data, figures.lines);
  }

  return data.operateAs(ACCESS.history, async (op) => {
    const booked = await op.db.get('SELECT record FROM ledger WHERE id = ?', [id]);
    if (booked) return JSON.parse(booked.record);

    const { sale, linked, figures, subject } = await quote(op.db, op.store, {
      kind,
      id,
      saleId,
      lines,
      toStoreCredit,
      at: op.now,
    });
    if (canonical(approval.subject) !== canonical(subject)) throw new Refusal('refund_changed');
    const fields = { ...figures, ...describe(op, reason.trim()), approval };
    return bookRefund(op, kind, { sale, linked }, fields);
  });
};

/** Cancels a sale of today in one operation, and gives the sealed cancellation. A second try is refused. */
export const cancelSale = (data, { saleId, reason, approval }) =>
  takeBack(
    data,
    { kind: 'cancellation', id: data.newId(), saleId, reason, approval },
    (op, cancelReason) => ({
      cancelReason,
      cancelledBy: op.user.id,
    }),
  );

/** Takes goods back in one operation. The approval names the return, so a second try gives the first record. */
export const returnGoods = (data, { saleId, lines, toStoreCredit, reason, approval }) =>
  takeBack(
    data,
    {
      kind: 'return',
      id: approval?.subject.returnId ?? data.newId(),
      saleId,
      lines,
      toStoreCredit,
      reason,
      approval,
    },
    (_op, text) => ({ reason: text }),
  );
