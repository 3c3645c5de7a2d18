// Odoo's price lists, as far as they are fixed prices and percentages off.
import { Decimal, toPlain } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { distinct, toPrice } from './names.js';

export const RULES = [
  'product.pricelist.item',
  [['pricelist_id.active', '=', true]],
  [
    'pricelist_id',
    'applied_on',
    'product_id',
    'product_tmpl_id',
    'categ_id',
    'min_quantity',
    'date_start',
    'date_end',
    'compute_price',
    'fixed_price',
    'percent_price',
    'base',
    'base_pricelist_id',
  ],
];

export const inForce = (rules, now) =>
  rules.filter(({ date_start: start, date_end: end }) => (!start || start <= now) && (!end || end >= now));

// Odoo takes the first rule that applies, in this order.
const inOdoosOrder = (a, b) =>
  a.applied_on.localeCompare(b.applied_on) ||
  b.min_quantity - a.min_quantity ||
  b.categ_id - a.categ_id ||
  b.id - a.id;

const TARGET_FIELDS = {
  '0_product_variant': 'product_id',
  '1_product': 'product_tmpl_id',
  '2_product_category': 'categ_id',
};
const targetOf = (rule) =>
  `${rule.pricelist_id} ${rule.applied_on} ${rule[TARGET_FIELDS[rule.applied_on]] ?? ''}`;

/** `lists` and `categories` are Maps by id, and `rules` those in force. */
export const createPricer = ({ lists, rules, categories, pricePlaces }) => {
  const byTarget = groupBy(rules, targetOf);

  const rulesFor = (listId, product) => {
    const families = distinct(categories.get(product.categ_id)?.parent_path.split('/') ?? []);
    const targets = [
      `0_product_variant ${product.id}`,
      `1_product ${product.product_tmpl_id}`,
      ...families.map((id) => `2_product_category ${id}`),
      '3_global ',
    ];
    return targets.flatMap((target) => byTarget.get(`${listId} ${target}`) ?? []).sort(inOdoosOrder);
  };

  const stepsOf = (listId, product) =>
    rulesFor(listId, product).flatMap((rule) => [
      rule.min_quantity,
      ...(rule.base === 'pricelist' ? stepsOf(rule.base_pricelist_id, product) : []),
    ]);

  // Gives a Decimal, or the code of what can't be represented.
  const priceAt = (listId, product, quantity, currencyId) => {
    if (lists.has(listId) && lists.get(listId).currency_id !== currencyId) return 'foreign_price';
    const rule = rulesFor(listId, product).find((each) => each.min_quantity <= quantity);
    if (rule?.compute_price === 'fixed') return new Decimal(toPrice(rule.fixed_price));
    const listed =
      product.currency_id === currencyId ? new Decimal(toPrice(product.lst_price)) : 'foreign_price';
    if (!rule) return listed;
    if (rule.compute_price !== 'percentage' || rule.base === 'standard_price') return 'formula_price';
    const base =
      rule.base === 'pricelist' ? priceAt(rule.base_pricelist_id, product, quantity, currencyId) : listed;
    if (typeof base === 'string') return base;
    return base
      .times(new Decimal(100).minus(toPrice(rule.percent_price)))
      .div(100)
      .round(pricePlaces);
  };

  /** A product's `prices` in a list, as `[{ price, minQty? }]` from the smallest quantity up, or `{ unsupported }`. */
  const pricesOf = (listId, product, currencyId) => {
    const prices = [];
    for (const step of [0, ...distinct(stepsOf(listId, product)).sort((a, b) => a - b)]) {
      const price = priceAt(listId, product, step, currencyId);
      if (typeof price === 'string') return { unsupported: { code: price, name: lists.get(listId)?.name } };
      if (prices.length > 0 && price.eq(prices.at(-1).price)) continue;
      prices.push({ price: toPlain(price), ...(step > 0 && { minQty: toPrice(step) }) });
    }
    return { prices };
  };

  return { rulesFor, pricesOf };
};
