import { canonical, drawsOnBalance, Refusal, toAmount } from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { flag } from '../../core/audit/record.js';
import { findEntry, storeEntry } from '../../core/ledger/entries.js';
import { amountDue, amountPaid } from '../../core/ledger/saleFigures.js';
import { queuePosting } from '../../core/postings/queue.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { claimCardPayments } from '../cards/claims.js';

/** Stores what a customer paid on their account. Like a sale it took money, so a doubt only flags it. */
export const storeSettlement = async (write, item) => {
  const { payload: record, replay } = item;
  const { id, total, currency, number } = record;
  const earlier = await findEntry(write.trx, id);
  if (earlier && canonical(earlier.record) === canonical(record)) return;
  if (earlier) throw new Refusal('id_reused', 'Another record already has this id', { field: 'payload.id' });

  await storeEntry(write, 'settlement', record, item);
  await claimCardPayments(write, [record]);
  const paid = amountPaid(record);
  const codes = [
    (!paid.eq(amountDue(record)) || record.payments.some(drawsOnBalance)) && 'payments_differ',
    !(await findCustomer(write.trx, record.customerId)) && 'customer_unknown',
  ];
  const details = { number, total, paid: toAmount(paid, currency) };
  await flag(
    write,
    codes.filter(Boolean).map((code) => ({ code, entityType: 'settlement', entityId: id, details })),
  );
  const document = { at: correctedTime(write, item, record.createdAt), movements: [], record };
  await queuePosting(write, { kind: 'settlement', id, document, replay });
};
