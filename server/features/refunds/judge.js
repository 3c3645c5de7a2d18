import {
  Decimal,
  exceedsTenders,
  priceCancellation,
  priceReturn,
  refundTaxes,
  Refusal,
  sum,
  toAmount,
  whyNotCancel,
  whyNotReturn,
} from '../../../rules/index.js';

// A verdict is `{ record, goods, doubts }`: the entry to store, the lines that came back, and flag codes.

const FLAGS = {
  sale_cancelled: 'refund_after_cancellation',
  sale_has_return: 'cancelled_after_return',
  cancel_too_late: 'cancelled_late',
  sale_returned: 'over_return',
  return_exceeds_sale: 'over_return',
};

const REASONS = {
  sale_has_return: 'A sale with a return can no longer be cancelled',
  cancel_too_late: 'A sale can be cancelled only on its own business day',
};

/** The payload itself where it lacks nothing, else a copy with `defaults` in the gaps. */
const completed = (payload, defaults) => {
  const gaps = Object.entries(defaults).filter(
    ([field, value]) => value !== null && (payload[field] ?? null) === null,
  );
  return gaps.length === 0 ? payload : { ...payload, ...Object.fromEntries(gaps) };
};

const roundingOf = ({ refunds, total }, currency) =>
  toAmount(sum(refunds.map(({ amount }) => amount)).minus(total), currency);

const figureDoubts = ({ sale, linked }, record, due) => {
  const addsUp = new Decimal(roundingOf(record, record.currency)).eq(record.cashRounding);
  if (!addsUp || !new Decimal(record.total).eq(due.total)) return ['refund_amount_wrong'];
  return exceedsTenders(sale, linked, record.refunds) ? ['refund_exceeds_tender'] : [];
};

/**
 * Money that a till paid out is a fact, so a broken rule only flags it. A cancellation that names no payout is a
 * request: the rules refuse it, and it is for nothing if the sale is cancelled already.
 */
export const judgeCancellation = (facts, payload, id) => {
  const { store, sale } = facts;
  const why = whyNotCancel({ ...facts, at: payload.createdAt });
  if (!payload.refunds && REASONS[why]) throw new Refusal(why, REASONS[why]);

  const due = priceCancellation(facts);
  const record = completed(payload, {
    ...due,
    id,
    storeId: store.id,
    cashierId: payload.cancelledBy,
    currency: sale.currency,
  });
  const broken = why === 'sale_cancelled' ? 'cancelled_twice' : FLAGS[why];
  return { record, goods: due.lines, doubts: broken ? [broken] : figureDoubts(facts, record, due) };
};

export const judgeReturn = (facts, payload) => {
  const { sale } = facts;
  const { lines } = payload;
  const why = whyNotReturn({ ...facts, lines });
  const isSold = ({ saleLine, productId, qty }) =>
    sale.lines[saleLine]?.productId === productId && new Decimal(qty).gt(0);
  const broken = lines.every(isSold) ? FLAGS[why] : 'over_return';

  const due = broken ? null : priceReturn({ ...facts, lines });
  const record = completed(payload, {
    saleNumber: sale.number ?? null,
    currency: sale.currency,
    taxes: due?.taxes ?? refundTaxes(lines, sale.currency),
    cashRounding: roundingOf(payload, sale.currency),
  });
  return { record, goods: lines, doubts: broken ? [broken] : figureDoubts(facts, record, due) };
};
