const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { releaseSettings } = require('./releaseSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Otherwise a bundle would keep the settings of the one before it.
  cacheVersion: JSON.stringify(releaseSettings),
});
