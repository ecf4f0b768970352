const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { readApiSetting } = tsx.require('./src/utils/device/apiSetting.ts', __filename);

const config = getDefaultConfig(__dirname);

// The preview's SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// The address is compiled into the bundle, so a cached module may hold an earlier one.
config.cacheVersion = readApiSetting('debug');

// Gradle and Xcode bundle through here too, so no release can be built with an address that is not HTTPS.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, ...rest) => {
  if (!options.dev && options.platform !== 'web') readApiSetting('release');
  return getTransformOptions(entryPoints, options, ...rest);
};

module.exports = config;
