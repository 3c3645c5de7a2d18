// A zone that is spelled as an offset needs no Intl, which npm's Hermes lacks.
export const STORE = {
  name: 'Épicerie du Marché',
  currency: 'EUR',
  taxMode: 'inclusive',
  timeZone: '+01:00',
  cashRounding: '0.05',
};

export const NOW = '2026-07-14T21:50:00.000Z';

const TERMS = [
  { kind: 'percent', percent: '15' },
  { kind: 'price', price: '0.99', minQty: '2' },
  { kind: 'nth', nth: '2', percent: '50' },
  { kind: 'bundle', qty: '3', price: '2.50' },
];

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** Promotions of every kind, on three products each out of `products`. */
export const makePromotions = (dice, count, products) =>
  times(count, (index) => ({
    id: `promotion-${index}`,
    name: `Offre n° ${index}`,
    from: '2026-07-01',
    until: dice.oneIn(10) ? '2026-07-13' : '2026-07-31',
    productIds: times(3, () => `p-${dice.between(1, products)}`),
    ...dice.pick(TERMS),
  }));

/** Lines of products out of `products`, one in ten of them weighed. */
export const makeLines = (dice, count, products) =>
  times(count, (index) => ({
    id: `line-${index}`,
    productId: `p-${dice.between(1, products)}`,
    name: `Crème brûlée 🍮 ${index}`,
    unitPrice: (dice.between(30, 3000) / 100).toFixed(2),
    taxRate: dice.pick(['5.5', '10', '20']),
    ...(dice.oneIn(10)
      ? { unit: 'kg', qty: String(dice.between(1, 4000) / 1000) }
      : { qty: String(dice.between(1, 5)) }),
  }));
