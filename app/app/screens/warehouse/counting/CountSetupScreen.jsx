import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import CountForm from './CountForm';
import StoreCounts from './StoreCounts';
import { WorkStatus } from '../status';
import { startCount } from '../../../data/warehouse/counting.js';
import { COUNT_TOPICS, listCounts } from '../../../data/warehouse/counts.js';
import { useAction } from '../../../hooks/useAction';
import { useData, useIsManager } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

const NEW_PLAN = { kind: 'cycle', scanMode: true, locations: [], products: [] };

const CountSetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const isManager = useIsManager();
  const [plan, setPlan] = useState(NEW_PLAN);
  const counts = useLocalQuery(['counts'], listCounts, COUNT_TOPICS);
  const draft = counts.data?.find(({ status }) => status === 'draft');

  const handleOpen = ({ id, status }) =>
    navigation.navigate(status === 'draft' ? 'CountEntry' : 'CountReview', { countId: id });

  const start = useAction(async () => {
    const ids = (list) => plan[list].map(({ id }) => id);
    const { kind, scanMode } = plan;
    const count = await startCount(data, {
      kind,
      scanMode,
      locationIds: ids('locations'),
      productIds: ids('products'),
    });
    setPlan(NEW_PLAN);
    handleOpen(count);
  });

  const header = (
    <>
      {draft ? (
        <Notice tone="warn" className="m-4" message={t('warehouse.counting.inProgress')} />
      ) : (
        <CountForm plan={plan} onChange={setPlan} />
      )}
      {isManager && <StoreCounts />}
      <Section title={t('warehouse.counting.earlier')} className="px-4 pt-4" />
    </>
  );
  const footer = draft ? (
    <ActionButton large label={t('warehouse.counting.resume')} onPress={() => handleOpen(draft)} />
  ) : (
    <ActionButton large label={t('warehouse.counting.start')} busy={start.busy} onPress={start.run} />
  );

  return (
    <Screen title={t('warehouse.counting.title')} footer={footer}>
      <LongList
        data={counts.data}
        loading={counts.isPending}
        ListHeaderComponent={header}
        empty={<Text className="p-4 text-base text-muted">{t('warehouse.counting.noEarlier')}</Text>}
        renderItem={({ item }) => (
          <ListRow
            title={t(`warehouse.counting.kinds.${item.kind}`)}
            subtitle={format.dateTime(item.submittedAt ?? item.startedAt)}
            trailing={<WorkStatus status={item.refused ? 'error' : item.status} />}
            onPress={() => handleOpen(item)}
          />
        )}
      />
    </Screen>
  );
};

export default CountSetupScreen;
