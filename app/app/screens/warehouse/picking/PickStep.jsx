import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';

/** What the picker does next: go to `line`'s location, or take its item. */
const PickStep = ({ line, arrived, onType }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!line) return <Notice tone="ok" className="mx-4 mb-2" message={t('warehouse.picking.allPicked')} />;

  return (
    <View testID="pick-step" className="mx-4 mb-2 gap-1 rounded bg-ground p-3">
      <Text role="status" className="text-xl font-bold text-ink">
        {t(arrived ? 'warehouse.picking.pickAt' : 'warehouse.picking.goTo', { location: line.locationCode })}
      </Text>
      <Text className="text-base text-ink">{line.name ?? t('warehouse.unknownItem')}</Text>
      <Text className="text-xl font-bold tabular-nums text-brand-dark">
        {t('warehouse.picking.toPick', { qty: format.qty(line.leftQty, line.unit) })}
      </Text>
      {arrived && (
        <ActionButton variant="secondary" label={t('warehouse.picking.typeQty')} onPress={onType} />
      )}
    </View>
  );
};

export default PickStep;
