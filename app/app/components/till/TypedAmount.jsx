import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';

const TypedAmount = ({ typed }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="status" className="min-h-10 flex-row items-center gap-2 rounded border border-edge px-3">
      <Text className="text-sm text-muted">{t('till.payment.amount')}</Text>
      <Text
        testID="tender-amount"
        className={`flex-1 text-right tabular-nums ${typed ? 'text-2xl font-bold text-ink' : 'text-base text-muted'}`}
      >
        {typed ? format.typed(typed) : t('till.payment.allThatRemains')}
      </Text>
    </View>
  );
};

export default TypedAmount;
