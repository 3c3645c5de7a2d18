import { Text } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';

const RunningTotal = ({ cart }) => {
  const format = useFormat();
  const total = useStore(cart.state, ({ priced }) => priced.total);
  return <Text className="text-xl font-bold tabular-nums text-surface">{format.money(total)}</Text>;
};

export default RunningTotal;
