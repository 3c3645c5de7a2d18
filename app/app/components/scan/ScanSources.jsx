import { useEffect } from 'react';
import { keepReaderConnected } from '../../devices/bluetooth/keepReaderConnected';
import { listenToKeys } from '../../devices/keyboard/listenToKeys';
import { usePreferences } from '../../preferences';
import KeyCatcher from './KeyCatcher';

/** Feeds the scan stream from both kinds of reader while someone is signed in. */
const ScanSources = () => {
  const address = usePreferences(({ reader }) => reader?.address);

  useEffect(() => listenToKeys(), []);
  useEffect(() => (address ? keepReaderConnected(address) : undefined), [address]);

  return <KeyCatcher />;
};

export default ScanSources;
