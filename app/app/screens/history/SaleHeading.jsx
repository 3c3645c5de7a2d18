import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import BigFigure from '../../components/BigFigure';
import IconButton from '../../components/IconButton';
import StatusBadge from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';
import { STANDING_TONES, SYNC_BADGES } from './standings';

const SaleHeading = ({ detail: { sale, standing, syncState }, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const cancelled = standing === 'cancelled';
  return (
    <View testID="sale-heading" className="flex-row items-start">
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" aria-level={2} className="shrink text-xl font-bold text-ink">
            {sale.number ?? t('history.unnumbered')}
          </Text>
          <BigFigure muted={cancelled} className={cancelled ? 'line-through' : ''}>
            {format.money(sale.total)}
          </BigFigure>
        </View>
        <Text className="text-sm text-muted">{`${format.dateTime(sale.createdAt)} · ${nameOf(sale.cashierId, sale.cashierName)}`}</Text>
        {sale.customerName ? <Text className="text-base font-bold text-ink">{sale.customerName}</Text> : null}
        <View className="flex-row flex-wrap gap-2 pt-1">
          <StatusBadge tone={STANDING_TONES[standing]} label={t(`history.standings.${standing}`)} />
          <StatusBadge {...SYNC_BADGES[syncState]} label={t(`history.sync.${syncState}`)} />
        </View>
      </View>
      {onClose && (
        <IconButton
          icon="close"
          tone="muted"
          className="-mr-2 ml-2"
          label={t('history.closeSale')}
          onPress={onClose}
        />
      )}
    </View>
  );
};

export default SaleHeading;
