import assert from 'node:assert/strict';

/** Runs an exchange, after which nothing may wait and Odoo's stock and tenders must be ours exactly. */
export const assertSettled = async (erp, shop) => {
  const stock = await shop.stock();
  await erp.exchange();
  const { pending, failures, problem } = await shop.erp();
  assert.deepEqual({ pending, failures, problem }, { pending: 0, failures: [], problem: null });
  assert.deepEqual(await shop.stock(), stock);
  assert.deepEqual(await erp.books.stock(), stock);
  const tendersOf = async (side) => ({ ...(await side.takings()), totals: undefined });
  assert.deepEqual(await tendersOf(erp.books), await tendersOf(shop));
};
