import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';

const TONES = { refunded: 'ok', waived: 'neutral', held: 'bad', unknown: 'bad' };

const RefundRow = ({ request, onPress }) => {
  const { t } = useTranslation();
  const { money, dateTime } = useFormat();
  return (
    <ListRow
      title={[t(`refunds.causes.${request.cause}`), request.saleNumber].filter(Boolean).join(' ')}
      subtitle={dateTime(request.createdAt)}
      value={money(request.amount)}
      onPress={onPress}
    >
      <StatusBadge tone={TONES[request.status] ?? 'warn'} label={t(`refunds.statuses.${request.status}`)} />
    </ListRow>
  );
};

export default RefundRow;
