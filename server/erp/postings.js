import { recordAudit } from '../core/audit/record.js';

// A posting is `pending`, then `posted`, or `failed` until someone retries it or a manager has it `dismissed`.
export const UNFINISHED = ['pending', 'failed'];

// A delivery that came short is expected again under the ERP's same id, while ours is locked once validated.
export const roundId = (id, round) => (round === 1 ? id : `${id}~${round}`);
export const withoutRound = (id) => id.replace(/~\d+$/, '');

const own = (query, { store_id: storeId, reference }) =>
  query.where('store_id', '=', storeId).where('reference', '=', reference);

export const updatePosting = (write, row, values) =>
  own(write.trx.updateTable('erp_postings').set(values), row).execute();

/** From here on the ERP's levels are taken to hold the posting's movements. */
export const noteGoodsPosted = async (write, row) => {
  await updatePosting(write, row, { goods_posted: 1 });
  await own(write.trx.updateTable('erp_movements').set({ posted: 1 }), row).execute();
};

export const auditPosting = (write, row, action, { userId, deviceId, ...details }) =>
  recordAudit(write, {
    userId,
    deviceId,
    action,
    entityType: 'erpPosting',
    entityId: row.subject_id,
    details: { reference: row.reference, ...details },
  });

/** Pending postings that follow none in `states` about the same sale, delivery or order. */
export const pendingNotBehind = (db, states) =>
  db
    .selectFrom('erp_postings as posting')
    .selectAll()
    .where('state', '=', 'pending')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('erp_postings as earlier')
            .select('earlier.seq')
            .whereRef('earlier.store_id', '=', 'posting.store_id')
            .whereRef('earlier.subject_id', '=', 'posting.subject_id')
            .whereRef('earlier.seq', '<', 'posting.seq')
            .where('earlier.state', 'in', states),
        ),
      ),
    );
