import {
  cardRefundOutcomes,
  heldQuantities,
  isZero,
  saleStanding,
  whyNotCancel,
  whyNotReturn,
} from '../../../../rules/index.js';
import { readUnpaidCards } from '../cards/corrections.js';
import { refundsOfSale } from '../cards/refundList.js';
import { readSaleWithLinked } from '../ledger/readSaleWithLinked.js';
import { syncStateOf } from '../outbox/queue.js';
import { refreshSale } from './merge.js';

// The ledger tells these better than the log does, and for every till.
const TOLD_BY_LEDGER = ['sale.paid', 'sale.cancelled', 'sale.returned'];

const entryEvent = ({ kind, record }) => ({
  key: record.id,
  type: kind,
  at: record.createdAt,
  userId: record.cashierId,
  userName: record.cashierName,
  approverId: kind === 'sale' ? null : record.approval?.approverId,
  reason: record.cancelReason ?? record.reason,
  record,
});

/** A cancellation or a return with what it has `givenBack` and what is `stillDue` to a card, then its corrections. */
const takeBackEvents = (entry, allOutcomes) => {
  const event = entryEvent(entry);
  const outcomes = allOutcomes.filter(({ record }) => record === entry.record);
  const cards = (isRefunded) =>
    outcomes
      .filter(({ request, due }) => !isZero(due) && (request.status === 'refunded') === isRefunded)
      .map(({ due }) => ({ method: 'card', amount: due }));
  const handedOver = entry.record.refunds.filter(({ method }) => method !== 'card');
  const corrections = outcomes
    .filter(({ correction }) => !isZero(correction))
    .map(({ request, correction, reason }) => ({
      key: `${event.key}/${request.id}`,
      type: 'correction',
      at: event.at,
      correction: { amount: correction, reason, number: entry.record.number },
      ...(reason === 'waived' && { approverId: request.settledBy, reason: request.note }),
    }));
  return [{ ...event, givenBack: [...cards(true), ...handedOver], stillDue: cards(false) }, ...corrections];
};

const readTimeline = async (data, sale, linked) => {
  const outcomes = cardRefundOutcomes(linked, await refundsOfSale(data, sale.id));
  const logged = await data.db.all('SELECT id, action, user_id, at FROM audit_entries WHERE entity_id = ?', [
    sale.id,
  ]);
  const unpaid = (await readUnpaidCards(data)).filter(({ record }) => record.id === sale.id);
  const { approval } = sale;
  // Another till's clock may be behind, but nothing is taken back before it is sold.
  const orderOf = ({ type, at }) =>
    type === 'discount' ? 0 : Math.max(Date.parse(at), Date.parse(sale.createdAt));
  return [
    ...(approval
      ? [{ key: 'discount', type: 'discount', at: approval.at, userId: approval.approverId }]
      : []),
    entryEvent({ kind: 'sale', record: sale }),
    ...unpaid.map(({ paymentId, correction, reason }) => ({
      key: paymentId,
      type: 'correction',
      at: sale.createdAt,
      correction: { amount: correction, reason, number: sale.number },
    })),
    ...linked.flatMap((entry) => takeBackEvents(entry, outcomes)),
    ...logged
      .filter(
        ({ action, at }) => !TOLD_BY_LEDGER.includes(action) && Date.parse(at) >= Date.parse(sale.createdAt),
      )
      .map(({ id, action, user_id: userId, at }) => ({ key: id, type: 'logged', action, at, userId })),
  ].sort((a, b) => orderOf(a) - orderOf(b));
};

/** All that the device knows of a sale, or null. Topics: `ledger`, `outbox`, `audit` and `refunds`. */
export const readSaleDetail = async (data, saleId) => {
  const store = data.store();
  const found = await readSaleWithLinked(data.db, store.id, saleId);
  if (!found) return null;
  const { sale, linked } = found;
  return {
    sale,
    linked,
    standing: saleStanding(sale, linked),
    held: heldQuantities(sale, linked),
    whyNotCancel: whyNotCancel({ store, sale, linked, at: data.clock.now() }),
    whyNotReturn: whyNotReturn({ sale, linked }),
    syncState: await syncStateOf(data, saleId),
    timeline: await readTimeline(data, sale, linked),
  };
};

/** The id of the sale with this `saleId`, or behind the receipt or slip with this `number`, here or on the server. */
export const findSale = async (data, { saleId, number }) => {
  const find = () =>
    data.db.get('SELECT sale_id FROM ledger WHERE (id = ? OR number = ? COLLATE NOCASE) AND store_id = ?', [
      saleId ?? null,
      number ?? null,
      data.storeId(),
    ]);
  const row = (await find()) ?? ((await refreshSale(data, { saleId, number })) && (await find()));
  return row?.sale_id ?? null;
};
