import latinize from 'latinize';

const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\uffff]+/g;

/** The nearest plain Latin letters: no accents, and l for ł or oe for œ. What has none stays as it is. */
export const toLatin = (text) => latinize(text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));

/** The words of a text as search sees them: lower case, with no accents or punctuation. */
export const foldWords = (text) => {
  const lower = text.toLowerCase();
  return (/[^ -~]/.test(lower) ? toLatin(lower) : lower).match(WORD) ?? [];
};

/** The bounds between which every text that starts with `prefix` sorts. */
export const prefixRange = (prefix) => [prefix, `${prefix}\u{10ffff}`];

/** Alphabetical order in the device's language. */
export const compareText = new Intl.Collator().compare;
