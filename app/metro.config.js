const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The web build serves SQLite and the barcode decoder itself.
config.resolver.assetExts.push('wasm');

// TypeBox's ES build declares a variable named Object, which breaks the exports that Metro writes for it.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name.startsWith('@sinclair/typebox') ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
