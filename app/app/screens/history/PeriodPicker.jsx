import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import Chips from '../../components/Chips';
import DateField from '../../components/DateField';
import { useLargeText } from '../../hooks/useLayout';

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

export default PeriodPicker;
