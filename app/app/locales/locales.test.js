import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { PAYLOADS, receiptWords, tenderOf, TENDERS } from '../../../rules/index.js';
import { BUNDLES, i18n } from './index.js';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const withoutPlural = (key) => key.replace(/_(zero|one|many|other)$/, '');
const textsOf = (language) => new Map(flatten(i18n.getResourceBundle(language, 'translation')));
const english = textsOf('en');
const french = textsOf('fr');
const defined = new Set([...english.keys()].flatMap((key) => [key, withoutPlural(key)]));

const sourcesIn = (path) => {
  const folder = new URL(`../../../${path}/`, import.meta.url);
  return readdirSync(folder, { recursive: true })
    .filter((name) => /(?<!\.test)\.jsx?$/.test(name))
    .map((name) => readFileSync(new URL(name, folder), 'utf8'));
};
const appSources = sourcesIn('app/app');
const found = (sources, pattern) => [
  ...new Set(sources.flatMap((source) => [...source.matchAll(pattern)].map(([, capture]) => capture))),
];
const undefinedAmong = (keys) => keys.filter((key) => !defined.has(key));

test('both languages have the same keys', () => {
  const onlyIn = (texts, other) =>
    [...texts.keys()].filter((key) => !other.has(key) && !key.endsWith('_many'));
  assert.deepEqual({ en: onlyIn(english, french), fr: onlyIn(french, english) }, { en: [], fr: [] });
});

test('both languages fill in the same values', () => {
  const blanks = (text = '') =>
    found([text], /{{\s*(?!count)(\w+)/g)
      .sort()
      .join();
  assert.deepEqual(
    [...english.keys()].filter((key) => blanks(english.get(key)) !== blanks(french.get(key))),
    [],
  );
});

test('no file redefines a key of another', () => {
  for (const bundles of Object.values(BUNDLES)) {
    const keys = bundles.flatMap((bundle) => flatten(bundle)).map(([key]) => key);
    assert.deepEqual(
      keys.filter((key, index) => keys.indexOf(key) !== index),
      [],
    );
  }
});

test('every key in the code is defined', () => {
  assert.deepEqual(undefinedAmong(found(appSources, /\bt\(\s*'(\w+\.[\w.]+)'/g)), []);
  const prefixes = found(appSources, /\bt\(\s*\[?`([\w.]+)\$/g);
  assert.deepEqual(
    prefixes.filter((prefix) => ![...defined].some((key) => key.startsWith(prefix))),
    [],
  );
});

test('every refusal of the app and of the rules has a sentence', () => {
  const codes = found([...appSources, ...sourcesIn('rules')], /new Refusal\(\s*'(\w+)'/g);
  assert.deepEqual(undefinedAmong(codes.map((code) => `errors.${code}`)), []);
});

test('every tender has all the words that its row calls for', () => {
  for (const method of TENDERS.filter((each) => !tenderOf(each).isInternal)) {
    const { givesChange, losesExcess, needsNetwork, needsReference } = tenderOf(method);
    const form = ['title', 'reference', 'hint', 'value', 'take', ...(losesExcess ? ['excess'] : [])];
    const keys = [
      ['till.tenders', 'till.payment.givingBack', 'history.tenders', 'history.csv'].map(
        (at) => `${at}.${method}`,
      ),
      !givesChange && `history.handBack.${method}`,
      !givesChange && !losesExcess && `errors.${method}_overpayment`,
      needsNetwork && `errors.${method}_offline`,
      needsReference && [`errors.${method}_reference_missing`, ...form.map((key) => `till.${method}.${key}`)],
    ];
    assert.deepEqual(undefinedAmong(keys.flat().filter(Boolean)), []);
    assert.ok(receiptWords('en')[method] && receiptWords('fr')[method], `${method} on a receipt`);
  }
});

test('every audit action and every kind of outbox item has a name', () => {
  const actions = found(appSources, /\.audit\(\s*'(\w+\.\w+)'/g).map(
    (action) => `audit.${action.replace('.', '_')}`,
  );
  const kinds = Object.keys(PAYLOADS).map((kind) => `sync.kinds.${kind}`);
  assert.deepEqual(undefinedAmong([...actions, ...kinds]), []);
});

test('every icon in the code is in the font', () => {
  const glyphs = createRequire(import.meta.url)(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
  );
  const names = found(appSources, /(?:\bicon(?:=|: )|<Icon name=)['"]([\w-]+)['"]/g);
  assert.deepEqual(
    names.filter((name) => !(name in glyphs)),
    [],
  );
});
