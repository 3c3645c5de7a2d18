// Stock that moves without a document of Odoo's own: sales, returns, counts and stock operations.
import { refused, unavailable } from '../../errors.js';
import { groupBy } from '../../../core/lists.js';
import { isRefusal } from './api.js';
import { labelsFor, listedIn, listOf, unlessOvertaken } from './held.js';
import { withMoveLines } from './moveLines.js';
import { added, tagOf, toFloat, toHtml } from './names.js';

const MODEL = 'stock.picking';
const TYPE_NAMES = { outgoing: 'Goods out', incoming: 'Goods in', internal: 'Moves' };
const TYPE_CODES = { outgoing: 'WPS-OUT', incoming: 'WPS-IN', internal: 'WPS-INT' };

const nameOf = (posting, direction) => `${tagOf(posting)} ${direction}`;

/** Ours ask for no lot: a till sells tracked goods without reading one, and may sell more than Odoo holds. */
const findOrCreateType = async ({ odoo, id, companyId }, direction, { from, to }) => {
  const identity = { warehouse_id: id, sequence_code: TYPE_CODES[direction] };
  const [found] = await odoo.search(
    'stock.picking.type',
    Object.entries(identity).map(([field, value]) => [field, '=', value]),
  );
  if (found) return found;
  const [created] = await odoo.create('stock.picking.type', [
    {
      ...identity,
      name: `Warehouse Point Sale: ${TYPE_NAMES[direction]}`,
      code: direction,
      company_id: companyId,
      default_location_src_id: from,
      default_location_dest_id: to,
      use_create_lots: false,
      use_existing_lots: false,
      reservation_method: 'manual',
      create_backorder: 'never',
    },
  ]);
  return created;
};

/** Our transfers that hold one of `postings`, each with the `tags` of all that it holds. */
export const findTransfers = async ({ odoo }, postings) => {
  const names = postings.flatMap((posting) =>
    Object.keys(TYPE_CODES).map((direction) => nameOf(posting, direction)),
  );
  const domain = ['|', ['name', 'in', names], ['origin', 'in', labelsFor(postings)]];
  const wanted = new Set(postings.map(tagOf));
  return (await odoo.find(MODEL, domain, ['name', 'state', 'note', 'pos_order_id']))
    .map((row) => ({ ...row, tags: [row.name.split(' ')[0], ...listedIn(row.note)] }))
    .filter(({ tags }) => tags.some((tag) => wanted.has(tag)));
};

export const validate = async ({ odoo }, ids) => {
  const unfinished = () =>
    odoo.find(
      MODEL,
      [
        ['id', 'in', ids],
        ['state', '!=', 'done'],
      ],
      ['name'],
    );
  // These answer Odoo's questions: keep the rest as a back order, and the goods have moved whatever their date.
  const decided = odoo.with({ skip_backorder: true, skip_expired: true, skip_sms: true });
  await unlessOvertaken(
    () => decided.call(MODEL, 'button_validate', { ids }),
    async () => (await unfinished()).length === 0,
  );
  const [left] = await unfinished();
  if (left) throw refused(`Odoo did not validate "${left.name}".`, { code: 'wrong_state', name: left.name });
};

const toTransfers = async (warehouse, { postings, origin, legs }) => {
  const transfers = [];
  for (const [direction, own] of groupBy(await withMoveLines(warehouse, legs), (leg) => leg.direction)) {
    const type = await findOrCreateType(warehouse, direction, own[0]);
    const route = ({ from, to }) => ({ picking_type_id: type, location_id: from, location_dest_id: to });
    const toMove = (leg) => ({
      ...route(leg),
      origin,
      product_id: leg.product,
      product_uom: leg.unit,
      product_uom_qty: toFloat(leg.qty),
      move_line_ids: leg.lines.map(added),
    });
    transfers.push({
      ...route(own[0]),
      name: nameOf(postings[0], direction),
      origin,
      note: toHtml(listOf(postings)),
      user_id: false,
      move_ids: own.map(toMove).map(added),
    });
  }
  return transfers;
};

/**
 * Moves the goods of those `postings` that Odoo doesn't hold yet. `describe(postings)` gives their documents, as
 * `{ postings, origin, legs }`, where each leg has a `direction`.
 */
export const moveGoods = async (warehouse, postings, describe) => {
  const odoo = warehouse.odoo.with({ tracking_disable: true });
  const found = await findTransfers(warehouse, postings);
  const held = new Set(found.filter(({ state }) => state === 'done').flatMap(({ tags }) => tags));
  // One that was left half done may hold other postings than this run, so it is made anew.
  const leftovers = found.filter(({ state }) => state !== 'done').map(({ id }) => id);
  if (leftovers.length > 0) await odoo.call(MODEL, 'unlink', { ids: leftovers });

  const fresh = postings.filter((posting) => !held.has(tagOf(posting)));
  const transfers = [];
  for (const document of fresh.length > 0 ? await describe(fresh) : []) {
    transfers.push(...(await toTransfers(warehouse, document)));
  }
  if (transfers.length === 0) return;

  const ids = await odoo.create(MODEL, transfers).catch(async (error) => {
    const isOvertaken = isRefusal(error) && (await findTransfers(warehouse, fresh)).length > 0;
    throw isOvertaken ? unavailable('an earlier request ended late') : error;
  });
  // One call, so that a refusal moves nothing at all. What it leaves would keep goods reserved.
  await validate({ odoo }, ids).catch(async (error) => {
    if (isRefusal(error)) await odoo.call(MODEL, 'unlink', { ids });
    throw error;
  });
};
