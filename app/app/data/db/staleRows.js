/** The feed's `reset` and `sweep` for a table whose rows stay in use while a restored server's are read again. */
export const keptUntilSwept = (table, topic) => ({
  reset: (tx, storeId) => tx.run(`UPDATE ${table} SET stale = 1 WHERE store_id = ?`, [storeId]),
  sweep: async (tx, storeId) => {
    await tx.run(`DELETE FROM ${table} WHERE store_id = ? AND stale`, [storeId]);
    tx.touch(topic);
  },
});
