/**
 * A label that embeds a price is a line of one at exactly that price. What it stands for in stock is kept beside it
 * as `stockQty`, even where that is 1 too. It is 0 where the weight can't be known.
 */
export const isPriceLabel = (line) => Boolean(line.stockQty);

/** What a line's `qty` counts. A price label is one piece, also of goods that are sold by the kilogram. */
export const unitOf = (line) => (isPriceLabel(line) ? null : (line.unit ?? null));
