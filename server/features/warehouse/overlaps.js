import { DAY_MS, OPERATION_KINDS } from '../../../rules/index.js';
import { selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { groupBy } from '../../core/lists.js';
import { flagProducts } from '../../core/stock/flagProducts.js';
import { openLevels } from '../../core/stock/levels.js';

// Goods that came on a Friday may be shelved and counted before anyone does their note on Monday.
const UNVALIDATED_MS = 3 * DAY_MS;
const FROM_COUNTS = ['count', 'count_correction'];
const ARRIVALS = ['delivery', 'pick', 'receive', 'move'];

const windowStart = (at) => new Date(Date.parse(at) - UNVALIDATED_MS).toISOString();
const recordOf = ({ kind, sourceId }) => `${kind} ${sourceId}`;

const readMovements = (write, productIds, after) =>
  selectByKeys(
    selectInStore(write.trx, 'stock_movements', write.store.id)
      .select([
        'product_id as productId',
        'location_id as locationId',
        'qty_milli as milli',
        'kind',
        'source_id as sourceId',
        'at',
      ])
      .where('at', '>', after)
      .where('kind', 'in', [...FROM_COUNTS, ...ARRIVALS])
      .orderBy('at'),
    'product_id',
    productIds,
  );

/** Each delivery, internal pick or stock operation that added to one product, and `since` when its goods may have been in sight. */
const arrivalsIn = (movements) =>
  [...groupBy(movements, recordOf).values()].flatMap((rows) => {
    const added = rows.find(({ kind, milli }) => ARRIVALS.includes(kind) && milli > 0);
    return added ? { ...added, since: added.kind === 'pick' ? rows[0].at : windowStart(added.at) } : [];
  });

/** Whether counts found more than the books held, at any location, while the goods were waiting. */
const hadSurplus = (movements, { since, at }) => {
  const counted = movements.filter((row) => FROM_COUNTS.includes(row.kind) && row.at > since && row.at < at);
  return [...groupBy(counted, ({ locationId }) => locationId).values()].some(
    (rows) => rows.reduce((milli, row) => milli + row.milli, 0) > 0,
  );
};

/**
 * Goods enter stock at Validate or Confirm, and a count made before that may have seen them already. Its surplus
 * can't be told from other goods, so both stand and the manager is asked for a new count.
 *
 * Looks at what arrived `from` a time on, or only by `sourceId`. Either the count or the arrival may come in last.
 */
export const flagOverlaps = async (write, lines, { from, sourceId }) => {
  const productIds = lines.map(({ productId }) => productId);
  const byProduct = groupBy(
    await readMovements(write, productIds, windowStart(from)),
    (row) => row.productId,
  );
  const levels = await openLevels(write, lines);
  const overlaps = [...byProduct.values()].flatMap((movements) =>
    arrivalsIn(movements).filter((arrival) => {
      const isAsked = arrival.at >= from && (!sourceId || arrival.sourceId === sourceId);
      const isRecounted = levels.of(arrival).counted_at >= arrival.at;
      return isAsked && !isRecounted && hadSurplus(movements, arrival);
    }),
  );
  for (const group of groupBy(overlaps, recordOf).values()) {
    const [{ kind, sourceId: entityId }] = group;
    const entityType = OPERATION_KINDS.includes(kind) ? 'stockOperation' : kind;
    await flagProducts(write, { code: 'maybe_counted_twice', entityType, entityId }, group);
  }
};
