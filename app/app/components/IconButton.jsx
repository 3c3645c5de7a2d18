import { Pressable } from 'react-native';
import Icon from './Icon';

const IconButton = ({ icon, label, onPress, tone = 'ink', disabled = false, className = '', ...rest }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={`h-12 w-12 items-center justify-center rounded active:bg-line ${className}`}
    {...rest}
  >
    <Icon name={icon} tone={disabled ? 'edge' : tone} />
  </Pressable>
);

export default IconButton;
