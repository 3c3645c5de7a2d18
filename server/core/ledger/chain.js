import { canonical, CHAIN_START } from '../../../rules/index.js';
import { insertRows } from '../db/bulk.js';
import { nativeSha256 } from '../digest.js';

const CHAINED_COLUMNS =
  `id kind store_id seq sale_id device_id till_session_id number cashier_id sender_id created_at
  business_day hour total_minor cash_minor card_minor voucher_minor rounding_minor`.split(/\s+/);

/** All that a ledger row holds, as the text that its link covers. */
export const rowContent = (row) =>
  `${JSON.stringify(CHAINED_COLUMNS.map((column) => row[column]))}\n${row.record}\n${row.completed ?? ''}`;

/** The same for a sealed record that is kept outside the ledger. */
export const recordContent = canonical;

export const linkHash = (previous, entityType, content) =>
  nativeSha256(`${previous}\n${entityType}\n${content}`);

export const readHead = async (db, storeId) =>
  (await db.selectFrom('chain_heads').selectAll().where('store_id', '=', storeId).executeTakeFirst()) ?? {
    place: 0,
    hash: CHAIN_START.hash,
  };

/** Adds `[{ id, content }]` to the end of the store's chain. */
export const extendChain = async ({ trx, store }, entityType, entries) => {
  let { place, hash } = await readHead(trx, store.id);
  const links = entries.map(({ id, content }) => {
    place += 1;
    hash = linkHash(hash, entityType, content);
    return { store_id: store.id, place, entity_type: entityType, entity_id: id, hash };
  });
  await insertRows(trx, 'chain_links', links);
  await insertRows(trx, 'chain_heads', links.slice(-1), { replaceOn: ['store_id'] });
};
