import { Decimal, Refusal, toAmount } from '../../../../rules/index.js';
import { anyCartHasTenders } from '../till/savedCarts.js';
import { cashMovesOf, reportOpenTill } from './reports.js';
import { ensureOpenTill } from '../ledger/tillSession.js';

const MOVE_ACTIONS = { float: 'till.float_set', in: 'till.cash_in', out: 'till.cash_out' };

const signature = (op) => ({
  storeId: op.store.id,
  deviceId: op.deviceId,
  cashierId: op.user.id,
  cashierName: op.user.displayName,
  createdAt: op.now,
  currency: op.store.currency,
});

const checkMove = async (op, tillSessionId, { kind, amount, reason }) => {
  if (kind === 'float') {
    const moves = await cashMovesOf(op.db, tillSessionId);
    if (moves.some((move) => move.kind === 'float')) throw new Refusal('float_already_set');
  } else if (new Decimal(amount).lte(0)) {
    throw new Refusal('tender_empty', 'The amount must be more than zero', { field: 'amount' });
  } else if (!reason) {
    throw new Refusal('cash_reason_missing', 'Say why the cash moves', { field: 'reason' });
  }
};

/** Records the opening `float`, once per till session, or cash put `in` or taken `out` for a reason. */
export const moveCash = (data, { kind, amount, reason }) =>
  data.operate(async (op) => {
    const tillSessionId = await ensureOpenTill(op);
    const move = { kind, amount: toAmount(amount, op.store.currency), reason: reason?.trim() || undefined };
    await checkMove(op, tillSessionId, move);

    const record = await op.seal('cash_move', { id: op.newId(), tillSessionId, ...signature(op), ...move });
    await op.db.run('INSERT INTO cash_moves (id, store_id, till_session_id, record) VALUES (?, ?, ?, ?)', [
      record.id,
      op.store.id,
      tillSessionId,
      JSON.stringify(record),
    ]);
    op.db.touch('cashUp');
    op.audit(MOVE_ACTIONS[kind], 'till_session', tillSessionId, { amount: move.amount, reason: move.reason });
    await op.send({ entityType: 'cash_move', entityId: record.id, payload: record });
    return record;
  });

/** Whoever counts again has seen the expected cash, so the log keeps the count that they made without it. */
export const noteRecount = (data, { tillSessionId, counted, expectedCash }) =>
  data.operate((op) => {
    const countedCash = toAmount(counted, op.store.currency);
    op.audit('till.recounted', 'till_session', tillSessionId, { countedCash, expectedCash });
  });

/** Closes the till session for good with the cash that was `counted`, and answers its sealed Z report. */
export const closeTill = (data, { tillSessionId, counted, note }) =>
  data.operate(async (op) => {
    const { report } = await reportOpenTill(op.db, op.store);
    if (report?.id !== tillSessionId) throw new Refusal('till_already_closed');
    // Such a tender is in the drawer but in no ledger entry, so the count would be wrong.
    if (await anyCartHasTenders(op.db, op.store.id)) throw new Refusal('till_has_tenders');

    const countedCash = toAmount(counted, report.currency);
    const difference = toAmount(new Decimal(countedCash).minus(report.expectedCash), report.currency);
    const record = await op.seal('till_closing', {
      ...report,
      ...signature(op),
      tillCode: data.tillCode,
      countedCash,
      difference,
      note: note?.trim() || undefined,
    });
    await op.db.run('UPDATE till_sessions SET closing = ? WHERE id = ?', [JSON.stringify(record), record.id]);
    op.db.touch('cashUp');
    op.audit('till.closed', 'till_session', record.id, {
      number: record.number,
      total: record.total,
      expectedCash: record.expectedCash,
      countedCash,
      difference,
    });
    await op.send({ entityType: 'till_closing', entityId: record.id, payload: record });
    return record;
  });
