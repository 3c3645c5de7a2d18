import { businessDay } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { remembered } from './changes.js';
import { byId, distinct, fromOdooTime, idOf, TAG_START, toQuantity, WITH_ARCHIVED } from './names.js';

/** Not a draft, and not waiting for an earlier step of its route. */
export const READY = ['confirmed', 'assigned'];

const open = (path = '') => [
  [`${path}state`, 'in', READY],
  [`${path}name`, 'not like', TAG_START],
];
const FIELDS = [
  'name',
  'origin',
  'partner_id',
  'location_id',
  'location_dest_id',
  'scheduled_date',
  'backorder_id',
];

/** Gives a function for the id that a transfer keeps through its back orders: that of the first of them. */
const readFirstIds = async (odoo, transfers, parents) => {
  for (const { id, backorder_id: parent } of transfers) parents.set(id, parent);
  for (;;) {
    const unknown = distinct([...parents.values()]).filter((id) => !parents.has(id));
    if (unknown.length === 0) break;
    for (const id of unknown) parents.set(id, false);
    const rows = await odoo.find('stock.picking', [['id', 'in', unknown]], ['backorder_id']);
    for (const { id, backorder_id: parent } of rows) parents.set(id, parent);
  }
  const firstOf = (id) => (parents.get(id) ? firstOf(parents.get(id)) : id);
  // A transfer that was split in Odoo leaves two open. The older one carries on.
  const families = groupBy(transfers, ({ id }) => firstOf(id));
  return ({ id }) => idOf('transfer', families.get(firstOf(id))[0].id === id ? firstOf(id) : id);
};

const byProduct = (moves) =>
  [...groupBy(moves, (move) => move.product_id)].map(([product, own]) => ({
    productId: idOf('product', product),
    qty: toQuantity(own.reduce((total, move) => total + move.product_qty, 0)),
    own,
  }));

const toDelivery = (transfer, moves, { places, partners, supplierRefs, timeZoneOf }) => {
  const storeId = places.storeOf(transfer.location_dest_id);
  const due = transfer.scheduled_date && new Date(fromOdooTime(transfer.scheduled_date)).toISOString();
  return {
    storeId,
    supplierName: partners.get(transfer.partner_id)?.display_name || transfer.origin || transfer.name,
    noteRef: supplierRefs.get(transfer.id) || transfer.origin || transfer.name,
    ...(due && { expectedOn: businessDay({ timeZone: timeZoneOf(storeId) }, due) }),
    lines: byProduct(moves).map(({ productId, qty }) => ({ productId, orderedQty: qty })),
  };
};

const toOrder = (transfer, moves, { places, partners, reserved }) => {
  const { location_id: source, location_dest_id: destination } = transfer;
  const storeId = places.storeOf(source);
  const shelvesFor = (move) => {
    const held = (reserved.get(move.id) ?? []).map((line) => line.location_id);
    return held.length > 0
      ? held
      : places.shelves.filter((id) => id !== destination && places.isWithin(id, move.location_id));
  };
  return {
    storeId,
    reference: distinct([transfer.name, transfer.origin]).join(' · '),
    // Goods for another warehouse leave this store, as a customer's do.
    ...(places.storeOf(destination) === storeId
      ? { type: 'internal', destinationLocationId: idOf('location', destination) }
      : {
          type: 'customer',
          customerName: places.nameOf(destination) ?? partners.get(transfer.partner_id)?.display_name,
        }),
    lines: byProduct(moves).map(({ productId, qty, own }) => ({
      productId,
      requestedQty: qty,
      locationIds: distinct(own.flatMap(shelvesFor)).map((id) => idOf('location', id)),
    })),
  };
};

const readSupplierRefs = async (odoo, receipts) => {
  if (receipts.length === 0 || !(await odoo.hasField('stock.picking', 'purchase_id'))) return new Map();
  const domain = [
    ['picking_ids', 'in', receipts.map(({ id }) => id)],
    ['partner_ref', '!=', false],
  ];
  const purchases = await odoo.find('purchase.order', domain, ['picking_ids', 'partner_ref']);
  return new Map(purchases.flatMap(({ picking_ids: ids, partner_ref: ref }) => ids.map((id) => [id, ref])));
};

/** A function that answers with every open delivery and order. */
export const createOrderReader = () => {
  const readTransfers = remembered('stock.picking', open(), FIELDS);
  const readMoves = remembered(
    'stock.move',
    [...open('picking_id.'), ['state', 'not in', ['done', 'cancel']], ['product_qty', '>', 0]],
    ['picking_id', 'product_id', 'product_qty', 'location_id'],
  );
  const readReserved = remembered('stock.move.line', open('picking_id.'), ['move_id', 'location_id']);
  const parents = new Map();

  return async ({ odoo, warehouses }, places) => {
    const moves = groupBy(await readMoves(odoo), (move) => move.picking_id);
    const transfers = (await readTransfers(odoo)).filter(({ id }) => moves.has(id));
    const outgoing = transfers.filter((transfer) => places.storeOf(transfer.location_id));
    const incoming = transfers.filter(
      (each) => !places.storeOf(each.location_id) && places.storeOf(each.location_dest_id),
    );
    const partnerIds = distinct(transfers.map((transfer) => transfer.partner_id));
    const facts = {
      places,
      partners: byId(
        await odoo.with(WITH_ARCHIVED).find('res.partner', [['id', 'in', partnerIds]], ['display_name']),
      ),
      supplierRefs: await readSupplierRefs(odoo, incoming),
      reserved: groupBy(await readReserved(odoo), (line) => line.move_id),
      timeZoneOf: (id) => warehouses.find(({ storeId }) => storeId === id).address.tz || 'UTC',
    };
    const keptId = await readFirstIds(odoo, transfers, parents);
    const as = (convert) => (transfer) => ({
      id: keptId(transfer),
      ...convert(transfer, moves.get(transfer.id), facts),
    });
    return { deliveries: incoming.map(as(toDelivery)), orders: outgoing.map(as(toOrder)) };
  };
};
