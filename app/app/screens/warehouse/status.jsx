import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import Notice from '../../components/Notice';
import StatusBadge from '../../components/StatusBadge';
import { useNameOf } from '../../hooks/useNameOf';

const TONES = {
  accepted: 'ok',
  completed: 'ok',
  validated: 'ok',
  synced: 'ok',
  partial: 'warn',
  in_progress: 'warn',
  draft: 'warn',
  submitted: 'warn',
  unsent: 'warn',
  count_again: 'warn',
  rejected: 'bad',
  discrepancy: 'bad',
  error: 'bad',
};

export const WorkStatus = ({ status }) => {
  const { t } = useTranslation();
  return <StatusBadge tone={TONES[status] ?? 'neutral'} label={t(`warehouse.status.${status}`)} />;
};

/** Who has a delivery or an order open on another device. */
export const StartedBy = ({ userIds }) => {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  if (userIds.length === 0) return null;
  return (
    <Text className="text-sm font-semibold text-warn">
      {t('warehouse.startedBy', { names: userIds.map(nameOf).join(', ') })}
    </Text>
  );
};

export const NotAccepted = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="bad"
      message={t('warehouse.notAccepted')}
      actionLabel={t('warehouse.openSyncCenter')}
      onAction={() => navigation.navigate('SyncCenter')}
    />
  );
};
