import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import Icon from '../../components/Icon';
import { asksPrice } from '../../data/till/lines.js';
import { usePriceText } from './usePriceText';

const ItemKey = ({ product, onPick }) => {
  const { t } = useTranslation();
  const priceText = usePriceText();

  return (
    <View className="w-1/2 p-1 md:w-1/3 xl:w-1/4">
      <Pressable
        role="button"
        onPress={() => onPick(product)}
        className="min-h-20 grow justify-between gap-1 rounded border border-line bg-surface p-3 active:bg-brand-soft md:min-h-24"
      >
        <Text numberOfLines={3} className="text-base font-bold leading-5 text-ink">
          {product.name}
        </Text>
        <View className="flex-row items-center justify-end gap-1">
          {product.unit === 'kg' && <Icon name="scale" size={16} tone="muted" />}
          <Text className="shrink text-sm font-semibold tabular-nums text-brand">
            {asksPrice(product) ? t('goods.openPrice') : priceText(product.price, product.unit)}
          </Text>
        </View>
      </Pressable>
    </View>
  );
};

export default ItemKey;
