import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';

const TypedAmount = ({ typed }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const [words, figure] = largeText ? ['text-xs', 'text-base'] : ['text-base', 'text-2xl'];
  return (
    <View role="status" className="min-h-12 flex-row items-center gap-2 rounded border border-edge px-3">
      <Text className={`text-muted ${words}`}>{t('till.payment.amount')}</Text>
      <Text
        className={`flex-1 text-right tabular-nums ${typed ? `font-bold text-ink ${figure}` : `text-muted ${words}`}`}
      >
        {typed ? format.typed(typed) : t('till.payment.allThatRemains')}
      </Text>
    </View>
  );
};

export default TypedAmount;
