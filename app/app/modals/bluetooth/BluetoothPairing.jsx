import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import { bluetooth } from '../../devices/bluetooth/link';
import { useAction } from '../../hooks/useAction';
import BluetoothLinking from './BluetoothLinking';
import PairedDevices from './PairedDevices';

const CHECK_MS = 1000;

/**
 * Waits for something that is changed outside the app, in the system's settings or dialogs, and calls `onMet`.
 * Returns true once it is known not to hold yet. Both functions must keep their identity.
 */
const useCondition = (holds, onMet) => {
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    let isMounted = true;
    const check = async () => {
      const isMet = await holds();
      if (!isMounted) return;
      if (isMet) onMet();
      else setWaiting(true);
    };
    check();
    const timer = setInterval(check, CHECK_MS);
    return () => {
      isMounted = false;
      clearInterval(timer);
    };
  }, [holds, onMet]);

  return waiting;
};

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

/** Leads from the permission to a connected device, one small dialog a step. `onPaired` gets `{address, name}`. */
const BluetoothPairing = ({ title, onPaired, onCancel }) => {
  const [step, setStep] = useState('access');
  const [device, setDevice] = useState(null);
  const handleGranted = useCallback(() => setStep('power'), []);
  const handleOn = useCallback(() => setStep('list'), []);

  if (step === 'access') return <BluetoothAccess onGranted={handleGranted} onCancel={onCancel} />;
  if (step === 'power') return <BluetoothPower onOn={handleOn} onCancel={onCancel} />;
  if (!device) return <PairedDevices title={title} onChoose={setDevice} onCancel={onCancel} />;
  return <BluetoothLinking device={device} onLinked={onPaired} onCancel={() => setDevice(null)} />;
};

export default BluetoothPairing;
