import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Decimal } from '../../../../rules/index.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import TillReport from '../../modals/receipt/TillReport';
import ListRow from '../../components/ListRow';
import Difference from '../../components/Difference';

/** A flag on a closing: which till, by how much, and its Z report one tap away. */
const ClosingFlag = ({ flag: { storeId, entityId, at, details }, children }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const [report, setReport] = useState(null);
  const { tillCode, number, countedCash, expectedCash } = details;

  const open = useAction(async () => {
    const { closings } = await data.api({
      url: `/stores/${storeId}/closings`,
      params: { closingId: entityId },
    });
    setReport(closings[0]);
  });

  return (
    <>
      <ListRow
        title={[tillCode && t('cashUp.tillNamed', { tillCode }), t('cashUp.zReport', { number })]
          .filter(Boolean)
          .join(' · ')}
        subtitle={format.dateTime(at)}
        trailing={countedCash && <Difference amount={new Decimal(countedCash).minus(expectedCash)} />}
        mark="chevron-right"
        onPress={() => open.run()}
      >
        {children}
      </ListRow>
      {report && <TillReport duplicate report={report} onClose={() => setReport(null)} />}
    </>
  );
};

export default ClosingFlag;
