import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text } from 'react-native';
import colors from '../colors.json';
import { useFormat } from '../hooks/useFormat';
import ActionButton from './ActionButton';
import Dialog from './Dialog';
import Icon from './Icon';

/** A day as `YYYY-MM-DD`, chosen in the platform's own picker. `value` may be empty. */
const DateField = ({ label, value, onChange, max, placeholder, className = '' }) => {
  const { t } = useTranslation();
  const format = useFormat();
  // iOS reports a turn of the month wheel as a choice, and a tap on the day that it opened on as nothing.
  const [draft, setDraft] = useState(null);
  const shown = value ? format.date(value) : (placeholder ?? t('common.anyDate'));
  const picker = { mode: 'date', maximumDate: max ? parseISO(max) : undefined };

  const choose = (date) => {
    setDraft(null);
    onChange(lightFormat(date, 'yyyy-MM-dd'));
  };

  const handleOpen = () => {
    const first = value ? parseISO(value) : (picker.maximumDate ?? new Date());
    if (Platform.OS === 'ios') setDraft(first);
    else
      DateTimePickerAndroid.open({ ...picker, value: first, onValueChange: (_event, date) => choose(date) });
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        onPress={handleOpen}
        className={`min-h-12 flex-row items-center gap-2 rounded border border-edge px-3 active:bg-line ${className}`}
      >
        <Icon name="event" size={20} tone="muted" />
        <Text className="shrink text-base text-ink">{shown}</Text>
      </Pressable>
      {draft && (
        <Dialog
          title={label}
          onClose={() => setDraft(null)}
          footer={<ActionButton label={t('common.confirm')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...picker}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
            display="inline"
            locale={format.language}
            accentColor={colors.brand}
          />
        </Dialog>
      )}
    </>
  );
};

export default DateField;
