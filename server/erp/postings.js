import { sql } from 'kysely';
import { recordAudit } from '../core/audit/record.js';
import { inChunks } from '../core/lists.js';

// A posting is `pending`, then `posted`, or `failed` until someone retries it or a manager has it `dismissed`.
export const UNFINISHED = ['pending', 'failed'];

// A delivery that came short is expected again under the ERP's same id, while ours is locked once validated.
export const roundId = (id, round) => (round === 1 ? id : `${id}~${round}`);
export const withoutRound = (id) => id.replace(/~\d+$/, '');

const REFERENCES_PER_UPDATE = 500;

const update = async ({ trx, store }, table, rows, values) => {
  const references = rows.map(({ reference }) => reference);
  for (const chunk of inChunks(references, REFERENCES_PER_UPDATE)) {
    await trx
      .updateTable(table)
      .set(values)
      .where('store_id', '=', store.id)
      .where('reference', 'in', chunk)
      .execute();
  }
};

export const updatePostings = (write, rows, values) => update(write, 'erp_postings', rows, values);

/** From here on the ERP's levels are taken to hold the postings' movements. */
export const noteGoodsPosted = async (write, rows) => {
  await updatePostings(write, rows, { goods_posted: 1 });
  await update(write, 'erp_movements', rows, { posted: 1 });
};

export const forgetMovements = async (db, storeId, references) => {
  for (const chunk of inChunks([...new Set(references)], REFERENCES_PER_UPDATE)) {
    await db
      .deleteFrom('erp_movements')
      .where('store_id', '=', storeId)
      .where('reference', 'in', chunk)
      .execute();
  }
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

// As an expression, the state is no way to find these: in a backlog, it is that of them all.
const others = (selectFrom, states) =>
  selectFrom('erp_postings as other')
    .select('other.seq')
    .whereRef('other.store_id', '=', 'posting.store_id')
    .where(sql`other.state || ''`, 'in', states);

/**
 * Pending postings that follow none in `states` about the same sale, delivery or order. A closing follows every entry
 * of its till session, whenever that arrived.
 */
export const pendingNotBehind = (db, states) =>
  db
    .selectFrom('erp_postings as posting')
    .selectAll()
    .where('state', '=', 'pending')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          others(selectFrom, states)
            .whereRef('other.subject_id', '=', 'posting.subject_id')
            .whereRef('other.seq', '<', 'posting.seq'),
        ),
      ),
    )
    .where(({ eb, not, exists, selectFrom }) =>
      eb('kind', '<>', 'closing').or(
        not(exists(others(selectFrom, states).whereRef('other.session_id', '=', 'posting.subject_id'))),
      ),
    );
