import { useTranslation } from 'react-i18next';
import { isFullCountRunning } from '../../data/warehouse/counts.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import Notice from '../../components/Notice';

const FullCountWarning = () => {
  const { t } = useTranslation();
  const { data: running } = useLocalQuery(['fullCount'], isFullCountRunning, ['counts']);
  return running ? <Notice tone="warn" message={t('warehouse.fullCountWarning')} /> : null;
};

export default FullCountWarning;
