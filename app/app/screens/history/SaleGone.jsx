import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Spinner from '../../components/Spinner';

/** Stands in for a sale that is still being read, or that nobody knows. */
const SaleGone = ({ loading }) => {
  const { t } = useTranslation();
  if (loading) return <Spinner />;
  return (
    <EmptyState icon="search-off" title={t('history.noMatch.title')} message={t('errors.sale_not_found')} />
  );
};

export default SaleGone;
