import { useTranslation } from 'react-i18next';
import { addLot } from '../../../../../rules/index.js';
import { useFormat } from '../../../hooks/useFormat';
import ListRow from '../../../components/ListRow';
import StatusBadge from '../../../components/StatusBadge';
import LotNotes from '../lots/LotNotes';
import { zoneText } from '../zoneText';

const PickLineRow = ({ line, selected, refused, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = t('warehouse.picking.progress', {
    picked: format.qty(line.pickedQty, line.unit),
    requested: format.qty(line.requestedQty, line.unit),
  });
  const zone = zoneText(t, line.zone, line.locationCode);
  const badge =
    line.leftQty === '0' ? (
      <StatusBadge tone="ok" label={t('warehouse.picking.done')} />
    ) : (
      <StatusBadge
        tone={line.pickedQty === '0' ? 'neutral' : 'warn'}
        label={t('warehouse.picking.left', { qty: format.qty(line.leftQty, line.unit) })}
      />
    );

  return (
    <ListRow
      testID="pick-line"
      title={line.name ?? t('warehouse.unknownItem')}
      subtitle={[line.locationCode, zone, progress].filter(Boolean).join(' · ')}
      selected={selected}
      trailing={!refused && badge}
      onPress={onPress}
    >
      <LotNotes lots={line.roundLots.reduce(addLot, line.lots ?? [])} unit={line.unit} />
    </ListRow>
  );
};

export default PickLineRow;
