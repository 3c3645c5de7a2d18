import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listLocalLog, mergeLogs } from '../../data/activity/localLog.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useServerPages } from '../../hooks/useServerPages';
import EmptyState from '../../components/EmptyState';
import LongList from '../../components/LongList';
import EntryDetail from './EntryDetail';
import EntryRow from './EntryRow';
import ServerNotice from '../../components/ServerNotice';

const PAGE_ROWS = 50;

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
