import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';

const OwnedNotice = ({ ownedBy, labels, ...notice }) => {
  const { t } = useTranslation();
  const message = labels
    ? t('manage.partlyOwned', { erp: ownedBy, fields: labels.join(', ') })
    : t('manage.owned', { erp: ownedBy });
  return <Notice message={message} {...notice} />;
};

export default OwnedNotice;
