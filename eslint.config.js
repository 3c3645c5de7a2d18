import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', 'app/testing/**'];

const folders = (names, message) => ({ regex: `^(\\.\\./)+(${names.join('|')})/`, message });
const REACT = { regex: '^(react|expo|@react-|@expo/|nativewind)', message: 'Node must be able to run this.' };
const NODE = { regex: '^node:', message: 'A phone has no Node modules.' };
const DATE_FNS = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns/<name>: Metro bundles all of an index.',
};
const OUTSIDE_APP = folders(['server', 'testing', 'e2e'], 'The app reaches the server over HTTP only.');

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

// What each shared folder of the app may not import.
const SCREEN_FLOORS = {
  modals: ['screens'],
  components: ['screens', 'modals'],
  hooks: ['screens', 'modals'],
  devices: ['screens', 'modals', 'components', 'hooks'],
};

// A room of the data layer imports only from lower floors. One that is not named here is on top, so none imports it.
const DATA_FLOORS = [
  ['db'],
  ['api', 'catalog', 'stock'],
  ['outbox', 'promotions'],
  ['session', 'sync'],
  ['approvals', 'ledger', 'scanning'],
  ['cards', 'customers'],
  ['history'],
  ['till'],
];
const DATA = join(import.meta.dirname, 'app/app/data');
const dataZones = readdirSync(DATA, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => {
    const floor = DATA_FLOORS.findIndex((rooms) => rooms.includes(name));
    return {
      target: join(DATA, name),
      from: DATA,
      except: [name, ...(floor < 0 ? DATA_FLOORS : DATA_FLOORS.slice(0, floor)).flat()],
      message: `${name}/ may import only the rooms below it in DATA_FLOORS.`,
    };
  });

// The server's rooms from the bottom up: each imports only those before it. A room that is not named goes last on its floor.
const SERVER_FLOORS = {
  core: 'digest.js lists.js db http audit postings feed stock ledger seals outbox',
  company: 'products stores devices staff customers',
  features: 'warehouse receipts cards invoices refunds payouts sales balances',
  '.': 'core company features erp demo registry.js services.js buildApp.js cli',
};
const serverZones = Object.entries(SERVER_FLOORS).flatMap(([floor, named]) => {
  const folder = join(import.meta.dirname, 'server', floor);
  const rooms = [...new Set([...named.split(' '), ...readdirSync(folder)])];
  return rooms.slice(0, -1).map((room, index) => ({
    target: join(folder, room),
    from: rooms.slice(index + 1).map((above) => join(folder, above)),
    message: `${room} may import only what comes before it in SERVER_FLOORS.`,
  }));
});

const NOT_IN_HERMES = 'Hermes lacks it, and Chromium will not reveal that.';

const PHONE_SYNTAX = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]',
    message: 'Hermes has no iterator helpers: spread into an array first.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ScrollView|FlatList|FlashList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
    message:
      'The reader’s unseen field has the focus, so without keyboardShouldPersistTaps a tap only blurs it.',
  },
  {
    selector: 'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name="Alert"]',
    message: 'Alert does nothing in a browser and takes a reader’s keys on a phone: use Dialog.',
  },
];

export default [
  { ignores: ['app/dist', 'app/android', 'app/ios', '**/.expo', '**/.cache', 'data', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    plugins: { import: imports },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { espree: ['.js', '.jsx'] },
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      // Metro lets a missing export through as undefined, and no type checker is here to see it.
      'import/named': 'error',
      'import/default': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'], commonjs: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/app/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: ['app/**/*.test.jsx', 'app/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.web.{js,jsx}', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },

  forbid(
    ['rules/**'],
    folders(['app', 'server', 'testing'], 'Rules depend on nothing.'),
    REACT,
    NODE,
    DATE_FNS,
  ),
  forbid(['server/**'], folders(['app', 'testing'], 'The server shares only rules/ with the app.')),
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: serverZones }] },
  },
  forbid(['app/app/**'], OUTSIDE_APP, NODE, DATE_FNS),
  ...Object.entries(SCREEN_FLOORS).map(([folder, above]) =>
    forbid(
      [`app/app/${folder}/**`],
      folders(
        above,
        `${folder}/ is shared, so it can't import what uses it. Keep a screen's parts in its folder.`,
      ),
      OUTSIDE_APP,
      NODE,
      DATE_FNS,
    ),
  ),
  forbid(
    ['app/app/data/**', 'app/app/features/**', 'app/app/features.js'],
    { ...REACT, regex: '^(\\.\\.?/)+(screens|modals|components|hooks|devices)/' },
    OUTSIDE_APP,
    REACT,
    NODE,
    DATE_FNS,
  ),
  {
    files: ['app/app/data/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...dataZones, { target: DATA, from: join(DATA, '..'), except: ['data'] }] },
      ],
    },
  },

  {
    files: ['app/app/**/*.{js,jsx}', 'rules/**/*.js'],
    ignores: TESTS,
    languageOptions: {
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', require: 'readonly' },
    },
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'FinalizationRegistry', 'Iterator'].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: 'Hermes builds a collator at each call: use compareText.' },
        ...['subtle', 'randomUUID'].map((property) => ({
          object: 'crypto',
          property,
          message: NOT_IN_HERMES,
        })),
        ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({
          property,
          message: NOT_IN_HERMES,
        })),
        ...[
          ['Object', 'groupBy'],
          ['Map', 'groupBy'],
          ['Array', 'fromAsync'],
          ['AbortSignal', 'timeout'],
          ['AbortSignal', 'any'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'ListFormat'],
          ['Intl', 'Segmenter'],
        ].map(([object, property]) => ({ object, property, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX],
    },
  },

  {
    files: ['app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/app/**/*.jsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'subtitle',
              'message',
              'hint',
              'placeholder',
              'label',
              '.*Label',
              'aria-label',
            ],
          },
          callees: { include: ['toast'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
];
