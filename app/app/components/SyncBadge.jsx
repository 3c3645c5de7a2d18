import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSync } from '../hooks/useData';
import StatusBadge from './StatusBadge';

const SyncBadge = ({ maxScale }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSync((sync) => sync.online);
  const pending = useSync((sync) => sync.pending);
  const failed = useSync((sync) => sync.failed);

  const describe = () => {
    if (failed > 0) return { tone: 'bad', icon: 'error', label: t('sync.failed', { count: failed }) };
    if (pending > 0) {
      return {
        tone: 'warn',
        icon: online ? 'sync' : 'cloud-off',
        label: t('sync.pending', { count: pending }),
      };
    }
    if (!online) return { tone: 'neutral', icon: 'cloud-off', label: t('sync.offline') };
    return { tone: 'ok', icon: 'cloud-done', label: t('sync.synced') };
  };
  const badge = describe();

  return (
    <Pressable
      testID="sync-badge"
      role="button"
      aria-label={t('sync.badge', { state: badge.label })}
      onPress={() => navigation.navigate('SyncCenter', undefined, { pop: true })}
      className="min-h-12 shrink justify-center px-2 active:opacity-60"
    >
      <StatusBadge {...badge} maxScale={maxScale} />
    </Pressable>
  );
};

export default SyncBadge;
