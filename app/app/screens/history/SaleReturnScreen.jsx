import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ReturnForm from './ReturnForm';
import SaleGone from './SaleGone';
import { useSaleDetail } from './useSaleDetail';

const SaleReturnScreen = ({ route }) => {
  const { t } = useTranslation();
  const detail = useSaleDetail(route.params.saleId);
  if (detail) return <ReturnForm detail={detail} />;
  return (
    <Screen title={t('history.return.title')}>
      <SaleGone loading={detail === undefined} />
    </Screen>
  );
};

export default SaleReturnScreen;
