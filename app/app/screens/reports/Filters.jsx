import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ChoiceField from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import { PERIODS } from './periods.js';

const FIELD = 'min-w-36 flex-1';

/** A report's title, with its period and its stores. Changing a date makes the period one's own. */
const Filters = ({ table, choice, days, scopes, scope, onChange }) => {
  const { t } = useTranslation();
  const change = (fields) => onChange({ ...choice, ...fields });
  const labelOf = ({ store, params }) => store?.name ?? t('reports.allStores', params);

  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} className="text-xl font-bold text-ink">
        {t(`reports.titles.${table.id}`)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {days && (
          <ChoiceField
            className={FIELD}
            label={t('history.period')}
            options={PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
            value={choice.period}
            onChange={(period) => change({ period, range: days })}
          />
        )}
        {scopes.length > 1 && (
          <ChoiceField
            className={FIELD}
            label={t('reports.columns.store')}
            options={scopes.map((each) => ({ value: each.id, label: labelOf(each) }))}
            value={scope.id}
            onChange={(scopeId) => change({ scopeId })}
          />
        )}
      </View>
      {days && (
        <View className="flex-row flex-wrap gap-2">
          {['from', 'to'].map((end) => (
            <DateField
              key={end}
              className={FIELD}
              label={t(`history.${end}`)}
              value={days[end]}
              onChange={(day) => change({ period: 'range', range: { ...days, [end]: day } })}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default Filters;
