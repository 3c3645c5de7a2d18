import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import GrowingList from '../../components/GrowingList';
import CartRow from './CartRow';

// A sliver of a row doesn't say which item it is.
const LEAST_SHOWN = 16;

/** Newest first, so the last line scanned is in view without a scroll however long the cart is. */
const CartLines = ({ cart, onMarkedLine, onCamera }) => {
  const { t } = useTranslation();
  const list = useRef(null);
  const frame = useRef(null);
  const markedRow = useRef(null);
  const lines = useStore(cart.state, (state) => state.cart.lines);

  const newest = lines.at(-1);
  const markedId = useStore(cart.state, (state) => state.markedId);
  const isNewestMarked = markedId === newest?.id;
  useLayoutEffect(() => {
    if (isNewestMarked) list.current.scrollToTop();
  }, [isNewestMarked, newest]);

  // The list comes back at its top, so the mark goes there too.
  useLayoutEffect(() => {
    cart.mark(cart.state.getState().cart.lines.at(-1)?.id ?? null);
    onMarkedLine('in view');
    return () => onMarkedLine(null);
  }, [cart, onMarkedLine]);

  // The quantity bar must not change a line that the cashier can't see. A row far down is not even drawn.
  const locateMark = () =>
    frame.current?.measureInWindow((_left, top, width, height) => {
      // Under another screen there is nothing to measure.
      if (!width || !frame.current) return;
      if (!markedRow.current) onMarkedLine(markedId ? 'out of view' : 'in view');
      markedRow.current?.measureInWindow((_x, y, _rowWidth, rowHeight) => {
        const shown = Math.min(y + rowHeight, top + height) - Math.max(y, top);
        if (frame.current) onMarkedLine(shown >= LEAST_SHOWN ? 'in view' : 'out of view');
      });
    });
  const handleChange = useEffectEvent(locateMark);
  useEffect(() => void handleChange(), [markedId, lines]);

  return (
    <View ref={frame} collapsable={false} className="flex-1" onLayout={locateMark}>
      <GrowingList
        ref={list}
        onScroll={locateMark}
        data={[...lines].reverse()}
        renderItem={(line) => (
          <View key={line.id} ref={line.id === markedId ? markedRow : undefined} collapsable={false}>
            <CartRow cart={cart} line={line} />
          </View>
        )}
        empty={
          <EmptyState
            icon="qr-code-scanner"
            message={t('till.empty')}
            actionLabel={t('till.useCamera')}
            onAction={onCamera}
          />
        }
      />
    </View>
  );
};

export default CartLines;
