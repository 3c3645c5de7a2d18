import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../components/Chips';
import ChoiceField from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useWide } from '../../hooks/useLayout';
import SaleDetail from '../history/SaleDetail';
import EntryDetail from './EntryDetail';
import EntryList from './EntryList';
import FlagList from './FlagList';
import { ActionFilter, UserFilter } from './LogFilters';

const FIELD = 'grow basis-36';

const ActivityLogScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const wide = useWide();
  const [tab, setTab] = useState('log');
  const [filter, setFilter] = useState({});
  const [unseen, setUnseen] = useState(true);
  // The row that was tapped, with the `entry` or the `saleId` that it shows.
  const [opened, setOpened] = useState(null);
  const field = (key) => ({
    value: filter[key],
    onChange: (value) => setFilter({ ...filter, [key]: value }),
  });
  const handleClear = Object.values(filter).some(Boolean) ? () => setFilter({}) : undefined;
  const handleClose = () => setOpened(null);

  const handleTab = (next) => {
    setTab(next);
    setOpened(null);
  };
  const handleOpenFlag = (shown) =>
    shown.saleId && !wide ? navigation.navigate('SaleDetail', { saleId: shown.saleId }) : setOpened(shown);

  const filters = (
    <View className="gap-2 border-b border-line px-4 py-3">
      <Chips
        label={t('home.modules.ActivityLog')}
        options={['log', 'flags'].map((value) => ({ value, label: t(`activity.tabs.${value}`) }))}
        value={tab}
        onChange={handleTab}
      />
      <View className="flex-row flex-wrap gap-2">
        {tab === 'log' ? (
          <>
            <UserFilter className={FIELD} {...field('user')} />
            <ActionFilter className={FIELD} {...field('action')} />
          </>
        ) : (
          <ChoiceField
            label={t('activity.shown')}
            className={FIELD}
            options={[
              { value: true, label: t('activity.onlyUnseen') },
              { value: false, label: t('activity.allFlags') },
            ]}
            value={unseen}
            onChange={setUnseen}
          />
        )}
        <View className="grow basis-56 flex-row gap-2">
          <DateField label={t('activity.date')} className="flex-1" {...field('date')} />
          <IconButton
            icon="filter-alt-off"
            label={t('activity.clear')}
            disabled={!handleClear}
            onPress={handleClear}
          />
        </View>
      </View>
    </View>
  );
  const list = { openId: wide ? opened?.id : undefined, onClear: handleClear };

  return (
    <Screen title={t('home.modules.ActivityLog')} wide={wide}>
      <View className="flex-1 flex-row">
        <View className={wide ? 'w-[44%] min-w-[360px] border-r border-line' : 'flex-1'}>
          {filters}
          {tab === 'log' ? (
            <EntryList key={JSON.stringify(filter)} filter={filter} onOpen={setOpened} {...list} />
          ) : (
            <FlagList date={filter.date} unseen={unseen} onOpen={handleOpenFlag} {...list} />
          )}
        </View>
        {wide && (
          <View className={`flex-1 ${opened ? '' : 'bg-ground'}`}>
            {!opened && <EmptyState icon="touch-app" title={t('activity.chooseRow')} />}
            {opened?.entry && <EntryDetail inPane entry={opened.entry} />}
            {opened?.saleId && (
              <SaleDetail key={opened.saleId} saleId={opened.saleId} onClose={handleClose} />
            )}
          </View>
        )}
      </View>
      {!wide && opened?.entry && <EntryDetail entry={opened.entry} onClose={handleClose} />}
    </Screen>
  );
};

export default ActivityLogScreen;
