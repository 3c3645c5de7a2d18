import { toMinor } from '../decimal.js';
import { ENTRY_KINDS } from '../ledger.js';
import { CARD_KINDS } from './codes.js';

/** Each is also the tender that draws on it. */
export const BALANCE_KINDS = Object.freeze([...CARD_KINDS, 'account']);

export const drawsOnBalance = ({ method }) => BALANCE_KINDS.includes(method);

/** The hold that keeps a gift card untouched while it is being refunded. */
export const refundHoldId = (balanceId) => `back-${balanceId.slice(0, 32)}`;

const tenderEntries = (record, comesIn) =>
  (comesIn ? record.payments.filter(({ status }) => status === 'approved') : record.refunds)
    .map((tender, place) => ({ tender, place }))
    .filter(({ tender }) => drawsOnBalance(tender))
    .map(({ tender, place }) => ({
      // A payment's own id, so that it debits once whatever record brings it.
      id: comesIn ? tender.id : `${record.id}/refund/${place}`,
      holdId: comesIn ? tender.id : null,
      kind: tender.method,
      balanceId: tender.balanceId ?? (tender.method === 'account' ? record.customerId : null),
      reference: tender.reference,
      approval: tender.approval,
      sign: comesIn ? -1 : 1,
      amount: tender.amount,
    }));

const cardLineEntries = (record, isSold) =>
  (record.lines ?? []).flatMap(({ kind, balanceId, sku, lineTotal }, place) =>
    kind === 'giftCard'
      ? {
          id: `${record.id}/line/${place}`,
          holdId: isSold || !balanceId ? null : refundHoldId(balanceId),
          kind,
          balanceId,
          reference: sku,
          sign: isSold ? 1 : -1,
          amount: lineTotal,
        }
      : [],
  );

/**
 * What a ledger entry does to balances, as `[{ id, holdId, kind, balanceId, reference, approval, currency, minor }]`.
 * A balance is what the company owes its holder, so a customer's debt is negative. Another system may leave out
 * `balanceId`.
 */
export const balanceEntries = (kind, record) => {
  const { sign, settlesAccount } = ENTRY_KINDS[kind];
  const { id, currency, customerId: balanceId, total: amount } = record;
  return [
    ...tenderEntries(record, sign > 0),
    ...cardLineEntries(record, sign > 0),
    ...(settlesAccount ? [{ id: `${id}/paid`, kind: 'account', balanceId, sign: 1, amount }] : []),
  ]
    .map(({ sign: way, amount: figure, ...entry }) => ({
      ...entry,
      currency,
      minor: way * toMinor(figure, currency),
    }))
    .filter(({ minor }) => minor !== 0);
};
