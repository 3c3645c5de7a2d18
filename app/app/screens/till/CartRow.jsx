import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { containersOf, isPriceLabel, isZero } from '../../../../rules/index.js';
import LineAdjustments from '../../components/LineAdjustments';
import { isEmpties } from '../../data/till/empties.js';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';
import { usePriceText } from './usePriceText';

// A line that was just removed is no longer priced, but its row is still asked once.
const pricedOf = (line, { priced }) => priced.lines.find(({ id }) => id === line.id);

// As text, so that a row is drawn again only when they change.
const adjustmentsText = (line) => (state) => {
  const adjustments = pricedOf(line, state)?.adjustments;
  return adjustments?.length > 0 && JSON.stringify(adjustments);
};

const lineTotalOf = (line) =>
  isEmpties(line)
    ? ({ empties }) => `-${empties?.lines.find(({ id }) => id === line.id)?.lineTotal ?? 0}`
    : (state) => pricedOf(line, state)?.lineTotal ?? '0';

const CartRow = ({ cart, line }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const priceText = usePriceText();
  const lineTotal = useStore(cart.state, lineTotalOf(line));
  const adjustments = useStore(cart.state, adjustmentsText(line));
  const marked = useStore(cart.state, ({ markedId }) => markedId === line.id);

  const detail = isPriceLabel(line)
    ? isZero(line.stockQty)
      ? t('till.weightUnknown')
      : format.qty(line.stockQty, line.unit)
    : `${format.lineQty(line)} × ${priceText(line.unitPrice, line.unit)}`;
  const percent = line.discount?.kind === 'percent' && line.discount.value;

  const size = largeText ? 'text-sm leading-4' : 'text-row';
  const total = <Text className={`font-bold tabular-nums text-ink ${size}`}>{format.money(lineTotal)}</Text>;
  const figures = <Text className="text-sm tabular-nums text-muted">{detail}</Text>;

  return (
    <Pressable
      role="button"
      testID="cart-line"
      aria-current={marked}
      onPress={() => cart.mark(line.id)}
      className={`min-h-16 flex-row items-center gap-3 border-b border-l-4 border-b-line pl-3 pr-4 active:bg-line ${largeText ? 'py-1' : 'py-2'} ${marked ? 'border-l-brand bg-brand-soft' : 'border-l-surface bg-surface'}`}
    >
      <View className="flex-1">
        <Text numberOfLines={2} className={`font-bold text-ink ${size}`}>
          {line.name}
        </Text>
        {largeText ? (
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            {figures}
            {total}
          </View>
        ) : (
          figures
        )}
        {line.deposit && (
          <Text className="text-sm tabular-nums text-muted">
            {t('goods.deposit', {
              amount: `${format.qty(containersOf(line))} × ${format.money(line.deposit)}`,
            })}
          </Text>
        )}
        {line.formerPrice && (
          <Text className="text-sm font-semibold tabular-nums text-warn">
            {t('till.catalog.was', { price: priceText(line.formerPrice, line.unit) })}
          </Text>
        )}
        {line.isRetired && (
          <Text className="text-sm font-semibold text-bad">{t('till.catalog.notSold')}</Text>
        )}
        {adjustments && <LineAdjustments adjustments={JSON.parse(adjustments)} percent={percent} />}
      </View>
      {!largeText && total}
    </Pressable>
  );
};

export default memo(CartRow);
