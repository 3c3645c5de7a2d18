import { useTranslation } from 'react-i18next';
import { QUANTITY_PLACES } from '../../../../../rules/index.js';
import { clearCountLine, setCountedQty } from '../../../data/warehouse/countLines.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import NumberEntry from '../../../modals/NumberEntry';
import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';

/** Types the figure of a count's `line`. One that is to be counted again starts blank, so a tap can't pass for a count. */
const CountEntry = ({ countId, line, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const { productId, locationId, name, unit, countedQty, mark } = line;
  const item = { countId, productId, locationId };

  const handleSubmit = async (qty) => {
    await setCountedQty(data, { ...item, qty });
    onClose();
  };
  const clear = useAction(async () => {
    await clearCountLine(data, item);
    onClose();
  });

  return (
    <NumberEntry
      title={t('warehouse.counting.countedQty')}
      subtitle={name}
      initial={mark ? '' : (countedQty ?? '')}
      places={QUANTITY_PLACES}
      unit={unit}
      // Measured against the line's own figure, since a question that followed the stock would give it away.
      figure={{ kind: 'stock', expected: countedQty ?? 0, unit }}
      confirmLabel={t('common.save')}
      onSubmit={handleSubmit}
      onCancel={onClose}
    >
      {mark ? <Notice tone="warn" message={t(`warehouse.counting.marks.${mark}`)} /> : null}
      {countedQty ? (
        <ActionButton variant="quiet" label={t('warehouse.counting.clearLine')} onPress={clear.run} />
      ) : null}
    </NumberEntry>
  );
};

export default CountEntry;
