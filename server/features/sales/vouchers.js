import { holdsVoucher, vouchersOf } from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { insertRows } from '../../core/db/bulk.js';
import { entriesOfSale } from '../../core/ledger/entries.js';

// A shop may write one word on all its vouchers, so only so many of their sales are read.
const SALES_READ = 100;

/** A stored sale that still holds the voucher `key`: of the store `storeId`, or without it of any store. */
export const saleHoldingVoucher = async (db, key, storeId) => {
  const uses = await db
    .selectFrom('voucher_uses')
    .selectAll()
    .where('reference', '=', key)
    .$if(Boolean(storeId), (query) => query.where('store_id', '=', storeId))
    .limit(SALES_READ)
    .execute();
  for (const use of uses) {
    const [{ record: sale }, ...linked] = await entriesOfSale(db, use.store_id, use.sale_id);
    if (holdsVoucher({ sale, linked }, key)) return sale;
  }
  return null;
};

/** Notes the vouchers that paid new sales, and flags each that had paid before, in that sale or another. */
export const spendVouchers = async (write, sales) => {
  for (const sale of sales) {
    for (const { key, amount } of vouchersOf(sale.payments)) {
      if (await saleHoldingVoucher(write.trx, key)) {
        const details = { reference: key, amount };
        await flag(write, { code: 'voucher_reused', entityType: 'sale', entityId: sale.id, details });
      }
      const use = { reference: key, sale_id: sale.id, store_id: write.store.id };
      await insertRows(write.trx, 'voucher_uses', [use], { skipDuplicates: true });
    }
  }
};
