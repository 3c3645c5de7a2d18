import {
  minorPlaces,
  SCALE_VALUES,
  SWITCHABLE_TENDERS,
  TAX_MODES,
  tendersOf,
} from '../../../../../rules/index.js';
import { optionsOf, percentage } from '../kit/options.js';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** What a store needs before its first sale. */
export const firstStoreFields = (t) => [
  { name: 'name', required: true },
  { name: 'address' },
  {
    name: 'currency',
    required: true,
    rule: (rule) => rule.uppercase().pattern(/^[A-Z]{3}$/),
    input: { ...VERBATIM, autoCapitalize: 'characters' },
  },
  { name: 'taxMode', kind: 'choice', options: optionsOf(t, 'stores.taxModes', TAX_MODES) },
  { name: 'timeZone', required: true, input: VERBATIM },
];

const takes =
  (method) =>
  ({ tenders }) =>
    tenders.includes(method);

/** Every setting of `store`, whose locations have these `codes`. */
export const storeFields = (t, store, codes) => {
  const money = { kind: 'decimal', places: minorPlaces(store.currency) };
  const location = {
    kind: 'choice',
    options: codes.map((code) => ({ value: code, label: code })),
    shown: () => codes.length > 1,
  };
  const cardModes = ['none', 'standalone', ...(store.cardMode === 'linked' ? ['linked'] : [])];
  return [
    ...firstStoreFields(t).map((field) =>
      field.name === 'taxMode' ? { ...field, hint: t('stores.figuresStay') } : field,
    ),
    { name: 'dayStart', required: true, rule: (rule) => rule.pattern(/^([01]\d|2[0-3]):[0-5]\d$/) },

    { name: 'taxId', section: 'receipts', input: VERBATIM },
    {
      name: 'siret',
      rule: (rule) => rule.replace(/\s/g, '').pattern(/^\d{14}$/),
      input: { inputMode: 'numeric' },
    },
    { name: 'vatExemption' },
    { name: 'receiptFooter' },

    {
      name: 'tenders',
      kind: 'choices',
      section: 'payments',
      from: (tenders) => tendersOf({ tenders }).filter((method) => SWITCHABLE_TENDERS.includes(method)),
      options: optionsOf(t, 'history.tenders', SWITCHABLE_TENDERS),
    },
    {
      name: 'cardMode',
      kind: 'choice',
      options: optionsOf(t, 'stores.cardModes', cardModes),
      shown: takes('card'),
    },
    { name: 'mealVoucherCap', ...money, shown: takes('mealVoucher') },
    {
      name: 'mealVoucherGoods',
      kind: 'choice',
      from: (goods) => goods ?? 'ready',
      options: optionsOf(t, 'stores.voucherGoods', ['ready', 'food']),
      shown: takes('mealVoucher'),
    },
    {
      name: 'offlineCardLimit',
      ...money,
      shown: (values) => ['giftCard', 'storeCredit'].some((method) => takes(method)(values)),
    },
    { name: 'cashRounding', ...money },
    { name: 'cashCeiling', ...money },

    { name: 'discountLimit', ...percentage, required: true, section: 'prices' },
    { name: 'promotionCap', ...percentage },
    { name: 'depositTaxRate', ...percentage },

    {
      name: 'scaleRules',
      kind: 'rows',
      section: 'stock',
      blank: { value: 'grams' },
      fields: [
        { name: 'prefix', required: true, input: { inputMode: 'numeric' } },
        { name: 'value', kind: 'choice', options: optionsOf(t, 'stores.scaleValues', SCALE_VALUES) },
        // A rule leaves out what it doesn't set.
        ...['valueDigits', 'itemDigits'].map((name) => ({
          name,
          kind: 'whole',
          rule: (rule) => rule.default(() => undefined),
        })),
      ],
    },
    { name: 'salesLocation', ...location },
    { name: 'receivingLocation', ...location },
  ];
};
