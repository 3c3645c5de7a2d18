import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { searchProducts } from '../../data/catalog/index.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import EmptyState from '../../components/EmptyState';
import FoundProduct from '../../components/FoundProduct';
import GrowingList from '../../components/GrowingList';
import { usePriceText } from './usePriceText';

const SearchResults = ({ query, onPick, onClear }) => {
  const { t } = useTranslation();
  const priceText = usePriceText();
  const { data: products } = useLocalQuery(
    ['tillSearch', query],
    (data) => searchProducts(data, query),
    ['catalog'],
    { placeholderData: keepPreviousData },
  );

  // Keyed by place: giving a row new text costs less than making a row.
  const renderProduct = (product, place) => (
    <FoundProduct
      key={place}
      found={product}
      price={priceText(product.price, product.unit)}
      onPick={onPick}
    />
  );

  return (
    <GrowingList
      testID="search-results"
      data={products ?? []}
      lowestRow={64}
      renderItem={renderProduct}
      empty={
        products && (
          <EmptyState
            icon="search-off"
            title={t('till.search.none')}
            message={t('till.search.hint')}
            actionLabel={t('till.search.clear')}
            onAction={onClear}
          />
        )
      }
    />
  );
};

export default SearchResults;
