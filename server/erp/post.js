import { LEDGER_KINDS, LIMITS, Refusal } from '../../rules/index.js';
import { groupBy } from '../core/lists.js';
import { getStores } from '../core/db/stores.js';
import { refused } from './errors.js';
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
// Together these keep each request of a run far below the connector's time limit.
const ENTRIES_PER_RUN = 20;
const LINES_PER_RUN = 200;

/** The oldest posting, with the ledger entries that come right behind it. No two are about the same sale. */
const nextRun = async (db) => {
  const oldest = pendingNotBehind(db, UNFINISHED).orderBy('queued_at').orderBy('seq');
  const rows = await oldest.limit(ENTRIES_PER_RUN).execute();
  const stores = await getStores(db, [...new Set(rows.map((row) => row.store_id))]);
  const run = [];
  let lineCount = 0;
  for (const row of rows) {
    const document = JSON.parse(row.document);
    lineCount += LEDGER_KINDS.includes(row.kind) ? document.record.lines.length : Infinity;
    if (run.length > 0 && lineCount > LINES_PER_RUN) break;
    if (document.deliveryId) document.deliveryId = withoutRound(document.deliveryId);
    const store = stores.find(({ id }) => id === row.store_id);
    run.push({ row, posting: { kind: row.kind, reference: row.reference, store, document } });
  }
  return run;
};

const noteRefusal = ({ services, change }, row, error) => {
  if (!(error instanceof Refusal)) services.log.error({ err: error }, 'The ERP connector failed');
  const reason = error.message.slice(0, LIMITS.reasonLength);
  const cause = error instanceof Refusal ? (error.details.cause ?? { code: 'own_words' }) : { code: 'fault' };
  return change(row.store_id, async (write) => {
    await updatePosting(write, row, { state: 'failed', reason, cause: JSON.stringify(cause) });
    await auditPosting(write, row, 'erp.refused', { reason, cause });
  });
};

const checkKind = ({ name, posts }, { kind }) => {
  if (posts.includes(kind)) return;
  throw refused(`The ${name} connector cannot post a ${kind}.`, { code: 'unknown_kind', name: kind });
};

/** Gives the part of `run` that was refused. Every step is safe to repeat, so a run that fails goes again one by one. */
const takeStep = async (link, run, step, notePassed) => {
  if (run.length === 0) return [];
  await link.assertHeld();
  try {
    for (const { posting } of run) checkKind(link.connector, posting);
    await link.connector[step](run.map(({ posting }) => posting));
  } catch (error) {
    if (error.code === 'erp_unavailable') throw error;
    if (run.length === 1) return noteRefusal(link, run[0].row, error).then(() => run);
    const failed = [];
    for (const each of run) failed.push(...(await takeStep(link, [each], step, notePassed)));
    return failed;
  }
  for (const [storeId, passed] of groupBy(run, ({ row }) => row.store_id)) {
    await link.change(storeId, async (write) => {
      for (const { row } of passed) await notePassed(write, row);
    });
  }
  return [];
};

// The row stays as proof that it was posted; the ledger has its content.
const notePosted = (write, row) =>
  updatePosting(write, row, { state: 'posted', reason: null, cause: null, document: '{}' });

/** Posts the queue, oldest first. With no answer from the ERP it throws, and that run is resumed next time. */
export const postQueue = async (link) => {
  const until = performance.now() + POSTING_TURN_MS;
  while (performance.now() < until) {
    const run = await nextRun(link.services.db);
    if (run.length === 0) return;
    const unmoved = run.filter(({ row }) => !row.goods_posted);
    const failed = await takeStep(link, unmoved, 'postGoods', noteGoodsPosted);
    const moved = run.filter((each) => !failed.includes(each));
    await takeStep(link, moved, 'postMoney', notePosted);
  }
};
