import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PICK_ORDER_STATUSES, PICK_ORDER_TYPES } from '../../../../../rules/index.js';
import ChoiceField from '../../../components/ChoiceField';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import CodeScanner from '../CodeScanner';
import { StartedBy, WorkStatus } from '../status';
import { usePickSubtitle } from './usePickSubtitle';
import { findPickOrder, listPickOrders, PICK_TOPICS } from '../../../data/warehouse/pickOrders.js';
import { useData } from '../../../hooks/useData';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

const UNFILTERED = { type: null, status: null };

const PickingListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const subtitle = usePickSubtitle();
  const [camera, setCamera] = useState(false);
  const [filter, setFilter] = useState(UNFILTERED);
  const orders = useLocalQuery(['pickOrders', filter], () => listPickOrders(data, filter), PICK_TOPICS);

  const handleOpen = ({ id }) => {
    setCamera(false);
    navigation.navigate('PickingRun', { orderId: id });
  };

  const choice = (field, values, prefix) => (
    <ChoiceField
      className="grow basis-36"
      label={t(`warehouse.picking.${field}`)}
      options={[
        { value: null, label: t(`warehouse.picking.any.${field}`) },
        ...values.map((value) => ({ value, label: t(`${prefix}.${value}`) })),
      ]}
      value={filter[field]}
      onChange={(value) => setFilter({ ...filter, [field]: value })}
    />
  );
  const header = (
    <View className="flex-row flex-wrap gap-2 border-b border-line px-4 pb-3">
      {choice('type', PICK_ORDER_TYPES, 'warehouse.picking.types')}
      {choice('status', PICK_ORDER_STATUSES, 'warehouse.status')}
    </View>
  );
  const empty =
    filter.type || filter.status ? (
      <EmptyState
        message={t('warehouse.picking.noMatch')}
        actionLabel={t('warehouse.picking.showAll')}
        onAction={() => setFilter(UNFILTERED)}
      />
    ) : (
      <EmptyState
        message={t('warehouse.picking.empty')}
        actionLabel={t('warehouse.refresh')}
        onAction={data.sync.wake}
      />
    );

  return (
    <Screen title={t('warehouse.picking.title')}>
      <CodeScanner
        label={t('warehouse.picking.orderField')}
        camera={camera}
        onCamera={setCamera}
        onCode={async (text) => handleOpen(await findPickOrder(data, text))}
      />
      <LongList
        data={orders.data}
        loading={orders.isPending}
        ListHeaderComponent={header}
        empty={empty}
        renderItem={({ item }) => (
          <ListRow
            title={item.reference}
            subtitle={`${subtitle(item)} · ${t('warehouse.lines', { count: item.lineCount })}`}
            trailing={<WorkStatus status={item.refused ? 'error' : item.status} />}
            onPress={() => handleOpen(item)}
          >
            <StartedBy userIds={item.startedBy} />
          </ListRow>
        )}
      />
    </Screen>
  );
};

export default PickingListScreen;
