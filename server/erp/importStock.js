import { toMilli } from '../../rules/index.js';
import { selectByKeys, selectInStore } from '../core/db/bulk.js';
import { getSetting, saveSetting } from '../core/db/settings.js';
import { groupBy } from '../core/lists.js';
import { openLevels } from '../core/stock/levels.js';
import { moveStock } from '../core/stock/moveStock.js';
import { forgetMovements, pendingNotBehind } from './postings.js';

const CURSOR = 'erp.stock';
const CLOCK_DRIFT_MS = 10 * 60_000;

const bookedIds = async (write, lines) => {
  const times = lines.flatMap(({ movements }) => movements.map(({ at }) => Date.parse(at)));
  if (times.length === 0) return new Set();
  // The ERP's clock is measured anew at each look, so a movement's time is not the same twice.
  const earliest = times.reduce((a, b) => Math.min(a, b), Date.parse(write.now)) - CLOCK_DRIFT_MS;
  const rows = await selectInStore(write.trx, 'stock_movements', write.store.id)
    .select('source_id')
    .where('at', '>=', new Date(earliest).toISOString())
    .where('kind', '=', 'erp')
    .execute();
  return new Set(rows.map((row) => row.source_id));
};

/** The latest of the ERP's movements that add up to `difference`. An old one comes again when someone edits it. */
const explaining = (movements, difference) => {
  const inTime = movements.toSorted((a, b) => a.at.localeCompare(b.at));
  let total = inTime.reduce((milli, { qty }) => milli + toMilli(qty), 0);
  while (inTime.length > 0 && total !== difference) total -= toMilli(inTime.shift().qty);
  return inTime;
};

/**
 * Our level is the ERP's plus our own movements that it does not hold yet, and any difference is booked as a
 * movement. So what we posted can never come back and count twice, and a drift of any cause mends itself.
 *
 * What was moved in the ERP is booked at its own time, since a count may have seen it before the link brought it.
 */
const matchLevels = async (write, locationId, theirs) => {
  const lines = theirs.map((line) => ({ ...line, locationId }));
  const unposted = await selectByKeys(
    selectInStore(write.trx, 'erp_movements', write.store.id)
      .select(({ fn }) => ['product_id', fn.sum('qty_milli').as('qty_milli')])
      .where('location_id', '=', locationId)
      .where('posted', '=', 0)
      .groupBy('product_id'),
    'product_id',
    lines.map(({ productId }) => productId),
  );
  const ahead = new Map(unposted.map((row) => [row.product_id, Number(row.qty_milli)]));
  const levels = await openLevels(write, lines);
  const booked = await bookedIds(write, lines);
  const dated = [];
  for (const line of lines) {
    const level = levels.of(line);
    const difference = toMilli(line.quantity) + (ahead.get(line.productId) ?? 0) - level.quantity_milli;
    const known = explaining(
      line.movements.filter(({ id }) => !booked.has(id)),
      difference,
    );
    for (const { id, qty, at } of known) {
      const place = { productId: line.productId, locationId };
      dated.push({ ...place, qty, kind: 'erp', sourceId: id, at: at < write.now ? at : write.now });
    }
    if (difference !== 0 && known.length === 0) {
      levels.move(level, difference, { kind: 'erp', sourceId: 'erp', at: write.now });
    }
  }
  await levels.save();
  await moveStock(write, dated);
};

const heldAt = async (db, storeId, locationId) => {
  const rows = await selectInStore(db, 'stock_levels', storeId)
    .select('product_id')
    .where('location_id', '=', locationId)
    .where('quantity_milli', '!=', 0)
    .execute();
  return rows.map((row) => row.product_id);
};

/** The stores whose levels say nothing for now, since the ERP may or may not hold one of their postings. */
const unsettledStores = async ({ services: { db }, halted }) => {
  const replays = pendingNotBehind(db, ['failed']).where('replay', '=', 1);
  const rows = await replays.clearSelect().select('store_id').distinct().execute();
  return new Set([...halted.keys(), ...rows.map((row) => row.store_id)]);
};

export const importStock = async (link, stores) => {
  const { services, connector, change } = link;
  const { db } = services;
  const unsettled = await unsettledStores(link);
  const storeIds = stores.map(({ id }) => id);
  const settled = storeIds.filter((id) => !unsettled.has(id));
  if (settled.length === 0) return;

  const justPosted = await db
    .selectFrom('erp_movements')
    .select(['store_id', 'reference', 'product_id as productId', 'location_id as locationId'])
    .where('posted', '=', 1)
    .where('store_id', 'in', settled)
    .execute();
  const last = await getSetting(db, CURSOR);
  const cursor = await connector.pullStock({
    cursor: last?.stores === String(storeIds) ? last.cursor : null,
    doubtful: justPosted,
    heldAt: (storeId, locationId) => heldAt(db, storeId, locationId),
    save: (storeId, locationId, levels) =>
      settled.includes(storeId) && change(storeId, (write) => matchLevels(write, locationId, levels)),
  });
  // A store that was left out must find its changes next time.
  if (unsettled.size === 0) await saveSetting(db, CURSOR, { stores: String(storeIds), cursor });
  for (const [storeId, rows] of groupBy(justPosted, (row) => row.store_id)) {
    await forgetMovements(
      db,
      storeId,
      rows.map(({ reference }) => reference),
    );
  }
};
