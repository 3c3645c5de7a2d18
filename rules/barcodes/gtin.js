/** Appends GS1's modulo 10 check digit, which weighs digits 3, 1, 3… from the right. */
export const withCheckDigit = (digits) => {
  const total = [...digits].reverse().reduce((sum, digit, place) => sum + digit * (place % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (total % 10)) % 10}`;
};

export const hasCheckDigit = (code) => /^\d{2,}$/.test(code) && withCheckDigit(code.slice(0, -1)) === code;

// UPC-E leaves out a run of UPC-A's zeros, and its last data digit says which run.
const expandUpcE = (code) => {
  const [system, a, b, c, d, e, run, check] = code;
  if (run <= '2') return `${system}${a}${b}${run}0000${c}${d}${e}${check}`;
  if (run === '3') return `${system}${a}${b}${c}00000${d}${e}${check}`;
  if (run === '4') return `${system}${a}${b}${c}${d}00000${e}${check}`;
  return `${system}${a}${b}${c}${d}${e}0000${run}${check}`;
};

const compressUpcA = (code) => {
  const [system, a, b, c, d, e, , , x, y, z, check] = code;
  return [`${x}${y}${z}${c}`, `${c}${y}${z}3`, `${c}${d}${z}4`, `${c}${d}${e}${z}`]
    .map((middle) => `${system}${a}${b}${middle}${check}`)
    .filter((short) => expandUpcE(short) === code)
    .slice(0, 1);
};

/**
 * The 14-digit GTIN of a bare code, or undefined when its check digit is wrong. Eight digits that start
 * with 0 are UPC-E where they can be, since such EAN-8 numbers are for use inside one company only.
 */
export const toGtin = (code, { isEan8 = false } = {}) => {
  const mayBeUpcE = !isEan8 && /^0\d{7}$/.test(code);
  return (mayBeUpcE ? [expandUpcE(code), code] : [code]).find(hasCheckDigit)?.padStart(14, '0');
};

/** Every way that a catalog may hold this GTIN: 14 digits, EAN-13, UPC-A, EAN-8 and UPC-E. */
export const gtinSpellings = (gtin) => [
  ...[14, 13, 12, 8]
    .filter((length) => gtin.startsWith('0'.repeat(14 - length)))
    .map((length) => gtin.slice(-length)),
  ...(gtin.startsWith('000') ? compressUpcA(gtin.slice(2)) : []),
];
