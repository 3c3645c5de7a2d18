import { Text, View } from 'react-native';
import Icon from './Icon';
import { TONES } from './tones';

const StatusBadge = ({ tone = 'neutral', label, icon, maxScale }) => (
  <View className="flex-row">
    <View className={`shrink flex-row items-center gap-1 rounded px-2 py-0.5 ${TONES[tone].ground}`}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        maxFontSizeMultiplier={maxScale}
        className={`shrink font-semibold ${maxScale ? 'text-[14px] leading-[20px]' : 'text-sm'} ${TONES[tone].text}`}
      >
        {label}
      </Text>
    </View>
  </View>
);

export default StatusBadge;
