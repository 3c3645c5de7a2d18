import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS, parseTyped, Refusal } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import DateField from '../../../components/DateField';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import { useFormat } from '../../../hooks/useFormat';

/** The form's rows as operations take them. A row with no quantity takes the rest of its line. */
export const typedLots = (rows) =>
  rows.map(({ lot, expiry, qty: text }) => {
    const qty = text ? parseTyped(text) : undefined;
    if (qty === null) throw new Refusal('quantity_invalid');
    return { lot: lot?.trim(), expiry, qty };
  });

/** A line's lots, which start as `openLots` gives them. One lot for the whole line asks for no quantity. */
const LotFields = ({ rows, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasQuantities = rows.length > 1 || rows[0]?.qty !== undefined;

  const renderRow = (row, index) => {
    const change = (fields) => onChange(rows.map((each) => (each === row ? { ...row, ...fields } : each)));
    return (
      <View key={index} className="gap-2 border-t border-line pt-2">
        <View className="flex-row items-end gap-2">
          <TextField
            className="flex-1"
            label={t('lots.lot')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={LIMITS.codeLength}
            value={row.lot ?? ''}
            onChangeText={(lot) => change({ lot })}
          />
          {hasQuantities && (
            <TextField
              className="flex-1"
              label={t('lots.qty')}
              inputMode="decimal"
              placeholder={t('lots.rest')}
              value={format.typed(row.qty ?? '')}
              onChangeText={(qty) => change({ qty })}
            />
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <DateField
            className="flex-1"
            label={t('lots.expiry')}
            placeholder={t('lots.expiry')}
            value={row.expiry}
            onChange={(expiry) => change({ expiry })}
          />
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={t('lots.remove')}
            onPress={() => onChange(rows.filter((each) => each !== row))}
          />
        </View>
      </View>
    );
  };

  return (
    <>
      {rows.map(renderRow)}
      <ActionButton
        variant="quiet"
        icon="add"
        label={t('lots.add')}
        onPress={() => onChange([...rows, {}])}
      />
    </>
  );
};

export default LotFields;
