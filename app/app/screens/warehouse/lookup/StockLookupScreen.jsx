import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCESS, hasRole } from '../../../../../rules/index.js';
import EmptyState from '../../../components/EmptyState';
import { useProductScan } from '../../scanning/useProductScan';
import Screen from '../../../components/Screen';
import { useSession } from '../../../hooks/useData';
import ItemResults from '../ItemResults';
import ScanBar from '../ScanBar';
import Tabs from '../Tabs';
import Labels from './Labels';
import { Expiring, LotSearch } from './LotViews';
import StockFigures from './StockFigures';

const VIEWS = ['item', 'expiring', 'lot', 'labels'];

const ItemLookup = ({ mayMove }) => {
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
    if (product) return <StockFigures key={product.id} product={product} mayMove={mayMove} />;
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
    <>
      <ScanBar fieldRef={fieldRef} text={text} onText={setText} camera={camera} onCamera={setCamera} />
      {renderBody()}
      {outcome}
    </>
  );
};

const StockLookupScreen = () => {
  const { t } = useTranslation();
  const mayMove = useSession(({ user }) => Boolean(user) && hasRole(user, ACCESS.moving));
  const [view, setView] = useState('item');
  const [labels, setLabels] = useState([]);

  return (
    <Screen title={t('warehouse.stock.title')}>
      {mayMove && (
        <Tabs
          label={t('warehouse.stock.view')}
          options={VIEWS.map((value) => ({ value, label: t(`warehouse.stock.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'item' && <ItemLookup mayMove={mayMove} />}
      {view === 'expiring' && <Expiring />}
      {view === 'lot' && <LotSearch />}
      {view === 'labels' && <Labels labels={labels} onChange={setLabels} />}
    </Screen>
  );
};

export default StockLookupScreen;
