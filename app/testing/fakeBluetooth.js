// The native half of react-native-bluetooth-classic 1.73, as its Java and Swift read. The library's own JavaScript
// runs on top of it, so import this file first. What would crash or hang a phone is recorded in `radio.crashes`.
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const IOS_STREAM_ROOM = 512;
const IOS_STREAMS_OPEN_MS = 1000;

export const READER = { address: '00:11:22:33:44:55', name: 'Serial reader' };

let links;

export const radio = {
  reset() {
    links = new Map();
    Object.assign(radio, { on: true, inReach: true, permitted: true, answer: 'granted' });
    Object.assign(radio, { paired: [READER], written: [], crashes: [] });
  },

  isLinked: () => links.has(READER.address),

  /** Android's event for this is lost while the app sleeps, so none is sent. */
  loseLink: () => links.clear(),

  receive(text) {
    links.get(READER.address).buffer += text;
  },
};

const take = (link) => {
  const end = link.delimiter ? link.buffer.indexOf(link.delimiter) : link.buffer.length;
  if (end < 0) return null;
  const message = link.buffer.slice(0, end);
  link.buffer = link.buffer.slice(end + link.delimiter.length);
  return message;
};

const needAdapter = () => {
  if (!radio.on) throw new Error('Bluetooth is not enabled');
};

const needPermission = () => {
  if (IS_ANDROID && !radio.permitted) radio.crashes.push('SecurityException');
};

const linkTo = (address) => {
  needAdapter();
  if (!links.has(address)) throw new Error('Not connected');
  return links.get(address);
};

const connecting = new Set();

// Core Bluetooth's manager is created at the first question, and learns its state only afterwards.
let knowsState = IS_ANDROID;

NativeModules.RNBluetoothClassic = {
  async isBluetoothEnabled() {
    const isOn = knowsState && radio.on;
    knowsState = true;
    return isOn;
  },

  async requestBluetoothEnabled() {
    needPermission();
    radio.on = true;
    return true;
  },

  async getBondedDevices() {
    needAdapter();
    needPermission();
    return radio.paired;
  },

  async connectToDevice(address, { delimiter = '\n', charset }) {
    needAdapter();
    needPermission();
    if (!IS_ANDROID && typeof charset === 'string') radio.crashes.push('charset is cast to a number');
    if (IS_ANDROID && connecting.has(address)) throw new Error('Already connecting');
    if (links.has(address)) return READER;
    connecting.add(address);
    await Promise.resolve();
    connecting.delete(address);
    if (!radio.inReach) throw new Error('Connection failed');
    links.set(address, { delimiter, buffer: '', madeMs: Date.now() });
    return READER;
  },

  disconnectFromDevice: async (address) => linkTo(address) && links.delete(address),

  async isDeviceConnected(address) {
    needAdapter();
    return links.has(address);
  },

  readFromDevice: async (address) => take(linkTo(address)),

  async writeToDevice(address, base64) {
    const { madeMs } = linkTo(address);
    if (!radio.inReach) throw new Error('Broken pipe');
    const iosRoom = Date.now() - madeMs < IOS_STREAMS_OPEN_MS ? 0 : IOS_STREAM_ROOM;
    radio.written.push(...Buffer.from(base64, 'base64').subarray(0, IS_ANDROID ? undefined : iosRoom));
    return true;
  },

  // Android throws if the link has dropped, which it can at any moment. With no delimiter, iOS reads for ever.
  addListener: () => void radio.crashes.push('read listener'),
};

if (IS_ANDROID) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => radio.permitted);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
    radio.permitted = radio.answer === 'granted';
    return radio.answer;
  });
}

beforeEach(radio.reset);
afterEach(() => expect(radio.crashes).toEqual([]));
