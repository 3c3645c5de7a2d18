/** What goods can be sold by, other than the piece: the symbol, the decimals always shown, and the UN/ECE code. */
export const UNITS = Object.freeze({
  kg: { symbol: 'kg', places: 3, code: 'KGM' },
  l: { symbol: 'L', places: 2, code: 'LTR' },
  m: { symbol: 'm', places: 2, code: 'MTR' },
});

/** Whether goods of this unit are weighed, poured or cut, so that a quantity of them is no count of pieces. */
export const isMeasured = (unit) => Object.hasOwn(UNITS, unit);
