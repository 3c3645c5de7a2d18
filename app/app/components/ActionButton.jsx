import { ActivityIndicator, Pressable, Text } from 'react-native';
import colors from '../colors.json';
import { useAfterScans } from '../hooks/useAfterScans';
import { useLargeText } from '../hooks/useLayout';
import Icon from './Icon';

const VARIANTS = {
  primary: { box: 'border-brand bg-brand active:bg-brand-dark', tone: 'surface', raised: true },
  danger: { box: 'border-bad bg-bad active:opacity-80', tone: 'surface', raised: true },
  secondary: { box: 'border-brand bg-surface active:bg-brand-soft', tone: 'brand' },
  caution: { box: 'border-bad bg-surface active:bg-bad-soft', tone: 'bad' },
  quiet: { box: 'border-transparent active:bg-brand-soft', tone: 'brand' },
};
const DISABLED = { box: 'border-line bg-line active:bg-line', tone: 'muted' };
const RAISED = { boxShadow: '0 1px 3px rgba(28, 25, 23, 0.3)' };
const RIPPLE = { color: 'rgba(28, 25, 23, 0.12)', foreground: true };

const ActionButton = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  large = false,
  className = '',
  ...rest
}) => {
  const largeText = useLargeText();
  const handlePress = useAfterScans(() => disabled || busy || onPress());
  // Capitals are a third wider, which large text can't spare.
  const type = largeText ? 'text-sm leading-4' : `uppercase ${large ? 'text-row' : 'text-sm'}`;
  const { box, tone, raised } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={handlePress}
      android_ripple={RIPPLE}
      style={raised ? RAISED : undefined}
      className={`max-w-full flex-row items-center justify-center gap-2 overflow-hidden rounded border py-2 ${largeText ? 'px-2' : 'px-3'} ${large ? 'min-h-14' : 'min-h-12'} ${box} ${className}`}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={large ? 24 : 20} tone={tone} />}
      <Text style={{ color: colors[tone] }} className={`shrink text-center font-bold ${type}`}>
        {label}
      </Text>
    </Pressable>
  );
};

export default ActionButton;
