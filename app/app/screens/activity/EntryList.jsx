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
import EntryDetail from './EntryDetail';
import { detailsOf, useEntryWords } from './useEntryWords';

const PAGE_ROWS = 50;

const EntryRow = ({ entry, onPress }) => {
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
      onPress={() => onPress(entry)}
    >
      {summary ? (
        <Text numberOfLines={3} className="text-sm text-ink">
          {summary}
        </Text>
      ) : null}
    </ListRow>
  );
};

const EntryList = ({ filter, onClear }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_ROWS);
  const [opened, setOpened] = useState(null);
  const remote = useServerPages('/audit', 'entries', filter);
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

  const renderEntry = useCallback(({ item }) => <EntryRow entry={item} onPress={setOpened} />, []);

  // The device answers at once, and a list that starts empty is laid out twice.
  if (local.isPending) return null;
  return (
    <>
      <LongList
        data={entries}
        loading={remote.loading}
        renderItem={renderEntry}
        onEndReached={handleEnd}
        ListHeaderComponent={<ServerNotice source={remote} offlineMessage={t('activity.offline')} />}
        empty={<EmptyState icon="history" actionLabel={t('activity.clear')} onAction={onClear} />}
      />
      {opened && <EntryDetail entry={opened} onClose={() => setOpened(null)} />}
    </>
  );
};

export default EntryList;
