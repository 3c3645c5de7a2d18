import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import { dismissFailure } from '../../components/toast';
import { SCREENS } from '../../data/scanning/scanStream.js';
import { kindOfBooked } from '../../data/till/bookSale.js';
import { openCart } from '../../data/till/cart.js';
import { noteChangeGiven, readChangeDue } from '../../data/till/changeDue.js';
import { hasTenders } from '../../data/till/figures.js';
import { scanStream } from '../../devices/scanStream';
import { useAction } from '../../hooks/useAction';
import { useCashiers } from '../../hooks/useCashiers';
import { useData, useSession } from '../../hooks/useData';
import { useSideways, useWide } from '../../hooks/useLayout';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSoftKeyboard } from '../../hooks/useSoftKeyboard';
import ChangeCashier from '../../modals/cashiers/ChangeCashier';
import Payment from '../../modals/payment/Payment';
import Receipt from '../../modals/receipt/Receipt';
import RefundRequests from '../refunds/RefundRequests';
import BalanceDialogs from './BalanceDialogs';
import CartFooter from './CartFooter';
import CartLines from './CartLines';
import CartMenu from './CartMenu';
import CustomerBar from './CustomerBar';
import DiscountEntry from './DiscountEntry';
import ItemFinder from './ItemFinder';
import LineTools from './LineTools';
import ParkedCarts, { ParkedButton } from './ParkedCarts';
import UnsettledCards from './UnsettledCards';

// A tap on Undo that comes just after its toast has gone must not take payment.
const CLEAR_OF_PAY = 'mr-[50%]';

const scanBehind = (text, source) => void scanStream.scan(text, source, SCREENS);

/** Shown only where someone else could take the till with their code. */
const CashierButton = ({ onPress }) => {
  const { t } = useTranslation();
  const userId = useSession(({ user }) => user?.id);
  const isShared = useCashiers().some(({ id }) => id !== userId);
  return isShared ? (
    <IconButton icon="switch-account" label={t('cashiers.change')} onPress={onPress} />
  ) : null;
};

// Drawing all this again as a receipt opens and closes costs a quarter more per payment, and a third for the next scan.
const Counter = memo(({ cart, onSold }) => {
  const { t } = useTranslation();
  const sideways = useSideways();
  const wide = useWide() || sideways;
  const typing = useSoftKeyboard();
  const [pane, setPane] = useState(null);
  // 'in view', 'out of view', or null while something else takes the lines' place.
  const [markedLine, setMarkedLine] = useState('in view');
  const [dialog, setDialog] = useState(() => (hasTenders(cart.state.getState().cart) ? 'payment' : null));

  const handleClose = () => setDialog(null);
  const handlePaid = (record) => {
    setDialog(null);
    onSold(record);
  };
  const handleLateScan = (text, source) => {
    setDialog(null);
    scanBehind(text, source);
  };

  // A phone's header has room for one of these two, and the menu holds both.
  const cashierButton = <CashierButton onPress={() => setDialog('cashier')} />;
  const actions = (
    <>
      {wide && cashierButton}
      <ParkedButton otherwise={wide ? null : cashierButton} onPress={() => setDialog('parked')} />
      <IconButton icon="more-vert" label={t('till.menu')} onPress={() => setDialog('menu')} />
    </>
  );
  const lines = (
    <CartLines
      cart={cart}
      onMarkedLine={setMarkedLine}
      onCamera={pane === 'camera' ? undefined : () => setPane('camera')}
    />
  );
  // On a phone, the keyboard would otherwise leave no room for what a search finds.
  const footer = (
    <View className={typing && !wide ? 'hidden' : 'gap-2'}>
      {markedLine && <LineTools cart={cart} disabled={markedLine === 'out of view'} />}
      <CartFooter
        cart={cart}
        onPay={() => setDialog('payment')}
        onPaid={handlePaid}
        onDiscount={() => setDialog('discount')}
      />
    </View>
  );

  return (
    <Screen
      wide
      title={t('till.title')}
      actions={actions}
      footer={wide ? null : footer}
      toastClassName={wide ? CLEAR_OF_PAY : ''}
    >
      <UnsettledCards
        cart={cart}
        isSheetOpen={dialog === 'payment'}
        onPaid={handlePaid}
        onResumed={() => setDialog('payment')}
      />
      <CustomerBar cart={cart} onPress={() => setDialog('customer')} />
      <View className="flex-1 flex-row">
        <ItemFinder cart={cart} wide={wide} pane={pane} onPane={setPane} onOpen={setDialog}>
          {wide ? null : lines}
        </ItemFinder>
        {wide && (
          <View className="w-[44%] min-w-[340px] max-w-xl border-l border-line">
            {lines}
            <View className="border-t border-line px-4 py-3">{footer}</View>
          </View>
        )}
      </View>
      {dialog === 'menu' && <CartMenu cart={cart} onOpen={setDialog} onClose={handleClose} />}
      {dialog === 'cashier' && <ChangeCashier onClose={handleClose} />}
      {dialog === 'parked' && <ParkedCarts cart={cart} onClose={handleClose} />}
      {dialog === 'discount' && <DiscountEntry cart={cart} onClose={handleClose} />}
      <BalanceDialogs
        cart={cart}
        dialog={dialog}
        onPay={() => setDialog('payment')}
        onPaid={handlePaid}
        onClose={handleClose}
      />
      {dialog === 'payment' && (
        <Payment cart={cart} onPaid={handlePaid} onScan={handleLateScan} onClose={handleClose} />
      )}
    </Screen>
  );
});

const Till = ({ cart }) => {
  const data = useData();
  const [sale, setSale] = useState(null);

  const { run: showChangeDue } = useAction(async () => {
    const unfinished = await readChangeDue(data);
    if (unfinished) setSale(unfinished);
  });
  useEffect(() => void showChangeDue(), [showChangeDue]);

  // What went wrong with one customer's cart is not for the next one to read.
  useEffect(
    () => cart.state.subscribe((now, before) => now.cart.id !== before.cart.id && dismissFailure()),
    [cart],
  );

  const { run: handleDone } = useAction(() => {
    setSale(null);
    return noteChangeGiven(data, sale);
  });

  return (
    <>
      <Counter cart={cart} onSold={setSale} />
      {sale && (
        <Receipt kind={kindOfBooked(sale)} record={sale} onScan={scanBehind} onDone={handleDone}>
          {sale.exchange && <RefundRequests saleId={sale.exchange.saleId} />}
        </Receipt>
      )}
    </>
  );
};

const TillScreen = () => {
  const { t } = useTranslation();
  const { data: cart } = useLocalQuery(['cart'], openCart, [], { structuralSharing: false });

  return cart ? (
    <Till cart={cart} />
  ) : (
    <Screen title={t('till.title')}>
      <Spinner />
    </Screen>
  );
};

export default TillScreen;
