import { Decimal } from '../../../../rules/index.js';
import { readProducts } from '../catalog/products.js';
import { hasTenders } from './figures.js';
import { hasPrice, isAtCatalogPrice, withPrice } from './lines.js';

const follow = (line, product, isNewDay) => {
  if (!product) return line;
  const moves =
    isAtCatalogPrice(line) &&
    hasPrice(product) &&
    (isNewDay || new Decimal(product.price).lt(line.unitPrice));
  const priced = moves ? withPrice(line, product.price) : line;
  return Boolean(line.isRetired) === !product.active ? priced : { ...priced, isRetired: !product.active };
};

/**
 * Gives `reprice({ isTakenUp })`, which brings the open cart up to date with the catalog and the promotions. What lowers
 * a price applies; what raises one waits until the cart is taken up on a later business day. A label's price and a
 * typed one never move, and nothing does once the customer has begun to pay.
 */
export const repricing =
  (data, { inTurn, show, price, store, today, promotions }) =>
  ({ isTakenUp }) =>
    inTurn(async ({ cart, priced }) => {
      if (cart.lines.length === 0 || hasTenders(cart)) return;
      const isNewDay = isTakenUp && cart.pricedOn < today();
      const ids = cart.lines.map(({ productId }) => productId);
      const products = await readProducts(data.db, store().id, ids);
      const lines = cart.lines.map((line) => follow(line, products.get(line.productId), isNewDay));
      const isSame = lines.every((line, place) => line === cart.lines[place]);
      const followed = isSame ? cart : { ...cart, lines };
      const next = isNewDay
        ? { ...promotions.beginAgain(followed), pricedOn: today(), formerTotal: priced.total }
        : promotions.hold(followed, lines);
      if (next === cart) return;
      show({ cart: next, ...price(next) });
    });
