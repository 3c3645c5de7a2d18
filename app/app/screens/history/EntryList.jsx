import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LongList from '../../components/LongList';
import EntryRow from './EntryRow';
import { NO_NARROWING } from './useHistoryFilter';

const EntryList = ({ choices, listed, heading, selectedId, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter } = choices;
  const { entries, isOneDay, loadMore } = listed;
  const list = useRef(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const handleShowAll = () => {
    choices.setText('');
    choices.setNarrowing(NO_NARROWING);
  };

  const empty =
    filter.search || choices.narrowedBy > 0 ? (
      <EmptyState
        icon="search-off"
        title={t('history.noMatch.title')}
        message={t('history.noMatch.message')}
        actionLabel={t('history.noMatch.action')}
        onAction={handleShowAll}
      />
    ) : (
      <EmptyState
        icon="receipt-long"
        message={t('history.empty')}
        actionLabel={t('history.newSale')}
        onAction={() => navigation.navigate('Till', undefined, { pop: true })}
      />
    );

  const renderEntry = useCallback(
    ({ item }) => (
      <EntryRow entry={item} showDate={!isOneDay} selected={item.saleId === selectedId} onPress={onOpen} />
    ),
    [isOneDay, selectedId, onOpen],
  );

  return (
    <LongList
      ref={list}
      data={entries}
      empty={empty}
      ListHeaderComponent={heading}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      renderItem={renderEntry}
    />
  );
};

export default EntryList;
