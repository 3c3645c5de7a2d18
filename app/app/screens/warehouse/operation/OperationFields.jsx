import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS, OPERATIONS, WRITE_OFF_REASONS } from '../../../../../rules/index.js';
import ChoiceField from '../../../components/ChoiceField';
import TextField from '../../../components/TextField';
import { listLocationsInOrder, SHOWN_LOCATIONS } from '../../../data/warehouse/names.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

const LocationField = ({ end, value, onChange }) => {
  const { t } = useTranslation();
  const { data: locations } = useLocalQuery(['locationsInOrder'], listLocationsInOrder, ['catalog']);
  const options = (locations ?? [])
    .filter(({ id }, index) => index < SHOWN_LOCATIONS || id === value)
    .map(({ id, code }) => ({ value: id, label: t(`moves.${end}`, { place: code }) }));
  return (
    <ChoiceField
      className="flex-1"
      label={t(`moves.${end}Label`)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

/** Where a draft's goods come from and where they go, or why. `onChange` takes the fields that changed. */
const OperationFields = ({ draft, stores, onChange }) => {
  const { t } = useTranslation();
  const { kind, reason, toStoreId } = draft;
  const isTyped = reason !== undefined && !WRITE_OFF_REASONS.includes(reason);
  // Typing can't wait for the database.
  const [text, setText] = useState(isTyped ? reason : '');
  const prompt = (value, key) => (value === undefined ? [{ value, label: t(key) }] : []);

  return (
    <View className="gap-2 px-4 pt-2">
      <View className="flex-row flex-wrap gap-2">
        {OPERATIONS[kind].takes && (
          <LocationField
            end="from"
            value={draft.fromLocationId}
            onChange={(fromLocationId) => onChange({ fromLocationId })}
          />
        )}
        {OPERATIONS[kind].puts && (
          <LocationField
            end="to"
            value={draft.toLocationId}
            onChange={(toLocationId) => onChange({ toLocationId })}
          />
        )}
        {kind === 'send' && (
          <ChoiceField
            className="flex-1"
            label={t('moves.toLabel')}
            options={[
              ...prompt(toStoreId, 'moves.chooseStore'),
              ...stores.map(({ id, name }) => ({ value: id, label: t('moves.to', { place: name }) })),
            ]}
            value={toStoreId}
            onChange={(id) => onChange({ toStoreId: id })}
          />
        )}
        {kind === 'writeOff' && (
          <ChoiceField
            className="flex-1"
            label={t('moves.reason')}
            options={[
              ...prompt(reason, 'moves.chooseReason'),
              ...WRITE_OFF_REASONS.map((value) => ({ value, label: t(`moves.reasons.${value}`) })),
              { value: '', label: t('moves.otherReason') },
            ]}
            value={isTyped ? '' : reason}
            onChange={(value) => {
              setText('');
              onChange({ reason: value });
            }}
          />
        )}
      </View>
      {isTyped && (
        <TextField
          label={t('moves.reason')}
          maxLength={LIMITS.reasonLength}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            onChange({ reason: typed });
          }}
        />
      )}
    </View>
  );
};

export default OperationFields;
