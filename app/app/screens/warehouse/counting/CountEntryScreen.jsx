import { useTranslation } from 'react-i18next';
import CountSheet from './CountSheet';
import DocumentGone from '../DocumentGone';
import { getCountSheet } from '../../../data/warehouse/counts.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

const CountEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { countId } = route.params;
  const { data: sheet, isPending } = useLocalQuery(
    ['countSheet', countId],
    (data) => getCountSheet(data, countId),
    ['counts'],
  );

  return sheet ? (
    <CountSheet sheet={sheet} />
  ) : (
    <DocumentGone title={t('warehouse.counting.title')} loading={isPending} />
  );
};

export default CountEntryScreen;
