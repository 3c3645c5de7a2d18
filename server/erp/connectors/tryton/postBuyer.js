import { findSales } from './postSale.js';

const TITLES = { invoice: 'Invoice', credit_note: 'Credit note' };

const messageOf = ({ kind, number, issueDate, buyer }) =>
  [
    `${TITLES[kind]} ${number} of ${issueDate}`,
    buyer.name,
    buyer.street,
    `${buyer.postcode} ${buyer.city}`,
    `SIREN ${buyer.siren}`,
    ...(buyer.vatNumber ? [`VAT ${buyer.vatNumber}`] : []),
  ].join('\n');

/**
 * Names the buyer and our number in a note on Tryton's invoice. That was posted with the sale, before anyone asked
 * for an invoice, and Tryton never changes the party of a posted one.
 */
export const postBuyer = async (rpc, { store, document }) => {
  const [saleId] = await findSales(rpc, [{ store, reference: document.entryReference }]);
  // A sale that was entered by hand has no record of ours.
  if (!saleId) return;
  const [{ invoices }] = await rpc.read('sale.sale', [saleId], ['invoices']);
  if (invoices.length === 0) return;
  const note = { resource: `account.invoice,${invoices[0]}`, message: messageOf(document.invoice) };
  const notes = await rpc.find('ir.note', [['resource', '=', note.resource]], ['message']);
  if (!notes.some(({ message }) => message === note.message)) await rpc.create('ir.note', note);
};
