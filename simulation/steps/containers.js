import { getProducts } from '../../app/app/data/catalog/index.js';
import { openCart } from '../../app/app/data/till/cart.js';
import { emptiesItem } from '../../app/app/data/till/empties.js';
import { unknownItem } from '../../app/app/data/till/unknownItem.js';
import { DEPOSITS, SERVICE } from '../containers.js';
import { finishCart } from './selling.js';

/** A customer with bottles, empties, an item that the catalog lacks and a delivery, or with some of those. */
export const sellContainers = (world, till) =>
  till.survive(async () => {
    const { dice, count } = world;
    const cart = await openCart(till.data);
    if (cart.state.getState().cart.lines.length > 0) return;
    const id = dice.pick(Object.keys(DEPOSITS));
    const products = await getProducts(till.data, [id, SERVICE]);
    const qty = () => String(dice.between(1, 12));
    const empties = emptiesItem({
      name: 'Empties',
      deposit: dice.pick(['0.20', '0.08', '1.50']),
      qty: qty(),
    });
    if (dice.oneIn(5)) await cart.add(empties);
    else {
      if (dice.oneIn(2)) await cart.add(empties);
      await cart.add({ product: products.get(id), qty: qty(), isAgeChecked: true });
      if (dice.oneIn(3))
        await cart.add(unknownItem({ code: qty(), name: 'Item', price: '1.99', taxRate: '20' }));
      if (dice.oneIn(4)) await cart.add({ product: products.get(SERVICE) });
      if (dice.oneIn(4)) await cart.setDiscount({ discount: { kind: 'percent', value: '10' } });
    }
    if (await finishCart(world, till)) count('done.containers');
  });
