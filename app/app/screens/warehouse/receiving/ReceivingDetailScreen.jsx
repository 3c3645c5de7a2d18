import { useTranslation } from 'react-i18next';
import DeliveryDraft from './DeliveryDraft';
import DeliverySummary from './DeliverySummary';
import DocumentGone from '../DocumentGone';
import { DELIVERY_TOPICS, getDelivery } from '../../../data/warehouse/deliveries.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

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
