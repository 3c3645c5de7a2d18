import { Decimal, sum, toAmount, toPlain } from '../../rules/index.js';

const OURS = [['reference', 'like', 'POS:%']];

/** What Tryton itself says of the test company, read without the connector and spelt as `serverView` spells ours. */
export const trytonBooks = (admin) => ({
  async stock() {
    const levels = {};
    for (const { id, code } of await admin.find('stock.location', [['type', '=', 'storage']], ['code'])) {
      const context = { locations: [id], with_childs: false };
      for (const product of await admin.find('product.product', [], ['code', 'quantity'], context)) {
        if (product.quantity !== 0) levels[`${product.code} at ${code}`] = toPlain(product.quantity);
      }
    }
    return levels;
  },

  /** Only sales that Tryton has as done count: invoiced, paid, and with their goods moved. */
  async takings() {
    const sales = await admin.find('sale.sale', OURS, ['total_amount', 'state']);
    const through = async (name) => {
      const lines = await admin.find('account.move.line', [['account.name', '=', name]], ['debit', 'credit']);
      return toAmount(sum(lines.map(({ debit, credit }) => new Decimal(debit).minus(credit))), 'EUR');
    };
    return {
      totals: sales.map(({ total_amount: total, state }) =>
        state === 'done' ? toAmount(total, 'EUR') : state,
      ),
      cash: await through('POS Cash'),
      card: await through('POS Card'),
      voucher: await through('POS Voucher'),
    };
  },
});
