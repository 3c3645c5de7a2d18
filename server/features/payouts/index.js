import { ACCESS, canonical, Decimal, priceSale, Refusal, sum } from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { findEntry, storeEntry } from '../../core/ledger/entries.js';
import { amountDue, isSame, isSameTaxTable } from '../../core/ledger/saleFigures.js';
import { queuePosting } from '../../core/postings/queue.js';
import { correctedTime } from '../../core/stock/moveStock.js';

const addsUp = (payout, store) => {
  const { total, taxes } = priceSale(payout);
  return (
    isSame(total, payout.total) &&
    isSameTaxTable(taxes, payout.taxes) &&
    sum(payout.lines.map(({ lineTotal }) => lineTotal)).eq(total) &&
    sum(payout.refunds.map(({ amount }) => amount)).eq(amountDue(payout)) &&
    new Decimal(payout.cashRounding ?? 0).abs().lte(store.cashRounding ?? 0)
  );
};

/** The cash has left the drawer, so a payout is stored whatever its figures, and flagged if they are wrong. */
const storePayout = async (write, item) => {
  const { payload: record, replay } = item;
  const { id, number, total } = record;
  const earlier = await findEntry(write.trx, id);
  if (earlier && canonical(earlier.record) !== canonical(record)) {
    throw new Refusal('id_reused', 'Another record already has this id', { field: 'payload.id' });
  }
  if (earlier) return;

  await storeEntry(write, 'payout', record, item);
  if (!addsUp(record, write.store)) {
    const details = { number, amount: total };
    await flag(write, { code: 'payout_amount_wrong', entityType: 'payout', entityId: id, details });
  }
  const at = correctedTime(write, item, record.createdAt);
  await queuePosting(write, { kind: 'payout', id, document: { at, movements: [], record }, replay });
};

export default {
  outbox: {
    payout: {
      roles: ACCESS.till,
      action: 'payout.made',
      authorOf: ({ payload }) => payload.cashierId,
      apply: storePayout,
    },
  },
};
