// Fails if the manifest or the Info.plist that Expo would generate asks for the location or the microphone,
// or lacks what a first launch needs.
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
  // The Bluetooth library unwraps this key as it loads, so the app would crash at launch without it.
  'UISupportedExternalAccessoryProtocols',
]) {
  assert.ok(asked.includes(name), `${name} is missing`);
}
// Libraries declare these in manifests of their own, which only an explicit removal keeps out of the merge.
for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'RECORD_AUDIO']) {
  assert.ok(permissions(true).includes(name), `${name} is not blocked`);
}

const [application] = android.manifest.manifest.application;
assert.equal(application.$['android:allowBackup'], 'false', 'A restored backup would clone the till');
// Since Android 12 that switch leaves phone-to-phone transfers on. These rules carry over no file of the app's.
assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
assert.ok(
  application.service.some(
    ({ $ }) => $['android:name'].endsWith('TransportBackendDiscovery') && $['tools:node'] === 'remove',
  ),
  'The barcode decoder would send metrics',
);
for (const change of ['keyboard', 'navigation']) {
  const handled = application.activity[0].$['android:configChanges'].split('|');
  assert.ok(handled.includes(change), `A reader that connects would restart the activity (${change})`);
}

// Built with the iOS 27 SDK, an app that declares no scene is ended at launch.
const scenes = ios.infoPlist.UIApplicationSceneManifest?.UISceneConfigurations;
assert.equal(
  scenes?.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
  'EXExpoAppSceneDelegate',
  'The scene life cycle is not adopted',
);

// Android takes the style from expo-system-ui alone. Without it, a dark phone draws dark system dialogs and bars.
const style = android.strings.resources.string.find(
  ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
);
assert.equal(style?._, 'light', 'Android would ignore userInterfaceStyle');

// The development client strips its own wording from a release build.
assert.doesNotMatch(ios.infoPlist.NSLocalNetworkUsageDescription, /Expo/);
for (const name of Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))) {
  assert.ok(config.locales.fr.ios[name], `${name} has no French`);
}
