import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { sameUnknownItem } from '../../data/till/unknownItem.js';
import { isFullCountRunning } from '../../data/warehouse/counts.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTypedKeys } from '../../hooks/useScan';
import CameraPane from '../scanning/CameraPane';
import ReaderStatus from '../scanning/ReaderStatus';
import ScanField from '../scanning/ScanField';
import { useProductScan } from '../scanning/useProductScan';
import { takeBalanceCode } from './BalanceDialogs';
import ItemPane from './ItemPane';
import SearchResults from './SearchResults';
import { useSelling } from './useSelling';

const FullCountWarning = () => {
  const { t } = useTranslation();
  const { data: running } = useLocalQuery(['fullCount'], isFullCountRunning, ['counts']);
  return running ? <Notice tone="warn" message={t('warehouse.fullCountWarning')} /> : null;
};

/** Every way to get an item into the cart. On a phone, `children` is the cart, which a search covers. */
const ItemFinder = ({ cart, wide, pane, onPane, onOpen, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const field = useRef(null);
  const [query, setQuery] = useState('');
  const [putInCart, question] = useSelling(cart);

  const sell = async (hit) => {
    if (!(await putInCart(hit))) return false;
    setQuery('');
    return true;
  };

  const outcome = useProductScan({
    onProduct: (hit) => {
      if (pane === 'keys') onPane(null);
      return sell(hit);
    },
    onSearch: (text) => {
      setQuery(text);
      field.current?.focus();
    },
    onUnknown: (code) => sell({ code }),
    onOther: ({ kind, code, saleId }) => {
      if (kind === 'notFound' && sameUnknownItem(cart.state.getState().cart, code)) return sell({ code });
      if (kind === 'notFound' || kind === 'misread') return takeBalanceCode(data, cart, code, onOpen);
      if (kind !== 'receipt') return undefined;
      navigation.navigate('SaleDetail', { saleId });
      return true;
    },
  });

  // On a phone, a focused field would take a keyboard reader's keys from the catcher.
  useTypedKeys(
    (key) => {
      if (key.length !== 1) return;
      setQuery((text) => text + key);
      field.current?.focus();
    },
    { enabled: Platform.OS === 'web' },
  );

  const pick = useAction((product) => {
    Keyboard.dismiss();
    return sell({ product });
  });

  const toggle = (name) => onPane(pane === name ? null : name);
  const searching = query.trim() !== '';
  const showsKeys = !searching && (wide || pane === 'keys');

  return (
    <View className={`flex-1 overflow-hidden ${wide ? 'bg-ground' : ''}`}>
      <View className="gap-2 px-4 py-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ScanField ref={field} value={query} onChangeText={setQuery} onCamera={() => toggle('camera')} />
          </View>
          {!wide && (
            <IconButton
              icon={pane === 'keys' ? 'shopping-cart' : 'apps'}
              label={t(pane === 'keys' ? 'till.backToCart' : 'till.quickKeys')}
              tone="brand"
              className="bg-brand-soft"
              onPress={() => toggle('keys')}
            />
          )}
        </View>
        <ReaderStatus />
        <FullCountWarning />
      </View>
      {pane === 'camera' && <CameraPane onClose={() => onPane(null)} />}
      {searching && <SearchResults query={query} onPick={pick.run} onClear={() => setQuery('')} />}
      {showsKeys && <ItemPane onPick={pick.run} />}
      {!searching && !showsKeys && children}
      {outcome}
      {question}
    </View>
  );
};

export default ItemFinder;
