// The inputs of a promotion's products and categories. An empty choice is null.
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Chips from '../../components/Chips';
import FoundProduct from '../../components/FoundProduct';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { getProducts, searchProducts } from '../../data/catalog/index.js';
import { listAllCategories } from '../../data/promotions/promotions.js';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { holdsText } from './fields';

const MOST_FOUND = 6;
const MOST_CHIPS = 16;

const KEPT = { placeholderData: keepPreviousData };

const orNull = (list) => (list.length > 0 ? list : null);

export const ProductsInput = ({ value, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const ids = value ?? [];
  const { data: chosen } = useLocalQuery(
    ['promoted', ids],
    (data) => getProducts(data, ids),
    ['catalog'],
    KEPT,
  );
  const { data: found } = useLocalQuery(
    ['toPromote', query],
    (data) => searchProducts(data, query),
    [],
    KEPT,
  );
  const offered = query.trim()
    ? (found ?? []).filter(({ id }) => !ids.includes(id)).slice(0, MOST_FOUND)
    : [];

  const handlePick = ({ id }) => {
    onChange([...ids, id]);
    setQuery('');
  };

  return (
    <View>
      {ids.map((id) => {
        const { name = id, price } = chosen?.get(id) ?? {};
        return (
          <View key={id} className="flex-row items-center gap-2 border-b border-line">
            <Text className="flex-1 text-base text-ink">{name}</Text>
            {price && <Text className="text-base tabular-nums text-muted">{format.price(price)}</Text>}
            <IconButton
              icon="close"
              tone="muted"
              label={t('promotions.drop', { name })}
              onPress={() => onChange(orNull(ids.filter((other) => other !== id)))}
            />
          </View>
        );
      })}
      <View className="pt-2">
        <TextField
          label={t('promotions.findProduct')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      </View>
      {offered.map((product) => (
        <FoundProduct
          key={product.id}
          found={product}
          price={format.price(product.price)}
          onPick={handlePick}
        />
      ))}
      {query.trim() !== '' && offered.length === 0 && (
        <Text className="py-2 text-sm text-muted">{t('promotions.nothingFound')}</Text>
      )}
    </View>
  );
};

export const CategoriesInput = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { data: all = [] } = useLocalQuery(['allCategories'], listAllCategories, ['catalog']);
  const chosen = value ?? [];
  const found = all.filter((name) => holdsText(name, query)).slice(0, MOST_CHIPS);
  const names = [...new Set([...found, ...chosen])];

  return (
    <View className="gap-2">
      {all.length > MOST_CHIPS && (
        <TextField label={t('promotions.findCategory')} value={query} onChangeText={setQuery} />
      )}
      {names.length === 0 && <Text className="text-sm text-muted">{t('promotions.nothingFound')}</Text>}
      <Chips
        multiple
        label={label}
        options={names.map((name) => ({ value: name, label: name }))}
        value={chosen}
        onChange={(next) => onChange(orNull(next))}
      />
    </View>
  );
};
