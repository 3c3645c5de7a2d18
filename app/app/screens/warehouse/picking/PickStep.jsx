import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { inCases, isZero } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import BigFigure from '../../../components/BigFigure';
import Notice from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';

/** What the picker does next: go to `line`'s location, or take its item. It is read at arm's length. */
const PickStep = ({ line, arrived, done, total, onType }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!line) return <Notice tone="ok" className="mx-4 mb-2" message={t('warehouse.picking.allPicked')} />;

  const qty = (value) => format.qty(value, line.unit);
  const packed = inCases(line.leftQty, line.packs ?? []);
  const parts = packed && [
    t('warehouse.picking.cases', { count: packed.cases, size: qty(packed.size) }),
    !isZero(packed.loose) && qty(packed.loose),
  ];

  return (
    <View testID="pick-step" className="mx-4 mb-2 gap-1 rounded bg-ground p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="status" className="shrink text-base font-bold text-ink">
          {t(arrived ? 'warehouse.picking.pickAt' : 'warehouse.picking.goTo', {
            location: line.locationCode,
          })}
        </Text>
        <Text testID="pick-progress" className="text-sm tabular-nums text-muted">
          {t('warehouse.picking.linesDone', { done, total })}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <BigFigure className="shrink">{line.locationCode}</BigFigure>
        <Text className="text-base text-muted">
          {t('warehouse.picking.toPick')}
          <BigFigure size="hero">{qty(line.leftQty)}</BigFigure>
        </Text>
      </View>
      <Text className="text-row font-bold text-ink">{line.name ?? t('warehouse.unknownItem')}</Text>
      {parts && (
        <Text className="text-xl font-bold text-brand-dark">{parts.filter(Boolean).join(' + ')}</Text>
      )}
      {arrived && (
        <ActionButton variant="secondary" label={t('warehouse.picking.typeQty')} onPress={onType} />
      )}
    </View>
  );
};

export default PickStep;
