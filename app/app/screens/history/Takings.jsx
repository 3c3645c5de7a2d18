import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { isZero } from '../../../../rules/index.js';
import BigFigure from '../../components/BigFigure';
import { useFormat } from '../../hooks/useFormat';

/**
 * The headline of a summary: what was taken, by how many sales, and through which tenders.
 * The figures are greyed while `isAdding`, since they are still those of the last search.
 */
const Takings = ({ summary, isAdding }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { saleCount, refundCount, takings, tenders, corrected, paidTwice } = summary;
  const figure = `tabular-nums ${isAdding ? 'text-muted' : 'text-ink'}`;

  return (
    <View testID="history-takings" aria-busy={isAdding} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text className="text-sm font-bold uppercase text-muted">{t('history.takings')}</Text>
          <Text className="text-sm text-muted">
            {t('history.saleCount', { count: saleCount, figure: format.qty(saleCount) })}
            {refundCount > 0 &&
              ` · ${t('history.refundCount', { count: refundCount, figure: format.qty(refundCount) })}`}
          </Text>
        </View>
        <BigFigure muted={isAdding} className="shrink grow text-right">
          {format.money(takings)}
        </BigFigure>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        {Object.keys(tenders).map((method) => (
          <View key={method}>
            <Text className="text-sm text-muted">{t(`history.tenders.${method}`)}</Text>
            <Text className={`text-base font-semibold ${figure}`}>{format.money(tenders[method])}</Text>
          </View>
        ))}
      </View>
      {!isZero(corrected) && (
        <Text className="text-sm text-muted">
          {t('refunds.correction.included', { amount: format.money(corrected) })}
        </Text>
      )}
      {!isZero(paidTwice) && (
        <Text className="text-sm text-muted">
          {t('refunds.correction.paidTwiceNote', { amount: format.money(paidTwice) })}
        </Text>
      )}
    </View>
  );
};

export default Takings;
