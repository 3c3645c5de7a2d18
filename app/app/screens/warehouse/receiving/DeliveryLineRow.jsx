import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { surplusOf } from '../../../../../rules/index.js';
import { useFormat } from '../../../hooks/useFormat';
import ListRow from '../../../components/ListRow';
import { WorkStatus } from '../status';

const DeliveryLineRow = ({ line, selected, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const qty = (value) => format.qty(value, line.unit);
  const surplus = surplusOf(line);
  const figures = line.checked
    ? t('warehouse.receiving.figures', {
        ordered: qty(line.orderedQty),
        accepted: qty(line.acceptedQty),
        rejected: qty(line.rejectedQty),
      })
    : t('warehouse.receiving.ordered', { qty: qty(line.orderedQty) });
  const notes = [
    surplus && t('warehouse.receiving.surplus', { qty: qty(surplus) }),
    line.reason && t(`warehouse.receiving.reasons.${line.reason}`),
    line.photoId && t('warehouse.receiving.withPhoto'),
  ].filter(Boolean);

  return (
    <ListRow
      testID="delivery-line"
      title={line.name ?? t('warehouse.unknownItem')}
      subtitle={figures}
      selected={selected}
      trailing={<WorkStatus status={line.checked ? line.lineStatus : 'unchecked'} />}
      onPress={onPress}
    >
      {notes.length > 0 && <Text className="text-sm font-semibold text-ink">{notes.join(' · ')}</Text>}
    </ListRow>
  );
};

export default DeliveryLineRow;
