import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useErpStatus } from '../../hooks/useErpStatus';

const REFRESH_MS = 60_000;

/** The sync badge speaks for this device alone, so nothing else would send a manager to the ERP's refusals. */
const ErpWarning = () => {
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

export default ErpWarning;
