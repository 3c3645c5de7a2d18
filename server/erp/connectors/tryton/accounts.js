import { refused } from '../../errors.js';
import { day } from './rpc.js';

/** The payment method that gives the account of a tender or of money held for a customer: `POS Gift Card`. */
export const methodName = (key) => `POS ${key[0].toUpperCase()}${key.slice(1).replace(/[A-Z]/g, ' $&')}`;

/** The accounts and the journal that till sales are written to. Any may be missing. */
export const readAccounts = async (rpc) => {
  const defaults = [
    'default_category_account_revenue',
    'default_category_account_expense',
    'default_account_receivable',
  ];
  const [settings] = await rpc.read('account.configuration', [1], defaults);
  const [revenue, expense, receivable] = defaults.map((field) => settings[field]);
  const methods = await rpc.find(
    'account.invoice.payment.method',
    [['name', 'like', 'POS %']],
    ['name', 'debit_account', 'credit_account'],
  );
  const [journal] = await rpc.search('account.journal', [['type', '=', 'revenue']]);
  return { revenue, expense, receivable, journal, methods: new Map(methods.map((row) => [row.name, row])) };
};

export const revenueAccount = ({ revenue }) => {
  if (revenue) return revenue;
  throw refused('Tryton has no default revenue account.', { code: 'no_revenue_account' });
};

export const methodAccount = ({ methods }, key, isDebit) => {
  const name = methodName(key);
  if (methods.has(name)) return methods.get(name)[isDebit ? 'debit_account' : 'credit_account'];
  throw refused(`Tryton has no invoice payment method named "${name}".`, { code: 'no_payment_method', name });
};

export const findOpenPeriod = async (rpc, date) => {
  const [period] = await rpc.search('account.period', [
    ['start_date', '<=', day(date)],
    ['end_date', '>=', day(date)],
    ['type', '=', 'standard'],
    ['state', '=', 'open'],
    ['fiscalyear.company', '=', await rpc.companyId()],
  ]);
  return period;
};
