import { radio, READER } from '../../../testing/fakeBluetooth';
import { Platform } from 'react-native';
import { SCREENS } from '../../data/scanning/scanStream.js';
import { scanStream } from '../scanStream';
import { keepReaderConnected, useReaderStatus } from './keepReaderConnected';
import { bluetooth } from './link';

const PEN = '4006381333931';
const SPREAD = '3017620422003';
const { address } = READER;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const status = useReaderStatus.getState;
const CONNECTING_MS = 1500;

test('the first print of a launch goes out, though iOS has yet to learn that Bluetooth is on, and to open its streams', async () => {
  await bluetooth.write(address, Uint8Array.of(1, 2, 3));
  expect(radio.written).toEqual([1, 2, 3]);
});

describe('a serial reader', () => {
  let scans;
  let stops;

  const start = async () => {
    stops.push(keepReaderConnected(address));
    await pass(CONNECTING_MS);
  };

  beforeEach(() => {
    jest.useFakeTimers();
    scans = [];
    stops = [scanStream.onScan({ layer: SCREENS, isActive: () => true, handle: (text) => scans.push(text) })];
  });

  afterEach(async () => {
    stops.forEach((stop) => stop());
    await pass(100);
    jest.useRealTimers();
  });

  test('gives codes that are split or joined, ended by CR, LF or both', async () => {
    await start();
    for (const packet of ['40063', `81333931\r${SPREAD}\r`, `\n${PEN}\n`]) {
      radio.receive(packet);
      await pass(50);
    }
    expect([status(), ...scans]).toEqual(['connected', PEN, SPREAD, PEN]);
  });

  test('gives the code that was sent before anyone listened', async () => {
    await Promise.all([bluetooth.connect(address), pass(CONNECTING_MS)]);
    radio.receive(`${PEN}\r`);
    await start();
    expect(scans).toEqual([PEN]);
  });

  test('comes back after sleep by itself, and each scan still counts once', async () => {
    await start();
    radio.inReach = false;
    radio.loseLink();
    await pass(7000);
    expect(status()).toBe('bluetooth_unreachable');
    radio.on = false;
    await pass(3000);
    expect(status()).toBe('bluetooth_off');
    Object.assign(radio, { on: true, inReach: true });
    await pass(3000 + CONNECTING_MS);
    radio.receive(`${PEN}\r`);
    await pass(100);
    expect([status(), ...scans]).toEqual(['connected', PEN]);
  });

  test('keeps its link however long it is idle', async () => {
    await start();
    for (let waitedMs = 0; waitedMs < 10_000; waitedMs += 100) {
      await pass(100);
      expect(radio.isLinked()).toBe(true);
    }
  });

  test('is let go at sign-out, even in the middle of connecting', async () => {
    keepReaderConnected(address)();
    await pass(5000);
    expect(radio.isLinked()).toBe(false);
  });

  test('stays linked for someone who signs in while the last attempt is under way', async () => {
    keepReaderConnected(address)();
    await start();
    await pass(CONNECTING_MS - 200);
    expect([status(), radio.isLinked()]).toEqual(['connected', true]);
  });

  test('is left alone where Android has not granted the permission', async () => {
    radio.permitted = false;
    await start();
    expect(status()).toBe(Platform.select({ android: 'bluetooth_denied', ios: 'connected' }));
  });
});

describe('a printer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['a print', () => bluetooth.write(address, Uint8Array.of(1))],
    ['being chosen in the settings', () => bluetooth.connect(address)],
  ])('is free for another till a few seconds after %s', async (_, use) => {
    await Promise.all([use(), pass(CONNECTING_MS)]);
    await pass(1000);
    await Promise.all([use(), pass(2000)]);
    expect(radio.isLinked()).toBe(true);
    await pass(1500);
    expect(radio.isLinked()).toBe(false);
  });
});

describe('writing', () => {
  const ticket = (byte) => new Uint8Array(700).fill(byte);

  test('two long documents at once arrive whole, one after the other', async () => {
    await Promise.all([bluetooth.write(address, ticket(0x8a)), bluetooth.write(address, ticket(0xd5))]);
    expect(radio.written).toEqual([...ticket(0x8a), ...ticket(0xd5)]);
  });

  test('a broken link is a refusal, and the next write starts afresh', async () => {
    await bluetooth.connect(address);
    radio.inReach = false;
    await expect(bluetooth.write(address, ticket(1))).rejects.toMatchObject({
      code: 'bluetooth_unreachable',
    });
    expect(radio.isLinked()).toBe(false);
    radio.inReach = true;
    await bluetooth.write(address, ticket(2));
    expect(radio.written).toEqual([...ticket(2)]);
  });
});
