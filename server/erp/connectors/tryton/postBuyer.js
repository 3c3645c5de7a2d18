import { findHolders, SALES } from './holders.js';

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

/** Names the buyer and our invoice in a note on Tryton's sale, which was posted before anyone asked for one. */
export const postBuyer = async (rpc, { store, document }) => {
  const [saleId] = await findHolders(rpc, SALES, [{ store, reference: document.entryReference }]);
  // A sale that was entered by hand has no record of ours.
  if (!saleId) return;
  const note = { resource: `${SALES.model},${saleId}`, message: messageOf(document.invoice) };
  const notes = await rpc.find('ir.note', [['resource', '=', note.resource]], ['message']);
  if (!notes.some(({ message }) => message === note.message)) await rpc.create('ir.note', note);
};
