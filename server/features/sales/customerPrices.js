import { Decimal, withCustomerPrices } from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { formerTerms } from '../../company/customers/formerTerms.js';
import { findPriceList } from '../../company/customers/priceLists.js';
import { selectByKeys } from '../../core/db/bulk.js';

/** A list with its prices of those products: as it is, and as it was before each change `since` then. */
const versionsOf = async (trx, listId, productIds, since) => {
  const stored = await selectByKeys(
    trx.selectFrom('list_prices').select('record').where('list_id', '=', listId),
    'product_id',
    productIds,
  );
  const prices = Object.fromEntries(
    stored.map(({ record }) => JSON.parse(record)).map(({ productId, rows }) => [productId, rows]),
  );
  const list = await findPriceList(trx, listId);
  const lists = await formerTerms(trx, 'list', listId, since);
  const rows = await formerTerms(trx, 'prices', listId, since, productIds);
  const before = (moment) => {
    const undone = rows.filter(({ at }) => at >= moment).reverse();
    return {
      ...(lists.find(({ at }) => at >= moment)?.terms ?? list),
      prices: { ...prices, ...Object.fromEntries(undone.map(({ productId, terms }) => [productId, terms])) },
    };
  };
  const moments = new Set([...lists, ...rows].map(({ at }) => at));
  return [...(list ? [{ ...list, prices }] : []), ...[...moments].map(before)];
};

/** For each line of a sale, the lowest price that its customer's list gave `since` its cart began, or undefined. */
export const customerPricesOf = async ({ trx, store }, { customerId, lines }, since) => {
  if (!customerId) return [];
  const former = await formerTerms(trx, 'customer', customerId, since);
  const listIds = [(await findCustomer(trx, customerId))?.priceListId, ...former.map(({ terms }) => terms)];
  const productIds = lines.map(({ productId }) => productId);
  const unpriced = lines.map(({ customerPrice, ...line }) => line);
  const priced = [];
  for (const listId of new Set(listIds.filter(Boolean))) {
    for (const priceList of await versionsOf(trx, listId, productIds, since))
      priced.push(withCustomerPrices(unpriced, { priceList }, store));
  }
  return lines.map(
    (_, place) =>
      priced.flatMap((each) => each[place].customerPrice ?? []).sort((a, b) => new Decimal(a).cmp(b))[0],
  );
};
