import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Decimal, LIMITS, minorPlaces } from '../../../../rules/index.js';
import Difference from '../../components/Difference';
import FigureRow from '../../components/FigureRow';
import TextField from '../../components/TextField';
import { closeTill, noteRecount } from '../../data/cashUp/operations.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../../modals/Confirm';
import NumberEntry from '../../modals/NumberEntry';

/** Count, compare, then close. Going back from the comparison counts again. */
const CloseTill = ({ report, onClosed, onCancel }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const [counted, setCounted] = useState(null);
  const [note, setNote] = useState('');

  const recount = useAction(async () => {
    setCounted(null);
    await noteRecount(data, { tillSessionId: report.id, counted, expectedCash: report.expectedCash });
  });

  if (counted === null) {
    return (
      <NumberEntry
        title={t('cashUp.counted')}
        subtitle={t('cashUp.countHint')}
        places={minorPlaces(report.currency)}
        unit={report.currency}
        figure={{ kind: 'drawer', expected: report.expectedCash }}
        onSubmit={setCounted}
        onCancel={onCancel}
      />
    );
  }

  const handleConfirm = async () =>
    onClosed(await closeTill(data, { tillSessionId: report.id, counted, note }));

  return (
    <Confirm
      title={t('cashUp.close')}
      message={t('cashUp.closeForGood')}
      confirmLabel={t('cashUp.confirmClose')}
      cancelLabel={t('cashUp.recount')}
      onConfirm={handleConfirm}
      onCancel={() => recount.run()}
    >
      <FigureRow label={t('cashUp.expected')} value={format.money(report.expectedCash)} />
      <FigureRow strong label={t('cashUp.counted')} value={format.money(counted)} />
      <Difference amount={new Decimal(counted).minus(report.expectedCash)} />
      <TextField
        label={t('cashUp.note')}
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.reasonLength}
      />
    </Confirm>
  );
};

export default CloseTill;
