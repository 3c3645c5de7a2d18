import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ListRow from './ListRow';

/** One result of `searchProducts`. */
const FoundProduct = ({ found: { isNear, ...product }, price, onPick }) => {
  const { t } = useTranslation();
  return (
    <ListRow title={product.name} subtitle={product.sku} value={price} onPress={() => onPick(product)}>
      {isNear && <Text className="text-sm font-semibold text-warn">{t('scan.nearMatch')}</Text>}
    </ListRow>
  );
};

export default memo(FoundProduct);
