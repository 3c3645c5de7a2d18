import { ACCESS, checkDistinctLines, Decimal, isZero, Refusal } from '../../../rules/index.js';
import { insertRows, selectInStore } from '../../core/db/bulk.js';
import { listLocations } from '../../company/products/locations.js';
import { queuePosting } from '../../core/postings/queue.js';
import { askRecount } from '../../core/stock/askRecount.js';
import { bookCount } from '../../core/stock/bookCount.js';
import { correctedTime } from '../../core/stock/moveStock.js';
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
  };
  return insertRows(write.trx, 'counts', [row], { replaceOn: ['store_id', 'id'] });
};

const checkLocations = async (write, lines) => {
  const known = new Set((await listLocations(write.trx, write.store.id)).map(({ id }) => id));
  const stray = lines.find(({ locationId }) => !known.has(locationId));
  if (stray) {
    throw new Refusal('location_unknown', `This store has no location ${stray.locationId}`, {
      field: 'payload.lines',
    });
  }
};

const markOf = ({ superseded, disturbed }) => {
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
    await putCount(write, { id, status: 'submitted', at, corrections }, { ...item.payload, lines: booked });

    const movements = booked
      .filter(({ bookedQty }) => !isZero(bookedQty))
      .map(({ productId, locationId, bookedQty }) => ({ productId, locationId, qty: bookedQty }));
    await queuePosting(write, { kind: 'count', id, document: { at, movements }, replay: item.replay });
    await askRecount(
      write,
      { code: 'moved_while_counted', entityType: 'count', entityId: id },
      booked.filter(({ disturbed }) => disturbed),
    );
    const found = booked.filter(({ bookedQty }) => new Decimal(bookedQty).gt(0));
    if (found.length > 0) await flagOverlaps(write, found, { from: found.map((line) => line.at).sort()[0] });
  },
};
