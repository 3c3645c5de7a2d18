import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { adjustmentsOf, Decimal, lineName, unitOf } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from '../../components/ActionButton';
import LineAdjustments from '../../components/LineAdjustments';
import Section from '../../components/Section';

const LINES_AT_ONCE = 50;

/** `held` is what the customer still has of each line; it is left out for a cancelled sale. */
const SaleLines = ({ sale, held }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(LINES_AT_ONCE);

  return (
    <Section title={t('history.items')}>
      {sale.lines.slice(0, shown).map((line, place) => {
        const returned = new Decimal(line.qty).minus(held?.[place] ?? line.qty);
        return (
          <View key={place} className="flex-row gap-3">
            <View className="flex-1">
              <Text className="text-base font-semibold text-ink">{lineName(line, format.language)}</Text>
              <Text className="text-sm tabular-nums text-muted">
                {`${format.lineQty(line)} × ${format.price(line.unitPrice)}`}
              </Text>
              <LineAdjustments adjustments={adjustmentsOf(line)} />
              {returned.gt(0) && (
                <Text className="text-sm font-semibold text-warn">
                  {t('history.returnedQty', { qty: format.qty(returned, unitOf(line)) })}
                </Text>
              )}
            </View>
            <Text className="text-base tabular-nums text-ink">{format.money(line.lineTotal)}</Text>
          </View>
        );
      })}
      {sale.lines.length > shown && (
        <ActionButton variant="quiet" label={t('history.moreItems')} onPress={() => setShown(shown * 2)} />
      )}
    </Section>
  );
};

export default SaleLines;
