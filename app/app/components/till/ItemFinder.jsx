import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useProductScan } from '../../hooks/useProductScan';
import { useWide } from '../../hooks/useWide';
import Confirm from '../../modals/Confirm';
import NumberEntry from '../../modals/NumberEntry';
import IconButton from '../IconButton';
import CameraPane from '../scan/CameraPane';
import ReaderStatus from '../scan/ReaderStatus';
import ScanField from '../scan/ScanField';
import FullCountWarning from '../warehouse/FullCountWarning';
import QuickKeys from './QuickKeys';
import SearchResults from './SearchResults';

/** Every way to get an item into the cart. On a phone, `children` is the cart, which a search covers. */
const ItemFinder = ({ cart, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const wide = useWide();
  const field = useRef(null);
  const [query, setQuery] = useState('');
  const [pane, setPane] = useState(null);
  const [question, setQuestion] = useState(null);

  const sell = async ({ product, qty, price, stockQty, lot, expiry }) => {
    await cart.add({ product, qty, unitPrice: price, stockQty, lot, expiry });
    setQuestion(null);
    setQuery('');
    setPane((open) => (open === 'keys' ? null : open));
  };

  const handleProduct = (hit) => {
    if (hit.expired) return setQuestion({ about: 'expiry', hit });
    if (hit.product.unit === 'kg' && !hit.measured) return setQuestion({ about: 'weight', hit });
    return sell(hit);
  };

  const outcome = useProductScan({
    onProduct: handleProduct,
    onSearch: (text) => {
      setQuery(text);
      field.current?.focus();
    },
    onOther: ({ kind, saleId }) => {
      if (kind !== 'receipt') return undefined;
      navigation.navigate('SaleDetail', { saleId });
      return true;
    },
  });

  const pick = useAction((product) => {
    Keyboard.dismiss();
    return handleProduct({ product });
  });

  const toggle = (name) => setPane((open) => (open === name ? null : name));
  const searching = query.trim() !== '';
  const showsKeys = !searching && (wide || pane === 'keys');

  return (
    <View className={`flex-1 ${wide ? 'bg-ground' : ''}`}>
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
      {pane === 'camera' && <CameraPane onClose={() => setPane(null)} />}
      {searching && <SearchResults query={query} onPick={pick.run} onClear={() => setQuery('')} />}
      {showsKeys && <QuickKeys onPick={pick.run} />}
      {!searching && !showsKeys && children}
      {outcome}
      {question?.about === 'weight' && (
        <NumberEntry
          title={t('till.weight')}
          subtitle={question.hit.product.name}
          places={3}
          unit={t('till.kg')}
          confirmLabel={t('till.add')}
          onSubmit={(qty) => sell({ ...question.hit, qty })}
          onCancel={() => setQuestion(null)}
        />
      )}
      {question?.about === 'expiry' && (
        <Confirm
          danger
          title={t('till.expired.title')}
          message={t('till.expired.message', {
            name: question.hit.product.name,
            date: format.date(question.hit.expiry),
          })}
          confirmLabel={t('till.expired.sell')}
          cancelLabel={t('till.expired.refuse')}
          onConfirm={() => handleProduct({ ...question.hit, expired: false })}
          onCancel={() => setQuestion(null)}
        />
      )}
    </View>
  );
};

export default ItemFinder;
