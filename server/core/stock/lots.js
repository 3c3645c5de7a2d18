import { hasLot, toMilli } from '../../../rules/index.js';
import { insertRows } from '../db/bulk.js';

export const lotKey = (lot) => lot.trim().toLowerCase();

/** Keeps the trace of those lines `{ productId, qty, lot?, expiry?, kind, at, reference, party? }` that have a lot or a date. */
export const recordLots = (write, lines) =>
  insertRows(
    write.trx,
    'lot_lines',
    lines.filter(hasLot).map(({ productId, qty, lot, expiry, kind, at, reference, party }) => ({
      store_id: write.store.id,
      seq: write.nextSeq(),
      product_id: productId,
      lot,
      lot_key: lot && lotKey(lot),
      expiry,
      qty_milli: Math.abs(toMilli(qty)),
      kind,
      reference,
      party,
      at,
    })),
  );
