import { recordAudit } from '../core/audit/record.js';

/** Logs how many of a store's rows the ERP changed, if any. Who changed them is in the ERP's own history. */
export const auditImport = async (write, action, count) => {
  if (count === 0) return;
  await recordAudit(write, { action, entityType: 'store', entityId: write.store.id, details: { count } });
};
