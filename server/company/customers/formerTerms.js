// What priced a customer's goods before it was changed, since a sale may arrive long after its cart began.
// A `customer`'s terms are the id of their list, a `list`'s its record, and a list's `prices` the rows of one product.
import { insertRows } from '../../core/db/bulk.js';

/** Keeps `replaced`, each `{ ownerId, productId?, terms }`, in the company's write. */
export const keepFormerTerms = ({ trx, now, nextSeq }, kind, replaced) =>
  insertRows(
    trx,
    'former_terms',
    replaced.map(({ ownerId, productId = '', terms }) => ({
      kind,
      owner_id: ownerId,
      product_id: productId,
      replaced_at: now,
      seq: nextSeq(),
      terms: JSON.stringify(terms),
    })),
  );

/** The terms that were still in force at `since` or later, as `[{ at, productId, terms }]` in the order replaced. */
export const formerTerms = async (db, kind, ownerId, since, productIds = ['']) => {
  const rows = await db
    .selectFrom('former_terms')
    .selectAll()
    .where('kind', '=', kind)
    .where('owner_id', '=', ownerId)
    .where('replaced_at', '>=', since)
    .where('product_id', 'in', productIds)
    .orderBy('replaced_at')
    .orderBy('seq')
    .execute();
  return rows.map((row) => ({
    at: row.replaced_at,
    productId: row.product_id,
    terms: JSON.parse(row.terms),
  }));
};
