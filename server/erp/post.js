import { setTimeout as sleep } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';
import { LIMITS, Refusal } from '../../rules/index.js';
import { refused } from './errors.js';
import { auditPosting, noteGoodsPosted, pendingNotBehind, UNFINISHED, updatePostings } from './postings.js';
import { nextRun } from './runs.js';

// A long queue must not keep prices and disabled users waiting.
const POSTING_TURN_MS = 30_000;
// While one store posts, the others' queues are looked at this often.
const LOOK_EVERY_MS = 1_000;

const noteRefusal = ({ services, change }, row, error) => {
  if (!(error instanceof Refusal)) services.log.error({ err: error }, 'The ERP connector failed');
  const reason = error.message.slice(0, LIMITS.reasonLength);
  const cause = error instanceof Refusal ? (error.details.cause ?? { code: 'own_words' }) : { code: 'fault' };
  return change(row.store_id, async (write) => {
    await updatePostings(write, [row], { state: 'failed', reason, cause: JSON.stringify(cause) });
    await auditPosting(write, row, 'erp.refused', { reason, cause });
  });
};

const checkPosting = ({ name, posts }, { kind, document: { closing, entryReferences } }) => {
  if (!posts.includes(kind)) {
    throw refused(`The ${name} connector cannot post a ${kind}.`, { code: 'unknown_kind', name: kind });
  }
  // A closing can overtake one of its sales on the way here. That sale's arrival queues it again.
  const expected = closing && Object.values(closing.kinds).reduce((all, { count }) => all + count, 0);
  if (closing && entryReferences.length < expected) {
    throw refused('Some of the sales of this closing have not reached the server.', {
      code: 'sales_awaited',
    });
  }
};

// The row stays as proof that it was posted; the ledger has its content.
const notePosted = (write, rows) =>
  updatePostings(write, rows, { state: 'posted', reason: null, cause: null, document: '{}' });

/** Gives the ERP's refusal, if any. No answer from it, or a failure of our own database, is thrown. */
const takeStep = async (link, run, step, notePassed) => {
  if (run.length === 0) return null;
  await link.assertHeld();
  try {
    for (const { posting } of run) checkPosting(link.connector, posting);
    await link.connector[step](run.map(({ posting }) => posting));
  } catch (error) {
    if (error.code === 'erp_unavailable') throw error;
    return error;
  }
  const rows = run.map(({ row }) => row);
  await link.change(rows[0].store_id, (write) => notePassed(write, rows));
  for (const row of rows) row.goods_posted = 1;
  return null;
};

/** Every step is safe to repeat, so a run that is refused goes again in halves, down to the posting at fault. */
const postRun = async (link, run, pace) => {
  const unmoved = run.filter(({ row }) => !row.goods_posted);
  const refusal = await pace.inTurn(
    async () =>
      (await takeStep(link, unmoved, 'postGoods', noteGoodsPosted)) ??
      takeStep(link, run, 'postMoney', notePosted),
  );
  if (!refusal) return;
  if (run.length === 1) return noteRefusal(link, run[0].row, refusal);
  const half = Math.ceil(run.length / 2);
  await postRun(link, run.slice(0, half), pace);
  if (!pace.isOver()) await postRun(link, run.slice(half), pace);
};

const storesWaiting = async (db) => {
  const rows = await db
    .selectFrom('stores')
    .select('id')
    .where(({ exists, ref }) =>
      exists(pendingNotBehind(db, UNFINISHED).where('store_id', '=', ref('stores.id'))),
    )
    .execute();
  return rows.map(({ id }) => id);
};

/**
 * Posts each store's queue, oldest first, the stores taking turns or going side by side. A store that gets no answer
 * is put in `link.halted`, with its error, for the rest of the exchange: its run is resumed in the next.
 */
export const postQueue = async (link) => {
  const until = performance.now() + POSTING_TURN_MS;
  const turns = new Semaphore(link.connector.storesAtOnce ?? 1);
  const pace = { inTurn: (work) => turns.runExclusive(work), isOver: () => performance.now() > until };
  const running = new Map();
  const start = (storeId) => {
    const isLate = pace.isOver();
    const done = nextRun(link, storeId)
      .then((run) => postRun(link, run, pace))
      .catch((error) => link.halted.set(storeId, error))
      .finally(() => running.delete(storeId));
    running.set(storeId, { done, isLate });
  };

  try {
    do {
      // A run that outlasts the turn keeps it open for the other stores.
      const isOpen = !pace.isOver() || [...running.values()].some(({ isLate }) => !isLate);
      const waiting = isOpen ? await storesWaiting(link.services.db) : [];
      for (const storeId of waiting) if (!running.has(storeId) && !link.halted.has(storeId)) start(storeId);
      if (running.size === 0) return;
      const look = sleep(LOOK_EVERY_MS, undefined, { ref: false });
      await Promise.race([look, ...[...running.values()].map(({ done }) => done)]);
    } while (!link.services.signal.aborted);
  } finally {
    await Promise.all([...running.values()].map(({ done }) => done));
  }
};
