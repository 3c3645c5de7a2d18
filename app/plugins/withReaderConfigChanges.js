const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard reader that wakes or sleeps can change Android's `navigation` as well as its `keyboard`. Expo's
 * manifest handles only the second, so the activity would restart and drop the cashier on Home.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
