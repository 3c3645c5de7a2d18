import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import { dismissToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useAfterScans } from '../../hooks/useAfterScans';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';
import { useTypedKeys } from '../../hooks/useScan';
import CartTotals from './CartTotals';
import { DiscountApproval } from './DiscountEntry';
import ExchangeNotice from './ExchangeNotice';

// Tab would have to pass every quick key and every line. No browser keeps this key for itself.
const PAY_KEY = 'F2';

const NAMED = 2;

const namesOf = (lines) => {
  const names = [...new Set(lines.map(({ name }) => name))];
  return names.slice(0, NAMED).join(', ') + (names.length > NAMED ? '…' : '');
};

const selectChanges = ({ cart: { lines } }) => ({
  retired: namesOf(lines.filter(({ isRetired }) => isRetired)),
  repriced: namesOf(lines.filter(({ formerPrice }) => formerPrice)),
});

/** What the catalog changed under the cart since its items were scanned. */
const CatalogNotice = ({ cart }) => {
  const { t } = useTranslation();
  const { retired, repriced } = useStore(cart.state, useShallow(selectChanges));
  const message = [
    retired && t('till.catalog.retired', { names: retired }),
    repriced && t('till.catalog.repriced', { names: repriced }),
  ];
  return retired || repriced ? <Notice tone="warn" message={message.filter(Boolean).join('\n')} /> : null;
};

const CartFooter = ({ cart, onPay, onPaid, onDiscount }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const state = useStore(cart.state);
  const isEmpty = state.cart.lines.length === 0;
  const { isPending } = state.settlement;
  const largeText = useLargeText();
  const [subject, setSubject] = useState(null);

  const pay = useAction(async (exactCash) => {
    // An offer to undo would change the total under the customer's payment.
    dismissToast();
    const { settlement, toApprove } = cart.state.getState();
    if (toApprove && !isPending) return setSubject(toApprove);
    if (!exactCash && !settlement.isPaid) return onPay();
    const { sale } = await (settlement.isPaid ? cart.complete() : cart.payCash(settlement.cashDue));
    return sale && onPaid(sale);
  });

  const handlePayKey = useAfterScans(() => pay.run(false));
  useTypedKeys((key) => key === PAY_KEY && handlePayKey(), { enabled: !isEmpty });

  const approve = useAction(async (approval) => {
    setSubject(null);
    await cart.approveDiscounts(approval);
  });

  return (
    <>
      {state.isUnsaved && <Notice tone="bad" message={t('till.unsaved')} />}
      {isPending && <Notice tone="warn" message={t('errors.tender_pending')} />}
      {state.toApprove && (
        <Notice
          tone="warn"
          message={t('till.discount.outgrown', { percent: format.percent(state.toApprove.percent) })}
        />
      )}
      {state.cart.exchange && <ExchangeNotice cart={cart} />}
      <CatalogNotice cart={cart} />
      <CartTotals cart={cart} onDiscount={onDiscount} />
      <View className="flex-row flex-wrap gap-2">
        {/* Large text leaves the total no room for Discount, and the payment sheet has a key for exact cash. */}
        {largeText ? (
          <ActionButton
            variant="secondary"
            className="grow"
            label={t('till.discount.short')}
            aria-label={t('till.cartDiscount')}
            disabled={isEmpty}
            onPress={onDiscount}
          />
        ) : (
          <ActionButton
            variant="secondary"
            className="grow"
            label={t('till.exactCash')}
            disabled={isEmpty || isPending}
            onPress={() => pay.run(true)}
          />
        )}
        <ActionButton
          large
          className="min-w-36 grow-[3]"
          label={t('till.pay')}
          disabled={isEmpty}
          onPress={() => pay.run(false)}
        />
      </View>
      {subject && (
        <DiscountApproval subject={subject} onApproved={approve.run} onCancel={() => setSubject(null)} />
      )}
    </>
  );
};

export default CartFooter;
