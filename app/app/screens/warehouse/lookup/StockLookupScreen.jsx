import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import { useProductScan } from '../../scanning/useProductScan';
import Screen from '../../../components/Screen';
import ItemResults from '../ItemResults';
import ScanBar from '../ScanBar';
import StockFigures from './StockFigures';

const StockLookupScreen = () => {
  const { t } = useTranslation();
  const fieldRef = useRef(null);
  const [text, setText] = useState('');
  const [camera, setCamera] = useState(false);
  const [product, setProduct] = useState(null);

  const handleChoose = (chosen) => {
    setText('');
    setProduct(chosen);
  };
  const outcome = useProductScan({
    allowInactive: true,
    onProduct: (hit) => handleChoose(hit.product),
    onSearch: (words) => {
      setText(words);
      fieldRef.current.focus();
    },
  });

  const renderBody = () => {
    if (text.trim()) return <ItemResults text={text} onChoose={handleChoose} />;
    if (product) return <StockFigures product={product} />;
    return (
      <EmptyState
        icon="search"
        message={t('warehouse.stock.empty')}
        actionLabel={t('warehouse.stock.scan')}
        onAction={() => setCamera(true)}
      />
    );
  };

  return (
    <Screen title={t('warehouse.stock.title')}>
      <ScanBar fieldRef={fieldRef} text={text} onText={setText} camera={camera} onCamera={setCamera} />
      {renderBody()}
      {outcome}
    </Screen>
  );
};

export default StockLookupScreen;
