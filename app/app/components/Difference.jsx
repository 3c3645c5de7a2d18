import { useTranslation } from 'react-i18next';
import { Decimal } from '../../../rules/index.js';
import { useFormat } from '../hooks/useFormat';
import StatusBadge from './StatusBadge';

const Difference = ({ amount, currency }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const difference = new Decimal(amount);
  if (difference.eq(0)) return <StatusBadge tone="ok" label={t('cashUp.balanced')} />;

  const [tone, key] = difference.gt(0) ? ['warn', 'cashUp.over'] : ['bad', 'cashUp.short'];
  return <StatusBadge tone={tone} label={t(key, { amount: format.money(difference.abs(), currency) })} />;
};

export default Difference;
