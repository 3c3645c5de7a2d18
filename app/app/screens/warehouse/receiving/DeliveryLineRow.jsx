import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isZero, missingOf, surplusOf } from '../../../../../rules/index.js';
import { useFormat } from '../../../hooks/useFormat';
import ListRow from '../../../components/ListRow';
import LotNotes from '../lots/LotNotes';
import { WorkStatus } from '../status';

const DeliveryLineRow = ({ line, validatedAt, selected, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const qty = (value) => format.qty(value, line.unit);
  const surplus = surplusOf(line);
  const missing = missingOf(line);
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
    validatedAt && !isZero(missing) && t('warehouse.receiving.missing', { qty: qty(missing) }),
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
      <LotNotes warns at={validatedAt} lots={line.checked ? line.lots : line.sentLots} unit={line.unit} />
    </ListRow>
  );
};

export default DeliveryLineRow;
