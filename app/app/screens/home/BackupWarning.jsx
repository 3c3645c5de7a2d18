import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useSync } from '../../hooks/useSync';
import Notice from '../../components/Notice';

const REFRESH_MS = 600_000;

const BackupWarning = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const { data: status } = useQuery({
    queryKey: ['/backups'],
    queryFn: () => data.api({ url: '/backups' }),
    enabled: useSync((sync) => sync.online),
    retry: false,
    refetchInterval: ({ state }) => state.data?.automatic !== false && REFRESH_MS,
  });
  if (!status?.overdue) return null;

  const { lastGoodAt } = status;
  return (
    <Notice
      tone="warn"
      title={lastGoodAt ? t('backups.old', { when: format.dateTime(lastGoodAt) }) : t('backups.none')}
      message={t('backups.advice')}
    />
  );
};

export default BackupWarning;
