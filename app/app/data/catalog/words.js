const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss' };
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\uffff]+/g;

const withoutAccents = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæß]/g, (letter) => LIGATURES[letter]);

/** The words of a text as search sees them: lower case, with no accents or punctuation. */
export const foldWords = (text) => {
  const lower = text.toLowerCase();
  return (/[^ -~]/.test(lower) ? withoutAccents(lower) : lower).match(WORD) ?? [];
};

/** The bounds between which every text that starts with `prefix` sorts. */
export const prefixRange = (prefix) => [prefix, `${prefix}\u{10ffff}`];

/** Alphabetical order in the device's language. */
export const compareText = new Intl.Collator().compare;
