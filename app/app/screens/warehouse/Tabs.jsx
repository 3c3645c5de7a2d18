import { Pressable, Text, View } from 'react-native';

/** A screen's uses, under its header. Four chips would take two rows on a small phone. */
const Tabs = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} className="mb-1 flex-row flex-wrap border-b border-line">
    {options.map((option) => {
      const isChosen = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isChosen}
          aria-label={option.label}
          onPress={() => onChange(option.value)}
          className={`min-h-12 min-w-12 grow items-center justify-center border-b-2 px-1 active:bg-line ${isChosen ? 'border-brand bg-brand-soft' : 'border-transparent bg-surface'}`}
        >
          <Text className={`text-sm font-semibold ${isChosen ? 'text-brand-dark' : 'text-ink'}`}>
            {option.label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);

export default Tabs;
