import { refused } from '../../errors.js';
import { shipmentLocations } from './company.js';
import { withLots } from './lots.js';
import { allocate, copyOf, findTagged, goodsOf, placing, readMoves, resized, withTag } from './moves.js';
import { findTrytonId, isTagged, tagOf, trytonId } from './names.js';
import { advance, dayOf, readOne, writeUnchanged } from './records.js';
import { day } from './rpc.js';

const OUTGOING = {
  model: 'stock.shipment.out',
  header: ['customer', 'delivery_address', 'warehouse'],
  dates: ['planned_date'],
  effectiveDate: 'effective_date',
  offShelves: ({ inventory_moves: picked, outgoing_moves: sent }) => (picked.length > 0 ? picked : sent),
  fields: ['inventory_moves', 'outgoing_moves'],
  finish: () => [{ waiting: 'assign_force', assigned: 'pick', picked: 'pack', packed: 'done' }, ['done']],
};

const INTERNAL = {
  model: 'stock.shipment.internal',
  header: ['from_location', 'to_location'],
  dates: ['planned_date', 'planned_start_date'],
  effectiveDate: 'effective_start_date',
  offShelves: ({ outgoing_moves: sent }) => sent,
  fields: ['outgoing_moves', 'transit_location'],
  // Goods in transit are for the other warehouse to take in.
  finish: ({ transit_location: transit }) => [
    { waiting: 'assign_force', assigned: transit ? 'ship' : 'done' },
    ['shipped', 'done'],
  ],
};

const readShipment = (rpc, kind, id) =>
  readOne(rpc, kind.model, id, ['reference', 'moves', ...kind.header, ...kind.dates, ...kind.fields]);

const shareOut = async (rpc, posting, order) => {
  // An internal shipment that goes through transit has its outgoing moves only once it waits.
  const ids = order.outgoing_moves.length > 0 ? order.outgoing_moves : order.moves;
  const moves = await readMoves(rpc, [['id', 'in', ids]]);
  const { shares, surplus } = allocate(moves, goodsOf(posting.document.movements, -1));
  if (surplus.length > 0)
    throw refused(`"${order.rec_name}" now asks for less in Tryton than was picked.`, {
      code: 'order_reduced',
      name: order.rec_name,
    });
  return shares;
};

/**
 * The shipment that holds exactly what was picked. A full pick is the order itself. A partial one is split off,
 * so that the order stays open under its id for the next round.
 */
const claim = async (rpc, kind, posting, orderId, splitId) => {
  const before = await readShipment(rpc, kind, orderId);
  if (!['draft', 'waiting', 'assigned'].includes(before.state) || isTagged(before)) {
    throw refused(`"${before.rec_name}" is no longer waiting to be picked in Tryton.`, {
      code: 'closed',
      name: before.rec_name,
    });
  }
  const isWhole = (await shareOut(rpc, posting, before)).every(({ left }) => left.eq(0));
  await advance(rpc, kind.model, [orderId], { assigned: 'wait', waiting: 'draft' }, ['draft']);
  const order = await readShipment(rpc, kind, orderId);
  const claimed = {
    reference: withTag(order.reference, tagOf(posting)),
    [kind.effectiveDate]: day(await dayOf(rpc, posting)),
  };
  if (isWhole && !splitId) {
    await writeUnchanged(rpc, kind.model, [order, claimed]);
    return orderId;
  }

  const header = Object.fromEntries([
    ...kind.header.map((field) => [field, order[field]]),
    ...kind.dates.map((field) => [field, order[field] && day(order[field])]),
  ]);
  const locations = kind === OUTGOING && (await shipmentLocations(rpc, order.warehouse, 'output'));
  const id = splitId ?? (await rpc.create(kind.model, { ...header, ...locations, ...claimed }));
  const picked = (await shareOut(rpc, posting, order)).filter(({ taken }) => taken.gt(0));
  const inPart = picked.filter(({ left }) => left.gt(0));
  const taken = [
    ['add', picked.filter(({ left }) => left.eq(0)).map(({ move }) => move.id)],
    ['create', inPart.map((share) => copyOf(rpc, share.move, { qty: share.taken }))],
  ];
  await writeUnchanged(
    rpc,
    kind.model,
    [
      order,
      { moves: inPart.map(({ move, left }) => ['write', [move.id], resized(rpc, move, { qty: left })]) },
    ],
    [await readShipment(rpc, kind, id), { moves: taken }],
  );
  return id;
};

export const postPick = async (rpc, posting) => {
  const { orderId: ourId, movements } = posting.document;
  if (movements.length === 0) return;
  const internalId = findTrytonId('internal', ourId);
  const kind = internalId ? INTERNAL : OUTGOING;
  const orderId = internalId ?? trytonId('outgoing', ourId);

  let id = await findTagged(rpc, kind.model, tagOf(posting));
  if (!id || (await readShipment(rpc, kind, id)).moves.length === 0) {
    id = await claim(rpc, kind, posting, orderId, id);
  }
  // The order went back to draft for the split. It is reopened first, so the split's state shows that it was.
  if ((await readShipment(rpc, kind, id)).state === 'draft') {
    for (const each of new Set([orderId, id])) {
      if ((await readShipment(rpc, kind, each)).state === 'draft') await rpc.run(kind.model, 'wait', [each]);
    }
  }

  const shipment = await readShipment(rpc, kind, id);
  if (shipment.state === 'waiting') {
    const moves = await readMoves(rpc, [['id', 'in', kind.offShelves(shipment)]]);
    const changes = placing(rpc, moves, await withLots(rpc, goodsOf(movements, -1)), 'from_location');
    if (changes.length > 0) await writeUnchanged(rpc, kind.model, [shipment, { moves: changes }]);
  }
  await advance(rpc, kind.model, [id], ...kind.finish(shipment));
};
