import { Decimal, tillFigures, toAmount } from '../../../../rules/index.js';
import { findOpenTill } from '../ledger/tillSession.js';

const CLOSINGS_LISTED = 60;

const closingsOf = async (db, storeId, limit) => {
  const rows = await db.all(
    'SELECT closing FROM till_sessions WHERE store_id = ? AND closing IS NOT NULL ORDER BY number DESC LIMIT ?',
    [storeId, limit],
  );
  return rows.map(({ closing }) => JSON.parse(closing));
};

export const cashMovesOf = async (db, tillSessionId) => {
  const rows = await db.all('SELECT record FROM cash_moves WHERE till_session_id = ? ORDER BY rowid', [
    tillSessionId,
  ]);
  return rows.map(({ record }) => JSON.parse(record));
};

export const reportOpenTill = async (db, { id: storeId, currency }) => {
  const session = await findOpenTill(db, storeId);
  if (!session) return {};
  const entries = await db.all('SELECT kind, record FROM ledger WHERE till_session_id = ?', [session.id]);
  const moves = await cashMovesOf(db, session.id);
  const [previous] = await closingsOf(db, storeId, 1);
  const figures = tillFigures({
    currency,
    entries: entries.map(({ kind, record }) => ({ kind, record: JSON.parse(record) })),
    moves,
  });
  const report = {
    id: session.id,
    number: session.number,
    openedAt: session.opened_at,
    currency,
    ...figures,
    grandTotal: toAmount(new Decimal(previous?.grandTotal ?? 0).plus(figures.total), currency),
  };
  return { report, moves };
};

/** The X report: the open till session so far, or null. Topics: `cashUp` and `ledger`. */
export const readOpenTill = async (data) => {
  const store = data.store();
  const { report, moves } = await data.db.transaction((tx) => reportOpenTill(tx, store));
  return report ? { ...report, moves } : null;
};

/** This device's latest Z reports in the store, newest first. Topic: `cashUp`. */
export const listClosings = (data) => closingsOf(data.db, data.store().id, CLOSINGS_LISTED);
