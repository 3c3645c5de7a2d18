import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

// FlashList otherwise holds the scroll position, which hides a row that is added at the top.
const FOLLOW_DATA = { disabled: true };

// It otherwise lays out a first view two rows at a time.
const FIRST_VIEW = { initialDrawBatchSize: 16 };

const idOf = ({ id }) => id;

// Drawing ahead of the scroll more than doubles the rows of a first view, and of every change of filter.
const AHEAD = { atTop: 50, scrolled: 400 };

const LongList = ({ data, empty = <EmptyState />, loading = false, keyExtractor = idOf, ...rest }) => {
  const [isScrolled, setScrolled] = useState(false);
  return (
    <View className="flex-1">
      <FlashList
        data={data ?? []}
        keyExtractor={keyExtractor}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_DATA}
        ListEmptyComponent={loading ? <Spinner /> : empty}
        drawDistance={isScrolled ? AHEAD.scrolled : AHEAD.atTop}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        overrideProps={FIRST_VIEW}
        tabIndex={0}
        {...rest}
      />
    </View>
  );
};

export default LongList;
