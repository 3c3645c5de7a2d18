import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { adjustmentName } from '../../../rules/index.js';
import { useFormat } from '../hooks/useFormat';

/** What was taken off a line, each by its name. `percent` is that of a discount given by hand. */
const LineAdjustments = ({ adjustments, percent }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const share = percent ? ` ${format.percent(percent)}` : '';

  return adjustments.map((adjustment, place) => (
    <Text key={place} className="text-sm font-semibold tabular-nums text-brand-dark">
      {t('promotions.taken', {
        name: adjustmentName(adjustment, format.language) + (adjustment.kind === 'manual' ? share : ''),
        amount: format.money(adjustment.amount),
      })}
    </Text>
  ));
};

export default LineAdjustments;
