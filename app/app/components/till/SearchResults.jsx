import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { searchProducts } from '../../data/catalog/index.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import LongList from '../LongList';
import StatusBadge from '../StatusBadge';
import { usePriceText } from './usePriceText';

const SearchResults = ({ query, onPick, onClear }) => {
  const { t } = useTranslation();
  const priceText = usePriceText();
  const { data: products, isPending } = useLocalQuery(
    ['tillSearch', query],
    (data) => searchProducts(data, query),
    ['catalog'],
    { placeholderData: keepPreviousData },
  );

  const renderProduct = ({ item }) => (
    <ListRow
      title={item.name}
      subtitle={item.sku}
      value={priceText(item.price, item.unit)}
      trailing={item.active ? null : <StatusBadge label={t('till.search.inactive')} />}
      onPress={() => onPick(item)}
    />
  );

  return (
    <LongList
      testID="search-results"
      data={products}
      loading={isPending}
      renderItem={renderProduct}
      empty={
        <EmptyState
          icon="search-off"
          title={t('till.search.none')}
          message={t('till.search.hint')}
          actionLabel={t('till.search.clear')}
          onAction={onClear}
        />
      }
    />
  );
};

export default SearchResults;
