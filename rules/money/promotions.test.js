import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  amountSaved,
  discountToApprove,
  fromMinor,
  priceCart,
  priceReturn,
  promotionDepth,
  sum,
  toMinor,
} from '../index.js';

const store = { taxMode: 'inclusive', currency: 'EUR', timeZone: 'Europe/Paris' };
const line = (unitPrice, qty = '1', more) => ({
  productId: `at-${unitPrice}`,
  category: 'Food',
  qty,
  unitPrice,
  taxRate: '5.5',
  ...more,
});
const offer = (id, terms) => ({ id, name: `Offer ${id}`, categories: ['Food'], ...terms });
const THREE_FOR_TWO = offer('a', { kind: 'nth', nth: 3, percent: '100' });
const QUARTER_OFF = offer('b', { kind: 'percent', percent: '25' });
const FROM_TWELVE = offer('c', { kind: 'price', price: '1.80', minQty: '12' });
const ANY_THREE = offer('d', { kind: 'bundle', qty: 3, price: '5.00' });

const sell = (lines, promotions, more) => {
  const priced = priceCart({ store, startedAt: '2027-01-06T10:00:00Z', lines, promotions, ...more });
  const payments = [{ id: 'p', method: 'cash', amount: priced.total, status: 'approved' }];
  return { id: 'sale', currency: 'EUR', ...priced, payments };
};
const totalOf = (...cart) => sell(...cart).total;
const paidOf = ({ lines }) => lines.map(({ paid }) => paid);

test('3 for 2 is spread over its group by price, and each item returns its own share', () => {
  const sale = sell([line('6.00', '1', { taxRate: '20' }), line('4.00'), line('2.00')], [THREE_FOR_TWO]);
  assert.deepEqual([sale.total, paidOf(sale)], ['10.00', ['5.00', '3.33', '1.67']]);
  assert.deepEqual(
    sale.taxes.map(({ tax }) => tax),
    ['0.26', '0.83'],
  );
  assert.deepEqual(sale.lines[0].adjustments, [
    { kind: 'promotion', id: 'a', name: 'Offer a', amount: '1.00' },
  ]);
  const back = (saleLine) => priceReturn({ store, sale, linked: [], lines: [{ saleLine, qty: '1' }] }).total;
  assert.deepEqual([0, 1, 2].map(back), ['5.00', '3.33', '1.67']);
});

test('units are grouped dearest first, in every order of scanning', () => {
  const lines = ['9', '8', '7', '3', '2', '1', '0.50'].map((price) => line(price));
  const orders = (rest) =>
    rest.length === 0
      ? [[]]
      : rest.flatMap((first) =>
          orders(rest.filter((each) => each !== first)).map((more) => [first, ...more]),
        );
  assert.deepEqual([...new Set(orders(lines).map((order) => totalOf(order, [THREE_FOR_TWO])))], ['22.50']);
});

test("each unit gets the customer's price or the promotion, and a discount by hand comes after", () => {
  const more = { customerPrice: '9.00', discount: { kind: 'percent', value: '5' } };
  const sales = ['2', '3', '4'].map((qty) => sell([line('10.00', qty, more)], [THREE_FOR_TWO]));
  assert.deepEqual(
    sales.map(({ total }) => total),
    ['17.10', '19.00', '27.55'],
  );
  assert.equal(amountSaved(sales[2].lines).toFixed(2), '11.00');
  assert.equal(totalOf([line('10.00', '3', { customerPrice: '6.00' })], [THREE_FOR_TWO]), '18.00');
  assert.equal(totalOf([line('10.00', '1', { customerPrice: '12.00' })]), '10.00');
});

test('the promotion that saves most goes first, the next takes what is left, and a tie goes by id', () => {
  assert.equal(totalOf([line('2.00', '6')], [QUARTER_OFF, THREE_FOR_TWO]), '8.00');
  assert.equal(totalOf([line('2.00', '7')], [QUARTER_OFF, THREE_FOR_TWO]), '9.50');
  const tied = sell([line('2.00')], [{ ...QUARTER_OFF, id: 'z' }, QUARTER_OFF]);
  assert.equal(tied.lines[0].adjustments[0].id, 'b');
});

test('a price from a quantity counts one product across its lines', () => {
  const lots = (...counts) => counts.map((qty, lot) => line('2.00', qty, { lot }));
  assert.equal(totalOf(lots('6', '6'), [FROM_TWELVE]), '21.60');
  assert.equal(totalOf(lots('6', '5'), [FROM_TWELVE]), '22.00');
  assert.equal(totalOf(lots('12', '1'), [FROM_TWELVE]), '23.40');
  assert.equal(totalOf([...lots('6'), line('2.00', '6', { productId: 'other' })], [FROM_TWELVE]), '24.00');
});

test('a bundle applies only where it is cheaper', () => {
  assert.equal(totalOf([line('2.00', '4'), line('1.00', '2')], [ANY_THREE]), '9.00');
  assert.equal(totalOf([line('2.00', '100000')], [ANY_THREE]), '166667.00');
  assert.equal(totalOf([line('2.00', '3000000001')], [THREE_FOR_TWO]), '4000000002.00');
});

test('weighed goods take a percentage or a price, and are no pieces of a group', () => {
  const apples = [line('2.40', '3.5', { unit: 'kg' })];
  assert.equal(totalOf(apples, [QUARTER_OFF]), '6.30');
  assert.equal(totalOf(apples, [{ ...FROM_TWELVE, minQty: '3' }]), '6.30');
  assert.equal(totalOf(apples, [THREE_FOR_TWO, ANY_THREE]), '8.40');
});

test("a label's price, a typed one and a deposit never move", () => {
  const cart = (customerPrice) => [
    line('10.00', '1', { productId: 'p', stockQty: '2', customerPrice }),
    line('5.00', '2', { productId: 'p', customerPrice }),
  ];
  assert.deepEqual([totalOf(cart('4.50')), totalOf(cart())], ['19.00', '20.00']);
  const fixed = [{ stockQty: '2' }, { hasOwnPrice: true }, { kind: 'deposit' }].map((more) =>
    line('4', '1', more),
  );
  assert.equal(totalOf(fixed, [QUARTER_OFF]), '12.00');
});

test("a cart is priced on the store's business day on which it began", () => {
  const january = [offer('e', { kind: 'percent', percent: '20', from: '2027-01-01', until: '2027-01-31' })];
  const begun = (startedAt, more) =>
    totalOf([line('10.00')], january, { startedAt, store: { ...store, ...more } });
  assert.deepEqual(
    ['2026-12-31T22:59Z', '2026-12-31T23:00Z', '2027-01-31T22:58Z', '2027-01-31T23:02Z'].map((at) =>
      begun(at),
    ),
    ['10.00', '8.00', '8.00', '10.00'],
  );
  assert.equal(begun('2027-01-31T23:02Z', { dayStart: '04:00' }), '8.00');
});

test('a promotion covers its products and its categories, or with neither the whole shop', () => {
  const lines = [
    line('4.00'),
    line('8.00', '1', { category: 'Wine' }),
    line('16.00', '1', { category: null }),
  ];
  const covering = (scope) => totalOf(lines, [{ ...QUARTER_OFF, categories: undefined, ...scope }]);
  assert.equal(covering({ productIds: ['at-4.00', 'at-8.00'], categories: ['Food'] }), '25.00');
  assert.equal(covering({ productIds: [] }), '28.00');
  assert.equal(covering({}), '21.00');
});

test('a markdown key is named on its line, and does not count towards the limit', () => {
  const discount = { kind: 'markdown', value: '30', id: 'm', revision: 1, name: 'Short date' };
  const sale = sell([line('10.00', '1', { discount })], [QUARTER_OFF]);
  assert.deepEqual([sale.total, sale.lines[0].adjustments[1].name], ['5.25', 'Short date']);
  assert.equal(discountToApprove(sale), null);
});

test('a promotion that could only be priced wrongly is refused by its field', () => {
  const cases = {
    'promotions.0.kind': { kind: 'free' },
    'promotions.0.percent': { percent: '101' },
    'promotions.0.nth': { nth: 0 },
    'promotions.0.qty': { kind: 'bundle', qty: 2.5, price: '1' },
    'promotions.0.price': { kind: 'price' },
    'promotions.0.categories': { categories: 'Food' },
    startedAt: { until: '2027-01-31' },
  };
  for (const [field, terms] of Object.entries(cases)) {
    const price = () => sell([line('1')], [{ ...THREE_FOR_TWO, ...terms }], { startedAt: undefined });
    assert.throws(price, { details: { field } });
  }
});

test('the depth of a promotion is what it takes off a whole group', () => {
  const second = (percent) => ({ kind: 'nth', nth: 2, percent });
  assert.deepEqual(
    [THREE_FOR_TWO, second('68'), second('70'), FROM_TWELVE, ANY_THREE].map((each) =>
      promotionDepth(each, '3'),
    ),
    ['33.4', '34', '35', '40', '44.5'],
  );
});

const money = (cents) => fromMinor(cents, 'EUR');
const anyTerms = (percent) =>
  fc.oneof(
    fc.record({ kind: fc.constant('percent'), percent }),
    fc.record({ kind: fc.constant('price'), price: fc.nat(500).map(money), minQty: fc.nat(6) }),
    fc.record({ kind: fc.constant('nth'), nth: fc.integer({ min: 2, max: 4 }), percent }),
    fc.record({
      kind: fc.constant('bundle'),
      qty: fc.integer({ min: 2, max: 4 }),
      price: fc.nat(900).map(money),
    }),
  );
const anyPromotions = fc
  .array(fc.tuple(anyTerms(fc.nat(100)), fc.subarray(['Food', 'Wine'], { minLength: 1 })), { maxLength: 5 })
  .map((all) => all.map(([terms, categories], id) => offer(String(id), { ...terms, categories })));
const SHELF = ['0.99', '2.00', '2.00', '3.35', '4.99', '0.125'].map((unitPrice, at) => ({
  productId: `p${at}`,
  category: at % 3 ? 'Food' : 'Wine',
  taxRate: at % 2 ? '5.5' : '20',
  unitPrice,
}));
const anyLines = (shelf, more) =>
  fc.array(
    fc
      .tuple(fc.constantFrom(...shelf), fc.record({ qty: fc.integer({ min: 1, max: 7 }), ...more }))
      .map(([product, asked]) => ({ ...product, ...asked })),
    { minLength: 1, maxLength: 7 },
  );
const anyCart = fc.record({
  store: fc.constantFrom(store, { ...store, taxMode: 'exclusive' }),
  lines: anyLines(SHELF, {
    customerPrice: fc.option(fc.nat(400).map(money)),
    discount: fc.option(fc.record({ kind: fc.constant('percent'), value: fc.nat(50) }), { freq: 2 }),
  }),
  promotions: anyPromotions,
});
const check = (property) => fc.assert(property, { seed: 1, numRuns: 400 });

test('neither the order of scanning nor that of the promotions changes a total or its tax', () => {
  const shuffled = (list) => fc.shuffledSubarray(list, { minLength: list.length });
  const twice = anyCart.chain((cart) =>
    fc.tuple(fc.constant(cart), shuffled(cart.lines), shuffled(cart.promotions)),
  );
  check(
    fc.property(twice, ([cart, lines, promotions]) => {
      const [first, second] = [priceCart(cart), priceCart({ ...cart, lines, promotions })];
      assert.deepEqual([second.total, second.taxes], [first.total, first.taxes]);
    }),
  );
});

test('splitting a cart in two gains nothing from a promotion', () => {
  // At these prices and percentages no saving is rounded, which would move either total by a cent.
  const shelf = SHELF.map((product, at) => ({ ...product, unitPrice: money(80 * (at + 1)) }));
  const terms = anyTerms(fc.nat(20).map((fifths) => fifths * 5));
  check(
    fc.property(anyLines(shelf), anyLines(shelf), terms, (some, others, promotion) => {
      const cost = (lines) => toMinor(totalOf(lines, [offer('a', promotion)]), 'EUR');
      assert.ok(cost([...some, ...others]) <= cost(some) + cost(others));
    }),
  );
});

test('returning every unit, one at a time and in any order, pays back what was paid', () => {
  check(
    fc.property(anyCart, fc.infiniteStream(fc.nat()), ({ lines, promotions, ...cart }, picks) => {
      const sale = sell(lines, promotions, cart);
      const units = lines.flatMap(({ qty }, saleLine) => Array(qty).fill(saleLine));
      const linked = [];
      while (units.length > 0) {
        const [saleLine] = units.splice(picks.next().value % units.length, 1);
        const record = priceReturn({ store, sale, linked, lines: [{ saleLine, qty: '1' }] });
        linked.push({ kind: 'return', record });
      }
      assert.equal(sum(linked.map(({ record }) => record.total)).toFixed(2), sale.total);
    }),
  );
});
