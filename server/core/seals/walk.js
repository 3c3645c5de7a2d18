import { canonical, LEDGER_KINDS } from '../../../rules/index.js';
import { selectByKeys, selectInStore } from '../db/bulk.js';

const PAGE_ROWS = 500;

/** The rows of a select in pages, in the order of `columns`, which together must be unique. */
export async function* pagesOf(select, columns) {
  const ordered = columns.reduce((query, column) => query.orderBy(column), select).limit(PAGE_ROWS);
  for (let rows = await ordered.execute(); rows.length > 0;) {
    yield rows;
    const last = columns.map((column) => rows.at(-1)[column]);
    rows = await ordered.where((eb) => eb(eb.refTuple(...columns), '>', eb.tuple(...last))).execute();
  }
}

const parsed = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    // Text that was damaged is reported by its hash, like any other change.
    return null;
  }
};

/**
 * Pairs links or seals (`{ entity_type, entity_id }`) with what is stored for each: `{ link, sent }` and its
 * ledger `row` or else its `text`.
 * `sent` is the record as its device sent it. Only `link` is set where the record is gone.
 */
export const withRecords = async ({ db, registry }, storeId, links) => {
  const idsOf = (types) =>
    links.filter((link) => types.includes(link.entity_type)).map((link) => link.entity_id);
  const stored = new Map();
  for (const row of await selectByKeys(db.selectFrom('ledger').selectAll(), 'id', idsOf(LEDGER_KINDS))) {
    stored.set(`ledger ${row.id}`, { row, sent: parsed(row.record) });
  }
  for (const [type, read] of registry.features.flatMap(({ sealed }) => Object.entries(sealed ?? {}))) {
    const ids = idsOf([type]);
    for (const [id, sent] of ids.length > 0 ? await read(db, storeId, ids) : []) {
      stored.set(`${type} ${id}`, { sent, text: canonical(sent) });
    }
  }
  const keyOf = ({ entity_type: type, entity_id: id }) =>
    `${LEDGER_KINDS.includes(type) ? 'ledger' : type} ${id}`;
  return links.map((link) => ({ link, ...stored.get(keyOf(link)) }));
};

/** A store's chain in pages of `withRecords`, in order of arrival. */
export async function* walkChain(services, storeId) {
  const links = selectInStore(services.db, 'chain_links', storeId).selectAll();
  for await (const page of pagesOf(links, ['place'])) yield withRecords(services, storeId, page);
}
