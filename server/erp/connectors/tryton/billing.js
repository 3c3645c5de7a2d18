// The receipt, or the invoice that this server issues, is a sale's one legal document, so Tryton must make none.
import { readAccounts, revenueAccount } from './accounts.js';
import { decimal } from './rpc.js';

/**
 * Gives `{ method, settle(line, party) }`: a till sale's invoice method, and the values of one of its lines.
 *
 * Tryton 6.0 ends a sale whose method is Manual. Tryton 7.0 keeps it open and offers to invoice it, which would book
 * it twice. There the method is On Order, and each line comes with an invoice line for its whole quantity, so nothing
 * is left to invoice. That line belongs to no invoice and has no price.
 */
export const readBilling = async (rpc, { currency }) => {
  if (rpc.series() === '6.0') return { method: 'manual', settle: (line) => line };
  const billed = {
    description: 'Billed at the till',
    invoice_type: 'out',
    company: await rpc.companyId(),
    currency,
    account: revenueAccount(await readAccounts(rpc)),
    unit_price: decimal(0),
  };
  return {
    method: 'order',
    settle: (line, party) => ({
      ...line,
      invoice_lines: [['create', [{ ...billed, party, quantity: line.quantity }]]],
    }),
  };
};

export const BILLING_FIELD = 'lines.invoice_lines.invoice';

/** Whether a sale that was read with `BILLING_FIELD` has lines that `settle` made. */
export const isBilledAtTill = (sale) =>
  sale['lines.'].some((line) => line['invoice_lines.'].some(({ invoice }) => invoice === null));
