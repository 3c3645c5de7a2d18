import { CHAIN_START, SEAL_VERSION } from '../../../rules/index.js';
import { insertRows, selectInStore } from '../db/bulk.js';
import { nativeSha256 } from '../digest.js';

const FIRST_VERSION_COLUMNS =
  `id kind store_id seq sale_id device_id till_session_id number cashier_id sender_id created_at
  business_day hour total_minor cash_minor card_minor voucher_minor rounding_minor`.split(/\s+/);

/** A link of version 1 also covers the columns that the first release's ledger had, three tenders among them. */
const firstVersionColumns = (row, tenders) => {
  const amounts = Object.fromEntries(
    tenders.map((tender) => [`${tender.method}_minor`, tender.amount_minor]),
  );
  return FIRST_VERSION_COLUMNS.map((name) => (name in row ? row[name] : (amounts[name] ?? 0)));
};

/**
 * The text that a link covers: its version and the record. `stored` is `{ text }`, or for a ledger entry
 * `{ row, tenders }`. There it takes in what was settled on arrival and no record tells: who sent it, and the day
 * and hour in the time zone that the store then had.
 */
const contentOf = (version, { text, row, tenders }) => {
  if (!row) return version === 1 ? text : `[${version}]\n${text}`;
  const head =
    version === 1 ? firstVersionColumns(row, tenders) : [version, row.sender_id, row.business_day, row.hour];
  return `${JSON.stringify(head)}\n${row.record}\n${row.completed ?? ''}`;
};

export const linkHash = (previous, { entity_type: entityType, version }, stored) =>
  nativeSha256(`${previous}\n${entityType}\n${contentOf(version, stored)}`);

export const readHead = async (db, storeId) =>
  (await selectInStore(db, 'chain_heads', storeId).selectAll().executeTakeFirst()) ?? {
    place: 0,
    hash: CHAIN_START.hash,
  };

// What the first release sealed gets the link that it would have made, whichever server it reaches.
const versionFor = ({ seal, sealVersion }) => (seal && !sealVersion ? 1 : SEAL_VERSION);

/** Adds `[{ record, ...stored }]` to the end of the store's chain. */
export const extendChain = async ({ trx, store }, entityType, entries) => {
  let { place, hash } = await readHead(trx, store.id);
  const links = entries.map((entry) => {
    const link = {
      store_id: store.id,
      entity_type: entityType,
      entity_id: entry.record.id,
      version: versionFor(entry.record),
    };
    place += 1;
    hash = linkHash(hash, link, entry);
    return { ...link, place, hash };
  });
  await insertRows(trx, 'chain_links', links);
  const { version: _version, ...head } = links.at(-1);
  await insertRows(trx, 'chain_heads', [head], { replaceOn: ['store_id'] });
};
