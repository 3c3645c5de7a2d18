import { groupBy } from '../../../core/lists.js';
import { mirror } from './changes.js';
import { idOf, isTagged, toQuantity } from './names.js';

const OPEN_MOVES = [
  ['state', 'in', ['draft', 'assigned']],
  ['quantity', '>', 0],
  ['OR', ['from_location.type', '=', 'supplier'], ['shipment', '!=', null]],
];
const MOVE_FIELDS = ['product', 'internal_quantity', 'from_location', 'shipment', 'purchase'];
const READY = [['state', 'in', ['waiting', 'assigned']]];
const HEADER = ['number', 'reference'];

const toDelivery = (kind, row, moves, { supplier, expectedOn }) => ({
  id: idOf(kind, row.id),
  storeId: idOf('warehouse', row.warehouse),
  supplierName: supplier.name,
  noteRef: row.reference || row.number,
  expectedOn,
  lines: moves.map((move) => ({
    productId: idOf('product', move.product),
    orderedQty: toQuantity(move.internal_quantity),
  })),
});

const toOrder = (kind, row, moves, places, { destination, recipient }) => {
  const fromShelves = moves.filter((move) => places.storeOf(move.from_location));
  const storeId = places.storeOf(fromShelves[0]?.from_location);
  // Goods for another warehouse leave this store, as a customer's do.
  const staysHere = places.storeOf(destination) === storeId;
  return {
    id: idOf(kind, row.id),
    storeId,
    reference: [row.number, row.reference].filter(Boolean).join(' · '),
    ...(staysHere
      ? { type: 'internal', destinationLocationId: idOf('location', destination) }
      : { type: 'customer', customerName: recipient.name }),
    lines: fromShelves.map((move) => ({
      productId: idOf('product', move.product),
      requestedQty: toQuantity(move.internal_quantity),
      locationIds: places
        .shelvesWithin(move.from_location)
        .filter((id) => id !== destination)
        .map((id) => idOf('location', id)),
    })),
  };
};

/** A function that answers with every open delivery and order. Shipments that a posting has claimed are left out. */
export const createOrderReader = (rpc) => {
  const readMoves = mirror(rpc, 'stock.move', OPEN_MOVES, MOVE_FIELDS);
  const readPurchases = mirror(
    rpc,
    'purchase.purchase',
    [['shipment_state', 'in', ['waiting', 'partially shipped']]],
    [...HEADER, 'warehouse', 'party.name', 'delivery_date'],
  );
  const shipments = (model, domain, fields) => {
    const read = mirror(rpc, model, domain, [...HEADER, ...fields]);
    return async (moves) =>
      (await read())
        .filter((row) => !isTagged(row))
        .map((row) => [row, moves.get(`${model},${row.id}`) ?? []]);
  };
  const readIncoming = shipments(
    'stock.shipment.in',
    [['state', '=', 'draft']],
    ['warehouse', 'supplier.name', 'planned_date'],
  );
  const readOutgoing = shipments('stock.shipment.out', READY, ['customer.name']);
  const readInternal = shipments('stock.shipment.internal', READY, ['to_location.name']);

  return async (places) => {
    const moves = groupBy(await readMoves(), (move) => move.shipment ?? move.purchase);
    const deliveries = [
      // A confirmed purchase has moves and no shipment until someone receives it.
      ...(await readPurchases()).map((row) =>
        toDelivery('purchase', row, moves.get(row.id) ?? [], {
          supplier: row['party.'],
          expectedOn: row.delivery_date,
        }),
      ),
      ...(await readIncoming(moves)).map(([row, own]) =>
        toDelivery('incoming', row, own, { supplier: row['supplier.'], expectedOn: row.planned_date }),
      ),
    ];
    const orders = [
      ...(await readOutgoing(moves)).map(([row, own]) =>
        toOrder('outgoing', row, own, places, { recipient: row['customer.'] }),
      ),
      ...(await readInternal(moves)).map(([row, own]) =>
        toOrder('internal', row, own, places, {
          destination: row['to_location.'].id,
          recipient: row['to_location.'],
        }),
      ),
    ];
    const hasLines = ({ lines }) => lines.length > 0;
    return { deliveries: deliveries.filter(hasLines), orders: orders.filter(hasLines) };
  };
};
