import { heldQuantities, saleStanding, whyNotCancel, whyNotReturn } from '../../../../rules/index.js';
import { readSale } from '../ledger/readSale.js';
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

const readTimeline = async (db, sale, linked) => {
  const logged = await db.all('SELECT id, action, user_id, at FROM audit_entries WHERE entity_id = ?', [
    sale.id,
  ]);
  const { approval } = sale;
  // Another till's clock may be behind, but nothing is taken back before it is sold.
  const orderOf = ({ type, at }) =>
    type === 'discount' ? 0 : Math.max(Date.parse(at), Date.parse(sale.createdAt));
  return [
    ...(approval
      ? [{ key: 'discount', type: 'discount', at: approval.at, userId: approval.approverId }]
      : []),
    ...[{ kind: 'sale', record: sale }, ...linked].map(entryEvent),
    ...logged
      .filter(
        ({ action, at }) => !TOLD_BY_LEDGER.includes(action) && Date.parse(at) >= Date.parse(sale.createdAt),
      )
      .map(({ id, action, user_id: userId, at }) => ({ key: id, type: 'logged', action, at, userId })),
  ].sort((a, b) => orderOf(a) - orderOf(b));
};

/** All that the device knows of a sale, or null. Topics: `ledger`, `outbox` and `audit`. */
export const readSaleDetail = async (data, saleId) => {
  const store = data.store();
  const found = await readSale(data.db, store.id, saleId);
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
    timeline: await readTimeline(data.db, sale, linked),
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
