import { Refusal } from '../../../../rules/index.js';
import { isPassing } from '../sync/api.js';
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

// The first outcome stands: the till has acted on it.
const saveOutcome = async (tx, id, outcome) => {
  const state = await cardState({ db: tx }, id);
  if (state.status !== 'pending') return state;
  const next = { id, saleId: state.saleId, amount: state.amount, ...outcome };
  await tx.run('UPDATE card_payments SET state = ? WHERE id = ?', [JSON.stringify(next), id]);
  return next;
};

/** Asks once. The first ask of an id charges the card; later ones only learn what became of it. */
export const askCard = async (data, payment) => {
  const store = data.store();
  const { row, isRepeat } = await data.db.transaction((tx) => saveBeforeSending(tx, store, payment));
  const state = JSON.parse(row.state);
  if (state.status !== 'pending') return state;

  const { id, saleId, amount } = state;
  let answer;
  try {
    answer = await data.api({
      method: 'POST',
      url: '/payments/card',
      data: {
        id,
        saleId,
        amount,
        storeId: store.id,
        terminalId: row.terminal_id,
        askedAtCursor: isRepeat ? row.asked_at_cursor : undefined,
      },
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Only the server's own refusal of the very first ask proves that no terminal heard of it.
    if (!isRepeat && !isPassing(error)) answer = { status: 'declined', reason: 'not_sent' };
  }
  if (!answer?.status) return { ...state, unreachable: true };
  const { status, terminalRef, reason, unknown } = answer;
  return data.db.transaction((tx) => saveOutcome(tx, id, { status, terminalRef, reason, unknown }));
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
    return saveOutcome(op.db, id, { ...slip, reason: status === 'declined' ? 'slip' : undefined });
  });
