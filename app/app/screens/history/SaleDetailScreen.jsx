import { useTranslation } from 'react-i18next';
import SaleDetail from './SaleDetail';
import Screen from '../../components/Screen';

const SaleDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { saleId } = route.params;
  return (
    <Screen title={t('history.kinds.sale')}>
      <SaleDetail key={saleId} saleId={saleId} />
    </Screen>
  );
};

export default SaleDetailScreen;
