import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUANTITY_PLACES } from '../../../../../rules/index.js';
import NumberEntry from '../../../modals/NumberEntry';
import LotFields, { typedLots } from './LotFields';

/** Asks for a line's quantity and its lots, which start as `rows`. `onSubmit` gets `{ qty, lots }`. */
const QuantityAndLots = ({ rows: firstRows, onSubmit, children, ...entry }) => {
  const { t } = useTranslation();
  const [rows, setRows] = useState(firstRows);
  return (
    <NumberEntry
      {...entry}
      places={QUANTITY_PLACES}
      confirmLabel={t('common.save')}
      onSubmit={(qty) => onSubmit({ qty, lots: typedLots(rows) })}
    >
      {children}
      <LotFields rows={rows} onChange={setRows} />
    </NumberEntry>
  );
};

export default QuantityAndLots;
