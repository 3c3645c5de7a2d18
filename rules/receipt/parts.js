import { Decimal } from '../decimal.js';
import { block } from './document.js';
import { formatAmount, formatPercent } from './format.js';
import { receiptWords } from './words.js';

/** The head of every slip: who the shop is, and whether this paper is a demo or a duplicate. */
export const storeHeader = (store, language, { duplicate } = {}) => {
  const words = receiptWords(language);
  const details = [
    ...(store.address ?? '').split('\n'),
    store.siret && `SIRET ${store.siret}`,
    store.taxId && `${words.taxId} ${store.taxId}`,
  ];
  const marks = [store.demo && words.demo, duplicate && words.duplicate];
  return [
    block.text(store.name, { center: true, bold: true, large: true }),
    ...details.filter(Boolean).map((line) => block.text(line, { center: true })),
    ...marks.filter(Boolean).map((mark) => block.text(mark, { center: true, bold: true })),
    block.rule(),
  ];
};

export const taxTable = (taxes, currency, language) => {
  const words = receiptWords(language);
  if (taxes.length === 0) return [];
  return [
    block.columns([words.rate, words.net, words.vat, words.gross], { bold: true }),
    ...taxes.map(({ rate, net, tax }) =>
      block.columns([
        formatPercent(rate, language),
        ...[net, tax, new Decimal(net).plus(tax)].map((amount) => formatAmount(amount, currency, language)),
      ]),
    ),
  ];
};
