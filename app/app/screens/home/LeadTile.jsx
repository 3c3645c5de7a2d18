import { Pressable, Text, View } from 'react-native';
import Icon from '../../components/Icon';

/** The module that this user opens most, as the largest thing on Home. */
const LeadTile = ({ icon, label, hint, onPress, testID }) => (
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

export default LeadTile;
