import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import { bluetooth } from '../../devices/bluetooth/link';
import { useAction } from '../../hooks/useAction';
import { useCondition } from '../../hooks/useCondition';

const BluetoothPower = ({ onOn, onCancel }) => {
  const { t } = useTranslation();
  const waiting = useCondition(bluetooth.isOn, onOn);
  const { run: handleSwitchOn, busy } = useAction(bluetooth.switchOn);

  if (!waiting) return null;
  return (
    <Dialog
      title={t('scan.bluetooth.offTitle')}
      onClose={onCancel}
      footer={<ActionButton label={t('scan.bluetooth.switchOn')} busy={busy} onPress={handleSwitchOn} />}
    >
      <Text className="text-base text-ink">{t('scan.bluetooth.off')}</Text>
    </Dialog>
  );
};

export default BluetoothPower;
