import { useNavigation } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { Decimal, QUANTITY_PLACES } from '../../../../rules/index.js';
import { needsWeight } from '../../data/scanning/measure.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useTypedKeys } from '../../hooks/useTypedKeys';
import Confirm from '../../modals/Confirm';
import NumberEntry from '../../modals/NumberEntry';
import IconButton from '../IconButton';
import CameraPane from '../scan/CameraPane';
import ReaderStatus from '../scan/ReaderStatus';
import ScanField from '../scan/ScanField';
import { useProductScan } from '../scan/useProductScan';
import FullCountWarning from '../warehouse/FullCountWarning';
import QuickKeys from './QuickKeys';
import SearchResults from './SearchResults';

/** Every way to get an item into the cart. On a phone, `children` is the cart, which a search covers. */
const ItemFinder = ({ cart, wide, pane, onPane, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const field = useRef(null);
  const [query, setQuery] = useState('');
  const [question, setQuestion] = useState(null);
  const [turns] = useState(() => new Mutex());
  const asked = useRef(0);

  // A scan and a tap may each have a question, and neither must replace the other's.
  const ask = (about, hit) =>
    turns.runExclusive(async () => {
      const number = (asked.current += 1);
      const answer = await new Promise((resolve) => setQuestion({ number, about, hit, resolve }));
      setQuestion(null);
      return answer;
    });

  const sell = async (hit) => {
    const { product, price, stockQty, lot, expiry } = hit;
    if (hit.expired) scanFeedback('refused');
    if (hit.expired && !(await ask('expiry', hit))) return false;
    const qty = product.active && needsWeight(hit) ? await ask('weight', hit) : hit.qty;
    if (qty === null) return false;
    await cart.add({ product, qty, unitPrice: price, stockQty, lot, expiry });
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
    onOther: ({ kind, saleId }) => {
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
      {showsKeys && <QuickKeys onPick={pick.run} />}
      {!searching && !showsKeys && children}
      {outcome}
      {question?.about === 'weight' && (
        <NumberEntry
          title={t('till.weight')}
          subtitle={question.hit.product.name}
          key={question.number}
          places={QUANTITY_PLACES}
          unit={t('till.kg')}
          confirmLabel={t('till.add')}
          validate={(qty) => (new Decimal(qty).gt(0) ? null : t('errors.quantity_empty'))}
          onSubmit={question.resolve}
          onCancel={() => question.resolve(null)}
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
          onConfirm={() => question.resolve(true)}
          onCancel={() => question.resolve(false)}
        />
      )}
    </View>
  );
};

export default ItemFinder;
