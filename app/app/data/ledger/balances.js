import { balanceEntries, fromMinor, makeCardCode, readCardCode } from '../../../../rules/index.js';

/** Notes what an entry that this device just booked does to balances. Its payments' holds become those entries. */
export const noteBalanceEntries = async (op, kind, record, itemId) => {
  for (const { id, balanceId, currency, minor } of balanceEntries(kind, record)) {
    if (!balanceId) continue;
    const hold = await op.db.get('DELETE FROM balance_holds WHERE id = ? RETURNING reserved', [id]);
    const row = [id, balanceId, currency, minor, itemId, hold?.reserved ?? 0];
    await op.db.run('INSERT INTO balance_entries VALUES (?, ?, ?, ?, ?, ?)', row);
    op.db.touch('balances');
  }
};

/** Makes the code of a new `giftCard` or `storeCredit`, and gives what a record keeps: `{ balanceId, reference }`. */
export const newCard = async (op, kind) => {
  const code = makeCardCode(kind, op.newId() + op.newId());
  const { balanceId, reference } = readCardCode(code);
  await op.db.run('INSERT INTO card_codes VALUES (?, ?)', [balanceId, code]);
  return { balanceId, reference };
};

/** The new cards that their holders don't have yet, as `[{ kind, balanceId, code, amount, currency }]`. Topic: `balances`. */
export const cardsToHandOver = async ({ db }) => {
  const rows = await db.all(
    `SELECT code, currency, sum(amount_minor) AS minor FROM card_codes CROSS JOIN balance_entries USING (balance_id)
     GROUP BY balance_id HAVING minor > 0 ORDER BY card_codes.rowid`,
  );
  return rows.map(({ code, currency, minor }) => ({
    ...readCardCode(code),
    code,
    currency,
    amount: fromMinor(minor, currency),
  }));
};

/** From here on only the holder has the code. */
export const forgetCardCode = (data, { kind, balanceId, reference }) =>
  data.operate(async (op) => {
    await op.db.run('DELETE FROM card_codes WHERE balance_id = ?', [balanceId]);
    op.audit('balance.handed_over', 'balance', balanceId, { method: kind, reference });
    op.db.touch('balances');
  });
