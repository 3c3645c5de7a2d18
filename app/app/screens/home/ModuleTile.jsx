import { Pressable, Text, View } from 'react-native';
import Icon from '../../components/Icon';
import StatusBadge from '../../components/StatusBadge';

const ModuleTile = ({ icon, label, note, onPress, testID }) => (
  <Pressable
    testID={testID}
    role="button"
    aria-label={note ? `${label}, ${note}` : label}
    onPress={onPress}
    className="min-h-14 grow flex-row items-center gap-2 rounded border border-line bg-surface px-2 py-1 active:bg-brand-soft md:min-h-20 md:gap-3 md:p-4"
  >
    <View className="h-10 w-10 items-center justify-center rounded bg-brand-soft">
      <Icon name={icon} tone="brand" />
    </View>
    <View className="flex-1 gap-1">
      <Text className="text-sm font-bold text-ink md:text-row">{label}</Text>
      {note ? <StatusBadge tone="warn" label={note} /> : null}
    </View>
  </Pressable>
);

export default ModuleTile;
