import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../../components/ListRow';
import StatusBadge from '../../components/StatusBadge';

const TONES = { refunded: 'ok', waived: 'neutral', held: 'bad', unknown: 'bad' };

const RefundRow = ({ request, onPress }) => {
  const { t } = useTranslation();
  const { money, dateTime } = useFormat();
  const { cause, saleNumber, place, ofSale } = request;
  const title = [t(`refunds.causes.${cause}`), saleNumber, ofSale > 1 && t('refunds.nth', { place, ofSale })];
  return (
    <ListRow
      title={title.filter(Boolean).join(' ')}
      subtitle={dateTime(request.createdAt)}
      value={money(request.amount)}
      onPress={onPress}
    >
      <StatusBadge tone={TONES[request.status] ?? 'warn'} label={t(`refunds.statuses.${request.status}`)} />
    </ListRow>
  );
};

export default RefundRow;
