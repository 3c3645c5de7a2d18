import { Pressable, Text, View } from 'react-native';
import Icon from '../../components/Icon';
import StatusBadge from '../../components/StatusBadge';

/** The module that this user opens most, as the largest thing on Home. */
export const LeadTile = ({ icon, label, hint, onPress, testID }) => (
  <Pressable
    testID={testID}
    role="button"
    aria-label={label}
    onPress={onPress}
    className="min-h-24 flex-row items-center gap-4 rounded bg-brand p-4 active:bg-brand-dark md:min-h-36 md:px-8"
  >
    <Icon name={icon} size={48} tone="surface" />
    <View className="flex-1">
      <Text maxFontSizeMultiplier={1.2} className="text-[32px] leading-[40px] font-bold text-surface">
        {label}
      </Text>
      <Text maxFontSizeMultiplier={1.5} className="text-[16px] leading-[24px] text-surface">
        {hint}
      </Text>
    </View>
    <Icon name="chevron-right" size={32} tone="surface" />
  </Pressable>
);

export const ModuleTile = ({ icon, label, note, onPress, testID }) => (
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
