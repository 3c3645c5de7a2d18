import { receiptCode } from '../barcodes/index.js';
import { Decimal, isZero, sum, toAmount } from '../decimal.js';
import { saleIdOf } from '../ledger.js';
import { amountSaved } from '../money/index.js';
import { adjustmentsOf, isDeposit, isPriceLabel, isTurnover } from '../saleLine.js';
import { block, makeDocument } from './document.js';
import {
  formatDateTime,
  formatDay,
  formatLineQty,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQty,
} from './format.js';
import { storeHeader, taxTable } from './parts.js';
import { adjustmentName, lineName, receiptWords } from './words.js';

const negative = (amount) => new Decimal(amount ?? 0).neg();

const penOf = (currency, language) => {
  const row = (label, amount, style) => block.row(label, formatMoney(amount, currency, language), style);
  return {
    currency,
    language,
    words: receiptWords(language),
    row,
    rowUnlessZero: (label, amount, style) => !isZero(amount) && row(label, amount, style),
  };
};

const grossOf = (line, currency) => toAmount(new Decimal(line.qty).times(line.unitPrice), currency);

const saleLine = (line, { currency, language, words, row, rowUnlessZero }) => {
  const detail = [
    `${formatLineQty(line, language, 'x')} x ${formatPrice(line.unitPrice, currency, language)}`,
    isPriceLabel(line) && !isZero(line.stockQty) && formatQty(line.stockQty, language, line.unit),
    isTurnover(line) && `${words.vat} ${formatPercent(line.taxRate ?? 0, language)}`,
  ];
  return [
    row(lineName(line, language), grossOf(line, currency)),
    block.text(detail.filter(Boolean).join(', '), { detail: true }),
    adjustmentsOf(line).map((each) =>
      rowUnlessZero(adjustmentName(each, language), negative(each.amount), { detail: true }),
    ),
  ];
};

const tenderLabel = ({ method, terminalRef, reference, payoutId }, words) =>
  [payoutId ? words.empties : (words[method] ?? method), terminalRef ?? reference].filter(Boolean).join(' ');

const paymentRows = ({ payments, cashRounding, change }, { language, words, row, rowUnlessZero }) => [
  rowUnlessZero(words.cashRounding, cashRounding),
  payments
    .filter(({ status }) => status === 'approved')
    .map((payment) => [
      row(tenderLabel(payment, words), payment.amount),
      payment.dueDate && block.row(words.dueDate, formatDay(payment.dueDate, language), { detail: true }),
      payment.left && row(words.left, payment.left, { detail: true }),
    ]),
  rowUnlessZero(words.change, change, { bold: true }),
];

const refundLabel = (refund, words) => words[`${refund.method}Refund`] ?? tenderLabel(refund, words);

const exchangeRows = ({ returnNumber, total, refunds }, { words, row }) => [
  block.rule(),
  row(`${words.return} ${returnNumber}`, negative(total)),
  refunds.map((refund) =>
    row(`${words.handedBack} ${refundLabel(refund, words)}`, refund.amount, { bold: true }),
  ),
];

const settlementBody = (settlement, pen) => [
  block.rule(),
  pen.row(pen.words.settlement, settlement.total, { bold: true }),
  paymentRows(settlement, pen),
];

const saleBody = (sale, store, pen) => {
  const { currency, words, row, rowUnlessZero } = pen;
  const exclusive = (sale.taxMode ?? store.taxMode) === 'exclusive';
  const tax = sum(sale.taxes.map((rate) => rate.tax));
  const goods = new Decimal(sale.total).minus(exclusive ? tax : 0);
  // The total is rounded once, so the rounded figures above it can be a cent or so away.
  const shown = sum(
    sale.lines.map((line) =>
      new Decimal(grossOf(line, currency)).minus(toAmount(line.lineDiscount ?? 0, currency)),
    ),
  ).minus(toAmount(sale.cartDiscount ?? 0, currency));
  return [
    sale.lines.map((line) => saleLine(line, pen)),
    block.rule(),
    rowUnlessZero(words.cartDiscount, negative(sale.cartDiscount)),
    rowUnlessZero(words.rounding, goods.minus(shown)),
    exclusive && [row(words.netTotal, goods), row(words.vat, tax)],
    row(words.total, sale.total, { bold: true, large: true }),
    rowUnlessZero(words.saved, amountSaved(sale.lines)),
    rowUnlessZero(words.deposits, sum(sale.lines.filter(isDeposit).map((line) => grossOf(line, currency)))),
    paymentRows(sale, pen),
    sale.exchange && exchangeRows(sale.exchange, pen),
  ];
};

const refundBody = (entry, { language, words, row, rowUnlessZero }) => [
  entry.saleNumber && block.row(words.original, entry.saleNumber),
  (entry.cancelReason ?? entry.reason) && block.text(`${words.reason} ${entry.cancelReason ?? entry.reason}`),
  block.rule(),
  entry.lines.map((line) =>
    row(
      `${formatQty(line.qty, language, line.unit)} x ${lineName(line, language)}`,
      negative(line.lineTotal),
    ),
  ),
  block.rule(),
  row(words.refund, entry.total, { bold: true, large: true }),
  rowUnlessZero(words.cashRounding, entry.cashRounding),
  entry.refunds.map((refund) => row(refundLabel(refund, words), refund.amount)),
];

/** The receipt of a sale, or the slip of a cancellation or a return. Its QR code finds the sale again. */
export const receiptDocument = ({ kind, record, store, language, duplicate }) => {
  const pen = penOf(record.currency ?? store.currency, language);
  const title = [pen.words[kind], record.number].filter(Boolean).join(' ');
  const isSale = kind === 'sale';
  const taxes = isSale
    ? record.taxes
    : record.taxes.map(({ rate, net, tax }) => ({ rate, net: negative(net), tax: negative(tax) }));
  return makeDocument(title, language, [
    storeHeader(store, language, { duplicate }),
    block.text(title, { bold: true }),
    block.text(formatDateTime(store, record.createdAt, language)),
    record.cashierName && block.text(`${pen.words.cashier} ${record.cashierName}`),
    record.customerName && block.text(`${pen.words.customer} ${record.customerName}`),
    kind === 'settlement'
      ? settlementBody(record, pen)
      : [
          isSale ? [block.rule(), saleBody(record, store, pen)] : refundBody(record, pen),
          block.rule(),
          taxTable(taxes, pen.currency, language),
        ],
    block.qr(receiptCode(saleIdOf(kind, record))),
    (store.receiptFooter ?? '')
      .split('\n')
      .filter(Boolean)
      .map((line) => block.text(line, { center: true })),
  ]);
};

/** Shows at a glance whether the paper width, the code page and QR codes are right for a printer. */
export const testPageDocument = (store, language) => {
  const words = receiptWords(language);
  return makeDocument(words.testPage, language, [
    storeHeader(store, language),
    block.text(words.testPage, { bold: true, center: true }),
    block.text(words.testSample),
    block.text('àâçéèêëîïôùûü ÀÇÉ €'),
    block.text(words.testEdge),
    block.row('|<', '>|'),
    block.qr(words.testPage),
  ]);
};
