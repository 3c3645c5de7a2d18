import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../EmptyState';
import LongList from '../LongList';
import CartRow from './CartRow';

/** Newest first, so the last line scanned is in view without a scroll however long the cart is. */
const CartLines = ({ cart, onCamera }) => {
  const { t } = useTranslation();
  const list = useRef(null);
  const lines = useStore(cart.state, (state) => state.cart.lines);
  const newestFirst = useMemo(() => [...lines].reverse(), [lines]);
  const renderLine = useCallback(({ item }) => <CartRow cart={cart} line={item} />, [cart]);

  const newest = lines.at(-1);
  useLayoutEffect(() => {
    if (cart.state.getState().markedId === newest?.id) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [cart, newest]);

  if (lines.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="grow"
      >
        <EmptyState
          icon="qr-code-scanner"
          message={t('till.empty')}
          actionLabel={t('till.useCamera')}
          onAction={onCamera}
        />
      </ScrollView>
    );
  }
  return <LongList ref={list} data={newestFirst} renderItem={renderLine} drawDistance={64} />;
};

export default CartLines;
