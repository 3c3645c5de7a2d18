import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { searchProducts } from '../../data/catalog/index.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import EmptyState from '../../components/EmptyState';
import FoundProduct from '../../components/FoundProduct';
import LongList from '../../components/LongList';

const ItemResults = ({ text, onChoose }) => {
  const { t } = useTranslation();
  // An item that is no longer sold can still be on a shelf.
  const found = useLocalQuery(
    ['itemResults', text],
    (data) => searchProducts(data, text, { includeInactive: true }),
    ['catalog'],
    { placeholderData: keepPreviousData },
  );
  const noMatch = (
    <EmptyState icon="search" title={t('warehouse.noMatch')} message={t('warehouse.noMatchHint')} />
  );

  return (
    <LongList
      data={found.data}
      loading={found.isPending}
      empty={text.trim() && !found.isPlaceholderData ? noMatch : null}
      renderItem={({ item }) => <FoundProduct found={item} onPick={onChoose} />}
    />
  );
};

export default ItemResults;
