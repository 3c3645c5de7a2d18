import { Pressable, Text, View } from 'react-native';
import Icon from './Icon';
import { TONES } from './tones';

const Notice = ({ tone = 'neutral', title, message, actionLabel, onAction, className = '', children }) => {
  const { ground, text, icon } = TONES[tone];
  return (
    <View
      role={tone === 'bad' || tone === 'warn' ? 'alert' : 'status'}
      className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded px-3 ${ground} ${className}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View className={`flex-1 py-3 ${title ? 'min-w-52' : 'min-w-40'}`}>
        {title ? <Text className={`text-base font-bold ${text}`}>{title}</Text> : null}
        {message ? <Text className={`text-sm ${text}`}>{message}</Text> : null}
        {children}
      </View>
      {onAction && (
        <Pressable
          role="button"
          onPress={() => onAction()}
          className="min-h-12 justify-center px-1 active:opacity-60"
        >
          <Text className={`text-sm font-bold uppercase underline ${text}`}>{actionLabel}</Text>
        </Pressable>
      )}
    </View>
  );
};

export default Notice;
