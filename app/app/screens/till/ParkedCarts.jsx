import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { listParkedCarts } from '../../data/till/savedCarts.js';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** With no cart parked, it shows `otherwise`. */
export const ParkedButton = ({ onPress, otherwise = null }) => {
  const { t } = useTranslation();
  const { data: parked } = useLocalQuery(['parkedCarts'], listParkedCarts, ['parked']);
  if (!parked?.length) return otherwise;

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

const ParkedCarts = ({ cart, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: parked } = useLocalQuery(['parkedCarts'], listParkedCarts, ['parked']);
  const swaps = parked?.length > 0 && cart.state.getState().cart.lines.length > 0;

  const resume = useAction(async (id) => {
    await cart.resume(id);
    onClose();
  });

  return (
    <Dialog rows title={t('till.parked.title')} subtitle={swaps && t('till.parked.swap')} onClose={onClose}>
      {parked?.length === 0 && (
        <EmptyState
          icon="pause"
          message={t('till.parked.empty')}
          actionLabel={t('till.backToCart')}
          onAction={onClose}
        />
      )}
      {parked?.map(({ id, label, names, parkedAt, total }) => (
        <ListRow
          key={id}
          title={label ?? names[0]}
          subtitle={`${t('till.lines', { count: names.length })} · ${format.dateTime(parkedAt)}`}
          value={format.money(total)}
          onPress={() => resume.run(id)}
        />
      ))}
    </Dialog>
  );
};

export default ParkedCarts;
