import { groupBy, inChunks } from '../../../core/lists.js';
import { openWindow } from '../window.js';
import { ROWS_PER_READ, ROWS_PER_SAVE } from './changes.js';
import { findOdooId, fromOdooTime, idOf, toOdooTime, toQuantity } from './names.js';

const LINE_FIELDS = [
  'product_id',
  'location_id',
  'location_dest_id',
  'quantity_product_uom',
  'write_uid',
  'write_date',
];

const levelOf = (location, product) => `${location} ${product}`;

/** What people moved in Odoo itself, by level and dated by this machine's clock. */
const indexHandMoves = ({ odoo, userId }, lines) => {
  const aheadMs = odoo.now() - Date.now();
  const sides = lines
    .filter((line) => line.write_uid !== userId)
    .flatMap((line) => {
      const side = (location, sign) => ({
        level: levelOf(location, line.product_id),
        id: `${idOf('move', line.id)}-${location}`,
        qty: toQuantity(sign * line.quantity_product_uom),
        at: new Date(fromOdooTime(line.write_date) - aheadMs).toISOString(),
      });
      return [side(line.location_id, -1), side(line.location_dest_id, 1)];
    });
  return groupBy(sides, ({ level }) => level);
};

// A level is the sum of its quants, one for each lot, package and owner.
const readLevels = async (odoo, domain) =>
  (await odoo.find('stock.quant', domain, ['product_id', 'location_id', 'quantity'])).filter(
    ({ quantity }) => quantity !== 0,
  );

export const pullStock = async (company, places, { cursor, doubtful, heldAt, save }) => {
  const { odoo } = company;
  const window = openWindow(odoo.now(), cursor, String(places.shelves));
  const wanted = new Map(places.shelves.map((location) => [location, new Set()]));
  const want = (location, product) => product && wanted.get(location)?.add(product);

  for (const { locationId, productId } of doubtful) {
    want(findOdooId('location', locationId), findOdooId('product', productId));
  }
  if (window.full) {
    for (const quant of await readLevels(odoo, [['location_id', 'in', places.shelves]])) {
      want(quant.location_id, quant.product_id);
    }
    for (const location of places.shelves) {
      const ours = await heldAt(places.storeOf(location), idOf('location', location));
      for (const productId of ours) want(location, findOdooId('product', productId));
    }
  }
  // Odoo deletes a quant that reaches zero, so the moves tell what changed.
  const recent = window.since && [
    ['state', '=', 'done'],
    ['write_date', '>=', toOdooTime(window.since)],
  ];
  const lines = recent ? await odoo.find('stock.move.line', recent, LINE_FIELDS) : [];
  for (const line of lines) {
    want(line.location_id, line.product_id);
    want(line.location_dest_id, line.product_id);
  }
  const handMoves = indexHandMoves(company, lines);

  for (const [location, products] of wanted) {
    for (const ids of inChunks([...products], ROWS_PER_READ)) {
      const here = await readLevels(odoo, [
        ['location_id', '=', location],
        ['product_id', 'in', ids],
      ]);
      const quants = groupBy(here, (quant) => quant.product_id);
      const levels = ids.map((id) => ({
        productId: idOf('product', id),
        quantity: toQuantity((quants.get(id) ?? []).reduce((total, { quantity }) => total + quantity, 0)),
        movements: handMoves.get(levelOf(location, id)) ?? [],
      }));
      for (const chunk of inChunks(levels, ROWS_PER_SAVE)) {
        await save(places.storeOf(location), idOf('location', location), chunk);
      }
    }
  }
  return window.next;
};
