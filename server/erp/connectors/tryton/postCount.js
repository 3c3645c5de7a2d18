import { lostAndFound, readWarehouse } from './company.js';
import { goodsOf } from './moves.js';
import { tagOf, toFloat } from './names.js';
import { advance, dayOf, findEachOwn, readOne, writeUnchanged } from './records.js';
import { day } from './rpc.js';

const MODEL = 'stock.shipment.internal';

const prepare = async (rpc, posting, warehouse, sign) => {
  const goods = goodsOf(posting, sign);
  if (goods.length === 0) return [];
  const lost = lostAndFound(warehouse);
  const route = (shelf) =>
    sign > 0 ? { from_location: lost, to_location: shelf } : { from_location: shelf, to_location: lost };
  const reference = `${tagOf(posting)}:${sign > 0 ? 'found' : 'lost'}`;
  const [found] = await findEachOwn(rpc, MODEL, {
    field: 'reference',
    values: [reference],
    content: 'moves',
  });
  const id =
    found ??
    (await rpc.create(MODEL, {
      reference,
      effective_date: day(await dayOf(rpc, posting)),
      ...route(warehouse.storage_location),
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
    const moves = goods.map(({ product, location, qty }) => ({
      product,
      uom: products.find((row) => row.id === product).default_uom,
      quantity: toFloat(qty),
      ...route(location),
    }));
    await writeUnchanged(rpc, MODEL, [shipment, { moves: [['create', moves]] }]);
  }
  await advance(rpc, MODEL, [id], { waiting: 'assign_force' }, ['assigned', 'done']);
  return shipment.state === 'done' ? [] : [id];
};

/**
 * Books a count's differences against Lost and Found. Tryton's own inventory sets a level as of a day, which would
 * undo what was sold since the shelf was counted.
 */
export const postCount = async (rpc, posting) => {
  const warehouse = await readWarehouse(rpc, posting.store);
  const ids = [
    ...(await prepare(rpc, posting, warehouse, -1)),
    ...(await prepare(rpc, posting, warehouse, 1)),
  ];
  // One call, so that a refusal moves nothing at all.
  if (ids.length > 0) await rpc.run(MODEL, 'done', ids);
};
