import { Decimal } from '../../../../rules/index.js';
import { hasLots } from './lots.js';
import { furthestOf } from './records.js';
import { PRICE_PLACES, toFloat, toQuantity, trytonId } from './names.js';
import { decimal } from './rpc.js';

const FIELDS = [
  'product.default_uom',
  'product.rec_name',
  'quantity',
  'internal_quantity',
  'from_location',
  'to_location',
  'origin',
  'unit_price',
  'currency',
];

export const readMoves = async (rpc, domain) =>
  rpc.find(
    'stock.move',
    [...domain, ['state', '!=', 'cancelled']],
    [...FIELDS, ...((await hasLots(rpc)) ? ['lot'] : [])],
  );

/** Our movements in one direction (1 or -1), in Tryton's ids and without their sign. */
export const goodsOf = (movements, sign) =>
  movements
    .map(({ productId, locationId, qty, lot }) => ({
      lotCode: lot,
      product: trytonId('product', productId),
      location: trytonId('location', locationId),
      qty: new Decimal(qty).times(sign),
    }))
    .filter(({ qty }) => qty.gt(0));

/**
 * Shares `goods` out over the moves of their product, oldest first. Each share is `{ move, pieces, taken, left }`,
 * with a piece for each location and lot; `surplus` is what no move had room for.
 */
export const allocate = (moves, goods) => {
  const shares = moves.map((move) => ({
    move,
    pieces: [],
    taken: new Decimal(0),
    left: new Decimal(toQuantity(move.internal_quantity)),
  }));
  const surplus = [];
  for (const item of goods) {
    let rest = item.qty;
    const ofProduct = shares.filter(({ move }) => move['product.'].id === item.product);
    const ofLot = ofProduct.filter(({ move }) => move.lot === item.lot);
    for (const share of new Set([...ofLot, ...ofProduct])) {
      const qty = rest.lt(share.left) ? rest : share.left;
      if (qty.eq(0)) continue;
      share.pieces.push({ location: item.location, lot: item.lot, qty });
      share.taken = share.taken.plus(qty);
      share.left = share.left.minus(qty);
      rest = rest.minus(qty);
    }
    if (rest.gt(0)) surplus.push({ ...item, qty: rest });
  }
  return { shares, surplus };
};

/** A move's values for `qty` in the product's own unit: part of a case may be no whole number of cases. */
export const resized = (rpc, move, { qty, lot }) => ({
  ...(lot && { lot }),
  quantity: toFloat(qty),
  [rpc.unitField()]: move['product.'].default_uom,
  ...(move.unit_price !== null && {
    unit_price: decimal(
      new Decimal(move.unit_price).times(move.quantity).div(move.internal_quantity).toFixed(PRICE_PLACES),
    ),
  }),
});

export const copyOf = (rpc, move, piece) => ({
  product: move['product.'].id,
  from_location: move.from_location,
  to_location: move.to_location,
  origin: move.origin,
  currency: move.currency,
  ...resized(rpc, move, piece),
});

/** The changes to a shipment's `moves` that put each of `goods` at its own location and lot; none once they are there. */
export const placing = (rpc, moves, goods, side) =>
  allocate(moves, goods).shares.flatMap(({ move, pieces: [first, ...others] }) =>
    !first || (first.location === move[side] && (!first.lot || first.lot === move.lot) && others.length === 0)
      ? []
      : [
          ['write', [move.id], { ...resized(rpc, move, first), [side]: first.location }],
          ['create', others.map((piece) => ({ ...copyOf(rpc, move, piece), [side]: piece.location }))],
        ],
  );

/** A shipment that someone else made keeps its reference, and gets the tag after it. */
export const withTag = (reference, tag) => [reference, tag].filter(Boolean).join(' ');

/** An id may hold `_` or `%`, which `like` takes for any character, so the ending is compared again here. */
export const findTagged = async (rpc, model, tag) => {
  const pattern = `%${tag.replaceAll('\\', '_')}`;
  const rows = await rpc.find(model, [['reference', 'like', pattern]], ['state', 'reference', 'moves']);
  return furthestOf(
    rows.filter(({ reference }) => reference.endsWith(tag)),
    'moves',
  );
};
