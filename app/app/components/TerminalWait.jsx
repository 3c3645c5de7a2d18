import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import colors from '../colors.json';
import { useFormat } from '../hooks/useFormat';
import { useSession } from '../hooks/useData';
import BigFigure from './BigFigure';
import Notice from './Notice';
import StatusBadge from './StatusBadge';

const TerminalWait = ({ amount, unreachable }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const demo = useSession((session) => session.store.demoTerminal);
  return (
    <>
      <View role="status" className="items-center gap-1 rounded bg-ground p-4">
        <ActivityIndicator size="large" color={colors.brand} aria-hidden />
        <BigFigure>{money(amount)}</BigFigure>
        <Text className="text-center text-base font-bold text-ink">{t('cards.waiting')}</Text>
        <Text className="text-center text-sm text-muted">{t('cards.redKey')}</Text>
        {demo && <StatusBadge label={t('cards.demoTerminal')} />}
      </View>
      {unreachable && <Notice tone="warn" message={t('cards.unreachable')} />}
    </>
  );
};

export default TerminalWait;
