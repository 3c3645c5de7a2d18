import { Refusal } from '../../../rules/index.js';

/** The journal's accounts as `[number, label]`, by the name that `--journal-accounts` takes. The numbers are the French chart's. */
const ACCOUNTS = {
  goods: ['707000', 'Ventes de marchandises'],
  service: ['706000', 'Prestations de services'],
  vat: ['445710', 'TVA collectée'],
  deposit: ['419600', 'Consignes'],
  cash: ['530000', 'Caisse'],
  card: ['511500', 'Cartes bancaires'],
  voucher: ['511800', 'Bons d’achat'],
  mealVoucher: ['511700', 'Titres-restaurant'],
  cheque: ['511200', 'Chèques à encaisser'],
  transfer: ['511600', 'Virements à recevoir'],
  giftCard: ['419100', 'Cartes cadeaux'],
  storeCredit: ['419700', 'Avoirs'],
  account: ['411000', 'Clients'],
  cashMoves: ['580000', 'Virements internes'],
  short: ['658000', 'Écarts en moins'],
  over: ['758000', 'Écarts en plus'],
  suspense: ['471000', 'Compte d’attente'],
};

const SETTING = /^(?<name>[a-zA-Z]+)(?::(?<rate>\d{1,3}(?:\.\d{0,3}[1-9])?))?=(?<number>\d{3}[\dA-Z]{0,14})$/;

/**
 * Reads a setting such as `cash=531000,vat:5.5=445712`, and gives `accountOf(name, rate)`, which answers
 * `{ number, label }`. What has no account of its own, such as a newer tender, waits in the suspense account.
 */
export const readAccounts = (setting = '') => {
  const numbers = new Map();
  for (const part of setting.split(/[\s,]+/).filter(Boolean)) {
    const { name, rate, number } = SETTING.exec(part)?.groups ?? {};
    if (!Object.hasOwn(ACCOUNTS, name)) {
      throw new Refusal(
        'invalid',
        `--journal-accounts cannot read "${part}". Write NAME=NUMBER or NAME:RATE=NUMBER, with one of: ${Object.keys(ACCOUNTS).join(', ')}.`,
      );
    }
    numbers.set(rate ? `${name}:${rate}` : name, number);
  }
  return (given, rate) => {
    const name = Object.hasOwn(ACCOUNTS, given) ? given : 'suspense';
    const [usual, label] = ACCOUNTS[name];
    return { number: numbers.get(`${name}:${rate}`) ?? numbers.get(name) ?? usual, label };
  };
};
