// A day at the till in small: the same calls into rules/, whichever engine runs them.
import { gzip } from '../../app/app/data/api/gzip.js';
import * as rules from '../../rules/index.js';
import { createDice } from '../../simulation/dice.js';
import { makeLines, makePromotions, NOW, STORE } from './carts.js';

const SCANS = [
  '3017620422003',
  '04965802',
  `]d2010301762042200317270228${'10LOT-é'}${rules.GS}3103001250`,
  '(01)03017620422003(15)270200(37)12',
  'https://id.example.com/01/03017620422003/10/A%2F1?17=270101',
  'no barcode',
];

const outcomeOf = (work) => {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof rules.Refusal)) throw error;
    return [error.code, error.message];
  }
};

const trade = (seed) => {
  const dice = createDice(seed);
  const store = {
    ...STORE,
    taxMode: dice.pick(rules.TAX_MODES),
    currency: dice.pick(['EUR', 'XOF', 'TND']),
    cashRounding: undefined,
  };
  const priced = rules.priceCart({
    store,
    startedAt: NOW,
    lines: makeLines(dice, dice.between(1, 30), 20),
    promotions: makePromotions(dice, 12, 20),
    discount: { kind: 'percent', value: String(dice.between(0, 30)) },
  });
  const payments = [{ id: 'cash', method: 'cash', amount: priced.total, status: 'approved' }];
  const { currency, taxMode } = store;
  const fields = { id: `sale-${seed}`, createdAt: NOW, currency, taxMode, ...priced, payments };
  const sale = rules.sealRecord('sale', fields, rules.CHAIN_START);
  const language = dice.pick(rules.LANGUAGES);
  return {
    sale,
    settlement: rules.settle({ total: sale.total, currency, payments: [], cashStep: '5' }),
    cancellation: rules.priceCancellation({ store, sale, linked: [] }),
    receipt: rules.documentText(rules.receiptDocument({ kind: 'sale', record: sale, store, language })),
    shape: outcomeOf(() => rules.checkShape(rules.PAYLOADS.sale, sale, 'payload')),
  };
};

export default async () => {
  const trades = Array.from({ length: 25 }, (_, index) => trade(index + 1));
  const key = await rules.stretch('mot de passe é', { salt: 'salt', rounds: 20 });
  const largest = [{ qty: '9999999999.999', unitPrice: '9999999999.999999', taxRate: '5.5' }];
  return {
    trades,
    largest: rules.priceSale({ ...STORE, lines: largest }),
    refused: outcomeOf(() => rules.priceSale({ ...STORE, lines: [{ qty: '1,5' }] })),
    typed: ['1,5', ' 0.250 ', '1e3', ''].map((text) => rules.parseTyped(text)),
    scans: SCANS.map(rules.readBarcode),
    day: rules.businessDay({ ...STORE, dayStart: '23:00' }, '2026-03-01T00:30:00+02:00'),
    approval: rules.signApproval(key, { approverId: 'manager', at: NOW, subject: { total: '1.00' } }),
    upload: Array.from(new Uint8Array(await gzip(JSON.stringify(trades[0])))),
  };
};
