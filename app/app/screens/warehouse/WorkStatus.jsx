import { useTranslation } from 'react-i18next';
import StatusBadge from '../../components/StatusBadge';

const TONES = {
  accepted: 'ok',
  completed: 'ok',
  validated: 'ok',
  synced: 'ok',
  partial: 'warn',
  in_progress: 'warn',
  draft: 'warn',
  submitted: 'warn',
  count_again: 'warn',
  rejected: 'bad',
  discrepancy: 'bad',
  error: 'bad',
};

const WorkStatus = ({ status }) => {
  const { t } = useTranslation();
  return <StatusBadge tone={TONES[status] ?? 'neutral'} label={t(`warehouse.status.${status}`)} />;
};

export default WorkStatus;
