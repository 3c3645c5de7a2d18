import { UNSETTLED_REFUNDS } from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';
import { syncStateSql } from '../outbox/queue.js';

export const REFUND_TOPICS = ['refunds', 'resolutions'];

const LISTED_SETTLED = 500;

// A request whose cause a manager gave up on in the Sync center will never reach the server.
const OF_STORE = `store_id = ? AND (status <> 'queued' OR ${syncStateSql('refund_requests.sale_id')} <> 'resolved')`;
const UNSETTLED = JSON.stringify(UNSETTLED_REFUNDS);

// Tells apart the requests of one sale: each is number `place` of `ofSale`.
const SIBLINGS =
  'SELECT count(*) FROM refund_requests AS other WHERE other.sale_id = refund_requests.sale_id';
const COLUMNS = `request, (${SIBLINGS}) AS ofSale,
  (${SIBLINGS} AND (other.created_at, other.id) <= (refund_requests.created_at, refund_requests.id)) AS place`;

const select = async (db, storeId, rest, params) => {
  const rows = await db.all(`SELECT ${COLUMNS} FROM refund_requests WHERE ${OF_STORE} AND ${rest}`, [
    storeId,
    ...params,
  ]);
  return rows.map(({ request, place, ofSale }) => ({ ...JSON.parse(request), place, ofSale }));
};

export const readRefund = async (db, storeId, id) => (await select(db, storeId, 'id = ?', [id]))[0] ?? null;

export const findRefund = (data, id) => readRefund(data.db, data.storeId(), id);

export const refundsOfSale = (data, saleId) =>
  select(data.db, data.storeId(), 'sale_id = ? ORDER BY created_at, id', [saleId]);

/** Every request that still needs someone, longest waiting first; or the latest settled ones. */
export const listRefunds = (data, { settled = false } = {}) =>
  select(
    data.db,
    data.storeId(),
    settled
      ? `status NOT ${IN_LIST} ORDER BY created_at DESC LIMIT ${LISTED_SETTLED}`
      : `status ${IN_LIST} ORDER BY created_at`,
    [UNSETTLED],
  );

export const countUnsettledRefunds = async (data) => (await listRefunds(data)).length;

/** Stores requests unless a later version is here already: the feed and the terminal's answer race each other. */
export const saveRefunds = async (tx, storeId, requests) => {
  await tx.run(
    `INSERT INTO refund_requests (store_id, id, sale_id, status, seq, created_at, request)
     SELECT ?, value ->> 'id', value ->> 'saleId', value ->> 'status', value ->> 'seq', value ->> 'createdAt', value
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET status = excluded.status, seq = excluded.seq, request = excluded.request
     WHERE excluded.seq > seq`,
    [storeId, JSON.stringify(requests)],
  );
  tx.touch('refunds');
};

export const feed = {
  refundRequests: {
    apply: saveRefunds,
    // Replays make again the requests that the restored server has lost.
    reset: async (tx, storeId) => {
      await tx.run("DELETE FROM refund_requests WHERE store_id = ? AND status <> 'queued'", [storeId]);
      tx.touch('refunds');
    },
  },
};
