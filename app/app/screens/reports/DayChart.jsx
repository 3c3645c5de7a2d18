import { useTranslation } from 'react-i18next';
import { DAY_MS, sum } from '../../../../rules/index.js';
import BarChart from '../../components/BarChart';
import { addDays } from '../../data/history/periods.js';

const MOST_BARS = 62;
const FEWEST_BARS = 7;
const LABELS = 4;

/** Takings over a period. In a long one, a bar holds several days. The rows beneath it give each figure. */
const DayChart = ({ rows, from, to, spell }) => {
  const { t } = useTranslation();
  const placeOf = (day) => (Date.parse(day) - Date.parse(from)) / DAY_MS;
  const length = placeOf(to) + 1;
  // Whole weeks, so that every bar has the same share of Saturdays.
  const step = length > MOST_BARS ? 7 * Math.ceil(length / 7 / MOST_BARS) : 1;
  const bars = Array.from({ length: Math.max(FEWEST_BARS, Math.ceil(length / step)) }, (_, place) => ({
    label: place * step < length ? spell(addDays(from, place * step)) : '',
    value: sum(rows.filter(({ day }) => Math.floor(placeOf(day) / step) === place).map(({ total }) => total)),
  }));
  return (
    <BarChart
      tall
      bars={bars}
      labelEvery={Math.ceil(bars.length / LABELS)}
      spoken={t('reports.titles.days')}
    />
  );
};

export default DayChart;
