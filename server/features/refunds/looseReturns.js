import { looseReturnMovements, looseReturnSubject, refundTaxes, sum } from '../../../rules/index.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { flag } from '../../core/audit/record.js';
import { storeEntry } from '../../core/ledger/entries.js';
import { isSameTaxTable } from '../../core/ledger/saleFigures.js';
import { queuePosting } from '../../core/postings/queue.js';
import { correctedTime, moveStock } from '../../core/stock/moveStock.js';
import { isStored } from './isStored.js';

const addsUp = ({ lines, refunds, total, taxes, currency }) =>
  sum(lines.map(({ lineTotal }) => lineTotal)).eq(total) &&
  sum(refunds.map(({ amount }) => amount)).eq(total) &&
  isSameTaxTable(refundTaxes(lines, currency), taxes);

/** The customer has left with the credit, so a doubtful approval or figure is flagged, and not refused. */
export const storeLooseReturn = async (write, item) => {
  const { payload: record, replay } = item;
  const { id, number, total } = record;
  if (await isStored(write, id, record)) return;

  const approval = await checkApproval(write, record.approval, looseReturnSubject(record));
  const codes = [!approval.valid && approval.reason, !addsUp(record) && 'refund_amount_wrong'].filter(
    Boolean,
  );
  await storeEntry(write, 'looseReturn', record, item);
  const details = { number, amount: total };
  await flag(
    write,
    codes.map((code) => ({ code, entityType: 'looseReturn', entityId: id, details })),
  );

  const at = correctedTime(write, item, record.createdAt);
  const movements = looseReturnMovements(write.store, record);
  await moveStock(
    write,
    movements.map((movement) => ({ ...movement, kind: 'return', sourceId: id, at })),
  );
  await queuePosting(write, { kind: 'looseReturn', id, document: { at, movements, record }, replay });
};
