import { canonical, cardCorrections, unpaidCorrections } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';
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

const unpaidKey = (storeId) => `unpaidCards.${storeId}`;

/** Keeps the server's list of the card payments that a terminal declined after a slip said paid. */
export const saveUnpaidCards = async (tx, storeId, cards) => {
  if (canonical(await readMeta(tx, unpaidKey(storeId), [])) === canonical(cards)) return;
  await writeMeta(tx, unpaidKey(storeId), cards);
  tx.touch('ledger');
};

/** The `unpaidCorrections` of every sale of the store that the device holds. Topic: `ledger`. */
export const readUnpaidCards = async (data) => {
  const storeId = data.storeId();
  const corrections = [];
  for (const { saleId, paymentId } of await readMeta(data.db, unpaidKey(storeId), [])) {
    const found = await readSaleWithLinked(data.db, storeId, saleId);
    if (found) corrections.push(...unpaidCorrections(found.sale, [paymentId]));
  }
  return corrections;
};
