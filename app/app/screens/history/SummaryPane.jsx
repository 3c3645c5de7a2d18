import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { Decimal, isZero } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import FigureRow from '../../components/FigureRow';
import Section from '../../components/Section';
import HourChart from './HourChart';

/** A tablet's second pane until a sale is opened. */
const SummaryPane = ({ summary }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { saleCount, sold, refunded, corrected, paidTwice, takings, cashRounding, hours } = summary;
  const [best] = [...hours].sort((a, b) => new Decimal(b.takings).cmp(a.takings));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      className="bg-ground"
      contentContainerClassName="gap-6 p-6"
    >
      {best && (
        <Section title={t('history.byHour')}>
          <HourChart tall hours={hours} />
          <Text className="text-sm text-muted">
            {t('history.bestHour', { hour: t('history.hour', best), amount: money(best.takings) })}
          </Text>
        </Section>
      )}
      <Section title={t('history.summary')}>
        <View className="gap-2">
          <FigureRow label={t('history.sold')} value={money(sold)} />
          <FigureRow label={t('history.refunded')} value={money(refunded)} />
          {!isZero(corrected) && <FigureRow label={t('refunds.correction.total')} value={money(corrected)} />}
          {!isZero(paidTwice) && (
            <FigureRow label={t('refunds.correction.paidTwice')} value={money(paidTwice)} />
          )}
          <FigureRow strong label={t('history.takings')} value={money(takings)} />
          {!isZero(cashRounding) && (
            <FigureRow label={t('history.cashRounding')} value={money(cashRounding)} />
          )}
          {saleCount > 0 && (
            <FigureRow label={t('history.average')} value={money(new Decimal(sold).div(saleCount))} />
          )}
        </View>
      </Section>
      {hours.length > 0 && <Text className="text-center text-base text-muted">{t('history.pickOne')}</Text>}
    </ScrollView>
  );
};

export default memo(SummaryPane);
