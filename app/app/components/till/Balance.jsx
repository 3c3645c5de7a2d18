import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';

const Balance = ({ remaining, change }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-start justify-between gap-x-3">
      <View>
        <Text className="text-sm text-muted">{t('till.payment.remaining')}</Text>
        <Text testID="remaining" className="text-total font-bold tabular-nums text-ink">
          {format.money(remaining)}
        </Text>
      </View>
      <View className="grow items-end">
        <Text className="text-sm text-muted">{t('till.payment.change')}</Text>
        <Text testID="change" className="text-2xl font-bold leading-10 tabular-nums text-ink">
          {format.money(change)}
        </Text>
      </View>
    </View>
  );
};

export default Balance;
