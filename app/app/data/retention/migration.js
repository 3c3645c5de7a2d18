// The key exists only inside a transaction of `prune.js`. Without it, nothing can be deleted.
const PRUNED_BEFORE = "coalesce((SELECT value ->> '$' FROM meta WHERE key = 'pruneBefore'), '')";

export const migration = `
DROP TRIGGER ledger_no_delete;
CREATE TRIGGER ledger_no_delete BEFORE DELETE ON ledger WHEN OLD.created_at >= ${PRUNED_BEFORE}
  BEGIN SELECT RAISE(ABORT, 'ledger entries are append-only'); END;
DROP TRIGGER audit_no_delete;
CREATE TRIGGER audit_no_delete BEFORE DELETE ON audit_entries WHEN OLD.at >= ${PRUNED_BEFORE}
  BEGIN SELECT RAISE(ABORT, 'audit entries are append-only'); END;
`;
