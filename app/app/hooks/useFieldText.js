import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

const FRACTION = /^\d+\.\d+$/;

// Where the values of a field that is a choice have their words.
const CHOICES = {
  roles: 'staff.roles',
  tenders: 'history.tenders',
  taxMode: 'stores.taxModes',
  cardMode: 'stores.cardModes',
  mealVoucher: 'products.mealVouchers',
  mealVoucherGoods: 'stores.voucherGoods',
  kind: 'products.kinds',
  value: 'stores.scaleValues',
};

/** The label and the value of a stored field as text, in the words of the form that lie under `words`. */
export const useFieldText = (words) => {
  const { t } = useTranslation();
  const { typed } = useFormat();

  const textOf = (field, value) => {
    if (field === 'keepsStock' || typeof value === 'boolean')
      return t(value === false ? 'manage.no' : 'manage.yes');
    if (value == null || value.length === 0) return t('manage.none');
    if (Array.isArray(value)) return value.map((each) => textOf(field, each)).join(', ');
    if (typeof value === 'object')
      return Object.entries(value)
        .map((entry) => textOf(...entry))
        .join(' · ');
    const text = String(value);
    if (Object.hasOwn(CHOICES, field) && /^\w+$/.test(text)) return t([CHOICES[field], text].join('.'), text);
    return FRACTION.test(text) ? typed(text) : text;
  };

  return {
    textOf,
    labelOf: (field) =>
      t([[words, 'fields', field].join('.'), `manage.audited.${field}`], { defaultValue: field }),
  };
};
