import assert from 'node:assert/strict';
import { Decimal, sum, toAmount, toPlain } from '../../rules/index.js';
import { day } from '../../server/erp/connectors/tryton/rpc.js';

const readPosted = (admin, domain) =>
  admin.find(
    'account.move.line',
    [['move.state', '=', 'posted'], ...domain],
    ['debit', 'credit', 'account.name', 'tax_lines.type', 'tax_lines.amount', 'tax_lines.tax.rate'],
  );

const balanceOf = (lines, name) => {
  const own = lines.filter((line) => line['account.'].name === name);
  return toAmount(sum(own.map(({ debit, credit }) => new Decimal(debit).minus(credit))), 'EUR');
};

const tendersOf = (lines) => ({
  cash: balanceOf(lines, 'POS Cash'),
  card: balanceOf(lines, 'POS Card'),
  voucher: balanceOf(lines, 'POS Voucher'),
});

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

  takings: async () => tendersOf(await readPosted(admin, [])),

  /** What each account's posted lines add up to, debits positive, without those at zero. */
  async balances() {
    const posted = await readPosted(admin, []);
    const names = new Set(posted.map((line) => line['account.'].name));
    return Object.fromEntries(
      [...names].map((name) => [name, balanceOf(posted, name)]).filter(([, amount]) => amount !== '0.00'),
    );
  },

  /** One day's takings by rate, from the tax lines that Tryton's VAT return reads, and by tender. */
  async totals(date) {
    const posted = await readPosted(admin, [['move.date', '=', day(date)]]);
    const taxLines = posted.flatMap((line) => line['tax_lines.'].map((each) => ({ ...each, line })));
    const rateOf = (each) => toPlain(new Decimal(each['tax.'].rate).times(100));
    const credited = (rate, type) => {
      const rows = taxLines.filter((each) => rateOf(each) === rate && each.type === type);
      for (const { amount, line } of rows)
        assert.equal(toPlain(amount), toPlain(new Decimal(line.credit).minus(line.debit)));
      return toAmount(sum(rows.map(({ amount }) => amount)), 'EUR');
    };
    return {
      taxes: [...new Set(taxLines.map(rateOf))]
        .sort((a, b) => a - b)
        .map((rate) => ({ rate, net: credited(rate, 'base'), tax: credited(rate, 'tax') })),
      tenders: tendersOf(posted),
    };
  },

  invoiceCount: () => admin.run('account.invoice', 'search_count', [['type', '=', 'out']]),
});
