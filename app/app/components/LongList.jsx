import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

// FlashList otherwise holds the scroll position, which hides a row that is added at the top.
const FOLLOW_DATA = { disabled: true };

const LongList = ({
  data,
  empty = <EmptyState />,
  loading = false,
  keyExtractor = ({ id }) => id,
  ...rest
}) => (
  <View className="flex-1">
    <FlashList
      data={data ?? []}
      keyExtractor={keyExtractor}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_DATA}
      ListEmptyComponent={loading ? <Spinner /> : empty}
      tabIndex={0}
      {...rest}
    />
  </View>
);

export default LongList;
