import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { isMeasured, isPriceLabel, QUANTITY_PLACES, takesDiscounts, UNITS } from '../../../../rules/index.js';
import { isEmpties } from '../../data/till/empties.js';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useTapGuard } from '../../hooks/useTapGuard';
import DiscountEntry from './DiscountEntry';
import NumberEntry from '../../modals/NumberEntry';
import IconButton from '../../components/IconButton';
import { toast } from '../../components/toast';

const markedLine = ({ cart, markedId }) => cart.lines.findLast(({ id }) => id === markedId);

/** The marked line's controls. They keep their place under the thumb whichever line is marked. */
const LineTools = ({ cart, disabled }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const line = useStore(cart.state, markedLine);
  const [editing, setEditing] = useState(null);
  const [guard, rest, unlessResting] = useTapGuard();

  const restore = useAction(cart.restoreLine);
  const change = useAction(async (action) => {
    const removed = await action(cart.state.getState().markedId);
    if (!removed) return;
    rest();
    toast(t('till.removed', { name: removed.line.name }), {
      actionLabel: t('till.restoreLine'),
      onAction: () => restore.run(removed),
    });
  });

  if (!line) return null;

  const { qty, unit } = line;
  const fixed = isPriceLabel(line) || !takesDiscounts(line);
  const weighed = isMeasured(unit);
  const handleStep = unlessResting((step) => change.run((lineId) => cart.stepQuantity(lineId, step)));
  const handleRemove = unlessResting(() => change.run(cart.removeLine));
  const handleEdit = (what) => setEditing({ what, line });
  const handleClose = () => setEditing(null);
  const handleQuantity = async (value) => {
    await cart.setQuantity(editing.line.id, value);
    handleClose();
  };

  return (
    <>
      <View
        role="toolbar"
        aria-label={t('till.markedLine')}
        style={guard}
        className="-mx-4 -mt-3 flex-row flex-wrap items-center gap-1 bg-brand-soft px-4 py-1"
      >
        <IconButton
          icon="remove"
          label={t('till.less')}
          disabled={disabled || weighed || fixed}
          onPress={() => handleStep(-1)}
        />
        <Pressable
          role="button"
          aria-label={t('till.quantityIs', { qty: format.qty(qty, fixed ? undefined : unit) })}
          disabled={disabled || fixed}
          onPress={() => handleEdit('quantity')}
          className="min-h-12 min-w-16 items-center justify-center rounded border border-edge bg-surface px-2 active:bg-line"
        >
          <Text className={`text-row font-bold tabular-nums ${disabled ? 'text-edge' : 'text-ink'}`}>
            {format.qty(qty, fixed ? undefined : unit)}
          </Text>
        </Pressable>
        <IconButton
          icon="add"
          label={t('till.more')}
          disabled={disabled || weighed || fixed}
          onPress={() => handleStep(1)}
        />
        <View className="grow flex-row justify-end">
          <IconButton
            icon="percent"
            label={t('till.lineDiscount')}
            disabled={disabled || isEmpties(line) || !takesDiscounts(line)}
            onPress={() => handleEdit('discount')}
          />
          <IconButton
            icon="delete-outline"
            tone="bad"
            label={t('till.removeLine')}
            disabled={disabled}
            onPress={handleRemove}
          />
        </View>
      </View>
      {editing?.what === 'quantity' && (
        <NumberEntry
          title={t(weighed ? `goods.measure.${unit}` : 'till.quantity')}
          subtitle={editing.line.name}
          initial={editing.line.qty}
          places={weighed ? QUANTITY_PLACES : 0}
          unit={weighed ? UNITS[unit].symbol : null}
          figure={{ kind: unit === 'kg' ? 'weight' : 'pieces', unit }}
          onSubmit={handleQuantity}
          onCancel={handleClose}
        />
      )}
      {editing?.what === 'discount' && (
        <DiscountEntry cart={cart} line={editing.line} onClose={handleClose} />
      )}
    </>
  );
};

export default LineTools;
