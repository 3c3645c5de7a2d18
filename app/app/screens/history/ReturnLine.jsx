import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { Decimal, isMeasured, toPlain, unitOf } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';
import Chips from '../../components/Chips';
import IconButton from '../../components/IconButton';

/** One line of the sale, with how much of it comes back (`choice`) out of what the customer still has (`held`). */
const ReturnLine = ({ line, paid, held, choice, onChange, onType }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const format = useFormat();
  const { name } = line;
  const unit = unitOf(line);
  const qty = new Decimal(choice.qty);
  // A weighed piece comes back whole, unless a weight is typed.
  const step = isMeasured(unit) ? held : 1;
  const setQty = (next) =>
    onChange({ ...choice, qty: next.gt(held) ? held : toPlain(next.gt(0) ? next : 0) });

  return (
    <View className={`gap-2 border-b border-line py-2 pl-4 pr-2 ${qty.gt(0) ? 'bg-ground' : ''}`}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className={largeText ? 'w-full' : 'min-w-36 flex-1'}>
          <Text numberOfLines={3} className="text-row font-bold text-ink">
            {name}
          </Text>
          <Text className="text-sm tabular-nums text-ink">{paid}</Text>
          <Text className="text-sm text-muted">
            {held === '0'
              ? t('history.return.allBack')
              : t('history.return.upTo', { qty: format.qty(held, unit) })}
          </Text>
        </View>
        {held !== '0' && (
          <View className="flex-row items-center">
            <IconButton
              icon="remove"
              tone="brand"
              label={t('history.return.fewer', { name })}
              disabled={qty.eq(0)}
              onPress={() => setQty(qty.minus(step))}
            />
            <Pressable
              role="button"
              aria-label={t('history.return.quantity', { name, qty: format.qty(qty, unit) })}
              onPress={() => onType()}
              className="min-h-12 min-w-12 items-center justify-center rounded border border-edge bg-surface px-2 active:bg-line"
            >
              <Text className="text-row font-bold tabular-nums text-ink">{format.qty(qty, unit)}</Text>
            </Pressable>
            <IconButton
              icon="add"
              tone="brand"
              label={t('history.return.more', { name })}
              disabled={qty.gte(held)}
              onPress={() => setQty(qty.plus(step))}
            />
          </View>
        )}
      </View>
      {qty.gt(0) && (
        <Chips
          label={t('history.return.state', { name })}
          options={[
            { value: true, label: t('history.return.restock') },
            { value: false, label: t('history.return.damaged') },
          ]}
          value={choice.restock}
          onChange={(restock) => onChange({ ...choice, restock })}
        />
      )}
    </View>
  );
};

export default ReturnLine;
