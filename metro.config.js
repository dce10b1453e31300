const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const NON_APP_DIRECTORIES = ['server', 'screenshots', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines ROTORVIA_API_URL, so each value needs its own transform cache.
  cacheVersion: process.env.ROTORVIA_API_URL ?? 'unset',
  resolver: {
    blockList: NON_APP_DIRECTORIES.map(
      (directory) => new RegExp(`^${path.join(__dirname, directory, '/').replace(/\W/g, '\\$&')}`),
    ),
  },
});
