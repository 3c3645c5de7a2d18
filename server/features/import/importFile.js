import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../rules/index.js';
import { flag, recordAudit } from '../../core/audit/record.js';
import { erpOwnsCatalog } from '../../core/postings/ownership.js';
import { getStore, listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { catalog } from './catalog.js';
import { customers } from './customers.js';
import { deliveries } from './deliveries.js';
import { headingOf } from './headings.js';
import { pickOrders } from './pickOrders.js';
import { describeCounts, describeJumps, describePreview, describeUnread } from './report.js';
import { readTable } from './table.js';

/**
 * Each kind has `plan(services, store, table, options)`, which checks every row and gives the items to save,
 * `preview(services, store, items, count)`, which says what saving would do to each, maybe `priceJumps(items)`,
 * `weigh(item)`, about the rows that one writes, and `save(write, items, count)`, which tells whether any changed.
 */
const KINDS = { catalog, customers, deliveries, 'pick-orders': pickOrders };

const STEP_WEIGHT = 500;
const UNFINISHED = 'import_unfinished';

const findStore = async (db, id) => {
  if (await erpOwnsCatalog(db)) {
    throw new Refusal(
      'invalid',
      'This database follows an ERP, which would undo an import. Enter the data there.',
    );
  }
  const store = await getStore(db, id);
  if (store) return store;
  const ids = (await listStores(db)).map((each) => each.id);
  const hint =
    ids.length > 0
      ? `The stores are ${ids.join(', ')}.`
      : 'Check --data, or run "warehouse-pos store create".';
  throw new Refusal('store_not_found', `There is no store ${id}. ${hint}`);
};

const inSteps = function* (items, weigh) {
  let step = [];
  let weight = 0;
  for (const item of items) {
    step.push(item);
    weight += weigh(item);
    if (weight < STEP_WEIGHT) continue;
    yield step;
    [step, weight] = [[], 0];
  }
  if (step.length > 0) yield step;
};

/** A flag stands from a file's first step to its last, so that not even a kill leaves part of it unnoticed. */
const markUnfinished = async (write, details, isUnfinished) => {
  const { id } = write.store;
  await write.trx
    .deleteFrom('flags')
    .where('entity_id', '=', id)
    .where('store_id', '=', id)
    .where('code', '=', UNFINISHED)
    .where('details', '=', JSON.stringify(details))
    .execute();
  if (isUnfinished) await flag(write, { code: UNFINISHED, entityType: 'store', entityId: id, details });
};

const refuseProblems = (problems) => {
  if (problems.length === 0) return;
  const rowCount = new Set(problems.map(({ line }) => line)).size;
  const lines = problems.map(({ line, text }) => `Row ${line}: ${text}`);
  throw new Refusal('invalid', `${lines.join('\n')}\nNothing was imported. Rows to mend: ${rowCount}.`);
};

const createCounts = () => {
  const counts = {};
  return {
    counts,
    count: (outcome, more = 1) => more > 0 && (counts[outcome] = (counts[outcome] ?? 0) + more),
  };
};

const checkFile = async (services, kind, file, given, onProgress = () => {}) => {
  const { plan, priceJumps } = KINDS[kind];
  const options = { encoding: 'utf-8', columns: {}, ...given };
  const store = await findStore(services.db, options.store);
  onProgress(`Reading ${file}`);
  const table = await readTable(file, kind, options);
  onProgress(`Checking ${table.rows.length} rows`);
  const items = await plan(services, store, table, options);
  return {
    store,
    items,
    lineCount: table.rows.length,
    columns: table.columns(),
    notes: table.notes,
    problems: table.problems.toSorted((a, b) => a.line - b.line),
    priceJumps: priceJumps?.(items) ?? [],
  };
};

const previewOf = async (services, kind, { store, items, ...checked }) => {
  const { counts, count } = createCounts();
  const records = checked.problems.length > 0 ? [] : await KINDS[kind].preview(services, store, items, count);
  return { ...checked, counts, records: records.filter(({ outcome }) => outcome !== 'unchanged') };
};

/**
 * What `importFile` would do with the same options, as data. Nothing is saved.
 *
 * - `columns`: `[{ number, heading, field, samples }]`. `options.columns` overrules them: it maps a heading or a
 *   number to a field of `COLUMNS[kind]`, or to null for a column to leave out.
 * - `question`: `{ ask, field, text }` where the encoding or the sheet is in doubt, or a column is missing or could mean
 *   two things. Then at most `columns` comes with it.
 * - `problems`: `[{ line, text, code }]`, the bad rows. While there are any, `counts` and `records` are empty.
 * - `records`: `[{ outcome, key, changes: [{ field, from, to }] }]`; `counts` has the number of each outcome.
 * - `priceJumps`: `[{ line, key, name, from, to }]`, which only `options.acceptPriceJumps` lets through.
 */
export const previewImport = async (services, kind, file, options) => {
  try {
    return await previewOf(services, kind, await checkFile(services, kind, file, options));
  } catch (error) {
    const { columns, field = null, ...about } = error.details ?? {};
    if (!about.ask) throw error;
    return { columns, question: { field, text: error.message, ...about } };
  }
};

/**
 * Checks a whole file, then saves it. Gives the sentences that say what happened. `options.by` is its author.
 *
 * A sale waits while another write holds its store, so the file is saved in short steps. Each is safe to
 * repeat: an import that was cut short is finished by running it again.
 */
export const importFile = async (services, kind, file, options, onProgress = () => {}) => {
  const { noun, action, weigh, save } = KINDS[kind];
  const checked = await checkFile(services, kind, file, options, onProgress);
  const { store, items, lineCount, priceJumps } = checked;
  refuseProblems(checked.problems);
  const preview = options.check
    ? describePreview(noun, await previewOf(services, kind, checked), (field) => headingOf(kind, field))
    : [];
  if (priceJumps.length > 0 && !options.acceptPriceJumps) {
    const advice =
      'Nothing was imported. Correct these prices, or add --accept-price-jumps if they are meant.';
    throw new Refusal('invalid', [...preview, ...describeJumps(priceJumps), advice].join('\n'));
  }
  if (options.check) return [...preview, 'The file is good. Nothing was saved.'];

  const { counts, count } = createCounts();
  const name = basename(file);
  const steps = [...inSteps(items, weigh)];
  let isLogged = false;
  let done = 0;
  const saveStep = async (write, step) => {
    const hasChanged = await save(write, step, count, options.by);
    const isLast = step === steps.at(-1);
    if (isLast || (hasChanged && !isLogged)) await markUnfinished(write, { name }, !isLast);
    if (!hasChanged || isLogged) return;
    const details = { name, lineCount };
    await recordAudit(write, { ...options.by, action, entityType: 'store', entityId: store.id, details });
    isLogged = true;
  };
  if (steps.length > 1) onProgress('Saving in steps. If this stops before 100%, run the same command again.');
  for (const step of steps) {
    const started = performance.now();
    await writeStore(services, store.id, (write) => saveStep(write, step));
    const tenths = () => Math.floor((10 * done) / items.length);
    const before = tenths();
    done += step.length;
    if (tenths() > before) onProgress(`Saved ${tenths() * 10}%`);
    // SQLite has no queue for its lock, so pause for as long as the step took, to let the server's sales in.
    if (done < items.length) await sleep(performance.now() - started);
  }
  return [
    ...describeUnread(checked.columns),
    ...checked.notes.map(({ text }) => text),
    describeCounts(noun, counts),
  ];
};
