import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { features } from '../features.js';

// French sets a space before : ; ? ! % and inside « », where a line must not break.
const withFixedSpaces = (bundles) =>
  JSON.parse(
    JSON.stringify(bundles)
      .replace(/ ([:;?!%»])/g, '\u00a0$1')
      .replace(/« /g, '«\u00a0'),
  );

const bundlesOf = (language) => features.flatMap(({ words }) => words?.[language] ?? []);

export const BUNDLES = { fr: withFixedSpaces(bundlesOf('fr')), en: bundlesOf('en') };

export const LANGUAGES = Object.keys(BUNDLES);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

for (const language of LANGUAGES) {
  for (const bundle of BUNDLES[language]) i18n.addResourceBundle(language, 'translation', bundle, true);
}
