import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import GrowingList from '../../components/GrowingList';
import CartRow from './CartRow';

/** Newest first, so the last line scanned is in view without a scroll however long the cart is. */
const CartLines = ({ cart, onShown, onCamera }) => {
  const { t } = useTranslation();
  const list = useRef(null);
  const lines = useStore(cart.state, (state) => state.cart.lines);

  const newest = lines.at(-1);
  const isNewestMarked = useStore(cart.state, (state) => state.markedId === state.cart.lines.at(-1)?.id);
  useLayoutEffect(() => {
    if (isNewestMarked) list.current.scrollToTop();
  }, [isNewestMarked, newest]);

  // The list comes back at its top, so the mark goes there too.
  useLayoutEffect(() => {
    cart.mark(cart.state.getState().cart.lines.at(-1)?.id ?? null);
    onShown(true);
    return () => onShown(false);
  }, [cart, onShown]);

  return (
    <GrowingList
      ref={list}
      data={[...lines].reverse()}
      renderItem={(line) => <CartRow key={line.id} cart={cart} line={line} />}
      empty={
        <EmptyState
          icon="qr-code-scanner"
          message={t('till.empty')}
          actionLabel={t('till.useCamera')}
          onAction={onCamera}
        />
      }
    />
  );
};

export default CartLines;
