import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useData, useSync } from '../../hooks/useData';
import { useErpStatus } from '../../hooks/useErpStatus';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';

const REFRESH_MS = 60_000;

/** Tills go on selling when the server can't save, so without this a manager would learn of it days later. */
export const ServerWarning = () => {
  const { t } = useTranslation();
  const data = useData();
  const errorText = useErrorText();
  const online = useSync((sync) => sync.online);
  const { data: health, error } = useQuery({
    queryKey: ['/health'],
    queryFn: () => data.api({ url: '/health', anonymous: true }),
    enabled: online,
    refetchInterval: REFRESH_MS,
  });

  if (error?.details?.status === 503) return <Notice tone="bad" message={errorText(error)} />;
  return health?.diskLow ? <Notice tone="warn" message={t('health.diskLow')} /> : null;
};

/** The sync badge speaks for this device alone, so nothing else would send a manager to the ERP's refusals. */
export const ErpWarning = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, failed, problem } = useErpStatus(REFRESH_MS).status ?? {};
  if (!failed && !problem) return null;

  return (
    <Notice
      tone={failed ? 'bad' : 'warn'}
      message={failed ? t('erp.home', { name, count: failed }) : t('erp.stopped', { name })}
      actionLabel={t('erp.review')}
      onAction={() => navigation.navigate('SyncCenter')}
    />
  );
};

const BACKUPS_REFRESH_MS = 600_000;

export const BackupWarning = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const { data: status } = useQuery({
    queryKey: ['/backups'],
    queryFn: () => data.api({ url: '/backups' }),
    enabled: useSync((sync) => sync.online),
    refetchInterval: ({ state }) => state.data?.automatic !== false && BACKUPS_REFRESH_MS,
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
