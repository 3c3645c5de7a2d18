import { Refusal } from '../Refusal.js';

/** Names a stock level or a document's line: one product, at one location where there is one. */
export const stockKey = ({ productId, locationId }) => JSON.stringify([productId, locationId ?? null]);

export const checkDistinctLines = (lines) => {
  if (new Set(lines.map(stockKey)).size < lines.length) {
    throw new Refusal('invalid', 'payload.lines holds the same item twice', { field: 'payload.lines' });
  }
};
