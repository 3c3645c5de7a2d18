import { DAY_MS, fromMilli } from '../../rules/index.js';
import { flag, MAX_NAMED_PRODUCTS } from '../audit/record.js';
import { getProducts } from '../catalog/products.js';
import { selectByKeys } from '../db/bulk.js';
import { queuePosting } from '../erp/queue.js';
import { groupBy, inChunks } from '../lists.js';
import { openLevels } from '../stock/levels.js';
import { moveStock } from '../stock/moveStock.js';

// Goods that came on a Friday may be shelved and counted before anyone does their note on Monday.
const UNVALIDATED_MS = 3 * DAY_MS;
const OVERLAP = 'count_overlap';
const FROM_COUNTS = ['count', 'count_correction'];
const ARRIVALS = ['delivery', 'pick'];

const windowStart = (at) => new Date(Date.parse(at) - UNVALIDATED_MS).toISOString();
const total = (rows) => rows.reduce((milli, row) => milli + row.milli, 0);

const readMovements = (write, productIds, after) =>
  selectByKeys(
    write.trx
      .selectFrom('stock_movements')
      .select([
        'product_id as productId',
        'location_id as locationId',
        'qty_milli as milli',
        'kind',
        'source_id as sourceId',
        'at',
      ])
      .where('store_id', '=', write.store.id)
      .where('at', '>', after)
      .where('kind', 'in', [...FROM_COUNTS, ...ARRIVALS, OVERLAP])
      .orderBy('at'),
    'product_id',
    productIds,
  );

/** What each delivery or internal pick added to one product, and `since` when those goods may have been in sight. */
const arrivalsIn = (movements) =>
  [...groupBy(movements, ({ kind, sourceId }) => `${kind} ${sourceId}`).values()].flatMap((rows) => {
    const added = rows.filter(({ kind, milli }) => ARRIVALS.includes(kind) && milli > 0);
    if (added.length === 0) return [];
    const since = added[0].kind === 'pick' ? rows[0].at : windowStart(added[0].at);
    return { ...added[0], milli: total(added), since };
  });

/** What counts found above the books while the goods were waiting, less what other arrivals have explained. */
const surplusBefore = (movements, { since, at }) =>
  total(
    movements.filter(
      (row) => row.at > since && (row.kind === OVERLAP || (FROM_COUNTS.includes(row.kind) && row.at < at)),
    ),
  );

const takeOffSurplus = async (write, { productId, locationId, milli, sourceId, at }) => {
  const movement = { productId, locationId, qty: fromMilli(-milli) };
  await moveStock(write, [{ ...movement, kind: OVERLAP, sourceId, at }]);
  await queuePosting(write, {
    kind: 'count',
    id: `overlap-${sourceId}-${productId}`,
    document: { at, movements: [movement] },
    replay: write.replay,
  });
};

const flagOverlaps = async (write, overlaps) => {
  const products = await getProducts(
    write.trx,
    write.store.id,
    overlaps.map(({ productId }) => productId),
  );
  const nameOf = ({ productId }) => products.get(productId)?.name ?? productId;
  for (const group of groupBy(overlaps, ({ code, sourceId }) => `${code} ${sourceId}`).values()) {
    const [{ code, kind, sourceId }] = group;
    // Each must be counted again, so a long list takes several flags and none is left out.
    for (const named of inChunks(group, MAX_NAMED_PRODUCTS)) {
      const details = { products: named.map(nameOf).join(', ') };
      await flag(write, { code, entityType: kind, entityId: sourceId, details });
    }
  }
};

/**
 * Goods enter stock at Validate or Confirm, and a count made before that may have seen them already. A surplus of
 * exactly their quantity is taken to be those goods, and is booked once. Any other surplus can't be told from goods
 * that were still on the dock, so the manager is asked for a new count.
 *
 * Looks at what arrived `from` a time on, or only by `sourceId`. Either the count or the arrival may come in last.
 */
export const reviewOverlaps = async (write, lines, { from, sourceId }) => {
  const productIds = lines.map(({ productId }) => productId);
  const byProduct = groupBy(
    await readMovements(write, productIds, windowStart(from)),
    (row) => row.productId,
  );
  const levels = await openLevels(write, lines);
  const overlaps = [];
  for (const movements of byProduct.values()) {
    for (const arrival of arrivalsIn(movements)) {
      const isAsked = arrival.at >= from && (!sourceId || arrival.sourceId === sourceId);
      const isSettled =
        levels.of(arrival).counted_at >= arrival.at ||
        movements.some((row) => row.kind === OVERLAP && row.sourceId === arrival.sourceId);
      const surplus = surplusBefore(movements, arrival);
      if (!isAsked || isSettled || surplus <= 0) continue;
      const isExact = surplus === arrival.milli;
      overlaps.push({ ...arrival, code: isExact ? 'counted_before_arrival' : 'maybe_counted_twice' });
      if (!isExact) continue;
      await takeOffSurplus(write, arrival);
      movements.push({ ...arrival, kind: OVERLAP, milli: -surplus });
    }
  }
  await flagOverlaps(write, overlaps);
};
