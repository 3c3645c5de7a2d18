import { LIMITS, minorPlaces, parseTyped, QUANTITY_PLACES, UNITS } from '../../../../../rules/index.js';
import { optionsOf, percentage } from '../kit';
import BarcodesInput from './BarcodesInput';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const OLDEST_AGE = 99;

const toNetContent = (text, { error }) => {
  const [, figure, unit] = /^([\d.,]+) *(g|kg|ml|cl|l)$/i.exec(text) ?? [];
  const qty = figure && parseTyped(figure);
  return qty ? { qty, unit: unit.toLowerCase() } : error('any.invalid');
};

const isGoods = ({ kind }) => kind !== 'service';

export const productFields = (t, { currency, taxMode }, { severalStores }) => {
  const places = minorPlaces(currency);
  const options = (name, values) => optionsOf(t, `products.${name}`, values);
  return [
    { name: 'name', required: true },
    {
      name: 'price',
      kind: 'decimal',
      required: true,
      places: taxMode === 'exclusive' ? LIMITS.decimalPlaces : places + 1,
      hint: t(`products.prices.${taxMode}`, { currency }),
    },
    { name: 'taxRate', ...percentage, required: true },
    { name: 'allStores', kind: 'switch', shown: () => severalStores },
    { name: 'sku', required: true, rule: (rule) => rule.max(LIMITS.idLength), input: VERBATIM },
    { name: 'barcodes', kind: 'lines', Input: BarcodesInput },
    { name: 'category' },

    { name: 'active', kind: 'switch', section: 'till' },
    { name: 'quickKey', kind: 'switch' },
    { name: 'openPrice', kind: 'switch' },
    { name: 'kind', kind: 'choice', options: options('kinds', [null, 'service']) },
    { name: 'unit', kind: 'choice', options: options('units', [null, ...Object.keys(UNITS)]) },
    {
      name: 'netContent',
      from: (content) => content && `${content.qty} ${content.unit}`,
      rule: (rule) => rule.custom(toNetContent),
      input: VERBATIM,
    },
    { name: 'deposit', kind: 'decimal', places },
    { name: 'ageLimit', kind: 'whole', rule: (rule) => rule.min(1).max(OLDEST_AGE) },
    { name: 'mealVoucher', kind: 'choice', options: options('mealVouchers', [null, 'ready', 'food']) },

    { name: 'cost', kind: 'decimal', places: LIMITS.decimalPlaces, section: 'buying' },
    { name: 'supplier' },
    { name: 'keepsStock', kind: 'switch', from: (keeps) => keeps !== false, shown: isGoods },
    {
      name: 'minStock',
      kind: 'decimal',
      places: QUANTITY_PLACES,
      shown: (values) => isGoods(values) && values.keepsStock,
    },
    {
      name: 'packs',
      kind: 'rows',
      fields: [
        { name: 'barcode', required: true, input: VERBATIM },
        { name: 'qty', kind: 'decimal', places: QUANTITY_PLACES, required: true },
      ],
    },
  ];
};
