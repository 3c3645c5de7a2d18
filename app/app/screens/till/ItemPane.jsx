import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, Text, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { listQuickKeys, MOST_KEYS } from '../../data/catalog/products.js';
import { listBestSellers, listCategories, listCategory } from '../../data/catalog/shelves.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import ItemKey from './ItemKey';

// Read again when the catalog changes and not at each sale, so that no key moves from under a thumb.
const readFirstTab = async (data) => {
  const quickKeys = await listQuickKeys(data);
  const hasQuickKeys = quickKeys.length > 0;
  return {
    hasQuickKeys,
    products: hasQuickKeys ? quickKeys : await listBestSellers(data),
    categories: await listCategories(data),
  };
};

const Tab = ({ label, isChosen, onPress }) => (
  <Pressable
    role="tab"
    aria-selected={isChosen}
    onPress={onPress}
    className={`min-h-12 min-w-12 max-w-64 justify-center border-b-4 px-3 active:bg-brand-soft ${isChosen ? 'border-brand' : 'border-ground'}`}
  >
    <Text numberOfLines={1} className={`text-sm font-bold ${isChosen ? 'text-brand-dark' : 'text-muted'}`}>
      {label}
    </Text>
  </Pressable>
);

/** Keys to tap: the store's quick keys, or its best sellers where it has none, and a tab for each category. */
const ItemPane = ({ onPick }) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  const { data: first } = useLocalQuery(['itemPane'], readFirstTab, ['catalog']);
  const category = first?.categories.includes(chosen) ? chosen : null;
  const { data: ofCategory } = useLocalQuery(
    ['category', category],
    (data) => category && listCategory(data, category),
    ['catalog'],
  );

  if (!first) return <View className="flex-1 bg-ground" />;
  const firstLabel = t(first.hasQuickKeys ? 'till.quickKeys' : 'goods.bestSellers');
  const products = category ? ofCategory : first.products;

  return (
    <View className="flex-1 bg-ground">
      {(first.categories.length > 0 || !first.hasQuickKeys) && (
        <ScrollView
          horizontal
          className="shrink-0 grow-0"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4"
        >
          <View role="tablist" aria-label={t('goods.tabs')} className="flex-row">
            {[null, ...first.categories].map((each) => (
              <Tab
                key={each ?? ''}
                label={each ?? firstLabel}
                isChosen={each === category}
                onPress={() => setChosen(each)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      <ScrollView
        key={category}
        className="flex-1"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-3 py-1"
      >
        {products?.length === 0 && <EmptyState icon="apps" message={t('goods.noProducts')} />}
        <View role="group" aria-label={category ?? firstLabel} className="flex-row flex-wrap">
          {products?.map((product) => (
            <ItemKey key={product.id} product={product} onPick={onPick} />
          ))}
        </View>
        {products?.length === MOST_KEYS && (
          <Text className="p-3 text-center text-sm text-muted">{t('goods.searchForMore')}</Text>
        )}
      </ScrollView>
    </View>
  );
};

export default memo(ItemPane);
