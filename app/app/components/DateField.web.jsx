import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import Icon from './Icon';

/**
 * A day as `YYYY-MM-DD`, chosen in the browser's own picker. `value` may be empty.
 * The input lies unseen over the text, because it would spell the day in the browser's language, not the app's.
 */
const DateField = ({ label, value, onChange, max, placeholder, className = '' }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded border border-edge px-3 focus-within:outline focus-within:outline-2 ${className}`}
    >
      <Icon name="event" size={20} tone="muted" />
      <Text className="shrink text-base text-ink">
        {value ? format.date(value) : (placeholder ?? t('common.anyDate'))}
      </Text>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        max={max}
        onClick={({ target }) => target.showPicker?.()}
        onChange={({ target }) => target.value && onChange(target.value)}
        className="absolute -left-px -top-px h-[calc(100%+2px)] w-[calc(100%+2px)] cursor-pointer opacity-0"
      />
    </View>
  );
};

export default DateField;
