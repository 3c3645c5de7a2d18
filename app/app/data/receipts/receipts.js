import { Refusal, saleIdOf } from '../../../../rules/index.js';

const ACTIONS = { print: 'receipt.printed', email: 'receipt.emailed', none: 'receipt.declined' };

const saveReceipt = async (op, receipt) => {
  const { id, kind, record, channel, duplicate = false, email = null, itemId = null } = receipt;
  const saleId = saleIdOf(kind, record);
  await op.db.run(
    'INSERT INTO receipts (id, store_id, sale_id, channel, email, item_id, created_at) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [id, op.store.id, saleId, channel, email, itemId, op.now],
  );
  const action = channel === 'print' && duplicate ? 'receipt.reprinted' : ACTIONS[channel];
  op.audit(action, 'sale', saleId, { kind, number: record.number, duplicate });
};

/** Notes that the receipt of a ledger entry was printed, or that the customer wanted none. */
export const recordReceipt = (data, { kind, record, channel, duplicate }) =>
  data.operate((op) => saveReceipt(op, { id: op.newId(), kind, record, channel, duplicate }));

/** Queues the receipt for the server to send. The address goes in no audit entry. */
export const emailReceipt = (data, { kind, record, email, language, duplicate = false }) =>
  data.operate(async (op) => {
    if (!op.store.mail) throw new Refusal('no_mail_server');
    const id = op.newId();
    const saleId = saleIdOf(kind, record);
    const entryId = kind === 'sale' ? undefined : record.id;
    const itemId = await op.send({
      entityType: 'receipt',
      entityId: saleId,
      payload: { id, saleId, entryId, email, language, duplicate, createdAt: op.now },
      keep: false,
    });
    await saveReceipt(op, { id, kind, record, channel: 'email', duplicate, email, itemId });
  });
