import { storeAudit } from '../outbox/operation.js';
import { applyErasures } from './erasure.js';

const ACTION = 'receipt.failed';

// A sale's timeline is read from the device's log, so that is where the server's word goes.
const logFailedEmails = async (tx, storeId, failures) => {
  for (const { saleId, at } of failures) {
    const id = `${ACTION}.${at}.${saleId}`;
    if (await tx.get('SELECT 1 FROM audit_entries WHERE entity_id = ? AND id = ?', [saleId, id])) continue;
    const entry = { id, userId: 'server', deviceId: 'server', action: ACTION, at, details: {} };
    await storeAudit(tx, storeId, [{ ...entry, entityType: 'sale', entityId: saleId }]);
  }
};

export const feed = {
  erasures: { apply: (tx, _storeId, erasures) => applyErasures(tx, erasures) },
  failedEmails: { apply: logFailedEmails },
};
