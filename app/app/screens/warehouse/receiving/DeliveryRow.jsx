import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import ListRow from '../../../components/ListRow';
import StartedBy from '../StartedBy';
import WorkStatus from '../WorkStatus';

const DeliveryRow = ({ delivery, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    delivery.noteRef,
    t('warehouse.lines', { count: delivery.lineCount }),
    delivery.expectedOn && format.date(delivery.expectedOn),
  ];
  return (
    <ListRow
      title={delivery.supplierName || delivery.noteRef}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={<WorkStatus status={delivery.refused ? 'error' : delivery.status} />}
      onPress={onPress}
    >
      <StartedBy userIds={delivery.startedBy} />
    </ListRow>
  );
};

export default DeliveryRow;
