import { Refusal } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { isPassing } from '../api/api.js';
import { askUntil, cursorNow } from './asking.js';
import { chosenTerminal } from './terminalChoice.js';

const readRow = (db, id) => db.get('SELECT * FROM card_payments WHERE id = ?', [id]);

/**
 * What this device knows of a card payment, or null if it never sent it:
 * `{ id, saleId, amount, status, terminalRef?, reason?, unknown?, approval? }`.
 * `unknown` marks a pending payment whose outcome the server can't learn.
 */
export const cardState = async ({ db }, id) => JSON.parse((await readRow(db, id))?.state ?? null);

const saveBeforeSending = async (tx, store, { id, saleId, amount }) => {
  const known = await readRow(tx, id);
  if (known) return { row: known, isRepeat: true };
  await tx.run('INSERT INTO card_payments (id, asked_at_cursor, terminal_id, state) VALUES (?, ?, ?, ?)', [
    id,
    await cursorNow(tx, store.id),
    await chosenTerminal(tx, store),
    JSON.stringify({ id, saleId, amount, status: 'pending' }),
  ]);
  return { row: await readRow(tx, id), isRepeat: false };
};

const saveState = async (tx, { id, saleId, amount }, outcome) => {
  const next = { id, saleId, amount, ...outcome };
  await tx.run('UPDATE card_payments SET state = ? WHERE id = ?', [JSON.stringify(next), id]);
  tx.touch('cards');
  return next;
};

// The till acts on the first outcome, so only `closeSlip` may replace it.
const saveOutcome = async (tx, id, outcome) => {
  const state = await cardState({ db: tx }, id);
  return state.status === 'pending' ? saveState(tx, state, outcome) : state;
};

const postCard = async (data, { id, saleId, amount }, fields) => {
  const body = { id, saleId, amount, ...fields };
  const { status, terminalRef, reason, unknown } =
    (await data.api({ method: 'POST', url: '/payments/card', data: body })) ?? {};
  return status && { status, terminalRef, reason, unknown };
};

/**
 * Asks once. The first ask of an id charges the card; later ones only learn what became of it.
 * With `askOnly` no terminal is woken, even if the first ask never arrived.
 */
export const askCard = async (data, payment, { askOnly } = {}) => {
  const store = data.store();
  const { row, isRepeat } = await data.db.transaction((tx) => saveBeforeSending(tx, store, payment));
  const state = JSON.parse(row.state);
  if (state.status !== 'pending') return state;

  let answer;
  try {
    answer = await postCard(data, state, {
      storeId: store.id,
      terminalId: row.terminal_id,
      askedAtCursor: isRepeat ? row.asked_at_cursor : undefined,
      askOnly,
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Only the server's own refusal of the very first ask proves that no terminal heard of it.
    if (!isRepeat && !isPassing(error)) answer = { status: 'declined', reason: 'not_sent' };
  }
  if (!answer) return { ...state, unreachable: true };
  return data.db.transaction((tx) => saveOutcome(tx, state.id, answer));
};

/** Asks until the payment is approved, declined or unknown, or `signal` aborts. A lost answer stays pending. */
export const chargeCard = (data, payment, { onChange, ...options } = {}) =>
  askUntil(
    async () => {
      const state = await askCard(data, payment);
      onChange?.(state);
      return state;
    },
    ({ status, unknown }) => status !== 'pending' || unknown,
    options,
  );

const slipsKey = (storeId) => `cardSlips.${storeId}`;

/** The slips that the terminal may still overrule, each `{ id, saleId, amount, status }`. Topic: `cards`. */
export const openSlips = async (db, storeId) => (await readMeta(db, slipsKey(storeId))) ?? [];

/** The terminal's own word on a slip's payment. Null while the terminal is at work or the server is out of reach. */
export const askAboutSlip = async (data, storeId, slip) => {
  try {
    const answer = await postCard(data, slip, { storeId, askOnly: true });
    return answer && (answer.status !== 'pending' || answer.unknown) ? answer : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
};

/** Stops asking about a slip. The terminal's `answer`, where it overrules the slip, takes its place. */
export const closeSlip = async (tx, storeId, slip, answer) => {
  const others = (await openSlips(tx, storeId)).filter(({ id }) => id !== slip.id);
  await writeMeta(tx, slipsKey(storeId), others);
  if (answer) await saveState(tx, slip, answer);
  tx.touch('cards');
};

/** A manager says what the terminal's slip shows for a pending payment. It works offline. */
export const recordSlip = (data, { id, saleId, amount, status, terminalRef, approval }) =>
  data.operate(async (op) => {
    const { row } = await saveBeforeSending(op.db, op.store, { id, saleId, amount });
    const state = JSON.parse(row.state);
    if (state.status !== 'pending') return state;

    const slip = { status, terminalRef: terminalRef || undefined, approval };
    op.audit('card.slip_recorded', 'sale', saleId, {
      paymentId: id,
      amount,
      status,
      reference: slip.terminalRef,
      approverId: approval.approverId,
    });
    await op.send({ entityType: 'card_slip', entityId: saleId, payload: { id, saleId, amount, ...slip } });
    const earlier = await openSlips(op.db, op.store.id);
    await writeMeta(op.db, slipsKey(op.store.id), [...earlier, { id, saleId, amount, status }]);
    return saveOutcome(op.db, id, { ...slip, reason: status === 'declined' ? 'slip' : undefined });
  });
