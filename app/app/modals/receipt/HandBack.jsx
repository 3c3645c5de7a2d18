import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { tenderOf } from '../../../../rules/index.js';
import FigureRow from '../../components/FigureRow';
import { useFormat } from '../../hooks/useFormat';

/** What goes back to the customer, tender by tender. */
const HandBack = ({ refunds }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View testID="hand-back" className="gap-2 rounded bg-ground p-3">
      <Text className="text-sm font-bold uppercase text-muted">{t('history.handBack.title')}</Text>
      {refunds.length === 0 && <Text className="text-base text-ink">{t('history.handBack.nothing')}</Text>}
      {refunds.map(({ paymentId, method, amount, reference }) => (
        <View key={paymentId}>
          <FigureRow strong label={t(`history.tenders.${method}`)} value={format.money(amount)} />
          {!tenderOf(method).givesChange && (
            <Text className="text-sm text-muted">{t(`history.handBack.${method}`, { reference })}</Text>
          )}
        </View>
      ))}
    </View>
  );
};

export default HandBack;
