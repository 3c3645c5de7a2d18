// Odoo's own books, read without the connector's help.
import { groupBy } from '../../server/core/lists.js';

const cents = (amount) => (Math.round(amount * 100) / 100 + 0).toFixed(2).replace('-0.00', '0.00');
const add = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

const TENDERS = { Cash: 'cash', Card: 'card', Voucher: 'voucher' };

export const odooBooks = (admin) => {
  // A link is `[id, name]` here.
  const read = (model, domain, fields) => admin.call(model, 'search_read', { domain, fields, order: 'id' });
  const names = async (model, field) =>
    new Map((await read(model, [], [field])).map((row) => [row.id, row[field]]));
  const postedOn = (day, domain, fields) =>
    read(
      'account.move.line',
      [['parent_state', '=', 'posted'], ['date', '=', day], ...domain],
      ['balance', ...fields],
    );

  return {
    async stock() {
      const [skus, codes] = [
        await names('product.product', 'default_code'),
        await names('stock.location', 'name'),
      ];
      const quants = await read(
        'stock.quant',
        [
          ['location_id.usage', '=', 'internal'],
          ['warehouse_id.code', '=', 'SHOP'],
        ],
        ['product_id', 'location_id', 'quantity'],
      );
      const levels = groupBy(
        quants,
        (quant) => `${skus.get(quant.product_id[0])} at ${codes.get(quant.location_id[0])}`,
      );
      return Object.fromEntries(
        [...levels]
          .map(([level, own]) => [level, String(Number(add(own, 'quantity').toFixed(3)))])
          .filter(([, qty]) => qty !== '0'),
      );
    },

    async takings() {
      const payments = await read('pos.payment', [], ['amount', 'payment_method_id']);
      const through = (name) =>
        cents(
          add(
            payments.filter((payment) => payment.payment_method_id[1] === name),
            'amount',
          ),
        );
      return {
        totals: (await read('pos.order', [], ['amount_total'])).map((order) => cents(order.amount_total)),
        ...Object.fromEntries(Object.entries(TENDERS).map(([name, tender]) => [tender, through(name)])),
      };
    },

    /** The posted entries of a day: the sales and the tax of each rate, and the money that each tender brought. */
    async totals(day) {
      const rates = await names('account.tax', 'amount');
      const lines = await postedOn(day, [], ['tax_ids', 'tax_line_id']);
      const credited = (rate, taxOf) =>
        cents(
          -add(
            lines.filter((line) => rates.get(taxOf(line)) === rate),
            'balance',
          ),
        );
      const used = new Set(lines.flatMap((line) => line.tax_ids.map((id) => rates.get(id))));
      const taxes = [...used]
        .sort((a, b) => a - b)
        .map((rate) => ({
          rate: String(rate),
          net: credited(rate, (line) => line.tax_ids[0]),
          tax: credited(rate, (line) => line.tax_line_id[0]),
        }));
      // What a payment or a cash line settles is the other side of what it brought in.
      const settled = async (domain) =>
        cents(
          -add(
            await postedOn(day, [['account_id.account_type', '=', 'asset_receivable'], ...domain], []),
            'balance',
          ),
        );
      const banked = (name) => settled([['payment_id.pos_payment_method_id.name', '=', name]]);
      const cash = await settled([['journal_id.type', '=', 'cash']]);
      return { taxes, tenders: { cash, card: await banked('Card'), voucher: await banked('Voucher') } };
    },

    /** What the posted entries leave on the accounts whose number begins so. A debit is positive. */
    balance: async (code, domain = []) =>
      cents(
        add(
          await read(
            'account.move.line',
            [['parent_state', '=', 'posted'], ['account_id.code', '=like', `${code}%`], ...domain],
            ['balance'],
          ),
          'balance',
        ),
      ),

    invoiceCount: () =>
      admin.call('account.move', 'search_count', {
        domain: [['move_type', 'in', ['out_invoice', 'out_refund']]],
      }),
  };
};
