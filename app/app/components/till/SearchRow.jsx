import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import { usePriceText } from './usePriceText';

const SearchRow = ({ product, onPick }) => {
  const { t } = useTranslation();
  const priceText = usePriceText();
  return (
    <ListRow
      title={product.name}
      subtitle={product.sku}
      value={priceText(product.price, product.unit)}
      trailing={product.active ? null : <StatusBadge label={t('till.search.inactive')} />}
      onPress={() => onPick(product)}
    />
  );
};

export default memo(SearchRow);
