import { Decimal, sum } from '../../../rules/index.js';

export const isSame = (a, b) => a === b || new Decimal(a).eq(b);

export const isSameTaxTable = (a, b) =>
  a.length === b.length &&
  a.every((row, index) => ['rate', 'net', 'tax'].every((field) => isSame(row[field], b[index][field])));

/** What the approved payments brought in, less the change. */
export const amountPaid = ({ payments, change }) =>
  sum(payments.filter(({ status }) => status === 'approved').map(({ amount }) => amount)).minus(change ?? 0);

export const amountDue = ({ total, cashRounding }) => new Decimal(total).plus(cashRounding ?? 0);
