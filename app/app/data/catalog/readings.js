// Other ways to read typed words. A reading is a list of terms, which a product must all have. A term is a list of
// phrases, of which it must have one. A phrase is one word or two, and may be the start of the product's own.
import { distance } from 'fastest-levenshtein';
import { prefixRange } from './words.js';

const MOST_READINGS = 6;
const LONGEST_WORD = 30;
// Shorter words are one slip away from too many others. Numbers are never guessed at.
const GUESSABLE = /^\D{4,30}$/;
const LETTERS_FOR_TWO_SLIPS = 8;

export const asTyped = (words) => words.map((word) => [word]);

const cutsOf = (word) =>
  Array.from({ length: word.length > LONGEST_WORD ? 0 : word.length - 1 }, (_, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ]);

// A large catalog has nearly every letter as a word, and a word that it knows is seldom meant as "s auce".
const isLikelyCut = (pieces) =>
  pieces.every((piece) => piece.length >= 3) || /\d \D|\D \d/.test(pieces.join(' '));

// Up to three words, for "m & m s".
const joinsOf = (words) =>
  [2, 3]
    .filter((count) => count <= words.length)
    .map((count) => ({ count, phrase: words.slice(0, count).join('') }));

/** Of these texts, which are a word of the catalog, and which begin one. */
const lookUp = async (db, texts) => {
  const rows = await db.all(
    `SELECT value, (SELECT min(word) FROM product_words WHERE word >= value) AS next FROM json_each(?)`,
    [JSON.stringify([...new Set(texts)])],
  );
  const next = new Map(rows.map((row) => [row.value, row.next]));
  return {
    isWord: (text) => next.get(text) === text,
    beginsWord: (text) => Boolean(next.get(text)?.startsWith(text)),
  };
};

/** The readings with the spaces elsewhere that the catalog's words allow: "kit kat" as one word, "cocacola" as two. */
export const respacings = async (db, words) => {
  const pieces = words.flatMap((word, index) => [
    word,
    ...cutsOf(word).flat(),
    ...joinsOf(words.slice(index)).map(({ phrase }) => phrase),
  ]);
  const { isWord, beginsWord } = await lookUp(db, pieces);
  const read = (rest) => {
    if (rest.length === 0) return [[]];
    const cuts = cutsOf(rest[0])
      .filter(([head, tail]) => isWord(head) && beginsWord(tail))
      .filter((cut) => !beginsWord(rest[0]) || isLikelyCut(cut));
    const term = [...[rest[0]].filter(beginsWord), ...cuts.map((cut) => cut.join(' '))];
    const joins = joinsOf(rest).filter(({ phrase }) => beginsWord(phrase));
    return [
      ...(term.length > 0 ? read(rest.slice(1)).map((others) => [term, ...others]) : []),
      ...joins.flatMap(({ count, phrase }) => read(rest.slice(count)).map((others) => [[phrase], ...others])),
    ];
  };
  return read(words)
    .filter((terms) => terms.flat().join() !== words.join())
    .slice(0, MOST_READINGS);
};

/** The words without the s or x of a French or English plural, as a list of one reading or none. */
export const singulars = (words) => {
  const singular = words.map((word) => (GUESSABLE.test(word) ? word.replace(/[sx]$/, '') : word));
  return singular.join() === words.join() ? [] : [asTyped(singular)];
};

const swapsOf = (word) =>
  cutsOf(word).map(([head, tail]) => `${head.slice(0, -1)}${tail[0]}${head.slice(-1)}${tail.slice(1)}`);

// Only words with the same first letter are read: it is seldom the wrong one, and it keeps the work small.
const wordsNear = async (db, word) => {
  if (!GUESSABLE.test(word)) return [word];
  const slips = word.length < LETTERS_FOR_TWO_SLIPS ? 1 : 2;
  const { known } = await db.get(
    `SELECT json_group_array(word) AS known FROM (
       SELECT DISTINCT word FROM product_words WHERE word BETWEEN ? AND ? AND length(word) BETWEEN ? AND ?)`,
    [...prefixRange(word[0]), word.length - slips, word.length + slips],
  );
  const swaps = swapsOf(word);
  return [
    word,
    ...JSON.parse(known).filter((other) => distance(word, other) <= slips || swaps.includes(other)),
  ];
};

/** The reading in which each word may have a letter wrong, missing, extra or swapped, as a list of one or none. */
export const misspellings = async (db, words) => {
  const terms = await Promise.all(words.map((word) => wordsNear(db, word)));
  return terms.some((term) => term.length > 1) ? [terms] : [];
};
