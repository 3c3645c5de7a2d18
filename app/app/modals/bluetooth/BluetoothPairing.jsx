import { useCallback, useState } from 'react';
import BluetoothAccess from './BluetoothAccess';
import BluetoothLinking from './BluetoothLinking';
import BluetoothPower from './BluetoothPower';
import PairedDevices from './PairedDevices';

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
