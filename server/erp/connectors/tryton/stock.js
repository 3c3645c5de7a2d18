import { groupBy, inChunks } from '../../../core/lists.js';
import { openWindow, ROWS_PER_READ } from './changes.js';
import { findTrytonId, idOf, toQuantity, WITH_INACTIVE } from './names.js';

// Left alone, Tryton counts a location's children in with it.
const at = (location) => ({ locations: [location], with_childs: false, ...WITH_INACTIVE });

const MOVE_FIELDS = ['product', 'from_location', 'to_location', 'internal_quantity'];
const STAMPS = ['create_uid', 'create_date', 'write_uid', 'write_date'];

const readDoneMoves = async (rpc, window) => {
  if (!window.changed) return [];
  const moves = [];
  for (const ids of inChunks(
    await rpc.search('stock.move', [['state', '=', 'done'], window.changed()]),
    ROWS_PER_READ,
  )) {
    moves.push(...(await rpc.read('stock.move', ids, [...MOVE_FIELDS, ...STAMPS])));
  }
  return moves;
};

/** Gives `(location, product)`, which lists what people moved there in Tryton itself, dated by this machine's clock. */
const indexHandMoves = async (rpc, moves) => {
  const serviceAccount = await rpc.userId();
  const aheadMs = rpc.now() - Date.now();
  const sides = moves
    .filter((move) => (move.write_uid ?? move.create_uid) !== serviceAccount)
    .flatMap((move) => {
      const doneAt = new Date(Date.parse(move.write_date ?? move.create_date) - aheadMs).toISOString();
      const side = (location, sign) => ({
        key: `${location} ${move.product}`,
        movement: {
          id: `${idOf('move', move.id)}-${location}`,
          qty: toQuantity(sign * move.internal_quantity),
          at: doneAt,
        },
      });
      return [side(move.from_location, -1), side(move.to_location, 1)];
    });
  const byLevel = groupBy(sides, ({ key }) => key);
  return (location, product) => (byLevel.get(`${location} ${product}`) ?? []).map(({ movement }) => movement);
};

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
  }
  const moves = await readDoneMoves(rpc, window);
  for (const move of moves) {
    want(move.from_location, move.product);
    want(move.to_location, move.product);
  }
  const movedAt = await indexHandMoves(rpc, moves);

  for (const [location, products] of wanted) {
    for (const ids of inChunks([...products], ROWS_PER_READ)) {
      const rows = await rpc.find('product.product', [['id', 'in', ids]], ['quantity'], at(location));
      await save(
        places.storeOf(location),
        idOf('location', location),
        rows.map(({ id, quantity }) => ({
          productId: idOf('product', id),
          quantity: toQuantity(quantity),
          movements: movedAt(location, id),
        })),
      );
    }
  }
  return window.next;
};
