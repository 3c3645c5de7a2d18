import { useTranslation } from 'react-i18next';

export const usePickSubtitle = () => {
  const { t } = useTranslation();
  return ({ type, customerName, destinationCode }) =>
    [
      t(`warehouse.picking.types.${type}`),
      customerName,
      destinationCode && t('warehouse.picking.destination', { location: destinationCode }),
    ]
      .filter(Boolean)
      .join(' · ');
};
