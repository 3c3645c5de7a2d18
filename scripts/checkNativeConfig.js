// Fails if the manifest or the Info.plist that Expo would generate asks for the location or the microphone.
import assert from 'node:assert/strict';
import { runExpo } from './commands.js';

const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

const permissions = (removed) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
const asked = [...permissions(false), ...Object.keys(ios.infoPlist)];

assert.deepEqual(
  asked.filter((name) => /location|microphone|record_audio/i.test(name)),
  [],
);
for (const name of [
  'CAMERA',
  'BLUETOOTH_CONNECT',
  'NSCameraUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
]) {
  assert.ok(asked.includes(name), `${name} is missing`);
}
// Libraries declare these in manifests of their own, which only an explicit removal keeps out of the merge.
for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'RECORD_AUDIO']) {
  assert.ok(permissions(true).includes(name), `${name} is not blocked`);
}
