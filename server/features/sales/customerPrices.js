import { withCustomerPrices } from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { findPriceList } from '../../company/customers/priceLists.js';
import { selectByKeys } from '../../core/db/bulk.js';

/** For each line of a sale, the price on its customer's list, or undefined. */
export const customerPricesOf = async ({ trx, store }, { customerId, lines }) => {
  const listId = customerId && (await findCustomer(trx, customerId))?.priceListId;
  const list = listId && (await findPriceList(trx, listId));
  if (!list) return [];
  const stored = await selectByKeys(
    trx.selectFrom('list_prices').select('record').where('list_id', '=', listId),
    'product_id',
    lines.map(({ productId }) => productId),
  );
  const prices = Object.fromEntries(
    stored.map(({ record }) => JSON.parse(record)).map(({ productId, rows }) => [productId, rows]),
  );
  const unpriced = lines.map(({ customerPrice, ...line }) => line);
  return withCustomerPrices(unpriced, { priceList: { ...list, prices } }, store).map(
    (line) => line.customerPrice,
  );
};
