import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import ServerNotice from '../../components/ServerNotice';
import { listLocalLog, mergeLogs } from '../../data/activity/localLog.js';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useServerPages } from '../../hooks/useServerPages';
import { detailsOf, useEntryWords } from './useEntryWords';

const PAGE_ROWS = 50;
const REFRESH_MS = 15_000;

const EntryRow = ({ entry, selected, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
  const summary = words
    .facts(detailsOf(entry))
    .map(({ label, value }) => t('activity.fact', { label, value }))
    .join(' · ');

  return (
    <ListRow
      testID="log-entry"
      title={words.what(entry)}
      subtitle={`${words.who(entry)} · ${format.dateTime(entry.at)}`}
      selected={selected}
      onPress={() => onOpen({ id: entry.id, entry })}
    >
      {summary ? (
        <Text numberOfLines={3} className="text-sm text-ink">
          {summary}
        </Text>
      ) : null}
    </ListRow>
  );
};

const EntryList = ({ filter, openId, onOpen, onClear }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_ROWS);
  const remote = useServerPages('/audit', 'entries', filter, REFRESH_MS);
  const local = useLocalQuery(
    ['log', filter, limit],
    (data) => listLocalLog(data, { ...filter, limit }),
    ['audit'],
    {
      placeholderData: keepPreviousData,
    },
  );
  const entries = useMemo(
    () => mergeLogs(local.data ?? [], remote.rows, remote.online && remote.hasMore),
    [local.data, remote.rows, remote.online, remote.hasMore],
  );

  const handleEnd = () => {
    remote.loadMore();
    if (local.data?.length === limit) setLimit(limit + PAGE_ROWS);
  };

  const renderEntry = useCallback(
    ({ item }) => <EntryRow entry={item} selected={item.id === openId} onOpen={onOpen} />,
    [openId, onOpen],
  );

  // The device answers at once, and a list that starts empty is laid out twice.
  if (local.isPending) return null;
  return (
    <LongList
      data={entries}
      loading={remote.loading}
      renderItem={renderEntry}
      onEndReached={handleEnd}
      ListHeaderComponent={<ServerNotice source={remote} offlineMessage={t('activity.offline')} />}
      empty={<EmptyState icon="history" actionLabel={t('activity.clear')} onAction={onClear} />}
    />
  );
};

export default EntryList;
