import { ACCESS, checkDistinctLines, Decimal, isZero, sum, toAmount } from '../../../rules/index.js';
import { insertRows, selectInStore } from '../../core/db/bulk.js';
import { queuePosting } from '../../core/postings/queue.js';
import { flagProducts } from '../../core/stock/flagProducts.js';
import { bookCount } from '../../core/stock/bookCount.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { checkLocations } from './checkLocations.js';
import { flagCountedInHand } from './goodsInHand.js';
import { flagLargeLoss, withValues } from './losses.js';
import { flagOverlaps } from './overlaps.js';

const findStatus = async (write, id) => {
  const row = await selectInStore(write.trx, 'counts', write.store.id)
    .select('status')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.status;
};

// `document` goes to every device of the store; `record`, with all its lines, stays here.
const putCount = (write, document, record = null) => {
  const row = {
    store_id: write.store.id,
    id: document.id,
    seq: write.nextSeq(),
    status: document.status,
    document: JSON.stringify(document),
    record: record && JSON.stringify(record),
    summary: record && JSON.stringify(summaryOf(write.store, record)),
  };
  return insertRows(write.trx, 'counts', [row], { replaceOn: ['store_id', 'id'] });
};

/** A submitted count without its lines, each of which has the `value` of what it booked. */
export const summaryOf = ({ currency }, { id, storeId, kind, countedBy, submittedAt, lines }) => {
  const values = lines.map(({ value }) => new Decimal(value));
  return {
    id,
    storeId,
    kind,
    countedBy,
    submittedAt,
    lineCount: lines.length,
    discrepancyCount: lines.filter(({ bookedQty }) => !isZero(bookedQty)).length,
    value: toAmount(sum(values), currency),
    lostValue: toAmount(sum(values.filter((value) => value.lt(0))).abs(), currency),
  };
};

export const markOf = ({ superseded, disturbed }) => {
  if (superseded) return 'overtaken';
  return disturbed ? 'count_again' : undefined;
};

export const fullCountHandler = {
  roles: ACCESS.counting,
  async apply(write, item) {
    const { id, status, at } = item.payload;
    const stored = await findStatus(write, id);
    if (stored && (stored !== 'started' || status === 'started')) return;
    await putCount(write, { id, status, at: correctedTime(write, item, at) });
  },
};

export const countHandler = {
  roles: ACCESS.counting,
  action: 'count.submitted',
  authorOf: ({ payload }) => payload.countedBy,
  async apply(write, item) {
    const { id, submittedAt, lines } = item.payload;
    if ((await findStatus(write, id)) === 'submitted') return;
    checkDistinctLines(lines);
    await checkLocations(write, lines);

    const booked = await bookCount(
      write,
      lines.map(({ productId, locationId, countedQty, countedAt, lastScannedAt }) => ({
        productId,
        locationId,
        countedQty,
        at: correctedTime(write, item, countedAt),
        until: correctedTime(write, item, lastScannedAt ?? countedAt),
        sourceId: id,
      })),
    );
    // The device that counted shows the review, and may not have known of other devices' movements.
    const corrections = booked
      .map((line) => ({
        productId: line.productId,
        locationId: line.locationId,
        expectedQty: line.expectedQty,
        mark: markOf(line),
      }))
      .filter(
        ({ expectedQty, mark }, index) =>
          mark || !new Decimal(expectedQty).eq(lines[index].expectedQty ?? expectedQty),
      );
    const at = correctedTime(write, item, submittedAt);
    const valued = await withValues(write.trx, write.store, booked, 'bookedQty');
    await putCount(write, { id, status: 'submitted', at, corrections }, { ...item.payload, lines: valued });

    const movements = booked
      .filter(({ bookedQty }) => !isZero(bookedQty))
      .map(({ productId, locationId, bookedQty }) => ({ productId, locationId, qty: bookedQty }));
    await queuePosting(write, { kind: 'count', id, document: { at, movements }, replay: item.replay });
    await flagProducts(
      write,
      { code: 'moved_while_counted', entityType: 'count', entityId: id },
      booked.filter(({ disturbed }) => disturbed),
    );
    await flagCountedInHand(write, id, booked);
    const lost = movements.filter(({ qty }) => new Decimal(qty).lt(0));
    await flagLargeLoss(
      write,
      { entityType: 'count', entityId: id },
      lost.map(({ productId, qty }) => ({ productId, qty: new Decimal(qty).neg() })),
    );
    const found = booked.filter(({ bookedQty }) => new Decimal(bookedQty).gt(0));
    if (found.length > 0) await flagOverlaps(write, found, { from: found.map((line) => line.at).sort()[0] });
  },
};
