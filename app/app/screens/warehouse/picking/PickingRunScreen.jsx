import { useTranslation } from 'react-i18next';
import DocumentGone from '../DocumentGone';
import PickRun from './PickRun';
import PickSummary from './PickSummary';
import { getPickOrder, PICK_TOPICS } from '../../../data/warehouse/pickOrders.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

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
