import { sum } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { shipmentLocations } from './company.js';
import { withLots } from './lots.js';
import { allocate, copyOf, findTagged, goodsOf, placing, readMoves, resized, withTag } from './moves.js';
import { findTrytonId, isTagged, tagOf, toFloat, trytonId } from './names.js';
import { advance, dayOf, readOne, writeUnchanged } from './records.js';
import { day, decimal } from './rpc.js';

const MODEL = 'stock.shipment.in';
const FIELDS = ['reference', 'moves', 'supplier_location', 'warehouse_input', 'company.currency'];

const unordered = async (rpc, shipment, goods) => {
  const ids = goods.map(({ product }) => product);
  const products = await rpc.read('product.product', ids, ['default_uom', 'cost_price']);
  return goods.map(({ product, qty, lot }) => {
    const { default_uom: uom, cost_price: cost } = products.find(({ id }) => id === product);
    return {
      product,
      [rpc.unitField()]: uom,
      ...(lot && { lot }),
      quantity: toFloat(qty),
      from_location: shipment.supplier_location,
      to_location: shipment.warehouse_input,
      unit_price: decimal(cost ?? 0),
      currency: shipment['company.'].currency,
    };
  });
};

/** The changes that make a move one for each lot that was accepted of it. */
const byLot = (rpc, { move, pieces }) => {
  const [first, ...others] = [...groupBy(pieces, ({ lot }) => lot)].map(([lot, same]) => ({
    lot,
    qty: sum(same.map(({ qty }) => qty)),
  }));
  if (!first.lot && first.qty.eq(move.internal_quantity)) return [];
  return [
    ['write', [move.id], resized(rpc, move, first)],
    ['create', others.map((piece) => copyOf(rpc, move, piece))],
  ];
};

/** Makes `moves` what was accepted. Tryton orders the rest again by itself. */
const fill = async (rpc, posting, shipment, moves, values) => {
  const { shares, surplus } = allocate(moves, await withLots(rpc, goodsOf(posting.document.movements, 1)));
  const extra = surplus.filter((item) => {
    const share = shares.findLast(({ move }) => move['product.'].id === item.product);
    share?.pieces.push(item);
    return !share;
  });
  const received = shares.filter(({ pieces }) => pieces.length > 0);
  const missing = shares.filter(
    ({ move, pieces }) => pieces.length === 0 && shipment.moves.includes(move.id),
  );
  const changes = [
    ['add', received.map(({ move }) => move.id)],
    ...received.flatMap((share) => byLot(rpc, share)),
    ['delete', missing.map(({ move }) => move.id)],
    ['create', await unordered(rpc, shipment, extra)],
  ];
  const date = day(await dayOf(rpc, posting));
  await writeUnchanged(rpc, MODEL, [shipment, { ...values, effective_date: date, moves: changes }]);
};

const fromPurchase = async (rpc, posting, purchaseId, claimed) => {
  const shipment = claimed && (await readOne(rpc, MODEL, claimed, FIELDS));
  if (shipment && shipment.moves.length > 0) return claimed;
  const purchase = await readOne(rpc, 'purchase.purchase', purchaseId, ['reference', 'party', 'warehouse']);
  const moves = await readMoves(rpc, [
    ['purchase', '=', purchaseId],
    ['from_location.type', '=', 'supplier'],
    ['shipment', '=', null],
    ['state', '=', 'draft'],
  ]);
  if (moves.length === 0)
    throw refused(`"${purchase.rec_name}" has nothing left to receive in Tryton.`, {
      code: 'closed',
      name: purchase.rec_name,
    });
  const id =
    claimed ??
    (await rpc.create(MODEL, {
      reference: withTag(purchase.reference, tagOf(posting)),
      supplier: purchase.party,
      warehouse: purchase.warehouse,
      ...(await shipmentLocations(rpc, purchase.warehouse, 'input')),
    }));
  await fill(rpc, posting, shipment || (await readOne(rpc, MODEL, id, FIELDS)), moves, {});
  return id;
};

const fromShipment = async (rpc, posting, id) => {
  const shipment = await readOne(rpc, MODEL, id, FIELDS);
  if (shipment.state !== 'draft' || isTagged(shipment)) {
    throw refused(`"${shipment.rec_name}" is no longer expected in Tryton.`, {
      code: 'closed',
      name: shipment.rec_name,
    });
  }
  const moves = await readMoves(rpc, [['id', 'in', shipment.moves]]);
  await fill(rpc, posting, shipment, moves, { reference: withTag(shipment.reference, tagOf(posting)) });
  return id;
};

export const postDelivery = async (rpc, posting) => {
  const { deliveryId, movements } = posting.document;
  if (movements.length === 0) return;
  const claimed = await findTagged(rpc, MODEL, tagOf(posting));
  const purchaseId = findTrytonId('purchase', deliveryId);
  const id = purchaseId
    ? await fromPurchase(rpc, posting, purchaseId, claimed)
    : (claimed ?? (await fromShipment(rpc, posting, trytonId('incoming', deliveryId))));

  await advance(rpc, MODEL, [id], { draft: 'receive' }, ['received', 'done']);
  const shipment = await readOne(rpc, MODEL, id, ['inventory_moves']);
  if (shipment.state === 'done') return;
  const moves = await readMoves(rpc, [['id', 'in', shipment.inventory_moves]]);
  const changes = placing(rpc, moves, await withLots(rpc, goodsOf(movements, 1)), 'to_location');
  if (changes.length > 0) await writeUnchanged(rpc, MODEL, [shipment, { moves: changes }]);
  await advance(rpc, MODEL, [id], { received: 'done' }, ['done']);
};
