import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { likelyNotes } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';

/** One tap for the exact amount in cash, or for a likely note. */
const CashKeys = ({ due, currency, onCash }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const keys = [due, ...likelyNotes(due, currency)];

  return (
    <View className="flex-row flex-wrap gap-2">
      {keys.map((amount) => (
        <Pressable
          key={amount}
          role="button"
          aria-label={t(amount === due ? 'till.payment.exactKey' : 'till.payment.noteKey', {
            amount: format.money(amount),
          })}
          onPress={() => onCash(amount)}
          className="min-h-12 grow items-center justify-center rounded border border-brand px-1 active:bg-brand-soft md:min-h-14"
        >
          {amount === due && <Text className="text-xs text-muted">{t('till.payment.exact')}</Text>}
          <Text className="text-sm font-bold tabular-nums text-brand md:text-base">
            {format.money(amount)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

export default CashKeys;
