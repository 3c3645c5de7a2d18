import {
  codeVariants,
  Decimal,
  destinationOf,
  leftToPick,
  Refusal,
  stockKey,
  sum,
  toPlain,
} from '../../../../rules/index.js';
import { compareUrgency, listDocuments, PICK, readDocument } from './documents.js';
import { compareCodes, readLocations, withLocations, withProducts } from './names.js';

export const PICK_TOPICS = [PICK, 'outbox', 'catalog'];

const LIST_ORDER = ['in_progress', 'open', 'partial', 'completed'];

const byUrgency = (a, b) =>
  compareUrgency(a, b, LIST_ORDER) ||
  compareCodes(b.confirmedAt, a.confirmedAt) ||
  compareCodes(a.reference, b.reference);

const withDestinations = async (db, store, orders) => {
  const codes = new Map((await readLocations(db, store.id)).map(({ id, code }) => [id, code]));
  return orders.map((order) => ({ ...order, destinationCode: codes.get(destinationOf(store, order)) }));
};

export const listPickOrders = async (data, { type, status } = {}) => {
  const store = data.store();
  const orders = (await listDocuments(data, PICK)).filter(
    (order) => (!type || order.type === type) && (!status || order.status === status),
  );
  return withDestinations(data.db, store, orders.sort(byUrgency));
};

/** The order whose reference was scanned or typed. */
export const findPickOrder = async (data, text) => {
  const spellings = codeVariants(text).map((spelling) => spelling.trim().toLowerCase());
  const order = (await listPickOrders(data)).find(({ reference }) =>
    spellings.includes(reference.toLowerCase()),
  );
  if (!order) throw new Refusal('pick_order_not_found');
  return order;
};

/**
 * The run through an order. Its lines are in walking order, each with `roundQty` (picked in this run), its `takes` and `roundLots`,
 * `pickedQty` (earlier rounds included) and `leftQty`. `current` is the line to do next, and `atLocationId` the last location
 * that was scanned for it.
 */
export const readRun = async (db, storeId, order) => {
  const key = [storeId, order.id];
  const rows = await db.all(
    `SELECT product_id AS productId, location_id AS locationId, takes, lots FROM pick_lines
     WHERE store_id = ? AND order_id = ?`,
    key,
  );
  const place = await db.get('SELECT * FROM pick_places WHERE store_id = ? AND order_id = ?', key);
  const round = new Map(rows.map((row) => [stockKey(row), row]));

  const lines = (await withLocations(db, storeId, order.lines)).map((line) => {
    const takes = JSON.parse(round.get(stockKey(line))?.takes ?? '[]');
    const roundQty = toPlain(sum(takes.map(({ qty }) => qty)));
    const picked = {
      ...line,
      roundQty,
      takes,
      roundLots: JSON.parse(round.get(stockKey(line))?.lots ?? '[]'),
      pickedQty: toPlain(new Decimal(line.pickedQty).plus(roundQty)),
    };
    return { ...picked, leftQty: leftToPick(picked) };
  });

  // The walk goes on from the chosen line, and comes back to skipped lines at the end.
  const chosen = Math.max(
    0,
    lines.findIndex((line) => stockKey(line) === place?.line_key),
  );
  const ahead = [...lines.slice(chosen), ...lines.slice(0, chosen)];
  const current =
    (place?.chosen ? lines[chosen] : ahead.find(({ leftQty }) => new Decimal(leftQty).gt(0))) ?? null;
  return { lines, current, atLocationId: place?.at_location_id ?? null };
};

/** Whether a run may start or go on. What follows a pick that the server refused would be held back behind it. */
export const isPickable = ({ status, refused }) =>
  status === 'in_progress' || (status !== 'completed' && !refused);

export const getPickOrder = (data, id) =>
  data.db.transaction(async (tx) => {
    const store = data.store();
    const order = await readDocument(tx, store.id, PICK, id);
    if (!order) return null;
    const run = await readRun(tx, store.id, order);
    const lines = await withProducts(tx, store.id, run.lines);
    const [named] = await withDestinations(tx, store, [order]);
    const current = lines[run.lines.indexOf(run.current)] ?? null;
    return { ...named, ...run, lines, current, pickable: isPickable(order) };
  });
