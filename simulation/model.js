import { depositsOf, isEmpties, leavesShelf } from './containers.js';
import { savingsOf } from './promotions.js';

export const cents = (amount) => Math.round(Number(amount) * 100);

export const levelKey = (productId, locationId) => `${productId} at ${locationId}`;

/** What a cart of whole units comes to, worked out in integers and without the product's own rules. */
export const totalOf = ({ lines, discount }) => {
  const gross = lines
    .filter((line) => !isEmpties(line) && line.kind !== 'settlement')
    .reduce((total, { qty, unitPrice }) => total + Number(qty) * cents(unitPrice), -savingsOf(lines));
  return gross - Math.floor((gross * Number(discount?.value ?? 0) + 50) / 100) + depositsOf(lines);
};

/** What people really did, by the true time. It shares no code with the device or the server. */
export const createModel = (openingStock) => ({
  openingLevels: new Map(openingStock.map((line) => [levelKey(line.productId, line.locationId), line.qty])),
  /** By cart id: `{ till, at, lines, total, shownPaid }`, noted before each tender. */
  carts: new Map(),
  /** By cart line id, what the scale really weighed: `{ productId, qty, unitPrice, code }`. */
  weighed: new Map(),
  /** By record id: `{ till, at, saleId, lines: [{ saleLine, qty, restock }], total }`. */
  takeBacks: new Map(),
  /** Validations and picks: `{ till, itemId, entityId, contest, moves: [{ at, key, change }] }`.
   * Of those in one contest, one must win. */
  entries: [],
  /** By cart id, what it is to do to a balance: `{ kind: 'issue' | 'spend' | 'settle', balanceId?, minor }`. */
  balanceMoves: new Map(),
  /** The gift cards that customers were handed, by digest. */
  wallet: new Map(),
  /** `{ at, key, qty }` */
  counts: [],
});

// Goods come back once: what a second till takes back of the same units is money only.
const restocks = (model, floorId, takeBackIds) => {
  const takenBack = new Map();
  return takeBackIds.flatMap((id) => {
    const { at, saleId, lines } = model.takeBacks.get(id);
    return lines.map(({ saleLine, qty, restock }) => {
      const sold = model.carts.get(saleId).lines[saleLine];
      const before = takenBack.get(sold) ?? 0;
      const units = Math.min(Number(qty), Number(sold.qty) - before);
      takenBack.set(sold, before + units);
      return { at, key: levelKey(sold.productId, floorId), change: restock ? units : 0 };
    });
  });
};

/**
 * The stock that follows from what happened. Which of two rival records arrived first is the network's choice,
 * so `takeBackIds` (in order of arrival) and `winners` come from the server. No figure does.
 */
export const expectedStock = (model, { floorId, saleIds, takeBackIds, winners }) => {
  const sold = saleIds.flatMap((id) => {
    const { at, lines } = model.carts.get(id);
    return lines.filter(leavesShelf).map(({ productId, qty }) => ({
      at,
      key: levelKey(productId, floorId),
      change: -Number(qty),
    }));
  });
  const moved = winners.flatMap(({ moves }) => moves);
  const events = [...sold, ...restocks(model, floorId, takeBackIds), ...moved, ...model.counts];

  const levels = new Map(model.openingLevels);
  for (const { key, change, qty } of events.sort((a, b) => a.at - b.at)) {
    levels.set(key, qty ?? (levels.get(key) ?? 0) + change);
  }
  return levels;
};
