import { toMilli } from '../../../../rules/index.js';
import { IN_LIST, insertRows } from '../db/bulk.js';
import { DELIVERY, PICK, putDocuments } from './documents.js';

// Finished documents are kept for looking back at recent work. The server has them all.
const KEPT_FINISHED = 200;

const documentFeed = (kind, finished) => {
  const copies = `store_id = ? AND kind = '${kind}' AND source = 'server'`;
  const drop = async (tx, where, params) => {
    await tx.run(`DELETE FROM documents WHERE ${where}`, params);
    tx.touch(kind);
  };
  return {
    apply: async (tx, storeId, rows) => {
      const removedIds = rows.filter(({ removed }) => removed).map(({ id }) => id);
      await putDocuments(
        tx,
        { storeId, kind, source: 'server' },
        rows.filter(({ removed }) => !removed),
      );
      await drop(tx, `${copies} AND id ${IN_LIST}`, [storeId, JSON.stringify(removedIds)]);
      await drop(
        tx,
        `rowid IN (SELECT rowid FROM documents WHERE ${copies} AND status = ?
           ORDER BY rowid DESC LIMIT -1 OFFSET ${KEPT_FINISHED})`,
        [storeId, finished],
      );
      await drop(tx, "source = 'sent' AND NOT EXISTS (SELECT 1 FROM outbox WHERE outbox.id = item_id)");
    },
    reset: (tx, storeId) => tx.run(`UPDATE documents SET stale = 1 WHERE ${copies}`, [storeId]),
    sweep: (tx, storeId) => drop(tx, `${copies} AND stale`, [storeId]),
  };
};

// The server may know of movements that the counting device didn't, which changes what was expected.
// CROSS JOIN fixes the order: left to itself, SQLite reads the whole list again for every line.
const correctReview = (tx, countId, corrections) =>
  tx.run(
    `INSERT OR REPLACE INTO count_lines
     SELECT count_id, location_id, product_id, value ->> 2, counted_milli, counted_at, last_scanned_at,
       coalesce(value ->> 3, mark)
     FROM json_each(?) CROSS JOIN count_lines
     WHERE count_id = ? AND location_id = value ->> 0 AND product_id = value ->> 1`,
    [
      JSON.stringify(
        corrections.map((line) => [line.locationId, line.productId, toMilli(line.expectedQty), line.mark]),
      ),
      countId,
    ],
  );

export const feed = {
  deliveries: documentFeed(DELIVERY, 'validated'),
  pickOrders: documentFeed(PICK, 'completed'),
  storeNames: {
    company: true,
    apply: async (tx, _storeId, stores) => {
      const rows = stores.map((store) => [store.id, JSON.stringify(store)]);
      await insertRows(tx, 'store_names', ['id', 'store'], rows, { replace: true });
      tx.touch('catalog');
    },
    reset: (tx) => tx.run('DELETE FROM store_names'),
  },
  counts: {
    apply: async (tx, storeId, counts) => {
      for (const { id, status, at, corrections } of counts) {
        await tx.run('DELETE FROM full_counts WHERE id = ?', [id]);
        if (status === 'started') await tx.run('INSERT INTO full_counts VALUES (?, ?, ?)', [id, storeId, at]);
        if (corrections?.length > 0) await correctReview(tx, id, corrections);
      }
      tx.touch('counts', 'storeCounts');
    },
    reset: async (tx, storeId) => {
      await tx.run('DELETE FROM full_counts WHERE store_id = ?', [storeId]);
      tx.touch('counts');
    },
  },
};
