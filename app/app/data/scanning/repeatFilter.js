import { gtinSpellings, readBarcode } from '../../../../rules/index.js';

const TICK_MS = 250;
// 1.5 s out of view. Shorter, and a label that blurs for a moment would count twice.
const TICKS_OUT_OF_VIEW = 6;

// The camera library repeats an unchanged report only every half second.
const TICKS_BETWEEN_REPORTS = 3;

const describe = (text) => {
  const { code, gtin } = readBarcode(text);
  return { code, gtin, isPlain: Boolean(gtin) && gtinSpellings(gtin).includes(code) };
};

// A pack may carry its GTIN twice, as an EAN and in a DataMatrix. Two DataMatrix codes that differ are two packs.
const isSameItem = (a, b) => a.code === b.code || (a.gtin === b.gtin && (a.isPlain || b.isPlain));

/**
 * A camera reports a label for as long as it sees it; this lets it count once. Time is counted in timer ticks and
 * not read from a clock, so that a frozen app doesn't take its own pause for the label having left.
 * A camera that reports `onePerPicture` may still have a label in view while it reports another, so that time
 * doesn't count.
 */
export const createRepeatFilter = ({ onePerPicture = false } = {}) => {
  let inView = [];
  let ticks = 0;
  let lastReport = null;
  const mayBeHidden = ({ code }) =>
    onePerPicture && lastReport.code !== code && ticks - lastReport.ticks <= TICKS_BETWEEN_REPORTS;
  const timer = setInterval(() => {
    ticks += 1;
    inView = inView
      .map((label) => (mayBeHidden(label) ? label : { ...label, age: label.age + 1 }))
      .filter(({ age }) => age < TICKS_OUT_OF_VIEW);
  }, TICK_MS);

  return {
    stop: () => clearInterval(timer),

    /** A label outside the viewfinder never counts, but it can hide one inside. */
    sawOutside(text) {
      lastReport = { code: describe(text).code, ticks };
    },

    isNew(text) {
      const label = { ...describe(text), age: 0 };
      lastReport = { code: label.code, ticks };
      const isNew = !inView.some((other) => isSameItem(label, other));
      inView = [...inView.filter(({ code }) => code !== label.code), label];
      return isNew;
    },
  };
};
