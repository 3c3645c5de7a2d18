// Other tills' entries are fetched by day, not through the feed. A restored server numbers them anew.
export const feed = {
  ledger: { reset: (tx, storeId) => tx.run('DELETE FROM history_merged_days WHERE store_id = ?', [storeId]) },
};
