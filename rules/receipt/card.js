import { spellCardCode } from '../balances/codes.js';
import { block, makeDocument } from './document.js';
import { formatMoney } from './format.js';
import { storeHeader } from './parts.js';
import { receiptWords } from './words.js';

/** The paper that is a new gift card or store credit. No other document holds its code. */
export const cardDocument = ({ card: { kind, code, amount, currency }, store, language }) => {
  const words = receiptWords(language);
  return makeDocument(words[kind], language, [
    storeHeader(store, language),
    block.row(words[kind], formatMoney(amount, currency, language), { bold: true, large: true }),
    block.qr(code),
    block.text(spellCardCode(code), { center: true, bold: true }),
    block.text(words.keepCard, { center: true }),
  ]);
};
