import { useState } from 'react';
import { Text, TextInput, View } from 'react-native';
import colors from '../colors.json';
import { useScanGuard } from '../hooks/useScanGuard';

const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 };

const TextField = ({
  label,
  hideLabel,
  error,
  hint,
  trailing,
  className = '',
  onBlur,
  value,
  onChangeText,
  onSubmitEditing,
  ...input
}) => {
  const [focused, setFocused] = useState(false);
  const guard = useScanGuard({ value, onChangeText, onSubmitEditing });
  const restingBorder = focused ? 'border-brand' : 'border-edge';

  const handleBlur = (event) => {
    setFocused(false);
    onBlur?.(event);
  };

  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && <Text className="text-sm font-semibold text-ink">{label}</Text>}
      <View
        className={`flex-row items-center rounded bg-surface ${focused ? 'border-2 p-0' : 'border p-px'} ${error ? 'border-bad' : restingBorder}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          style={NO_OUTLINE}
          className="min-h-12 min-w-0 flex-1 px-3 py-2 text-[1rem] text-ink web:text-ellipsis"
          {...input}
          {...guard}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" className="text-sm text-bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text className="text-sm text-muted">{hint}</Text> : null}
    </View>
  );
};

export default TextField;
