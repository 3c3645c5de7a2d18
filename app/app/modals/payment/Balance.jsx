import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';

const Balance = ({ remaining, change }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const format = useFormat();

  const figure = (name, amount, size) => (
    <>
      <Text className={`text-muted ${largeText ? 'text-xs' : 'text-sm'}`}>{t(`till.payment.${name}`)}</Text>
      <Text
        testID={name}
        className={`font-bold tabular-nums text-ink ${largeText ? 'text-row leading-5' : size}`}
      >
        {format.money(amount)}
      </Text>
    </>
  );

  return (
    <View aria-live="polite" className="flex-row flex-wrap items-start justify-between gap-x-3">
      <View>{figure('remaining', remaining, 'text-total')}</View>
      <View className="grow items-end">{figure('change', change, 'text-2xl leading-10')}</View>
    </View>
  );
};

export default Balance;
