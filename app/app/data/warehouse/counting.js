import { ACCESS, countMovements, isDiscrepancy, Refusal } from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';
import { changeDraft, checkSize, STOCK_NOW, withCount } from './countDraft.js';
import { countLineOf, coversLocation, readCount } from './counts.js';
import { readLocations, withLocations, withProducts } from './names.js';

const NAMED_UNCOUNTED = 20;

/** Gives a line to everything that is on record in the count's scope. */
const fillScope = async (op, { id, locationIds, productIds }) => {
  const chosen = Object.entries({ location_id: locationIds, product_id: productIds }).filter(
    ([, ids]) => ids.length > 0,
  );
  const inScope = chosen.map(([column]) => `${column} ${IN_LIST}`).join(' OR ') || 'TRUE';
  await op.db.run(
    `INSERT OR IGNORE INTO count_lines (count_id, location_id, product_id)
     SELECT ?, location_id, product_id FROM stock_parts WHERE store_id = ? AND (${inScope})
     GROUP BY product_id, location_id HAVING sum(qty_milli) <> 0`,
    [id, op.store.id, ...chosen.map(([, ids]) => JSON.stringify(ids))],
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

// A submitted count can be reviewed for as long as the outbox keeps its item.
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

/** Starts a full count, or a cycle count of some locations and products. A device takes one count at a time. */
export const startCount = (data, { kind, scanMode, locationIds = [], productIds = [] }) =>
  data.operateAs(ACCESS.counting, async (op) => {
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
    await op.db.run("INSERT INTO counts VALUES (?, ?, ?, ?, ?, ?, ?, 'draft', ?, NULL, NULL, 0)", [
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
