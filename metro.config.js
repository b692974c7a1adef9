const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { loadBuildSettings } = require('./scripts/build-settings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The settings end up in transformed code, so each set has a cache of its own.
  cacheVersion: JSON.stringify(loadBuildSettings()),
});
