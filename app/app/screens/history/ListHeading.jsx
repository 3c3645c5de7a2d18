import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Notice from '../../components/Notice';
import { MERGED_DAYS, mergeOtherTills, refreshSale } from '../../data/history/merge.js';
import { useData, useSync } from '../../hooks/useData';
import { useLargeText, useSideways } from '../../hooks/useLayout';
import { useNameOf } from '../../hooks/useNameOf';
import HourChart from './HourChart';
import PeriodPicker from './PeriodPicker';
import Takings from './Takings';
import { NO_NARROWING } from './useHistoryFilter';

const REFRESH_MS = 10_000;
const WHOLE_NUMBER = /^\w+-\d{6,}$/;

/** Keeps the filter's days up to date with the other tills. `alone` says that the list may lack their sales. */
const useOtherTills = ({ from, to, search }) => {
  const data = useData();
  const online = useSync((sync) => sync.online);
  const focused = useIsFocused();
  const number = WHOLE_NUMBER.test(search) ? search.toUpperCase() : null;
  const { isError, refetch } = useQuery({
    queryKey: ['otherTills', data.storeId(), from, to, number],
    queryFn: async ({ signal }) => {
      // A receipt may be older than the days that are fetched unasked.
      if (number) await refreshSale(data, { number });
      await mergeOtherTills(data, { from, to }, signal);
      return true;
    },
    enabled: online && focused,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return { alone: !online || isError, retry: online ? refetch : undefined };
};

/** What the list covers and what it adds up to. It scrolls away with the list. */
const ListHeading = ({ choices, summary, isAdding, withChart }) => {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const largeText = useLargeText();
  const sideways = useSideways();
  // The first sales must show without a scroll, above all when one is being looked for.
  const hasRoom = !largeText && !sideways && !choices.filter.search;
  const { alone, retry } = useOtherTills(choices.filter);
  const { cashierId, status, tender } = choices.narrowing;
  const narrowedTo = [
    cashierId && nameOf(cashierId),
    status && t(`history.statuses.${status}`),
    tender && t(`history.tenders.${tender}`),
  ].filter(Boolean);

  return (
    <View className="gap-2">
      <PeriodPicker choices={choices} />
      {narrowedTo.length > 0 && (
        <Notice
          className="mx-4"
          message={narrowedTo.join(' · ')}
          actionLabel={t('history.clearFilters')}
          onAction={() => choices.setNarrowing(NO_NARROWING)}
        />
      )}
      {alone && (
        <Notice
          className="mx-4"
          tone="warn"
          title={t('history.alone.title')}
          message={hasRoom && t('history.alone.message')}
          actionLabel={t('common.retry')}
          onAction={retry}
        />
      )}
      {!alone && choices.period === 'all' && (
        <Text className="px-4 text-sm text-muted">{t('history.mergedDays', { days: MERGED_DAYS })}</Text>
      )}
      {summary.hours.length > 0 && (
        <View className="gap-2 border-y border-line bg-ground px-4 py-2">
          <Takings summary={summary} isAdding={isAdding} />
          {withChart && hasRoom && <HourChart hours={summary.hours} />}
        </View>
      )}
    </View>
  );
};

export default memo(ListHeading);
