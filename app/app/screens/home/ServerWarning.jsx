import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useData } from '../../hooks/useData';
import { useErrorText } from '../../hooks/useErrorText';
import { useSync } from '../../hooks/useSync';
import Notice from '../../components/Notice';

const REFRESH_MS = 60_000;

/** Tills go on selling when the server can't save, so without this a manager would learn of it days later. */
const ServerWarning = () => {
  const { t } = useTranslation();
  const data = useData();
  const errorText = useErrorText();
  const online = useSync((sync) => sync.online);
  const { data: health, error } = useQuery({
    queryKey: ['/health'],
    queryFn: () => data.api({ url: '/health', anonymous: true }),
    enabled: online,
    retry: false,
    refetchInterval: REFRESH_MS,
  });

  if (error?.details?.status === 503) return <Notice tone="bad" message={errorText(error)} />;
  return health?.diskLow ? <Notice tone="warn" message={t('health.diskLow')} /> : null;
};

export default ServerWarning;
