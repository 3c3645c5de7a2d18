import { setTimeout as sleep } from 'node:timers/promises';
import { businessDay } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused, unavailable } from '../../errors.js';

// Tryton has no idempotency keys, and a request that timed out may still commit. So a posting makes its records in
// steps that are each safe to repeat: an empty draft under its tag, then its content in one guarded write, then
// workflow buttons, which do nothing a second time. The worst that a late request leaves is an empty draft.

/** The records in the order of `ids`, each with the time stamp that guards a write. */
export const readAll = async (rpc, model, ids, fields) => {
  if (ids.length === 0) return [];
  const rows = await rpc.find(model, [['id', 'in', ids]], ['_timestamp', 'rec_name', 'state', ...fields]);
  return ids.map((id) => {
    const row = rows.find((each) => each.id === id);
    if (!row) throw refused(`Tryton no longer has ${model} ${id}.`, { code: 'missing', name: String(id) });
    return row;
  });
};

export const readOne = async (rpc, model, id, fields) => (await readAll(rpc, model, [id], fields))[0];

/** The id of the record that got furthest, or undefined. `content` is their field of lines. */
export const furthestOf = (rows, content) =>
  (rows.find(({ state }) => state !== 'draft') ?? rows.find((row) => row[content].length > 0) ?? rows[0])?.id;

// On SQLite, Tryton's time stamps count whole seconds.
const TIMESTAMP_STEP_MS = 1000;

/** Writes `[record, values]` pairs in one transaction, unless one of them changed since it was read. */
export const writeUnchanged = async (rpc, model, ...pairs) => {
  if (pairs.length === 0) return;
  try {
    await rpc.call(
      `model.${model}.write`,
      pairs.flatMap(([{ id }, values]) => [[id], values]),
      { _timestamp: Object.fromEntries(pairs.map(([{ id, _timestamp }]) => [`${model},${id}`, _timestamp])) },
    );
  } catch (error) {
    // This write may yet land. The next try must leave a later time stamp, or both would pass the guard.
    await sleep(TIMESTAMP_STEP_MS);
    throw error;
  }
};

/** Presses `buttons[state]` until each record is in one of the states `until`. */
export const advance = async (rpc, model, ids, buttons, until) => {
  const previous = new Map();
  for (;;) {
    const open = (await readAll(rpc, model, ids, [])).filter(({ state }) => !until.includes(state));
    if (open.length === 0) return;
    for (const { id, state, rec_name: name } of open) {
      if (!buttons[state]) throw refused(`"${name}" is ${state} in Tryton.`, { code: 'wrong_state', name });
      // A button that did nothing answers just as one that worked.
      if (state === previous.get(id)) throw unavailable(`"${name}" stays ${state}`);
      previous.set(id, state);
    }
    for (const [button, rows] of groupBy(open, ({ state }) => buttons[state])) {
      await rpc.run(
        model,
        button,
        rows.map(({ id }) => id),
      );
    }
  }
};

export const readToday = (rpc) => rpc.run('ir.date', 'today');

/** A posting's business day. Tryton leaves moves that are dated after its own today out of stock. */
export const dayOf = async (rpc, { store, document }) =>
  [businessDay(store, document.at), await readToday(rpc)].sort()[0];
