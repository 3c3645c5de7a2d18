import {
  ACCESS,
  countMovements,
  fromMilli,
  isDiscrepancy,
  LIMITS,
  Refusal,
} from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';
import { countLineOf, coversLocation, readCount } from './counts.js';
import { readLocations, withLocations, withProducts } from './names.js';
import { operateAs } from './operateAs.js';
import { checkedMilli } from './quantities.js';

const NAMED_UNCOUNTED = 20;

// The device's stock for a row of `count_lines`. Written out, since SQLite would read the whole view for each row.
const HELD = `store_id = ? AND product_id = count_lines.product_id AND location_id = count_lines.location_id`;
const STOCK_NOW = `(SELECT coalesce(sum(qty_milli), 0) FROM stock_levels WHERE ${HELD})
  + (SELECT coalesce(sum(qty_milli), 0) FROM movements WHERE ${HELD})`;

const withCount = (data, countId, work) =>
  operateAs(data, ACCESS.counting, async (op) => {
    op.db.touch('counts');
    return work(op, await readCount(op.db, op.store.id, countId));
  });

const changeDraft = (data, countId, work) =>
  withCount(data, countId, (op, count) => {
    if (count?.status !== 'draft') throw new Refusal('count_closed');
    return work(op, count);
  });

const checkSize = async (op, countId) => {
  const { total } = await op.db.get('SELECT count(*) AS total FROM count_lines WHERE count_id = ?', [
    countId,
  ]);
  const limit = LIMITS.linesPerDocument;
  if (total > limit) throw new Refusal('count_too_large', `A count holds ${limit} lines at most`, { limit });
};

/** Gives a line to everything that is on record in the count's scope. */
const fillScope = async (op, { id, locationIds, productIds }) => {
  const filters = Object.entries({ location_id: locationIds, product_id: productIds }).filter(
    ([, ids]) => ids.length > 0,
  );
  await op.db.run(
    `INSERT OR IGNORE INTO count_lines (count_id, location_id, product_id)
     SELECT ?, location_id, product_id FROM stock_parts
     WHERE store_id = ? ${filters.map(([column]) => `AND ${column} ${IN_LIST}`).join(' ')}
     GROUP BY product_id, location_id HAVING sum(qty_milli) <> 0`,
    [id, op.store.id, ...filters.map(([, ids]) => JSON.stringify(ids))],
  );
  // A chosen product with no stock anywhere is looked for on the sales floor.
  await op.db.run(
    `INSERT INTO count_lines (count_id, location_id, product_id) SELECT DISTINCT ?, ?, value FROM json_each(?)
     WHERE value NOT IN (SELECT product_id FROM count_lines WHERE count_id = ?)`,
    [id, op.store.salesLocationId, JSON.stringify(productIds), id],
  );
};

const firstLocationId = async (op, count) => {
  const rows = await op.db.all('SELECT DISTINCT location_id FROM count_lines WHERE count_id = ?', [count.id]);
  const stocked = new Set(rows.map((row) => row.location_id));
  const covered = (await readLocations(op.db, op.store.id)).filter(({ id }) => coversLocation(count, id));
  if (covered.length === 0) throw new Refusal('count_scope_empty');
  return (covered.find(({ id }) => stocked.has(id)) ?? covered[0]).id;
};

// A review lasts as long as its outbox item.
const forgetOldCounts = async (op) => {
  await op.db.run(
    `DELETE FROM counts WHERE status <> 'draft' AND id NOT IN (SELECT id FROM full_counts)
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity_id = counts.id)`,
  );
  await op.db.run('DELETE FROM count_lines WHERE count_id NOT IN (SELECT id FROM counts)');
};

const announceFullCount = (op, id, status) =>
  op.send({
    entityType: 'fullCount',
    entityId: id,
    payload: { id, storeId: op.store.id, status, at: op.now },
    counted: false,
  });

/** Starts a full count, or a cycle count of some locations or products. A device takes one count at a time. */
export const startCount = (data, { kind, scanMode, locationIds = [], productIds = [] }) =>
  operateAs(data, ACCESS.counting, async (op) => {
    if (await op.db.get("SELECT 1 FROM counts WHERE store_id = ? AND status = 'draft'", [op.store.id])) {
      throw new Refusal('count_in_progress');
    }
    const full = kind === 'full';
    if (!full && locationIds.length + productIds.length === 0) throw new Refusal('count_scope_empty');
    const count = {
      id: op.newId(),
      locationIds: full ? [] : locationIds,
      productIds: full ? [] : productIds,
    };

    await forgetOldCounts(op);
    await fillScope(op, count);
    await checkSize(op, count.id);
    await op.db.run("INSERT INTO counts VALUES (?, ?, ?, ?, ?, ?, ?, 'draft', ?, NULL, NULL)", [
      count.id,
      op.store.id,
      kind,
      Number(scanMode),
      JSON.stringify(count.locationIds),
      JSON.stringify(count.productIds),
      await firstLocationId(op, count),
      op.now,
    ]);
    if (full) await announceFullCount(op, count.id, 'started');
    op.audit('count.started', 'count', count.id, { kind });
    op.db.touch('counts');
    return readCount(op.db, op.store.id, count.id);
  });

export const goToLocation = (data, { countId, location }) =>
  changeDraft(data, countId, (op, count) => {
    if (!coversLocation(count, location.id)) {
      throw new Refusal('location_out_of_scope', 'Not part of this count', { location: location.code });
    }
    return op.db.run('UPDATE counts SET at_location_id = ? WHERE id = ?', [location.id, countId]);
  });

const LINE = 'count_id = ? AND location_id = ? AND product_id = ?';

/** Gives an item's line, which is added if need be, the thousandths that `recount(op, line, beforeMilli)` answers. */
const changeLine = (data, { countId, productId, locationId }, recount) =>
  changeDraft(data, countId, async (op, count) => {
    const line = { productId, locationId: locationId ?? count.atLocationId };
    const wanted = count.productIds.length === 0 || count.productIds.includes(productId);
    if (!wanted || !coversLocation(count, line.locationId)) throw new Refusal('item_out_of_scope');

    const key = [countId, line.locationId, productId];
    const row = await op.db.get(`SELECT counted_milli FROM count_lines WHERE ${LINE}`, key);
    if (!row) {
      await op.db.run('INSERT INTO count_lines (count_id, location_id, product_id) VALUES (?, ?, ?)', key);
      await checkSize(op, countId);
    }
    // A line's expected quantity is the stock at the moment that it was last counted.
    await op.db.run(
      `UPDATE count_lines SET counted_milli = ?, expected_milli = ${STOCK_NOW}, counted_at = ? WHERE ${LINE}`,
      [recount(op, line, row?.counted_milli ?? null), op.store.id, op.store.id, op.now, ...key],
    );
  });

/** Counts `qty` more of an item, where the counter stands unless `locationId` says otherwise. */
export const scanCountItem = (data, { qty = '1', ...item }) =>
  changeLine(data, item, (op, line, beforeMilli) => {
    op.audit('count.item_scanned', 'count', item.countId, { ...line, qty });
    return (beforeMilli ?? 0) + checkedMilli(qty);
  });

export const setCountedQty = (data, { qty, ...item }) =>
  changeLine(data, item, (op, line, beforeMilli) => {
    const milli = checkedMilli(qty);
    if (milli !== beforeMilli) {
      const from = beforeMilli === null ? undefined : fromMilli(beforeMilli);
      op.audit('count.line_changed', 'count', item.countId, { ...line, countedQty: qty, from });
    }
    return milli;
  });

const readUncounted = async (op, countId) => {
  const lines = await op.db.all(
    `SELECT product_id AS productId, location_id AS locationId FROM count_lines
     WHERE count_id = ? AND counted_milli IS NULL`,
    [countId],
  );
  const first = (await withLocations(op.db, op.store.id, lines)).slice(0, NAMED_UNCOUNTED);
  return { total: lines.length, first: await withProducts(op.db, op.store.id, first) };
};

/** The items in scope that nobody counted, goods that arrived since the start included, as `{ total, first }`. */
export const findUncounted = (data, { countId }) =>
  changeDraft(data, countId, async (op, count) => {
    await fillScope(op, count);
    return readUncounted(op, countId);
  });

const settleUncounted = async (op, count, decision) => {
  const uncounted = 'count_id = ? AND counted_milli IS NULL';
  if (decision === 'skip') {
    await op.db.run(`DELETE FROM count_lines WHERE ${uncounted}`, [count.id]);
  } else if (decision === 'zero') {
    await op.db.run(
      `UPDATE count_lines SET counted_milli = 0, expected_milli = ${STOCK_NOW}, counted_at = ? WHERE ${uncounted}`,
      [op.store.id, op.store.id, op.now, count.id],
    );
  } else {
    await fillScope(op, count);
    if ((await readUncounted(op, count.id)).total > 0) throw new Refusal('items_uncounted');
  }
};

/**
 * Books the differences and queues the count. A second call does nothing. Items that nobody counted need a
 * decision: `uncounted` is 'skip' (their stock stays) or 'zero'.
 */
export const submitCount = (data, { countId, uncounted }) =>
  withCount(data, countId, async (op, count) => {
    if (!count) throw new Refusal('count_closed');
    if (count.status !== 'draft') return;
    await settleUncounted(op, count, uncounted);
    const lines = (await op.db.all('SELECT * FROM count_lines WHERE count_id = ?', [countId])).map(
      countLineOf,
    );
    if (lines.length === 0) throw new Refusal('count_empty');

    const { kind, scanMode } = count;
    const scope = [...new Set([...count.locationIds, ...lines.map(({ locationId }) => locationId)])];
    const itemId = await op.send({
      entityType: 'count',
      entityId: countId,
      payload: {
        id: countId,
        storeId: op.store.id,
        kind,
        scanMode,
        scope,
        countedBy: op.user.id,
        submittedAt: op.now,
        lines,
      },
      movements: countMovements(lines),
    });
    await op.db.run("UPDATE counts SET status = 'submitted', submitted_at = ?, item_id = ? WHERE id = ?", [
      op.now,
      itemId,
      countId,
    ]);
    const discrepancies = lines.filter(isDiscrepancy).length;
    op.audit('count.submitted', 'count', countId, { kind, lineCount: lines.length, discrepancies });
  });

export const abandonCount = (data, { countId }) =>
  withCount(data, countId, async (op, count) => {
    if (count?.status !== 'draft') return;
    await op.db.run("UPDATE counts SET status = 'abandoned' WHERE id = ?", [countId]);
    await op.db.run('DELETE FROM count_lines WHERE count_id = ?', [countId]);
    if (count.kind === 'full') await announceFullCount(op, countId, 'abandoned');
    op.audit('count.abandoned', 'count', countId, { kind: count.kind });
  });
