import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EntryList from './EntryList';
import FlagList from './FlagList';
import Chips from '../../components/Chips';
import ChoiceField from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { compareText } from '../../data/catalog/index.js';
import { useSession } from '../../hooks/useData';

const byLabel = (a, b) => compareText(a.label, b.label);

const ActivityLogScreen = () => {
  const { t } = useTranslation();
  const staff = useSession((session) => session.staff);
  const [tab, setTab] = useState('log');
  const [filter, setFilter] = useState({});
  const setter = (key) => (value) => setFilter({ ...filter, [key]: value });
  const handleClear = Object.values(filter).some(Boolean) ? () => setFilter({}) : undefined;

  const users = staff.map(({ id, displayName }) => ({ value: id, label: displayName })).sort(byLabel);
  // An action is `<subject>.<verb>`, and its locale key has an underscore for the point.
  const actions = Object.entries(t('audit', { returnObjects: true }))
    .map(([key, label]) => ({ value: key.replace('_', '.'), label }))
    .sort(byLabel);

  return (
    <Screen title={t('home.modules.ActivityLog')}>
      <View className="gap-2 border-b border-line px-4 py-3">
        <Chips
          label={t('home.modules.ActivityLog')}
          options={['log', 'flags'].map((value) => ({ value, label: t(`activity.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <View className="flex-row flex-wrap gap-2">
          {tab === 'log' && (
            <>
              <ChoiceField
                label={t('activity.user')}
                className="grow basis-36"
                options={[{ label: t('activity.everyone') }, ...users]}
                value={filter.user}
                onChange={setter('user')}
              />
              <ChoiceField
                label={t('activity.action')}
                className="grow basis-36"
                options={[{ label: t('activity.everything') }, ...actions]}
                value={filter.action}
                onChange={setter('action')}
              />
            </>
          )}
          <View className="grow basis-56 flex-row gap-2">
            <DateField
              label={t('activity.date')}
              className="flex-1"
              value={filter.date}
              onChange={setter('date')}
            />
            <IconButton
              icon="filter-alt-off"
              label={t('activity.clear')}
              disabled={!handleClear}
              onPress={handleClear}
            />
          </View>
        </View>
      </View>
      {tab === 'log' ? (
        <EntryList key={JSON.stringify(filter)} filter={filter} onClear={handleClear} />
      ) : (
        <FlagList date={filter.date} onClear={handleClear} />
      )}
    </Screen>
  );
};

export default ActivityLogScreen;
