import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';

const Balance = ({ remaining, change }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const format = useFormat();
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-start justify-between gap-x-3">
      <View>
        <Text className="text-sm text-muted">{t('till.payment.remaining')}</Text>
        <Text
          testID="remaining"
          className={`font-bold tabular-nums text-ink ${largeText ? 'text-row' : 'text-total'}`}
        >
          {format.money(remaining)}
        </Text>
      </View>
      <View className="grow items-end">
        <Text className="text-sm text-muted">{t('till.payment.change')}</Text>
        <Text
          testID="change"
          className={`font-bold tabular-nums text-ink ${largeText ? 'text-row' : 'text-2xl leading-10'}`}
        >
          {format.money(change)}
        </Text>
      </View>
    </View>
  );
};

export default Balance;
