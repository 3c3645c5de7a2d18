import { Pressable, Text, View } from 'react-native';
import { useLargeText } from '../hooks/useLayout';
import Icon from './Icon';

/** `icon` leads the row and `mark`, a tick or an arrow, ends it. Large text puts `value` and `trailing` under the title. */
const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  mark,
  trailing,
  onPress,
  selected,
  label,
  children,
  ...rest
}) => {
  const stacked = useLargeText();
  const layout = `min-h-16 flex-row items-center gap-3 border-b border-line px-4 py-2 ${selected ? 'bg-brand-soft' : 'bg-surface'}`;
  const ending =
    value != null || trailing ? (
      <View className={stacked ? 'flex-row flex-wrap items-center gap-x-3' : 'max-w-[50%] items-end gap-1'}>
        {value != null && (
          <Text className="text-right text-row font-bold tabular-nums text-ink">{value}</Text>
        )}
        {trailing}
      </View>
    ) : null;
  const content = (
    <>
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded bg-brand-soft">
          <Icon name={icon} tone="brand" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text className="text-row font-bold text-ink">{title}</Text>
        {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
        {children}
        {stacked && ending}
      </View>
      {!stacked && ending}
      {mark && <Icon name={mark} tone={selected ? 'brand' : 'muted'} />}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${layout} active:bg-line`}
      {...rest}
    >
      {content}
    </Pressable>
  ) : (
    <View className={layout} {...rest}>
      {content}
    </View>
  );
};

export default ListRow;
