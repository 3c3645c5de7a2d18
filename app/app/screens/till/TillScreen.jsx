import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import Till from './Till';
import { openCart } from '../../data/till/cart.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';

const TillScreen = () => {
  const { t } = useTranslation();
  const { data: cart } = useLocalQuery(['cart'], openCart, [], { structuralSharing: false });

  return cart ? (
    <Till cart={cart} />
  ) : (
    <Screen title={t('till.title')}>
      <Spinner />
    </Screen>
  );
};

export default TillScreen;
