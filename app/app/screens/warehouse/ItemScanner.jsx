import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../../rules/index.js';
import { needsWeight } from '../../data/scanning/measure.js';
import { useAction } from '../../hooks/useAction';
import { useErrorText } from '../../hooks/useErrorText';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { useProductScan } from '../scanning/useProductScan';
import ItemSearch from './ItemSearch';
import ScanBar from './ScanBar';

/**
 * Takes items and locations from a reader, the camera, the keyboard or a search. `onItem` gets
 * `{ product, qty, searched, unweighed }`, where `unweighed` says that `qty` must be typed, and `onUnknown` a code
 * that names nothing. A handler refuses by throwing a Refusal, which stays on screen until the next scan: a clerk
 * looks at the shelf, and would miss a toast.
 */
const ItemScanner = ({ label, onItem, onLocation, onUnknown }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [text, setText] = useState('');
  const [camera, setCamera] = useState(false);
  const [search, setSearch] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const offer = async (handler, scanned) => {
    setRefusal(null);
    try {
      await handler(scanned);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefusal(error);
      return false;
    }
  };

  const outcome = useProductScan({
    allowInactive: true,
    takesLocations: Boolean(onLocation),
    onProduct: (hit) =>
      offer(onItem, { product: hit.product, qty: hit.stockQty ?? hit.qty, unweighed: needsWeight(hit) }),
    onOther: ({ kind, code, location }) => {
      if (kind === 'location' && onLocation) return offer(onLocation, location);
      return kind === 'notFound' && onUnknown ? offer(onUnknown, code) : undefined;
    },
    onSearch: setSearch,
  });
  const choose = useAction((product) => {
    setSearch(null);
    return offer(onItem, { product, qty: '1', searched: true, unweighed: needsWeight({ product }) });
  });

  return (
    <>
      <ScanBar label={label} text={text} onText={setText} camera={camera} onCamera={setCamera}>
        <IconButton
          icon="search"
          tone="brand"
          label={t('warehouse.findItem')}
          onPress={() => setSearch(text)}
        />
      </ScanBar>
      {refusal && <Notice tone="bad" className="mx-4 mb-2" message={errorText(refusal)} />}
      {search !== null && (
        <ItemSearch initial={search} onChoose={choose.run} onClose={() => setSearch(null)} />
      )}
      {outcome}
    </>
  );
};

export default ItemScanner;
