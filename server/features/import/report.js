// An import's preview and outcome, as the sentences that the command line prints.
import { quote } from './cells.js';

const SHOWN_RECORDS = 50;

const spell = (value) => {
  if (Array.isArray(value))
    return value.map((each) => (each.barcode ? `${each.barcode} × ${each.qty}` : each)).join(' | ') || 'none';
  return value?.unit ? `${value.qty} ${value.unit}` : String(value ?? 'none');
};

const describeRecord = ({ outcome, key, changes }) => {
  const details = changes.map(({ field, from, to }) =>
    outcome === 'added' ? `${field} ${spell(to)}` : `${field} ${spell(from)} → ${spell(to)}`,
  );
  return `  ${quote(key)} ${outcome}${details.length > 0 ? `: ${details.join(', ')}` : ''}`;
};

export const describeJumps = (priceJumps) =>
  priceJumps.map(
    ({ line, key, name, from, to }) =>
      `Row ${line}: the price of ${quote(key)} (${name}) goes from ${from} to ${to}.`,
  );

export const describeCounts = (noun, counts) =>
  `${noun}: ${Object.entries(counts)
    .map(([outcome, total]) => `${total} ${outcome}`)
    .join(', ')}.`;

export const describeUnread = (columns) => {
  const unread = columns.filter(({ field }) => !field).map(({ heading }) => quote(heading));
  return unread.length > 0 ? [`Columns not read: ${unread.join(', ')}.`] : [];
};

export const describePreview = (noun, { columns, notes, counts, records }, nameOf) => {
  const read = columns
    .filter(({ field }) => field)
    .map(({ heading, field }) => `${quote(heading)} as ${nameOf(field)}`);
  // What is replaced needs a look more than what is new.
  const listed = records.toSorted((a, b) => (a.outcome === 'added') - (b.outcome === 'added'));
  return [
    `Columns read: ${read.join(', ')}.`,
    ...describeUnread(columns),
    ...notes.map(({ text }) => text),
    describeCounts(`${noun}, once imported`, counts),
    ...listed.slice(0, SHOWN_RECORDS).map(describeRecord),
    ...(listed.length > SHOWN_RECORDS ? [`  and ${listed.length - SHOWN_RECORDS} more`] : []),
  ];
};
