import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

const NotAccepted = () => {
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

export default NotAccepted;
