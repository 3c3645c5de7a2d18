import { AppState } from 'react-native';
import { create } from 'zustand';
import { createSerialFrames } from '../../data/scanning/serialFrames.js';
import { scanStream } from '../scanStream';
import { bluetooth } from './link';

// Android tells nobody of a link that was lost while the app slept, so the link is looked at in turns.
const CHECK_MS = 3000;

/** The state of the serial reader's link: 'connecting', 'connected', or the code of the refusal that keeps it away. */
export const useReaderStatus = create(() => 'connecting');

/** Feeds the scan stream from the reader at `address`, and connects again whenever the link is lost. */
export const keepReaderConnected = (address) => {
  const frames = createSerialFrames((code) => scanStream.scan(code, 'serial'));
  let stopListening = null;
  let isChecking = false;
  let isStopped = false;

  const report = (status) => {
    if (!isStopped) useReaderStatus.setState(status);
  };

  const letGo = () => {
    stopListening?.();
    stopListening = null;
    frames.drop();
  };

  const check = async () => {
    if (isChecking) return;
    isChecking = true;
    try {
      if (stopListening && (await bluetooth.isConnected(address))) return;
      if (stopListening) report('connecting');
      letGo();
      // Stopping closes the link after any attempt that is under way, but not after one that starts later.
      if (!isStopped) await bluetooth.connect(address);
      if (isStopped) return;
      stopListening = bluetooth.listen(address, frames.add);
      report('connected');
    } catch (refusal) {
      report(refusal.code);
    } finally {
      isChecking = false;
    }
  };

  report('connecting');
  check();
  const timer = setInterval(check, CHECK_MS);
  const waking = AppState.addEventListener('change', (state) => state === 'active' && check());

  return () => {
    isStopped = true;
    clearInterval(timer);
    waking.remove();
    letGo();
    // Left open, the link would save up scans and hand them to whoever signs in next.
    bluetooth.disconnect(address);
  };
};
