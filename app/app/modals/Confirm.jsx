import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from '../components/ActionButton';
import Dialog from '../components/Dialog';
import { useAction } from '../hooks/useAction';

const Confirm = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const confirm = useAction(onConfirm);

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        variant="secondary"
        className="grow"
        label={cancelLabel ?? t('common.back')}
        onPress={onCancel}
      />
      <ActionButton
        variant={danger ? 'danger' : 'primary'}
        className="grow"
        label={confirmLabel ?? t('common.confirm')}
        busy={confirm.busy}
        onPress={confirm.run}
      />
    </View>
  );

  return (
    <Dialog title={title} onClose={onCancel} footer={footer}>
      {message ? <Text className="text-base text-ink">{message}</Text> : null}
      {children}
    </Dialog>
  );
};

export default Confirm;
