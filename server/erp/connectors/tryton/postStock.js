import { Decimal } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { lostAndFound, readWarehouse } from './company.js';
import { withLots } from './lots.js';
import { goodsOf } from './moves.js';
import { tagOf, toFloat, trytonId } from './names.js';
import { advance, dayOf, furthestOf, readOne, writeUnchanged } from './records.js';
import { day } from './rpc.js';

// Stock that changes without an order goes by internal shipments. Each is a `leg`: `{ name, from, to, goods }`, where
// an item's own `from` or `to` is a location within the leg's.

const MODEL = 'stock.shipment.internal';

const prepare = async (rpc, posting, { name, from, to, goods }) => {
  const reference = `${tagOf(posting)}:${name}`;
  const id =
    furthestOf(await rpc.find(MODEL, [['reference', '=', reference]], ['state', 'moves']), 'moves') ??
    (await rpc.create(MODEL, {
      reference,
      effective_date: day(await dayOf(rpc, posting)),
      from_location: from,
      to_location: to,
    }));
  // Only past draft may a shipment's moves use the children of its locations.
  await advance(rpc, MODEL, [id], { draft: 'wait' }, ['waiting', 'assigned', 'done']);
  const shipment = await readOne(rpc, MODEL, id, ['moves']);
  if (shipment.moves.length === 0) {
    const products = await rpc.read(
      'product.product',
      [...new Set(goods.map(({ product }) => product))],
      ['default_uom'],
    );
    const moves = (await withLots(rpc, goods)).map((item) => ({
      product: item.product,
      [rpc.unitField()]: products.find((row) => row.id === item.product).default_uom,
      ...(item.lot && { lot: item.lot }),
      quantity: toFloat(item.qty),
      from_location: item.from ?? from,
      to_location: item.to ?? to,
    }));
    await writeUnchanged(rpc, MODEL, [shipment, { moves: [['create', moves]] }]);
  }
  await advance(rpc, MODEL, [id], { waiting: 'assign_force' }, ['assigned', 'done']);
  return shipment.state === 'done' ? [] : [id];
};

const postLegs = async (rpc, posting, legs) => {
  const ids = [];
  for (const leg of legs.filter(({ goods }) => goods.length > 0))
    ids.push(...(await prepare(rpc, posting, leg)));
  // One call, so that a refusal moves nothing at all.
  if (ids.length > 0) await rpc.run(MODEL, 'done', ids);
};

const leaving = (name, { document }, warehouse, to) => ({
  name,
  from: warehouse.storage_location,
  to,
  goods: goodsOf(document.movements, -1).map((item) => ({ ...item, from: item.location })),
});

const arriving = (name, { document }, warehouse, from) => ({
  name,
  from,
  to: warehouse.storage_location,
  goods: goodsOf(document.movements, 1).map((item) => ({ ...item, to: item.location })),
});

const toItem = ({ productId, qty, lot }) => ({
  product: trytonId('product', productId),
  qty: new Decimal(qty),
  lotCode: lot,
});

const readTransit = async (rpc) => {
  const [settings] = await rpc.read('stock.configuration', [1], ['shipment_internal_transit']);
  if (settings.shipment_internal_transit) return settings.shipment_internal_transit;
  throw refused('Tryton has no transit location in its stock configuration.', {
    code: 'missing',
    name: 'Transit',
  });
};

/**
 * Books what was lost or found against Lost and Found. Tryton's own inventory sets a level as of a day, which would
 * undo what was sold since the shelf was counted.
 */
export const postCount = async (rpc, posting) => {
  const warehouse = await readWarehouse(rpc, posting.store);
  const lost = lostAndFound(warehouse);
  await postLegs(rpc, posting, [
    leaving('lost', posting, warehouse, lost),
    arriving('found', posting, warehouse, lost),
  ]);
};

/** A write-off, and goods that came without an order, are to Tryton what a count lost or found. */
export const postStockOperation = async (rpc, posting) => {
  const { kind, lines } = posting.document.operation;
  if (kind === 'writeOff' || kind === 'receive') return postCount(rpc, posting);
  const warehouse = await readWarehouse(rpc, posting.store);
  if (kind === 'send')
    return postLegs(rpc, posting, [leaving('sent', posting, warehouse, await readTransit(rpc))]);
  const goods = lines
    .map((line) => ({
      ...toItem(line),
      from: trytonId('location', line.fromLocationId),
      to: trytonId('location', line.toLocationId),
    }))
    .filter(({ from, to, qty }) => from !== to && qty.gt(0));
  const within = warehouse.storage_location;
  return postLegs(rpc, posting, [{ name: 'moved', from: within, to: within, goods }]);
};

/** What another store sent leaves transit: for the shelves, or for Lost and Found. */
export const postArrival = async (rpc, posting) => {
  const [warehouse, transit] = [await readWarehouse(rpc, posting.store), await readTransit(rpc)];
  const losses = (posting.document.losses ?? []).map(toItem);
  await postLegs(rpc, posting, [
    arriving('arrived', posting, warehouse, transit),
    { name: 'lost', from: transit, to: losses.length > 0 && lostAndFound(warehouse), goods: losses },
  ]);
};
