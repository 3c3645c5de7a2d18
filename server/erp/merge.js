import {
  businessDay,
  Decimal,
  fromMilli,
  fromMinor,
  ledgerFigures,
  ledgerRows,
  sum,
  toMilli,
  toMinor,
} from '../../rules/index.js';
import { groupBy } from '../core/lists.js';

// Fewer than this reach the ERP in time as documents of their own.
const BACKLOG_FROM = 6;

/** What the sales that may share a document have in common, or null for an entry that needs its own. */
export const mergeKeyOf = ({ kind, store, document: { at, record } }) => {
  if (kind !== 'sale' || record.customerId) return null;
  // The till's own day is there too, since it alone stays the same when a restored server gets the sale again.
  const days = [at, record.createdAt].map((instant) => businessDay(store, instant));
  return JSON.stringify([store.id, ...days, record.tillSessionId, record.currency]);
};

const total = (rows, field) => rows.reduce((all, row) => all + row[field], 0);

const addUp = (rows, keyOf, toSum) =>
  [...groupBy(rows, (row) => JSON.stringify(keyOf(row))).values()].map((same) => toSum(same[0], same));

/** Of a return, what came back unfit for sale. What an earlier entry took back is not among the booked `rows`. */
const damagedMilli = ({ document }, productId, rows) => {
  const ofProduct = (lines) => lines.filter((line) => line.productId === productId);
  const unfit = ofProduct(document.record.lines).filter(({ restock }) => restock === false);
  if (unfit.length === 0) return 0;
  const restocked = toMilli(sum(ofProduct(document.movements).map(({ qty }) => qty)));
  const asked = toMilli(sum(unfit.map(({ stockQty, qty }) => stockQty ?? qty)));
  return Math.max(0, Math.min(asked, -total(rows, 'quantity_milli') - restocked));
};

const bookedOf = (posting) => {
  const { kind, store, document } = posting;
  const { record } = document;
  // The figures stay in the till's currency, which the connector checks against the ERP's.
  const booked = ledgerRows({ ...store, currency: record.currency }, kind, record, document.history);
  const names = new Map(record.lines?.map(({ productId, name }) => [productId, name]));
  const lines = [...groupBy(booked.lines, (row) => row.product_id)].flatMap(([productId, rows]) =>
    rows.map((row, index) => ({
      ...row,
      name: names.get(productId),
      damaged_milli: index === 0 ? damagedMilli(posting, productId, rows) : 0,
    })),
  );
  const { cashRounding } = ledgerFigures(kind, record);
  return { ...booked, ...booked.columns, lines, rounding_minor: toMinor(cashRounding, record.currency) };
};

const toLine = (row, same, amount) => {
  const stockMilli = total(same, 'quantity_milli');
  return {
    productId: row.product_id,
    kind: row.kind,
    name: row.name,
    rate: row.rate,
    // Labels of an unknown weight took money and no stock, and are counted as pieces.
    qty:
      stockMilli === 0
        ? String(total(same, 'net_minor') < 0 ? -same.length : same.length)
        : fromMilli(stockMilli),
    stockQty: fromMilli(stockMilli),
    damagedQty: fromMilli(total(same, 'damaged_milli')),
    net: amount(same, 'net_minor'),
    tax: amount(same, 'tax_minor'),
  };
};

const toGroup = (postings) => {
  const [{ kind, store, reference, document }] = postings;
  const { currency, tillSessionId } = document.record;
  const amount = (rows, field) => fromMinor(total(rows, field), currency);
  const booked = postings.map(bookedOf);
  const rows = booked.flatMap(({ lines }) => lines);
  return {
    kind,
    store,
    reference,
    postings,
    businessDay: businessDay(store, document.at),
    currency,
    tillSessionId,
    customerId: booked[0].customer_id,
    lines: addUp(
      rows,
      (row) => [row.product_id, row.kind, row.rate, row.quantity_milli === 0],
      (row, same) => toLine(row, same, amount),
    ),
    taxes: addUp(
      rows.filter(({ rate }) => rate !== null),
      ({ rate }) => rate,
      ({ rate }, same) => ({ rate, net: amount(same, 'net_minor'), tax: amount(same, 'tax_minor') }),
    ).sort((a, b) => new Decimal(a.rate).cmp(b.rate)),
    total: fromMinor(total(rows, 'net_minor') + total(rows, 'tax_minor'), currency),
    cashRounding: amount(booked, 'rounding_minor'),
    refundedTwice: amount(booked, 'refunded_twice_minor'),
    tenders: Object.fromEntries(
      addUp(
        booked.flatMap(({ tenders }) => tenders),
        ({ method }) => method,
        ({ method }, same) => [method, amount(same, 'amount_minor')],
      ),
    ),
    movements: addUp(
      postings.flatMap((posting) => posting.document.movements),
      ({ productId, locationId, lot, expiry }) => [productId, locationId, lot, expiry],
      ({ productId, locationId, lot, expiry }, same) => ({
        productId,
        locationId,
        ...(lot && { lot }),
        ...(expiry && { expiry }),
        qty: fromMilli(same.reduce((milli, { qty }) => milli + toMilli(qty), 0)),
      }),
    ),
  };
};

/**
 * The documents that an ERP should get for these ledger postings, with their figures summed by product. In a
 * backlog, the anonymous sales of one till session and day share one. Any other entry has its own.
 */
export const mergeEntries = (postings) => {
  const keys = new Map(postings.map((posting) => [posting, mergeKeyOf(posting)]));
  const isBacklog = [...keys.values()].filter(Boolean).length >= BACKLOG_FROM;
  return [...groupBy(postings, (posting) => (isBacklog && keys.get(posting)) || posting).values()].map(
    toGroup,
  );
};
