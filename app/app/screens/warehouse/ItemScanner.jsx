import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lotOf, Refusal } from '../../../../rules/index.js';
import Dialog from '../../components/Dialog';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { needsWeight } from '../../data/scanning/measure.js';
import { useAction } from '../../hooks/useAction';
import { useProductScan } from '../scanning/useProductScan';
import ItemResults from './ItemResults';
import ScanBar from './ScanBar';

const ItemSearch = ({ initial, onChoose, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  return (
    <Dialog title={t('warehouse.findItem')} scroll={false} onClose={onClose}>
      <View className="h-96 shrink gap-2 pb-2">
        <TextField
          autoFocus
          autoCorrect={false}
          className="px-4"
          label={t('warehouse.itemSearch')}
          value={text}
          onChangeText={setText}
        />
        <ItemResults text={text} onChoose={onChoose} />
      </View>
    </Dialog>
  );
};

/**
 * Takes items and locations from a reader, the camera, the keyboard or a search. `onItem` gets
 * `{ product, qty, searched, unweighed, label }`, where `unweighed` says that `qty` must be typed and `label` has any
 * lot and expiry. `onUnknown` gets a code that names nothing.
 * A handler refuses by throwing a Refusal, which stays on screen until the next scan: a clerk
 * looks at the shelf, and would miss a toast.
 */
const ItemScanner = ({ label, onItem, onLocation, onUnknown }) => {
  const { t } = useTranslation();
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
      offer(onItem, {
        product: hit.product,
        qty: hit.stockQty ?? hit.qty,
        unweighed: needsWeight(hit),
        label: lotOf(hit),
      }),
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
      <ErrorNotice className="mx-4 mb-2" error={refusal} />
      {search !== null && (
        <ItemSearch initial={search} onChoose={choose.run} onClose={() => setSearch(null)} />
      )}
      {outcome}
    </>
  );
};

export default ItemScanner;
