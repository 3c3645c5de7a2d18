// Bluetooth Classic serial links, shared by the reader and the printer.
import { Mutex } from 'async-mutex';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Classic from 'react-native-bluetooth-classic';
import { Refusal } from '../../../../rules/index.js';

const IS_ANDROID = Platform.OS === 'android';
// Before Android 12 the permission comes with the install. iOS asks by itself at the first call.
const mustAsk = () => IS_ANDROID && Platform.Version >= 31;
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

// With no delimiter the library hands over bytes as they come, whatever suffix the reader sends.
// iOS crashes on a charset's name, and wants Core Foundation's number for Latin-1.
const OPTIONS = { delimiter: '', charset: IS_ANDROID ? 'ISO-8859-1' : 0x0201 };

// iOS drops what its stream has no room for, and a small printer's buffer overflows just as silently.
const CHUNK_BYTES = 128;
const CHUNK_PAUSE_MS = 20;
const READ_MS = 40;

// A printer takes one link at a time. This long lets its last bytes leave, and a drawer's kick share a receipt's link.
const IDLE_MS = 3000;

// iOS answers before the link's two streams are open, and then sleeps for half a second on each.
const IOS_OPENING_MS = 1200;

const IOS_WAKE_MS = 2000;
const IOS_WAKE_STEP_MS = 50;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const queues = new Map();

// Android rejects a second attempt to connect while one is under way, and two writes must not interleave.
const inTurn = (address, work) => {
  if (!queues.has(address)) queues.set(address, new Mutex());
  return queues.get(address).runExclusive(work);
};

const hasAccess = async () => !mustAsk() || PermissionsAndroid.check(CONNECT);

let awake;

const waitUntilOn = async () => {
  for (let waitedMs = 0; waitedMs < IOS_WAKE_MS; waitedMs += IOS_WAKE_STEP_MS) {
    if (await Classic.isBluetoothEnabled()) return;
    await pause(IOS_WAKE_STEP_MS);
  }
};

// On iOS the first question of a launch creates Core Bluetooth's manager, whose unknown state reads as "off".
const isOn = async () => {
  if (!IS_ANDROID) await (awake ??= waitUntilOn());
  return Classic.isBluetoothEnabled();
};

// Android throws a SecurityException, which ends the app, at a call made without the permission.
const whenReady = async (work) => {
  if (!(await hasAccess())) throw new Refusal('bluetooth_denied');
  if (!(await isOn())) throw new Refusal('bluetooth_off');
  try {
    return await work();
  } catch (error) {
    throw new Refusal('bluetooth_unreachable', error.message);
  }
};

const open = async (address) => {
  if (await Classic.isDeviceConnected(address)) return;
  await Classic.connectToDevice(address, OPTIONS);
  if (!IS_ANDROID) await pause(IOS_OPENING_MS);
};

// Both platforms reject when there is no link, which is the state that was asked for.
const close = (address) => Classic.disconnectFromDevice(address).catch(() => false);

const listeners = new Set();
const idleTimers = new Map();

const closeUnlessListened = (address) =>
  [...listeners].some((listener) => listener.address === address) || close(address);

/** Does `work` over an open link, and then lets the device go for another till, unless someone listens to it. */
const overLink = (address, work) =>
  inTurn(address, async () => {
    clearTimeout(idleTimers.get(address));
    try {
      await whenReady(() => open(address).then(work));
    } finally {
      const release = () => inTurn(address, () => closeUnlessListened(address));
      idleTimers.set(address, setTimeout(release, IDLE_MS));
    }
  });

const writeChunks = async (address, bytes) => {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = bytes.slice(start, start + CHUNK_BYTES);
    if (!(await Classic.writeToDevice(address, chunk))) throw new Error('The link has no output stream');
    await pause(CHUNK_PAUSE_MS);
  }
};

const readWaiting = async (address, onText) => {
  // A lost link rejects; whoever listens finds that out from isConnected.
  const text = await Classic.readFromDevice(address).catch(() => '');
  if (text) onText(text);
};

// The library's read listener makes iOS loop for ever with no delimiter, and ends the app on Android if the link
// has dropped since it connected. Asking for what has arrived is safe on both.
const listen = (address, onText) => {
  const listener = { address, timer: setInterval(() => readWaiting(address, onText), READ_MS) };
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    clearInterval(listener.timer);
  };
};

/** Failures are the refusals `bluetooth_denied`, `bluetooth_off` and `bluetooth_unreachable`. */
export const bluetooth = {
  supported: true,

  hasAccess,

  /** 'granted', 'denied', or 'never_ask_again' when only the system's settings can grant it. */
  requestAccess: async () => (mustAsk() ? PermissionsAndroid.request(CONNECT) : 'granted'),

  isOn,

  /** Android asks in a dialog of its own, and rejects on a no. iOS leaves it to the settings. */
  switchOn: () =>
    IS_ANDROID ? Classic.requestBluetoothEnabled().catch(() => false) : Linking.openSettings(),

  openSettings: () => (IS_ANDROID ? Classic.openBluetoothSettings() : Linking.openSettings()),

  /** Paired devices only: looking for others would need the location permission. */
  listPaired: () =>
    whenReady(async () =>
      (await Classic.getBondedDevices()).map(({ address, name }) => ({ address, name: name || address })),
    ),

  connect: (address) => overLink(address),

  disconnect: (address) => inTurn(address, () => close(address)),

  isConnected: (address) => Classic.isDeviceConnected(address).catch(() => false),

  /** Hands over what arrives whenever there is a link. Returns the function that stops it. */
  listen,

  /** Connects if need be. A failed write closes the link, so that the next one starts afresh. */
  write: (address, bytes) =>
    overLink(address, async () => {
      try {
        await writeChunks(address, bytes);
      } catch (error) {
        await close(address);
        throw error;
      }
    }),
};
