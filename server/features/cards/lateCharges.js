import { sql } from 'kysely';
import { fromMinor } from '../../../rules/index.js';
import { writeStore } from '../../core/db/writeStore.js';
import { openCartRefunds } from './refundRequests.js';

const lateCharges = (db) =>
  db
    .selectFrom('card_transactions as charge')
    .innerJoin('ledger as sale', (join) =>
      join.onRef('sale.id', '=', 'charge.sale_id').onRef('sale.store_id', '=', 'charge.store_id'),
    )
    .selectAll('charge')
    .select('sale.number')
    // A literal, so that the partial index serves the query.
    .where('charge.reviewed', '=', sql.lit(0))
    .where('charge.status', '=', 'approved')
    .where('charge.slip_status', '=', 'declined');

/**
 * Opens the refund of each charge that a slip denied, and whose sale was then paid another way. The till asks for
 * the same refund when it hears of the charge, but it may never hear.
 */
export const refundLateCharges = async (services) => {
  const charges = await lateCharges(services.db).execute();
  for (const storeId of new Set(charges.map((charge) => charge.store_id))) {
    await writeStore(services, storeId, async (write) => {
      for (const charge of await lateCharges(write.trx).where('charge.store_id', '=', storeId).execute()) {
        const payment = { id: charge.id, amount: fromMinor(charge.amount_minor, write.store.currency) };
        await openCartRefunds(
          write,
          { saleId: charge.sale_id, payments: [payment] },
          { saleNumber: charge.number, createdAt: charge.started_at },
        );
      }
    });
  }
};
