import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import colors from '../colors.json';

const Icon = ({ name, size = 24, tone = 'ink' }) => (
  <MaterialIcons name={name} size={size} color={colors[tone]} aria-hidden />
);

export default Icon;
