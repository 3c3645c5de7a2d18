import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { stockKey } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import { startPick } from '../../../data/warehouse/picking.js';
import { getPickOrder, PICK_TOPICS } from '../../../data/warehouse/pickOrders.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import DocumentGone from '../DocumentGone';
import { pickNote } from '../paper/documents';
import { usePaper } from '../paper/usePaper';
import { NotAccepted, WorkStatus } from '../status';
import PickLineRow from './PickLineRow';
import PickRun from './PickRun';
import { usePickSubtitle } from './usePickSubtitle';

const PickSummary = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const subtitle = usePickSubtitle();
  const note = usePaper(pickNote);
  const pickRest = useAction(() => startPick(data, { orderId: order.id }));

  const header = (
    <View className="gap-3 p-4">
      <View testID="pick-status" className="flex-row items-center justify-between gap-3">
        <Text className="text-row font-bold text-ink">{t('warehouse.picking.status')}</Text>
        <WorkStatus status={order.refused ? 'error' : order.status} />
      </View>
      {order.refused && <NotAccepted />}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          className="grow"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
        {!order.refused && (
          <ActionButton
            variant="secondary"
            className="grow"
            label={t('paper.printNote')}
            busy={note.busy}
            onPress={() => note.run(order)}
          />
        )}
        {order.pickable && (
          <ActionButton
            variant="secondary"
            className="grow"
            label={t('warehouse.picking.pickRest')}
            busy={pickRest.busy}
            onPress={pickRest.run}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen title={order.reference} subtitle={subtitle(order)}>
      <LongList
        data={order.lines}
        keyExtractor={stockKey}
        ListHeaderComponent={header}
        renderItem={({ item }) => <PickLineRow line={item} refused={order.refused} />}
      />
    </Screen>
  );
};

const PickingRunScreen = ({ route }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { data: order, isPending } = useLocalQuery(
    ['pickOrder', orderId],
    (data) => getPickOrder(data, orderId),
    PICK_TOPICS,
  );

  if (!order) return <DocumentGone title={t('warehouse.picking.title')} loading={isPending} />;
  return ['open', 'in_progress'].includes(order.status) ? (
    <PickRun order={order} />
  ) : (
    <PickSummary order={order} />
  );
};

export default PickingRunScreen;
