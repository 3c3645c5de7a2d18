const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The web build serves SQLite and the barcode decoder itself.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // scripts/build.js names a copy of the font that holds only the icons in use.
  if (process.env.ICON_FONT && name.endsWith('/MaterialIcons.ttf')) {
    return { type: 'assetFiles', filePaths: [process.env.ICON_FONT] };
  }
  // TypeBox's ES build declares a variable named Object, which breaks the exports that Metro writes for it.
  const isTypeBox = name.startsWith('@sinclair/typebox');
  return context.resolveRequest(isTypeBox ? { ...context, isESMImport: false } : context, name, platform);
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
