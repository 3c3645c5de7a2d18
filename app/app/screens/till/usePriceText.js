import { useTranslation } from 'react-i18next';
import { isMeasured, UNITS } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';

/** Spells a unit price, per kilo, litre or metre for measured goods. */
export const usePriceText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (price, unit) =>
    isMeasured(unit)
      ? t('goods.perUnit', { price: format.price(price), unit: UNITS[unit].symbol })
      : format.price(price);
};
