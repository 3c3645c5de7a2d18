import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import StatusBadge from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';
import { STANDING_TONES, SYNC_BADGES } from './standings';
import { NO_NARROWING } from './useHistoryFilter';

const EntryRow = memo(({ entry, showDate, selected, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { kind, standing, syncState, firstName, lineCount } = entry;

  const when = showDate ? format.dateTime(entry.createdAt) : format.time(entry.createdAt);
  const tenders = entry.tenders.map((method) => t(`history.tenders.${method}`)).join(' + ');
  const goods = lineCount > 1 ? t('history.andMore', { name: firstName, count: lineCount - 1 }) : firstName;
  const badge =
    kind === 'sale'
      ? { tone: STANDING_TONES[standing], label: t(`history.standings.${standing}`) }
      : { tone: 'neutral', label: t(`history.kinds.${kind}`) };

  return (
    <ListRow
      testID="history-entry"
      title={entry.number ?? t('history.unnumbered')}
      subtitle={[when, nameOf(entry.cashierId, entry.cashierName), tenders].filter(Boolean).join(' · ')}
      value={format.money(entry.total)}
      trailing={<StatusBadge {...badge} />}
      selected={selected}
      onPress={() => onPress(entry.saleId)}
    >
      <Text numberOfLines={1} className="text-sm text-muted">
        {kind !== 'sale' && entry.saleNumber ? t('history.ofSale', { number: entry.saleNumber }) : goods}
      </Text>
      {syncState !== 'synced' && (
        <View className="pt-0.5">
          <StatusBadge {...SYNC_BADGES[syncState]} label={t(`history.sync.${syncState}`)} />
        </View>
      )}
    </ListRow>
  );
});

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
