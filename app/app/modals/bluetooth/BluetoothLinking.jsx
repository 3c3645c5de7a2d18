import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import ErrorNotice from '../../components/ErrorNotice';
import Spinner from '../../components/Spinner';
import { bluetooth } from '../../devices/bluetooth/link';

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

export default BluetoothLinking;
