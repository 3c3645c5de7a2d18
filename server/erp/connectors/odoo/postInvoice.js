import { refused } from '../../errors.js';
import { distinct, tagOf } from './names.js';
import { logOnce } from './notes.js';
import { ordersByTag } from './postOrders.js';
import { INVOICED, lockInvoiced } from './sessions.js';

const TITLES = { invoice: 'Invoice', credit_note: 'Credit note' };

/** The till's invoice is the legal one. Odoo is told of it, and makes none. */
export const postInvoice = async (warehouse, posting) => {
  const { store, document } = posting;
  const { kind, number, issueDate, buyer } = document.invoice;
  const tag = tagOf({ store, reference: document.entryReference });
  const order = (await ordersByTag(warehouse, ['|', ['uuid', '=', tag], ['internal_note', 'like', tag]])).get(
    tag,
  );
  // A sale that was entered by hand has no record of ours.
  if (!order) return;
  if (order.account_move && order.account_move !== order.session_move_id) {
    throw refused(`Odoo has an invoice of its own for the sale of ${number}.`, {
      code: 'invoiced_twice',
      name: number,
    });
  }
  await warehouse.odoo.write('pos.order', [order.id], { general_customer_note: INVOICED });
  await lockInvoiced(warehouse, order.session_id);
  await logOnce(
    warehouse,
    posting,
    { model: 'pos.order', id: order.id },
    distinct([
      `${TITLES[kind]} ${number} of ${issueDate}, issued by the till for ${document.entryReference}`,
      buyer.name,
      buyer.street,
      `${buyer.postcode} ${buyer.city}`,
      `SIREN ${buyer.siren}`,
      buyer.vatNumber && `VAT ${buyer.vatNumber}`,
    ]),
  );
};
