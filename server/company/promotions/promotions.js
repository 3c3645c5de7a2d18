// A markdown key is kept as a promotion of the kind `markdown`, which no till applies by itself.
import {
  canonical,
  checkPromotion,
  checkShape,
  isMarkdownKey,
  isZero,
  PROMOTION_TERMS,
  Refusal,
  toPlain,
  toPrice,
} from '../../../rules/index.js';
import { MarkdownKey, Promotion } from '../../../rules/schemas/promotions.js';
import { oldValues, recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { refuseIfChanged } from '../../core/http/editing.js';

const revisions = (db, storeId) => selectInStore(db, 'promotions', storeId).select('record');
const latest = (db, storeId) => revisions(db, storeId).where('replaced_at', 'is', null);

const present = (rows) => rows.map(({ record }) => JSON.parse(record)).filter(({ removed }) => !removed);

/** A store's promotions and markdown keys, the last changed first. */
export const listPromotions = async (db, storeId) =>
  present(await latest(db, storeId).orderBy('seq', 'desc').execute());

/** The revisions of these promotions that nothing had replaced before `since`. */
export const revisionsSince = async (db, storeId, ids, since) => {
  const standing = revisions(db, storeId).where((where) =>
    where.or([where('replaced_at', 'is', null), where('replaced_at', '>=', since)]),
  );
  return present(await selectByKeys(standing, 'id', ids));
};

const refuse = (field, expected) => {
  throw new Refusal('invalid', `${field} must be ${expected}`, { field });
};

const checkPercent = ({ percent }) => isZero(percent) && refuse('percent', 'more than zero');

const promotionOf = (given, { currency }) => {
  checkShape(Promotion, given, '');
  checkPromotion(given);
  const { kind, productIds, categories, from, until } = given;
  if (from && until && until < from) refuse('until', 'no earlier than from');
  const has = (term) => PROMOTION_TERMS[kind].includes(term) || undefined;
  if (has('percent')) checkPercent(given);
  return {
    name: given.name.trim(),
    kind,
    percent: has('percent') && toPlain(given.percent),
    price: has('price') && toPrice(given.price, currency),
    minQty: kind === 'price' && !isZero(given.minQty) ? toPlain(given.minQty) : undefined,
    nth: has('nth') && given.nth,
    qty: has('qty') && given.qty,
    productIds: productIds ? [...new Set(productIds)] : undefined,
    categories: categories ? [...new Set(categories.map((category) => category.trim()))] : undefined,
    from: from ?? undefined,
    until: until ?? undefined,
  };
};

const markdownKeyOf = (given) => {
  checkShape(MarkdownKey, given, '');
  checkPromotion({ kind: 'percent', percent: given.percent });
  checkPercent(given);
  return { name: given.name.trim(), kind: 'markdown', percent: toPlain(given.percent) };
};

/** The latest `revision` under this id, and what is `stored` there unless it was removed. */
const readLatest = async ({ trx, store }, id, entityType) => {
  const rows = await latest(trx, store.id).select('revision').where('id', '=', id).execute();
  const [stored] = present(rows);
  if (stored && isMarkdownKey(stored) !== (entityType === 'markdownKey'))
    throw new Refusal('id_reused', 'Another record already has this id', { field: 'id' });
  return { stored, revision: rows[0]?.revision ?? 0 };
};

const addRevision = async ({ trx, store, now, nextSeq }, record) => {
  const { id, revision } = record;
  await trx
    .updateTable('promotions')
    .set({ replaced_at: now })
    .where('store_id', '=', store.id)
    .where('id', '=', id)
    .where('revision', '=', revision - 1)
    .execute();
  const row = { store_id: store.id, id, revision, seq: nextSeq(), record: JSON.stringify(record) };
  await insertRows(trx, 'promotions', [row]);
  return JSON.parse(row.record);
};

const audit = (write, entityType, verb, entityId, details, by) =>
  recordAudit(write, { ...by, action: `${entityType}.${verb}`, entityType, entityId, details });

const changing =
  (entityType, termsOf) =>
  async (write, { id, version, ...given }, by) => {
    const terms = termsOf(given, write.store);
    const { stored, revision } = await readLatest(write, id, entityType);
    // A form whose answer was lost sends the same again.
    if (stored && canonical(stored) === canonical({ id, revision, ...terms })) return stored;
    refuseIfChanged(stored, version);
    const nulled = Object.fromEntries(Object.entries(terms).map(([field, value]) => [field, value ?? null]));
    const before = stored && oldValues(stored, nulled);
    const after = before ? Object.fromEntries(Object.keys(before).map((key) => [key, nulled[key]])) : terms;
    await audit(
      write,
      entityType,
      stored ? 'updated' : 'created',
      id,
      { name: terms.name, before, after },
      by,
    );
    return addRevision(write, { id, revision: revision + 1, ...terms });
  };

const removing =
  (entityType) =>
  async (write, { id, version }, by) => {
    const { stored, revision } = await readLatest(write, id, entityType);
    if (!stored) return;
    refuseIfChanged(stored, version);
    await addRevision(write, { id, revision: revision + 1, removed: true });
    const before = { ...stored, id: undefined, revision: undefined };
    await audit(write, entityType, 'removed', id, { name: stored.name, before }, by);
  };

/** Each checks, saves and audits `{ id, version?, ...fields }`. `version` is that of the record that it replaces. */
export const changePromotion = changing('promotion', promotionOf);
export const changeMarkdownKey = changing('markdownKey', markdownKeyOf);

export const removePromotion = removing('promotion');
export const removeMarkdownKey = removing('markdownKey');
