import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ReturnForm from './ReturnForm';
import { useSaleDetail } from './useSaleDetail';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';

const SaleReturnScreen = ({ route }) => {
  const { t } = useTranslation();
  const detail = useSaleDetail(route.params.saleId);
  if (detail) return <ReturnForm detail={detail} />;
  return (
    <Screen title={t('history.return.title')}>
      {detail === null ? (
        <EmptyState
          icon="search-off"
          title={t('history.noMatch.title')}
          message={t('errors.sale_not_found')}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
};

export default SaleReturnScreen;
