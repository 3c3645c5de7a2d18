const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * Android's barcode decoder, ML Kit, reports its use to Google and has no switch for that. Its transport library
 * finds where to send through this service's entry in the manifest, and has nowhere without it.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== DISCOVERY),
      { $: { 'android:name': DISCOVERY, 'tools:node': 'remove' } },
    ];
    return mod;
  });
