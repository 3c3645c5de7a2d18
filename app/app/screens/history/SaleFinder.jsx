import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS, Refusal } from '../../../../rules/index.js';
import { findSale } from '../../data/history/saleDetail.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import HistoryFilters from './HistoryFilters';
import IconButton from '../../components/IconButton';
import CameraPane from '../scanning/CameraPane';
import ScanField from '../scanning/ScanField';
import { useProductScan } from '../scanning/useProductScan';

/** The search field and the filters. A scanned receipt opens its sale, and a scanned product lists its sales. */
const SaleFinder = ({ choices, onOpen }) => {
  const { t } = useTranslation();
  const data = useData();
  const [camera, setCamera] = useState(false);
  const [filtering, setFiltering] = useState(false);

  const handleReceipt = async ({ saleId }) => {
    if (!(await findSale(data, { saleId }))) throw new Refusal('sale_not_found');
    setCamera(false);
    onOpen(saleId);
    return true;
  };

  const outcome = useProductScan({
    allowInactive: true,
    onProduct: ({ product }) => {
      setCamera(false);
      choices.setText(product.barcodes[0] ?? product.sku);
    },
    onOther: (result) => (result.kind === 'receipt' ? handleReceipt(result) : undefined),
  });

  const submit = useAction(async () => {
    const number = choices.text.trim().toUpperCase().slice(0, LIMITS.codeLength);
    const saleId = number && (await findSale(data, { number }));
    if (saleId) onOpen(saleId);
  });

  return (
    <>
      {camera && <CameraPane onClose={() => setCamera(false)} />}
      <View className="flex-row items-center gap-1 py-2 pl-4 pr-2">
        <ScanField
          className="flex-1"
          label={t('history.search')}
          value={choices.text}
          onChangeText={choices.setText}
          onSubmitEditing={submit.run}
          onCamera={() => setCamera(true)}
        />
        <IconButton
          icon="filter-list"
          tone={choices.narrowedBy > 0 ? 'brand' : 'ink'}
          className={choices.narrowedBy > 0 ? 'bg-brand-soft' : ''}
          label={t('history.filters')}
          onPress={() => setFiltering(true)}
        />
      </View>
      {filtering && (
        <HistoryFilters
          value={choices.narrowing}
          onChange={choices.setNarrowing}
          onClose={() => setFiltering(false)}
        />
      )}
      {outcome}
    </>
  );
};

export default SaleFinder;
