import { inChunks } from '../../lists.js';
import { openWindow, ROWS_PER_READ } from './changes.js';
import { findTrytonId, idOf, toQuantity, WITH_INACTIVE } from './names.js';

// Left alone, Tryton counts a location's children in with it.
const at = (location) => ({ locations: [location], with_childs: false, ...WITH_INACTIVE });

export const pullStock = async (rpc, places, { cursor, doubtful, heldAt, save }) => {
  const window = openWindow(rpc.now(), cursor);
  const wanted = new Map(places.shelves.map((location) => [location, new Set()]));
  const want = (location, product) => product && wanted.get(location)?.add(product);

  for (const { locationId, productId } of doubtful) {
    want(findTrytonId('location', locationId), findTrytonId('product', productId));
  }
  if (window.full) {
    for (const location of places.shelves) {
      const theirs = await rpc.search('product.product', [['quantity', '!=', 0]], at(location));
      const ours = await heldAt(places.storeOf(location), idOf('location', location));
      for (const id of [...theirs, ...ours.map((productId) => findTrytonId('product', productId))])
        want(location, id);
    }
  } else {
    const moved = await rpc.search('stock.move', [['state', '=', 'done'], window.changed()]);
    for (const ids of inChunks(moved, ROWS_PER_READ)) {
      for (const move of await rpc.read('stock.move', ids, ['product', 'from_location', 'to_location'])) {
        want(move.from_location, move.product);
        want(move.to_location, move.product);
      }
    }
  }

  for (const [location, products] of wanted) {
    for (const ids of inChunks([...products], ROWS_PER_READ)) {
      const rows = await rpc.find('product.product', [['id', 'in', ids]], ['quantity'], at(location));
      await save(
        places.storeOf(location),
        idOf('location', location),
        rows.map(({ id, quantity }) => ({ productId: idOf('product', id), quantity: toQuantity(quantity) })),
      );
    }
  }
  return window.next;
};
