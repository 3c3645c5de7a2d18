// Deliveries and picks, which finish a transfer of Odoo's own. What remains becomes its back order.
import { Decimal, least, sum } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { unlessOvertaken } from './held.js';
import { withMoveLines } from './moveLines.js';
import { added, changed, distinct, missing, odooId, tagOf, tagsIn, toFloat, toQuantity } from './names.js';
import { READY } from './orders.js';
import { goodsOf } from './postStock.js';
import { validate } from './transfers.js';

const MODEL = 'stock.picking';
const FIELDS = [
  'name',
  'state',
  'note',
  'picking_type_id',
  'location_id',
  'location_dest_id',
  'backorder_ids',
];

/** A transfer and its back orders, oldest first. */
export const readFamily = async ({ odoo }, id) => {
  const family = [];
  for (let ids = [odooId('transfer', id)]; ids.length > 0;) {
    const rows = await odoo.find(MODEL, [['id', 'in', ids]], FIELDS);
    family.push(...rows);
    ids = rows.flatMap((row) => row.backorder_ids);
  }
  if (family.length === 0) throw missing(id);
  return family.sort((a, b) => a.id - b.id);
};

// A back order gets a copy of the note, so only a transfer that is done counts.
export const finishedBy = (family, posting) =>
  family.find(({ state, note }) => state === 'done' && tagsIn(note).includes(tagOf(posting)));

const readMoves = ({ odoo }, transfer) =>
  odoo.find(
    'stock.move',
    [
      ['picking_id', '=', transfer.id],
      ['state', 'not in', ['done', 'cancel']],
    ],
    ['product_id', 'product_qty', 'product_uom'],
  );

// Odoo refuses to set the type of a transfer that is done, even to the same one. So a late request changes nothing.
const writeWhileOpen = ({ odoo }, transfer, values) =>
  odoo.write(MODEL, [transfer.id], { picking_type_id: transfer.picking_type_id, ...values });

/** Left to add a purchase's line by itself, Odoo would also plan to send those goods back to the vendor. */
const addToPurchase = async ({ odoo }, transfer, products) => {
  if (!(await odoo.hasField(MODEL, 'purchase_id'))) return;
  const [{ purchase_id: order }] = await odoo.find(MODEL, [['id', '=', transfer.id]], ['purchase_id']);
  if (!order) return;
  const lines = await odoo.find('purchase.order.line', [['order_id', '=', order]], ['product_id']);
  const lacking = products.filter((product) => !lines.some((line) => line.product_id === product));
  if (lacking.length === 0) return;
  await odoo.create(
    'purchase.order.line',
    lacking.map((product) => ({ order_id: order, product_id: product, product_qty: 0 })),
  );
};

const addUnordered = async (warehouse, transfer, products) => {
  await addToPurchase(warehouse, transfer, products);
  const route = { location_id: transfer.location_id, location_dest_id: transfer.location_dest_id };
  // An additional move is confirmed at once. Any other would make the whole transfer a draft again.
  const moves = products.map((product) =>
    added({ product_id: product, product_uom_qty: 0, additional: true, ...route }),
  );
  await writeWhileOpen(warehouse, transfer, { move_ids: moves });
};

/** Shares a product's lines among its moves, in order. The last takes any surplus. */
const share = (moves, lines) => {
  const waiting = lines.map((line) => ({ line, left: new Decimal(toQuantity(line.quantity)) }));
  return moves.map((move, index) => {
    let room = new Decimal(toQuantity(move.product_qty));
    return waiting.flatMap((each) => {
      const part = index === moves.length - 1 ? each.left : least(each.left, room);
      [room, each.left] = [room.minus(part), each.left.minus(part)];
      return part.gt(0) ? { ...each.line, quantity: toFloat(part), picking_id: move.picking_id } : [];
    });
  });
};

/** Replaces what Odoo had reserved with what was really moved. */
const setQuantities = (moves, legs) => {
  const legsOf = groupBy(legs, ({ product }) => product);
  return [...groupBy(moves, (move) => move.product_id)].flatMap(([product, own]) => {
    const moved = legsOf.get(product) ?? [];
    const shares = share(
      own,
      moved.flatMap(({ lines }) => lines),
    );
    return own.flatMap((move, index) => {
      const lines = shares[index];
      const cleared = changed(move.id, { quantity: 0, picked: false });
      if (lines.length === 0) return [cleared];
      // Five of a case of twelve would leave a back order of 0.58 cases.
      const inPieces =
        move.product_uom === moved[0].unit
          ? []
          : [changed(move.id, { product_uom: moved[0].unit, product_uom_qty: move.product_qty }), cleared];
      return [cleared, ...inPieces, changed(move.id, { move_line_ids: lines.map(added), picked: true })];
    });
  });
};

/** `prepare(transfer, moves)` gives the legs with their move lines. */
const finish = async (warehouse, posting, id, prepare) => {
  const isDone = async () => Boolean(finishedBy(await readFamily(warehouse, id), posting));
  const family = await readFamily(warehouse, id);
  if (posting.document.movements.length === 0 || finishedBy(family, posting)) return;
  const transfer = family.find(({ state }) => READY.includes(state));
  const { name } = family.at(-1);
  if (!transfer) throw refused(`"${name}" is no longer open in Odoo.`, { code: 'closed', name });

  const tag = tagOf(posting);
  const note = tagsIn(transfer.note).includes(tag) ? transfer.note : `${transfer.note || ''}<p>${tag}</p>`;
  await unlessOvertaken(async () => {
    let moves = await readMoves(warehouse, transfer);
    const legs = await prepare(transfer, moves);
    if (legs.length === 0) return;
    const unordered = distinct(legs.map(({ product }) => product)).filter(
      (product) => !moves.some((move) => move.product_id === product),
    );
    if (unordered.length > 0) {
      await addUnordered(warehouse, transfer, unordered);
      moves = await readMoves(warehouse, transfer);
    }
    const placed = moves.map((move) => ({ ...move, picking_id: transfer.id }));
    await writeWhileOpen(warehouse, transfer, { note, move_ids: setQuantities(placed, legs) });
    await validate(warehouse, [transfer.id]);
  }, isDone);
};

export const postDelivery = (warehouse, posting) =>
  finish(warehouse, posting, posting.document.deliveryId, async (transfer) => {
    const { location_id: from, location_dest_id: destination } = transfer;
    const shelves = await warehouse.odoo.search('stock.location', [['id', 'child_of', destination]]);
    const legs = posting.document.movements.map((movement) => {
      const shelf = odooId('location', movement.locationId);
      // A route of two steps receives at its dock, and Odoo then asks for the move to the shelves.
      return { ...goodsOf(movement), from, to: shelves.includes(shelf) ? shelf : destination };
    });
    // Odoo takes no tracked goods without a lot, so those get the receipt's own number.
    return withMoveLines(warehouse, legs, transfer.name);
  });

export const postPick = (warehouse, posting) =>
  finish(warehouse, posting, posting.document.orderId, async (transfer, moves) => {
    const legs = posting.document.movements
      .filter(({ qty }) => new Decimal(qty).lt(0))
      .map((movement) => ({
        ...goodsOf(movement),
        from: odooId('location', movement.locationId),
        to: transfer.location_dest_id,
      }));
    for (const [product, own] of groupBy(legs, (leg) => leg.product)) {
      const asked = sum(
        moves.filter((move) => move.product_id === product).map((move) => toQuantity(move.product_qty)),
      );
      if (sum(own.map(({ qty }) => qty)).lte(asked)) continue;
      throw refused(`"${transfer.name}" now asks for less than was picked.`, {
        code: 'order_reduced',
        name: transfer.name,
      });
    }
    return withMoveLines(warehouse, legs);
  });
