import { businessDay, ledgerFigures, storeTime, toMinor } from '../../../../rules/index.js';

/** Stores a ledger entry, this till's or another's. One that is here already is left as it is. */
export const storeEntry = async (tx, store, kind, record) => {
  const { total, tenders, cashRounding } = ledgerFigures(kind, record);
  const amounts = [total, tenders.cash, tenders.card, tenders.voucher, cashRounding];
  await tx.run(
    `INSERT INTO ledger (id, kind, store_id, sale_id, device_id, till_session_id, number, cashier_id, created_at,
       business_day, hour, total_minor, cash_minor, card_minor, voucher_minor, rounding_minor, record)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    [
      record.id,
      kind,
      store.id,
      record.saleId ?? record.id,
      record.deviceId ?? null,
      record.tillSessionId ?? null,
      record.number ?? null,
      record.cashierId,
      new Date(record.createdAt).toISOString(),
      businessDay(store, record.createdAt),
      storeTime(store, record.createdAt).hour,
      ...amounts.map((amount) => toMinor(amount, record.currency)),
      JSON.stringify(record),
    ],
  );
  tx.touch('ledger');
};
