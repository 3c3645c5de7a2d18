import { Decimal, fromMinor, ledgerFigures, ledgerRows, sum } from '../../../../rules/index.js';
import { readCardCorrections, readUnpaidCards } from '../cards/corrections.js';
import { readSaleWithLinked } from '../ledger/readSaleWithLinked.js';
import { rangeOf } from './filter.js';

// One till never takes the same goods back twice, so only a sale that several took from can have been.
const CROSSED_SALES = `
  SELECT DISTINCT mine.sale_id FROM history_rows AS h INDEXED BY history_taken_back CROSS JOIN ledger AS mine USING (position)
  WHERE h.store_id = ? AND h.business_day BETWEEN ? AND ? AND h.status <> 'paid' AND NOT h.is_sale AND EXISTS (
    SELECT 1 FROM ledger AS other
    WHERE other.sale_id = mine.sale_id AND other.kind <> 'sale' AND other.device_id IS NOT mine.device_id)`;

/** What each of a sale's cancellations and returns booked for goods that had come back already. */
const takenBackTwice = (store, { sale, linked }) =>
  linked.flatMap(({ kind, record }, place) => {
    const { columns, lines } = ledgerRows(store, kind, record, { sale, earlier: linked.slice(0, place) });
    if (columns.refunded_twice_minor === 0) return [];
    const amount = (minor) => fromMinor(minor, store.currency);
    const beyondOnce = (figure) =>
      sum(lines.filter(({ rate }) => rate !== null).map((line) => amount(line[`${figure}_minor`]))).minus(
        sum(ledgerFigures(kind, record).taxes.map((row) => row[figure])),
      );
    const total = amount(columns.refunded_twice_minor);
    return { record, reason: 'doubled', total, net: beyondOnce('net'), tax: beyondOnce('tax'), card: 0 };
  });

/**
 * Where the takings differ from what the ledger's entries booked, as `[{ record, reason, total, card, net?, tax?,
 * note? }]`. `total` goes to the takings and `card` to that tender. As on the server, goods come back only once.
 * The `reason` is `waived` or `doubled` for a refund, and `unpaid` for a sale. It covers at least the filter's days.
 */
export const readCorrections = async (data, filter) => {
  const store = data.store();
  const corrections = [];
  for (const { sale_id: saleId } of await data.db.all(CROSSED_SALES, [store.id, ...rangeOf(filter)]))
    corrections.push(...takenBackTwice(store, await readSaleWithLinked(data.db, store.id, saleId)));

  for (const { record, reason, correction: card, request } of [
    ...(await readCardCorrections(data)),
    ...(await readUnpaidCards(data)),
  ]) {
    const isDoubled = reason === 'doubled';
    const same =
      isDoubled && corrections.find((each) => each.record.id === record.id && each.reason === reason);
    if (same) same.card = new Decimal(same.card).plus(card);
    else if (isDoubled) corrections.push({ record, reason, total: 0, card });
    else corrections.push({ record, reason, total: card, card, note: request?.note });
  }
  return corrections;
};
