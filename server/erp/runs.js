import { LEDGER_KINDS, takesGoodsBack } from '../../rules/index.js';
import { getStore } from '../core/db/stores.js';
import { historyOf } from '../core/ledger/entries.js';
import { groupBy } from '../core/lists.js';
import { mergeKeyOf } from './merge.js';
import { pendingNotBehind, UNFINISHED, withoutRound } from './postings.js';

// These keep each request of a run far below a connector's time limit.
const OWN_DOCUMENTS_PER_RUN = 20;
const OWN_LINES_PER_RUN = 200;
const MERGED_LINES_PER_RUN = 750;

const takeWhile = (values, holds) => {
  const end = values.findIndex((value, index) => !holds(value, index));
  return end < 0 ? values : values.slice(0, end);
};

const linesOf = ({ posting }) => posting.document.record.lines ?? [];

const fewOf = (entries) => {
  let lineCount = 0;
  return takeWhile(entries.slice(0, OWN_DOCUMENTS_PER_RUN), (entry, index) => {
    lineCount += linesOf(entry).length;
    return index === 0 || lineCount <= OWN_LINES_PER_RUN;
  });
};

/** One till session is taken before the next, so that a document sums as many sales as it can. */
const mergeableOf = (entries) => {
  const lines = new Set();
  return takeWhile([...groupBy(entries, ({ key }) => key).values()].flat(), (entry, index) => {
    for (const { productId } of linesOf(entry)) lines.add(entry.key + productId);
    return index === 0 || lines.size <= MERGED_LINES_PER_RUN;
  });
};

/** Adds what is looked up only now, since it may have arrived after the posting was queued. */
const complete = async (db, { row, posting: { document } }) => {
  if (document.deliveryId) document.deliveryId = withoutRound(document.deliveryId);
  if (LEDGER_KINDS.includes(row.kind) && takesGoodsBack(row.kind)) {
    const { seq } = await db
      .selectFrom('ledger')
      .select('seq')
      .where('id', '=', document.record.id)
      .executeTakeFirst();
    document.history = await historyOf(db, document.record.saleId, seq);
  }
  if (row.kind === 'closing') {
    const entries = await db
      .selectFrom('erp_postings')
      .select('reference')
      .where('store_id', '=', row.store_id)
      .where('session_id', '=', row.subject_id)
      .orderBy('seq')
      .execute();
    document.entryReferences = entries.map(({ reference }) => reference);
  }
};

/**
 * A store's oldest posting as `[{ row, posting }]`, with ledger entries that come right behind it. No two are about
 * the same sale.
 */
export const nextRun = async ({ services: { db }, connector: { merges } }, storeId) => {
  const store = await getStore(db, storeId);
  const rows = await pendingNotBehind(db, UNFINISHED)
    .where('store_id', '=', storeId)
    .orderBy('seq')
    .limit(merges ?? OWN_DOCUMENTS_PER_RUN)
    .execute();
  const toEntry = (row) => {
    const posting = { kind: row.kind, reference: row.reference, store, document: JSON.parse(row.document) };
    return { row, posting, key: merges ? mergeKeyOf(posting) : null };
  };
  const entries = takeWhile(rows, ({ kind }) => LEDGER_KINDS.includes(kind)).map(toEntry);
  const run =
    entries.length === 0
      ? rows.slice(0, 1).map(toEntry)
      : [...fewOf(entries.filter(({ key }) => !key)), ...mergeableOf(entries.filter(({ key }) => key))];
  for (const entry of run) await complete(db, entry);
  return run.sort((a, b) => a.row.seq - b.row.seq);
};
