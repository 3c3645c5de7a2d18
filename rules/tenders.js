import { sum } from './decimal.js';
import { Refusal } from './Refusal.js';

/**
 * The ways to pay, in the order that screens and reports list them. A new one is a row here, and its words.
 * - `standard`: a store starts with it, and reports show it even at zero. Any other shows only where it was used.
 * - `givesChange`: it is coins and notes, rounded to the store's step, and what is too much comes back.
 * - `losesExcess`: it may be worth more than what remains, and the rest is not given back.
 * - `usesTerminal`: it stays pending until the card terminal answers.
 * - `needsNetwork`: it can't be taken offline.
 * - `needsReference`: the cashier scans or types its number.
 * - `paysOnce`: its reference names one piece of paper, which can't pay twice.
 * - `isInternal`: the till takes it by itself, and no store switches it on. See refunds/exchange.js.
 * - `refundOrder`: the lowest is refunded first. Cash comes last, so that buying with a voucher and a coin, then
 *   returning, never turns the voucher into cash.
 */
const TABLE = {
  cash: { standard: true, givesChange: true, refundOrder: 30 },
  card: { standard: true, usesTerminal: true, needsNetwork: true, refundOrder: 20 },
  voucher: { standard: true, losesExcess: true, needsReference: true, paysOnce: true, refundOrder: 10 },
  mealVoucher: { losesExcess: true, paysOnce: true, refundOrder: 5 },
  cheque: { needsReference: true, refundOrder: 22 },
  transfer: { needsReference: true, refundOrder: 24 },
  // These three draw on a balance: see rules/balances.
  giftCard: { refundOrder: 3 },
  storeCredit: { refundOrder: 2 },
  account: { refundOrder: 1 },
  exchange: { isInternal: true },
};

export const TENDERS = Object.freeze(Object.keys(TABLE));
export const STANDARD_TENDERS = Object.freeze(TENDERS.filter((method) => TABLE[method].standard));

/** What a store's `tenders` setting may list. Every store takes cash. */
export const SWITCHABLE_TENDERS = Object.freeze(
  TENDERS.filter((method) => method !== 'cash' && !TABLE[method].isInternal),
);

/** The tenders that a store takes, in the table's order. */
export const tendersOf = ({ tenders }) => [
  'cash',
  ...SWITCHABLE_TENDERS.filter((method) => (tenders ?? STANDARD_TENDERS).includes(method)),
];

export const paysOnce = (method) => Boolean(TABLE[method]?.paysOnce);

/** A tender's row. Throws a Refusal for one that only a newer version knows. */
export const tenderOf = (method) => {
  if (TENDERS.includes(method)) return TABLE[method];
  throw new Refusal('tender_unknown', `This version knows no tender "${method}"`, { method });
};

/** `methods` once each and in the table's order, with those that it doesn't know at the end. */
export const inTenderOrder = (methods) => [
  ...new Set([...TENDERS.filter((method) => methods.includes(method)), ...methods]),
];

/**
 * Adds up `[method, amount]` pairs into `{ method: spell(sum) }`: the standard tenders, and any other among the
 * pairs. One that the table doesn't know is added up under its own name, so that no money drops out of a report.
 */
export const sumByTender = (pairs, spell) =>
  Object.fromEntries(
    inTenderOrder([...STANDARD_TENDERS, ...pairs.map(([method]) => method)]).map((method) => [
      method,
      spell(sum(pairs.filter((pair) => pair[0] === method).map(([, amount]) => amount))),
    ]),
  );
