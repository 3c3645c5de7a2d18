import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { listQuickKeys } from '../../data/catalog/index.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import { usePriceText } from './usePriceText';

const QuickKeys = ({ onPick }) => {
  const { t } = useTranslation();
  const priceText = usePriceText();
  const { data: products } = useLocalQuery(['quickKeys'], listQuickKeys, ['catalog']);

  return (
    <ScrollView
      className="flex-1 bg-ground"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-3 py-1"
    >
      {products?.length === 0 && <EmptyState icon="apps" message={t('till.noQuickKeys')} />}
      <View role="group" aria-label={t('till.quickKeys')} className="flex-row flex-wrap">
        {products?.map((product) => (
          <View key={product.id} className="w-1/2 p-1 md:w-1/3 xl:w-1/4">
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
                  {priceText(product.price, product.unit)}
                </Text>
              </View>
            </Pressable>
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

export default memo(QuickKeys);
