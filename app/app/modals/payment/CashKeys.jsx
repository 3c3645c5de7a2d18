import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, Text } from 'react-native';
import { likelyNotes } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';

/** One tap for the exact amount in cash, or for a likely note. Unless they `wrap`, they keep to one row above the keypad. */
const CashKeys = ({ due, currency, wrap, onCash }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const keys = [due, ...likelyNotes(due, currency)];

  return (
    <ScrollView
      horizontal={!wrap}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName={`grow flex-row gap-2 ${wrap ? 'flex-wrap' : ''}`}
    >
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
          {amount === due && !largeText && (
            <Text className="text-xs text-muted">{t('till.payment.exact')}</Text>
          )}
          <Text
            className={`font-bold tabular-nums text-brand md:text-base ${largeText ? 'text-xs' : 'text-sm'}`}
          >
            {format.money(amount)}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
};

export default CashKeys;
