import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Decimal } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useData';

const USUAL_HOURS = [9, 18];
const LABEL_EVERY = 3;

/** Takings by hour of the store's day. An hour that gave back more than it took is red. */
const HourChart = ({ hours, tall = false }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const firstHour = useSession(({ store }) => Number.parseInt(store?.dayStart ?? '0', 10));

  const places = [...USUAL_HOURS, ...hours.map(({ hour }) => hour)].map(
    (hour) => (hour - firstHour + 24) % 24,
  );
  const start = Math.min(...places);
  const bars = Array.from({ length: Math.max(...places) - start + 1 }, (_, place) => {
    const hour = (firstHour + start + place) % 24;
    return { hour, takings: new Decimal(hours.find((row) => row.hour === hour)?.takings ?? 0) };
  });
  const tallest = bars.reduce(
    (most, { takings }) => (takings.abs().gt(most) ? takings.abs() : most),
    new Decimal(0),
  );
  const heightOf = (takings) =>
    takings.eq(0) ? 0 : `${Math.max(4, takings.abs().times(100).div(tallest).round().toNumber())}%`;
  const spoken = hours.map(({ hour, takings }) => `${t('history.hour', { hour })} ${format.money(takings)}`);

  return (
    <View role="img" accessible aria-label={`${t('history.byHour')}. ${spoken.join(', ')}`}>
      <View className={`flex-row items-end border-b border-edge ${tall ? 'h-40' : 'h-10'}`}>
        {bars.map(({ hour, takings }) => (
          <View key={hour} className="h-full flex-1 justify-end px-px">
            <View style={{ height: heightOf(takings) }} className={takings.lt(0) ? 'bg-bad' : 'bg-brand'} />
          </View>
        ))}
      </View>
      <View className="flex-row overflow-hidden">
        {bars
          .filter((_, place) => place % LABEL_EVERY === 0)
          .map(({ hour }, label) => {
            const span = Math.min(LABEL_EVERY, bars.length - label * LABEL_EVERY);
            return (
              <View key={hour} style={{ flex: span }}>
                <Text numberOfLines={1} className="text-xs tabular-nums text-muted">
                  {span > 1 ? t('history.hour', { hour }) : ''}
                </Text>
              </View>
            );
          })}
      </View>
    </View>
  );
};

export default memo(HourChart);
