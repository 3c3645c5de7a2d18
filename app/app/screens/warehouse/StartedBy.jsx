import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useNameOf } from '../../hooks/useNameOf';

/** Who has a delivery or an order open on another device. */
const StartedBy = ({ userIds }) => {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  if (userIds.length === 0) return null;
  return (
    <Text className="text-sm font-semibold text-warn">
      {t('warehouse.startedBy', { names: userIds.map(nameOf).join(', ') })}
    </Text>
  );
};

export default StartedBy;
