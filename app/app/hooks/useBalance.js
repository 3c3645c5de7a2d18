import { readBalance } from '../data/customers/balances.js';
import { useLocalQuery } from './useLocalQuery';

/** What the device knows of an account's or a card's balance, or undefined until it is read. */
export const useBalance = (kind, id) =>
  useLocalQuery(['balance', kind, id], (data) => id && readBalance(data, kind, id), [
    'balances',
    'customers',
    'outbox',
  ]).data ?? undefined;
