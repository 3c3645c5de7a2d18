import { INVOICE_CURRENCY, Refusal, toBuyer } from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { flag } from '../../core/audit/record.js';
import { documentsOfSale } from './documents.js';
import { issueInvoice, paymentsOnAccount } from './issue.js';

/** Invoices each new sale on account to its customer. Where a detail is missing, the manager is asked to. */
export const invoiceSalesOnAccount = async (write, sales) => {
  for (const sale of sales) {
    const [payment] = paymentsOnAccount(sale);
    if (!payment || sale.currency !== INVOICE_CURRENCY) continue;
    if ((await documentsOfSale(write.trx, write.store.id, sale.id)).length > 0) continue;
    const customer = await findCustomer(write.trx, payment.balanceId ?? sale.customerId ?? '');
    // A sale that the server sees for the first time can't have lost its invoice in a restore.
    const issue = () =>
      issueInvoice(write, { saleId: sale.id, buyer: toBuyer(customer ?? {}), neverInvoiced: !write.replay });
    await write.attempt(issue).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      const details = { number: sale.number, name: customer?.name ?? '', error: error.code };
      return flag(write, { code: 'account_not_invoiced', entityType: 'sale', entityId: sale.id, details });
    });
  }
};
