import { priceCancellation, priceReturn, stillHeld } from '../refunds/index.js';

/**
 * What each of a sale's `linked` entries takes off its invoice, as `priceReturn` gives it. That is the entry's
 * own figures, unless offline tills took the same goods back twice: an invoice is never credited beyond itself.
 */
export const creditsOf = ({ store, sale, linked }) => {
  const credited = [];
  for (const { kind, record } of linked) {
    const facts = { store, sale, linked: credited };
    const credit =
      kind === 'cancellation'
        ? priceCancellation(facts)
        : priceReturn({ ...facts, lines: stillHeld(sale, credited, record.lines) });
    credited.push({ kind, record: credit });
  }
  return credited.map(({ record }) => record);
};
