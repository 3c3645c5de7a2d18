import { Decimal, minorPlaces } from './decimal.js';

// How far a typed figure may exceed what was expected. Money is in minor units, so that it suits francs too.
const QUANTITY_MARGINS = { stock: 500, pieces: 100, weight: 30 };
const MONEY_MARGINS = { tender: 50_000, price: 100_000, drawer: 500_000, cashOut: 0 };

export const isMoneyFigure = (kind) => kind in MONEY_MARGINS;

/**
 * Whether a typed `value` is more likely a slip than a fact: a barcode in a number field, or grams for kilograms.
 * It is asked about, never refused. The kinds, each with what is `expected` (0 when nothing is):
 *
 * - `stock`: a quantity received, picked or counted; what was ordered or is held.
 * - `pieces`, `weight`, `price`: of one line at the till.
 * - `tender`: cash or a voucher; what remains to pay.
 * - `drawer`: a float, cash put in or counted; `cashOut`: cash taken out. Both go by what the drawer should hold.
 */
export const isImplausible = ({ kind, value, expected = 0, currency }) => {
  const margin = isMoneyFigure(kind)
    ? new Decimal(MONEY_MARGINS[kind]).div(10 ** minorPlaces(currency))
    : QUANTITY_MARGINS[kind];
  return new Decimal(value).minus(new Decimal(expected).gt(0) ? expected : 0).gt(margin);
};

// A slipped decimal mark is tenfold, and a price rarely triples or falls by two thirds.
const JUMP_FACTOR = 3;

/** Whether a catalog price's change is more likely a slip than meant. */
export const isPriceJump = (oldPrice, newPrice) => {
  const [from, to] = [new Decimal(oldPrice), new Decimal(newPrice)];
  return from.gt(0) && (to.gt(from.times(JUMP_FACTOR)) || from.gt(to.times(JUMP_FACTOR)));
};
