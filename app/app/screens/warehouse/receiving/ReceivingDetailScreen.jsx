import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasDiscrepancy, hasExpired } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import LongList from '../../../components/LongList';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { DELIVERY_TOPICS, getDelivery } from '../../../data/warehouse/deliveries.js';
import { useSession } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import DocumentGone from '../DocumentGone';
import { discrepancyReport } from '../paper/documents';
import { usePaper } from '../paper/usePaper';
import { NotAccepted } from '../status';
import DeliveryDraft from './DeliveryDraft';
import DeliveryLineRow from './DeliveryLineRow';
import DeliveryPhoto from './DeliveryPhoto';

const DeliverySummary = ({ delivery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [shown, setShown] = useState(null);
  const store = useSession((session) => session.store);
  const report = usePaper(discrepancyReport);
  const count = delivery.lines.filter(hasDiscrepancy).length;
  const isProblem = (line) => hasDiscrepancy(line) || hasExpired(store, line.lots, delivery.validatedAt);
  const lines = [...delivery.lines.filter(isProblem), ...delivery.lines.filter((line) => !isProblem(line))];

  // Done sits above the lines: in the footer, the second tap of a double tap on Validate would land on it.
  const header = (
    <View className="gap-3 p-4">
      {count > 0 && (
        <Notice
          tone="warn"
          title={t('warehouse.receiving.problems', { count })}
          actionLabel={t('paper.printReport')}
          onAction={() => report.run(delivery)}
        />
      )}
      {delivery.refused ? (
        <NotAccepted />
      ) : (
        <Notice
          tone="ok"
          title={t('warehouse.receiving.validated')}
          message={t(`warehouse.receiving.${delivery.unsent ? 'validatedHere' : 'validatedAt'}`, {
            at: format.dateTime(delivery.validatedAt),
          })}
        />
      )}
      <ActionButton variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
    </View>
  );

  return (
    <Screen title={delivery.noteRef} subtitle={delivery.supplierName}>
      <LongList
        data={lines}
        keyExtractor={({ productId }) => productId}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <DeliveryLineRow
            line={item}
            validatedAt={delivery.validatedAt}
            onPress={item.photoId ? () => setShown(item) : undefined}
          />
        )}
      />
      {shown && (
        <Dialog title={shown.name ?? t('warehouse.unknownItem')} onClose={() => setShown(null)}>
          <DeliveryPhoto photo={{ id: shown.photoId }} />
        </Dialog>
      )}
    </Screen>
  );
};

const ReceivingDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { deliveryId } = route.params;
  const { data: delivery, isPending } = useLocalQuery(
    ['delivery', deliveryId],
    (data) => getDelivery(data, deliveryId),
    DELIVERY_TOPICS,
  );

  if (!delivery) return <DocumentGone title={t('warehouse.receiving.title')} loading={isPending} />;
  return delivery.status === 'validated' ? (
    <DeliverySummary delivery={delivery} />
  ) : (
    <DeliveryDraft delivery={delivery} />
  );
};

export default ReceivingDetailScreen;
