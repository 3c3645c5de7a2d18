import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScanCatalog } from '../../../../testing/scanCatalog.js';
import { searchProducts } from './index.js';

const names = [
  'Coca-Cola 33cl',
  'Coca-Cola 50cl',
  'Orangina 33 cl',
  'Éclair 33 g',
  'KitKat',
  'Żubrówka Biała',
  'Çikolatalı gofret',
  'Stylo bleu',
  'Stylos feutres',
  'Nutella',
  'Chocolat noir',
  'M&M’s',
];
const data = await openScanCatalog({
  products: [
    ...names.map((name, index) => ({
      id: `p${index}`,
      name,
      barcodes: name === 'Nutella' ? ['3017620422003'] : [],
    })),
    { id: 'retired', name: 'Nutella biscuits', barcodes: ['8000500422003'], active: false },
  ],
});

const finds = async (expected, options) => {
  for (const [text, wanted] of Object.entries(expected)) {
    const found = await searchProducts(data, text, options);
    assert.deepEqual(
      found.map(({ name, isNear }) => (isNear ? `near ${name}` : name)),
      wanted,
      text,
    );
  }
};

test('spaces may fall anywhere between words', () =>
  finds({
    '33 cl': ['Orangina 33 cl', 'Coca-Cola 33cl'],
    '33cl': ['Coca-Cola 33cl', 'Orangina 33 cl'],
    cocacola: ['Coca-Cola 33cl', 'Coca-Cola 50cl'],
    'cocacola 50 cl': ['Coca-Cola 50cl'],
    'kit kat': ['KitKat'],
    colacoca: [],
  }));

test('letters that no French keyboard has are found by their plain form, and by their own', () =>
  finds({ biala: ['Żubrówka Biała'], BIAŁA: ['Żubrówka Biała'], cikolatali: ['Çikolatalı gofret'] }));

test('a plural or a slip finds near matches, which are marked and come last', () =>
  finds({
    stylos: ['Stylos feutres', 'near Stylo bleu'],
    'stylos bleus': ['near Stylo bleu'],
    nutela: ['near Nutella'],
    nutlela: ['near Nutella'],
    'chocolta nior': ['near Chocolat noir'],
    nutella: ['Nutella'],
    caviar: [],
  }));

test('a number is never guessed at', () => finds({ 'coca 34cl': [], 3017620422004: [] }));

test('a barcode is found by its last four digits or more', async () => {
  await finds({ 422003: ['Nutella'], 2003: ['Nutella'], 522003: [], '003': [] });
  await finds({ 422003: ['Nutella biscuits', 'Nutella'] }, { includeInactive: true });
});
