import { formatDay, formatMoney } from '../../../../rules/index.js';

// Documents are between French businesses, and so in French whatever the language of the till.

export const REASONS = { discount: 'Remise', rounding: 'Arrondi' };

const DEMO_MARK = 'Démonstration : ce document est sans valeur.';

export const day = (date) => formatDay(date, 'fr');

export const kindOf = ({ kind }) => (kind === 'invoice' ? 'Facture' : 'Avoir');

export const titleOf = (document) => `${kindOf(document)} ${document.number}`;

export const termsOf = ({ kind, receiptDate, receiptNumber, onAccount, currency }) => {
  if (onAccount) {
    const amount = formatMoney(onAccount.amount, currency, 'fr');
    return `Reste à payer : ${amount}, à l’échéance du ${day(onAccount.dueDate)} (ticket ${receiptNumber}).`;
  }
  return kind === 'invoice'
    ? `Facture acquittée en caisse le ${day(receiptDate)} (ticket ${receiptNumber}).`
    : `Remboursement sur les moyens de paiement d’origine (ticket ${receiptNumber} du ${day(receiptDate)}).`;
};

/** `[code, text]` pairs, by the subject codes of UNTDID 4451. The French rules ask for the last three. */
export const notesOf = ({ demo, cashRounding, currency, footer, taxes, vatExemption }) =>
  [
    ['AAI', demo && DEMO_MARK],
    [
      'SUR',
      Number(cashRounding) !== 0 &&
        `Arrondi des espèces, hors TVA et hors total : ${formatMoney(cashRounding, currency, 'fr')}.`,
    ],
    ['REG', vatExemption && taxes.some(({ rate }) => rate === '0') && `Articles à 0 % : ${vatExemption}`],
    ['ABL', footer],
    ['AAB', 'Pas d’escompte pour paiement anticipé.'],
    ['PMD', 'Pénalités de retard : trois fois le taux d’intérêt légal.'],
    ['PMT', 'Indemnité forfaitaire pour frais de recouvrement en cas de retard : 40 €.'],
  ].filter(([, text]) => text);
