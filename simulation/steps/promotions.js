import { getProducts } from '../../app/app/data/catalog/index.js';
import { openCart } from '../../app/app/data/till/cart.js';
import { NOUGAT, PROMOTED } from '../promotions.js';
import { finishCart } from './selling.js';

/** A customer who buys what is on offer, in any order, with now and then a short date. */
export const sellPromoted = (world, till) =>
  till.survive(async () => {
    const { dice, count } = world;
    const cart = await openCart(till.data);
    if (cart.state.getState().cart.lines.length > 0) return;
    const products = await getProducts(till.data, PROMOTED);
    for (let left = dice.between(1, 6); left > 0; left -= 1) {
      const id = dice.pick(PROMOTED);
      await cart.add({ product: products.get(id), qty: String(dice.between(1, 8)) });
      if (id === NOUGAT && dice.oneIn(2)) await cart.markDown(cart.state.getState().markedId, 'short-date');
    }
    if (dice.oneIn(4)) await cart.setDiscount({ discount: { kind: 'percent', value: '10' } });
    if (await finishCart(world, till)) count('done.promotions');
  });
