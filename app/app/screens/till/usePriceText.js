import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** Spells a unit price, per kilo for weighed goods. */
export const usePriceText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (price, unit) =>
    unit === 'kg' ? t('till.perKg', { price: format.price(price) }) : format.price(price);
};
