import { Text, View } from 'react-native';

const FigureRow = ({ label, value, strong = false, ...rest }) => (
  <View className="flex-row flex-wrap items-baseline justify-between gap-x-3" {...rest}>
    <Text className={`shrink ${strong ? 'text-row font-bold text-ink' : 'text-base text-muted'}`}>
      {label}
    </Text>
    <Text
      className={`shrink grow text-right tabular-nums text-ink ${strong ? 'text-xl font-bold' : 'text-base'}`}
    >
      {value}
    </Text>
  </View>
);

export default FigureRow;
