import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text } from 'react-native';
import colors from '../colors.json';
import { useFormat } from '../hooks/useFormat';
import Dialog from './Dialog';
import Icon from './Icon';

/** A day as `YYYY-MM-DD`, chosen in the platform's own picker. `value` may be empty. */
const DateField = ({ label, value, onChange, max, className = '' }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = value ? format.date(value) : t('common.anyDate');

  const picker = {
    mode: 'date',
    value: value ? parseISO(value) : new Date(),
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event, date) => {
      setOpen(false);
      onChange(lightFormat(date, 'yyyy-MM-dd'));
    },
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true))}
        className={`min-h-12 flex-row items-center gap-2 rounded border border-edge px-3 active:bg-line ${className}`}
      >
        <Icon name="event" size={20} tone="muted" />
        <Text className="shrink text-base text-ink">{shown}</Text>
      </Pressable>
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="inline" locale={format.language} accentColor={colors.brand} />
        </Dialog>
      )}
    </>
  );
};

export default DateField;
