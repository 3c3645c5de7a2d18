import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { bluetooth } from '../../devices/bluetooth/link';
import { useAction } from '../../hooks/useAction';

const CHECK_MS = 1000;

// Asked again and again, so that a device paired in the system's settings is there on the way back.
const PAIRED = {
  queryKey: ['bluetooth', 'paired'],
  queryFn: () => bluetooth.listPaired(),
  networkMode: 'always',
  refetchInterval: 2000,
  gcTime: 0,
};

const PairedDevices = ({ title, onChoose, onCancel }) => {
  const { t } = useTranslation();
  const { data: devices, error } = useQuery(PAIRED);

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={
        <ActionButton
          variant="secondary"
          label={t('scan.bluetooth.settings')}
          onPress={bluetooth.openSettings}
        />
      }
    >
      <ErrorNotice error={error} />
      {!devices && !error && <Spinner />}
      {devices?.length === 0 && (
        <EmptyState
          icon="bluetooth"
          title={t('scan.bluetooth.noneTitle')}
          message={t('scan.bluetooth.none')}
        />
      )}
      <View className="-mx-4">
        {devices?.map((device) => (
          <ListRow
            key={device.address}
            icon="bluetooth"
            title={device.name}
            subtitle={device.address}
            onPress={() => onChoose(device)}
          />
        ))}
      </View>
    </Dialog>
  );
};

const BluetoothLinking = ({ device, onLinked, onCancel }) => {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const handleLinked = useEffectEvent(() => onLinked(device));

  // Clearing the error is what tries again.
  useEffect(() => {
    if (error) return undefined;
    let isWanted = true;
    bluetooth.connect(device.address).then(
      // An attempt can't be called off, so one that succeeds too late is undone.
      () => (isWanted ? handleLinked() : bluetooth.disconnect(device.address)),
      (refusal) => isWanted && setError(refusal),
    );
    return () => {
      isWanted = false;
    };
  }, [device.address, error]);

  return (
    <Dialog
      title={t('scan.bluetooth.connecting', { name: device.name })}
      onClose={onCancel}
      footer={
        <>
          {error && <ActionButton label={t('common.retry')} onPress={() => setError(null)} />}
          <ActionButton variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      {error ? <ErrorNotice error={error} /> : <Spinner />}
    </Dialog>
  );
};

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
