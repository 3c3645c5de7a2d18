import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '../../components/BarChart';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useData';

const USUAL_HOURS = [9, 18];
const LABEL_EVERY = 3;

/** Takings by hour of the store's day. */
const HourChart = ({ hours, currency, tall = false }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const firstHour = useSession(({ store }) => Number.parseInt(store?.dayStart ?? '0', 10));

  const places = [...USUAL_HOURS, ...hours.map(({ hour }) => hour)].map(
    (hour) => (hour - firstHour + 24) % 24,
  );
  const start = Math.min(...places);
  const bars = Array.from({ length: Math.max(...places) - start + 1 }, (_, place) => {
    const hour = (firstHour + start + place) % 24;
    return {
      label: t('history.hour', { hour }),
      value: hours.find((row) => row.hour === hour)?.takings ?? 0,
    };
  });
  const spoken = hours.map(
    ({ hour, takings }) => `${t('history.hour', { hour })} ${format.money(takings, currency)}`,
  );

  return (
    <BarChart
      bars={bars}
      labelEvery={LABEL_EVERY}
      tall={tall}
      spoken={`${t('history.byHour')}. ${spoken.join(', ')}`}
    />
  );
};

export default memo(HourChart);
