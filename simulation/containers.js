// The model's own account of deposits, empties and what moves no stock. Amounts are in cents.

export const DEPOSITS = { 'con-001': 20, 'con-002': 50, 'con-003': 150 };
export const SERVICE = 'com-001';

export const isEmpties = ({ kind }) => kind === 'empties';

export const leavesShelf = (line) =>
  !['empties', 'giftCard', 'settlement'].includes(line.kind) &&
  line.productId !== SERVICE &&
  !line.productId.startsWith('unknown:');

export const depositsOf = (lines) =>
  lines.reduce((total, { productId, qty }) => total + (DEPOSITS[productId] ?? 0) * Number(qty), 0);

/** `[id, signed total]` of the payout of each cart with empties that was seen paid, or reached its till's disk. */
export const expectedPayouts = ({ carts }) =>
  [...carts].flatMap(([cartId, { till, lines, shownPaid }]) => {
    const id = `${cartId}-empties`;
    const owed = lines
      .filter(isEmpties)
      .reduce((total, { qty, unitPrice }) => total + Number(qty) * Math.round(Number(unitPrice) * 100), 0);
    const isMade = () => shownPaid || till.disk.read('SELECT 1 FROM ledger WHERE id = ?', id).length > 0;
    return owed > 0 && isMade() ? [[id, -owed]] : [];
  });
