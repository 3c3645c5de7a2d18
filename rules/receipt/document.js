// Control characters would be printer commands, and direction overrides could reorder the figures beside a name.
const UNPRINTABLE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]+/gu;

/** One line of plain text, whatever a name or a reason holds. */
export const plainLine = (value) =>
  String(value)
    .replace(UNPRINTABLE, ' ')
    .replace(/[\u00a0\u202f]/g, ' ');

/**
 * The blocks of a document, which screen, paper and email each draw in their own way.
 * A style is `{ bold, large, detail }`, and for text also `{ center }`. A detail belongs to the line above it.
 */
export const block = Object.freeze({
  text: (text, style) => ({ type: 'text', text: plainLine(text), ...style }),
  /** A label that may wrap, and a figure at the right edge. */
  row: (label, value, style) => ({ type: 'row', label: plainLine(label), value: plainLine(value), ...style }),
  /** One line of a table of equal columns: the first at the left, the others at the right. */
  columns: (cells, style) => ({ type: 'columns', cells: cells.map(plainLine), ...style }),
  rule: () => ({ type: 'rule' }),
  qr: (value) => ({ type: 'qr', value }),
});

/** `blocks` may nest lists and hold falsy gaps, so that a builder reads as the paper does. */
export const makeDocument = (title, language, blocks) => ({
  title: plainLine(title),
  language,
  blocks: blocks.flat(Infinity).filter(Boolean),
});
