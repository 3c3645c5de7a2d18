import { holdsVoucher, Refusal, voucherKey, vouchersOf } from '../../../../rules/index.js';
import { refreshSale } from '../history/merge.js';
import { readSaleWithLinked } from '../ledger/readSaleWithLinked.js';

export const checkVoucherIsNew = ({ payments }, reference) => {
  if (vouchersOf(payments).some(({ key }) => key === voucherKey(reference))) {
    throw new Refusal('voucher_repeated', 'That voucher is already in this sale', { field: 'reference' });
  }
};

/** An earlier sale of the store that this voucher paid, or null. Offline, it goes by the sales that the till holds. */
export const salePaidByVoucher = async (data, reference) => {
  const [key, storeId] = [voucherKey(reference), data.storeId()];
  await refreshSale(data, { voucher: key });
  const rows = await data.db.all(
    `SELECT ledger.id FROM history_rows AS h CROSS JOIN ledger USING (position)
     WHERE h.store_id = ? AND instr(lower(h.tenders), 'voucher"') AND h.is_sale AND EXISTS (
       SELECT 1 FROM json_each(record, '$.payments') WHERE upper(trim(value ->> 'reference')) = ?)`,
    [storeId, key],
  );
  for (const { id } of rows) {
    const found = await readSaleWithLinked(data.db, storeId, id);
    if (holdsVoucher(found, key)) return found.sale;
  }
  return null;
};
