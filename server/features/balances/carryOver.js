import { insertRows } from '../../core/db/bulk.js';
import { writeCompany } from '../../core/feed/writeCompany.js';

// Until every till had sent its sales again, a restored card could be spent a second time. No device can send a
// customer, their price list or a manager's block again at all.
const TABLES = [
  'customers',
  'price_lists',
  'list_prices',
  'former_terms',
  'balances',
  'balance_entries',
  'balance_holds',
];

export const readBalanceTables = async (db) => {
  const tables = {};
  for (const table of TABLES) tables[table] = await db.selectFrom(table).selectAll().execute();
  return tables;
};

/** Makes a restored database's customers and balances those of the database that it replaced. */
export const carryBalancesOver = (services, tables) =>
  writeCompany(services, async ({ trx, nextSeq }) => {
    for (const [table, rows] of Object.entries(tables)) {
      await trx.deleteFrom(table).execute();
      await insertRows(
        trx,
        table,
        rows.map((row) => ('seq' in row ? { ...row, seq: nextSeq() } : row)),
      );
    }
  });
