import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

/** A dot for each digit of a PIN or a code typed so far, or what was wrong with the last one. */
const PinReadout = ({ label, length, fewest, problem }) => {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-16 items-center justify-center gap-1 rounded border-2 px-2 py-1 ${problem ? 'border-bad' : 'border-brand'}`}
    >
      <Text numberOfLines={1} className="text-center text-sm text-muted">
        {label}
      </Text>
      {problem ? (
        <Text role="alert" className="text-center text-sm font-bold text-bad">
          {problem}
        </Text>
      ) : (
        <View
          role="status"
          aria-label={t('approval.digits', { count: length })}
          className="h-5 flex-row items-center gap-2"
        >
          {Array.from({ length: Math.max(length, fewest) }, (_dot, place) => (
            <View
              key={place}
              className={`h-3 w-3 rounded-full border ${place < length ? 'border-ink bg-ink' : 'border-edge bg-surface'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default PinReadout;
