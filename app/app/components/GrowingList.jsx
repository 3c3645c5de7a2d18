import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const SCREEN_HEADER = 56;

/**
 * A list of bounded length that changes with every key or scan. It draws from its top to a little past what is in
 * view, in one pass. `LongList` places each row itself, so it measures them all again at every change.
 * No row may be lower than `lowestRow`, so that the rows drawn always reach past what is in view.
 */
const GrowingList = ({ ref, data, renderItem, empty, lowestRow = 56, onScroll, ...rest }) => {
  const height = useWindowDimensions().height - SCREEN_HEADER;
  const [screensScrolled, setScreensScrolled] = useState(0);
  const rows = Math.ceil((height * (1 + 2 * screensScrolled)) / lowestRow);

  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    // Even a scroll that goes nowhere makes a browser lay out the page on the spot.
    scrollToTop: () => screensScrolled > 0 && view.current.scrollTo({ y: 0, animated: false }),
  }));

  const handleScroll = ({ nativeEvent }) => {
    setScreensScrolled(Math.ceil(Math.max(0, nativeEvent.contentOffset.y) / height));
    onScroll?.();
  };

  return (
    <ScrollView
      ref={view}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      className="flex-1"
      contentContainerClassName="grow"
      {...rest}
    >
      {data.length === 0 ? empty : data.slice(0, rows).map(renderItem)}
    </ScrollView>
  );
};

export default GrowingList;
