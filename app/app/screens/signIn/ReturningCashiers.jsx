import { useState } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import { useCashiers } from '../../hooks/useCashiers';
import CodeEntry from '../../modals/cashiers/CodeEntry';

/** Those who stepped aside come back with their short code. */
const ReturningCashiers = () => {
  const cashiers = useCashiers();
  const [picked, setPicked] = useState(null);

  if (cashiers.length === 0 && !picked) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {cashiers.map((user) => (
        <ActionButton
          key={user.id}
          variant="secondary"
          icon="person"
          className="grow"
          label={user.displayName}
          onPress={() => setPicked(user)}
        />
      ))}
      {picked && <CodeEntry user={picked} onCancel={() => setPicked(null)} />}
    </View>
  );
};

export default ReturningCashiers;
