import { Decimal, sum, toAmount, toPlain } from '../decimal.js';
import { ENTRY_KINDS, LEDGER_KINDS, ledgerFigures } from '../ledger.js';
import { sumByTender } from '../tenders.js';
import { mealVouchersHeld } from './tenderLimits.js';

/**
 * The figures of an X or a Z report, from a till session's ledger `entries` (`{ kind, record }`) and cash `moves`.
 * Cancellations and returns are negative throughout. The tenders add up to `total + cashRounding`.
 * Settlements show what was paid in, and are no part of `total`.
 */
export const tillFigures = ({ currency, entries, moves }) => {
  const add = (rows, pick) => toAmount(sum(rows.map(pick)), currency);
  const booked = entries.map(({ kind, record }) => ({ kind, ...ledgerFigures(kind, record) }));
  const ofKind = (rows, wanted) => rows.filter(({ kind }) => kind === wanted);

  const taxRows = booked.flatMap(({ taxes }) => taxes);
  const rates = [...new Set(taxRows.map(({ rate }) => toPlain(rate)))].sort((a, b) => new Decimal(a).cmp(b));
  const tenders = sumByTender(
    booked.flatMap((row) => Object.entries(row.tenders)),
    (total) => toAmount(total, currency),
  );
  const mealVouchers = mealVouchersHeld(entries, currency);
  const [float, cashIn, cashOut] = ['float', 'in', 'out'].map((kind) =>
    add(ofKind(moves, kind), ({ amount }) => amount),
  );

  return {
    kinds: Object.fromEntries(
      LEDGER_KINDS.flatMap((kind) => {
        const rows = ofKind(booked, kind);
        if (rows.length === 0 && !ENTRY_KINDS[kind].standard) return [];
        const paidIn = ({ tenders: { account } }) => new Decimal(account ?? 0).neg();
        const figure = ENTRY_KINDS[kind].settlesAccount ? paidIn : ({ total }) => total;
        return [[kind, { count: rows.length, total: add(rows, figure) }]];
      }),
    ),
    total: add(booked, ({ total }) => total),
    cashRounding: add(booked, ({ cashRounding }) => cashRounding),
    tenders,
    ...(mealVouchers && { mealVouchers }),
    taxes: rates.map((rate) => {
      const rows = taxRows.filter((row) => toPlain(row.rate) === rate);
      return { rate, net: add(rows, ({ net }) => net), tax: add(rows, ({ tax }) => tax) };
    }),
    float,
    cashIn,
    cashOut,
    expectedCash: toAmount(sum([float, cashIn, tenders.cash]).minus(cashOut), currency),
  };
};
