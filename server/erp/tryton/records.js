import { setTimeout as sleep } from 'node:timers/promises';
import { businessDay } from '../../../rules/index.js';
import { refused, unavailable } from '../errors.js';

// Tryton has no idempotency keys, and a request that timed out may still commit. So a posting makes its records in
// steps that are each safe to repeat: an empty draft under its tag, then its content in one guarded write, then
// workflow buttons, which do nothing a second time. The worst that a late request leaves is an empty draft.

export const readOne = async (rpc, model, id, fields) => {
  const [row] = await rpc.find(model, [['id', '=', id]], ['_timestamp', 'rec_name', 'state', ...fields]);
  if (!row) throw refused(`Tryton no longer has ${model} ${id}.`, { code: 'missing', name: String(id) });
  return row;
};

/** The id of the record in `domain` that got furthest, or undefined. `content` is its field of lines. */
export const findOwn = async (rpc, model, domain, content) => {
  const rows = await rpc.find(model, domain, ['state', content]);
  return (
    rows.find(({ state }) => state !== 'draft') ??
    rows.find((row) => row[content].length > 0) ??
    rows[0]
  )?.id;
};

// On SQLite, Tryton's time stamps count whole seconds.
const TIMESTAMP_STEP_MS = 1000;

/** Writes `[record, values]` pairs in one transaction, unless one of them changed since it was read. */
export const writeUnchanged = async (rpc, model, ...pairs) => {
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

/** Presses `buttons[state]` until the record is in one of the states `until`. */
export const advance = async (rpc, model, id, buttons, until) => {
  let previous;
  for (;;) {
    const { state, rec_name: name } = await readOne(rpc, model, id, []);
    if (until.includes(state)) return;
    if (!buttons[state]) throw refused(`"${name}" is ${state} in Tryton.`, { code: 'wrong_state', name });
    // A button that did nothing answers just as one that worked.
    if (state === previous) throw unavailable(`"${name}" stays ${state}`);
    await rpc.run(model, buttons[state], [id]);
    previous = state;
  }
};

/** The posting's business day. Tryton leaves moves that are dated after its own today out of stock. */
export const dayOf = async (rpc, { store, document }) =>
  [businessDay(store, document.at), await rpc.run('ir.date', 'today')].sort()[0];
