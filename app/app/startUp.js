import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { openData } from './data/index.js';
import { logSettings } from './data/activity/logSettings.js';
import { createTransport } from './data/api/transport.js';
import { platformSha256 } from './devices/digest';
import { announceLanguage } from './devices/language';
import { watchNetwork } from './devices/network';
import { getServerUrl } from './devices/server';
import { openDriver } from './devices/sqlite';
import { vault } from './devices/vault';
import { features } from './features.js';
import { i18n, LANGUAGES } from './locales/index.js';
import { usePreferences } from './preferences';

// The account comes last, so that signing in keeps the language that the sign-in screen found on the device.
const applyLanguage = (user) => {
  const wishes = [
    usePreferences.getState().language,
    ...getLocales().map((it) => it.languageCode),
    user?.locale,
  ];
  const language = wishes.find((wish) => LANGUAGES.includes(wish)) ?? 'en';
  if (language !== i18n.language) i18n.changeLanguage(language);
  announceLanguage(language);
};

const open = async () => {
  await usePreferences.persist.rehydrate();
  applyLanguage();

  const [driver] = await Promise.all([openDriver(), MaterialIcons.loadFont()]);
  const data = await openData({
    features,
    driver,
    vault,
    digest: platformSha256,
    transport: createTransport({ getServerUrl }),
  });

  const followUser = () => applyLanguage(data.session.state.getState().user);
  followUser();
  usePreferences.subscribe(followUser);
  data.session.state.subscribe(followUser);
  usePreferences.subscribe((next, before) => logSettings(data, before, next).catch(console.error));

  watchNetwork((online) => data.sync.setPlatformOnline(online));
  AppState.addEventListener('change', (state) => {
    if (state === 'active') data.sync.wake();
    // Timers stop in the background, so an item that is waiting for its next try would stay until the app returns.
    if (state === 'background') data.sync.push().catch(console.error);
  });
  data.sync.start();
  return data;
};

let opening;

/**
 * Opens the data layer on this device's hardware, and keeps it syncing for as long as the app lives.
 * Android mounts the app again whenever it recreates the activity, and expo-sqlite would hand a second data layer
 * the first one's connection, transactions and all.
 */
export const startUp = () => {
  opening ??= open().catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
};
