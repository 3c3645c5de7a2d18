import {
  block,
  formatDateTime,
  formatMoney,
  inTenderOrder,
  LEDGER_KINDS,
  makeDocument,
  storeHeader,
  taxTable,
} from '../../../../rules/index.js';

/**
 * The X report of an open till session, or the Z report of a closed one, as a printable document.
 * A `blind` one leaves out the expected cash.
 */
export const tillReport = (report, { store, tillCode, language, t, duplicate, blind }) => {
  const closed = Boolean(report.seal);
  const title = t(closed ? 'cashUp.zReport' : 'cashUp.xReport', { number: report.number });
  const money = (amount) => formatMoney(amount, report.currency, language);
  const row = (key, amount, style) => block.row(t(key), money(amount), style);
  const time = (key, instant) => block.row(t(key), formatDateTime(store, instant, language));

  return makeDocument(title, language, [
    storeHeader(store, language, { duplicate }),
    block.text(title, { center: true, bold: true, large: true }),
    block.row(t('till.title'), report.tillCode ?? tillCode),
    time('cashUp.opened', report.openedAt),
    time(closed ? 'cashUp.closed' : 'cashUp.readAt', report.createdAt),
    report.cashierName && block.row(t('cashUp.by'), report.cashierName),
    block.rule(),
    LEDGER_KINDS.filter((kind) => report.kinds[kind]).map((kind) =>
      block.row(
        t(`cashUp.kinds.${kind}`, { number: report.kinds[kind].count }),
        money(report.kinds[kind].total),
      ),
    ),
    row('cashUp.takings', report.total, { bold: true }),
    row('cashUp.cashRounding', report.cashRounding),
    block.rule(),
    inTenderOrder(Object.keys(report.tenders)).map((method) =>
      row(`history.tenders.${method}`, report.tenders[method]),
    ),
    report.mealVouchers &&
      block.row(
        t('tenders.mealVouchersHeld', { number: report.mealVouchers.count }),
        money(report.mealVouchers.faceValue),
      ),
    report.taxes.length > 0 && [block.rule(), taxTable(report.taxes, report.currency, language)],
    block.rule(),
    row('cashUp.float', report.float),
    row('cashUp.cashTaken', report.tenders.cash),
    row('cashUp.moves.in', report.cashIn),
    row('cashUp.moves.out', report.cashOut),
    !blind && row('cashUp.expected', report.expectedCash, { bold: true }),
    closed && [
      row('cashUp.counted', report.countedCash),
      row('cashUp.difference', report.difference, { bold: true }),
    ],
    report.note && block.text(report.note),
    block.rule(),
    row('cashUp.grandTotal', report.grandTotal),
    closed && block.row(t('cashUp.seal'), report.seal.hash.slice(0, 16)),
  ]);
};
