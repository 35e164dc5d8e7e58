const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withUniwindConfig } = require('uniwind/metro');

/** The Metro configuration of an Expo project that bundles this app. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.resolver.assetExts.push('woff2');
  return withUniwindConfig(config, {
    cssEntryFile: path.relative(projectRoot, path.join(__dirname, 'global.css')),
  });
};
