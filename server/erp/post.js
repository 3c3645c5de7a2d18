import { LIMITS, Refusal } from '../../rules/index.js';
import { getStore } from '../stores/stores.js';
import {
  auditPosting,
  noteGoodsPosted,
  pendingNotBehind,
  UNFINISHED,
  updatePosting,
  withoutRound,
} from './postings.js';

// A long queue must not keep prices and disabled users waiting.
const POSTING_TURN_MS = 30_000;

const nextPosting = (db) =>
  pendingNotBehind(db, UNFINISHED).orderBy('queued_at').orderBy('seq').limit(1).executeTakeFirst();

const post = async ({ services, connector, assertHeld, change }, row) => {
  const document = JSON.parse(row.document);
  if (document.deliveryId) document.deliveryId = withoutRound(document.deliveryId);
  const store = await getStore(services.db, row.store_id);
  const posting = { kind: row.kind, reference: row.reference, store, document };

  const passes = async (step) => {
    await assertHeld();
    try {
      await connector[step](posting);
      return true;
    } catch (error) {
      if (error.code === 'erp_unavailable') throw error;
      if (!(error instanceof Refusal)) services.log.error({ err: error }, 'The ERP connector failed');
      const reason = error.message.slice(0, LIMITS.reasonLength);
      const cause =
        error instanceof Refusal ? (error.details.cause ?? { code: 'own_words' }) : { code: 'fault' };
      await change(store.id, async (write) => {
        await updatePosting(write, row, {
          state: 'failed',
          reason,
          cause: JSON.stringify(cause),
        });
        await auditPosting(write, row, 'erp.refused', { reason, cause });
      });
      return false;
    }
  };

  if (!row.goods_posted) {
    if (!(await passes('postGoods'))) return;
    await change(store.id, (write) => noteGoodsPosted(write, row));
  }
  if (!(await passes('postMoney'))) return;
  // The row stays as proof that it was posted; the ledger has its content.
  await change(store.id, (write) =>
    updatePosting(write, row, { state: 'posted', reason: null, cause: null, document: '{}' }),
  );
};

/** Posts the queue, oldest first. With no answer from the ERP it throws, and that posting is resumed next time. */
export const postQueue = async (link) => {
  const until = performance.now() + POSTING_TURN_MS;
  while (performance.now() < until) {
    const row = await nextPosting(link.services.db);
    if (!row) return;
    await post(link, row);
  }
};
