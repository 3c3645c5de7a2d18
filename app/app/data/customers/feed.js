import { toMinor } from '../../../../rules/index.js';
import { foldWords } from '../catalog/words.js';
import { insertRows } from '../db/bulk.js';

/** A key of the company's feed whose rows replace those of one table. Removed rows stay, as they came. */
const companyTable = (table, topic, columns, toRow) => ({
  company: true,
  apply: async (tx, _storeId, rows) => {
    await insertRows(tx, table, columns.split(' '), rows.map(toRow), { replace: true });
    tx.touch(topic);
  },
  reset: (tx) => tx.run(`UPDATE ${table} SET stale = 1`),
  sweep: async (tx) => {
    await tx.run(`DELETE FROM ${table} WHERE stale`);
    tx.touch(topic);
  },
});

export const feed = {
  customers: companyTable('customers', 'customers', 'id active card_number words record', (customer) => [
    customer.id,
    customer.active,
    customer.cardNumber,
    ` ${foldWords(customer.name).join(' ')}`,
    customer,
  ]),
  priceLists: companyTable('price_lists', 'customers', 'id record', (list) => [list.id, list]),
  listPrices: companyTable('list_prices', 'customers', 'list_id product_id prices', (row) => [
    row.listId,
    row.productId,
    row.rows,
  ]),
  balances: companyTable(
    'balances',
    'balances',
    'id currency kind blocked booked_minor held_minor',
    (row) => [
      row.id,
      row.currency,
      row.kind,
      row.blocked,
      toMinor(row.bookedElsewhere, row.currency),
      toMinor(row.heldElsewhere, row.currency),
    ],
  ),
};
