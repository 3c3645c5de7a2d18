import { fromMinor } from '../../../rules/index.js';
import { getCustomers } from '../../company/customers/customers.js';
import { sumOf } from './balances.js';

/**
 * What is owed now in one currency, for the whole company: by customers on their `accounts`, and to the holders of
 * `accountsInCredit`, `giftCards` and `storeCredit`. Each is `{ count, total }`, and an overspent card is in none.
 * `debtors` has the largest debt first.
 */
export const readOwed = async (db, currency) => {
  const balances = db.selectFrom('balances').where('currency', '=', currency);
  const inCredit = await balances
    .select((eb) => ['kind', eb.fn.countAll().as('count'), sumOf(eb, 'amount_minor').as('minor')])
    .where('amount_minor', '>', 0)
    .groupBy('kind')
    .execute();
  const debts = await balances
    .select(['id', 'amount_minor'])
    .where('kind', '=', 'account')
    .where('amount_minor', '<', 0)
    .orderBy('amount_minor')
    .orderBy('id')
    .execute();
  const customers = await getCustomers(
    db,
    debts.map(({ id }) => id),
  );
  const figures = ({ count = 0, minor = 0 } = {}) => ({ count, total: fromMinor(minor, currency) });
  const ofKind = (kind) => figures(inCredit.find((row) => row.kind === kind));
  return {
    currency,
    accounts: figures({
      count: debts.length,
      minor: debts.reduce((total, row) => total - row.amount_minor, 0),
    }),
    accountsInCredit: ofKind('account'),
    giftCards: ofKind('giftCard'),
    storeCredit: ofKind('storeCredit'),
    debtors: debts.map(({ id, amount_minor: minor }) => ({
      customerId: id,
      name: customers.get(id)?.name ?? id,
      debt: fromMinor(-minor, currency),
      creditLimit: customers.get(id)?.creditLimit ?? '0',
    })),
  };
};
