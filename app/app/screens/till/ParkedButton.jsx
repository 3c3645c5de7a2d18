import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import { listParkedCarts } from '../../data/till/savedCarts.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import Icon from '../../components/Icon';

const ParkedButton = ({ onPress }) => {
  const { t } = useTranslation();
  const { data: parked } = useLocalQuery(['parkedCarts'], listParkedCarts, ['parked']);
  if (!parked?.length) return null;

  return (
    <Pressable
      role="button"
      aria-label={t('till.parked.button', { count: parked.length })}
      onPress={onPress}
      className="min-h-12 min-w-12 flex-row items-center justify-center rounded px-1 active:bg-line"
    >
      <Icon name="pause-circle-outline" tone="brand" />
      <Text className="text-base font-bold text-brand">{parked.length}</Text>
    </Pressable>
  );
};

export default ParkedButton;
