import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keepReaderConnected } from '../../devices/bluetooth/keepReaderConnected';
import { listenToKeys } from '../../devices/keyboard/listenToKeys';
import { scanStream } from '../../devices/scanStream';
import { usePreferences } from '../../preferences';
import { toast } from '../toast';
import KeyCatcher from './KeyCatcher';

/** Feeds the scan stream from both kinds of reader while someone is signed in, and shows when a scan goes nowhere. */
const ScanSources = () => {
  const { t } = useTranslation();
  const address = usePreferences(({ reader }) => reader?.address);

  useEffect(() => listenToKeys(), []);
  useEffect(() => (address ? keepReaderConnected(address) : undefined), [address]);
  // A beep is lost in a noisy shop, or on a muted device.
  useEffect(
    () =>
      scanStream.onNotTaken(({ inDialog }) =>
        toast(t(inDialog ? 'scan.notTaken.dialog' : 'scan.notTaken.screen'), { tone: 'bad' }),
      ),
    [t],
  );

  return <KeyCatcher />;
};

export default ScanSources;
