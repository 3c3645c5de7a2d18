import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { checkErp } from '../../check.js';
import { readUsers } from './company.js';
import { toPriceList } from './priceLists.js';

test('only a group gives a store, whatever warehouse a user picks for themselves', async () => {
  const user = (id, ...groups) => ({
    id,
    login: `u${id}`,
    warehouse: 7,
    'groups.': groups.map((name) => ({ name })),
  });
  const records = {
    'stock.location': [
      { id: 7, code: 'WH' },
      { id: 8, code: 'DP' },
    ],
    'res.user': [user(1, 'POS Cashier'), user(2, 'POS Cashier', 'POS Store DP')],
  };
  const users = await readUsers({ companyId: async () => 1, find: async (model) => records[model] }, []);
  assert.deepEqual(
    users.map(({ storeIds }) => storeIds),
    [[], ['warehouse-8']],
  );
});

test('a version that was not tested is refused by name, before anyone signs in', async (t) => {
  const methods = [];
  const server = createServer(async (request, response) => {
    methods.push((await json(request)).method);
    response.end(JSON.stringify({ id: 1, result: '7.4.3' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const erpUrl = `http://127.0.0.1:${server.address().port}/erp`;
  const { findings } = await checkErp({ erpUrl, erpUser: 'pos', erpPassword: 'secret' });
  assert.match(findings[0].problem, /^Tryton 7\.4\.3 is not supported.* 6\.0 and 7\.0/);
  assert.deepEqual(methods, ['common.server.version']);
});

const LIST = {
  id: 1,
  name: 'Trade',
  unit: 'product_default',
  tax_included: false,
  'company.': { 'currency.': { code: 'EUR' } },
};

test("a price list keeps the lines that Tryton's first match can reach", () => {
  const { prices, percentOff, unsupported } = toPriceList(LIST, [
    { product: 1, quantity: 10, formula: '1.50' },
    { product: 1, quantity: null, formula: '2' },
    { product: 1, quantity: 50, formula: '1' },
    { formula: 'list_price * 0.925' },
    { product: 2, formula: '3' },
  ]);
  assert.deepEqual(
    [prices.map(({ price, minQty }) => `${price} from ${minQty}`), percentOff, unsupported],
    [['1.5 from 10', '2 from 0'], '7.5', undefined],
  );
});

for (const [what, list, line] of [
  ['a category', {}, { category: 3, formula: 'unit_price * 0.9' }],
  ['a share from a quantity', {}, { quantity: 5, formula: 'unit_price * 0.9' }],
  ['a share of the cost', { price: 'cost_price' }, { formula: 'unit_price' }],
  ['a share that is taken to include tax', { tax_included: true }, { formula: 'unit_price' }],
  ['a surcharge', {}, { formula: 'unit_price * 1.1' }],
]) {
  test(`a price list with ${what} is unsupported`, () =>
    assert.deepEqual(toPriceList({ ...LIST, ...list }, [line]).unsupported, {
      code: 'odd_rule',
      name: line.formula,
    }));
}
