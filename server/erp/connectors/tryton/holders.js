import { businessDay } from '../../../../rules/index.js';
import { groupBy, inChunks } from '../../../core/lists.js';
import { mergeEntries } from '../../merge.js';
import { tagOf } from './names.js';
import { readAll, writeUnchanged } from './records.js';

// A ledger entry is held twice in Tryton: its goods by a sale, and its money by an accounting move. Each is found
// by the entry's tag, or else by a list of the merged sales that it holds. Tryton's records alone decide what is
// posted, so a restored server may group its sales in another way.

export const SALES = {
  model: 'sale.sale',
  tagField: 'reference',
  listField: 'comment',
  textsOf: (row) => [row.comment],
};

export const MOVES = {
  model: 'account.move',
  tagField: 'description',
  listField: 'lines.description',
  textsOf: (row) => row['lines.'].map(({ description }) => description),
};

const LIST_TITLE = 'Till sales: ';
const TAGS_PER_SEARCH = 500;
// For so few, Tryton searches its lists. For more, their days' lists are read whole.
const FEW = 20;

const mergedPrefix = (store, rest = '') => tagOf({ store, reference: `sales:${rest}` });

const dayPrefix = ({ store, document }) =>
  mergedPrefix(store, `${businessDay(store, document.record.createdAt)}:`);

const tagOfGroup = ({ postings: [first, second] }) =>
  second ? dayPrefix(first) + first.document.record.id : tagOf(first);

/** The text by which a merged document names its sales, or null for a document of one entry. */
export const listOf = ({ postings }) =>
  postings.length > 1 ? LIST_TITLE + postings.map(({ reference }) => encodeURI(reference)).join(' ') : null;

const membersOf = (holder, row, store) => {
  const list = holder.textsOf(row).find((text) => text?.startsWith(LIST_TITLE));
  if (!list) return [row[holder.tagField]];
  const references = list.slice(LIST_TITLE.length).split(' ').map(decodeURI);
  return references.map((reference) => tagOf({ store, reference }));
};

const mergedDomain = ({ tagField, listField }, sales) => {
  const startsWith = (prefix) => [tagField, 'like', `${prefix}%`];
  if (sales.length > FEW) return ['OR', ...[...new Set(sales.map(dayPrefix))].map(startsWith)];
  const names = ({ reference }) => [listField, 'like', `%${encodeURI(reference)}%`];
  return [startsWith(mergedPrefix(sales[0].store)), ['OR', ...sales.map(names)]];
};

/** For each of one store's postings, the id of the filled record that holds it, or undefined. */
export const findHolders = async (rpc, holder, postings) => {
  const { model, tagField, listField } = holder;
  const sales = postings.filter(({ reference }) => reference.startsWith('sale:'));
  const domains = [
    ...inChunks(postings.map(tagOf), TAGS_PER_SEARCH).map((tags) => [[tagField, 'in', tags]]),
    ...(sales.length > 0 ? [mergedDomain(holder, sales)] : []),
  ];
  const rows = [];
  for (const domain of domains)
    rows.push(...(await rpc.find(model, domain, ['state', 'lines', tagField, listField])));

  const isDraft = ({ state }) => state === 'draft';
  const held = new Map();
  for (const row of [...rows.filter((each) => !isDraft(each)), ...rows.filter(isDraft)]) {
    const members = membersOf(holder, row, postings[0].store);
    // A draft that a late request filled is void once another record has one of its sales.
    if (isDraft(row) && (row.lines.length === 0 || members.some((tag) => held.has(tag)))) continue;
    for (const tag of members) held.set(tag, held.get(tag) ?? row.id);
  }
  return postings.map((posting) => held.get(tagOf(posting)));
};

const openDrafts = async (rpc, { model, tagField }, documents) => {
  const empty = await rpc.find(
    model,
    [
      [tagField, 'in', documents.map(({ tag }) => tag)],
      ['state', '=', 'draft'],
    ],
    [tagField, 'lines'],
  );
  const byTag = groupBy(
    empty.filter(({ lines }) => lines.length === 0),
    (row) => row[tagField],
  );
  const drafts = documents
    .filter(({ tag }) => !byTag.has(tag))
    .map(({ tag, head }) => ({ ...head, [tagField]: tag }));
  const created = drafts.length > 0 ? await rpc.run(model, 'create', drafts) : [];
  return documents.map(({ tag }) => byTag.get(tag)?.[0].id ?? created.shift());
};

/**
 * Gives the postings by the id of the record that holds them, and makes the records that are missing. `draw(groups)`
 * gives each group's `{ head, lines }`, or null where it needs no record.
 */
export const holdAll = async (rpc, holder, postings, draw) => {
  const found = await findHolders(rpc, holder, postings);
  const idOf = new Map(postings.map((posting, index) => [posting, found[index]]));
  const held = groupBy(postings, (posting) => idOf.get(posting));
  const groups = mergeEntries(held.get(undefined) ?? []);
  held.delete(undefined);
  const drawn = groups.length > 0 ? await draw(groups) : [];
  const documents = groups.flatMap((group, index) =>
    drawn[index] ? { ...drawn[index], group, tag: tagOfGroup(group) } : [],
  );
  if (documents.length === 0) return held;

  const drafts = await readAll(rpc, holder.model, await openDrafts(rpc, holder, documents), ['lines']);
  // A late request filled one of them just now, perhaps with other sales.
  if (drafts.some(({ lines }) => lines.length > 0)) return holdAll(rpc, holder, postings, draw);
  const filled = documents.map(({ head, lines }, index) => [
    drafts[index],
    { ...head, lines: [['create', lines]] },
  ]);
  await writeUnchanged(rpc, holder.model, ...filled);
  documents.forEach(({ group }, index) => held.set(drafts[index].id, group.postings));
  return held;
};
