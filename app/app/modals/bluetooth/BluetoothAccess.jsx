import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import { bluetooth } from '../../devices/bluetooth/link';
import { useAction } from '../../hooks/useAction';
import { useCondition } from '../../hooks/useCondition';

const BluetoothAccess = ({ onGranted, onCancel }) => {
  const { t } = useTranslation();
  const waiting = useCondition(bluetooth.hasAccess, onGranted);
  const [blocked, setBlocked] = useState(false);

  const { run: handleAllow, busy } = useAction(async () => {
    const answer = await bluetooth.requestAccess();
    if (answer === 'granted') onGranted();
    else setBlocked(answer === 'never_ask_again');
  });

  if (!waiting) return null;
  return (
    <Dialog
      title={t('scan.bluetooth.accessTitle')}
      onClose={onCancel}
      footer={
        blocked ? (
          <ActionButton label={t('scan.openSettings')} onPress={() => Linking.openSettings()} />
        ) : (
          <ActionButton label={t('scan.bluetooth.allow')} busy={busy} onPress={handleAllow} />
        )
      }
    >
      <Text className="text-base text-ink">
        {t(blocked ? 'scan.bluetooth.blocked' : 'scan.bluetooth.access')}
      </Text>
    </Dialog>
  );
};

export default BluetoothAccess;
