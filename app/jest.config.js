// Packages that ship only as ES modules or as untranspiled React Native.
const TRANSFORMED = [
  '@?expo',
  '@?react-nat',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@noble',
  '@point-of-sale',
  'latinize',
  'nanoid',
  'react-error-boundary',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app'],
  testMatch: ['**/*.test.jsx'],
  setupFilesAfterEnv: ['<rootDir>/testing/setUp.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`, '/@react-native/babel-preset/'],
  // These tests reach a real server from Node, which has no XMLHttpRequest.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  projects: ['android', 'ios'].map(projectFor),
  globalSetup: '<rootDir>/testing/startServer.js',
  globalTeardown: '<rootDir>/testing/stopServer.js',
  testTimeout: 60_000,
};
