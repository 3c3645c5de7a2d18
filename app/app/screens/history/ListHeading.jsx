import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import Chips from '../../components/Chips';
import DateField from '../../components/DateField';
import Notice from '../../components/Notice';
import { MERGED_DAYS, mergeOtherTills, refreshSale } from '../../data/history/merge.js';
import { useData, useSync } from '../../hooks/useData';
import { useLargeText, useSideways } from '../../hooks/useLayout';
import { useNameOf } from '../../hooks/useNameOf';
import HourChart from './HourChart';
import Takings from './Takings';
import { NO_NARROWING } from './useHistoryFilter';

const REFRESH_MS = 10_000;
const WHOLE_NUMBER = /^\w+-\d{6,}$/;

const PERIODS = ['today', 'yesterday', 'range', 'all'];

const PeriodPicker = ({ choices: { day, period, range, setPeriod, setRange } }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  return (
    <View className="gap-2">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-4"
      >
        <Chips
          label={t('history.period')}
          options={PERIODS.map((value) => ({ value, label: t(`history.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </ScrollView>
      {period === 'range' && (
        <View className="flex-row flex-wrap gap-2 px-4">
          {['from', 'to'].map((end) => (
            <View key={end} className={`gap-1 ${largeText ? 'w-full' : 'min-w-36 flex-1'}`}>
              <Text className="text-sm font-semibold text-ink">{t(`history.${end}`)}</Text>
              <DateField
                label={t(`history.${end}`)}
                value={range[end]}
                max={day}
                onChange={(chosen) => setRange({ ...range, [end]: chosen })}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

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
