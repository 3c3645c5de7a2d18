import { Pressable, Text, View } from 'react-native';
import Icon from './Icon';

/** One choice among a few. With `multiple`, `value` is an array. */
const Chips = ({ label, options, value, onChange, multiple = false, className = '' }) => {
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);

  const handlePress = (option) => {
    if (!multiple) onChange(option.value);
    else
      onChange(isChosen(option) ? value.filter((other) => other !== option.value) : [...value, option.value]);
  };

  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={`flex-row flex-wrap gap-2 ${className}`}
    >
      {options.map((option) => (
        <Pressable
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={isChosen(option)}
          aria-label={option.label}
          onPress={() => handlePress(option)}
          className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1 rounded border px-3 active:bg-line ${isChosen(option) ? 'border-brand bg-brand-soft' : 'border-edge bg-surface'}`}
        >
          {multiple && isChosen(option) && <Icon name="check" size={18} tone="brand-dark" />}
          <Text
            className={`shrink text-sm font-semibold ${isChosen(option) ? 'text-brand-dark' : 'text-ink'}`}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

export default Chips;
