import { cardCorrections } from '../../../../rules/index.js';
import { readSaleWithLinked } from '../ledger/readSaleWithLinked.js';
import { refundsOfSale } from './refundList.js';

// The sales whose ledger takes more off the cards than their requests will ever refund. An amount has as many
// decimals as its currency, so without its point it is in minor units.
const OVERBOOKED_SALES = `
  SELECT sale_id FROM refund_requests AS r WHERE store_id = ? AND request ->> 'cause' <> 'cart' GROUP BY sale_id
  HAVING sum(iif(status = 'waived', 0, CAST(replace(request ->> 'amount', '.', '') AS INTEGER)))
    < (SELECT -sum(tender_minor) FROM ledger CROSS JOIN history_shares USING (position)
       WHERE ledger.sale_id = r.sale_id AND kind <> 'sale' AND method = 'card')`;

/** The `cardCorrections` of every sale of the store that the device holds. Topics: `ledger` and `refunds`. */
export const readCardCorrections = async (data) => {
  const storeId = data.storeId();
  const corrections = [];
  for (const { sale_id: saleId } of await data.db.all(OVERBOOKED_SALES, [storeId])) {
    const { linked } = await readSaleWithLinked(data.db, storeId, saleId);
    corrections.push(...cardCorrections(linked, await refundsOfSale(data, saleId)));
  }
  return corrections;
};
