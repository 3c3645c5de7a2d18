import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';

/** Stands in for a screen whose document is still being read, or was withdrawn meanwhile. */
const DocumentGone = ({ title, loading }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {loading ? (
        <Spinner />
      ) : (
        <EmptyState
          title={t('warehouse.notFound')}
          actionLabel={t('common.back')}
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
};

export default DocumentGone;
