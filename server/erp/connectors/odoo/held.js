// How a posting is found in Odoo, so that it is made once. A document is keyed by its first posting's tag, which
// Odoo keeps unique. One that merges several lists them all in its note, and is labelled with their business day.
import { businessDay, DAY_MS } from '../../../../rules/index.js';
import { isRefusal } from './api.js';
import { distinct, tagOf, tagsIn } from './names.js';

const labelOf = (store, day) => `POS:${store.id}:merged:${day}`;

// The till's own time, since it alone stays the same when a restored server gets the sale again.
const dayOf = ({ store, document }) => businessDay(store, document.record.createdAt);

export const mergedLabel = ([first]) => labelOf(first.store, dayOf(first));

/** A line for each posting, with its receipt's number. */
export const listOf = (postings) =>
  postings.map((posting) => `${tagOf(posting)} ${posting.document.record?.number ?? ''}`.trim()).join('\n');

// The days beside it are searched too, since a store's time zone may have been changed before a replay.
const around = (day) =>
  [-1, 0, 1].map((step) => new Date(Date.parse(day) + step * DAY_MS).toISOString().slice(0, 10));

/** The labels under which one of `postings` may have been merged. */
export const labelsFor = (postings) =>
  distinct(distinct(postings.filter(({ document }) => document.record).map(dayOf)).flatMap(around)).map(
    (day) => labelOf(postings[0].store, day),
  );

/** Only the first word of each line is read: a receipt's number is not ours to trust. */
export const listedIn = (note) =>
  (note || '').split(/\n|<br\s*\/?>/).flatMap((line) => tagsIn(line).slice(0, 1));

/** Runs `act`. Odoo refuses it if an earlier request that timed out has since done the same, which `isDone` tells. */
export const unlessOvertaken = async (act, isDone) => {
  try {
    await act();
  } catch (error) {
    if (!isRefusal(error) || !(await isDone())) throw error;
  }
};
