import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { stockKey } from '../../../../../rules/index.js';
import { startPick } from '../../../data/warehouse/picking.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import ActionButton from '../../../components/ActionButton';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import NotAccepted from '../NotAccepted';
import PickLineRow from './PickLineRow';
import { usePickSubtitle } from './usePickSubtitle';
import WorkStatus from '../WorkStatus';

const PickSummary = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const subtitle = usePickSubtitle();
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

export default PickSummary;
