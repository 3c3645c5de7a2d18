import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { listLocalLog, mergeLogs } from '../../data/activity/localLog.js';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useServerPages } from '../../hooks/useServerPages';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import LongList from '../LongList';
import EntryDetail from './EntryDetail';
import ServerNotice from './ServerNotice';
import { useEntryWords } from './useEntryWords';

const PAGE_ROWS = 100;

const EntryList = ({ filter, onClear }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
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

  const renderEntry = ({ item }) => {
    const summary = words
      .facts(item.details)
      .map(({ label, value }) => t('activity.fact', { label, value }))
      .join(' · ');
    return (
      <ListRow
        testID="log-entry"
        title={words.what(item)}
        subtitle={`${words.who(item)} · ${format.dateTime(item.at)}`}
        onPress={() => setOpened(item)}
      >
        {summary ? (
          <Text numberOfLines={3} className="text-sm text-ink">
            {summary}
          </Text>
        ) : null}
      </ListRow>
    );
  };

  return (
    <>
      <LongList
        data={entries}
        loading={local.isPending || remote.loading}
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
